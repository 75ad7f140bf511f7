import { expect, it } from "vitest";

import { post, removeFrom } from "@ecmw/testkit/communities";

import { postRulesOf } from "../state/communityState.ts";
import { memberships } from "../state/records.ts";
import { changedApp } from "./changedApp.ts";
import {
    askAs,
    detailOf,
    eventually,
    hikers,
    namesIn,
    stateOf,
} from "./support.ts";

const scene = hikers();

it("does not let a leaver back in by their roster proof", async () => {
    const { olga, ann, bob, id } = scene;
    await removeFrom(olga, id, bob);
    await eventually(() => stateOf(ann, id).epoch, 1);
    await olga.relaunch();
    const state = stateOf(ann, id);
    const { proof } = ann.account.db.peek(memberships, id);
    const { leave, requests } = changedApp(ann, id, id);
    await leave();
    await expect(
        requests.join(state, postRulesOf(state), { admission: null, proof }),
    ).rejects.toMatchObject({ code: "not_member" });
});

it("lands a removal although someone leaves before each try, and keeps every leave", async () => {
    const { world, olga, ann, bob, id, link, general } = scene;
    const cem = await world.newPerson();
    const leavers = [..."abcdef"].map((salt) => changedApp(cem, id, salt));
    for (const { join } of leavers) await join(link);
    await eventually(() => detailOf(olga, id).memberCount, 9);
    let tries = 0;
    olga.link.intercept = async (request, forward) => {
        if (request.method !== "DELETE") return forward(request);
        await leavers[tries++].leave();
        return forward(request);
    };
    await removeFrom(olga, id, bob);
    expect(tries).toBe(1);

    // The leaver had a wrap in that rotation, so another follows.
    await eventually(() => stateOf(ann, id).epoch, 2);
    await eventually(() => detailOf(ann, id).memberCount, 7);
    await post(ann, general, "Quiet again", [olga]);
});

it("lands a removal although people join and leave before each try", async () => {
    const { world, olga, bob, id, link } = scene;
    const cem = await world.newPerson();
    // Without retries, so that a join which meets the hold is over at once.
    cem.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        return reply.status === 429 ? { ...reply, status: 403 } : reply;
    };
    const joins = [];
    olga.link.intercept = async (request, forward) => {
        if (request.method !== "DELETE") return forward(request);
        await changedApp(cem, id, `salt ${joins.length - 1}`).leave();
        joins.push(
            await changedApp(cem, id, `salt ${joins.length}`)
                .join(link)
                .then(
                    () => "joined",
                    ({ code }) => code,
                ),
        );
        return forward(request);
    };
    await removeFrom(olga, id, bob);
    expect(joins).toEqual(["joined", "community_busy"]);
    await eventually(() => namesIn(olga, id), ["Ann", "Olga"]);
});

it("pauses a card change during a hold, and sends it afterwards", async () => {
    const { olga, ann, id } = scene;
    const statuses = [];
    ann.link.intercept = async (request, forward) => {
        const reply = await forward(request);
        if (request.url.endsWith("/card")) statuses.push(reply.status);
        return reply;
    };
    await askAs(olga, id, "hold", {});
    await ann.account.settings.update({ displayName: "Anna" });
    await eventually(() => namesIn(olga, id), ["Anna", "Bob", "Olga"]);
    expect(statuses[0]).toBe(429);
});
