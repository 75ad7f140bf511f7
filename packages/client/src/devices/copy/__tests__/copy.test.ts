import { afterEach, beforeEach, expect, test } from "vitest";

import { PASSCODE, randomBytes, randomUuid, until, World } from "@ecmw/testkit";
import { DAY, decode, encode } from "@ecmw/wire";
import { readCopy } from "@ecmw/wire/pairing";

import { tombstone } from "../../../conversations/index.ts";
import { HistoryExporter } from "../../historyExport.ts";
import { HistoryImporter } from "../../historyImport.ts";
import {
    approveAndSetUp,
    compareDigits,
    copyReaches,
    reach,
} from "../../pairing/__tests__/support.ts";
import { historyCopies } from "../records.ts";

let world, old, fresh, friend;
beforeEach(async () => {
    world = await World.start();
    old = await world.newPerson({ deviceName: "Old phone" });
    fresh = await world.newPhone({ deviceName: "New phone" });
    friend = await world.newPerson({ name: "Friend" });
    await world.befriend(old, friend);
    await world.settle();
});
afterEach(() => world.close());

const pair = async () => approveAndSetUp(await compareDigits(old, fresh));
const isCopyWrite = ({ method, url }) =>
    method === "PUT" && url.includes("/devices/copy/");

/** Five pages, with two messages at each clock and the newest 300 unread. */
function fillHistory() {
    const { db, history } = old.account;
    const { chatKey } = friend;
    return db.transact((tx) => {
        for (let count = 1; count <= 400; count++) {
            const message = {
                ...tombstone({
                    conversationId: chatKey,
                    id: randomUuid(),
                    senderKey: chatKey,
                }),
                kind: "text",
                body: `${count} ${"é".repeat(2000)}`,
                clock: Math.ceil(count / 2),
                deleted: false,
            };
            history.addNew(tx, message, { read: count <= 100 });
        }
    });
}

/** Lets the old device write only so many more pages. Returns how many it has written. */
function allowPages(limit) {
    let pages = 0;
    old.link.intercept = (request, forward) => {
        if (!isCopyWrite(request)) return forward(request);
        if (pages === limit) return Promise.resolve("unreachable");
        pages += 1;
        return forward(request);
    };
    return () => pages;
}

async function pairAndStall() {
    await fillHistory();
    allowPages(2);
    await pair();
    return copyReaches(fresh, "waiting");
}

async function expectWhole() {
    await Promise.all([copyReaches(old, "done"), copyReaches(fresh, "done")]);
    expect(await fresh.texts(friend)).toEqual(await old.texts(friend));
    const [here, there] = [fresh, old].map(
        ({ account }) =>
            account.history.conversation(friend.chatKey).unreadCount,
    );
    expect(here).toBe(there);
    for (const { account } of [old, fresh])
        expect(account.db.all(historyCopies)).toEqual([]);
}

test("a long history arrives whole, with progress, though replies get lost and pages are replayed", async () => {
    await fillHistory();
    const seen = [];
    old.account.historyCopies.on("change", () => {
        const [{ copied, total }] = old.account.historyCopies.all;
        seen.push(copied / Math.max(total, 1));
    });
    let [writes, pages, firstPage] = [0, 0, null];
    old.link.intercept = fresh.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (isCopyWrite(request))
            return ++writes % 3 === 0 ? "unreachable" : reply;
        if (!request.url.endsWith("part=page")) return reply;
        if (!decode(readCopy.reply, reply.body).message) return reply;
        firstPage ??= reply;
        return ++pages === 3 ? firstPage : reply;
    };
    await pair();
    await expectWhole();
    expect(pages).toBeGreaterThan(5);
    expect(new Set(seen).size).toBeGreaterThan(4);
    expect(seen).toEqual(seen.toSorted());
    expect([seen[0], seen.at(-1)]).toEqual([0, 1]);
});

test.each([
    ["the old device", () => [old]],
    ["the new device", () => [fresh]],
    ["both", () => [old, fresh]],
])(
    "with %s closed for days, the copy goes on from where it was",
    async (_, closed) => {
        const stalled = await pairAndStall();
        expect(stalled).toMatchObject({ deviceName: "Old phone", total: 400 });
        expect(stalled.copied).toBeGreaterThan(0);
        for (const phone of closed()) await phone.relaunch();
        await world.advance(3 * DAY);
        const written = allowPages(Infinity);
        for (const phone of closed()) await phone.client.unlock(PASSCODE);
        await expectWhole();
        expect(written()).toBeLessThanOrEqual(4);
    },
);

