import { describe, expect, it } from "vitest";

import { passTime, until } from "@ecmw/testkit";
import {
    allMembers,
    appoint,
    channelOf,
    post,
} from "@ecmw/testkit/communities";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import { splitProfile } from "../controlLog/profile.ts";
import { memberKeyOf } from "./moderationSupport.ts";
import { numbered, sendAll, sendStateOf } from "./paceSupport.ts";
import {
    askAs,
    credentialsOf,
    detailOf,
    eventually,
    hikers,
    reconnect,
    stateOf,
} from "./support.ts";

const scene = hikers(() => ({ rateScale: 1 }));

async function isNewTo(reader, member) {
    const members = await allMembers(reader, scene.id);
    return members.find(({ key }) => key === memberKeyOf(member, scene.id))
        .isNew;
}

async function storedEndOf(member) {
    const { ann, id } = scene;
    await allMembers(ann, id);
    const keys = [credentialsOf(member, id).keys.signing.publicKey];
    return (await askAs(ann, id, "lookup", { keys })).body[0].newUntil;
}

describe("a member's first day", () => {
    it("allows five posts and then one in 30 s, across channels and rejoining", async () => {
        const { olga, ann, bob, id, link, general } = scene;
        await olga.account.communities.addChannel(id, { name: "gear" });
        const gear = await channelOf(bob, id, "gear");
        await sendAll(bob, general, numbered(6));
        await passTime(25 * SECOND);
        expect(await ann.texts(general)).toEqual(numbered(5));
        await passTime(10 * SECOND);
        expect(await ann.texts(general)).toEqual(numbered(6));

        await bob.account.communities.leave(id);
        await until(() => !detailOf(bob, id));
        await bob.account.communities.join(link);
        await channelOf(bob, id, "gear");
        const next = await bob.account.chats.send(gear, "Again");
        await passTime(5 * SECOND);
        expect(await sendStateOf(bob, next)).toBe("queued");
        await passTime(30 * SECOND);
        expect(await ann.texts(gear)).toEqual(["Again"]);
    });

    it("shows to readers, ends after a day, and then the server forgets it", async () => {
        const { world, olga, ann, bob, general } = scene;
        expect(await isNewTo(ann, bob)).toBe(true);
        expect(await isNewTo(ann, olga)).toBe(false);
        expect(await storedEndOf(bob)).toBe(
            Math.ceil((world.now() + DAY) / HOUR),
        );

        await world.advance(DAY + HOUR + 5 * MINUTE);
        await Promise.all(world.phones.map(reconnect));
        expect(await isNewTo(ann, bob)).toBe(false);
        expect(await storedEndOf(bob)).toBeUndefined();
        await sendAll(bob, general, numbered(8));
        await passTime(5 * SECOND);
        expect(await ann.texts(general)).toEqual(numbered(8));
    });

    it("is not a moderator's, and ends when the owner turns it off", async () => {
        const { olga, ann, bob, id, general } = scene;
        await appoint(olga, id, ann);
        await sendAll(ann, general, numbered(8));
        await sendAll(bob, general, numbered(8));
        await passTime(5 * SECOND);
        expect(await olga.texts(general)).toHaveLength(13);
        expect(await isNewTo(olga, ann)).toBe(false);

        await olga.account.communities.edit(id, { slowsFirstDay: false });
        await passTime(5 * SECOND);
        expect(await olga.texts(general)).toHaveLength(16);
        expect(await isNewTo(olga, bob)).toBe(false);

        await olga.account.communities.edit(id, { name: "Walkers" });
        await post(olga, general, "Renamed", [bob]);
        await eventually(() => detailOf(bob, id).slowsFirstDay, false);
    });

    it("is never on in a group's layout", () => {
        const state = stateOf(scene.olga, scene.id);
        expect(splitProfile(state).layout).not.toHaveProperty("skipsFirstDay");
        expect(
            splitProfile({ ...state, isGroup: true }).layout.skipsFirstDay,
        ).toBe(true);
    });
});
