import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { toHex } from "@ecmw/crypto";
import { passTime, randomBytes, until, World } from "@ecmw/testkit";
import { DAY, decode, encode, HOUR, MINUTE } from "@ecmw/wire";
import { claimPrekeys } from "@ecmw/wire/identity";

import { isWaiting, outboxItems } from "../outboxItem.ts";
import { peerSessions } from "../sessions.ts";

let world, ann, bob, folder;
beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), "healing-"));
    world = await World.start({ database: join(folder, "server.db") });
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
});
afterEach(async () => {
    await world.close();
    rmSync(folder, { recursive: true });
});

const say = (from, to, text) => from.account.chats.send(to.chatKey, text);
const reaches = (phone, message, state) =>
    until(
        async () => (await phone.account.history.get(message)).state === state,
    );
const deliver = async (from, to, text) =>
    reaches(from, await say(from, to, text), "delivered");

describe("a device whose files go back five messages", () => {
    beforeEach(async () => {
        await world.befriend(ann, bob);
        await deliver(ann, bob, "before");
        await world.settle();
        const files = bob.copyFiles();
        for (const count of [1, 2, 3, 4, 5])
            await (count % 2
                ? deliver(ann, bob, `${count}`)
                : deliver(bob, ann, `${count}`));
        await world.settle();
        await bob.restart(files);
    });

    test("receives again", async () => {
        await deliver(ann, bob, "after");
        expect(await bob.texts(ann)).toEqual(["before", "after"]);
    });

    test("sends again", async () => {
        await deliver(bob, ann, "after");
        await deliver(ann, bob, "reply");
        expect(await ann.texts(bob)).toEqual([
            "before",
            "1",
            "2",
            "3",
            "4",
            "5",
            "after",
            "reply",
        ]);
        expect(await bob.texts(ann)).toEqual(["before", "after", "reply"]);
    });
});

test("a device that forgot the whole session is found by a probe, and nothing is falsely delivered", async () => {
    const files = bob.copyFiles();
    await world.befriend(ann, bob);
    await world.settle();
    await bob.restart(files);
    const message = await say(ann, bob, "Anyone?");
    await reaches(ann, message, "sent");
    await ann.clock.advance(HOUR + MINUTE);
    await reaches(ann, message, "delivered");
    expect(await bob.texts(ann)).toEqual(["Anyone?"]);
});

test.each([
    ["only before it", [0]],
    ["now and then", [0, 4, 7]],
])(
    "after a two-month absence, with messages %s, new ones arrive",
    async (_, writeAt) => {
        await world.befriend(ann, bob);
        await world.settle();
        bob.setOnline(false);
        for (let step = 0; step < 9; step++) {
            if (writeAt.includes(step))
                await reaches(ann, await say(ann, bob, "Away?"), "sent");
            await world.advance(8 * DAY);
            await ann.account.db.transact(() => undefined);
            await until(() => !ann.account.db.all(outboxItems).some(isWaiting));
        }
        // The server deletes expired mail, the handshakes included, as it starts.
        await world.restartServer();
        bob.setOnline(true);
        await Promise.all([ann.online(), bob.online()]);
        await deliver(ann, bob, "Welcome back");
        expect((await bob.texts(ann)).at(-1)).toBe("Welcome back");
    },
);

test("a server restored from a backup from before everyone joined heals, and loses no message", async () => {
    const [live, backup] = [
        join(folder, "server.db"),
        join(folder, "backup.db"),
    ];
    await world.restartServer(() => copyFileSync(live, backup));
    const [cat, dan] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(cat, dan);
    await world.settle();
    dan.setOnline(false);
    const message = await say(cat, dan, "Lost with the disk");
    await reaches(cat, message, "sent");
    await world.restartServer(() => copyFileSync(backup, live));
    dan.setOnline(true);
    await Promise.all([cat.online(), dan.online()]);
    await until(async () => {
        await cat.clock.advance(5000);
        await passTime(50);
        return (await cat.account.history.get(message)).state === "delivered";
    });
    expect(await dan.texts(cat)).toEqual(["Lost with the disk"]);
});

test("another device shows Delivered even if that news overtakes its copy of the message", async () => {
    await world.befriend(ann, bob);
    const tablet = await world.newPerson({ phrase: ann.phrase });
    await until(() => ann.account.enrolment.devices.length === 2);
    await deliver(ann, bob, "First");
    await world.settle();
    const held = [];
    tablet.link.incoming = (frame) => {
        if (frame.type !== "message" || held.length === 2) return [frame];
        return held.unshift(frame) === 2 ? held : [];
    };
    const message = await say(ann, bob, "Overtaken");
    await until(() => tablet.account.history.get(message));
    await world.settle();
    expect((await tablet.account.history.get(message)).state).toBe("delivered");
});

