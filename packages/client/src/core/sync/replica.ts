import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import { bytesUpTo, countSchema, decode, encode } from "@ecmw/wire";
import { MAX_SYNC_BYTES } from "@ecmw/wire/sync";

import type { Transaction } from "../database/index.ts";

import { defineCollection, upgrade, versionOf } from "../database/index.ts";
import {
    applyEdit,
    itemOf,
    sameValue,
    type SyncedCollection,
} from "./edits.ts";
import {
    entryId,
    isAlive,
    mergeEntries,
    type SyncEntry,
    syncEntrySchema,
} from "./entry.ts";

const rowSchema = z.object({
    entry: syncEntrySchema,
    /** The record as this device held it after the last sync. What differs from it is an edit. */
    base: z
        .object({
            life: countSchema,
            version: countSchema,
            item: bytesUpTo(MAX_SYNC_BYTES),
        })
        .nullable(),
    /** The collection's version when the entry was last applied here, or 0 if it is yet to be. */
    appliedAt: countSchema,
});
type ReplicaRow = z.infer<typeof rowSchema>;

export const replicaRows = defineCollection({
    name: "syncLedger",
    schema: rowSchema,
    key: ({ entry }) => entryId(entry),
});

type Records = Pick<Transaction, "all" | "peek">;
type YieldToUi = () => Promise<void>;

/** This device's copy of the shared entries, with what is needed to tell its own edits. */
export class Replica {
    /** Records are values, so one that was found unchanged needs no second look. */
    readonly #unchanged = new WeakMap<object, ReplicaRow["base"]>();
    readonly #rows: Map<string, ReplicaRow>;

    constructor(rows: ReplicaRow[]) {
        this.#rows = new Map(rows.map((row) => [entryId(row.entry), row]));
    }

    get entries(): SyncEntry[] {
        return [...this.#rows.values()].map(({ entry }) => entry);
    }

    /** Whether a reconciliation would have anything to do in these collections. */
    async hasWork(
        records: Records,
        collections: SyncedCollection[],
        yieldToUi: YieldToUi,
    ): Promise<boolean> {
        for (const synced of collections) {
            const due = await this.#due(records, synced, this.#rows, yieldToUi);
            if (due.length > 0) return true;
        }
        return false;
    }

    /**
     * Merges the server's entries, applies this device's edits on top, and updates the records.
     * Pass null when the server holds what the replica does. Returns whether the server lacks anything.
     */
    async reconcile(
        tx: Transaction,
        collections: SyncedCollection[],
        served: SyncEntry[] | null,
        yieldToUi: YieldToUi,
    ): Promise<boolean> {
        const rows = new Map(this.#rows);
        const onServer = new Map(
            (served ?? this.entries).map((entry) => [entryId(entry), entry]),
        );
        for (const [id, theirs] of served ? onServer : []) {
            await yieldToUi();
            const row = rows.get(id);
            const entry = row ? mergeEntries(row.entry, theirs) : theirs;
            if (entry !== row?.entry)
                rows.set(id, { entry, base: row?.base ?? null, appliedAt: 0 });
        }
        for (const synced of collections) {
            for (const row of await this.#due(tx, synced, rows, yieldToUi)) {
                rows.set(entryId(row.entry), this.#merge(tx, synced, row));
                await yieldToUi();
            }
        }
        let serverLacks = false;
        for (const [id, row] of rows) {
            const theirs = onServer.get(id);
            if (!serverLacks && theirs !== row.entry) {
                serverLacks =
                    !theirs || mergeEntries(theirs, row.entry) !== theirs;
                await yieldToUi();
            }
            if (row === this.#rows.get(id)) continue;
            tx.put(replicaRows, row);
            tx.afterCommit(() => this.#rows.set(id, row));
            await yieldToUi();
        }
        return serverLacks;
    }

    /** Rows that changed here or on another device, and blank rows for new records. */
    async #due(
        records: Records,
        synced: SyncedCollection,
        rows: Map<string, ReplicaRow>,
        yieldToUi: YieldToUi,
    ): Promise<ReplicaRow[]> {
        const { collection } = synced;
        const version = versionOf(collection);
        const readable = [...rows.values()].filter(
            ({ entry }) =>
                entry.collection === collection.name &&
                // An entry from a newer release waits, with any edit to it, until this one is updated.
                entry.version <= version,
        );
        const due: ReplicaRow[] = [];
        for (const [index, row] of readable.entries()) {
            const item = records.peek(collection, row.entry.key);
            if (row.appliedAt !== version || this.#isEdited(row.base, item))
                due.push(row);
            if (index % 64 === 0) await yieldToUi();
        }
        for (const item of records.all(collection)) {
            const name = {
                collection: collection.name,
                key: collection.key(item),
            };
            if (rows.has(entryId(name))) continue;
            if (synced.sharedWhen?.(item, records) === false) continue;
            const entry = { ...name, life: 0, version: 0, fields: [] };
            due.push({ entry, base: null, appliedAt: 0 });
        }
        return due;
    }

    #isEdited(base: ReplicaRow["base"], item: object | undefined): boolean {
        if (!base || !item) return Boolean(base ?? item);
        if (this.#unchanged.get(item) === base) return false;
        const same = equalBytes(base.item, encode(item));
        if (same) this.#unchanged.set(item, base);
        return !same;
    }

    #merge(
        tx: Transaction,
        synced: SyncedCollection,
        row: ReplicaRow,
    ): ReplicaRow {
        const { collection } = synced;
        const { key } = row.entry;
        const version = versionOf(collection);
        const held = tx.peek(collection, key);
        const base = row.base && {
            life: row.base.life,
            item: upgrade(
                collection,
                row.base.version,
                decode(z.unknown(), row.base.item),
            ),
        };
        const entry = sameValue(base?.item, held)
            ? row.entry
            : applyEdit(synced, row.entry, base ?? undefined, held);
        const item = isAlive(entry)
            ? (itemOf(collection, entry) ?? held)
            : undefined;
        if (!sameValue(item, held)) {
            if (item) tx.put(collection, item);
            else tx.delete(collection, key);
        }
        const stored = tx.peek(collection, key);
        return {
            entry,
            base: stored
                ? { life: entry.life, version, item: encode(stored) }
                : null,
            appliedAt: version,
        };
    }
}
