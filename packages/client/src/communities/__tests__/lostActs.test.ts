import { beforeEach, describe, expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import {
    appoint,
    channelOf,
    inviteLink,
    post,
} from "@ecmw/testkit/communities";

import { decide, untilStatus } from "./approvalSteps.ts";
import { comeOnline, hikersWithBackups } from "./backupSteps.ts";
import {
    memberKeyOf,
    newcomer,
    pinnedTexts,
    servedPosts,
} from "./moderationSupport.ts";
import { detailOf, eventually, namesIn, stateOf } from "./support.ts";

const { backUp, restore, scene } = hikersWithBackups();
beforeEach(() => appoint(scene.olga, scene.id, scene.ann));

/** Someone who knows only what the server has now. */
const restoredFrom = async ({ phrase }) => {
    const phone = await scene.world.newPerson({ phrase });
    await channelOf(phone, scene.id);
    return phone;
};

describe("after a server restore", () => {
    it("a moderator pins, deletes and suspends again, with the owner away", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const cem = await newcomer(world, id, link);
        const rules = await post(olga, general, "Rules", [ann]);
        const rude = await post(bob, general, "Rude", [ann]);
        await post(cem, general, "Spam", [ann]);
        await bob.account.sync.now();
        await backUp();
        olga.setOnline(false);
        const { moderation } = ann.account;
        await moderation.pin(rules);
        await moderation.deletePost(rude);
        await moderation.suspend(id, memberKeyOf(cem, id), {
            deletesPosts: true,
        });
        const served = async (phone) => (await servedPosts(phone, id)).length;
        await eventually(() => served(ann), 1);
        await restore();

        await comeOnline(cem, bob, ann);
        await eventually(() => served(ann), 1);
        const tablet = await restoredFrom(bob);
        await eventually(() => tablet.texts(general), ["Rules"]);
        await eventually(() => pinnedTexts(tablet, general), ["Rules"]);
        await expect(cem.account.chats.send(general, "More")).rejects.toThrow(
            "suspended",
        );

        await comeOnline(olga);
        await untilStatus(cem, id, "removed");
        for (const phone of [olga, ann, bob])
            await eventually(() => pinnedTexts(phone, general), ["Rules"]);
    });

    it("a moderator's pin of a post that was lost too comes back with the post", async () => {
        const { olga, ann, bob, general } = scene;
        await olga.account.sync.now();
        await backUp();
        await ann.account.moderation.pin(
            await post(bob, general, "Rules", [ann]),
        );
        await restore();

        await comeOnline(ann);
        await scene.world.settle();
        await comeOnline(bob);
        const tablet = await restoredFrom(olga);
        await eventually(() => pinnedTexts(tablet, general), ["Rules"]);
    });

    it("a post that a moderator deleted does not come back from its author", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        await olga.account.sync.now();
        await backUp();
        const rude = await post(bob, general, "Rude", [ann]);
        await ann.account.moderation.deletePost(rude);
        await eventually(() => bob.texts(general), [""]);
        await restore();

        await comeOnline(ann);
        await world.settle();
        await comeOnline(bob);
        await post(bob, general, "Sorry", [ann]);
        expect(await servedPosts(ann, id)).toHaveLength(1);
        const tablet = await restoredFrom(olga);
        await eventually(() => tablet.texts(general), ["Sorry"]);
    });

    it("authors delete and edit again, whether or not the server kept the post", async () => {
        const { olga, ann, bob, general } = scene;
        const sayTwo = async (when) => [
            await post(bob, general, `Regret ${when}`),
            await post(bob, general, `Tpyo ${when}`),
        ];
        const before = await sayTwo("before");
        await olga.account.sync.now();
        await backUp();
        for (const [regret, typo] of [before, await sayTwo("after")]) {
            await bob.account.retractions.deleteForEveryone(regret);
            await bob.account.edits.save(typo, typo.body.replace("py", "yp"));
        }
        await post(bob, general, "Done", [ann]);
        await restore();

        await comeOnline(bob);
        await post(bob, general, "Back");
        const tablet = await restoredFrom(olga);
        await eventually(
            () => tablet.texts(general),
            ["Typo before", "Typo after", "Done", "Back"],
        );
    });

    it.each([
        ["the moderator", ({ ann, olga }) => [ann, olga]],
        ["the owner", ({ ann, olga }) => [olga, ann]],
    ])(
        "a lost suspension does not undo a later unban, if %s returns first",
        async (_, inOrder) => {
            const { world, olga, ann, bob, id, link, general } = scene;
            const key = memberKeyOf(bob, id);
            await post(bob, general, "Spam", [ann]);
            await backUp();
            await ann.account.moderation.suspend(id, key, {
                deletesPosts: true,
            });
            await untilStatus(bob, id, "removed");
            await olga.account.communities.unban(id, key);
            await bob.account.communities.join(link);
            await decide(ann, id, "approve", "Bob");
            await untilStatus(bob, id, "member");
            await post(bob, general, "Sorry", [olga, ann]);
            await restore();

            for (const phone of [...inOrder(scene), bob]) {
                await comeOnline(phone);
                await world.settle();
            }
            await until(() => stateOf(ann, id).repairs > 0);
            // The server has lost his return, and lets him make it again.
            await bob.account.communities.join(await inviteLink(olga, id));
            await until(async () => (await servedPosts(ann, id)).length === 1);
            await post(bob, general, "Still here", [olga, ann]);
            expect(detailOf(olga, id)).toMatchObject({
                bans: [],
                suspended: [],
            });
            expect(await namesIn(olga, id)).toEqual(["Ann", "Bob", "Olga"]);
            for (const phone of [olga, ann, await restoredFrom(olga)])
                await eventually(
                    () => phone.texts(general),
                    ["Sorry", "Still here"],
                );
        },
    );
});
