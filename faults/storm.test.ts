import * as fc from "fast-check";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";

import { generatePhrase } from "@ecmw/crypto/identity";
import { nodePrimitives, until } from "@ecmw/testkit";

import { KILLED, PhoneProcess } from "./support/phoneProcess.ts";
import {
    ENGINES,
    note,
    PATIENCE_MS,
    SEED,
    sized,
    times,
} from "./support/run.ts";
import { Site } from "./support/site.ts";

const MESSAGES = sized({ full: 100_000, short: 2000 });
const TIMES_EACH_FAULT = sized({ full: 8, short: 1 });

const killPhone = (moment) => (_, phones, choice) =>
    phones[choice % phones.length].kill(moment);
const FAULTS = {
    async server(site, _, choice) {
        await site.killServers([site.servers[choice % site.servers.length]]);
        await site.startServers();
    },
    sockets: (site) => site.balancer.cut(),
    writing: killPhone("in a transaction"),
    sending: killPhone("before a send"),
    confirming: killPhone("before a confirmation"),
    acknowledged: killPhone("before saving an ack"),
    async everything(site, phones) {
        await Promise.all([
            site.killServers(),
            site.postgres?.crash(),
            ...phones.map((phone) => phone.kill()),
        ]);
        await site.postgres?.resume();
        await site.startServers();
    },
    async database(site) {
        await site.postgres.crash();
        await site.postgres.resume();
    },
};

/** Each fault equally often, in a seeded order, and each some way into a round of writing. */
async function planFor(site) {
    const kinds = Object.keys(FAULTS).filter(
        (kind) => kind !== "database" || site.postgres,
    );
    const deck = times(TIMES_EACH_FAULT, () => kinds).flat();
    const round = (fault) =>
        fc.record({
            afterPercent: fc.integer({ max: 70, min: 10 }),
            bursts: fc.array(fc.constantFrom(1, 3, 10, 40), { minLength: 7 }),
            choice: fc.nat(),
            fault: fc.constant(fault),
        });
    const plans = fc
        .shuffledSubarray(deck, { minLength: deck.length })
        .chain((faults) => fc.tuple(...faults.map(round)));
    return (await fc.sample(fc.noBias(plans), { numRuns: 1, seed: SEED }))[0];
}

/** Ann has two devices. All three people write to each other. */
async function meet(site) {
    const [ann, bob, cat] = times(3, () => generatePhrase(nodePrimitives));
    const phones = Object.entries({ ann, annsOther: ann, bob, cat }).map(
        ([name, phrase]) => new PhoneProcess(site, name, phrase),
    );
    for (const phone of phones) {
        await phone.call("online");
        phone.chatKey = await phone.call("chatKey");
    }
    const people = Map.groupBy(phones, ({ chatKey }) => chatKey);
    for (const phone of phones) {
        phone.peers = [...people.keys()].filter((key) => key !== phone.chatKey);
        for (const peer of phone.peers) await phone.call("add", peer);
    }
    for (const phone of phones)
        for (const peer of phone.peers)
            await phone.call("knows", peer, people.get(peer).length);
    return phones;
}

/** Who wrote what to whom. A text is in doubt if its phone was killed before `send` resolved. */
class Record {
    accepted = 0;
    texts = [];

    async write(from, to, count) {
        const texts = times(count, (index) => {
            const number = this.texts.length + index;
            const filler = number % 50 === 0 ? " é👍".repeat(1000) : "";
            return { body: `${from.name} ${number}${filler}`, from, to };
        });
        this.texts.push(...texts);
        // Counted first, so that the writers together stop at the exact total.
        this.accepted += count;
        const bodies = texts.map(({ body }) => body);
        if ((await from.call("send", to, bodies)) !== KILLED) return;
        this.accepted -= count;
        for (const text of texts) text.inDoubt = true;
    }

    /** Compares each device's chats with what was written. One in doubt must be everywhere or nowhere. */
    async audit(phones) {
        const chats = [];
        for (const phone of phones)
            for (const peer of phone.peers)
                chats.push({
                    between: [phone.chatKey, peer],
                    shown: await phone.call("messages", peer),
                });
        const anywhere = new Set(
            chats.flatMap(({ shown }) => shown.map(({ body }) => body)),
        );
        const wrong = {
            altered: 0,
            lost: 0,
            misplaced: 0,
            twice: 0,
            undelivered: 0,
        };
        for (const { between, shown } of chats) {
            const places = new Map(shown.map(({ body }, at) => [body, at]));
            const latest = new Map();
            wrong.twice += shown.length - places.size;
            for (const { state } of shown)
                if (state !== "delivered") wrong.undelivered += 1;
            for (const { body, from, inDoubt, to } of this.texts) {
                if (!between.includes(to) || !between.includes(from.chatKey))
                    continue;
                const place = places.get(body);
                if (places.delete(body)) {
                    if (place < latest.get(from)) wrong.misplaced += 1;
                    latest.set(from, place);
                } else if (!inDoubt || anywhere.has(body)) wrong.lost += 1;
            }
            wrong.altered += places.size;
        }
        return wrong;
    }
}

test.each(ENGINES)(
    "on %s, every message shows once on every device, whatever is killed",
    async (engine) => {
        const site = await Site.start(engine);
        const phones = await meet(site);
        const everyone = (name) =>
            Promise.all(phones.map((phone) => phone.call(name)));
        const plan = await planFor(site);
        const record = new Record();
        const start = performance.now();

        for (const [index, round] of plan.entries()) {
            const { afterPercent, bursts, choice, fault } = round;
            const from = record.accepted;
            const goal = Math.round((MESSAGES * (index + 1)) / plan.length);
            const strikeAt = from + ((goal - from) * afterPercent) / 100;
            let turn = 0;
            let struck;
            const keepWriting = async (phone) => {
                while (record.accepted < goal) {
                    const burst = bursts[turn++ % bursts.length];
                    await record.write(
                        phone,
                        phone.peers[turn % phone.peers.length],
                        Math.min(burst, goal - record.accepted),
                    );
                    if (record.accepted >= strikeAt)
                        struck ??= [FAULTS[fault](site, phones, choice)];
                }
            };
            await Promise.all(phones.map(keepWriting));
            await struck[0];
            await everyone("online");
        }
        // Twice in a row, since a receipt on its way makes its reader tell their other device.
        let quietLooks = 0;
        await until(async () => {
            await sleep(250);
            const isQuiet = (await everyone("outstanding")).every(
                (n) => n === 0,
            );
            quietLooks = isQuiet ? quietLooks + 1 : 0;
            return quietLooks === 2;
        }, PATIENCE_MS);
        const seconds = (performance.now() - start) / 1000;

        const wrong = await record.audit(phones);
        note(`Storm on ${engine}, seed ${SEED}`, {
            messages: record.accepted,
            "more in doubt": record.texts.length - record.accepted,
            faults: plan.length,
            seconds,
            ...wrong,
        });
        expect(record.accepted).toBe(MESSAGES);
        expect(Object.entries(wrong).filter(([, count]) => count)).toEqual([]);
        const [trouble, acknowledged, received] = [
            "trouble",
            "acknowledged",
            "received",
        ].map((file) => new Set(phones.flatMap((phone) => phone.logged(file))));
        expect([...trouble]).toEqual([]);
        expect(acknowledged.size).toBeGreaterThan(MESSAGES);
        expect(acknowledged.difference(received).size).toBe(0);
    },
);
