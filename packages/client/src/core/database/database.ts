import { z } from "zod";

import type { Platform } from "../platform.ts";
import type { Row, Storage } from "./storage.ts";

import { LockedError, NewerFormatError } from "../errors.ts";
import { pacer } from "../tasks/pacing.ts";
import { RecordCipher } from "./cipher.ts";
import {
    type Collection,
    definedCollections,
    type Resident,
    versionOf,
} from "./collection.ts";
import { Shelves, type Source, Transaction } from "./transaction.ts";

const WORKS_PER_COMMIT = 256;
const versionsSchema = z.record(z.string(), z.int());

export interface Change<Item> {
    /** Undefined when the record was deleted. */
    after: Item | undefined;
    /** Known for resident collections only. */
    before: Item | undefined;
    key: string;
}

export interface ListOptions {
    /** Starts after this place. With a key, records that share its position are not skipped. */
    from?: undefined | { key?: string; position: number };
    limit?: number;
    order?: "asc" | "desc";
    scope?: string;
}

interface Waiting {
    reject: (error: unknown) => void;
    /** Gives what to do once its changes are on disk. */
    run: (group: Transaction) => Promise<() => void>;
}

/** The unlocked account's records. Transactions that wait together share one commit. */
export class Database {
    readonly #cipher: RecordCipher;
    #closed = false;
    #draining: null | Promise<void> = null;
    readonly #onFault: (error: unknown) => void;
    readonly #platform: Platform;
    readonly #resident = new Shelves();
    readonly #storage: Storage;
    readonly #waiting: Waiting[] = [];
    readonly #watchers = new Map<Collection, Set<(changes: never) => void>>();

    constructor(
        platform: Platform,
        storage: Storage,
        databaseKey: Uint8Array,
        onFault: (error: unknown) => void,
    ) {
        this.#cipher = new RecordCipher(platform.primitives, databaseKey);
        this.#onFault = onFault;
        this.#platform = platform;
        this.#storage = storage;
    }

