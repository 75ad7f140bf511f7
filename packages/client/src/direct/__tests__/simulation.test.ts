import * as fc from "fast-check";
import { expect, it } from "vitest";

import { passTime, World } from "@ecmw/testkit";
import { seedsToRun, unlessRefused, withSeed } from "@ecmw/testkit/fuzz";
import { newDatabase } from "@ecmw/testkit/servers";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import { checkAgreement, checkBlocks } from "./simulation/agreement.ts";
import {
    BLOCK_MOVES,
    noteBlocks,
    noteIfBlocked,
    unblockForGood,
} from "./simulation/blockMoves.ts";
import {
    CHAT_MOVES,
    pick,
    retryAll,
    sendText,
} from "./simulation/chatMoves.ts";
import {
    checkBubbles,
    checkHostile,
    checkNothingWaits,
} from "./simulation/checks.ts";
import { Device } from "./simulation/device.ts";
import { DEVICE_MOVES, restore } from "./simulation/deviceMoves.ts";
import {
    breakPromise,
    HOSTILE_MOVES,
    makePromise,
} from "./simulation/hostileMoves.ts";
import { Model } from "./simulation/model.ts";

const STEPS = 120;
const MOVES = {
    ...CHAT_MOVES,
    ...BLOCK_MOVES,
    ...DEVICE_MOVES,
    ...HOSTILE_MOVES,
};
/** These leave a locked phone locked. */
const UNATTENDED = [
    "forge",
    "goOnline",
    "losePhone",
    "restartServer",
    "setClock",
    "wait",
    "waitMonth",
];

const stepArbitrary = fc.record({
    move: fc.constantFrom(
        ...Object.entries(MOVES).flatMap(([name, [weight]]) =>
            new Array(weight).fill(name),
        ),
    ),
    number: fc.nat(9999),
    pauseMs: fc.constantFrom(0, 100, SECOND, 20 * SECOND),
    who: fc.nat(9999),
    whom: fc.nat(9999),
});

/** Ann knows Bob, Cem and the hostile Mal. Most steps are between her and Bob, so that they meet. */
async function start(world) {
    const model = new Model();
    for (const name of ["Ann", "Bob", "Cem", "Mal"]) {
        const phone = await world.newPerson({ name });
        const { chatKey: key, phrase } = phone;
        const person = {
            contacts: [],
            devices: [],
            everyDevice: [],
            key,
            lastBlocks: new Map(),
            name,
            phrase,
        };
        model.people.push(person);
        new Device(model, person, phone);
    }
    const [ann, bob, cem, mal] = model.people;
    mal.isHostile = true;
    for (const other of [bob, cem, mal]) {
        await world.befriend(ann.devices[0].phone, other.devices[0].phone);
        ann.contacts.push(other);
        other.contacts.push(ann);
    }
    await passTime(SECOND);
    for (const person of [ann, bob]) await restore({ model, world }, person);
    const promise = await makePromise(mal, ann);
    await passTime(SECOND);
    return { hostile: mal, model, promise, victim: ann, world };
}

async function play(run, { move, number, pauseMs, who, whom }, index) {
    const { model, world } = run;
    const person = model.people[pick([0, 0, 0, 1, 1, 1, 2], who)];
    const device = pick(person.devices, who >> 3);
    const peer =
        person.contacts[
            pick([0, 0, 0, 0, 1, 2], whom) % person.contacts.length
        ];
    const label = `${move} ${index}`;

    if (!UNATTENDED.includes(move)) await device.unlock();
    noteBlocks(model);
    const before = model.acts.size;
    await unlessRefused(["InputError"], () =>
        MOVES[move][1]({
            device,
            index,
            label,
            model,
            number,
            peer,
            run,
            world,
        }),
    );
    const act = [...model.acts.values()][before];
    model.log.push(
        `${label}: ${device.name}, ${act?.target?.label ?? peer.name}`,
    );
    noteBlocks(model);
    await passTime(pauseMs);
    noteBlocks(model);
    if (act?.text) noteIfBlocked(act);
    if (move === "forge") await checkHostile(model, run);
    await checkBubbles(model);
}

/** Long enough for the probes that repair a session. */
async function settle({ model, world }, ...jumps) {
    await passTime(MINUTE);
    for (const jump of jumps) {
        noteBlocks(model);
        await world.advance(jump);
        await passTime(MINUTE);
    }
    noteBlocks(model);
    await checkBubbles(model);
}

async function finish(run) {
    const { hostile, model, promise, victim } = run;
    for (const device of model.devices) {
        device.phone.clock.wrongBy = 0;
        device.setOnline(true);
        await device.unlock();
    }
    await settle(run, 4 * HOUR);
    checkBlocks(model);
    await checkHostile(model, run);
    for (const { contacts, devices } of model.people)
        for (const peer of contacts)
            await unblockForGood({ device: devices[0], model, peer });
    await settle(run, DAY + HOUR);

    for (const device of model.honestDevices)
        for (const peer of device.person.contacts)
            await sendText({
                device,
                label: `last from ${device.name} to ${peer.name}`,
                peer,
            });
    await breakPromise(hostile, victim, promise);
    await settle(run, 2 * HOUR, DAY + HOUR);
    for (const device of model.honestDevices) await retryAll(model, device);
    await settle(run, 2 * HOUR, 31 * DAY);
    checkNothingWaits(model, { mayFail: true });

    for (const device of model.honestDevices) await retryAll(model, device);
    await settle(run, 2 * HOUR);
    checkNothingWaits(model, { mayFail: false });
    await checkAgreement(model);
    await checkHostile(model, run);
}

async function simulate(seed) {
    await using cleanUp = new AsyncDisposableStack();
    const { url: database } = cleanUp.use(await newDatabase());
    const world = cleanUp.adopt(await World.start({ database }), (made) =>
        made.close(),
    );
    const run = await start(world);
    const steps = await fc.sample(fc.noBias(stepArbitrary), {
        numRuns: STEPS,
        seed,
    });
    for (const [index, step] of steps.entries()) await play(run, step, index);
    await finish(run);
    const { log, problems } = run.model;
    expect([...problems], `After ${log.join("; ")}`).toEqual([]);
}

it.each(seedsToRun(3))(
    "ends with every bubble true and all devices agreeing, from seed %i",
    { timeout: 300_000 },
    (seed) => withSeed(seed, () => simulate(seed)),
);
