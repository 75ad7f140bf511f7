import { readFileSync } from "node:fs";
import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, type Phone, whileTimePasses, World } from "@ecmw/testkit";
import { gather } from "@ecmw/testkit/communities";
import { HOUR, MINUTE, SECOND } from "@ecmw/wire";

import { rungBy } from "./support.ts";

/** The WebSocket, TLS, TCP and IPv6 headers of one message, and half of a bare ack. */
const PACKET_BYTES = 6 + 22 + 72 + 36;

let world: World;
let ann: Phone;
let bob: Phone;
let general: string;
let timers: number[];
let attempts: number[];
let messages: { at: number; isFromServer: boolean; socket: object }[];

beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPhone()];
    [timers, attempts, messages] = [[], [], []];
    const after = bob.clock.after.bind(bob.clock);
    bob.clock.after = (milliseconds, run) =>
        after(milliseconds, () => (timers.push(world.now()), run()));
    const open = bob.link.openSocket.bind(bob.link);
    bob.link.openSocket = (url, events) => {
        attempts.push(world.now());
        const note = (isFromServer: boolean) =>
            messages.push({ at: world.now(), isFromServer, socket });
        const socket = open(url, {
            ...events,
            message: (bytes) => (note(true), events.message(bytes)),
        });
        return {
            ...socket,
            send: (bytes) => (note(false), socket.send(bytes)),
        };
    };
    await bob.setUp();
    await world.befriend(ann, bob);
    ({ general } = await gather(ann, [bob]));
    ann.client.setForeground(false);
});
afterEach(() => world.close());

/** Whatever happens within a second of a wake-up shares it. */
function wakeupsSince(start: number): number {
    const times = [...timers, ...messages.map(({ at }) => at)]
        .filter((at) => at >= start)
        .sort((a, b) => a - b);
    let [count, last] = [0, -Infinity];
    for (const at of times)
        if (at - last > SECOND) [count, last] = [count + 1, at];
    return count;
}

function proxyTimeout(): number {
    const manual = readFileSync(
        new URL("../../../../../docs/server.md", import.meta.url),
        "utf8",
    );
    return Number(/proxy_read_timeout (\d+)m;/.exec(manual)?.[1] ?? 1) * MINUTE;
}

/** Android's alarm, as `resumeListening` in the app answers it. */
async function hourOfAlarms(): Promise<void> {
    const end = world.now() + HOUR;
    while (world.now() < end) {
        timers.push(world.now());
        await whileTimePasses(bob.client.checkForNews());
        await passTime(Math.min(8 * MINUTE, end - world.now()));
    }
}

test.each([
    ["locked", "its timers", () => passTime(HOUR)],
    ["unlocked", "its timers", () => passTime(HOUR)],
    ["locked", "an alarm too", hourOfAlarms],
    ["unlocked", "an alarm too", hourOfAlarms],
])(
    "an idle hour in the background, %s, with %s, costs at most 15 wake-ups and 5 kB",
    async (state, _, passHour) => {
        // A timer that is far off, and an open Wallet tab, must not wake it either.
        await bob.account.timers.set(ann.chatKey, 24 * 3600);
        await bob.account.chats.send(ann.chatKey, "Gone tomorrow");
        await world.settle();
        if (state === "locked") await bob.client.lock();
        await passTime(MINUTE);
        bob.client.setForeground(false);
        const [start, before, opened] = [
            world.now(),
            bob.link.bytes,
            attempts.length,
        ];
        await passHour();

        const recent = messages.filter(({ at }) => at >= start);
        const bytes = bob.link.bytes - before + recent.length * PACKET_BYTES;
        expect(wakeupsSince(start)).toBeLessThanOrEqual(15);
        expect(bytes).toBeLessThanOrEqual(5000);
        expect(attempts).toHaveLength(opened);
        const bySocket = Map.groupBy(
            recent.filter(({ isFromServer }) => isFromServer),
            ({ socket }) => socket,
        );
        expect(bySocket.size).toBe(2);
        for (const heard of bySocket.values())
            for (const [index, { at }] of heard.entries())
                expect(at - (heard[index - 1]?.at ?? start)).toBeLessThan(
                    proxyTimeout() / 2,
                );
        expect(
            await rungBy(bob, () => ann.account.chats.send(general, "Hello")),
        ).toHaveLength(1);
    },
);

test.each(["locked", "unlocked"])(
    "so does an hour's outage, %s, and it ends without help",
    async (state) => {
        const bobKey = bob.chatKey;
        await bob.account.chats.send(ann.chatKey, "Hello");
        await passTime(MINUTE);
        bob.link.setOnline(false);
        await bob.account.settings.update({ currency: "EUR" });
        if (state === "locked") await bob.client.lock();
        bob.client.setForeground(false);
        const [start, opened] = [world.now(), attempts.length];
        await passTime(HOUR);
        expect(wakeupsSince(start)).toBeLessThanOrEqual(15);
        expect(attempts.length - opened).toBeLessThanOrEqual(30);

        bob.link.setOnline(true);
        await ann.account.chats.send(bobKey, "Are you there?");
        await passTime(10 * MINUTE);
        expect(bob.notifications).toHaveLength(1);
    },
);
