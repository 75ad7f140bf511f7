import { beforeEach, expect, test } from "vitest";

import { LocalPushGateway } from "../gateway.ts";

let gateway: LocalPushGateway;
let shown: (string | undefined)[];
let time: { date: number; monotonic: number };

beforeEach(() => {
    [shown, time] = [[], { date: 1e12, monotonic: 0 }];
    gateway = new LocalPushGateway({
        clock: { monotonic: () => time.monotonic, now: () => time.date },
        notifier: { show: (_, target) => shown.push(target) },
    });
    gateway.register("mailbox");
});

function notify(...targets: string[]): void {
    for (const target of targets) gateway.notify("mailbox", target);
}

test("two chats with news at one check ring once each", () => {
    notify("a", "b", "a", "b");
    expect(shown).toEqual(["a", "b"]);
});

test("a backlog in many chats rings for three, and once for the rest", () => {
    notify(...Array.from({ length: 200 }, (_, index) => `${index % 50}`));
    expect(shown).toEqual(["0", "1", "2", undefined]);
});

test.each([
    ["the phone has slept", { date: 1e12 + 2000 }],
    ["the date is set back", { date: 1e12 - 2000 }],
    ["only monotonic time has passed", { monotonic: 2000 }],
])("a chat rings again when %s", (_, later) => {
    notify("a");
    Object.assign(time, later);
    notify("a", "a");
    expect(shown).toEqual(["a", "a"]);
});
