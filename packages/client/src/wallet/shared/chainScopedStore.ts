import { z } from "zod";

import {
    type Database,
    defineCollection,
    type Resident,
    type Transaction,
} from "../../core/database/index.ts";

/** A wallet record belongs to one chain, so a build for another network never reads or resends it. */
export interface ChainScoped<Value> {
    chainId: number;
    key: string;
    value: Value;
}

function storageKeyOf({
    chainId,
    key,
}: {
    chainId: number;
    key: string;
}): string {
    return `${chainId} ${key}`;
}

export function defineChainScoped<Value>(
    name: string,
    value: z.ZodType<Value>,
): Resident<ChainScoped<Value>> {
    const schema = z.object({
        chainId: z.int(),
        key: z.string(),
        value,
    }) as z.ZodType<ChainScoped<Value>>;
    return defineCollection({
        name,
        schema,
        resident: true,
        key: storageKeyOf,
    });
}

/** One collection's records for one chain. */
export class ChainScopedStore<Value> {
    readonly #chainId: number;
    readonly #collection: Resident<ChainScoped<Value>>;
    readonly #db: Database;

    constructor(
        db: Database,
        chainId: number,
        collection: Resident<ChainScoped<Value>>,
    ) {
        this.#chainId = chainId;
        this.#collection = collection;
        this.#db = db;
    }

    get(
        key: string,
        from: Pick<Transaction, "peek"> = this.#db,
    ): undefined | Value {
        return from.peek(
            this.#collection,
            storageKeyOf({ chainId: this.#chainId, key }),
        )?.value;
    }

    values(from: Pick<Transaction, "all"> = this.#db): Value[] {
        return from
            .all(this.#collection)
            .filter(({ chainId }) => chainId === this.#chainId)
            .map(({ value }) => value);
    }

    put(key: string, value: Value): Promise<void> {
        return this.#db.transact((tx) => this.putIn(tx, key, value));
    }

    putIn(tx: Transaction, key: string, value: Value): void {
        tx.put(this.#collection, { chainId: this.#chainId, key, value });
    }

    /** Reads and writes in one step. If `change` returns undefined, nothing is written. */
    upsert(
        key: string,
        change: (known: undefined | Value) => undefined | Value,
    ): Promise<undefined | Value> {
        return this.#db.transact((tx) => {
            const known = this.get(key, tx);
            const value = change(known) ?? known;
            if (
                value !== undefined &&
                JSON.stringify(value) !== JSON.stringify(known)
            )
                this.putIn(tx, key, value);
            return value;
        });
    }

    /** Does nothing if there is no such record. */
    update(
        key: string,
        change: (known: Value) => Value,
    ): Promise<undefined | Value> {
        return this.upsert(key, (known) => known && change(known));
    }

    remove(key: string): Promise<void> {
        return this.#db.transact((tx) =>
            tx.delete(
                this.#collection,
                storageKeyOf({ chainId: this.#chainId, key }),
            ),
        );
    }
}
