import { z } from "zod";

import {
    accountHash,
    equalBytes,
    type Primitives,
    toHex,
    verifyIdentity,
} from "@ecmw/crypto";
import { chatKeyBytes } from "@ecmw/crypto/identity";
import { tryDecode } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    deviceListSchema,
    readIdentity,
    type SignedDeviceList,
    signedDeviceListSchema,
} from "@ecmw/wire/identity";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Http } from "../core/transport/index.ts";

import { defineCollection } from "../core/database/index.ts";

const knownListSchema = deviceListSchema.extend({
    chatKey: z.string(),
    signed: signedDeviceListSchema,
});
export type KnownList = z.infer<typeof knownListSchema>;

export const deviceLists = defineCollection({
    name: "deviceLists",
    schema: knownListSchema,
    resident: true,
    key: ({ chatKey }) => chatKey,
});

export type ListListener = (
    tx: Transaction,
    after: KnownList,
    before: KnownList | undefined,
) => Promise<void> | void;

interface Deps {
    db: Database;
    http: Http;
    primitives: Primitives;
}

/** The newest signed device list seen for each account, our own included. */
export class Directory {
    readonly #deps: Deps;
    readonly #listeners: ListListener[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Returns the list that the server holds, which may be older than the one that is kept. */
    async fetch(chatKey: string): Promise<KnownList | null> {
        const { db, http } = this.#deps;
        const { list } = await http.call(readIdentity, {
            params: { account: toHex(this.hashOf(chatKey)) },
        });
        return (
            list && db.transact((tx) => this.verifyAndKeep(tx, chatKey, list))
        );
    }

    async verifyAndKeep(
        tx: Transaction,
        chatKey: string,
        signed: SignedDeviceList,
    ): Promise<KnownList | null> {
        const list = this.verify(tx, chatKey, signed);
        if (list) await this.keep(tx, list);
        return list;
    }

    /** Does nothing if the same list or a newer one is known. */
    async keep(tx: Transaction, list: KnownList): Promise<void> {
        const before = tx.peek(deviceLists, list.chatKey);
        if (
            before &&
            (list.version < before.version ||
                equalBytes(before.signed.body, list.signed.body))
        )
            return;
        tx.put(deviceLists, list);
        for (const listener of this.#listeners)
            await listener(tx, list, before);
    }

    /** Null unless the owner of the chat key signed it. */
    verify(
        tx: Transaction,
        chatKey: string,
        signed: SignedDeviceList,
    ): KnownList | null {
        const known = tx.peek(deviceLists, chatKey);
        if (known && equalBytes(known.signed.body, signed.body)) return known;
        const list = tryDecode(deviceListSchema, signed.body);
        const genuine =
            list &&
            verifyIdentity(
                this.#deps.primitives,
                chatKeyBytes(chatKey),
                DEVICE_LIST_LABEL,
                signed.body,
                signed.signature,
            );
        return genuine ? { ...list, chatKey, signed } : null;
    }

    get(chatKey: string): KnownList | undefined {
        return this.#deps.db.peek(deviceLists, chatKey);
    }

    hashOf(chatKey: string): Uint8Array {
        return accountHash(this.#deps.primitives, chatKeyBytes(chatKey));
    }

    /** The listener runs inside the transaction that keeps a new list. */
    onChange(listener: ListListener): void {
        this.#listeners.push(listener);
    }
}
