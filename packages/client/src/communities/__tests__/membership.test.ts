import { describe, expect, it } from "vitest";

import { PASSCODE, passTime, until } from "@ecmw/testkit";
import {
    allMembers,
    channelOf,
    inviteLink,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { MINUTE, SECOND } from "@ecmw/wire";

import { collectionsHolding } from "../../conversations/__tests__/support.ts";
import { memberships } from "../state/records.ts";
import {
    detailOf,
    eventually,
    hikers,
    lieTo,
    namesIn,
    reconnect,
    stateOf,
} from "./support.ts";

const scene = hikers();

describe("joining", () => {
    it("needs no owner: a newcomer reads what is kept, posts and sees the members", async () => {
        const { world, olga, ann, id, link, general } = scene;
        await post(olga, general, "Welcome");
        const ownerChatKey = olga.chatKey;
        await olga.relaunch();

        const cem = await world.newPerson({ name: "Cem" });
        expect(await cem.account.communities.join(link)).toEqual({
            id,
            outcome: "done",
        });
        expect(detailOf(cem, id)).toMatchObject({
            name: "Hikers",
            status: "member",
            isOwner: false,
            memberCount: 4,
            channels: [{ name: "general", readOnlyReason: null }],
            invites: [],
        });
        await eventually(() => cem.texts(general), ["Welcome"]);
        expect(detailOf(cem, id)).toMatchObject({
            staff: [{ chatKey: ownerChatKey }],
            unreadCount: 0,
        });
        await post(cem, general, "Hello", [ann]);
        expect(
            ann.account.communities.author(general, cem.chatKey),
        ).toMatchObject({ name: "Cem", role: "member" });
        expect(await allMembers(cem, id)).toMatchObject([
            { name: "Olga", role: "owner", chatKey: ownerChatKey },
            { name: "Ann", chatKey: ann.chatKey },
            { name: "Bob" },
            { name: "Cem", isSelf: true },
        ]);
    });

    it("shows a post once when it arrives before its author's join", async () => {
        const { world, ann, link, general } = scene;
        const delayed = [];
        let lookups = 0;
        lieTo(ann, {
            answers: { lookup: (entries) => (lookups++ === 0 ? [] : entries) },
            frames: (frame) => {
                if (frame.type.startsWith("community.")) delayed.push(frame);
                return frame.type === "community.roster" ? [] : [frame];
            },
        });
        const cem = await world.newPerson({ name: "Cem" });
        await cem.account.communities.join(link);
        await post(cem, general, "Early");
        await until(() => lookups === 1);
        expect(await ann.texts(general)).toEqual([]);

        ann.link.inject(
            ...delayed.filter(({ type }) => type === "community.roster"),
        );
        await eventually(() => ann.texts(general), ["Early"]);
        ann.link.inject(...delayed);
        await post(cem, general, "Later", [ann]);
        expect(await ann.texts(general)).toEqual(["Early", "Later"]);
    });
});

describe("removal", () => {
    it("tells the member, leaves them what they had, and lets nothing new through", async () => {
        const { olga, ann, bob, id, general } = scene;
        await post(ann, general, "Before", [bob]);
        await removeFrom(olga, id, bob);
        await post(ann, general, "After", [olga]);

        await eventually(() => detailOf(bob, id).status, "removed");
        expect(detailOf(bob, id).notice).toBe(
            "You were removed from this community.",
        );
        await expect(bob.account.chats.send(general, "Hey")).rejects.toThrow(
            "You were removed",
        );
        await bob.restart();
        expect(await bob.texts(general)).toEqual(["Before"]);
        expect(await namesIn(ann, id)).toEqual(["Ann", "Olga"]);
    });

    it("keeps them out by old links and new ones, until they are unbanned", async () => {
        const { olga, ann, bob, id, link, general } = scene;
        await removeFrom(olga, id, bob);
        await eventually(() => detailOf(bob, id).status, "removed");
        await expect(bob.account.communities.join(link)).rejects.toThrow(
            "cannot join it again",
        );
        const fresh = await inviteLink(olga, id);
        await expect(bob.account.communities.join(fresh)).rejects.toThrow(
            "cannot join it again",
        );
        expect(detailOf(bob, id)).toMatchObject({
            status: "removed",
            writes: [],
        });

        const [ban] = detailOf(olga, id).bans;
        expect(ban).toMatchObject({ name: "Bob", chatKey: bob.chatKey });
        await olga.account.communities.unban(id, ban.key);
        expect(detailOf(olga, id).bans).toEqual([]);
        await bob.account.communities.join(fresh);
        await post(bob, general, "Back", [olga, ann]);
    });

    it("fails what the member wrote offline, with the reason", async () => {
        const { olga, bob, id, general } = scene;
        bob.setOnline(false);
        const late = await bob.account.chats.send(general, "Late");
        await removeFrom(olga, id, bob);
        bob.setOnline(true);
        await eventually(
            async () => (await bob.account.history.get(late)).failure,
            "You were removed from this community.",
        );
        expect(await olga.texts(general)).toEqual([]);
    });

    it("leaves their earlier posts readable to someone who was away, or joins later", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        ann.setOnline(false);
        await olga.account.communities.revokeInvite(
            id,
            detailOf(olga, id).invites[0].key,
        );
        await post(bob, general, "Old");
        await removeFrom(olga, id, bob);
        ann.setOnline(true);
        const cem = await world.newPerson();
        await cem.account.communities.join(await inviteLink(olga, id));
        for (const reader of [ann, cem])
            await eventually(() => reader.texts(general), ["Old"]);
    });
});

