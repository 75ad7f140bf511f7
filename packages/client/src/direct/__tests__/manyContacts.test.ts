import { afterEach, beforeEach, expect, test } from "vitest";

import { passTime, World } from "@ecmw/testkit";
import { encode, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import { untilShown } from "../../conversations/__tests__/support.ts";

const CONTACTS = 24;

let ann, friends, world;
beforeEach(async () => {
    world = await World.start();
    ann = await world.newPerson();
    friends = [];
    for (let count = 0; count < CONTACTS; count++) {
        friends.push(await world.newPerson());
        await world.befriend(ann, friends.at(-1));
    }
    await world.settle();
    await ann.account.sync.now();
}, 120_000);
afterEach(() => world.close());

/** Records the kind and size of each envelope that a phone sends from now on. */
function recordSends(phone, sizes = []) {
    const kinds = [];
    phone.link.outgoing = (frame) => {
        if (frame.type !== "send" && frame.type !== "copy") return [frame];
        kinds.push(frame.kind);
        sizes.push(encode(frame).length);
        return [frame];
    };
    return kinds;
}

test("a rename costs one envelope a contact, is never probed for, and gives way to a typed message", async () => {
    const last = friends.at(-1);
    for (const friend of friends.slice(0, -1)) await friend.client.lock();
    const sizes = [];
    const kinds = recordSends(ann, sizes);
    await ann.account.settings.update({ displayName: "Annie" });
    await passTime(HOUR + 10 * MINUTE);
    expect(kinds).toEqual(friends.map(() => "message"));
    expect(Math.max(...sizes)).toBeLessThan(1000);

    // A restored phone has no sessions, so here each profile needs a handshake.
    const restored = await world.newPerson({ phrase: ann.phrase });
    await restored.account.sync.now();
    await ann.client.lock();
    const sends = recordSends(restored);
    const handshakes = () => sends.filter((kind) => kind === "handshake");
    await restored.account.settings.update({ displayName: "Anna" });
    await passTime(SECOND);
    await restored.account.chats.send(last.chatKey, "Typed");
    await untilShown(restored, [], SECOND);
    expect(handshakes().length).toBeLessThan(10);
    await passTime(MINUTE);
    // One more is for her other device.
    expect(handshakes()).toHaveLength(CONTACTS + 1);
    expect(last.account.contacts.nameOf(restored.chatKey)).toBe("Anna");
}, 120_000);
