import { z } from "zod";

import { release } from "@ecmw/crypto";

import type { Clock, Platform } from "../platform.ts";
import type { Storage } from "./storage.ts";

import { LockedError, NewerFormatError } from "../errors.ts";
import { pacer } from "../tasks/index.ts";
import { RecordCipher } from "./cipher.ts";
import {
    type Collection,
    definedCollections,
    type Resident,
    versionOf,
} from "./collection.ts";
import { type RecordRow } from "./storage.ts";
import { RecordMaps, type RecordSource, Transaction } from "./transaction.ts";

const ROWS_PER_YIELD = 16;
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

interface QueuedWork {
    reject: (error: unknown) => void;
    /** Runs the work, and returns a callback for when its changes are on disk. */
    run: (group: Transaction) => Promise<() => void>;
}

/** The unlocked account's records. Transactions that wait together share one commit. */
export class Database {
    readonly #cipher: RecordCipher;
    readonly #clock: Clock;
    #closed = false;
    #draining: null | Promise<void> = null;
    readonly #onFault: (error: unknown) => void;

    readonly #resident = new RecordMaps();
    readonly #storage: Storage;
    readonly #waiting: QueuedWork[] = [];
    readonly #watchers = new Map<Collection, Set<(changes: never) => void>>();

    constructor(
        platform: Pick<Platform, "clock" | "primitives">,
        storage: Storage,
        databaseKey: Uint8Array,
        onFault: (error: unknown) => void,
    ) {
        this.#cipher = new RecordCipher(platform.primitives, databaseKey);
        this.#onFault = onFault;
        this.#clock = platform.clock;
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
            keys.map((key) => this.#requireCipher().blindKey(collection, key)),
        );
        return rows.map((row) => this.#requireCipher().open(collection, row));
    }

    /** Committed records of one scope, by position. */
    async list<Item>(
        collection: Collection<Item>,
        { from, limit = -1, order = "asc", scope = "" }: ListOptions = {},
    ): Promise<Item[]> {
        const cipher = this.#requireCipher();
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
        const yieldToUi = pacer(this.#clock);
        const items: Item[] = [];
        for (const row of rows) {
            items.push(this.#requireCipher().open(collection, row));
            if (items.length % ROWS_PER_YIELD === 0) await yieldToUi();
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
            const records = this.#resident.of(collection);
            for (const item of await this.list(collection))
                records.set(collection.key(item), item);
        }
    }

    peek<Item>(collection: Resident<Item>, key: string): Item | undefined {
        return this.#resident.of(collection).get(key);
    }

    /** Call it after deleting something that must also leave the files. */
    scrub(): Promise<void> {
        return this.#storage.scrub();
    }

    /** Resolves once the changes are on disk and watchers have been called. */
    transact<Result>(
        work: (tx: Transaction) => Promise<Result> | Result,
    ): Promise<Result> {
        if (this.#closed) return Promise.reject(new LockedError());
        return new Promise((resolve, reject) => {
            const run: QueuedWork["run"] = async (group) => {
                const result = await group.attempt(work);
                return () => resolve(result);
            };
            this.#waiting.push({ reject, run });
            this.#draining ??= Promise.resolve().then(() => this.#drain());
        });
    }

    /** Calls the listener after each commit that changes the collection, until the app locks. Returns an unsubscribe function. */
    watch<Item>(
        collection: Collection<Item>,
        listener: (changes: Change<Item>[]) => void,
    ): () => void {
        const listeners = this.#watchers.get(collection) ?? new Set();
        this.#watchers.set(collection, listeners.add(listener));
        return () => listeners.delete(listener);
    }

    #notifyWatchers({ callbacks, writes }: Transaction): void {
        const calls: (() => void)[] = [];
        for (const [collection, written] of writes.byCollection) {
            const records = collection.resident
                ? this.#resident.of(collection)
                : undefined;
            const changes = [...written].map(([key, after]) => ({
                after,
                before: records?.get(key),
                key,
            }));
            for (const { after, key } of changes) {
                if (after === undefined) records?.delete(key);
                else records?.set(key, after);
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

    #committed(): RecordSource {
        const fetched = new RecordMaps();
        return {
            loaded: (collection, key) =>
                (collection.resident ? this.#resident : fetched)
                    .of(collection)
                    .get(key),
            isLoaded: (collection, key) =>
                collection.resident || fetched.of(collection).has(key),
            keys: (collection) => this.#resident.of(collection).keys(),
            load: async (collection, keys) => {
                const records = fetched.of(collection);
                const missing = collection.resident
                    ? []
                    : keys.filter((key) => !records.has(key));
                if (missing.length === 0) return;
                const found = await this.getMany(collection, missing);
                for (const key of missing) records.set(key, undefined);
                for (const item of found)
                    records.set(collection.key(item), item);
            },
        };
    }

    async #drain(): Promise<void> {
        while (this.#waiting.length > 0) {
            const yieldToUi = pacer(this.#clock);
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
                this.#notifyWatchers(group);
                for (const finish of finishes) finish();
            } catch (error) {
                for (const { reject } of works) reject(error);
            }
        }
        this.#draining = null;
    }

    async #save(
        writes: RecordMaps,
        yieldToUi: () => Promise<void>,
    ): Promise<void> {
        const rows: RecordRow[] = [];
        const deletedKeys: Uint8Array[] = [];
        for (const [collection, written] of writes.byCollection) {
            for (const [key, item] of written) {
                if (item === undefined)
                    deletedKeys.push(this.#cipher.blindKey(collection, key));
                else if (
                    rows.push(this.#cipher.seal(collection, item)) %
                        ROWS_PER_YIELD ===
                    0
                )
                    await yieldToUi();
            }
        }
        if (rows.length + deletedKeys.length > 0)
            await this.#storage.write(rows, deletedKeys);
        for (const { value } of rows) release(value);
    }

    #requireCipher(): RecordCipher {
        if (this.#closed) throw new LockedError();
        return this.#cipher;
    }
}
