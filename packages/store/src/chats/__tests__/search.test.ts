import { expect, onTestFinished, test } from "vitest";

import { until, World } from "@ecmw/testkit";

import { createStore } from "../../index.ts";
import { watchSearch } from "../index.ts";

test("search leaves out a blocked stranger, except within their own chat", async () => {
    const world = await World.start();
    onTestFinished(() => world.close());
    const [ann, stranger] = [await world.newPerson(), await world.newPerson()];
    await stranger.account.contacts.add(ann.chatKey, { shareAddress: false });
    await stranger.account.chats.send(ann.chatKey, "Free coins");
    await until(async () => (await ann.texts(stranger)).length);
    const store = createStore(ann.client);
    async function hits(within) {
        let result;
        const stop = store.dispatch(
            watchSearch(
                { limit: 9, query: "coins", within },
                (found) => (result = found),
            ),
        );
        await until(() => result);
        stop();
        return result.hits.length;
    }

    expect(await hits()).toBe(1);
    await ann.account.contacts.setBlocked(stranger.chatKey, true);
    expect([await hits(), await hits(stranger.chatKey)]).toEqual([0, 1]);
});
