import { afterEach, beforeEach, expect, test } from "vitest";

import {
    PASSCODE,
    passTime,
    type Phone,
    until,
    whileTimePasses,
    World,
} from "@ecmw/testkit";
import { HOUR, MINUTE, SECOND } from "@ecmw/wire";

import {
    profiles,
    receiptedProfiles,
    sentProfiles,
} from "../../contacts/index.ts";
import { reactionKind } from "../../conversations/index.ts";
import { extract, framesTo, kill, reconnect, rungBy } from "./support.ts";

let world: World;
let ann: Phone;
let bob: Phone;
let bobKey: string;

beforeEach(async () => {
    world = await World.start();
    [ann, bob] = [await world.newPerson(), await world.newPerson()];
    await world.befriend(ann, bob);
    await world.settle();
    await passTime(3 * SECOND);
    bobKey = bob.chatKey;
});
afterEach(() => world.close());

const say = (text = "Hello", from = ann) =>
    from.account.chats.send(bobKey, text);

test("a killed app rings before any unlock, once, and the tap leads to the chat", async () => {
    await kill(bob);
    expect(bob.client.isListening).toBe(true);
    const [target, ...more] = await rungBy(bob, say);
    expect(more).toEqual([]);
    expect(bob.notifications).toEqual(["New message"]);

    const frames = framesTo(bob);
    const again = await rungBy(
        bob,
        () => reconnect(bob),
        () => kill(bob),
        () => whileTimePasses(bob.client.checkForNews()),
    );
    expect(again).toEqual([]);
    expect(frames).toContain("caught_up");
    expect(frames).not.toContain("waiting");

    // The sender's probe starts a new session, and repeats the message on it.
    await world.advance(HOUR + 5 * MINUTE);
    expect(
        await rungBy(bob, () => until(() => frames.includes("waiting"))),
    ).toEqual([]);
    expect(bob.notifications).toHaveLength(1);
    expect(await rungBy(bob, () => say("On the new session"))).toEqual([
        target,
    ]);

    expect(await rungBy(bob, () => bob.client.unlock(PASSCODE))).toEqual([]);
    expect(bob.account.notifications.conversationOf(target)).toBe(ann.chatKey);
    expect(await bob.texts(ann)).toEqual(["Hello", "On the new session"]);
    expect(await rungBy(bob, say)).toEqual([target]);
});

test("what the unlocked app has shown does not ring again, though its confirmation was lost", async () => {
    bob.link.outgoing = (frame) => (frame.type === "confirm" ? [] : [frame]);
    expect(await rungBy(bob, say)).toHaveLength(1);
    const frames = framesTo(bob);
    expect(await rungBy(bob, () => kill(bob))).toEqual([]);
    expect(frames).toContain("waiting");
});

test("reactions, edits, own messages, strangers, muted chats and blocked people do not ring, and an invite does", async () => {
    const [muted, blocked, stranger] = [
        await world.newPerson(),
        await world.newPerson(),
        await world.newPerson(),
    ];
    for (const each of [muted, blocked]) await world.befriend(each, bob);
    const tablet = await world.newPerson({ phrase: bob.phrase });
    const message = await say();
    await passTime(3 * SECOND);
    await bob.account.mutes.set(muted.chatKey, true);
    await bob.account.contacts.setBlocked(blocked.chatKey, true);
    await bob.client.lock();
    await stranger.account.contacts.add(bobKey, { shareAddress: false });

    const rung = await rungBy(
        bob,
        () =>
            ann.account.annotations.set(message, reactionKind, { emoji: "👍" }),
        () => ann.account.edits.save(message, "Hello!"),
        () => tablet.account.chats.send(ann.chatKey, "From the tablet"),
        ...[muted, blocked, stranger].map((from) => () => say("Hello", from)),
    );
    expect(rung).toEqual([]);
    expect(
        await rungBy(bob, () => ann.account.groups.create("Us", [bobKey])),
    ).toEqual([undefined]);
});

test("after an upgrade, a contact who receipted a profile with no ring key rings by their session, and is sent the key once", async () => {
    // With a later clock, or the sync would bring back the records that these replace.
    const clock = bob.account.db.peek(sentProfiles, ann.chatKey).clock + 1;
    await ann.account.db.transact((tx) => {
        const { ringKey, ...old } = tx.peek(profiles, bobKey);
        tx.put(profiles, { ...old, clock });
    });
    bob.setOnline(false);
    await bob.account.db.transact((tx) => {
        const { digest, publicKey } = tx.peek(sentProfiles, ann.chatKey);
        tx.put(sentProfiles, { clock, digest, publicKey });
        tx.put(receiptedProfiles, { clock, publicKey });
    });
    await bob.client.lock();
    bob.setOnline(true);
    expect(await rungBy(bob, say)).toHaveLength(1);
    expect(ann.account.db.peek(profiles, bobKey).ringKey).toBeUndefined();

    async function unlockAndLock() {
        await bob.client.unlock(PASSCODE);
        await passTime(MINUTE);
        await bob.client.lock();
        return ann.account.db.peek(profiles, bobKey);
    }
    const profile = await unlockAndLock();
    expect(profile.ringKey).toBeDefined();
    expect((await extract(bob)).keys.contacts).toMatchObject([{ tagKeys: [] }]);
    expect(await rungBy(bob, say)).toHaveLength(1);
    expect(await unlockAndLock()).toEqual(profile);
});

test("a background check rings for what came meanwhile, and ends at once when it has caught up or is offline", async () => {
    await bob.client.lock();
    bob.client.setForeground(false);
    bob.setOnline(false);
    await say();
    await passTime(HOUR / 4);
    async function check(): Promise<number> {
        const startedAt = world.now();
        await whileTimePasses(bob.client.checkForNews());
        return world.now() - startedAt;
    }
    expect(await check()).toBeLessThan(SECOND);
    expect(bob.notifications).toEqual([]);
    bob.link.setOnline(true);
    expect(await check()).toBeLessThan(SECOND);
    expect(bob.notifications).toHaveLength(1);

    // A connection that died while the app was suspended.
    await passTime(3 * SECOND);
    bob.link.incoming = bob.link.outgoing = () => [];
    await say();
    await passTime(SECOND);
    bob.link.incoming = null;
    bob.link.outgoing = (frame) => (frame.type === "ping" ? [] : [frame]);
    expect(await check()).toBeLessThan(15 * SECOND);
    expect(bob.notifications).toHaveLength(2);

    bob.link.outgoing = null;
    await bob.client.unlock(PASSCODE);
    expect(await check()).toBeLessThan(SECOND);
    expect(await bob.texts(ann)).toHaveLength(2);
});
