import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { PASSCODE, until, World } from "@ecmw/testkit";

let world, ann, bob;
beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    await world.advance(1000);
});
afterEach(async () => {
    vi.restoreAllMocks();
    await world.close();
});

/** No timer that the phone sets fires, and it is so slow that the pacer yields at every chance. Returns its sleeps. */
function holdTimers({ clock }) {
    const read = clock.monotonic.bind(clock);
    vi.spyOn(clock, "monotonic").mockImplementation(() => {
        clock.spend(50);
        return read();
    });
    vi.spyOn(clock, "after").mockReturnValue(() => undefined);
    return vi.spyOn(clock, "sleep").mockReturnValue(new Promise(() => {}));
}

/** Whether the work has ended once nothing is in flight. No time passes. */
async function endsWithoutTime(work) {
    let hasEnded = false;
    void work.then(() => (hasEnded = true));
    await world.idle();
    return hasEnded;
}

async function killAndReopen(phone) {
    const files = phone.copyFiles();
    vi.restoreAllMocks();
    await phone.restart(files);
}

describe.each([
    ["a text", () => ann.account.chats.send(bob.chatKey, "Hello")],
    [
        "a file",
        () =>
            ann.account.files.send(bob.chatKey, {
                bytes: new Uint8Array(3_000_000),
                name: "plan.pdf",
            }),
    ],
])("%s that is sent as the app leaves the screen", (_, send) => {
    test("is saved and delivered although it was already waiting for a timer", async () => {
        const before = (await bob.texts(ann)).length;
        const sleeps = holdTimers(ann);
        const sent = send();
        expect(await endsWithoutTime(sent)).toBe(false);
        expect(sleeps).toHaveBeenCalledWith(0);

        ann.client.setForeground(false);
        expect(await endsWithoutTime(sent)).toBe(true);
        expect(await bob.texts(ann)).toHaveLength(before + 1);

        await killAndReopen(ann);
        expect(await ann.texts(bob)).toEqual(await bob.texts(ann));
    });
});

test.each(["before", "after"])(
    "a message shows as sent when the server's answer comes %s the app has left",
    async (when) => {
        bob.setOnline(false);
        holdTimers(ann).mockResolvedValue();
        if (when === "after") ann.client.setForeground(false);
        const message = await ann.account.chats.send(bob.chatKey, "Hello");
        await world.idle();
        ann.client.setForeground(false);
        await world.idle();
        expect((await ann.account.history.get(message)).state).toBe("sent");
    },
);

test("in the background, mail is saved and confirmed with no timer", async () => {
    ann.client.setForeground(false);
    holdTimers(ann);
    await bob.account.chats.send(ann.chatKey, "Are you there?");
    await until(
        async () => (await bob.messages(ann)).at(-1).state === "delivered",
    );
    await killAndReopen(ann);
    expect(await ann.texts(bob)).toContain("Are you there?");
});

test("in the background, a lock ends behind the writes before it, and so does an unlock", async () => {
    ann.client.setForeground(false);
    holdTimers(ann);
    void ann.account.chats.send(bob.chatKey, "Good night");
    expect(await endsWithoutTime(ann.client.lock())).toBe(true);
    expect(await endsWithoutTime(ann.client.unlock(PASSCODE))).toBe(true);
    expect(await ann.texts(bob)).toContain("Good night");
});

test("back in front, long work yields to the screen again", async () => {
    ann.client.setForeground(false);
    ann.client.setForeground(true);
    const sleeps = holdTimers(ann);
    const sent = ann.account.chats.send(bob.chatKey, "Hello");
    expect(await endsWithoutTime(sent)).toBe(false);
    expect(sleeps).toHaveBeenCalledWith(0);
    ann.client.setForeground(false);
});
