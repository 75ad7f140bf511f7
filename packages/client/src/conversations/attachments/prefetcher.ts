import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import { DAY, HOUR, isRefusal } from "@ecmw/wire";
import { FILE_PART_BYTES, MAX_BLOB_BYTES } from "@ecmw/wire/blobs";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { AccountSocket, Http } from "../../core/transport/index.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { defineCollection, ONLY } from "../../core/database/index.ts";
import { StorageFullError } from "../../core/errors.ts";
import { isTransient } from "../../core/tasks/index.ts";
import { type Message, messageKey } from "../records.ts";
import { attachmentOf } from "./attachment.ts";
import { downloadPart } from "./download.ts";
import {
    arrivalOf,
    forgetPrefetch,
    isPastKeeping,
    type Prefetch,
    prefetchBudgets,
    prefetches,
    queuePrefetch,
    replacePrefetch,
} from "./prefetchQueue.ts";
import { fileParts, partKey, saveFilePart } from "./records.ts";

const MIB = 1024 * 1024;
const MESSAGES_PER_READ = 500;

export const PREFETCH_BYTES = {
    /** The largest file that is fetched off Wi-Fi. */
    small: MIB,
    /** Files that were fetched unasked and are still unopened. */
    stored: { all: 2048 * MIB, contact: 256 * MIB, own: 1024 * MIB },
    /** For each sender. */
    daily: { metered: 16 * MIB, unmetered: 256 * MIB },
};

/** Present once the files from before the queue existed are in it. */
const prefetchesIndexed = defineCollection({
    name: "prefetchesIndexed",
    schema: z.object({}),
    resident: true,
    key: () => ONLY,
});

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    history: History;
    http: Http;
    /** Whether they are an accepted contact who is not blocked. */
    isAccepted: (chatKey: string) => boolean;
    /** Whether an import or a pairing is bringing history, and with it files. */
    isImporting: () => boolean;
    isUnmetered: () => boolean;
    ownKey: string;
    primitives: Primitives;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Fetches contacts' files and one's own before the server drops them, one part at a time. */
