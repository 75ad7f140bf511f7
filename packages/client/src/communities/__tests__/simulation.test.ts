import * as fc from "fast-check";
import { expect, it } from "vitest";

import {
    passTime,
    scheduler,
    untilPasses,
    whileTimePasses,
    World,
} from "@ecmw/testkit";
import {
    allMembers,
    appoint,
    channelOf,
    gather,
} from "@ecmw/testkit/communities";
import { seedsToRun, unlessRefused, withSeed } from "@ecmw/testkit/fuzz";
import { TEST_POSTGRES } from "@ecmw/testkit/servers";
import { MINUTE } from "@ecmw/wire";

import { RETRACTED_KIND, undelivered } from "../../conversations/index.ts";
import { queuedPosts } from "../posts/records.ts";
import { moderatorsOf } from "../state/roles.ts";
import { memberKeyOf } from "./moderationSupport.ts";
import { expectModeration } from "./simulation/moderationChecks.ts";
import { MOVES, phonesFor, stepArbitrary } from "./simulation/moves.ts";
import { pick } from "./simulation/pick.ts";
import { DROPPED, PostLedger } from "./simulation/postLedger.ts";
import { detailOf, scrollBack, stateOf } from "./support.ts";

const STEPS = 250;
const NAMES = ["Olga", "Ann", "Bob", "Cem", "Dia", "Eli", "Mal"];
/** How a step may end, short of success. Some need the server at once. */
const ENDINGS = ["InputError", "OfflineError", "Refusal", "ServerProblem"];

async function start(world) {
    const people = await Promise.all(
        NAMES.map((name) => world.newPerson({ name })),
    );
    const [olga, ann, bob] = people;
    const hostile = people.at(-1);
    const { general, id } = await gather(olga, [ann, bob, hostile]);
    await appoint(olga, id, ann);
    const tablets = [];
    for (const { account, phrase } of [olga, ann]) {
        await account.sync.now();
        tablets.push(await world.newPerson({ phrase }));
        await channelOf(tablets.at(-1), id);
    }
    const phones = [...people, ...tablets];
    const owners = [olga, tablets[0]];
    const ledger = new PostLedger(olga.chatKey);
    for (const { chatKey } of people.slice(3, -1))
        await ledger.record("absence", chatKey, () => "done");
    await ledger.record("appointment", ann.chatKey, () => "done");
    const chatKeys = new Map(
        people.map((phone) => [memberKeyOf(phone, id), phone.chatKey]),
    );
    return {
        /** The ledger's name for a member, whatever their card says. */
        chatKeyOf: (key) => chatKeys.get(key) ?? key,
        hostile,
        /** The hostile member's second identity, and the apps that it joins with. */
        puppeteer: await world.newPerson(),
        puppets: [],
        refusals: [],
        world,
        id,
        general,
        phones,
        owners,
        days: 0,
        ledger,
        running: [],
    };
}

/** The edits that their author's phone shows as failed. Only that phone may have their text. */
function failedEditsOn(phones) {
    return phones
        .flatMap(({ account }) => account.db.all(undelivered))
        .filter(({ change, state }) => change && state === "failed")
        .map(({ change }) => JSON.parse(change.content.data).id);
}

async function viewOf({ chatKeyOf, hostile, id }, phone, failedEdits) {
    const { channels, memberCount, notice, suspended } = detailOf(phone, id);
    const posts = {};
    for (const { conversationId, name } of channels) {
        await scrollBack(phone, conversationId);
        posts[name] = (await phone.messages(conversationId))
            // Only those who saw a post have a line where it was deleted.
            .filter(
                ({ kind, state }) =>
                    state !== "failed" && kind !== RETRACTED_KIND,
            )
            .map(({ body, id, senderKey }) => ({
                body: failedEdits.includes(id) ? null : body,
                id,
                author: chatKeyOf(senderKey),
            }));
    }
    const roster = (await allMembers(phone, id))
        .map(({ chatKey, key, name, role, status }) =>
            // Who has a name for the hostile member depends on which of their cards they saw.
            chatKeyOf(key) === hostile.chatKey
                ? `${hostile.chatKey} ${role} ${status}`
                : `${chatKey} ${role} ${status} ${name}`,
        )
        .sort();
    const state = stateOf(phone, id);
    return {
        bans: state.bans
            .filter(({ lifted }) => !lifted)
            .map(({ key }) => chatKeyOf(key)),
        epoch: state.epoch,
        moderators: moderatorsOf(state).map(chatKeyOf),
        pins: detailOf(phone, id).channels.flatMap(({ pinned }) =>
            pinned.map((post) => post.id),
        ),
        suspended,
        memberCount,
        notice,
        posts,
        roster,
    };
}

