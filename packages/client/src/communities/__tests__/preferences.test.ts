import { describe, expect, it } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import { channelOf, gather, removeFrom } from "@ecmw/testkit/communities";
import { DAY, MINUTE } from "@ecmw/wire";

import { preferenceRecords } from "../state/preferences.ts";
import { controlRecords } from "../state/records.ts";
import { detailOf, eventually, hikers, namesIn } from "./support.ts";

const scene = hikers();

async function secondDevice(phone) {
    await phone.account.sync.now();
    const tablet = await scene.world.newPerson({ phrase: phone.phrase });
    await channelOf(tablet, scene.id);
    return tablet;
}

it("keeps the rules in one record, for good, and asks each member once to read them", async () => {
    const { world, olga, ann, bob, id } = scene;
    const { communities, db } = olga.account;
    const rules = `1. Be kind\n\n2. ${"🥾".repeat(1985)}`;
    await expect(communities.edit(id, { rules: `${rules}!!` })).rejects.toThrow(
        "2,000 characters",
    );
    await communities.edit(id, { rules });
    await communities.edit(id, { name: "Walkers", rules });
    await communities.addChannel(id, { name: "maps" });
    await removeFrom(olga, id, bob);
    const records = await db.list(controlRecords, { scope: id });
    expect(
        records.filter(({ signed }) => signed.body.length > 4000),
    ).toHaveLength(1);
    expect(detailOf(olga, id).mustReadRules).toBe(false);

    await world.advance(33 * DAY);
    await ann.online();
    const tablet = await secondDevice(ann);
    expect(detailOf(tablet, id)).toMatchObject({ mustReadRules: true, rules });
    await tablet.account.communityPreferences.markRulesRead(id);
    await eventually(() => detailOf(ann, id).mustReadRules, false);

    await communities.edit(id, { rules: " \n" });
    await eventually(() => detailOf(ann, id).rules, "");
});

describe("a name for one community", () => {
    it("outlasts a rename of the account, leaves other communities alone, and can be dropped", async () => {
        const { olga, ann, id } = scene;
        const cooks = await gather(olga, [ann], { name: "Cooks" });
        const { communityPreferences, settings } = ann.account;
        await communityPreferences.setOwnName(id, " Marmot ");
        await settings.update({ displayName: "Anna" });
        await eventually(() => namesIn(olga, cooks.id), ["Anna", "Olga"]);
        await eventually(() => namesIn(olga, id), ["Bob", "Marmot", "Olga"]);
        await communityPreferences.setOwnName(id, "");
        await eventually(() => namesIn(olga, id), ["Anna", "Bob", "Olga"]);
    });

    it("is not overwritten by a device that has yet to hear of it", async () => {
        const { olga, ann, id } = scene;
        const tablet = await secondDevice(ann);
        tablet.setOnline(false);
        await tablet.account.settings.update({ displayName: "Anna" });
        await ann.account.communityPreferences.setOwnName(id, "Marmot");
        await ann.account.sync.now();
        await eventually(() => namesIn(olga, id), ["Bob", "Marmot", "Olga"]);

        const sent = [];
        tablet.link.intercept = async (request, forward) => {
            if (request.url.includes("/sync")) await tablet.clock.sleep(2000);
            if (request.url.includes("/communities")) sent.push(request.url);
            return forward(request);
        };
        tablet.setOnline(true);
        await passTime(MINUTE);
        expect(detailOf(tablet, id).ownName).toBe("Marmot");
        expect(sent).toEqual([]);
    });

    it("goes with the join if it is set first, and is erased on leaving", async () => {
        const { world, olga, id, link } = scene;
        const cem = await world.newPerson({ name: "Cem" });
        const { communities, communityPreferences, db } = cem.account;
        await communityPreferences.setOwnName(id, "Ibex");
        await communities.join(link);
        await eventually(
            () => namesIn(olga, id),
            ["Ann", "Bob", "Ibex", "Olga"],
        );
        await communities.leave(id);
        await until(() => db.all(preferenceRecords).length === 0);
    });
});