describe("a dishonest server", () => {
    test("that damages an envelope only causes a new session", async () => {
        await world.befriend(ann, bob);
        await world.settle();
        bob.link.incoming = (frame) => {
            if (frame.type !== "message") return [frame];
            bob.link.incoming = null;
            return [
                {
                    ...frame,
                    ciphertext: frame.ciphertext.with(
                        100,
                        frame.ciphertext[100] ^ 1,
                    ),
                },
            ];
        };
        await deliver(ann, bob, "Intact");
        expect(await bob.texts(ann)).toEqual(["Intact"]);
    });

    test("cannot forge a receipt or block the mailbox with junk", async () => {
        await world.befriend(ann, bob);
        await world.settle();
        bob.setOnline(false);
        let own;
        ann.link.outgoing = (frame) => (
            frame.type === "send" && (own = frame),
            [frame]
        );
        const message = await say(ann, bob, "Unseen");
        await reaches(ann, message, "sent");
        const junk = Array.from({ length: 200 }, (_, index) => ({
            ciphertext: randomBytes(index * 20),
            fromKey: randomBytes(32),
            handshake: index % 2 === 0,
            id: toHex(randomBytes(8)),
            type: "message",
        }));
        const confirmed = new Set();
        ann.link.outgoing = (frame) => (
            frame.ids?.forEach((id) => confirmed.add(id)),
            [frame]
        );
        ann.link.inject({ ...own, type: "deliver" }, ...junk);
        await until(() => confirmed.has(own.id));
        expect((await ann.account.history.get(message)).state).toBe("sent");

        bob.setOnline(true);
        await reaches(ann, message, "delivered");
    });

    test("gains nothing by replaying a handshake and its messages", async () => {
        const recorded = [];
        bob.link.incoming = (frame) => (
            frame.type === "message" && recorded.push(frame),
            [frame]
        );
        await ann.account.contacts.add(bob.chatKey, { shareAddress: false });
        await deliver(ann, bob, "Once");
        await bob.restart();
        await bob.online();
        bob.link.inject(...recorded);
        await deliver(ann, bob, "Twice");
        expect(await bob.texts(ann)).toEqual(["Once", "Twice"]);
        expect(bob.account.db.all(peerSessions)).toMatchObject([
            { sessions: [{ broken: false }] },
        ]);
    });

    test("cannot swap in its own prekeys", async () => {
        ann.link.intercept = async (request, forward) => {
            const reply = await forward(request);
            if (!request.url.endsWith("/prekeys") || request.method !== "POST")
                return reply;
            const { bundle } = decode(claimPrekeys.reply, reply.body);
            return {
                ...reply,
                body: encode({
                    bundle: {
                        ...bundle,
                        signed: {
                            ...bundle.signed,
                            exchangeKey: randomBytes(32),
                        },
                    },
                }),
            };
        };
        await ann.account.contacts.add(bob.chatKey, { shareAddress: false });
        const message = await say(ann, bob, "Secret");
        await reaches(ann, message, "failed");
        expect((await ann.account.history.get(message)).failure).toContain(
            "not this person's",
        );
    });

    test("cannot answer with someone else's devices", async () => {
        const eve = await world.newPerson();
        const list = eve.account.directory.get(eve.chatKey).signed;
        ann.link.intercept = async (request, forward) => ({
            ...(await forward(request)),
            body: encode({ list }),
        });
        await ann.account.contacts.add(bob.chatKey, { shareAddress: false });
        await reaches(ann, await say(ann, bob, "Secret"), "failed");
        expect(ann.account.directory.get(bob.chatKey)).toBeUndefined();
    });
});

test("a full disk confirms nothing, and the message is saved once there is room", async () => {
    await world.befriend(ann, bob);
    await world.settle();
    bob.sqlite.exec(
        "create trigger full before insert on records begin select raise(abort, 'disk is full'); end",
    );
    const message = await say(ann, bob, "Patient");
    await until(() => bob.faults.length);
    await expect(say(bob, ann, "Unsaved")).rejects.toThrow("storage is full");
    await reaches(ann, message, "sent");

    bob.sqlite.exec("drop trigger full");
    await reaches(ann, message, "delivered");
    expect(await bob.texts(ann)).toEqual(["Patient"]);
    bob.faults.length = 0;
});
