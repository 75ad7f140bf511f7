import { beforeEach, describe, expect, it } from "vitest";

import { passTime } from "@ecmw/testkit";
import { appoint, inviteLink, post } from "@ecmw/testkit/communities";
import { SECOND } from "@ecmw/wire";
import { replaceCard } from "@ecmw/wire/communities";

import { signCard } from "../formats/memberCard.ts";
import { postRulesOf } from "../state/communityState.ts";
import { approvalLink, asker, decide, untilStatus } from "./approvalSteps.ts";
import { memberKeyOf, newcomer, pinnedTexts } from "./moderationSupport.ts";
import {
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    namesIn,
    stateOf,
} from "./support.ts";

const scene = hikers();
beforeEach(() => appoint(scene.olga, scene.id, scene.ann));

it("names someone who joins by an open link without having heard of their approval", async () => {
    const { olga, ann, id, link } = scene;
    const cem = await asker(scene, await approvalLink(olga, id));
    cem.setOnline(false);
    await cem.account.communities.join(link);
    await decide(ann, id, "approve");
    cem.setOnline(true);
    await eventually(() => namesIn(olga, id), ["Ann", "Bob", "Cem", "Olga"]);
});

it("shows a post once to someone who first saw its author with a junk card", async () => {
    const { world, ann, bob, id, link, general } = scene;
    const said = await post(bob, general, "Tpyo", [ann]);
    const credentials = credentialsOf(bob, id);
    const replace = (epochKey, revision) =>
        bob.account.anonymous.call(replaceCard, {
            body: signCard(
                credentials,
                { epoch: 0, epochKey },
                { name: "Bobby", revision },
            ),
            params: { id },
            member: credentials.keys.signing,
        });
    await replace(new Uint8Array(32), 8);
    const cem = await newcomer(world, id, link);
    await eventually(() => cem.texts(general), ["Tpyo"]);
    await replace(postRulesOf(stateOf(bob, id)).epochKey, 9);
    await eventually(() => namesIn(cem, id), ["Ann", "Bobby", "Cem", "Olga"]);

    await ann.account.moderation.pin(said);
    await eventually(() => pinnedTexts(cem, general), ["Tpyo"]);
    await bob.account.edits.save(said, "Typo");
    await eventually(() => cem.texts(general), ["Typo"]);
});

it("names the author of old posts who was approved again while their app is closed", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    await post(bob, general, "Hello");
    await bob.account.communities.leave(id);
    await bob.account.communities.join(await approvalLink(olga, id));
    bob.setOnline(false);
    await decide(ann, id, "approve", "Bob");
    const cem = await newcomer(world, id, link);
    await eventually(
        async () => (await cem.messages(general)).map((each) => each.senderKey),
        [bob.chatKey],
    );
});

describe('someone who was away during "Delete all their posts"', () => {
    let cem;
    beforeEach(async () => {
        cem = await newcomer(scene.world, scene.id, scene.link);
    });
    const suspendBob = (options) =>
        scene.ann.account.moderation.suspend(
            scene.id,
            memberKeyOf(scene.bob, scene.id),
            options,
        );

    async function unbanBob() {
        const { olga, bob, id } = scene;
        await untilStatus(bob, id, "removed");
        await olga.account.communities.unban(id, memberKeyOf(bob, id));
    }

    it("loses what came while it waited to be sent, although the ban has been lifted", async () => {
        const { ann, bob, general } = scene;
        ann.setOnline(false);
        expect(await suspendBob({ deletesPosts: true })).toBe("queued");
        await passTime(SECOND);
        await post(bob, general, "Spam", [cem]);
        cem.setOnline(false);
        await passTime(SECOND);
        ann.setOnline(true);
        await unbanBob();

        cem.setOnline(true);
        await eventually(() => cem.texts(general), []);
    });

    it("keeps what came after it, although its author was removed again", async () => {
        const { world, olga, bob, id, general } = scene;
        await post(bob, general, "Spam", [cem]);
        cem.setOnline(false);
        await suspendBob({ deletesPosts: true });
        await unbanBob();
        await bob.account.communities.join(await inviteLink(olga, id));
        await passTime(SECOND);
        await post(bob, general, "Sorry", [olga, scene.ann]);
        await suspendBob();
        await eventually(() => detailOf(olga, id).bans.length, 1);

        cem.setOnline(true);
        await eventually(() => cem.texts(general), ["Sorry"]);
        await world.idle();
        expect(await cem.texts(general)).toEqual(["Sorry"]);
    });
});