describe("leaving", () => {
    it("erases the community here, and the owner replaces the key when next online", async () => {
        const { olga, ann, bob, id, link, general } = scene;
        await post(ann, general, "Marmot", [bob]);
        olga.setOnline(false);
        expect(await bob.account.communities.leave(id)).toBe("done");
        expect(bob.account.communities.list()).toEqual([]);
        await until(() => !bob.account.db.peek(memberships, id));
        expect(await collectionsHolding(bob, "marmot")).toEqual([]);
        expect(await bob.messages(general)).toEqual([]);
        await eventually(() => namesIn(ann, id), ["Ann", "Olga"]);
        expect(stateOf(ann, id).epoch).toBe(0);

        olga.setOnline(true);
        await eventually(() => stateOf(ann, id).epoch, 1);
        await bob.account.communities.join(link);
        await eventually(() => bob.texts(general), ["Marmot"]);
    });

    it("is not for the owner, who deletes instead", async () => {
        const { olga, ann, bob, id, link, general } = scene;
        await post(olga, general, "Last words", [ann]);
        await expect(olga.account.communities.leave(id)).rejects.toThrow(
            "Delete the community instead",
        );
        await expect(
            ann.account.communities.delete(id, PASSCODE),
        ).rejects.toThrow("Only the owner");
        bob.setOnline(false);
        const { channels } = olga.account.communities.detail(id);
        for (const attempt of [
            () => olga.account.communities.delete(id, "000000"),
            () =>
                olga.account.communities.deleteChannel(
                    id,
                    channels[0].id,
                    "000000",
                ),
        ])
            await expect(attempt()).rejects.toThrow(/^Wrong passcode/);
        await olga.account.communities.delete(id, PASSCODE);
        bob.setOnline(true);

        expect(olga.account.communities.list()).toEqual([]);
        for (const member of [ann, bob])
            await eventually(() => detailOf(member, id).status, "deleted");
        expect(await ann.texts(general)).toEqual(["Last words"]);
        await expect(olga.account.communities.preview(link)).rejects.toThrow(
            "The owner deleted",
        );
        await ann.account.communities.leave(id);
        expect(ann.account.communities.list()).toEqual([]);
    });
});

