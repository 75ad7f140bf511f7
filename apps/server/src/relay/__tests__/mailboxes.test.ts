import { afterAll, beforeAll, expect, test } from "vitest";

import { World } from "@ecmw/testkit";
import { BareSocket, enrolBare, mailFor } from "@ecmw/testkit/bare";
import {
    newDatabase,
    queryPostgres,
    TEST_POSTGRES,
} from "@ecmw/testkit/servers";
import { decode, frameBatchSchema } from "@ecmw/wire";
import { MAX_CIPHERTEXT_BYTES } from "@ecmw/wire/relay";

import { ROUND } from "../../cluster/rounds.ts";

let database, url, world;
beforeAll(async () => {
    database = await newDatabase();
    world = await World.start({ database: database.url });
    ({ url } = world.server);
    // From here on, test time waits for a socket that is opening.
    await world.idle();
});
afterAll(async () => {
    await world.close();
    await database[Symbol.asyncDispose]();
});

/** From a stranger. It gives the ids of those that were stored. */
async function post(device, count, bytes = 1) {
    using socket = await BareSocket.anonymous(url);
    const stored = [];
    for (let left = count; left > 0; left--) {
        const mail = { ...mailFor(device, bytes), pass: null };
        if ((await socket.ask(mail)).type === "ack") stored.push(mail.id);
    }
    return stored;
}

/** It gives the ids of all that waited, and confirms the ones that `choose` picks. */
async function collect(device, choose = (ids) => ids) {
    using socket = await BareSocket.signIn(url, device);
    await socket.take("caught_up");
    const ids = (await socket.take("message", 0)).map(({ id }) => id);
    if (ids.length > 0)
        await socket.send({ type: "confirm", ids: choose(ids) });
    await world.advance(100);
    return ids;
}

test("mail keeps its order across rounds, and what was confirmed stays gone", async () => {
    const [device] = await enrolBare(url);
    const settled = await post(device, 3);
    await world.advance(ROUND);
    const fresh = await post(device, 2);
    expect(
        await collect(device, () => [settled[0], settled[2], ...fresh]),
    ).toEqual([...settled, ...fresh]);

    // The first takes the place of a settled envelope whose deletion has not settled.
    const later = await post(device, 2);
    expect(await collect(device, () => [later[1]])).toEqual([
        settled[1],
        ...later,
    ]);
    await world.advance(ROUND);
    expect(await collect(device)).toEqual([settled[1], later[0]]);
    await world.advance(ROUND);
    expect(await collect(device)).toEqual([]);
});

test("settled mail counts against the quota until it is confirmed", async () => {
    const [device] = await enrolBare(url);
    const fill = () => post(device, 70, MAX_CIPHERTEXT_BYTES);
    const { length: room } = await fill();
    await world.advance(ROUND);
    expect(await post(device, 1, MAX_CIPHERTEXT_BYTES)).toEqual([]);
    await collect(device);
    expect(await fill()).toHaveLength(room);
});

test.runIf(TEST_POSTGRES)(
    "an envelope that raced with its device's removal and return keeps its place",
    async () => {
        const [device] = await enrolBare(url);
        const raced = await post(device, 1);
        await world.advance(ROUND);
        // The removal missed the envelope, and then saw the row that counts it.
        await queryPostgres(database.url, "delete from mailbox_use");
        const next = await post(device, 1);
        await world.advance(ROUND);
        expect(await collect(device)).toEqual([...raced, ...next]);
    },
);

test("the ack has left before the recipient is served, so its timing does not show that they are online", async () => {
    const [device] = await enrolBare(url);
    using socket = await BareSocket.signIn(url, device);
    await socket.take("caught_up");
    await world.idle();
    const messages = [];
    socket.raw.on("message", (data) =>
        messages.push(decode(frameBatchSchema, data).map(({ type }) => type)),
    );
    await socket.send({ ...mailFor(device, 1), type: "copy" });
    await socket.take("message");
    expect(messages).toEqual([["ack"], ["message"]]);
});
