import { afterEach, beforeEach, expect } from "vitest";

import { randomUuid, until, untilPasses, World } from "@ecmw/testkit";

import { definedCollections } from "../../core/database/index.ts";
import { compareMessages, undelivered } from "../index.ts";

/** A real server, and two people who have added each other. */
export function twoFriends(serverOptions = {}) {
    const scene = {};
    beforeEach(async () => {
        scene.world = await World.start(serverOptions);
        scene.ann = await scene.world.newPerson({ name: "Ann" });
        scene.bob = await scene.world.newPerson({ name: "Bob" });
        await scene.world.befriend(scene.ann, scene.bob);
        await scene.world.settle();
    });
    afterEach(() => scene.world.close());
    return scene;
}

/** Sends a text, and gives it as each side has it. */
export async function exchange(from, to, draft) {
    const sent = await from.account.chats.send(to.chatKey, draft);
    const ref = { ...sent, conversationId: from.chatKey };
    const received = await until(() => to.account.history.get(ref));
    return { received, sent };
}

export async function found(phone, query) {
    const results = await Array.fromAsync(phone.account.history.search(query));
    return results.map(({ body }) => body);
}

/** The collections that hold this text, for someone who has the database's key. */
export async function collectionsHolding(phone, text) {
    const { db } = phone.account;
    const holders = [];
    for (const collection of definedCollections()) {
        const scopes = [
            "",
            ...phone.account.history.conversations().map(({ id }) => id),
        ];
        for (const scope of scopes) {
            const dump = JSON.stringify(
                await db.list(collection, { scope }),
                (_, value) =>
                    value instanceof Uint8Array
                        ? Buffer.from(value).toString()
                        : value,
            );
            if (dump.toLowerCase().includes(text))
                holders.push(collection.name);
        }
    }
    return holders;
}

/** Gives a phone content as a changed app could send it. Resolves to whether it is taken. */
export function arrive(phone, senderKey, conversationId, fields) {
    const content = {
        id: randomUuid(),
        sentAt: 1,
        body: null,
        data: null,
        ...fields,
    };
    const { chats, db } = phone.account;
    return db.transact((tx) =>
        chats.receive(tx, { content, conversationId, senderKey }),
    );
}

export const control = (kind, clock, data) => ({
    kind,
    clock,
    data: JSON.stringify(data),
});

/** What a phone shows as not having reached the others, such as "edit queued" or "message failed: why". */
export function undeliveredOn(phone) {
    return phone.account.db
        .all(undelivered)
        .sort(compareMessages)
        .map(({ change, failure, state }) =>
            [`${change?.content.kind ?? "message"} ${state}`, failure]
                .filter(Boolean)
                .join(": "),
        );
}

export function untilShown(phone, states, within?) {
    return untilPasses(
        () => expect(undeliveredOn(phone)).toEqual(states),
        within,
    );
}

/** A second device, which the first already knows of. */
export async function tabletOf(world, phone) {
    await phone.account.sync.now();
    const tablet = await world.newPerson({ phrase: phone.phrase });
    await tablet.account.sync.now();
    await until(() => phone.account.enrolment.devices.length === 2);
    return tablet;
}
