import { z } from "zod";

import {
    type Database,
    defineCollection,
    type Resident,
    type Transaction,
} from "../../core/database/index.ts";

interface Scope {
    chainId: number;
    /** The wallet account's index. Absent for the first account, and for what all accounts share. */
    account?: number | undefined;
}

/** A wallet record belongs to one chain, so a build for another network never reads or resends it. */
export interface ChainScoped<Value> extends Scope {
    key: string;
    value: Value;
}

function storageKeyOf({
    account,
    chainId,
    key,
}: Scope & { key: string }): string {
    return account ? `${chainId}/${account} ${key}` : `${chainId} ${key}`;
}

export function defineChainScoped<Value>(
    name: string,
    value: z.ZodType<Value>,
): Resident<ChainScoped<Value>> {
    const schema = z.object({
        chainId: z.int(),
        account: z.int().optional(),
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

/** One collection's records for one chain and account. */
export class ChainScopedStore<Value> {
    readonly #scope: Scope;
    readonly #collection: Resident<ChainScoped<Value>>;
    readonly #db: Database;

    constructor(
        db: Database,
        chainId: number,
        collection: Resident<ChainScoped<Value>>,
        accountIndex = 0,
    ) {
        this.#scope =
            accountIndex === 0
                ? { chainId }
                : { chainId, account: accountIndex };
        this.#collection = collection;
        this.#db = db;
    }

    get(
        key: string,
        from: Pick<Transaction, "peek"> = this.#db,
    ): undefined | Value {
        return from.peek(
            this.#collection,
            storageKeyOf({ ...this.#scope, key }),
        )?.value;
    }

    values(from: Pick<Transaction, "all"> = this.#db): Value[] {
        return from
            .all(this.#collection)
            .filter((record) => this.#holds(record))
            .map(({ value }) => value);
    }

    put(key: string, value: Value): Promise<void> {
        return this.#db.transact((tx) => this.putIn(tx, key, value));
    }

    putIn(tx: Transaction, key: string, value: Value): void {
        tx.put(this.#collection, { ...this.#scope, key, value });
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
        return this.#db.transact((tx) => this.removeIn(tx, key));
    }

    removeIn(tx: Transaction, key: string): void {
        tx.delete(this.#collection, storageKeyOf({ ...this.#scope, key }));
    }

    /** Calls `listener` after this store's records have changed, and says whether one of them is new. */
    watch(listener: (hasNew: boolean) => void): void {
        this.#db.watch(this.#collection, (changes) => {
            const own = changes.filter(({ after, before }) =>
                this.#holds(after ?? before),
            );
            if (own.length > 0) listener(own.some(({ before }) => !before));
        });
    }

    #holds(record: Scope | undefined): boolean {
        return (
            record?.chainId === this.#scope.chainId &&
            record.account === this.#scope.account
        );
    }
}
