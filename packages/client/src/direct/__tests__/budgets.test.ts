import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { z } from "zod";

import { MAX_SKIP } from "@ecmw/crypto/session";
import { PASSCODE, passTime, randomBytes, until, World } from "@ecmw/testkit";
import { BareSocket, mailFor } from "@ecmw/testkit/bare";
import { DAY, SECOND } from "@ecmw/wire";
import { RELAY_WINDOW } from "@ecmw/wire/relay";

import { defineKind } from "../../conversations/index.ts";
import { deviceLists } from "../../identity/index.ts";
import { EACH_ACCOUNT, KEPT_PER_DEVICE } from "../budgets.ts";
import { outboxItems, outboxKey } from "../outboxItem.ts";
import { seen } from "../seen.ts";
import { peerSessions } from "../sessions.ts";
import { REQUEST_BYTES } from "../strangers.ts";

const ping = defineKind("ping", z.object({}));

let world, ann, bob, bobKey;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    bobKey = bob.chatKey;
});
afterEach(() => world.close());

const quiet = () => passTime(2 * SECOND);
const say = (text) => ann.account.chats.send(bobKey, text);
const arrives = (text) =>
    until(async () => (await bob.texts(ann)).includes(text));
const sendPing = (tx) =>
    ann.account.chats.sendControlMessage(tx, bobKey, ping, {});
const sessionsAt = (phone) =>
    phone.account.db.all(peerSessions).flatMap(({ sessions }) => sessions);
const skippedAtBob = () =>
    sessionsAt(bob).flatMap(({ session }) => session.ratchet.skipped).length;
const storedBytes = (collection) =>
    bob.sqlite
        .prepare(
            "select total(length(value)) from records where collection = ?",
        )
        .pluck()
        .get(collection.name);

async function approach() {
    await ann.account.contacts.add(bobKey, { shareAddress: false });
    await quiet();
}

async function befriend() {
    await world.befriend(ann, bob);
    await world.settle();
}

async function reconnectAfter(milliseconds) {
    await world.advance(milliseconds);
    for (const phone of [ann, bob]) await phone.restart();
    await quiet();
}

/** Ann seals that many envelopes and sends only the last. */
async function skip(count) {
    await ann.account.db.transact(async (tx) => {
        for (let sealed = 0; sealed < count; sealed++) await sendPing(tx);
        for (const item of tx.all(outboxItems))
            tx.delete(outboxItems, outboxKey(item));
        await sendPing(tx);
    });
    await quiet();
}

async function startNewSession() {
    await ann.account.db.transact(async (tx) => {
        for (const peer of tx.all(peerSessions))
            tx.put(peerSessions, { ...peer, sessions: [] });
        await sendPing(tx);
    });
    await quiet();
}

describe("skipped keys", () => {
    test("a stranger who opens session after session with a gap in each leaves a few kilobytes", async () => {
        await approach();
        for (const gap of [MAX_SKIP, 60, 60, 60, MAX_SKIP]) {
            await startNewSession();
            await skip(gap);
        }
        expect(sessionsAt(bob)).toHaveLength(KEPT_PER_DEVICE.stranger.sessions);
        expect(skippedAtBob()).toBe(KEPT_PER_DEVICE.stranger.skippedKeys);
        expect(storedBytes(peerSessions)).toBeLessThan(4096);
        expect(storedBytes(seen)).toBe(0);
    });

    test("a contact's are bounded in number and in work, and their messages still arrive", async () => {
        await befriend();
        await skip(MAX_SKIP);
        await skip(MAX_SKIP);
        expect(skippedAtBob()).toBe(KEPT_PER_DEVICE.contact.skippedKeys);
        expect(sessionsAt(bob)).toMatchObject([{ broken: false }]);
        await skip(MAX_SKIP);
        expect(sessionsAt(bob).at(-1).broken).toBe(true);
        await say("Still here");
        await arrives("Still here");
    });

    test("what release 0.1.0 stored is cut to the budget at the next unlock", async () => {
        await approach();
        const [peer] = bob.account.db.all(peerSessions);
        const [{ session }] = peer.sessions;
        const skipped = Array.from({ length: MAX_SKIP }, (_, index) => ({
            index,
            key: randomBytes(32),
            ratchetKey: randomBytes(32),
            turn: 0,
        }));
        const old = {
            broken: false,
            session: { ...session, ratchet: { ...session.ratchet, skipped } },
        };
        await bob.account.db.transact((tx) =>
            tx.put(peerSessions, { ...peer, sessions: Array(5).fill(old) }),
        );
        expect(storedBytes(peerSessions)).toBeGreaterThan(900_000);
        bob.setOnline(false);
        await bob.restart();
        await quiet();
        expect(storedBytes(peerSessions)).toBeLessThan(4096);
        bob.setOnline(true);
        await say("Hello");
        await arrives("Hello");
    });

    test.each([
        [6, 1],
        [9, 0],
    ])(
        "mail that is %i days late arrives, with %i key left for it",
        async (days, keys) => {
            await befriend();
            ann.link.outgoing = (frame) =>
                frame.type === "send" && frame.ciphertext.length > 2000
                    ? []
                    : [frame];
            const late = "Late".repeat(500);
            const message = await say(late);
            await say("On time");
            await arrives("On time");
            ann.setOnline(false);
            await reconnectAfter(days * DAY);
            expect(skippedAtBob()).toBe(keys);
            ann.link.outgoing = null;
            ann.setOnline(true);
            await arrives(late);
            await world.settle();
            expect((await ann.account.history.get(message)).state).toBe(
                "delivered",
            );
        },
    );
});

