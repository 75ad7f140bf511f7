import * as fc from "fast-check";
import { expect, it } from "vitest";

import { PASSCODE, passTime, whileTimePasses, World } from "@ecmw/testkit";
import { seedsToRun, unlessRefused, withSeed } from "@ecmw/testkit/fuzz";
import { DAY, MINUTE } from "@ecmw/wire";

import { tabletOf } from "../../conversations/__tests__/support.ts";
import {
    messageKey,
    reactionKind,
    RETRACTED_KIND,
    SYSTEM_SENDER,
    undelivered,
} from "../../conversations/index.ts";

const STEPS = 120;
const pick = (items, number) => items[number % items.length];

async function pickMessage({ peer, phone, self }, number, { own }) {
    const all = (await phone.messages(peer.key)).filter(
        ({ kind, senderKey }) =>
            kind === "text" && (!own || senderKey === self.key),
    );
    return pick(all.slice(-4), number);
}

/** Each has a weight, and gets the phone, its person and the other person. */
const MOVES = {
    send: [
        8,
        ({ peer, phone }, n) => phone.account.chats.send(peer.key, `${n}`),
    ],
    edit: [
        3,
        async (on, n) => {
            const message = await pickMessage(on, n, { own: true });
            if (message)
                await on.phone.account.edits.save(message, `Edit ${n}`);
        },
    ],
    react: [
        2,
        async (on, n) => {
            const message = await pickMessage(on, n, { own: false });
            const emoji = pick(["👍", "❤️", null], n);
            if (message)
                await on.phone.account.annotations.set(message, reactionKind, {
                    emoji,
                });
        },
    ],
    retract: [
        1,
        async (on, n) => {
            const message = await pickMessage(on, n, { own: true });
            if (message)
                await on.phone.account.retractions.deleteForEveryone(message);
        },
    ],
    setTimer: [
        1,
        ({ peer, phone }, n) =>
            phone.account.timers.set(peer.key, pick([0, 365 * 86_400], n)),
    ],
    retry: [1, ({ peer, phone }) => phone.account.chats.retryAll(peer.key)],
    goOffline: [3, ({ phone }) => phone.setOnline(false)],
    goOnline: [3, ({ phone }) => phone.setOnline(true)],
    loseSignal: [1, ({ phone }) => phone.link.cut()],
    lock: [2, ({ phone }) => phone.client.lock()],
    waitDay: [1, ({ world }) => world.advance(DAY)],
    losePhone: [
        1,
        async ({ phone, self, world }) => {
            if (self.lost.length === self.mayLose) return;
            self.lost.push({ messages: await viewOf(phone, self.peerKey) });
            await phone.client.close();
            const restored = await world.newPerson({ phrase: phone.phrase });
            await restored.account.sync.now();
            self.phones[self.phones.indexOf(phone)] = restored;
        },
    ],
};

const stepArbitrary = fc.record({
    move: fc.constantFrom(
        ...Object.entries(MOVES).flatMap(([name, [weight]]) =>
            new Array(weight).fill(name),
        ),
    ),
    number: fc.nat(9999),
    pauseMs: fc.constantFrom(0, 0, 100, 20_000),
    who: fc.nat(3),
});

async function viewOf(phone, conversationId) {
    const all = await phone.messages(conversationId);
    return all.filter(({ senderKey }) => senderKey !== SYSTEM_SENDER);
}

async function wake(phone) {
    if (!phone.client.account) await phone.client.unlock(PASSCODE);
}

/** Only those who saw a message have a marker where it was deleted. */
const contentOf = (messages) =>
    messages
        .filter(({ kind }) => kind !== RETRACTED_KIND)
        .map((message) => ({
            body: message.body,
            reactions: reactionKind
                .on(message)
                .map(({ emoji, senderKey }) => `${senderKey} ${emoji}`)
                .sort(),
        }));

/** Whatever shows as delivered is on a phone of the other person, or was on one that they lost. */
async function expectTrueStates(self, peer) {
    const received = peer.lost.flatMap(({ messages }) => messages);
    for (const phone of peer.phones)
        received.push(...(await viewOf(phone, self.key)));
    const ids = new Set(received.map(({ id }) => id));
    for (const phone of self.phones) {
        const tracked = phone.account.db.all(undelivered);
        for (const message of await viewOf(phone, peer.key)) {
            const { id, kind, senderKey, state } = message;
            if (senderKey !== self.key || kind === RETRACTED_KIND) continue;
            const record = tracked.find((each) => each.id === id);
            expect(record?.state ?? "delivered", messageKey(message)).toBe(
                state,
            );
            if (state === "delivered") expect(ids).toContain(id);
        }
    }
}

async function simulate(seed) {
    const losesPhones = seed % 2 === 1;
    await using cleanUp = new AsyncDisposableStack();
    const world = cleanUp.adopt(await World.start(), (made) => made.close());
    const [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    const people = [];
    for (const [phone, other] of [
        [ann, bob],
        [bob, ann],
    ])
        people.push({
            key: phone.chatKey,
            lost: [],
            mayLose: losesPhones ? 2 : 0,
            peerKey: other.chatKey,
            phones: [phone, await tabletOf(world, phone)],
        });
    const steps = await fc.sample(fc.noBias(stepArbitrary), {
        numRuns: STEPS,
        seed,
    });
    for (const { move, number, pauseMs, who } of steps) {
        const [self, peer] = [people[who % 2], people[1 - (who % 2)]];
        const phone = self.phones[who >> 1];
        await whileTimePasses(wake(phone));
        await unlessRefused(["InputError"], () =>
            MOVES[move][1]({ peer, phone, self, world }, number),
        );
        await passTime(pauseMs);
    }

    const phones = people.flatMap((person) => person.phones);
    const pairs = [people, [people[1], people[0]]];
    for (const phone of phones) {
        await wake(phone);
        phone.setOnline(true);
    }
    await passTime(5 * MINUTE);
    for (const pair of pairs) await expectTrueStates(...pair);

    // What a lost phone sent has nobody left to hear its receipt, and so waits for the 30 days.
    await world.advance(31 * DAY);
    await passTime(MINUTE);
    for (const { peerKey, phones: own } of people)
        for (const { account } of own)
            for (const { conversationId, shownOn, state } of account.db.all(
                undelivered,
            )) {
                expect([conversationId, state]).toEqual([peerKey, "failed"]);
                const [id, senderKey] = shownOn.split(" ");
                await account.chats.retry({ conversationId, id, senderKey });
            }
    await passTime(5 * MINUTE);
    for (const { account } of phones)
        expect(account.db.all(undelivered)).toEqual([]);
    for (const pair of pairs) await expectTrueStates(...pair);

    // A restored phone lacks what came before it, so only without one must all agree.
    if (losesPhones) return;
    const views = [];
    for (const { peerKey, phones: own } of people)
        for (const phone of own)
            views.push(contentOf(await viewOf(phone, peerKey)));
    for (const view of views) expect(view).toEqual(views[0]);
}

it.each(seedsToRun(2))(
    "ends with every state true and nothing left waiting, from seed %i",
    { timeout: 180_000 },
    (seed) => withSeed(seed, () => simulate(seed)),
);
