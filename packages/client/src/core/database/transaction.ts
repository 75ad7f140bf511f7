import { fastest } from "@ecmw/wire";

import type { Collection, Resident } from "./collection.ts";

/** Records by collection and key. `undefined` stands for one that is deleted or absent. */
export class Shelves {
    readonly byCollection = new Map<Collection, Map<string, unknown>>();

    of<Item>(collection: Collection<Item>): Map<string, Item | undefined> {
        let shelf = this.byCollection.get(collection);
        if (!shelf)
            this.byCollection.set(
                collection,
                (shelf = new Map<string, unknown>()),
            );
        return shelf as Map<string, Item | undefined>;
    }
}

/** What a transaction reads from: the committed records, or the transaction around it. */
export interface Source {
    /** What is in memory: all of a resident collection, and what `load` has fetched of any other. */
    held<Item>(collection: Collection<Item>, key: string): Item | undefined;
    keys(collection: Collection): Iterable<string>;
    load(collection: Collection, keys: string[]): Promise<void>;
}

/**
 * Changes that are saved together or not at all. It reads its own writes.
 * Transactions run one at a time, so never await the network or `db.transact` inside one.
 */
export class Transaction implements Source {
    readonly callbacks: (() => void)[] = [];
    readonly writes = new Shelves();
    readonly #source: Source;

    constructor(source: Source) {
        this.#source = source;
    }

    afterCommit(callback: () => void): void {
        this.callbacks.push(callback);
    }

    all<Item>(collection: Resident<Item>): Item[] {
        return [...this.keys(collection)]
            .map((key) => this.held(collection, key))
            .filter((item) => item !== undefined);
    }

    /** If the work throws, its changes are dropped and the rest of this transaction stands. */
    async attempt<Result>(
        work: (tx: Transaction) => Promise<Result> | Result,
    ): Promise<Result> {
        const inner = new Transaction(this);
        const result = await work(inner);
        for (const [collection, shelf] of inner.writes.byCollection) {
            const own = this.writes.of(collection);
            for (const [key, item] of shelf) own.set(key, item);
        }
        for (const callback of inner.callbacks) this.callbacks.push(callback);
        return result;
    }

    delete(collection: Collection, key: string): void {
        this.writes.of(collection).set(key, undefined);
    }

    async get<Item>(
        collection: Collection<Item>,
        key: string,
    ): Promise<Item | undefined> {
        await this.load(collection, [key]);
        return this.held(collection, key);
    }

    held<Item>(collection: Collection<Item>, key: string): Item | undefined {
        const shelf = this.writes.byCollection.get(collection);
        return shelf?.has(key)
            ? (shelf.get(key) as Item | undefined)
            : this.#source.held(collection, key);
    }

    /** Of a collection that is not resident, only the keys that are written and not yet committed. */
    keys(collection: Collection): Iterable<string> {
        const written = this.writes.byCollection.get(collection);
        const below = this.#source.keys(collection);
        return written ? new Set([...below, ...written.keys()]) : below;
    }

    /** Fetches many records in one query, so that each later `get` of them needs none. */
    load(collection: Collection, keys: string[]): Promise<void> {
        const written = this.writes.byCollection.get(collection);
        return this.#source.load(
            collection,
            written ? keys.filter((key) => !written.has(key)) : keys,
        );
    }

    peek<Item>(collection: Resident<Item>, key: string): Item | undefined {
        return this.held(collection, key);
    }

    /** Checks the record first, so that nothing is saved that could not be read back. */
    put<Item>(collection: Collection<Item>, item: NoInfer<Item>): void {
        const checked = fastest(collection.schema).parse(item);
        this.writes.of(collection).set(collection.key(checked), checked);
    }
}
