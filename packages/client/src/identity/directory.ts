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
    maxListVersion,
    readIdentity,
    readOwnIdentity,
    type SignedDeviceList,
} from "@ecmw/wire/identity";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type {
    AccountSocket,
    AnonymousSocket,
} from "../core/transport/index.ts";

import { deviceLists, type KnownList, mergeLists } from "./knownList.ts";

export type ListListener = (
    tx: Transaction,
    after: KnownList,
    before: KnownList | undefined,
) => Promise<void> | void;

interface Deps {
    anonymous: AnonymousSocket;
    clock: Clock;
    db: Database;
    socket: AccountSocket;
    ownKey: string;
    primitives: Primitives;
}

/** The newest signed device list seen for each account, our own included, without the devices that were ever removed. */
export class Directory {
    readonly #deps: Deps;
    readonly #listeners: ListListener[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Returns the list that the server holds, which may be older than the one that is kept. Null if it has none to write to. */
    async fetch(chatKey: string): Promise<KnownList | null> {
        const list = await this.read(chatKey);
        return (
            list &&
            this.#deps.db.transact(async (tx) => {
                if (!this.#isUsable(tx, list)) return null;
                await this.keep(tx, list);
                return list;
            })
        );
    }

    /** The list that the server holds, just as its owner signed it. Nothing is kept. */
    async read(chatKey: string): Promise<KnownList | null> {
        const { anonymous, db, ownKey, socket } = this.#deps;
        const { list } =
            chatKey === ownKey
                ? await socket.call(readOwnIdentity, {})
                : await anonymous.call(readIdentity, {
                      params: { account: toHex(this.hashOf(chatKey)) },
                  });
        return list && this.#open(db, chatKey, list);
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

    /** Of a list that is older than the known one, only the removals count. */
    async keep(tx: Transaction, list: KnownList): Promise<void> {
        const before = tx.peek(deviceLists, list.chatKey);
        if (before && this.#isTooHigh(list)) return;
        const after = this.merge(tx, list);
        if (
            before &&
            equalBytes(before.signed.body, after.signed.body) &&
            before.removed.length === after.removed.length &&
            before.devices.length === after.devices.length
        )
            return;
        tx.put(deviceLists, after);
        for (const listener of this.#listeners)
            await listener(tx, after, before);
    }

    /** What would be known after keeping the list. Only these devices and keys are to be trusted. */
    merge(tx: Transaction, list: KnownList): KnownList {
        return mergeLists(
            this.#ranked(tx.peek(deviceLists, list.chatKey)),
            list,
            // An own device puts the higher list back on the server, and the new one then enrols again.
            { followsForks: list.chatKey !== this.#deps.ownKey },
        );
    }

    /** Null unless the owner of the chat key signed it, its version is possible, and it leaves a device to write to. */
    verify(
        tx: Transaction,
        chatKey: string,
        signed: SignedDeviceList,
    ): KnownList | null {
        const list = this.#open(tx, chatKey, signed);
        return list && this.#isUsable(tx, list) ? list : null;
    }

    get(chatKey: string): KnownList | undefined {
        return this.#ranked(this.#deps.db.peek(deviceLists, chatKey));
    }

    hashOf(chatKey: string): Uint8Array {
        return accountHash(this.#deps.primitives, chatKeyBytes(chatKey));
    }

    /** The listener runs inside the transaction that keeps a new list. */
    onChange(listener: ListListener): void {
        this.#listeners.push(listener);
    }

    #isTooHigh({ version }: KnownList): boolean {
        const { clock, socket } = this.#deps;
        // The later of the two, or a server could unseat the known list by turning its clock back.
        return (
            version > maxListVersion(Math.max(clock.now(), socket.serverNow()))
        );
    }

    #isUsable(tx: Transaction, list: KnownList): boolean {
        return (
            !this.#isTooHigh(list) && this.merge(tx, list).devices.length > 0
        );
    }

    #open(
        records: Pick<Transaction, "peek">,
        chatKey: string,
        signed: SignedDeviceList,
    ): KnownList | null {
        const list = tryDecode(deviceListSchema, signed.body);
        if (!list) return null;
        const known = records.peek(deviceLists, chatKey)?.signed;
        if (known && equalBytes(known.body, signed.body))
            return { ...list, chatKey, signed: known };
        const isGenuine = verifyIdentity(
            this.#deps.primitives,
            chatKeyBytes(chatKey),
            DEVICE_LIST_LABEL,
            signed.body,
            signed.signature,
        );
        return isGenuine ? { ...list, chatKey, signed } : null;
    }

    /** A list whose version is impossible, which an earlier release would keep, gives way to any other. */
    #ranked(list: KnownList | undefined): KnownList | undefined {
        return list && this.#isTooHigh(list) ? { ...list, version: 0 } : list;
    }
}
