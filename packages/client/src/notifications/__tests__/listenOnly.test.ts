import { afterAll, beforeAll, expect, test } from "vitest";

import { sign, signingPair } from "@ecmw/crypto";
import { statements } from "@ecmw/crypto/communities";
import { nodePrimitives, type Phone, until, World } from "@ecmw/testkit";
import { BareSocket, mailFor } from "@ecmw/testkit/bare";
import { gather, post } from "@ecmw/testkit/communities";
import { SOCKET_LABEL, SocketClose } from "@ecmw/wire";

import type { DoorbellKeys } from "../../core/push/index.ts";

import { reactionKind } from "../../conversations/index.ts";
import { extract } from "./support.ts";

let world: World;
let ann: Phone;
let bob: Phone;
let general: string;
/** Bob's, as someone who has copied his keystore holds them. */
let keys: DoorbellKeys;

beforeAll(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    ({ general } = await gather(ann, [bob]));
    await bob.account.saveHeard();
    ({ keys } = await extract(bob));
});
afterAll(() => world.close());

async function listenFrameFor(
    socket: BareSocket,
    { publicKey, secret } = keys.listenKey,
) {
    return {
        type: "listen",
        after: null,
        certificate: keys.listenKey.certificate,
        listenKey: publicKey,
        mailbox: keys.mailbox,
        origin: socket.origin,
        signature: sign(
            nodePrimitives,
            secret,
            SOCKET_LABEL,
            await socket.challenge(),
        ),
    };
}

async function listening(): Promise<BareSocket> {
    const socket = new BareSocket(world.server.url);
    await socket.send(await listenFrameFor(socket));
    expect(await socket.take("caught_up")).toHaveLength(1);
    return socket;
}

test("a mailbox's listen key gets no ciphertext, and leaves the unlocked app its socket", async () => {
    using socket = await listening();
    let closes = 0;
    bob.account.socket.on("close", () => closes++);
    bob.link.outgoing = (frame) => (frame.type === "confirm" ? [] : [frame]);
    await ann.account.chats.send(bob.chatKey, "Hello");
    const [waiting] = await socket.take("waiting");
    expect(Object.keys(waiting).sort()).toEqual([
        "fromKey",
        "id",
        "seq",
        "type",
    ]);
    await until(async () => (await bob.texts(ann)).length);
    expect([closes, await socket.take("message", 0)]).toEqual([0, []]);
    bob.link.outgoing = null;
});

test.each([
    ["confirm", () => ({ type: "confirm", ids: [] })],
    ["copy", () => ({ ...mailFor(bob.account.self, 10), type: "copy" })],
])("it cannot %s", async (_, frame) => {
    using socket = await listening();
    await socket.send(frame());
    expect(await socket.closed()).toBe(SocketClose.unauthorized);
});

test.each([
    [
        "signs in with the listen key",
        "account",
        "unauthorized",
        { type: "auth" },
    ],
    [
        "listens with a key that the device did not certify",
        "account",
        "unauthorized",
        {},
        signingPair(nodePrimitives),
    ],
    [
        "listens to a mailbox where communities are heard",
        "anonymous",
        "wrongCarrier",
        {},
    ],
])(
    "a socket that %s is closed",
    async (_, carrier, reason, changes, pair = undefined) => {
        using socket = new BareSocket(world.server.url, carrier);
        await socket.send({
            ...(await listenFrameFor(socket, pair)),
            ...changes,
        });
        expect(await socket.closed()).toBe(SocketClose[reason]);
    },
);

test("a community's listen key gets ring tags that all look alike, and can ask nothing else", async () => {
    const message = await post(ann, general, "Hello @everyone", [bob]);
    await ann.account.annotations.set(message, reactionKind, { emoji: "👍" });
    await post(ann, general, "Bye");
    using socket = await BareSocket.anonymous(world.server.url);
    const [{ id, listenKey, memberKey }] = keys.communities;
    const challenge = await socket.challenge();
    const ask = (query: string, body: object) =>
        socket.ask({
            type: "community.ask",
            id: 1,
            community: id,
            query,
            body,
        });
    const listenWith = ({ publicKey, secret }) =>
        ask("listen", {
            after: 0,
            certificate: listenKey.certificate,
            key: memberKey,
            listenKey: publicKey,
            origin: socket.origin,
            signature: statements.listen.sign(
                nodePrimitives,
                secret,
                id,
                challenge,
            ),
        });
    expect((await listenWith(signingPair(nodePrimitives))).refusal.code).toBe(
        "unproven_member",
    );
    const { rings } = (await listenWith(listenKey)).body;
    expect(rings.map(({ ring }) => ring.length)).toEqual([130, 130, 130]);

    const head =
        bob.account.communities.parts.registry.get(id).store.state.head.seq;
    expect((await ask("posts", { after: 0, head, upTo: 3 })).refusal.code).toBe(
        "community_moved",
    );
    const signature = statements.watch.sign(
        nodePrimitives,
        listenKey.secret,
        id,
        challenge,
    );
    expect(
        (
            await ask("watch", {
                key: memberKey,
                origin: socket.origin,
                signature,
                since: 0,
            })
        ).refusal.code,
    ).toBe("unproven_member");
    await post(ann, general, "Again");
    expect(await socket.take("community.rings")).toHaveLength(1);
    expect(await socket.take("community.posted", 0)).toEqual([]);
});
