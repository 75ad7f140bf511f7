import { afterEach, beforeEach } from "vitest";

import { until, World } from "@ecmw/testkit";

import { definedCollections } from "../../core/database/index.ts";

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
