import { describe, expect, it } from "vitest";

import { statements } from "@ecmw/crypto/communities";
import { PASSCODE, until } from "@ecmw/testkit";
import { allMembers, channelOf, post } from "@ecmw/testkit/communities";
import {
    changeCommunity,
    deleteCommunity,
    restoreMembers,
    restoreRecords,
} from "@ecmw/wire/communities";

import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { timers } from "../../conversations/index.ts";
import { splitConversationId } from "../state/conversationIds.ts";
import { refusalOf } from "./moderationSupport.ts";
import {
    askAs,
    contentOf,
    craftPost,
    craftRecord,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    lieTo,
    slipIn,
    untilSynced,
    watchOf,
} from "./support.ts";

const scene = hikers();

const control = (kind, data) =>
    contentOf(null, { kind, data: JSON.stringify(data) });

async function storedPosts(phone, id) {
    await allMembers(phone, id);
    return (await askAs(phone, id, "posts", { upTo: 100, after: 0 })).body;
}

describe("an announcement channel", () => {
    it("is kept for the owner by the sender's app, by the server and by every reader", async () => {
        const { olga, ann, bob, id } = scene;
        const fields = { name: "news", ownerOnly: true };
        await olga.account.communities.addChannel(id, fields);
        await untilSynced(olga, id, ann, bob);
        const news = await channelOf(bob, id, "news");
        const reason = "Only the owner can post in this channel.";
        expect(bob.account.communities.channel(news).readOnlyReason).toBe(
            reason,
        );
        await expect(bob.account.chats.send(news, "Me too")).rejects.toThrow(
            reason,
        );

        const sealed = craftPost(bob, news, "Me too");
        expect(await refusalOf(bob, id, sealed)).toMatchObject({
            status: 403,
            message: reason,
        });
        await slipIn(ann, id, sealed, craftPost(olga, news, "Hear ye"));
        expect(await ann.texts(news)).toEqual(["Hear ye"]);
    });

    it("keeps what members posted before, and fails what they had queued", async () => {
        const { olga, ann, bob, id, general } = scene;
        const { communities } = olga.account;
        const { channel } = splitConversationId(general);
        ann.setOnline(false);
        await post(bob, general, "In time");
        const late = await ann.account.chats.send(general, "Too late");
        await communities.editChannel(id, channel, { ownerOnly: true });
        ann.setOnline(true);
        await eventually(
            async () => (await ann.account.history.get(late)).failure,
            "Only the owner can post in this channel.",
        );
        await eventually(() => ann.texts(general), ["In time", "Too late"]);

        await communities.editChannel(id, channel, { ownerOnly: false });
        await untilSynced(olga, id, ann);
        await ann.account.chats.retry(late);
        await eventually(() => bob.texts(general), ["In time", "Too late"]);
    });
});

describe("a channel", () => {
    it("keeps its posts when it is renamed", async () => {
        const { olga, ann, id, general } = scene;
        await post(olga, general, "Kept", [ann]);
        await olga.account.communities.editChannel(
            id,
            splitConversationId(general).channel,
            {
                name: " # Base Camp ",
            },
        );
        expect(await channelOf(ann, id, "base-camp")).toBe(general);
        expect(ann.account.chats.titleOf(general)).toBe("#base-camp");
        expect(await ann.texts(general)).toEqual(["Kept"]);
    });

    it("goes from the phones and the server when it is deleted, and takes no more posts", async () => {
        const { olga, ann, bob, id } = scene;
        await olga.account.communities.addChannel(id, { name: "trails" });
        const trails = await channelOf(bob, id, "trails");
        const unseen = {
            ...contentOf(""),
            senderKey: bob.chatKey,
            conversationId: trails,
        };
        const edit = control("edit", { id: unseen.id, body: "Marmot" });
        await refusalOf(bob, id, craftPost(bob, trails, edit));
        await post(bob, trails, "Marmot", [ann]);
        await until(() => ann.account.history.get(unseen));

        await olga.account.communities.deleteChannel(
            id,
            splitConversationId(trails).channel,
            PASSCODE,
        );
        for (const phone of [ann, bob]) {
            await until(() => !phone.account.history.conversation(trails));
            expect(await collectionsHolding(phone, "marmot")).toEqual([]);
            expect(await phone.account.history.get(unseen)).toBeUndefined();
        }
        const stored = await storedPosts(ann, id);
        expect(stored.map(({ ciphertext }) => ciphertext.length)).toEqual([
            0, 0,
        ]);

        const sealed = craftPost(bob, trails, "Anyone?");
        expect((await refusalOf(bob, id, sealed)).code).toBe("no_channel");
        await slipIn(ann, id, sealed);
        expect(await ann.messages(trails)).toEqual([]);
    });
});