async function expectAgreement(run) {
    const {
        hostile,
        id,
        ledger,
        owners: [olga],
        phones,
    } = run;
    for (const phone of phones) {
        await phone.account.sync.now();
        const { writes = [] } = detailOf(phone, id) ?? {};
        expect(writes.filter(({ refusal }) => !refusal)).toEqual([]);
        expect(phone.account.db.all(queuedPosts)).toEqual([]);
        for (const { state } of phone.account.db.all(undelivered))
            expect(state).toBe("failed");
    }
    // If the leave came last, the device that joined must say that it is out, and the roster must lack it.
    const members = phones.filter((phone) => {
        const { notice, status } = detailOf(phone, id) ?? {};
        const isOut =
            notice === DROPPED && ledger.leftWhileJoining(phone.chatKey);
        return status === "member" && !isOut;
    });
    const failedEdits = failedEditsOn(phones);
    const view = await viewOf(run, olga, failedEdits);
    for (const phone of members.filter((each) => each !== hostile))
        expect(await viewOf(run, phone, failedEdits)).toEqual(view);

    const believers = members.map((phone) => {
        const entry = `${phone.chatKey} ${detailOf(phone, id).role} member`;
        return phone === hostile
            ? entry
            : `${entry} ${phone.account.settings.values.displayName}`;
    });
    expect(view.roster).toEqual([...new Set(believers)].sort());
    expect(view.memberCount).toBe(view.roster.length);
    for (const chatKey of view.bans)
        expect(view.roster.join()).not.toContain(chatKey);

    const shown = Object.values(view.posts)
        .flat()
        .map((each) => each.id);
    const channels = detailOf(olga, id).channels.map(
        (each) => each.conversationId,
    );
    expectModeration(run, view, shown);
    return { outcomes: await ledger.balance(shown, channels), view };
}

/** Lets the traffic go this many hops, so that the next step lands in the middle of it. PostgreSQL's pace does that itself. */
async function letTrafficMove(hops) {
    if (TEST_POSTGRES) return;
    for (let hop = 0; hop < hops; hop++)
        await new Promise((resolve) => scheduler.enqueue(resolve));
}

/** Plays a seed, checks how it ends, and gives a trace of all that happened. */
async function simulate(seed) {
    await using cleanUp = new AsyncDisposableStack();
    const world = cleanUp.adopt(await World.start(), (made) => made.close());
    const run = await start(world);
    const steps = await fc.sample(fc.noBias(stepArbitrary), {
        numRuns: STEPS,
        seed,
    });
    const log = [];
    for (const [
        index,
        { move, number, pauseMs, races, who },
    ] of steps.entries()) {
        await run.ledger.observe();
        const phone = pick(phonesFor(move, run, who), who);
        const done = unlessRefused(ENDINGS, async () => {
            await MOVES[move][1](run, phone, number);
            return "ended";
        }).then((end = "refused") =>
            log.push(`${index} ${move} ${end} at ${world.now()}`),
        );
        if (races && move !== "restart") {
            run.running.push(done);
            await letTrafficMove(number % 6);
        } else {
            await whileTimePasses(done);
            await passTime(pauseMs);
        }
    }
    for (const phone of run.phones) phone.setOnline(true);
    await whileTimePasses(Promise.all(run.running));
    for (const { leave } of run.puppets) await whileTimePasses(leave());

    // Long enough for the longest pause between retries to run out.
    const end = await untilPasses(() => expectAgreement(run), 2 * MINUTE);
    const bytes = run.phones.map(({ link }) => link.bytes);
    return { ...end, bytes, log };
}

it.each(seedsToRun(3))(
    "ends with one roster, roles and pins, and accounts for every post, from seed %i",
    { timeout: 180_000 },
    async (seed) => {
        const { view } = await withSeed(seed, () => simulate(seed));
        expect(view.epoch).toBeGreaterThan(2);
    },
);

// Two servers on PostgreSQL race in real time, so only the steps and the keys repeat there.
it.skipIf(TEST_POSTGRES)(
    "goes the same way twice from one seed",
    { timeout: 360_000 },
    async () => {
        const [seed] = seedsToRun(1);
        const play = () => withSeed(seed, () => simulate(seed));
        expect(await play()).toEqual(await play());
    },
);
