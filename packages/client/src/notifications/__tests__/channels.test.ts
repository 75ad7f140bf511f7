import { expect, test } from "vitest";

import { PASSCODE, passTime } from "@ecmw/testkit";
import {
    appoint,
    channelOf,
    post,
    removeFrom,
} from "@ecmw/testkit/communities";
import { SECOND } from "@ecmw/wire";

import {
    contentOf,
    craftPost,
    credentialsOf,
    hikers,
    stateOf,
} from "../../communities/__tests__/support.ts";
import { RingTags } from "../../communities/index.ts";
import { reactionKind } from "../../conversations/index.ts";
import { framesTo, kill, reconnect, rungBy } from "./support.ts";

const scene = hikers();

/** Whether each post rang Bob's phone. */
async function ringsFor(author, ...texts) {
    const rang = [];
    for (const text of texts)
        rang.push(
            (await rungBy(scene.bob, () => post(author, scene.general, text)))
                .length > 0,
        );
    return rang;
}

test("a killed app rings once for a post that it has not shown, and the tap leads to the channel", async () => {
    const { ann, bob, general } = scene;
    await post(ann, general, "Shown", [bob]);
    await passTime(2 * SECOND);
    expect(await rungBy(bob, () => kill(bob))).toEqual([]);

    const frames = framesTo(bob);
    const [target] = await rungBy(bob, () => post(ann, general, "Live"));
    expect(frames).toEqual(["community.rings"]);
    bob.setOnline(false);
    await post(ann, general, "Missed");
    expect(await rungBy(bob, () => bob.setOnline(true))).toEqual([target]);
    const again = await rungBy(
        bob,
        () => reconnect(bob),
        () => kill(bob),
        () => bob.client.unlock(PASSCODE),
    );
    expect(again).toEqual([]);
    expect(bob.account.notifications.conversationOf(target)).toBe(general);
    expect(await ringsFor(ann, "Unlocked")).toEqual([true]);
});

test("reactions, edits and one's own posts ring neither at once nor after a reconnect", async () => {
    const { world, ann, bob, general, id } = scene;
    await bob.account.sync.now();
    const tablet = await world.newPerson({ phrase: bob.phrase });
    await channelOf(tablet, id);
    const message = await post(ann, general, "Hello", [bob]);
    await bob.client.lock();
    const rung = await rungBy(
        bob,
        () => post(tablet, general, "From the tablet"),
        () =>
            ann.account.annotations.set(message, reactionKind, { emoji: "👍" }),
        () => ann.account.edits.save(message, "Hello!"),
        () => reconnect(bob),
    );
    expect(rung).toEqual([]);
});

test("a locked app follows the channel's level, and only the staff can mention everyone", async () => {
    const { olga, ann, bob, general, id } = scene;
    await bob.account.notificationLevels.set(general, "mentions");
    await bob.client.lock();
    expect(
        await ringsFor(ann, "Hello", "@Olga", "@everyone", "Hi @Bob"),
    ).toEqual([false, false, false, true]);
    expect(await ringsFor(olga, "@everyone")).toEqual([true]);

    await bob.client.unlock(PASSCODE);
    await appoint(olga, id, ann);
    await rungBy(bob, () => bob.client.lock());
    expect(await ringsFor(ann, "@everyone")).toEqual([true]);

    await bob.client.unlock(PASSCODE);
    await bob.account.notificationLevels.set(general, "none");
    await rungBy(bob, () => bob.client.lock());
    const frames = framesTo(bob);
    expect(await ringsFor(ann, "@Bob")).toEqual([false]);
    expect(frames).toEqual([]);
});

test("it rings through a new channel and a rotation, and a removed member hears nothing", async () => {
    const { olga, ann, bob, id } = scene;
    const annKey = { chatKey: ann.chatKey };
    await passTime(SECOND);
    for (const phone of [ann, bob]) await phone.client.lock();
    await olga.account.communities.addChannel(id, { name: "maps" });
    const maps = await channelOf(olga, id, "maps");
    const [target] = await rungBy(bob, () => post(olga, maps, "New here"));
    await removeFrom(olga, id, annKey);
    const frames = framesTo(ann);
    expect(await ringsFor(olga, "One", "Two")).toEqual([true, true]);
    await rungBy(ann, () => reconnect(ann));
    expect(frames).not.toContain("community.rings");
    expect(ann.notifications).toHaveLength(1);

    await bob.client.unlock(PASSCODE);
    await channelOf(bob, id, "maps");
    expect(bob.account.notifications.conversationOf(target)).toBe(maps);
});

test("after a rotation, a channel that is set to mentions rings for the first post that mentions anyone", async () => {
    const { olga, ann, bob, general, id } = scene;
    await bob.account.notificationLevels.set(general, "mentions");
    await bob.client.lock();
    await removeFrom(olga, id, ann);
    expect(await ringsFor(olga, "Hello", "@Bob", "@Olga")).toEqual([
        false,
        true,
        false,
    ]);
});

test("a blocked member does not ring, not even with a changed app that names someone else", async () => {
    const { olga, ann, bob, general, id } = scene;
    await bob.account.contacts.setBlocked(ann.chatKey, true);
    await bob.client.lock();
    expect(await ringsFor(ann, "Never seen before")).toEqual([false]);

    await bob.client.unlock(PASSCODE);
    await rungBy(bob, () => bob.client.lock());
    const state = stateOf(ann, id);
    const [own, owner] = [credentialsOf(ann, id), credentialsOf(olga, id)];
    const publish =
        (credentials, fields = {}) =>
        () => {
            const content = contentOf("Forged");
            const ring = new RingTags(credentials, state).of(content);
            const { controlLog } =
                ann.account.communities.parts.registry.get(id);
            return controlLog.ask("publish", () => ({
                posts: [
                    { ...craftPost(ann, general, content), ...ring, ...fields },
                ],
            }));
        };
    const forged = await rungBy(
        bob,
        publish({ ...own, self: owner.self }),
        publish(owner),
    );
    expect(forged).toEqual([]);
    expect(await ringsFor(olga, "Hello")).toEqual([true]);
});
