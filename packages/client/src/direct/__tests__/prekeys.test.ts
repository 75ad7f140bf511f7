import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { fromHex, toHex } from "@ecmw/crypto";
import { readHandshake } from "@ecmw/crypto/session";
import { passTime, randomBytes, until, World } from "@ecmw/testkit";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";
import {
    claimPrekeys,
    replacePrekeys,
    RESERVED_PREKEYS,
} from "@ecmw/wire/identity";

import { prekeySecrets } from "../../identity/index.ts";
import { outboxItems } from "../outboxItem.ts";

let world, ann, bob, folder;
beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), "prekeys-"));
    world = await World.start({ database: join(folder, "server.db") });
    ann = await world.newPerson();
    bob = await world.newPerson({ file: join(folder, "bob.db") });
});
afterEach(async () => {
    await world.close();
    rmSync(folder, { recursive: true });
});

const say = (text, from = ann) => from.account.chats.send(bob.chatKey, text);
const addBob = (from = ann) =>
    from.account.contacts.add(bob.chatKey, { shareAddress: false });
const reaches = (message, state, from = ann) =>
    until(
        async () => (await from.account.history.get(message)).state === state,
    );
const secrets = () => bob.account.db.all(prekeySecrets);
const has = (id) => secrets().some((secret) => secret.id === id);
const signedId = () =>
    secrets().find(({ retiredAt, use }) => use === "signed" && !retiredAt).id;

async function claim(pass = null) {
    const { anonymous, directory } = ann.account;
    const { bundle } = await anonymous.call(claimPrekeys, {
        body: { deviceId: bob.account.self.device.id, pass },
        params: { account: toHex(directory.hashOf(bob.chatKey)) },
    });
    return bundle;
}

/** Returns how many one-time prekeys there were to take. */
async function drain(pass = null) {
    let count = 0;
    while ((await claim(pass)).oneTime) count++;
    return count;
}

function recordHandshakes() {
    const recorded = [];
    bob.link.incoming = (frame) => (
        frame.handshake && recorded.push(frame),
        [frame]
    );
    return recorded;
}

/** Tries a recorded handshake with every key that Bob's phone holds now. */
function opens(handshake) {
    const { chat, device } = bob.account.self;
    const own = {
        chatKey: chat.publicKey,
        deviceId: device.id,
        exchangeKey: device.exchange.publicKey,
        exchangeSecret: device.exchange.secret,
    };
    const find = (id) => secrets().find((secret) => secret.id === id);
    return readHandshake(bob.primitives, own, handshake, find) !== null;
}

async function reconnect(phone) {
    phone.setOnline(false);
    phone.setOnline(true);
    await phone.online();
}

/** Ann has claimed Bob's prekeys and sealed these texts, and her network goes as the handshake leaves. */
async function sealAndGoOffline(...texts) {
    ann.link.outgoing = (frame) => (frame.type === "send" ? [] : [frame]);
    await addBob();
    const sealed = [];
    for (const text of texts) sealed.push(await say(text));
    await until(() =>
        ann.account.db
            .all(outboxItems)
            .some(({ kind }) => kind === "handshake"),
    );
    ann.setOnline(false);
    ann.link.outgoing = null;
    return sealed;
}

async function passDays(count) {
    for (let day = 0; day < count; day++) await world.advance(DAY + MINUTE);
}

describe("one-time prekeys", () => {
    test("a stranger gets half, and a contact's new device then still has forward secrecy at once", async () => {
        await world.befriend(ann, bob);
        await ann.account.sync.now();
        await passDays(1);
        expect(await drain(randomBytes(16))).toBe(RESERVED_PREKEYS);

        const recorded = recordHandshakes();
        const tablet = await world.newPerson({ phrase: ann.phrase });
        await until(() => tablet.account.contacts.profile(bob.chatKey));
        await reaches(await say("Hi", tablet), "delivered", tablet);
        expect(recorded.map(opens)).toEqual([false]);
    });

    test("the rest go to one's own devices, and not to a blocked contact", async () => {
        await world.befriend(ann, bob);
        const { pass } = ann.account.contacts.profile(bob.chatKey);
        await bob.account.contacts.setBlocked(ann.chatKey, true);
        await bob.account.sync.now();
        await drain();
        expect(await drain(fromHex(pass))).toBe(0);

        const recorded = recordHandshakes();
        const cat = await world.newPerson();
        await world.befriend(bob, cat);
        await bob.account.sync.now();
        bob.setOnline(false);
        const tablet = await world.newPerson({ phrase: bob.phrase });
        await until(() => tablet.account.contacts.profile(cat.chatKey));
        const sent = await tablet.account.chats.send(cat.chatKey, "Hi");
        await reaches(sent, "delivered", tablet);
        bob.setOnline(true);
        await until(async () => (await bob.texts(cat)).includes("Hi"));
        expect(recorded.map(opens)).toEqual([false]);
    });

    test("nothing that strangers do causes a refill, which would show that the device is online", async () => {
        const before = signedId();
        for (let count = 0; count <= RESERVED_PREKEYS; count++) {
            const stranger = await world.newPerson();
            await addBob(stranger);
            await until(() => bob.account.contacts.profile(stranger.chatKey));
        }
        await reconnect(bob);
        await world.advance(HOUR);
        expect(await claim()).toMatchObject({
            oneTime: null,
            signed: { id: before },
        });
    });

    test("they are refilled when contacts have used most", async () => {
        await drain(bob.account.contacts.ownProfile.pass);
        await reconnect(bob);
        expect(await drain()).toBe(RESERVED_PREKEYS);
    });
});

