import { beforeEach, describe, expect, it } from "vitest";

import { deleteToken } from "@ecmw/crypto/communities";
import { until } from "@ecmw/testkit";
import { appoint, post } from "@ecmw/testkit/communities";
import { decode, encode } from "@ecmw/wire";
import { signedActSchema } from "@ecmw/wire/communities";

import { splitConversationId } from "../state/conversationIds.ts";
import {
    craftAct,
    craftDeletion,
    memberKeyOf,
    newcomer,
    pinnedTexts,
    refusalOf,
    servedPosts,
} from "./moderationSupport.ts";
import {
    craftPost,
    craftRecord,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    lieTo,
    logged,
    postLogProgressOf,
    serveRecord,
    slipIn,
    untilSynced,
} from "./support.ts";

const scene = hikers();
beforeEach(async () => {
    const { world, olga, ann, bob, id, link } = scene;
    await appoint(olga, id, ann);
    scene.cem = await newcomer(world, id, link);
    await untilSynced(olga, id, bob);
});

const suspension = (phone, id, target) =>
    craftAct(
        phone,
        id,
        { type: "suspend", member: memberKeyOf(target, id) },
        { purges: true },
    );

/** Shows that the reader's app took none of these acts, by what it shows before and after them. */
async function expectSkipped(reader, acts, author) {
    const { id, general } = scene;
    const before = await reader.texts(general);
    await slipIn(reader, id, ...acts, craftPost(author, general, "Still here"));
    expect(await reader.texts(general)).toEqual([...before, "Still here"]);
}

describe("the server refuses, and an app skips if a server lets it through,", () => {
    it("a member's act, also in a moderator's name", async () => {
        const { ann, bob, cem, id, general } = scene;
        const said = await post(cem, general, "Mine", [ann, bob]);
        const own = craftDeletion(bob, id, cem, said);
        const by = credentialsOf(ann, id).keys.signing.publicKey;
        const named = {
            ...own,
            act: encode({ ...decode(signedActSchema, own.act), by }),
        };
        expect((await refusalOf(bob, id, own)).code).toBe("not_moderator");
        expect((await refusalOf(bob, id, named)).code).toBe("bad_act");
        await expectSkipped(ann, [own, named, suspension(bob, id, cem)], cem);
    });

    it("a former moderator's, signed before or after", async () => {
        const { olga, ann, bob, cem, id, general } = scene;
        const said = await post(bob, general, "Mine", [ann, cem]);
        const early = craftDeletion(ann, id, bob, said);
        await olga.account.moderation.dismiss(id, memberKeyOf(ann, id));
        await untilSynced(olga, id, ann, bob, cem);
        const late = suspension(ann, id, bob);
        expect((await refusalOf(ann, id, early)).code).toBe("bad_act");
        expect((await refusalOf(ann, id, late)).code).toBe("not_moderator");
        await expectSkipped(cem, [early, late], bob);
    });

    it.each(["olga", "bob"])(
        "a moderator's against %s, who has a role",
        async (name) => {
            const { olga, ann, bob, cem, id, general, [name]: target } = scene;
            await appoint(olga, id, bob);
            await untilSynced(olga, id, ann, cem);
            const said = await post(target, general, "Mine", [ann, cem]);
            const acts = [
                craftDeletion(ann, id, target, said),
                suspension(ann, id, target),
            ];
            for (const act of acts)
                expect((await refusalOf(ann, id, act)).code).toBe("outranked");
            await expect(
                ann.account.moderation.deletePost(said),
            ).rejects.toThrow("Only the owner can act");
            await expectSkipped(cem, acts, target);
        },
    );
});

it("erases nothing of the owner's for a moderator or member who names it as someone else's", async () => {
    const { olga, ann, bob, id, general } = scene;
    const said = await post(olga, general, "Mine", [ann, bob]);
    const [{ tag }] = await servedPosts(ann, id);
    const erases = {
        tokens: [deleteToken(ann.primitives, id, said.id)],
        tags: [tag],
    };
    expect(
        await refusalOf(ann, id, {
            ...craftDeletion(ann, id, bob, said),
            erases,
        }),
    ).toBeNull();
    expect(
        await refusalOf(bob, id, {
            ...craftPost(bob, general, "Hello"),
            erases,
        }),
    ).toBeNull();
    expect((await servedPosts(ann, id)).map((each) => each.tag)).toContain(tag);
    await eventually(() => olga.texts(general), ["Mine", "Hello"]);
});

it("refuses a suspended member's later posts from a server that lets them through", async () => {
    const { olga, ann, bob, cem, id, general } = scene;
    await olga.client.lock();
    await post(bob, general, "Before", [cem]);
    await ann.account.moderation.suspend(id, memberKeyOf(bob, id));
    await until(
        () =>
            cem.account.communities.author(general, bob.chatKey).status ===
            "suspended",
    );
    await slipIn(
        cem,
        id,
        craftPost(bob, general, "After"),
        craftPost(ann, general, "Quiet now"),
    );
    expect(await cem.texts(general)).toEqual(["Before", "Quiet now"]);
});

it("keeps a former moderator's pin for a newcomer, and takes none that was dated back", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    const rules = await post(olga, general, "Rules", [ann]);
    const spam = await post(bob, general, "Marmot", [ann]);
    await ann.account.moderation.pin(rules);
    await eventually(() => pinnedTexts(ann, general), ["Rules"]);
    const deed = {
        type: "pin",
        author: memberKeyOf(bob, id),
        tag: (await servedPosts(ann, id))[0].tag,
    };
    const backdated = craftAct(ann, id, deed, {
        post: { ...splitConversationId(general), id: spam.id },
    });
    const { newest } = postLogProgressOf(ann, id);
    await post(bob, general, "Later", [olga]);
    await olga.account.moderation.dismiss(id, memberKeyOf(ann, id));

    const dan = await world.newPerson();
    const standing = (acts, { after }) =>
        after === 0 ? [...acts, ...logged(ann, newest, [backdated])] : [];
    lieTo(dan, { answers: { standing } });
    await dan.account.communities.join(link);
    await eventually(() => dan.texts(general), ["Rules", "Marmot", "Later"]);
    await eventually(() => pinnedTexts(dan, general), ["Rules"]);
});

it("skips a deed that it does not know, and asks for an update only at such a record of the owner's", async () => {
    const { olga, ann, bob, cem, id } = scene;
    await expectSkipped(cem, [craftAct(ann, id, { type: "promote" })], bob);
    expect(detailOf(cem, id).notice).toBeNull();

    await serveRecord(bob, craftRecord(olga, id, { type: "handOver" }));
    expect(await until(() => detailOf(bob, id).notice)).toMatch(
        /^Update the app\./,
    );
});
