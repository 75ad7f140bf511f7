import { expect, test, vi } from "vitest";

import { digest, uint32 } from "@ecmw/crypto";
import { PASSCODE, randomBytes, saveBackup, until } from "@ecmw/testkit";
import { encode } from "@ecmw/wire";

import {
    exchange,
    twoFriends,
} from "../../../conversations/__tests__/support.ts";
import { beginFile } from "../file.ts";
import { backupOf, importInto, newFile, readerOf, replace } from "./support.ts";

const scene = twoFriends();

/** Ann's backup: the header, the manifest, her messages, and three parts of a file. */
async function annsBackup() {
    const { ann, bob, world } = scene;
    await exchange(bob, ann, "Hello");
    const bytes = randomBytes(1_500_000);
    const file = await ann.account.files.send(bob.chatKey, {
        bytes,
        name: "a.bin",
    });
    await world.settle();
    return { bytes, file, pieces: await backupOf(ann) };
}

function flipped(bytes, at) {
    return bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));
}

test("a cut, damaged, foreign or newer file is refused with its cause, and changes nothing", async () => {
    const { ann, bob, world } = scene;
    const { pieces } = await annsBackup();
    expect(pieces).toHaveLength(6);
    const [header, manifest, texts, one, two, last] = pieces;
    const other = await backupOf(ann);

    const fields = Buffer.from(header.subarray(0, -16));
    fields.set(uint32(2), 8);
    const checksum = digest(ann.primitives, "backup header", fields);
    const newerRecord = newFile();
    const keys = { ...ann.account.self, primitives: ann.primitives };
    const write = await beginFile(keys, newerRecord);
    const message = { version: 99, item: {} };
    const records = [{ type: "message", message, read: true }];
    await write(encode({ type: "history", records }), true);

    const cases = [
        ["cut short", []],
        ["cut short", [header.subarray(0, 30)]],
        ["cut short", pieces.slice(0, -1)],
        ["cut short", pieces.with(-1, last.subarray(0, -1))],
        ["damaged", [header, manifest, texts, two, one, last]],
        ["damaged", [header, manifest, texts, one, one, two, last]],
        ["damaged", [header, manifest, texts, two, last]],
        ["damaged", [...pieces, last]],
        ["damaged", pieces.with(3, other[3])],
        ["damaged", pieces.with(-1, flipped(last, 0))],
        ["damaged", pieces.with(-1, flipped(last, 5000))],
        ...[11, 20, 50, 70].map((at) => [
            "damaged",
            pieces.with(0, flipped(header, at)),
        ]),
        ["another identity", await backupOf(bob)],
        ["not a backup", [Buffer.from("%PDF-1.7")]],
        ["newer version", [fields, checksum.subarray(0, 16), manifest]],
        ["newer version", newerRecord.pieces],
    ];
    const next = await replace(world, ann);
    await world.settle();
    await next.account.sync.now();
    next.setOnline(false);
    const before = next.sqlite.serialize();
    for (const [cause, file] of cases)
        expect(await importInto(next, file)).toEqual({
            type: "refused",
            reason: expect.stringContaining(cause),
        });
    expect(next.sqlite.serialize().equals(before)).toBe(true);
    expect(next.account.backups.state.lastMadeAt).toBeNull();
});

test("saving takes the passcode", async () => {
    const createFile = vi.fn();
    await expect(
        scene.ann.account.backups.save("000001", createFile),
    ).rejects.toThrow(/passcode/i);
    expect(createFile).not.toHaveBeenCalled();
});

test.each([
    ["You cancelled it.", (phone) => phone.account.backups.cancel()],
    ["No space left", () => Promise.reject(new Error("No space left"))],
    [
        "The app was locked or closed before it finished.",
        (phone) => phone.client.lock(),
    ],
])(
    "a save that ends half-way leaves no file and no date: %s",
    async (reason, interrupt) => {
        const { ann } = scene;
        await annsBackup();
        const { lastMadeAt } = ann.account.backups.state;
        await ann.clock.advance(1000);
        const file = newFile((count) => count === 3 && interrupt(ann));
        await ann.account.backups.save(PASSCODE, async () => file);
        await until(() => file.state !== "open");
        expect(file.state).toBe("deleted");
        await ann.restart();
        expect(ann.account.backups.state).toEqual({
            lastMadeAt,
            outcome: { type: "unfinished", action: "save", reason },
            progress: null,
        });
    },
);

test("one file at a time", async () => {
    const { ann } = scene;
    const { promise, resolve } = Promise.withResolvers();
    const saving = saveBackup(
        ann,
        newFile(() => promise),
    );
    await until(() => ann.account.backups.state.progress);
    expect(() => ann.account.backups.import(readerOf([]))).toThrow(
        "Another backup",
    );
    resolve();
    expect(await saving).toMatchObject({ type: "saved" });
});

test("an import that a lock or a full disk ends says so, and the next one completes it", async () => {
    const { ann, bob, world } = scene;
    const { bytes, file, pieces } = await annsBackup();
    const next = await replace(world, ann);
    await world.settle();
    const unfinished = (reason) => ({
        type: "unfinished",
        action: "import",
        reason: expect.stringContaining(reason),
    });

    const { backups } = next.account;
    backups.import(
        readerOf(
            pieces,
            () =>
                backups.state.progress.stage === "merging" &&
                next.client.lock(),
        ),
    );
    await until(() => !backups.state.progress);
    await next.client.unlock(PASSCODE);
    expect(next.account.backups.state.outcome).toEqual(unfinished("locked"));
    await next.online();

    const pages = next.sqlite.pragma("page_count", { simple: true });
    next.sqlite.pragma(`max_page_count = ${pages + 200}`);
    expect(await importInto(next, pieces)).toEqual(unfinished("is full"));
    expect(next.account.backups.state.lastMadeAt).toBeNull();

    next.sqlite.pragma("max_page_count = 1000000");
    next.setOnline(false);
    expect(await importInto(next, pieces)).toMatchObject({ type: "imported" });
    expect(await next.texts(bob)).toEqual(["Hello", "a.bin"]);
    expect(Buffer.from(await next.account.files.read(file)).equals(bytes)).toBe(
        true,
    );
});

test("a restored phone that has never synced asks for the server first", async () => {
    const { ann, world } = scene;
    const backup = await backupOf(ann);
    const next = await world.newPhone();
    next.link.setOnline(false);
    await next.setUp(ann.phrase);
    expect(await importInto(next, backup)).toEqual({
        type: "refused",
        reason: expect.stringContaining("reach the server once"),
    });
});
