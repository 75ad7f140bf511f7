import { expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { HOUR, MINUTE } from "@ecmw/wire";

import {
    partsOnServer,
    sendTwoParts,
    untilNoParts,
} from "../../conversations/__tests__/fileSupport.ts";
import { hikers, reconnect } from "./support.ts";

const scene = hikers();

it("the author's app deletes the file of a post that a moderator deleted", async () => {
    const { olga, bob, general } = scene;
    const sent = await sendTwoParts(bob, general);
    await until(() => olga.account.history.get(sent));
    bob.setOnline(false);
    await olga.account.moderation.deletePost(sent);
    expect(await partsOnServer(olga, sent)).toBe(2);
    bob.setOnline(true);
    await untilNoParts(olga, sent);
});

it("a disappearing post's file stays until the next hour, and goes with its author away", async () => {
    const { world, olga, ann, general } = scene;
    await world.advance(HOUR - (world.now() % HOUR) + MINUTE);
    await Promise.all(world.phones.map(reconnect));
    await olga.account.timers.set(general, 30);
    let isTold = false;
    olga.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        isTold ||= request.url.endsWith("/blobs/delete");
        return reply;
    };
    const sent = await sendTwoParts(olga, general);
    await until(() => isTold);
    olga.setOnline(false);
    await world.advance(50 * MINUTE);
    expect(await partsOnServer(ann, sent)).toBe(2);
    await world.advance(10 * MINUTE);
    expect(await partsOnServer(ann, sent)).toBe(0);
});
