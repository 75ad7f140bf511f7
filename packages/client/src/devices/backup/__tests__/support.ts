import { importBackup, saveBackup, whileTimePasses } from "@ecmw/testkit";

/** A file in memory. `beforeWrite` gets the number of writes so far. */
export function newFile(beforeWrite?) {
    const file = {
        name: "backup.ecmw",
        /** The header, then each part. */
        pieces: [],
        state: "open",
        abort: async () => void (file.state = "deleted"),
        close: async () => void (file.state = "whole"),
        async write(bytes) {
            await beforeWrite?.(file.pieces.length);
            file.pieces.push(bytes.slice());
        },
    };
    return file;
}

export function readerOf(pieces, beforeRead = () => undefined) {
    const bytes = Buffer.concat(pieces);
    return {
        close: () => undefined,
        async read(offset, length) {
            await beforeRead();
            return new Uint8Array(bytes.subarray(offset, offset + length));
        },
        size: bytes.length,
    };
}

export async function backupOf(phone) {
    const file = newFile();
    await saveBackup(phone, file);
    return file.pieces;
}

export const importInto = (phone, pieces, beforeRead?) =>
    whileTimePasses(importBackup(phone, readerOf(pieces, beforeRead)));

/** The phone is lost, and its owner restores on a new one. */
export async function replace(world, phone) {
    await phone.account.sync.now().catch(() => undefined);
    await phone.client.lock();
    return world.newPerson({ phrase: phone.phrase });
}
