import { afterEach, beforeEach, test } from "vitest";

import { until, World } from "@ecmw/testkit";
import { gather, post } from "@ecmw/testkit/communities";

import { createStore } from "../../index.ts";
import { watchTimeline } from "../index.ts";

let world;
beforeEach(async () => {
    world = await World.start();
});
afterEach(() => world.close());

test("a new name reaches an open channel, with no new post", async () => {
    const [olga, ann, bob] = await Promise.all(
        ["Olga", "Ann", "Bob"].map((name) => world.newPerson({ name })),
    );
    const { general } = await gather(olga, [ann, bob]);
    await post(bob, general, "Hello", [ann]);
    const store = createStore(ann.client);
    await store.dispatch(watchTimeline("screen", general)).open();
    const shown = () =>
        store.getState().chats.timelines.screen?.names[bob.chatKey];
    await until(() => shown() === "Bob");

    for (const displayName of ["Robert", "Bobby"]) {
        await bob.account.settings.update({ displayName });
        await until(() => shown() === displayName);
    }
});
