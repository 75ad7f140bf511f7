import Sqlite from "better-sqlite3";
import { mkdtempDisposableSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { fromHex } from "@ecmw/crypto";
import { until, World } from "@ecmw/testkit";
import { gather, memberKeyIn } from "@ecmw/testkit/communities";
import { TEST_POSTGRES } from "@ecmw/testkit/servers";
import { MINUTE } from "@ecmw/wire";

import { likeliestPairs, pairName } from "../disk/trails.ts";
import { sqliteIn, startPostgres } from "../stage/databases.ts";

const ROUND = 5 * MINUTE;
/** Eight people hold five chats. Three such groups tell a leak from luck, which one cannot. */
const FIVE_CHATS = [
    [0, 5],
    [3, 6],
    [1, 4],
    [4, 7],
    [7, 2],
];
const GROUPS = 3;
/** Of the 15 chats, 23 blind guesses name 1.25, and more than this once in five million tries. */
const BY_LUCK = 8;

const running = new AsyncDisposableStack();
let chats, database, marks, people, world;

beforeAll(async () => {
    const home = running.use(
        mkdtempDisposableSync(path.join(tmpdir(), "ecmw-audit-")),
    );
    database = running.use(
        TEST_POSTGRES ? await startPostgres() : sqliteIn(home.path),
    );
    world = await World.start({ database: database.url });
    running.defer(() => world.close());
    people = [];
    while (people.length < 8 * GROUPS) {
        const phone = await world.newPerson();
        phone.setOnline(false);
        people.push(phone);
    }
    marks = people.flatMap(({ account: { self }, chatKey }) =>
        [self.account, self.mailbox].map((bytes) => ({
            bytes,
            owner: chatKey,
        })),
    );
    chats = Array.from({ length: GROUPS }, (_, group) =>
        FIVE_CHATS.map((pair) => pair.map((at) => people[8 * group + at])),
    ).flat();
    await passRounds(3);
}, 240_000);
afterAll(() => running.disposeAsync());

/** It ends as a round begins, so that none falls into what is played next. */
async function passRounds(count) {
    for (let left = count; left > 0; left--)
        await world.advance(ROUND - (world.now() % ROUND));
}

async function whileOnline(phones, play) {
    for (const phone of phones) {
        phone.setOnline(true);
        await phone.online();
    }
    await play();
    for (const phone of phones) await phone.account.sync.now();
    await world.idle();
    for (const phone of phones) phone.setOnline(false);
}

/** Phones that do not confirm their mail still answer it, and it all stays on the server. */
function chat([one, other], { mailWaits }) {
    for (const { link } of [one, other])
        link.outgoing = (frame) =>
            mailWaits && frame.type === "confirm" ? [] : [frame];
    return whileOnline([one, other], async () => {
        if (!one.account.contacts.profile(other.chatKey))
            await world.befriend(one, other);
        for (const [from, to] of [
            [one, other],
            [other, one],
        ]) {
            const sent = await from.account.chats.send(to.chatKey, "Hello");
            await until(
                async () =>
                    (await from.account.history.get(sent)).state ===
                    "delivered",
            );
            await to.account.history.markRead(from.chatKey);
        }
    });
}

/** How many of the true pairs the adversary names by each trail, with a guess for each person but one. */
function pairsNamed(truth, known = marks) {
    const guesses = new Set(known.map(({ owner }) => owner)).size - 1;
    const real = new Set(truth.map(pairName));
    return Object.fromEntries(
        [...database.trails(known)].map(([name, trail]) => [
            name,
            likeliestPairs(trail, guesses).filter((pair) => real.has(pair))
                .length,
        ]),
    );
}

const chatsNamed = (held = chats) =>
    pairsNamed(held.map((pair) => pair.map(({ chatKey }) => chatKey)));
const above = (most, named) =>
    Object.entries(named).filter(([, count]) => count > most);

/** The planted leak: a copy from before the round, with a reader that keeps SQLite from emptying its log. */
async function beforeSettling(play, read) {
    const reader = TEST_POSTGRES ? undefined : new Sqlite(database.url);
    try {
        reader?.exec("begin; select count(*) from accounts");
        await play();
        return await read();
    } finally {
        reader?.close();
    }
}

async function holdChats(how) {
    for (const pair of chats) await chat(pair, how);
}

async function waitingMail() {
    const [{ count }] = await database.query(
        "select count(*) as count from envelopes where seq >= 0",
    );
    return Number(count);
}

describe("a copy of the disk", { timeout: 240_000 }, () => {
    test("names the chats whose mail was just collected, and 15 minutes later does not", async () => {
        const before = await beforeSettling(
            () => holdChats({ mailWaits: false }),
            chatsNamed,
        );
        expect(before["the log"]).toBe(chats.length);
        await passRounds(3);
        expect(above(BY_LUCK, chatsNamed())).toEqual([]);
    });

    test("of a quiet server does not name chats that each had a round to itself", async () => {
        const held = chats.slice(0, FIVE_CHATS.length);
        for (const pair of held) {
            await chat(pair, { mailWaits: true });
            await passRounds(1);
        }
        await passRounds(2);
        expect(above(held.length - 1, chatsNamed(held))).toEqual([]);
    });

    describe("with tables too large to write anew", () => {
        beforeAll(async () => {
            const [key, large] = [32, 5_000_000].map(database.noise);
            const ballast = "accounts where list_version = 0";
            for (const statement of [
                `insert into accounts (account, device_list, list_version, pass_hash) values (${key}, ${key}, 0, ${key})`,
                `insert into devices (mailbox, account, transport_key) select account, account, account from ${ballast}`,
                `insert into sync_blobs (account, tag, blob) select account, '', ${large} from ${ballast}`,
                `insert into envelopes (mailbox, seq, id, kind, lane, from_key, ciphertext, expires_day)
                    select account, -1, '', 0, 0, account, ${large}, 99999 from ${ballast}`,
            ])
                await database.query(statement);
            await passRounds(1);
        }, 240_000);

        test("names the chats whose mail has just begun to wait, and 15 minutes later does not", async () => {
            await holdChats({ mailWaits: true });
            // Both engines put the rows in their files within minutes of their own accord.
            await database.query(
                TEST_POSTGRES ? "checkpoint" : "pragma wal_checkpoint",
            );
            const before = chatsNamed();
            const trail = TEST_POSTGRES
                ? "the transaction ids"
                : "the order in stale_sync_blobs";
            expect(before[trail]).toBeGreaterThan(BY_LUCK);
            const waiting = await waitingMail();
            expect(waiting).toBeGreaterThanOrEqual(4 * chats.length);
            await passRounds(3);
            expect(above(BY_LUCK, chatsNamed())).toEqual([]);
            expect(await waitingMail()).toBe(waiting);
        });

        test("does not name them by the order in which that mail was collected", async () => {
            await holdChats({ mailWaits: false });
            await passRounds(3);
            expect(above(BY_LUCK, chatsNamed())).toEqual([]);
        });

        test("names who has just joined under which member key, and 15 minutes later does not", async () => {
            const [owner, ...joiners] = people.slice(0, 9);
            let community;
            await whileOnline([owner], async () => {
                community = await gather(owner, []);
            });
            const known = marks.filter((mark) =>
                joiners.some(({ chatKey }) => chatKey === mark.owner),
            );
            const truth = [];
            const before = await beforeSettling(
                async () => {
                    for (const joiner of joiners)
                        await whileOnline([joiner], async () => {
                            await joiner.account.communities.join(
                                community.link,
                            );
                            const key = await memberKeyIn(
                                joiner,
                                community.id,
                                joiner,
                            );
                            known.push({ bytes: fromHex(key), owner: key });
                            truth.push([joiner.chatKey, key]);
                        });
                },
                () => pairsNamed(truth, known),
            );
            expect(before["the log"]).toBe(joiners.length);
            await passRounds(3);
            expect(above(0, pairsNamed(truth, known))).toEqual([]);
        });
    });
});