describe("several devices", () => {
    it("brings ownership back from the phrase alone", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        await post(ann, general, "Kept");
        await olga.account.sync.now();
        await olga.relaunch();

        const restored = await world.newPerson({ phrase: olga.phrase });
        await channelOf(restored, id);
        expect(detailOf(restored, id)).toMatchObject({
            isOwner: true,
            invites: [{ link }],
        });
        await removeFrom(restored, id, bob);
        await post(restored, general, "Still mine", [ann]);
        await eventually(() => restored.texts(general), ["Kept", "Still mine"]);
        await eventually(() => detailOf(bob, id).status, "removed");
    });

    it("lets no owner leave, and so delete, a community that is still loading", async () => {
        const { world, olga, ann, id, general } = scene;
        await olga.account.sync.now();
        const tablet = await world.newPhone();
        tablet.link.outgoing = (frame) =>
            frame.type === "community.ask" ? [] : [frame];
        await tablet.setUp(olga.phrase);
        const { communities } = tablet.account;
        await until(() => communities.list().length > 0);
        expect(stateOf(tablet, id)).toBeUndefined();
        await expect(communities.leave(id)).rejects.toThrow(
            "Delete the community instead",
        );

        tablet.link.outgoing = null;
        await reconnect(tablet);
        await channelOf(tablet, id);
        await post(tablet, general, "Still here", [ann]);
    });

    it("brings a member back after the key has changed, and follows their leaving", async () => {
        const { world, olga, ann, bob, id, general } = scene;
        await removeFrom(olga, id, bob);
        await ann.account.sync.now();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await channelOf(tablet, id);
        await post(tablet, general, "From the tablet", [ann, olga]);
        expect(detailOf(ann, id).unreadCount).toBe(0);

        await ann.account.communities.leave(id);
        await eventually(() => tablet.account.communities.list(), []);
    });

    describe("a leave that has not synced yet", () => {
        /** Ann leaves on her tablet, which is then cut off. Her phone joins again. */
        async function leaveAndRejoin({ phoneSyncs }) {
            const { world, ann, id, link } = scene;
            await ann.account.sync.now();
            const tablet = await world.newPerson({ phrase: ann.phrase });
            await channelOf(tablet, id);
            await tablet.account.communities.leave(id);
            tablet.setOnline(false);
            await until(() => detailOf(ann, id).notice);
            await ann.account.communities.join(link);
            if (phoneSyncs) await ann.account.sync.now();
            else ann.setOnline(false);
            return tablet;
        }

        it.each([true, false])(
            "does not undo a later join (synced first: %s)",
            async (phoneSyncs) => {
                const { olga, ann, id, general } = scene;
                const tablet = await leaveAndRejoin({ phoneSyncs });
                for (const phone of [tablet, ann]) {
                    phone.setOnline(true);
                    await phone.online();
                    await phone.account.sync.now();
                }
                await channelOf(tablet, id);
                await post(olga, general, "Welcome back", [ann, tablet]);
                expect(await ann.texts(general)).toEqual(["Welcome back"]);
            },
        );
    });

    it("keeps a join that is on its way when word of an earlier leave arrives", async () => {
        const { world, olga, ann, id, link, general } = scene;
        await ann.account.sync.now();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await channelOf(tablet, id);
        const joining = Promise.withResolvers();
        ann.link.intercept = async (request, forward) => {
            if (request.url.includes("/sync")) await joining.promise;
            const reply = await forward(request);
            if (request.url.endsWith("/join")) {
                joining.resolve();
                await ann.clock.sleep(5 * SECOND);
            }
            return reply;
        };
        await tablet.account.communities.leave(id);
        await until(() => detailOf(ann, id).notice);

        expect((await ann.account.communities.join(link)).outcome).toBe("done");
        await channelOf(tablet, id);
        await post(olga, general, "Welcome back", [ann, tablet]);
    });

    it("takes every device out with a leave that was queued before another device joined again", async () => {
        const { world, olga, ann, id, link } = scene;
        await ann.account.sync.now();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await channelOf(tablet, id);
        tablet.setOnline(false);
        await tablet.account.communities.leave(id);
        // The server drops her, so that the phone joins again with no leave of its own in between.
        lieTo(ann, { answers: { watch: () => ({ state: "left" }) } });
        await reconnect(ann);
        await until(() => detailOf(ann, id).notice);
        lieTo(ann, {});
        await ann.account.communities.join(link);
        await ann.account.sync.now();

        tablet.link.intercept = async (request, forward) => {
            if (request.url.includes("/sync")) await tablet.clock.sleep(SECOND);
            return forward(request);
        };
        tablet.setOnline(true);
        await eventually(() => namesIn(olga, id), ["Bob", "Olga"]);
        await passTime(MINUTE);
        for (const phone of [ann, tablet])
            expect(phone.account.communities.list()).toEqual([]);
    });

    it("sends nothing that a removed device had queued", async () => {
        const { world, olga, ann, id, general } = scene;
        await ann.account.sync.now();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await channelOf(tablet, id);
        tablet.setOnline(false);
        await tablet.account.chats.send(general, "From the lost tablet");
        await ann.account.enrolment.remove(
            tablet.account.self.device.id,
            PASSCODE,
        );
        tablet.link.intercept = () => "unreachable";
        tablet.setOnline(true);
        await passTime(MINUTE);
        expect(await olga.texts(general)).toEqual([]);
    });

    it("lets two of the owner's devices remove different members at once", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const cem = await world.newPerson({ name: "Cem" });
        await cem.account.communities.join(link);
        await olga.account.sync.now();
        const tablet = await world.newPerson({ phrase: olga.phrase });
        await channelOf(tablet, id);

        await Promise.all([
            removeFrom(olga, id, ann),
            removeFrom(tablet, id, bob),
        ]);
        await post(cem, general, "Quiet here", [olga, tablet]);
        for (const phone of [olga, tablet, cem])
            await eventually(() => namesIn(phone, id), ["Cem", "Olga"]);
    });
});

