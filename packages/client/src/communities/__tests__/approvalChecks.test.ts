import { expect, it } from "vitest";

import { toHex } from "@ecmw/crypto";
import {
    hybridPublicKeys,
    inviteKeys,
    noteSecretOf,
    statements,
    wrapForJoiner,
} from "@ecmw/crypto/communities";
import { randomUuid } from "@ecmw/testkit";
import {
    appoint,
    channelOf,
    memberKeyIn,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { MAX_JOIN_REQUESTS } from "@ecmw/wire/communities";

import { sealAct } from "../formats/act.ts";
import { parseInviteLink } from "../formats/inviteLink.ts";
import { signJoinRequest } from "../formats/joinRequest.ts";
import { fetchInvite } from "../invites/joining.ts";
import { postRulesOf } from "../state/communityState.ts";
import {
    approvalLink,
    asker,
    decide,
    requestOf,
    untilStatus,
} from "./approvalSteps.ts";
import { changedApp } from "./changedApp.ts";
import {
    askAs,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    lieTo,
    namesIn,
    reconnect,
    stateOf,
    untilSynced,
} from "./support.ts";

const scene = hikers();
const partsOf = (link) => parseInviteLink(link, scene.world.server.url);
const signingOf = (phone) => credentialsOf(phone, scene.id).keys.signing;

function admissionBy({ publicKey, secret }, joiner) {
    const { id, olga } = scene;
    const { epoch } = stateOf(olga, id);
    const fields = { epoch, member: signingOf(joiner).publicKey };
    return {
        epoch,
        invite: publicKey,
        signature: statements.admission.sign(
            olga.primitives,
            secret,
            id,
            fields,
        ),
    };
}

it("puts no key in the preview of an approval link, nor of any link after a removal", async () => {
    const { olga, bob, id, link } = scene;
    const deps = {
        clock: bob.clock,
        anonymous: bob.account.anonymous,
        primitives: bob.primitives,
    };
    const previewOf = (each) => fetchInvite(deps, partsOf(each));
    expect(await previewOf(await approvalLink(olga, id))).not.toHaveProperty(
        "epochKey",
    );
    expect(await previewOf(link)).toHaveProperty("epochKey");
    await removeFrom(olga, id, bob);
    expect(await previewOf(link)).not.toHaveProperty("epochKey");
});

it("has the server refuse a member's approval, and an approval link's own admission", async () => {
    const { olga, ann, id } = scene;
    const link = await approvalLink(olga, id);
    const cem = await asker(scene, link);
    await untilSynced(olga, id, ann);
    const deed = {
        type: "approve",
        member: toHex(signingOf(cem).publicKey),
        signature: admissionBy(signingOf(ann), cem).signature,
        wrap: new Uint8Array(1168),
    };
    const act = sealAct(
        credentialsOf(ann, id),
        postRulesOf(stateOf(ann, id)),
        randomUuid(),
        { deed, details: { at: 0 } },
    );
    const { refusal } = await askAs(ann, id, "publish", { posts: [act] });
    expect(refusal.code).toBe("not_moderator");

    const state = stateOf(ann, id);
    const admission = admissionBy(
        inviteKeys(cem.primitives, partsOf(link).secret).signing,
        cem,
    );
    await expect(
        changedApp(cem, id, id).requests.join(state, postRulesOf(state), {
            admission,
            proof: null,
        }),
    ).rejects.toMatchObject({ code: "needs_approval" });
});

it.each(
    Object.entries({
        "a member": ({ bob }) => signingOf(bob),
        async "a former moderator"({ bob, id, olga }) {
            await appoint(olga, id, bob);
            await olga.account.moderation.dismiss(
                id,
                await memberKeyIn(olga, id, bob),
            );
            return signingOf(bob);
        },
        async "an open link after a removal"({ bob, id, link, olga }) {
            await removeFrom(olga, id, bob);
            return inviteKeys(bob.primitives, partsOf(link).secret).signing;
        },
    }),
)(
    "neither lists nor gives the next key to someone whom a server says %s let in",
    async (_, signerOf) => {
        const { olga, ann, id } = scene;
        const signer = await signerOf(scene);
        const cem = await asker(scene, await approvalLink(olga, id));
        const admission = admissionBy(signer, cem);
        const swap = (entry) =>
            entry.admission?.epoch === admission.epoch &&
            !Buffer.compare(entry.key, signingOf(cem).publicKey)
                ? { ...entry, admission }
                : entry;
        const answers = {
            lookup: (entries) => entries.map(swap),
            roster: (answer) => ({
                ...answer,
                entries: answer.entries.map(swap),
            }),
        };
        for (const phone of [olga, ann]) lieTo(phone, { answers });
        await decide(olga, id, "approve");
        await channelOf(cem, id);
        expect(await namesIn(ann, id)).not.toContain("Cem");
        expect(await namesIn(ann, id)).not.toContain("Anonymous");

        await olga.account.communities.revokeInvite(
            id,
            detailOf(olga, id).invites[0].key,
        );
        await eventually(
            () => detailOf(cem, id).notice?.includes("no longer counts you"),
            true,
        );
        expect(stateOf(cem, id).epoch).toBe(admission.epoch);
    },
);

it("shows a request whose KEM key the server swapped as unverified, and wraps nothing for it", async () => {
    const { olga, id } = scene;
    await asker(scene, await approvalLink(olga, id));
    const { kemKey } = hybridPublicKeys(olga.primitives, new Uint8Array(32));
    const joinRequests = (answer) => ({
        ...answer,
        requests: answer.requests.map((each) => ({ ...each, kemKey })),
    });
    lieTo(olga, { answers: { joinRequests } });
    const { member, obstacle } = await requestOf(olga, id, "Anonymous");
    expect(obstacle).toBe("unverified");
    await expect(
        olga.account.joinRequests.approve(id, member.key),
    ).rejects.toThrow("could not be verified");
});

it("approves no request by a revoked or invented link, but one by a link that has run out", async () => {
    const { olga, id } = scene;
    const { communities, joinRequests: queue } = olga.account;
    await asker(scene, await approvalLink(olga, id, { maxUses: 1 }), "Dan");
    await asker(scene, await approvalLink(olga, id));
    const [revoked] = detailOf(olga, id).invites;
    let asked;
    function remember(answer) {
        if (answer.requests.length > 0) asked = answer.requests;
        return answer;
    }
    lieTo(olga, { answers: { joinRequests: remember } });
    await requestOf(olga, id);
    await communities.revokeInvite(id, revoked.key);
    await eventually(() => stateOf(olga, id).invites.length, 1);

    const eve = await scene.world.newPerson();
    const { keys, primitives } = credentialsOf(olga, id);
    const invented = signJoinRequest(
        credentialsOf(eve, id),
        {
            invite: inviteKeys(primitives, new Uint8Array(16)).signing,
            noteKeys: hybridPublicKeys(
                primitives,
                noteSecretOf(primitives, keys),
            ),
        },
        { name: "Eve", note: "" },
    );
    const requests = [...asked, { ...invented, key: signingOf(eve).publicKey }];
    lieTo(olga, { answers: { joinRequests: () => ({ requests, total: 3 }) } });
    for (const name of ["Cem", "Eve"]) {
        const { member, obstacle } = await requestOf(olga, id, name);
        expect(obstacle).toBe("unverified");
        await expect(queue.approve(id, member.key)).rejects.toThrow(
            "could not be verified",
        );
    }
    expect((await requestOf(olga, id, "Dan")).obstacle).toBeNull();
});

it("takes no wrap but that of the key which the owner signed", async () => {
    const { olga, ann, id, general } = scene;
    const cem = await asker(scene, await approvalLink(olga, id));
    const { keys, primitives } = credentialsOf(cem, id);
    const joiner = { community: id, member: keys.signing.publicKey };
    const wrap = wrapForJoiner(
        primitives,
        joiner,
        hybridPublicKeys(primitives, keys.root),
        new Uint8Array(32),
    );
    lieTo(cem, {
        answers: {
            watch: (answer) => (answer.wrap ? { ...answer, wrap } : answer),
        },
    });
    await decide(olga, id, "approve");
    await eventually(
        () => detailOf(cem, id).notice?.includes("could not be checked"),
        true,
    );
    expect(stateOf(cem, id)).toBeUndefined();

    lieTo(cem, {});
    await reconnect(cem);
    await untilStatus(cem, id, "member");
    await post(cem, general, "With the right key", [ann]);
});

it("marks a banned identity that asks under another member key", async () => {
    const { olga, bob, id, link } = scene;
    await removeFrom(olga, id, bob);
    await changedApp(bob, id, "another salt").join(link);
    const [{ member, obstacle }] = await olga.account.joinRequests.list(id);
    expect(obstacle).toBe("banned");
    await expect(
        olga.account.joinRequests.approve(id, member.key),
    ).rejects.toThrow("removed");
});

it("stops a flood at one link's limit, leaves other links working, and clears it in one step", async () => {
    const { olga, bob, id } = scene;
    const link = await approvalLink(olga, id);
    const other = await approvalLink(olga, id);
    olga.setOnline(false);
    for (let count = 0; count < MAX_JOIN_REQUESTS; count++)
        await changedApp(bob, id, `salt ${count}`).join(link);
    await expect(changedApp(bob, id, "last").join(link)).rejects.toMatchObject({
        code: "join_queue_full",
    });
    const cem = await asker(scene, other);
    olga.setOnline(true);
    await eventually(
        () => detailOf(olga, id).joinQueue.count,
        MAX_JOIN_REQUESTS + 1,
    );
    expect(await olga.account.joinRequests.list(id, 2)).toHaveLength(50);

    await olga.account.joinRequests.declineAll(id);
    await untilStatus(cem, id, "refused");
    await eventually(() => detailOf(olga, id).joinQueue.count, 0);
    await asker(scene, link, "Dan");
    await requestOf(olga, id, "Dan");
});
