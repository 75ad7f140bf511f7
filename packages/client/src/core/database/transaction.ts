import { fastest } from "@ecmw/wire";

import type { Collection, Resident } from "./collection.ts";

/** Records by collection and key. `undefined` stands for one that is deleted or absent. */
export class RecordMaps {
    readonly byCollection = new Map<Collection, Map<string, unknown>>();

    of<Item>(collection: Collection<Item>): Map<string, Item | undefined> {
        let records = this.byCollection.get(collection);
        if (!records)
            this.byCollection.set(
                collection,
                (records = new Map<string, unknown>()),
            );
        return records as Map<string, Item | undefined>;
    }
}

/** What a transaction reads from: the committed records, or the transaction around it. */
export interface RecordSource {
    /** A record that is in memory: any of a resident collection, or one that `load` has fetched. */
    loaded<Item>(collection: Collection<Item>, key: string): Item | undefined;
    isLoaded(collection: Collection, key: string): boolean;
    keys(collection: Collection): Iterable<string>;
    load(collection: Collection, keys: string[]): Promise<void>;
}

/**
 * Changes that are saved together or not at all. It reads its own writes.
 * Transactions run one at a time, so never await the network or `db.transact` inside one.
 */
export class Transaction implements RecordSource {
    readonly callbacks: (() => void)[] = [];
    readonly writes = new RecordMaps();
    readonly #source: RecordSource;

    constructor(source: RecordSource) {
        this.#source = source;
    }

    afterCommit(callback: () => void): void {
        this.callbacks.push(callback);
    }

    all<Item>(collection: Resident<Item>): Item[] {
        return [...this.keys(collection)]
            .map((key) => this.loaded(collection, key))
            .filter((item) => item !== undefined);
    }

    /** If the work throws, its changes are dropped and the rest of this transaction stands. */
    async attempt<Result>(
        work: (tx: Transaction) => Promise<Result> | Result,
    ): Promise<Result> {
        const inner = new Transaction(this);
        const result = await work(inner);
        for (const [collection, records] of inner.writes.byCollection) {
            const own = this.writes.of(collection);
            for (const [key, item] of records) own.set(key, item);
        }
        for (const callback of inner.callbacks) this.callbacks.push(callback);
        return result;
    }

    delete(collection: Collection, key: string): void {
        this.writes.of(collection).set(key, undefined);
    }

    get<Item>(
        collection: Collection<Item>,
        key: string,
    ): Promise<Item | undefined> {
        const read = (): Item | undefined => this.loaded(collection, key);
        return this.isLoaded(collection, key)
            ? Promise.resolve(read())
            : this.load(collection, [key]).then(read);
    }

    isLoaded(collection: Collection, key: string): boolean {
        return (
            this.writes.byCollection.get(collection)?.has(key) === true ||
            this.#source.isLoaded(collection, key)
        );
    }

    loaded<Item>(collection: Collection<Item>, key: string): Item | undefined {
        const records = this.writes.byCollection.get(collection);
        return records?.has(key)
            ? (records.get(key) as Item | undefined)
            : this.#source.loaded(collection, key);
    }

    /** For a collection that is not resident, this has only the keys written since the last commit. */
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
        return this.loaded(collection, key);
    }

    /** Checks the record first, so that nothing is saved that could not be read back. */
    put<Item>(collection: Collection<Item>, item: NoInfer<Item>): void {
        const checked = fastest(collection.schema).parse(item);
        this.writes.of(collection).set(collection.key(checked), checked);
    }
}