test("a lock right after Approve loses neither the pairing nor what arrives before the new device is set up", async () => {
    const { chatKey } = old;
    const { guest, host } = await compareDigits(old, fresh);
    await host.approve(PASSCODE);
    await old.client.lock();
    await reach(guest, "approved");
    await friend.account.chats.send(chatKey, "To the locked phone alone");
    await world.idle();
    await guest.setUp(PASSCODE);
    await copyReaches(fresh, "waiting");

    await old.restart();
    await expectWhole();
    expect(await fresh.texts(friend)).toEqual(["To the locked phone alone"]);
    expect(old.account.devices.newcomers).toEqual([]);
});

test("the fifth device gets its history too", async () => {
    await friend.account.chats.send(old.chatKey, "Early");
    await world.settle();
    for (let more = 0; more < 3; more++)
        await world.newPerson({ phrase: old.phrase });
    await pair();
    await expectWhole();
});

test.each([
    ["old", () => [old, fresh]],
    ["new", () => [fresh, old]],
])(
    "stopping on the %s device is shown on the other, until it is dismissed",
    async (_, sides) => {
        const { id } = await pairAndStall();
        const [stopper, other] = sides();
        await stopper.account.historyCopies.stop(id);
        await copyReaches(other, "failed");
        await other.restart();
        expect(other.account.historyCopies.all).toMatchObject([
            { reason: "It was stopped on the other device.", step: "failed" },
        ]);
        await other.account.historyCopies.stop(id);
        expect(other.account.historyCopies.all).toEqual([]);
    },
);

test("a device that is removed gets no further page", async () => {
    await pairAndStall();
    const { id } = fresh.account.self.device;
    await fresh.client.lock();
    await old.account.enrolment.remove(id, PASSCODE);
    const written = allowPages(Infinity);
    expect((await copyReaches(old, "failed")).reason).toMatch(/taken off/);
    await world.advance(DAY);
    expect(written()).toBe(0);
});

test("a page that the server has changed holds the copy up, and says why", async () => {
    fresh.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (!request.url.endsWith("part=page")) return reply;
        return {
            ...reply,
            body: encode({ holds: "page", message: randomBytes(300) }),
        };
    };
    await pair();
    expect((await copyReaches(fresh, "waiting")).reason).toMatch(
        /changed on the way/,
    );
    fresh.link.intercept = null;
    await expectWhole();
});

test("a deleted chat stays deleted, and a request keeps its name", async () => {
    const stranger = await world.newPerson({ name: "Stranger" });
    await stranger.account.contacts.add(old.chatKey, { shareAddress: false });
    for (const { account } of [friend, stranger])
        await account.chats.send(old.chatKey, "Hello");
    await world.settle();
    await old.account.conversationDeleter.delete(friend.chatKey);
    await pair();
    await expectWhole();
    const { contacts, history } = fresh.account;
    await until(() => contacts.relation(friend.chatKey) === "accepted");
    await world.idle();
    expect(history.conversation(friend.chatKey).hidden).toBe(true);
    expect(contacts.nameOf(stranger.chatKey)).toBe("Stranger");
    expect(contacts.relation(stranger.chatKey)).toBe("stranger");
});

test("an export resumes from every one of its cursors, and a second import adds nothing", async () => {
    const send = (name) =>
        old.account.files.send(friend.chatKey, {
            bytes: randomBytes(600_000),
            name,
        });
    await send("first.bin");
    await friend.account.chats.send(old.chatKey, "Unread");
    await send("second.bin");
    await until(async () => (await friend.texts(old)).length === 3);
    await world.settle();
    const exporter = new HistoryExporter(
        { ...old.account, ownKey: old.chatKey },
        { conversation: () => true, message: () => true },
    );
    const pages = await Array.fromAsync(exporter.pages(1));
    const summary = (some) =>
        some.map(({ next, records: [{ blob, ...record }] }) => [
            next,
            record,
            blob?.length,
        ]);
    expect(pages).toHaveLength(1 + (await exporter.count()));
    for (const [index, { next }] of pages.slice(0, -1).entries())
        expect(summary(await Array.fromAsync(exporter.pages(1, next)))).toEqual(
            summary(pages.slice(index + 1)),
        );

    await fresh.setUp(old.phrase);
    const { db, history } = fresh.account;
    const importer = new HistoryImporter({ clock: fresh.clock, history });
    const records = pages.flatMap((page) => page.records);
    const merge = () => db.transact((tx) => importer.merge(tx, records));
    expect([await merge(), await merge()]).toEqual([3, 0]);
    expect(await fresh.texts(friend)).toEqual(await old.texts(friend));
});
