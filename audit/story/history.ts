import assert from "node:assert/strict";
import { appendFile, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { importBackup, PASSCODE, saveBackup, until } from "@ecmw/testkit";

import type { Scene } from "./scene.ts";

/** The file lies beside the phones' databases, and so is searched like them. The next chapter copies the disks. */
export async function backUp({ ana, tablet }: Scene): Promise<void> {
    const name = "Ana's backup.ecmw";
    const file = path.join(path.dirname(ana.sqlite.name), name);
    const saved = await saveBackup(ana, {
        abort: () => rm(file),
        close: () => Promise.resolve(),
        name,
        write: (bytes) => appendFile(file, bytes),
    });
    assert.equal(saved?.type, "saved");

    const bytes = await readFile(file);
    const imported = await importBackup(tablet, {
        close: () => undefined,
        read: (offset, length) =>
            Promise.resolve(
                new Uint8Array(bytes.subarray(offset, offset + length)),
            ),
        size: bytes.length,
    });
    assert.equal(imported?.type, "imported");
}

/** By now the history has files, posts and payments, which the pairing's copy had not. */
export async function copyHistory({
    ana,
    mark,
    tablet,
    witness,
}: Scene): Promise<void> {
    const { id } = tablet.account.self.device;
    await ana.account.enrolment.rename(id, mark("a device's new name"));
    const earlier = new Set(
        tablet.account.historyCopies.all.map((copy) => copy.id),
    );
    await ana.account.copyOffers.send(id, PASSCODE);
    await until(() =>
        tablet.account.historyCopies.all.some(
            (copy) => !earlier.has(copy.id) && copy.step === "done",
        ),
    );
    await witness();
}
