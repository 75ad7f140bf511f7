import type { z } from "zod";

import { fastest, registerOnce } from "@ecmw/wire";

/** A kind of record. Records are values: change one by putting a changed copy. */
export interface Collection<Item = unknown> {
    key(item: Item): string;
    /** Each takes a stored record one version up. A released one never changes. */
    migrations: ((older: unknown) => unknown)[];
    name: string;
    /** The order within a scope: a whole number from 0 to 2^52. */
    position(item: Item): number;
    /** Held in memory while the app is unlocked, so reading it needs no await. */
    resident: boolean;
    schema: z.ZodType<Item>;
    /** Records of one scope are listed together. */
    scope(item: Item): string;
}

export interface Resident<Item = unknown> extends Collection<Item> {
    resident: true;
}

interface Definition<Item> {
    key: (item: NoInfer<Item>) => string;
    migrations?: Collection["migrations"];
    name: string;
    position?: (item: NoInfer<Item>) => number;
    resident?: boolean;
    schema: z.ZodType<Item>;
    scope?: (item: NoInfer<Item>) => string;
}

const defined = new Map<string, Collection>();

/** A resident collection is loaded whole, so it has no scopes. */
export function defineCollection<Item>(
    definition: Definition<Item> & { resident: true; scope?: never },
): Resident<Item>;
export function defineCollection<Item>(
    definition: Definition<Item> & { resident?: false },
): Collection<Item>;
export function defineCollection<Item>(
    definition: Definition<Item>,
): Collection<Item> {
    const collection = {
        migrations: [],
        position: () => 0,
        resident: false,
        scope: () => "",
        ...definition,
    };
    registerOnce<string, Collection>(defined, collection.name, collection);
    return collection;
}

/** The key of a collection's one record. */
export const ONLY = "only";

export function definedCollections(): Collection[] {
    return [...defined.values()];
}

export function versionOf(collection: Collection): number {
    return collection.migrations.length + 1;
}

/** Brings a record that was written at this version up to date, and checks it. */
export function upgrade<Item>(
    collection: Collection<Item>,
    version: number,
    stored: unknown,
): Item {
    return fastest(collection.schema).parse(
        collection.migrations
            .slice(version - 1)
            .reduce((older, migrate) => migrate(older), stored),
    );
}