describe("the member list", () => {
    it("pages, searches, and tells two people with one name apart", async () => {
        const { world, olga, ann, bob, id, link, general } = scene;
        const double = await world.newPerson({ name: "Olga" });
        await double.account.communities.join(link);
        await bob.account.settings.update({ displayName: "Bérénice" });
        await eventually(
            () => namesIn(ann, id),
            ["Ann", "Bérénice", "Olga", "Olga"],
        );

        const { communities } = ann.account;
        const first = await communities.members(id, { limit: 2 });
        const second = await communities.members(id, {
            after: first.next,
            limit: 2,
        });
        expect([
            first.members.length,
            second.members.length,
            second.next,
        ]).toEqual([3, 1, null]);
        const search = async (text) =>
            (await communities.members(id, { search: text })).members;
        expect(await search(" @BERE")).toMatchObject([
            { chatKey: bob.chatKey },
        ]);

        const [owner, other] = await search("olga");
        expect(owner).toMatchObject({ role: "owner", chatKey: olga.chatKey });
        expect(other).toMatchObject({
            role: "member",
            mention: `@Olga#${other.tag}`,
        });
        expect(other.tag).not.toBe(owner.tag);
        expect(await search(other.tag)).toEqual([other]);
        expect(ann.account.chats.nameOf(general, double.chatKey)).toBe(
            `Olga#${other.tag}`,
        );
    });

    it("shows a new name with its bearer's next post, and the known members offline", async () => {
        const { ann, bob, id, general } = scene;
        await post(bob, general, "One", [ann]);
        await bob.account.settings.update({ displayName: "Robert" });
        await post(bob, general, "Two", [ann]);
        expect(ann.account.chats.nameOf(general, bob.chatKey)).toBe("Robert");

        await namesIn(ann, id);
        ann.link.setOnline(false);
        await ann.restart();
        expect(await namesIn(ann, id)).toEqual(["Ann", "Olga", "Robert"]);
    });
});
