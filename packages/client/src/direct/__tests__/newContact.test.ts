import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { until, World } from "@ecmw/testkit";

import { timers } from "../../conversations/index.ts";
import { peerSessions } from "../sessions.ts";

let world, phone, tablet, bob;

/** Bob is a contact on the phone, which cannot sync, so the tablet takes him for a stranger. */
beforeEach(async () => {
    world = await World.start();
    [phone, bob] = [await world.newPerson(), await world.newPerson()];
    phone.link.intercept = (request, forward) =>
        request.method === "PUT" && request.url.endsWith("/sync")
            ? Promise.resolve("unreachable")
            : forward(request);
    await world.befriend(phone, bob);
    await world.settle();
    tablet = await world.newPerson({ phrase: phone.phrase });
});
afterEach(() => world.close());

const timerOn = ({ account }) => account.db.peek(timers, bob.chatKey)?.seconds;

async function setTimer() {
    await bob.account.timers.set(phone.chatKey, 3600);
    await until(() => timerOn(phone));
    await world.idle();
    expect(tablet.account.contacts.relation(bob.chatKey)).toBe("stranger");
    expect(timerOn(tablet)).toBeUndefined();
}

function syncPhone() {
    phone.link.intercept = null;
    return phone.account.sync.now();
}

describe("a change that reaches a device before the sync names its sender as a contact", () => {
    test("gets its receipt right after the sync", async () => {
        await setTimer();
        await syncPhone();
        await world.settle();
        expect(timerOn(tablet)).toBe(3600);
    });

    test("also if the device was restarted in between", async () => {
        await setTimer();
        await tablet.relaunch();
        await syncPhone();
        await tablet.restart();
        await world.settle();
        expect(timerOn(tablet)).toBe(3600);
    });

    test("is asked for once", async () => {
        await setTimer();
        await syncPhone();
        await world.settle();
        const sessions = tablet.account.db.all(peerSessions);
        await tablet.account.contacts.setNickname(bob.chatKey, "Bobby");
        await world.settle();
        expect(tablet.account.db.all(peerSessions)).toEqual(sessions);
    });
});

test("so does a message that did not open while its sender got no answers", async () => {
    bob.link.outgoing = (frame) => {
        const isForTablet =
            frame.kind === "message" &&
            Buffer.from(frame.toHash).equals(tablet.account.self.mailbox);
        if (!isForTablet) return [frame];
        bob.link.outgoing = null;
        const { ciphertext } = frame;
        return [
            { ...frame, ciphertext: ciphertext.with(100, ~ciphertext[100]) },
        ];
    };
    await bob.account.chats.send(phone.chatKey, "Hello");
    await until(() => bob.link.outgoing === null);
    expect(await tablet.texts(bob)).toEqual([]);
    await syncPhone();
    await world.settle();
    expect(await tablet.texts(bob)).toEqual(["Hello"]);
});