describe("a post that the owner deletes", () => {
    it("goes with its edit from the phones and the server, and stays gone if the server keeps it", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const spam = await post(bob, general, "Marmot", [olga, ann]);
        await bob.account.edits.save(spam, "Marmots");
        await eventually(() => olga.texts(general), ["Marmots"]);
        await post(ann, general, "Stays", [bob]);
        const before = await storedPosts(ann, id);

        await olga.account.moderation.deletePost(spam);
        for (const phone of [olga, ann, bob]) {
            await eventually(() => phone.texts(general), ["", "Stays"]);
            expect(await collectionsHolding(phone, "marmot")).toEqual([]);
        }
        const after = await storedPosts(ann, id);
        expect(after.map(({ ciphertext }) => ciphertext.length > 0)).toEqual([
            true,
            true,
            false,
            false,
        ]);

        const cem = await world.newPerson();
        lieTo(cem, { answers: { posts: ([act]) => [act, ...before] } });
        await cem.account.communities.join(link);
        await eventually(() => cem.texts(general), ["", "Stays"]);
    });
});

it("keeps no text or file of a post that poses as a deleted one, which the owner could not delete", async () => {
    const { ann, bob, general } = scene;
    const file = { bytes: Uint8Array.of(1, 2, 3), name: "Photo.jpg" };
    const sent = await bob.account.files.send(general, file, {
        body: "Free marmots",
        kind: "retracted",
    });
    expect(await until(() => ann.account.history.get(sent))).toMatchObject({
        body: "",
        data: null,
    });
    expect(await collectionsHolding(ann, "marmots")).toEqual([]);
});

describe("a member", () => {
    it("cannot edit or delete another's post, or set the timer", async () => {
        const { olga, ann, bob, id, general } = scene;
        const said = await post(olga, general, "Mine", [ann]);
        const controls = [
            control("edit", { id: said.id, body: "Bob's" }),
            control("retract", { id: said.id }),
            control("timer", { seconds: 1 }),
            "Done",
        ];
        await slipIn(
            ann,
            id,
            ...controls.map((each) => craftPost(bob, general, each)),
        );
        expect((await ann.messages(general)).map(({ body }) => body)).toEqual([
            "Mine",
            "Done",
        ]);
        expect(ann.account.db.peek(timers, general)).toBeUndefined();
    });

    it("is refused each of the owner's actions by their own app", async () => {
        const { olga, ann, id, general } = scene;
        const said = await post(olga, general, "Mine", [ann]);
        const { communities, timers } = ann.account;
        const { channel } = splitConversationId(general);
        const { key } = (await allMembers(ann, id))[2];
        for (const act of [
            () => communities.edit(id, { name: "Ann's" }),
            () => communities.addChannel(id, { name: "ann" }),
            () => communities.editChannel(id, channel, { ownerOnly: true }),
            () => communities.deleteChannel(id, channel, PASSCODE),
            () => communities.createInvite(id),
            () => communities.revokeInvite(id, key),
            () => communities.removeMember(id, key),
            () => communities.unban(id, key),
            () => ann.account.moderation.deletePost(said),
            () => timers.set(general, 60),
        ])
            await expect(act()).rejects.toThrow("Only the owner");
        expect(detailOf(ann, id).writes).toEqual([]);
    });

    it("is refused them by the server too", async () => {
        const { olga, bob, id, general } = scene;
        await post(olga, general, "Mine", [bob]);
        const { keys, primitives } = credentialsOf(bob, id);
        const { publicKey: key, secret } = keys.signing;
        const record = craftRecord(bob, id, { type: "unban", key });
        const closure = statements.closure.sign(primitives, secret, id, null);
        for (const [route, body] of [
            [
                changeCommunity,
                { record, previews: [], image: null, rotation: null },
            ],
            [restoreRecords, [record]],
            [restoreMembers, []],
            [deleteCommunity, { closure }],
        ])
            await expect(
                bob.account.anonymous.call(route, {
                    body,
                    params: { id },
                    member: keys.signing,
                }),
            ).rejects.toMatchObject({ status: 403 });
        for (const query of ["hold", "uses"])
            expect((await askAs(bob, id, query)).refusal.code).toBe(
                "not_owner",
            );
        const { entries } = (await askAs(bob, id, "roster", { after: 0 })).body;
        expect(entries.map(({ greeting }) => greeting)).toEqual([
            null,
            null,
            null,
        ]);
    });
});

it("tells a stranger nothing, even with a member's signature from another socket", async () => {
    const { world, bob, id } = scene;
    const cem = await world.newPerson();
    const watch = watchOf(bob, id);
    const answers = [
        await askAs(cem, id, "watch", watch),
        await askAs(cem, id, "posts", { head: 2, upTo: 9, after: 0 }),
        await askAs(cem, id, "roster", { head: 2, after: 0 }),
        await askAs(cem, id, "lookup", { head: 2, keys: [watch.key] }),
    ];
    expect(answers.map(({ body, refusal }) => [body, refusal.status])).toEqual([
        [null, 401],
        [null, 409],
        [null, 409],
        [null, 409],
    ]);
});