    all<Item>(collection: Resident<Item>): Item[] {
        return [...this.#resident.of(collection).values()] as Item[];
    }

    /** Finishes what was already asked for, then drops the keys and every record in memory. */
    async close(): Promise<void> {
        this.#watchers.clear();
        while (this.#draining) await this.#draining;
        this.#closed = true;
        this.#cipher.forget();
        this.#resident.byCollection.clear();
    }

    async get<Item>(
        collection: Collection<Item>,
        key: string,
    ): Promise<Item | undefined> {
        return (await this.getMany(collection, [key]))[0];
    }

    /** The records that exist, in no particular order. */
    async getMany<Item>(
        collection: Collection<Item>,
        keys: string[],
    ): Promise<Item[]> {
        const rows = await this.#storage.find(
            keys.map((key) => this.#unlocked().blindKey(collection, key)),
        );
        return rows.map((row) => this.#unlocked().open(collection, row));
    }

    /** Committed records of one scope, by position. */
    async list<Item>(
        collection: Collection<Item>,
        { from, limit = -1, order = "asc", scope = "" }: ListOptions = {},
    ): Promise<Item[]> {
        const cipher = this.#unlocked();
        const blinded = cipher.blindScope(collection, scope);
        const start = from && {
            key:
                from.key === undefined
                    ? undefined
                    : cipher.blindKey(collection, from.key),
            position: from.position + blinded.offset,
        };
        const rows = await this.#storage.list({
            from: start,
            limit,
            order,
            scope: blinded.scope,
        });
        const yieldToUi = pacer(this.#platform.clock);
        const items: Item[] = [];
        for (const row of rows) {
            items.push(this.#unlocked().open(collection, row));
            if (items.length % 64 === 0) await yieldToUi();
        }
        return items;
    }

    async open(): Promise<void> {
        const stored = await this.#storage.readMeta("versions");
        const versions = versionsSchema.parse(JSON.parse(stored ?? "{}"));
        for (const collection of definedCollections()) {
            if ((versions[collection.name] ?? 0) > versionOf(collection))
                throw new NewerFormatError();
            versions[collection.name] = versionOf(collection);
        }
        if (JSON.stringify(versions) !== stored)
            await this.#storage.writeMeta("versions", JSON.stringify(versions));
        for (const collection of definedCollections().filter(
            ({ resident }) => resident,
        )) {
            const shelf = this.#resident.of(collection);
            for (const item of await this.list(collection))
                shelf.set(collection.key(item), item);
        }
    }

    peek<Item>(collection: Resident<Item>, key: string): Item | undefined {
        return this.#resident.of(collection).get(key);
    }

    /** Call it after deleting something that must also leave the files. */
    scrub(): Promise<void> {
        return this.#storage.scrub();
    }

    /** Resolves once the changes are on disk and watchers have heard of them. */
    transact<Result>(
        work: (tx: Transaction) => Promise<Result> | Result,
    ): Promise<Result> {
        if (this.#closed) return Promise.reject(new LockedError());
        return new Promise((resolve, reject) => {
            const run: Waiting["run"] = async (group) => {
                const result = await group.attempt(work);
                return () => resolve(result);
            };
            this.#waiting.push({ reject, run });
            this.#draining ??= Promise.resolve().then(() => this.#drain());
        });
    }

    /** Hears of each commit that changes the collection. Returns how to stop; locking stops it too. */
    watch<Item>(
        collection: Collection<Item>,
        listener: (changes: Change<Item>[]) => void,
    ): () => void {
        const listeners = this.#watchers.get(collection) ?? new Set();
        this.#watchers.set(collection, listeners.add(listener));
        return () => listeners.delete(listener);
    }

    #announce({ callbacks, writes }: Transaction): void {
        const calls: (() => void)[] = [];
        for (const [collection, written] of writes.byCollection) {
            const shelf = collection.resident
                ? this.#resident.of(collection)
                : undefined;
            const changes = [...written].map(([key, after]) => ({
                after,
                before: shelf?.get(key),
                key,
            }));
            for (const { after, key } of changes) {
                if (after === undefined) shelf?.delete(key);
                else shelf?.set(key, after);
            }
            for (const listener of this.#watchers.get(collection) ?? [])
                calls.push(() => listener(changes as never));
        }
        for (const call of calls.concat(callbacks)) {
            try {
                call();
            } catch (error) {
                this.#onFault(error);
            }
        }
    }

    #committed(): Source {
        const fetched = new Shelves();
        return {
            held: (collection, key) =>
                (collection.resident ? this.#resident : fetched)
                    .of(collection)
                    .get(key),
            keys: (collection) => this.#resident.of(collection).keys(),
            load: async (collection, keys) => {
                const shelf = fetched.of(collection);
                const missing = collection.resident
                    ? []
                    : keys.filter((key) => !shelf.has(key));
                if (missing.length === 0) return;
                const found = await this.getMany(collection, missing);
                for (const key of missing) shelf.set(key, undefined);
                for (const item of found) shelf.set(collection.key(item), item);
            },
        };
    }

    async #drain(): Promise<void> {
        while (this.#waiting.length > 0) {
            const yieldToUi = pacer(this.#platform.clock);
            const group = new Transaction(this.#committed());
            const works = this.#waiting.splice(0, WORKS_PER_COMMIT);
            const finishes: (() => void)[] = [];
            for (const { reject, run } of works) {
                await run(group).then(
                    (finish) => finishes.push(finish),
                    reject,
                );
                await yieldToUi();
            }
            try {
                await this.#save(group.writes, yieldToUi);
                this.#announce(group);
                for (const finish of finishes) finish();
            } catch (error) {
                for (const { reject } of works) reject(error);
            }
        }
        this.#draining = null;
    }

    async #save(
        writes: Shelves,
        yieldToUi: () => Promise<void>,
    ): Promise<void> {
        const rows: Row[] = [];
        const deletedKeys: Uint8Array[] = [];
        for (const [collection, written] of writes.byCollection) {
            for (const [key, item] of written) {
                if (item === undefined)
                    deletedKeys.push(this.#cipher.blindKey(collection, key));
                else if (
                    rows.push(this.#cipher.seal(collection, item)) % 64 ===
                    0
                )
                    await yieldToUi();
            }
        }
        if (rows.length + deletedKeys.length > 0)
            await this.#storage.write(rows, deletedKeys);
    }

    #unlocked(): RecordCipher {
        if (this.#closed) throw new LockedError();
        return this.#cipher;
    }
}
