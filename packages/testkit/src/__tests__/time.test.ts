import { setTimeout as realSleep } from "node:timers/promises";
import { afterEach, beforeEach, expect, test } from "vitest";

import { DAY, MINUTE, SECOND } from "@ecmw/wire";
import { readOwnRows } from "@ecmw/wire/privacy";

import { BareSocket } from "../bare/index.ts";
import { withSeed } from "../fuzz/index.ts";
import { passTime, until, untilPasses, World } from "../index.ts";

let ann, world;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
    await passTime(SECOND);
});
afterEach(() => world.close());

const call = () => ann.account.socket.call(readOwnRows, {});

test("time stands still however long the machine takes", async () => {
    const before = [world.now(), ann.clock.now(), ann.clock.monotonic()];
    let hasFired = false;
    ann.clock.after(1, () => (hasFired = true));
    await call();
    await realSleep(30);
    await world.idle();
    expect([world.now(), ann.clock.now(), ann.clock.monotonic()]).toEqual(
        before,
    );
    expect(hasFired).toBe(false);
});

test("until skips from timer to timer, and stops at the one that it waited for", async () => {
    const start = ann.clock.monotonic();
    const fired = [];
    for (const seconds of [20, 5, 21])
        ann.clock.after(seconds * SECOND, () =>
            fired.push(ann.clock.monotonic() - start),
        );
    await until(() => fired.length === 2);
    expect(fired).toEqual([5 * SECOND, 20 * SECOND]);
    expect(ann.clock.monotonic() - start).toBe(20 * SECOND);
});

test("until gives up by test time, and untilPasses with the last error", async () => {
    let hasFired = false;
    ann.clock.after(2 * MINUTE, () => (hasFired = true));
    await expect(until(() => hasFired)).rejects.toThrow("Still not true");
    await expect(
        untilPasses(() => expect(hasFired, "the timer").toBe(true)),
    ).rejects.toThrow("the timer");
});

test("time does not move under a request, even while a test waits for a timer", async () => {
    const start = world.now();
    const answeredAt = call().then(() => world.now());
    await passTime(MINUTE);
    expect(await answeredAt).toBe(start);
});

test("a call that sleeps gets its time without help", async () => {
    const start = world.now();
    await ann.clock.sleep(3 * SECOND);
    expect(world.now() - start).toBe(3 * SECOND);
});

test("a jump waits for a message and all that it sets off", async () => {
    const bob = await world.newPerson();
    await world.befriend(ann, bob);
    const start = world.now();
    await ann.account.chats.send(bob.chatKey, "Hello");
    let arrivedAt;
    bob.link.incoming = (frame) => {
        if (frame.type === "message") arrivedAt ??= bob.clock.now();
        return [frame];
    };
    await world.advance(DAY);
    expect(arrivedAt).toBe(start);
    expect([world.now(), bob.clock.now()]).toEqual([start + DAY, start + DAY]);
});

test("a request that the test holds stays held across a jump", async () => {
    const held = Promise.withResolvers();
    const statuses = [];
    ann.link.intercept = async (request, forward) => {
        if (!request.url.endsWith(readOwnRows.path)) return forward(request);
        await held.promise;
        const reply = await forward(request);
        statuses.push(reply.status);
        return reply;
    };
    const answer = call();
    await world.advance(DAY);
    expect(statuses).toEqual([]);
    held.resolve();
    await answer;
    // It timed out meanwhile, and so was sent again.
    expect(statuses).toEqual([200, 200]);
});

test("a jump fires a timer once, and on one phone moves no other clock", async () => {
    const start = world.now();
    let runs = 0;
    ann.account.tasks.repeat(MINUTE, async () => void runs++);
    await ann.clock.advance(DAY);
    expect(runs).toBe(2);
    expect([ann.clock.now(), world.now()]).toEqual([start + DAY, start]);
});

test("the server's timers run on test time", async () => {
    using socket = new BareSocket(world.server.url);
    await passTime(20 * MINUTE - 1);
    expect(socket.closeCode).toBeUndefined();
    await passTime(1);
    expect(socket.closeCode).toBeDefined();
});

test("a seed decides the keys, the signatures and the server's challenges", async () => {
    const play = (seed) =>
        withSeed(seed, async () => {
            await using cleanUp = new AsyncDisposableStack();
            const other = cleanUp.adopt(await World.start(), (made) =>
                made.close(),
            );
            using socket = new BareSocket(other.server.url);
            const [{ nonce }] = await socket.take("challenge");
            const { account, chatKey, primitives } = await other.newPerson();
            const signature = primitives.secp256k1Sign(
                account.self.chat.secret,
                nonce,
            );
            return [chatKey, nonce, signature];
        });
    const [first, again, another] = [
        await play(1),
        await play(1),
        await play(2),
    ];
    expect(again).toEqual(first);
    first.forEach((value, index) => expect(another[index]).not.toEqual(value));
});

test("a failing simulation names its seed", async () => {
    await expect(
        withSeed(7, () => Promise.reject(new Error("Lost."))),
    ).rejects.toThrow("FUZZ_SEED=7");
});
