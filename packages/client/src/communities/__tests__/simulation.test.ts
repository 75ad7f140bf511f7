import * as fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";

import { passTime, untilPasses, World } from "@ecmw/testkit";
import { allMembers, channelOf, gather } from "@ecmw/testkit/communities";
import { unlessRefused } from "@ecmw/testkit/fuzz";
import { DAY, MINUTE } from "@ecmw/wire";

import { RETRACTED_KIND } from "../../conversations/index.ts";
import { queuedPosts } from "../posts/records.ts";
import { detailOf, scrollBack, stateOf } from "./support.ts";

const SEEDS = Math.ceil(3 * Number(process.env["FUZZ_SCALE"] ?? 1));
const FIRST_SEED = Number(process.env["FUZZ_SEED"] ?? 1);
const STEPS = 250;
const NAMES = ["Olga", "Ann", "Bob", "Cem", "Dia", "Eli", "Fay"];
/** In all, so that the server still has every post at the end. */
const MOST_DAYS = 27;

const pick = (items, number) => items[number % items.length];

/** Each has a weight. One for the owner goes to either of her phones, and any other to any phone. */
const MOVES = {
    post: [
        14,
        async ({ id, written }, phone, number) => {
            const channel = pick(detailOf(phone, id)?.channels ?? [], number);
            if (channel)
                written.push([
                    phone,
                    await phone.account.chats.send(
                        channel.conversationId,
                        `Post ${number}`,
                    ),
                ]);
        },
    ],
    edit: [
        2,
        ({ id, written }, phone, number) => {
            const own = pick(
                written.filter(([author]) => author === phone),
                number,
            );
            return (
                own &&
                detailOf(phone, id) &&
                phone.account.edits.save(own[1], `Edit ${number}`)
            );
        },
    ],
    join: [
        8,
        ({ id, owners }, phone, number) => {
            const [invite] = detailOf(pick(owners, number), id).invites;
            return invite && phone.account.communities.join(invite.link);
        },
    ],
    leave: [2, ({ id }, phone) => phone.account.communities.leave(id)],
    rename: [
        1,
        (_, phone, number) =>
            phone.account.settings.update({ displayName: `Name ${number}` }),
    ],
    goOffline: [2, (_, phone) => phone.setOnline(false)],
    goOnline: [5, (_, phone) => phone.setOnline(true)],
    loseSignal: [2, (_, phone) => phone.link.cut()],
    restart: [
        1,
        async ({ running }, phone) => {
            await Promise.all(running);
            await phone.restart();
        },
    ],
    waitDays: [
        1,
        (run) => (run.days += 3) <= MOST_DAYS && run.world.advance(3 * DAY),
    ],
    ownerInvites: [
        4,
        ({ id }, phone) => phone.account.communities.createInvite(id),
    ],
    ownerRemoves: [
        2,
        async ({ id }, phone, number) => {
            const member = pick(await allMembers(phone, id), number);
            await phone.account.communities.removeMember(id, member.key);
        },
    ],
    ownerUnbans: [
        2,
        ({ id }, phone) => {
            const [ban] = detailOf(phone, id).bans;
            return ban && phone.account.communities.unban(id, ban.key);
        },
    ],
    ownerAddsChannel: [
        1,
        ({ id }, phone, number) =>
            phone.account.communities.addChannel(id, {
                name: `c${number % 3}`,
            }),
    ],
    ownerClosesChannel: [
        1,
        ({ id }, phone, number) => {
            const { communities } = phone.account;
            const channel = pick(detailOf(phone, id).channels.slice(1), number);
            if (!channel) return undefined;
            return channel.ownerOnly
                ? communities.deleteChannel(id, channel.id)
                : communities.editChannel(id, channel.id, { ownerOnly: true });
        },
    ],
    ownerDeletesPost: [
        1,
        async ({ deleted, general }, phone, number) => {
            const posts = await phone.messages(general);
            const message = pick(
                posts.filter(({ state }) => state === "delivered"),
                number,
            );
            if (!message) return;
            await phone.account.communities.deletePost(message);
            deleted.add(message.id);
        },
    ],
};

