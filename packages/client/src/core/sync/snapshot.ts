import type { Primitives } from "@ecmw/crypto";

import { MINUTE } from "@ecmw/wire";
import { readSync } from "@ecmw/wire/sync";

import type { Database, Resident } from "../database/index.ts";
import type { Clock } from "../platform.ts";
import type { AccountSocket } from "../transport/index.ts";
import type { SyncEntry } from "./entry.ts";

import { NewerFormatError } from "../errors.ts";
import { pacer } from "../tasks/index.ts";
import { openBlob } from "./blob.ts";
import { itemOf } from "./edits.ts";
import { replicaRows } from "./replica.ts";

/** Every key that a synced collection has ever had, each with its record unless that was deleted. */
export type SyncSnapshot<Item> = [key: string, item: Item | undefined][];

interface Deps {
    accountSecret: Uint8Array;
    clock: Clock;
    primitives: Primitives;
    socket: AccountSocket;
}

function snapshotOf<Item>(
    collection: Resident<Item>,
    entries: SyncEntry[],
): SyncSnapshot<Item> {
    return entries
        .filter((entry) => entry.collection === collection.name)
        .map((entry) => [entry.key, itemOf(collection, entry)]);
}

/** As of this device's last sync. */
export async function storedSnapshot<Item>(
    db: Database,
    collection: Resident<Item>,
): Promise<SyncSnapshot<Item>> {
    const rows = await db.list(replicaRows);
    return snapshotOf(
        collection,
        rows.map(({ entry }) => entry),
    );
}

/** As the server has it now. Nothing is merged or uploaded. */
export async function fetchSnapshot<Item>(
    { accountSecret, clock, primitives, socket }: Deps,
    collection: Resident<Item>,
): Promise<SyncSnapshot<Item>> {
    const { blob } = await socket.call(readSync, {
        params: {},
        timeoutMs: MINUTE,
    });
    const entries = blob
        ? await openBlob(primitives, accountSecret, blob, pacer(clock))
        : [];
    if (entries === "newer") throw new NewerFormatError();
    return snapshotOf(collection, entries);
}