describe("a replaced set", () => {
    test("leaves the phone's files after two days, and a recorded handshake then opens no more", async () => {
        await drain();
        const recorded = recordHandshakes();
        await addBob();
        await reaches(await say("Secret"), "delivered");
        const firstSet = secrets().map(({ id }) => id);
        const rows = () =>
            bob.sqlite
                .prepare("select value from records where collection = ?")
                .pluck()
                .all(prekeySecrets.name);
        const stored = rows();
        await passDays(1);
        stored.push(...rows());
        await world.advance(2 * DAY - HOUR);
        expect(recorded.map(opens)).toEqual([true]);

        await world.advance(HOUR);
        const files = ["bob.db", "bob.db-wal"].map((name) =>
            readFileSync(join(folder, name)),
        );
        const live = new Set(rows().map(toHex));
        const lingering = stored.filter(
            (row) =>
                !live.has(toHex(row)) &&
                files.some((file) => file.includes(row)),
        );
        expect(lingering).toEqual([]);
        await bob.restart();
        expect(firstSet.filter(has)).toEqual([]);
        expect(recorded.map(opens)).toEqual([false]);
    });

    test("stays until the mail is read, so both sets' handshakes open after 29 days away", async () => {
        const first = signedId();
        await world.advance(DAY - HOUR);
        const [early] = await sealAndGoOffline("Early");
        await world.advance(2 * HOUR);
        expect(signedId()).not.toBe(first);
        bob.setOnline(false);
        ann.setOnline(true);
        await reaches(early, "sent");
        ann.setOnline(false);
        await world.advance(29 * DAY);
        const cat = await world.newPerson();
        await addBob(cat);
        await reaches(await say("Late", cat), "sent", cat);
        cat.setOnline(false);

        bob.setOnline(true);
        await bob.restart();
        await until(() => !has(first));
        expect([await bob.texts(ann), await bob.texts(cat)]).toEqual([
            ["Early"],
            ["Late"],
        ]);
    });

    test("stays while its mail cannot be saved", async () => {
        const first = signedId();
        await world.advance(DAY - HOUR);
        const [message] = await sealAndGoOffline("Patient");
        await world.advance(2 * HOUR);
        bob.sqlite.exec(
            "create trigger full before insert on records when new.collection = 'sessions' begin select raise(abort, 'disk is full'); end",
        );
        ann.setOnline(true);
        await reaches(message, "sent");
        ann.setOnline(false);
        await passDays(3);
        expect(has(first)).toBe(true);

        bob.sqlite.exec("drop trigger full");
        await passTime(MINUTE);
        expect([await bob.texts(ann), has(first)]).toEqual([
            ["Patient"],
            false,
        ]);
        bob.faults.length = 0;
    });

    test("is not retired while the server has not taken its successor", async () => {
        const first = signedId();
        bob.link.intercept = async (request, forward) =>
            request.method === "PUT" && request.url.endsWith("/prekeys")
                ? "unreachable"
                : forward(request);
        await passDays(4);
        await bob.restart();
        await addBob();
        await reaches(await say("Hi"), "delivered");
        expect([(await claim()).signed.id, has(first)]).toEqual([first, true]);
    });

    test("waits two more days when a restored server has been handing it out", async () => {
        const [live, backup] = ["server.db", "backup.db"].map((name) =>
            join(folder, name),
        );
        const first = signedId();
        await world.restartServer(() => copyFileSync(live, backup));
        await Promise.all([ann.online(), bob.online()]);
        await passDays(1);
        bob.setOnline(false);
        await passDays(3);
        await world.restartServer(() => copyFileSync(backup, live));
        await ann.online();
        const [message] = await sealAndGoOffline("From the old set");
        bob.setOnline(true);
        await until(async () => (await bob.online(), signedId() !== first));
        await world.advance(HOUR);

        ann.setOnline(true);
        await reaches(message, "delivered");
        await passDays(2);
        expect(has(first)).toBe(false);
    });

    test.each([
        ["fast", 365 * DAY],
        ["slow", -365 * DAY],
    ])("goes on time when the date becomes a year %s", async (_, wrongBy) => {
        const first = signedId();
        await passDays(1);
        bob.clock.wrongBy = wrongBy;
        await bob.restart();
        await bob.online();
        await passDays(1);
        expect(has(first)).toBe(true);
        await passDays(1);
        expect(has(first)).toBe(false);
    });

    test("that an earlier release dated by a fast clock goes two days after the upgrade", async () => {
        const old = {
            ...secrets()[0],
            id: "00".repeat(7) + "01",
            createdAt: world.now() + 358 * DAY,
            retiredAt: world.now() + 365 * DAY,
        };
        await bob.account.db.transact((tx) => tx.put(prekeySecrets, old));
        await passDays(1);
        expect(has(old.id)).toBe(true);
        await passDays(1);
        expect(has(old.id)).toBe(false);
    });
});

