import { afterEach, beforeEach, expect, test } from "vitest";

import { toHex } from "@ecmw/crypto";
import { passTime, type Phone, until, World } from "@ecmw/testkit";
import { gather } from "@ecmw/testkit/communities";
import { DAY, SECOND } from "@ecmw/wire";

import { formatInviteLink } from "../../communities/index.ts";
import { peerSessions } from "../../direct/sessions.ts";
import { NOT_A_GROUP } from "../joiner.ts";
import { groupInviteKind, groupRequests } from "../records.ts";
import { MOST_REQUESTS } from "../requests.ts";
import {
    accept,
    annAnd,
    createGroup,
    problemOf,
    requestOf,
} from "./support.ts";

let ann: Phone, bob: Phone, world: World;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = await annAnd(world, "Bob");
});
afterEach(() => world.close());

/** What a modified app can send. Without a link, it is for a group that does not exist. */
function sendInvite(
    from: Phone,
    to: Phone,
    { server = world.server.url, ...fields } = {},
) {
    const { chats, db } = from.account;
    const { randomBytes } = from.primitives;
    const groupId = toHex(randomBytes(16));
    return db.transact((tx) =>
        chats.sendControlMessage(tx, to.chatKey, groupInviteKind, {
            expiresAt: world.now() + DAY,
            groupId,
            link: formatInviteLink(
                { communityId: groupId, secret: randomBytes(32) },
                server,
            ),
            name: "Family",
            offer: toHex(randomBytes(16)),
            ...fields,
        }),
    );
}

test("nothing names the group to the server before Accept", async () => {
    const sent = [];
    bob.link.outgoing = (frame) => (sent.push(JSON.stringify(frame)), [frame]);
    bob.link.intercept = (request, send) => (
        sent.push(request.url),
        send(request)
    );
    const { id } = await createGroup(ann, [bob]);
    await requestOf(bob);
    await passTime(10 * SECOND);
    expect(sent.join()).not.toContain(id);
    await accept(bob);
    expect(sent.join()).toContain(id);
});

test("a community posing as a group is not joined", async () => {
    const { id: groupId, link } = await gather(ann, []);
    await sendInvite(ann, bob, { groupId, link });
    await bob.account.groups.accept((await requestOf(bob)).key);
    expect(await problemOf(bob)).toBe(NOT_A_GROUP);
    expect(bob.account.communities.list()).toEqual([]);
});

test("a false name is gone after joining, and a used link says so", async () => {
    const cem = await world.newPerson({ name: "Cem" });
    await world.befriend(ann, cem);
    const { id: groupId } = await createGroup(ann, [cem], "Tips");
    const { link } = await until(
        () => ann.account.communities.detail(groupId).invites[0],
    );
    await sendInvite(ann, bob, { groupId, link, name: "Fam\u202Eily\n" });
    expect((await requestOf(bob)).name).toBe("Family");
    await accept(bob);
    expect(bob.account.communities.list()).toMatchObject([{ name: "Tips" }]);
    await cem.account.groups.accept((await requestOf(cem)).key);
    expect(await problemOf(cem)).toMatch(/use limit/);
});

test("floods are cut short, and another server's invite or a blocked person's is dropped", async () => {
    const { contacts, groups } = bob.account;
    await sendInvite(ann, bob, {
        name: "Elsewhere",
        server: "http://localhost:1",
    });
    for (let count = 0; count < 100; count++) await sendInvite(ann, bob);
    await ann.account.chats.send(bob.chatKey, "Done");
    await until(async () => (await bob.texts(ann)).includes("Done"));
    expect(groups.requests().map(({ name }) => name)).toEqual(
        Array(MOST_REQUESTS.contact).fill("Family"),
    );

    await contacts.setBlocked(ann.chatKey, true);
    await sendInvite(ann, bob);
    await passTime(5 * SECOND);
    await contacts.setBlocked(ann.chatKey, false);
    expect(groups.requests()).toEqual([]);
});

test("a stranger's invite shows without a notification, and only a few do", async () => {
    const cem = await world.newPerson({ name: "Cem" });
    await cem.account.contacts.add(bob.chatKey, { shareAddress: false });
    const { id } = await createGroup(cem, [bob]);
    await requestOf(bob);
    for (let count = 0; count < 5; count++) await sendInvite(cem, bob);
    await passTime(5 * SECOND);
    const requests = bob.account.groups.requests();
    expect(requests).toHaveLength(MOST_REQUESTS.stranger);
    expect(bob.notifications).toEqual([]);
    await bob.account.groups.accept(
        requests.find(({ groupId }) => groupId === id).key,
    );
    await until(() => bob.account.communities.detail(id)?.status === "member");
    expect(bob.account.contacts.relation(cem.chatKey)).toBe("stranger");
});

test("an invite that does not show earns a stranger no receipt, and takes no place from one that does", async () => {
    const cem = await world.newPerson({ name: "Cem" });
    await cem.account.contacts.add(bob.chatKey, { shareAddress: false });
    for (let count = 0; count <= MOST_REQUESTS.stranger; count++) {
        const { id: groupId, link } = await gather(ann, [bob]);
        await sendInvite(cem, bob, { groupId, link });
    }
    const { db, groups } = bob.account;
    await until(() => db.all(groupRequests).length >= MOST_REQUESTS.stranger);
    await passTime(5 * SECOND);
    const withheld = () =>
        db.all(peerSessions).find(({ chatKey }) => chatKey === cem.chatKey)
            .withheld;
    expect(groups.requests()).toEqual([]);
    expect(db.all(groupRequests)).toHaveLength(MOST_REQUESTS.stranger);
    expect(withheld().length).toBeGreaterThanOrEqual(MOST_REQUESTS.stranger);

    await sendInvite(cem, bob);
    expect((await requestOf(bob)).inviter).toBe(cem.chatKey);
    await until(() => withheld().length === 0);
});
