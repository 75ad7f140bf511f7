import { LRUCache } from "lru-cache";
import { z } from "zod";

import {
    derive,
    openBox,
    type Primitives,
    readUint32,
    release,
    sealBox,
    utf8,
} from "@ecmw/crypto";
import { decode, encode } from "@ecmw/wire";

import type { RecordRow, SealedRow } from "./storage.ts";

import { type Collection, upgrade, versionOf } from "./collection.ts";

const BLINDED_BYTES = 16;
const storedSchema = z.tuple([z.int().positive(), z.unknown()]);

export interface BlindedScope {
    /** Added to every position, so that positions give an order but no time. */
    offset: number;
    scope: Uint8Array;
}

/** Turns records into rows in which only the collection's name is readable, and back. */
export class RecordCipher {
    readonly #indexKey: Uint8Array;
    /** A record is usually looked up, written and updated within a short time. */
    readonly #keys = new LRUCache<string, Uint8Array>({ max: 4096 });
    readonly #primitives: Primitives;
    readonly #scopes = new LRUCache<string, BlindedScope>({
        max: 256,
        memoMethod: (name) => {
            const blinded = this.#primitives.hmacSha256(
                this.#indexKey,
                utf8(name),
            );
            return {
                offset:
                    readUint32(blinded, 16) * 2 ** 18 +
                    (readUint32(blinded, 20) >>> 14),
                scope: blinded.slice(0, BLINDED_BYTES),
            };
        },
    });
    readonly #valueKey: Uint8Array;

    constructor(primitives: Primitives, databaseKey: Uint8Array) {
        this.#primitives = primitives;
        this.#indexKey = derive(primitives, databaseKey, "record index");
        this.#valueKey = derive(primitives, databaseKey, "record value");
    }

    blindKey({ name }: Collection, key: string): Uint8Array {
        // The cache's own `memo` makes several objects for each miss.
        const text = `key ${name} ${key}`;
        let blinded = this.#keys.get(text);
        if (!blinded) {
            blinded = this.#primitives
                .hmacSha256(this.#indexKey, utf8(text))
                .slice(0, BLINDED_BYTES);
            this.#keys.set(text, blinded);
        }
        return blinded;
    }

    blindScope({ name }: Collection, scope: string): BlindedScope {
        return this.#scopes.memo(`scope ${name} ${scope}`);
    }

    forget(): void {
        this.#indexKey.fill(0);
        this.#valueKey.fill(0);
        this.#keys.clear();
        this.#scopes.clear();
    }

    /** The row cannot be opened a second time. */
    open<Item>(collection: Collection<Item>, { key, value }: SealedRow): Item {
        const plaintext = openBox(this.#primitives, this.#valueKey, value, key);
        if (!plaintext) throw new Error("A record on this device is damaged.");
        const stored = decode(storedSchema, plaintext);
        release(value);
        release(plaintext);
        return upgrade(collection, ...stored);
    }

    seal<Item>(collection: Collection<Item>, item: Item): RecordRow {
        const key = this.blindKey(collection, collection.key(item));
        const { offset, scope } = this.blindScope(
            collection,
            collection.scope(item),
        );
        const plaintext = encode([versionOf(collection), item]);
        const value = sealBox(this.#primitives, this.#valueKey, plaintext, key);
        release(plaintext);
        return {
            key,
            collection: collection.name,
            scope,
            position: offset + collection.position(item),
            value,
        };
    }
}
