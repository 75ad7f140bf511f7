import { z } from "zod";

import { equalBytes, orNull } from "@ecmw/crypto";
import { decode, encode } from "@ecmw/wire";

import type { Transaction } from "../database/index.ts";

import { type Resident, upgrade, versionOf } from "../database/index.ts";
import {
    isAlive,
    mergeEntries,
    type SyncEntry,
    type SyncField,
} from "./entry.ts";

export interface SyncRules<Item> {
    /**
     * Default values of a new record, for fields whose default is not false, null, 0 or "".
     * When two devices create the same record, a default never replaces a value that someone chose.
     */
    defaults?: Partial<Item>;
    /** A value that changes when the record is made anew, as by joining again. A deletion removes only the generation that it saw. */
    generation?(item: Item): number;
    /** For a record that changes as a whole: the copy with the higher rank wins. A whole number. */
    rank?(item: Item): number;
    /** A record stays on this device until this is true of it. */
    sharedWhen?(item: Item, records: Pick<Transaction, "peek">): boolean;
}

export interface SyncedCollection<
    Item extends object = object,
> extends SyncRules<Item> {
    collection: Resident<Item>;
}

/** A record as this device held it after the last sync, with its entry's `life` at that time. */
export interface LastSynced<Item> {
    item: Item;
    life: number;
}

const BLANKS: unknown[] = [undefined, null, false, 0, ""];

function valuesOf(item: object | undefined): Map<string, unknown> {
    return new Map(Object.entries(item ?? {}));
}

export function sameValue(a: unknown, b: unknown): boolean {
    return a === b || equalBytes(encode(a), encode(b));
}

/** Undefined for a tombstone, and for fields that this release cannot read as that record. */
export function itemOf<Item>(
    collection: Resident<Item>,
    entry: SyncEntry,
): Item | undefined {
    if (!isAlive(entry) || entry.version > versionOf(collection))
        return undefined;
    const item = orNull(() => {
        const values = entry.fields
            .map(([name, , bytes]) => [name, decode(z.unknown(), bytes)])
            .filter(([, value]) => value !== undefined);
        return upgrade(collection, entry.version, Object.fromEntries(values));
    });
    return item !== null && collection.key(item) === entry.key
        ? item
        : undefined;
}

/** Writes the values under the given clocks. A value at clock 0 never replaces one that somebody chose. */
function withValues(
    entry: SyncEntry,
    values: Map<string, unknown>,
    clockOf: (name: string, held: number) => number,
): SyncEntry {
    const held = new Map(entry.fields.map(([name, clock]) => [name, clock]));
    const fields = [...values].map(([name, value]): SyncField => [
        name,
        clockOf(name, held.get(name) ?? 0),
        encode(value),
    ]);
    return mergeEntries(entry, { ...entry, fields });
}

/** The entry that an edit is written on: revived if it was deleted, and at this release's version. */
function editableEntry<Item extends object>(
    synced: SyncedCollection<Item>,
    entry: SyncEntry,
): SyncEntry {
    const version = versionOf(synced.collection);
    const blank = { ...entry, version, fields: [] };
    if (!isAlive(entry)) return { ...blank, life: entry.life + 1 };
    if (entry.version === version) return entry;
    const upgraded = itemOf(synced.collection, entry);
    const clock = upgraded && synced.rank?.(upgraded);
    return withValues(blank, valuesOf(upgraded), () => clock ?? 1);
}

/**
 * Applies this device's changes to a record since the last sync on top of the newest entry.
 * Only changed fields are written, and a record that was deleted meanwhile stays deleted unless it was made anew.
 */
export function applyEdit<Item extends object>(
    synced: SyncedCollection<Item>,
    entry: SyncEntry,
    base: LastSynced<Item> | undefined,
    item: Item | undefined,
): SyncEntry {
    const isRenewed = (other: Item | undefined): boolean =>
        base !== undefined &&
        other !== undefined &&
        synced.generation?.(other) !== synced.generation?.(base.item);
    if (base && base.life !== entry.life && !isRenewed(item)) return entry;
    if (!item && isRenewed(itemOf(synced.collection, entry))) return entry;
    if (!item)
        return { ...entry, life: entry.life + 1, version: 0, fields: [] };
    const editable = editableEntry(synced, entry);
    const before = valuesOf(base?.item);
    const values = valuesOf(item);
    for (const name of before.keys()) values.set(name, values.get(name));
    const rank = synced.rank?.(item);
    if (rank !== undefined) return withValues(editable, values, () => rank);

    const defaults = valuesOf(synced.defaults);
    const isChosen = (name: string, value: unknown): boolean => {
        if (base) return !sameValue(value, before.get(name));
        return defaults.has(name)
            ? !sameValue(value, defaults.get(name))
            : !BLANKS.includes(value);
    };
    return withValues(editable, values, (name, held) =>
        isChosen(name, values.get(name)) ? held + 1 : 0,
    );
}