describe("a handshake that the server has not acknowledged", () => {
    test("leaves as it is within a day, though its prekeys were replaced", async () => {
        await world.advance(DAY - HOUR);
        const first = signedId();
        const [message] = await sealAndGoOffline("Late");
        await world.advance(DAY - HOUR);
        const recorded = recordHandshakes();
        ann.setOnline(true);
        await reaches(message, "delivered");
        expect(signedId()).not.toBe(first);
        expect(recorded).toHaveLength(1);
        expect(toHex(recorded[0].ciphertext)).toContain(first);
    });

    test.each([
        ["this release", (item) => item],
        ["0.1.0", (item) => ({ ...item, claimedAt: undefined })],
    ])(
        "is redone after days, with all behind it, when %s made it",
        async (_, asStored) => {
            const first = signedId();
            const sealed = await sealAndGoOffline("One", "Two", "Three");
            await ann.account.db.transact((tx) => {
                for (const item of tx.all(outboxItems))
                    tx.put(outboxItems, asStored(item));
            });
            await passDays(4);
            expect(has(first)).toBe(false);
            const recorded = recordHandshakes();
            await ann.restart();
            ann.setOnline(true);
            for (const message of sealed) await reaches(message, "delivered");
            expect(await bob.texts(ann)).toEqual(["One", "Two", "Three"]);
            expect(recorded).toHaveLength(1);
        },
    );

    test("is redone without loss if only its ack was lost, and the other side has written on it", async () => {
        ann.link.incoming = (frame) => (frame.type === "ack" ? [] : [frame]);
        await addBob();
        const message = await say("Hello");
        await passTime(SECOND);
        ann.setOnline(false);
        ann.link.incoming = null;
        await bob.account.contacts.add(ann.chatKey, { shareAddress: false });
        await bob.account.chats.send(ann.chatKey, "Crossed");
        await passTime(SECOND);
        bob.setOnline(false);
        await passDays(4);

        ann.setOnline(true);
        await reaches(message, "sent");
        bob.setOnline(true);
        await reaches(message, "delivered");
        await world.settle();
        for (const texts of [await bob.texts(ann), await ann.texts(bob)])
            expect(texts).toEqual(["Hello", "Crossed"]);
    });

    test("is redone only once when the sender's date is set back", async () => {
        ann.clock.wrongBy = 365 * DAY;
        const [message] = await sealAndGoOffline("Hello");
        ann.clock.wrongBy = 0;
        ann.setOnline(true);
        await reaches(message, "delivered");
        expect(await drain()).toBe(RESERVED_PREKEYS - 2);
    });

    test("stays Sent and is repaired, if a clock that stood still lets it leave too late", async () => {
        const [message] = await sealAndGoOffline("Hello");
        await passDays(4);
        ann.clock.wrongBy = -4 * DAY;
        ann.setOnline(true);
        await reaches(message, "sent");
        await passTime(MINUTE);
        expect(await bob.texts(ann)).toEqual([]);
        await reaches(message, "sent");

        await world.advance(HOUR + 5 * MINUTE);
        await reaches(message, "delivered");
        expect(await bob.texts(ann)).toEqual(["Hello"]);
    });
});

test("a repeated upload brings back no prekey that was handed out", async () => {
    const { prekeys, socket } = bob.account;
    const body = await prekeys.renew();
    await socket.call(replacePrekeys, { body });
    const first = await claim();
    await socket.call(replacePrekeys, { body });
    expect((await claim()).oneTime.id).not.toBe(first.oneTime.id);
});
