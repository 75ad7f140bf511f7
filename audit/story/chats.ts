import assert from "node:assert/strict";

import { reactionKind } from "@ecmw/client/conversations";
import { PASSCODE, until } from "@ecmw/testkit";
import { SECOND } from "@ecmw/wire";

import { arrival, type Scene, UNLIKELY_EMOJI, whileAway } from "./scene.ts";

export async function meet(scene: Scene): Promise<void> {
    const { ana, ben, cleo, mark, settle } = scene;
    const sharing = { shareAddress: true };
    await whileAway(scene, [ben, cleo], async () => {
        for (const friend of [ben, cleo]) {
            await ana.account.contacts.add(friend.chatKey, sharing);
            await ana.account.chats.send(
                friend.chatKey,
                mark("a first message"),
            );
        }
    });
    for (const friend of [ben, cleo])
        await friend.account.contacts.add(ana.chatKey, sharing);
    await ana.account.contacts.setNickname(ben.chatKey, mark("a nickname"));
    await settle();
    assert.equal(ben.account.contacts.nameOf(ana.chatKey), mark("Ana's name"));
}

export async function talk(scene: Scene): Promise<void> {
    const { ana, ben, mark, settle, tablet, witness } = scene;
    const sent = await whileAway(scene, [ben, tablet], () =>
        ana.account.chats.send(ben.chatKey, mark("a message")),
    );
    const received = await arrival(ben, sent);
    await whileAway(scene, [tablet], async () => {
        await ana.account.edits.save(sent, mark("an edit"));
        await ben.account.annotations.set(received, reactionKind, {
            emoji: mark("a reaction", UNLIKELY_EMOJI),
        });
        await ben.account.chats.send(ana.chatKey, {
            body: mark("a reply"),
            replyTo: received,
        });
        await ana.account.drafts.save(ben.chatKey, mark("a draft"), {
            share: true,
        });
    });
    for (const word of [mark("an edit"), mark("a reply")])
        await until(
            async () =>
                !(await tablet.account.history.search(word).next()).done,
        );
    assert((await ana.account.history.search(mark("a search")).next()).done);

    const bensKey = ben.chatKey;
    ben.notifications.length = 0;
    await ben.client.lock();
    // Past the quiet that follows a notification.
    await ben.clock.advance(2 * SECOND);
    await ana.account.chats.send(bensKey, mark("a message to a locked phone"));
    await until(() => ben.notifications.length);
    await witness();
    await ben.client.unlock(PASSCODE);
    await settle();
}

/** The next chapter copies the disks. */
export async function takeBack({
    ana,
    ben,
    mark,
    settle,
}: Scene): Promise<void> {
    const { chats, contacts, drafts, files, retractions } = ben.account;
    const fileOf = (what: string): { bytes: Buffer; name: string } => ({
        bytes: Buffer.alloc(1000, mark(what)),
        name: mark(`the name of ${what}`),
    });
    await drafts.attach(ana.chatKey, {
        ...fileOf("a draft's file"),
        note: "",
        title: mark("a draft's title"),
    });
    const regretted = await files.send(ana.chatKey, fileOf("a deleted file"));
    await arrival(ana, regretted);
    await retractions.deleteForEveryone(regretted);
    await settle();

    // A block replaces the pass.
    for (const isBlocked of [true, false]) {
        await contacts.setBlocked(ana.chatKey, isBlocked);
        await ben.account.sync.now();
    }
    await arrival(
        ana,
        await chats.send(ana.chatKey, mark("a message after a block")),
    );
}

export async function sendFiles(scene: Scene): Promise<void> {
    const { ana, cleo, mark, witness } = scene;
    const filled = (what: string): Buffer => Buffer.alloc(20_000, mark(what));
    const files = [
        { bytes: filled("a file"), name: `${mark("a file's name")}.pdf` },
        {
            bytes: filled("a photo"),
            name: `${mark("a photo's name")}.jpg`,
            photo: { height: 100, width: 100 },
        },
    ];
    for (const file of files) {
        const sent = await cleo.account.files.send(ana.chatKey, file);
        assert(
            file.bytes.equals(
                await ana.account.files.read(await arrival(ana, sent)),
            ),
        );
    }
    await witness();
}

export async function letMessagesDisappear(scene: Scene): Promise<void> {
    const { ana, cleo, mark, settle, witness } = scene;
    const seconds = 300;
    const word = mark("a disappearing message");
    await ana.account.timers.set(cleo.chatKey, seconds);
    await arrival(cleo, await ana.account.chats.send(cleo.chatKey, word));
    await settle();
    await witness();
    await cleo.clock.advance((seconds + 1) * SECOND);
    await until(async () => !(await cleo.texts(ana)).includes(word));
}
