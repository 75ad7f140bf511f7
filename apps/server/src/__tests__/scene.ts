import { vi } from "vitest";

import { Caller, networkLink } from "@ecmw/client/core/transport";
import { toHex } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { nodePrimitives, PASSCODE, until } from "@ecmw/testkit";
import { SignedHttp, wiringOn } from "@ecmw/testkit/bare";
import { gather, post, removeFrom } from "@ecmw/testkit/communities";
import { routeName } from "@ecmw/wire";
import { putBlob } from "@ecmw/wire/blobs";
import {
    createCommunity,
    replaceCard,
    restoreMembers,
    restoreRecords,
} from "@ecmw/wire/communities";
import {
    claimOwnPrekeys,
    publishIdentity,
    replacePrekeys,
} from "@ecmw/wire/identity";
import { openPairing, writeCopy } from "@ecmw/wire/pairing";

import { credentialsOf, random } from "./support.ts";

/** The route with anything for its parameters, which are read only after its guards. */
export const anywhereOn = (route) => ({
    ...route,
    path: route.path.replaceAll(/:\w+/g, "x"),
});

/**
 * Real apps use every signed route, and then lock. Returns what they sent, and Ann's keys.
 * Ann owns the community, and has contacts, a sync blob and a pairing under way.
 */
export async function playScene(world) {
    using call = vi.spyOn(Caller.prototype, "call");
    const sent = call.mock.calls;
    const callsTo = (route) =>
        sent
            .filter(([made]) => routeName(made) === routeName(route))
            .map(([, options]) => options);
    const [ann, bob, cat] = [
        await world.newPerson(),
        await world.newPerson(),
        await world.newPerson(),
    ];
    const frames = [];
    ann.link.outgoing = (frame) => {
        frames.push(frame);
        return [frame];
    };
    const {
        anonymous,
        communities,
        http,
        privacy,
        self,
        settings,
        socket,
        sync,
    } = ann.account;
    await world.befriend(ann, bob);
    const { general, id, link } = await gather(ann, [bob, cat]);
    await post(ann, general, "Hello", [bob]);
    await settings.update({ displayName: "Ann" });
    await until(() => callsTo(replaceCard).length);
    await removeFrom(ann, id, cat);
    await bob.account.communities.leave(id);
    await bob.account.communities.join(link);
    await communities.delete(
        (await communities.create({ name: "Gone" })).id,
        PASSCODE,
    );
    await cat.client.deleteAccount(PASSCODE);
    await Promise.all([sync.now(), privacy.serverTables()]);

    await http.call(putBlob, {
        body: { ciphertext: random(100), deleteHash: random(32) },
    });
    await socket.call(openPairing, { body: { channel: toHex(random(16)) } });
    await socket.call(writeCopy, {
        body: { part: "request", message: random(100) },
        params: { channel: toHex(random(16)) },
    });
    await socket.call(claimOwnPrekeys, { body: { deviceId: self.device.id } });
    await socket.call(replacePrekeys, {
        body: callsTo(publishIdentity)[0].body.prekeys,
    });
    const [{ body, member }] = callsTo(createCommunity);
    await anonymous.call(restoreMembers, { body: [], params: { id }, member });
    await anonymous.call(restoreRecords, {
        body: [body.record],
        params: { id },
        member,
    });

    // Locking wipes the originals.
    const kept = structuredClone({
        calls: new Map(
            sent.map(([route]) => [routeName(route), callsTo(route)]),
        ),
        chat: self.chat,
        device: credentialsOf(ann),
        member,
    });
    for (const phone of world.phones) await phone.relaunch();
    return {
        ...kept,
        community: id,
        frames,
        http: new SignedHttp(
            wiringOn(networkLink),
            world.server.url,
            kept.chat,
        ),
    };
}

/** Ann's request to watch her community on this socket. */
export async function watchFrame(
    socket,
    { community, member },
    origin = socket.origin,
) {
    const signature = statements.watch.sign(
        nodePrimitives,
        member.secret,
        community,
        await socket.challenge(origin),
    );
    const body = { key: member.publicKey, origin, signature, since: 0 };
    return { type: "community.ask", id: 1, community, query: "watch", body };
}