describe("sessions", () => {
    test("a stranger's handshakes count for nothing once their day's are spent", async () => {
        await approach();
        for (let count = 1; count < EACH_ACCOUNT.handshakes.stranger; count++)
            await startNewSession();
        const [last] = sessionsAt(bob);
        expect(last.session.id).toBe(sessionsAt(ann)[0].session.id);
        await startNewSession();
        expect(sessionsAt(bob)[0].session.id).toBe(last.session.id);
    });

    test("a stranger who showed nothing is forgotten, and their first message arrives at once after that", async () => {
        await approach();
        ann.setOnline(false);
        await reconnectAfter(38 * DAY);
        expect(sessionsAt(bob)).toEqual([]);
        expect(bob.account.db.peek(deviceLists, ann.chatKey)).toBeUndefined();
        ann.setOnline(true);
        await passTime(10 * SECOND);
        await say("At last");
        await arrives("At last");
    });

    test("a silent contact keeps the two newest, and needs no handshake", async () => {
        await befriend();
        for (let count = 0; count < 4; count++) await startNewSession();
        await world.settle();
        await reconnectAfter(400 * DAY);
        const ids = sessionsAt(bob).map(({ session }) => session.id);
        expect(ids).toHaveLength(2);
        await say("Long time");
        await arrives("Long time");
        expect(sessionsAt(bob).map(({ session }) => session.id)).toEqual(ids);
    });
});

test("a request stops growing at its budget, and the rest comes once it is accepted", async () => {
    await approach();
    const texts = Array.from({ length: 80 }, (_, index) =>
        `${index}`.padEnd(4000, "."),
    );
    for (const text of texts) await say(text);
    await quiet();
    const shown = await bob.texts(ann);
    expect(shown).toEqual(
        texts.slice(0, Math.floor(REQUEST_BYTES.each / 4512)),
    );
    await bob.account.contacts.add(ann.chatKey, { shareAddress: false });
    await arrives(texts.at(-1));
    expect(await bob.texts(ann)).toEqual(texts);
});

test("a contact's control messages all count, but only so many leave a record", async () => {
    await befriend();
    let pings = 0;
    bob.account.chats.onControlMessage(ping, () => void (pings += 1));
    const { contact: remembered } = EACH_ACCOUNT.rememberedControls;
    await ann.account.db.transact(async (tx) => {
        for (let count = 0; count < 2 * remembered; count++) await sendPing(tx);
    });
    await world.settle();
    expect(pings).toBe(2 * remembered);
    expect(await bob.account.db.list(seen)).toHaveLength(remembered);
});

describe.each([
    ["a stranger's empty envelopes", 3 * RELAY_WINDOW, 0, { pass: null }],
    ["megabytes from a contact", 200, 32 * 1024, {}],
])("after %s", (_, count, bytes, changes) => {
    test.each(["before", "after"])(
        "sent %s the lock, a locked app rings for a contact",
        async (when) => {
            await befriend();
            const { mailbox, pass } = bob.account.self;
            bob.setOnline(when === "after");
            await bob.client.lock();
            await quiet();
            using socket = await BareSocket.anonymous(world.server.url);
            for (let sent = 0; sent < count; sent += 8) {
                await socket.send(
                    ...Array.from({ length: 8 }, () => ({
                        ...mailFor({ mailbox, pass }, bytes),
                        ...changes,
                    })),
                );
                await socket.take("ack", 8);
            }
            bob.setOnline(true);
            await quiet();
            expect(bob.notifications).toEqual([]);
            await say("Wake up");
            await until(() => bob.notifications.length === 1);
            await bob.client.unlock(PASSCODE);
            await arrives("Wake up");
        },
    );
});
