import { expect, test } from "vitest";

import { passTime, randomBytes, until, untilPasses } from "@ecmw/testkit";
import { gather, post } from "@ecmw/testkit/communities";
import { DAY, MINUTE } from "@ecmw/wire";

import {
    exchange,
    found,
    twoFriends,
    undeliveredOn,
} from "../../../conversations/__tests__/support.ts";
import { UNSENT_AT_BACKUP } from "../backupImport.ts";
import { readParts } from "../file.ts";
import { backupOf, importInto, readerOf, replace } from "./support.ts";

const scene = twoFriends();
const imported = (added, leftOut = 0) => ({ type: "imported", added, leftOut });

test("chats, files and posts that the server has dropped come back on a new phone, once", async () => {
    const { ann, bob, world } = scene;
    const hikers = await gather(bob, [ann]);
    const cooks = await gather(bob, [ann], { name: "Cooks" });
    await post(bob, hikers.general, "Trail at nine", [ann]);
    await post(bob, cooks.general, "Soup", [ann]);
    await exchange(bob, ann, "Hello");
    const bytes = randomBytes(1_200_000);
    const file = await ann.account.files.send(bob.chatKey, {
        bytes,
        name: "map.pdf",
    });
    await world.settle();
    const backup = await backupOf(ann);
    const { lastMadeAt } = ann.account.backups.state;
    expect(lastMadeAt).toBe(ann.clock.now());
    await ann.account.communities.leave(cooks.id);
    await world.advance(32 * DAY);
    await ann.online();

    const next = await replace(world, ann);
    expect(await importInto(next, backup)).toEqual(imported(3, 1));
    expect(await next.texts(bob)).toEqual(["Hello", "map.pdf"]);
    expect(await next.texts(hikers.general)).toEqual(["Trail at nine"]);
    expect(next.account.history.conversation(cooks.general)).toBeUndefined();
    expect(await found(next, "trail")).toEqual(["Trail at nine"]);
    expect(Buffer.from(await next.account.files.read(file)).equals(bytes)).toBe(
        true,
    );
    expect(next.account.backups.state.lastMadeAt).toBe(lastMadeAt);

    const before = next.account.history.conversations();
    expect(await importInto(next, backup)).toEqual(imported(0, 1));
    expect(next.account.history.conversations()).toEqual(before);
});

test("it holds no disappearing message, not even as a preview", async () => {
    const { ann, bob, world } = scene;
    await exchange(bob, ann, "lasting");
    await ann.account.timers.set(bob.chatKey, 3600);
    await world.settle();
    await exchange(ann, bob, "fleeting one");
    await exchange(bob, ann, "fleeting two");
    const keys = { ...ann.account.self, primitives: ann.primitives };
    const backup = await backupOf(ann);
    const parts = await Array.fromAsync(readParts(keys, readerOf(backup)));
    const opened = Buffer.concat(parts.map(({ part }) => part)).toString();
    expect(opened).toContain("lasting");
    expect(opened).not.toContain("fleeting");
    expect(Buffer.concat(backup).toString()).not.toContain("lasting");
});

test("what was deleted or retracted since stays gone, here and after a newer backup", async () => {
    const { ann, bob, world } = scene;
    await exchange(bob, ann, "kept");
    const deleted = await exchange(bob, ann, "deleted");
    const retracted = await exchange(bob, ann, "retracted");
    const older = await backupOf(ann);
    await ann.account.chats.deleteLocally(deleted.received);
    await bob.account.retractions.deleteForEveryone(retracted.sent);
    await world.settle();
    expect(await importInto(ann, older)).toEqual(imported(0));
    expect(await ann.texts(bob)).toEqual(["kept", ""]);

    const newer = await backupOf(ann);
    const next = await replace(world, ann);
    await importInto(next, newer);
    expect(await importInto(next, older)).toEqual(imported(0));
    expect(await next.texts(bob)).toEqual(["kept", ""]);

    const third = await replace(world, next);
    await importInto(third, older);
    await importInto(third, newer);
    expect(await found(third, "retracted")).toEqual([]);
});

test("a conversation that was deleted on the lost phone stays deleted, and what followed comes back", async () => {
    const { ann, bob, world } = scene;
    await exchange(bob, ann, "before");
    const older = await backupOf(ann);
    await ann.account.conversationDeleter.delete(bob.chatKey);
    await exchange(bob, ann, "after");
    const newer = await backupOf(ann);
    const next = await replace(world, ann);
    expect(await importInto(next, older)).toEqual(imported(0));
    await importInto(next, newer);
    expect(await next.texts(bob)).toEqual(["after"]);
});

test("a post that was deleted while the phone was lost stays deleted, however far back its deletion lies", async () => {
    const { ann, bob, world } = scene;
    const { general } = await gather(bob, [ann]);
    const regretted = await post(bob, general, "regretted", [ann]);
    const backup = await backupOf(ann);
    await ann.account.sync.now();
    ann.setOnline(false);
    await bob.account.retractions.deleteForEveryone(regretted);
    for (let index = 0; index < 120; index++)
        await bob.account.chats.send(general, `later ${index}`);
    await untilPasses(
        () => expect(undeliveredOn(bob)).toEqual([]),
        10 * MINUTE,
    );
    const next = await replace(world, ann);
    await importInto(next, backup);
    expect(await found(next, "regretted")).toEqual([]);
});

test("what was unsent shows as failed, and leaves only on Retry", async () => {
    const { ann, bob, world } = scene;
    const { sent } = await exchange(ann, bob, "pay 100");
    await world.settle();
    await ann.account.sync.now();
    ann.setOnline(false);
    await ann.account.edits.save(sent, "pay 10");
    const bytes = new TextEncoder().encode("notes");
    const file = await ann.account.files.send(bob.chatKey, {
        bytes,
        name: "a.txt",
    });
    const backup = await backupOf(ann);

    const next = await replace(world, ann);
    await importInto(next, backup);
    await passTime(MINUTE);
    expect(undeliveredOn(next)).toEqual([
        `edit failed: ${UNSENT_AT_BACKUP}`,
        `message failed: ${UNSENT_AT_BACKUP}`,
    ]);
    expect(await bob.texts(next)).toEqual(["pay 100"]);

    await next.account.chats.retry(sent);
    await next.account.chats.retry(file);
    await until(() => undeliveredOn(next).length === 0);
    expect(await bob.texts(next)).toEqual(["pay 10", "a.txt"]);
    const received = (await bob.messages(next)).find(
        ({ id }) => id === file.id,
    );
    expect(await bob.account.files.read(received)).toEqual(bytes);
});