const stepArbitrary = fc.record({
    move: fc.constantFrom(
        ...Object.entries(MOVES).flatMap(([name, [weight]]) =>
            new Array(weight).fill(name),
        ),
    ),
    who: fc.nat(9999),
    number: fc.nat(9999),
    /** The next step does not wait for it. */
    races: fc.boolean(),
});

async function start() {
    const world = await World.start();
    onTestFinished(() => world.close());
    const people = await Promise.all(
        NAMES.map((name) => world.newPerson({ name })),
    );
    const [olga, ann, bob] = people;
    const { general, id } = await gather(olga, [ann, bob]);
    const tablets = [];
    for (const { account, phrase } of [olga, ann]) {
        await account.sync.now();
        tablets.push(await world.newPerson({ phrase }));
        await channelOf(tablets.at(-1), id);
    }
    const phones = [...people, ...tablets];
    const owners = [olga, tablets[0]];
    return {
        world,
        id,
        general,
        phones,
        owners,
        days: 0,
        deleted: new Set(),
        running: [],
        written: [],
    };
}

async function viewOf(phone, id) {
    const { channels, memberCount, notice } = detailOf(phone, id);
    const posts = {};
    for (const { conversationId, name } of channels) {
        await scrollBack(phone, conversationId);
        posts[name] = (await phone.messages(conversationId))
            // Only those who saw a post have a line where it was deleted.
            .filter(
                ({ kind, state }) =>
                    state !== "failed" && kind !== RETRACTED_KIND,
            )
            .map(({ body, id, senderKey }) => ({ body, id, senderKey }));
    }
    const roster = (await allMembers(phone, id))
        .map(({ chatKey, name }) => `${name} ${chatKey}`)
        .sort();
    return {
        epoch: stateOf(phone, id).epoch,
        memberCount,
        notice,
        posts,
        roster,
    };
}

async function expectAgreement({
    deleted,
    id,
    owners: [olga],
    phones,
    written,
}) {
    for (const phone of phones) {
        await phone.account.sync.now();
        const { writes = [] } = detailOf(phone, id) ?? {};
        expect(writes.filter(({ refusal }) => !refusal)).toEqual([]);
        expect(phone.account.db.all(queuedPosts)).toEqual([]);
    }
    const members = phones.filter(
        (phone) => detailOf(phone, id)?.status === "member",
    );
    const view = await viewOf(olga, id);
    for (const phone of members) expect(await viewOf(phone, id)).toEqual(view);

    const believers = members.map(
        ({ account, chatKey }) =>
            `${account.settings.values.displayName} ${chatKey}`,
    );
    expect(view.roster).toEqual([...new Set(believers)].sort());
    expect(view.memberCount).toBe(view.roster.length);
    for (const { chatKey } of detailOf(olga, id).bans)
        expect(view.roster.join()).not.toContain(chatKey);

    const shown = Object.values(view.posts)
        .flat()
        .map((each) => each.id);
    for (const [author, message] of written) {
        const { kind, state } =
            (await author.account.history.get(message)) ?? {};
        if (!olga.account.communities.channel(message.conversationId)) continue;
        // An author who has been removed does not hear that the owner deleted their post.
        if (deleted.has(message.id) && !members.includes(author)) continue;
        if (state === "sent" && kind !== RETRACTED_KIND)
            expect(shown).toContain(message.id);
    }
    return { epoch: view.epoch, posts: shown.length };
}

it.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
    "ends with one roster and the same posts for all, from seed %i",
    { timeout: 180_000 },
    async (seed) => {
        const run = await start();
        const steps = await fc.sample(fc.noBias(stepArbitrary), {
            numRuns: STEPS,
            seed,
        });
        for (const { move, number, races, who } of steps) {
            const phone = pick(
                move.startsWith("owner") ? run.owners : run.phones,
                who,
            );
            const done = unlessRefused(["InputError", "Refusal"], () =>
                MOVES[move][1](run, phone, number),
            );
            if (races && move !== "restart") run.running.push(done);
            else await done.then(() => passTime(number % 8));
        }
        for (const phone of run.phones) phone.setOnline(true);
        await Promise.all(run.running);

        const { epoch, posts } = await untilPasses(
            () => expectAgreement(run),
            5 * MINUTE,
        );
        expect(epoch).toBeGreaterThan(2);
        expect(posts).toBeGreaterThan(3);
    },
);