export class Prefetcher {
    readonly wake: () => void;
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, clock, db, history, ownKey, socket, tasks } = deps;
        chats.onMessage(async (tx, { content, ...from }) => {
            const now = clock.now();
            const message = { ...content, ...from, arrivedAt: now };
            await queuePrefetch(tx, message, { now, ownKey });
        });
        history.onDiscard(async (tx, message) => {
            if (attachmentOf(message)) await forgetPrefetch(tx, message);
        });
        tasks.job(() => this.#queueEarlierFiles()).wake();
        this.wake = tasks.repeat(HOUR, () => this.#fetchAll()).wake;
        db.watch(prefetchBudgets, this.wake);
        socket.on("ready", this.wake);
        tasks.onRetryNow(this.wake);
    }

    async #fetchAll(): Promise<void> {
        const { db } = this.#deps;
        try {
            for (const { senderKey, waiting } of db.all(prefetchBudgets)) {
                if (waiting === 0 || !this.#mayFetchFrom(senderKey)) continue;
                const queue = await db.list(prefetches, { scope: senderKey });
                for (const first of queue) {
                    let next: null | Prefetch = first;
                    while (next) next = await this.#step(next);
                }
            }
        } catch (error) {
            // It goes on in an hour, or when the app is opened.
            if (!(error instanceof StorageFullError)) throw error;
        }
    }

    #fits({ partsDone, senderKey, size }: Prefetch): boolean {
        const { db, isUnmetered, ownKey } = this.#deps;
        const { daily, small, stored } = PREFETCH_BYTES;
        const left = size - partsDone * FILE_PART_BYTES;
        const theirs = db.peek(prefetchBudgets, senderKey)?.storedBytes ?? 0;
        const all = db
            .all(prefetchBudgets)
            .reduce((sum, { storedBytes }) => sum + storedBytes, 0);
        const traffic = this.#trafficToday(db, senderKey) + left;
        return (
            all + left <= stored.all &&
            theirs + left <=
                (senderKey === ownKey ? stored.own : stored.contact) &&
            (isUnmetered()
                ? traffic <= daily.unmetered
                : traffic <= daily.metered && size <= small)
        );
    }

    #mayFetchFrom(senderKey: string): boolean {
        const { isAccepted, isImporting, ownKey, socket } = this.#deps;
        return (
            socket.isReady &&
            !isImporting() &&
            (senderKey === ownKey || isAccepted(senderKey))
        );
    }

    /** Reads the last 30 days once, for what arrived under release 0.1.0. */
    async #queueEarlierFiles(): Promise<void> {
        const { clock, db, history, ownKey } = this.#deps;
        if (db.peek(prefetchesIndexed, ONLY)) return;
        const now = clock.now();
        for (const { id } of history.conversations()) {
            let before: Message | undefined;
            do {
                const limit = MESSAGES_PER_READ;
                const page = await history.page(id, { before, limit });
                await db.transact(async (tx) => {
                    for (const message of page)
                        await queuePrefetch(tx, message, { now, ownKey });
                });
                before = page[limit - 1];
            } while (before && !isPastKeeping(arrivalOf(before), now));
        }
        await db.transact((tx) => tx.put(prefetchesIndexed, {}));
    }

    /** Sees to one part. Resolves to the record if the file has more. */
    async #step(prefetch: Prefetch): Promise<null | Prefetch> {
        const { clock, db, history } = this.#deps;
        if (isPastKeeping(prefetch.arrivedAt, clock.now()))
            return this.#update(prefetch, { state: "done" });
        if (!this.#mayFetchFrom(prefetch.senderKey) || !this.#fits(prefetch))
            return null;
        const message = await history.get(prefetch);
        const names = (message && attachmentOf(message))?.blobNames ?? [];
        const { partsDone: index } = prefetch;
        const name = names[index];
        if (!name) {
            await db.transact((tx) => forgetPrefetch(tx, prefetch));
            return null;
        }
        const advanced = {
            partsDone: index + 1,
            state: index + 1 < names.length ? "waiting" : "done",
        } as const;
        if (await db.get(fileParts, partKey(prefetch, index)))
            return this.#update(prefetch, advanced);
        let blob: Uint8Array;
        try {
            blob = await downloadPart(this.#deps, name);
        } catch (error) {
            if (isTransient(error)) throw error;
            const state = isRefusal(error, "no_blob") ? "dropped" : "done";
            // It costs as much as a part, or a sender could cause requests without end.
            return this.#update(prefetch, { state }, (tx) =>
                this.#spend(tx, prefetch, MAX_BLOB_BYTES),
            );
        }
        const bytes = prefetch.bytes + blob.length;
        return this.#update(prefetch, { ...advanced, bytes }, (tx) => {
            this.#spend(tx, prefetch, blob.length);
            return saveFilePart(tx, prefetch, index, blob);
        });
    }

    #spend(tx: Transaction, { senderKey }: Prefetch, spent: number): void {
        const budget = tx.peek(prefetchBudgets, senderKey);
        const bytes = this.#trafficToday(tx, senderKey) + spent;
        const traffic = { day: this.#today(), bytes };
        if (budget) tx.put(prefetchBudgets, { ...budget, traffic });
    }

    #today(): number {
        return Math.floor(this.#deps.clock.now() / DAY);
    }

    #trafficToday(from: Pick<Transaction, "peek">, senderKey: string): number {
        const traffic = from.peek(prefetchBudgets, senderKey)?.traffic;
        return traffic?.day === this.#today() ? traffic.bytes : 0;
    }

    #update(
        prefetch: Prefetch,
        change: Partial<Prefetch>,
        alongside?: (tx: Transaction) => unknown,
    ): Promise<null | Prefetch> {
        return this.#deps.db.transact(async (tx) => {
            await alongside?.(tx);
            const before = await tx.get(prefetches, messageKey(prefetch));
            // It was opened or deleted meanwhile.
            if (!before) return null;
            const after = { ...before, ...change };
            const isNeeded = after.state !== "done" || after.bytes > 0;
            replacePrefetch(tx, before, isNeeded ? after : null);
            return after.state === "waiting" ? after : null;
        });
    }
}
