import { SigningKey, toBeHex } from "ethers";
import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, until, World } from "@ecmw/testkit";
import { post, removeFrom } from "@ecmw/testkit/communities";
import { DAY, SECOND } from "@ecmw/wire";

import { MAX_GROUP_SIZE } from "../index.ts";
import {
    accept,
    allInvited,
    annAnd,
    createGroup,
    inviteStates,
    joined,
    problemOf,
    reads,
    requestOf,
} from "./support.ts";

let world: World;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

test("a group made offline survives a restart, and is joined days later with its creator away", async () => {
    const [ann, bob] = await annAnd(world, "Bob");
    ann.setOnline(false);
    const { conversationId, id } = await createGroup(ann, [bob]);
    await ann.account.chats.send(conversationId, "Dinner?");
    await ann.restart();
    expect(ann.account.chats.titleOf(conversationId)).toBe("Us");
    expect(inviteStates(ann)).toEqual(["queued"]);

    ann.setOnline(true);
    expect(await requestOf(bob)).toMatchObject({
        inviter: ann.chatKey,
        name: "Us",
        problem: null,
    });
    await allInvited(ann, 1);
    await ann.restart();
    await passTime(5 * SECOND);
    expect(ann.account.communities.detail(id).invites).toMatchObject([
        { maxUses: 1, uses: 0 },
    ]);
    expect(bob.notifications).toHaveLength(1);
    expect(await bob.texts(ann)).toEqual([]);
    await ann.relaunch();

    await world.advance(9 * DAY);
    bob.setOnline(false);
    await bob.account.groups.accept((await requestOf(bob)).key);
    await bob.restart();
    expect(bob.account.groups.requests()).toMatchObject([{ isAccepted: true }]);
    bob.setOnline(true);
    await reads(bob, conversationId, "Dinner?");
    expect(bob.account.groups.requests()).toEqual([]);

    await ann.restart();
    await allInvited(ann, 0);
    await ann.account.groups.rename(id, "A");
    await until(() => bob.account.chats.titleOf(conversationId) === "A");
    expect(bob.account.communities.detail(id).isGroup).toBe(true);
});

test("an answer holds on every device, and a restored one knows a group before it has the log", async () => {
    const [ann, bob] = await annAnd(world, "Bob");
    const tablet = await world.newPerson({ phrase: bob.phrase });
    await until(() => tablet.account.contacts.get(ann.chatKey));
    const { id } = await createGroup(ann, [bob]);
    await requestOf(tablet);
    await bob.account.groups.decline((await requestOf(bob)).key);
    await until(() => tablet.account.groups.requests().length === 0);
    expect(inviteStates(ann)).toEqual(["invited"]);

    await ann.account.groups.invite(id, [bob.chatKey]);
    await requestOf(bob);
    await accept(tablet);
    await joined(bob, id);
    expect(bob.account.groups.requests()).toEqual([]);

    const restored = await world.newPhone();
    await restored.setUp(bob.phrase);
    const { communities } = restored.account;
    const marks = new Set();
    communities.on("change", () => marks.add(communities.detail(id).isGroup));
    await joined(restored, id);
    expect([...marks]).toEqual([true]);
});

test("a removal keeps the removed out, and lets in whoever had yet to join", async () => {
    const [ann, bob, cem, dee, eve] = await annAnd(
        world,
        "Bob",
        "Cem",
        "Dee",
        "Eve",
    );
    const { conversationId, id } = await createGroup(ann, [bob, cem, dee, eve]);
    await accept(bob);
    await allInvited(ann, 3);
    await eve.account.groups.decline((await requestOf(eve)).key);
    const { key } = await requestOf(dee);
    dee.setOnline(false);
    await dee.account.groups.accept(key);

    await removeFrom(ann, id, bob);
    await post(ann, conversationId, "Without Bob");
    await until(() => ann.account.communities.detail(id).invites.length === 3);
    await passTime(5 * SECOND);
    await ann.relaunch();
    dee.setOnline(true);
    await accept(cem);
    for (const phone of [cem, dee])
        await reads(phone, conversationId, "Without Bob");
    expect(cem.notifications.length).toBeLessThanOrEqual(2);
    for (const { account } of [bob, eve])
        expect(account.groups.requests()).toEqual([]);
    expect(bob.account.communities.detail(id).notice).toBe(
        "You were removed from this group.",
    );
    expect(await bob.texts(conversationId)).toEqual([]);

    await ann.restart();
    await ann.account.groups.invite(id, [bob.chatKey]);
    await accept(bob);
    await post(bob, conversationId, "Back", [ann, cem]);
});

test("the owner's other device lists the invited, sends them nothing twice, and can replace a link", async () => {
    const [ann, bob, cem] = await annAnd(world, "Bob", "Cem");
    const tablet = await world.newPerson({ phrase: ann.phrase });
    const { conversationId, id } = await createGroup(ann, [bob, cem]);
    await accept(bob);
    await allInvited(tablet, 1);
    await passTime(5 * SECOND);
    expect(tablet.account.communities.detail(id).invites).toHaveLength(1);
    expect(cem.notifications).toHaveLength(1);

    await ann.relaunch();
    await removeFrom(tablet, id, bob);
    await post(tablet, conversationId, "Without Bob");
    await accept(cem);
    await reads(cem, conversationId, "Without Bob");
    await allInvited(tablet, 0);
});

test("a cancelled invite and an expired one say so, and can be sent again", async () => {
    const [ann, bob, cem] = await annAnd(world, "Bob", "Cem");
    const { id } = await createGroup(ann, [bob, cem]);
    const { key } = await requestOf(bob);
    await allInvited(ann, 2);
    bob.setOnline(false);
    await bob.account.groups.accept(key);
    await ann.account.groups.cancelInvite(id, bob.chatKey);
    await allInvited(ann, 1);
    bob.setOnline(true);
    await until(() =>
        /cancelled/.test(bob.account.groups.requests()[0].problem),
    );
    expect(bob.account.communities.list()).toEqual([]);

    await world.advance(31 * DAY);
    expect(await problemOf(cem)).toMatch(/expired/);
    expect(inviteStates(ann)).toEqual(["expired"]);
    await ann.account.groups.invite(id, [cem.chatKey]);
    await until(() => cem.account.groups.requests()[0].problem === null);
    await accept(cem);
});

test("a full group gets an invite for everyone, and takes no more", async () => {
    const [ann, bob] = await annAnd(world, "Bob");
    const { contacts, groups } = ann.account;
    const absent = [];
    for (let count = 1; count < MAX_GROUP_SIZE; count++) {
        const key = new SigningKey(toBeHex(count, 32)).publicKey;
        absent.push(await contacts.add(key, { shareAddress: false }));
    }
    const all = [bob.chatKey, ...absent];
    await expect(groups.create("Us", all)).rejects.toThrow(/20 people/);
    await expect(groups.create(" ", [bob.chatKey])).rejects.toThrow(/name/);
    await expect(groups.create("Us", [ann.chatKey])).rejects.toThrow(
        /contacts/,
    );
    expect(ann.account.communities.list()).toEqual([]);

    const { id } = await groups.create("Us", all.slice(0, -1));
    await accept(bob);
    await until(
        () =>
            ann.account.communities.detail(id).invites.length ===
            MAX_GROUP_SIZE - 2,
    );
    await until(() => ann.account.communities.detail(id).memberCount === 2);
    await expect(groups.invite(id, all.slice(-1))).rejects.toThrow(/20 people/);
});
