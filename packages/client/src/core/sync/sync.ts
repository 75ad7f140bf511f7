import { EventEmitter } from "eventemitter3";

import { type Primitives, toHex } from "@ecmw/crypto";
import {
    isRefusal,
    MINUTE,
    mutex,
    registerOnce,
    SECOND,
    SERVER_FULL,
} from "@ecmw/wire";
import {
    MAX_SYNC_BYTES,
    readSync,
    syncFrame,
    writeSync,
} from "@ecmw/wire/sync";

import type { Database, Transaction } from "../database/index.ts";
import type { Clock } from "../platform.ts";
import type { Tasks } from "../tasks/index.ts";
import type { AccountSocket } from "../transport/index.ts";
import type { SyncedCollection, SyncRules } from "./edits.ts";
import type { SyncEntry } from "./entry.ts";

import { ONLY, type Resident } from "../database/index.ts";
import { backoff, type Job, pacer } from "../tasks/index.ts";
import { compareAndSwap } from "../transport/index.ts";
import { openBlob, sealBlob } from "./blob.ts";
import { deviceSyncs, syncState } from "./records.ts";
import { Replica, replicaRows } from "./replica.ts";

const GATHER_EDITS_FOR = 300;
/** Every upload is the whole blob, so a large one is sent less often. */
const UPLOAD_BYTES_PER_MS = 20;
const TRANSFER_TIMEOUT = 60 * SECOND;
const CONFLICTS = { attempts: 10, codes: ["sync_changed"] };
/** Recording the time of a sync changes the blob, which makes the other devices sync, so it is done rarely. */
const RECORD_SYNC_EVERY = 5 * MINUTE;

/** Why this device's changes stay on it. */
export type SyncProblem = "outdated" | "server_full" | "too_large";

interface Deps {
    accountSecret: Uint8Array;
    clock: Clock;
    db: Database;
    deviceId: string;
    hasOtherDevices: () => boolean;

    /** The pass follows from synced records, so the server takes it with them, and a device that is behind cannot undo it. */
    passHash: (tx: Transaction) => Uint8Array;
    primitives: Primitives;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Keeps registered collections the same on all of an account's devices. It works in the background. */
export class Sync extends EventEmitter<{ change: [] }> {
    readonly #deps: Deps;
    readonly #collections = new Map<string, SyncedCollection>();
    readonly #mutex = mutex();
    #isCaughtUp = false;
    #isGathering = false;
    readonly #job: Job;
    #replica: Replica | undefined;
    #problem: null | SyncProblem = null;
    #quietUntil = 0;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { db, socket, tasks } = deps;
        this.#job = tasks.job(async () => {
            if (!socket.isReady) return;
            await this.now().catch((error: unknown) => {
                // The account was just deleted, or the server lost it. Signing in again wakes this job.
                if (!isRefusal(error, "unregistered")) throw error;
            });
        });
        socket.on("ready", this.#job.wake);

        socket.onFrame(syncFrame, ({ tag }) =>
            tasks.run(() =>
                // Wait for the sync in progress, which may be the one that wrote this blob.
                this.#mutex(() => {
                    if (tag !== db.peek(syncState, ONLY)?.tag) this.#job.wake();
                    return Promise.resolve();
                }),
            ),
        );
        this.register(deviceSyncs, { rank: ({ at }) => at });
    }

    /** Whether this device has the account's records, as they were at some time. */
    get hasEverRead(): boolean {
        return this.#deps.db.peek(syncState, ONLY) !== undefined;
    }

    /** Whether it has read the other devices' changes since the unlock. */
    get isCaughtUp(): boolean {
        return this.#isCaughtUp;
    }

    get problem(): null | SyncProblem {
        return this.#problem;
    }

    /** Null until that device's first sync, which is when a restored device gets its records back. */
    lastSyncAt(deviceId = this.#deps.deviceId): null | number {
        const { db } = this.#deps;
        const at =
            deviceId === this.#deps.deviceId
                ? db.peek(syncState, ONLY)?.syncedAt
                : db.peek(deviceSyncs, deviceId)?.at;
        return at ?? null;
    }

    /** Syncs at once. It rejects when the server cannot be reached. */
    now(): Promise<void> {
        return this.#mutex(() =>
            compareAndSwap(CONFLICTS, async (isRetry) => {
                const { clock, primitives } = this.#deps;
                if (isRetry)
                    await clock.sleep(backoff(primitives, 0, SECOND) / 4);
                this.#problem = await this.#exchange().catch(
                    (error: unknown) => {
                        if (isRefusal(error, SERVER_FULL)) {
                            this.#problem = SERVER_FULL;
                            this.emit("change");
                        }
                        throw error;
                    },
                );
                this.emit("change");
            }),
        );
    }

    /**
     * From now on the collection's records follow the account: write and watch them as usual.
     * Edits merge by top-level field, and a deletion beats an edit that had not seen it.
     */
    register<Item extends object>(
        collection: Resident<Item>,
        rules: SyncRules<Item> = {},
    ): void {
        registerOnce<string, SyncedCollection>(
            this.#collections,
            collection.name,
            { collection, ...rules },
        );
        this.#deps.db.watch(collection, () => this.#gatherEdits());
    }

    /** Syncs soon, in the background. */
    wake(): void {
        this.#job.wake();
    }

    async #exchange(): Promise<null | SyncProblem> {
        const { accountSecret, clock, db, socket, primitives } = this.#deps;
        const replica = (this.#replica ??= new Replica(
            await db.list(replicaRows),
        ));
        const known = db.peek(syncState, ONLY)?.tag ?? undefined;
        const { blob, tag } = await socket.call(readSync, {
            params: { known },
            timeoutMs: TRANSFER_TIMEOUT,
        });
        const served = blob
            ? await openBlob(primitives, accountSecret, blob, pacer(clock))
            : [];
        if (served === "newer") return "outdated";
        const entries = tag === known ? null : served;
        const upload = await db.transact(async (tx) =>
            (await this.#reconcile(tx, replica, entries, tag))
                ? { replaces: tag, passHash: this.#deps.passHash(tx) }
                : null,
        );
        this.#isCaughtUp = true;
        if (!upload) return null;

        const sealed = await sealBlob(
            primitives,
            accountSecret,
            replica.entries,
            pacer(clock),
        );
        if (sealed.length > MAX_SYNC_BYTES) return "too_large";
        await socket.call(writeSync, {
            body: { ...upload, blob: sealed },
            timeoutMs: TRANSFER_TIMEOUT,
        });
        this.#quietUntil =
            clock.monotonic() + sealed.length / UPLOAD_BYTES_PER_MS;
        await db.transact((tx) =>
            tx.put(syncState, {
                tag: toHex(primitives.sha256(sealed)),
                syncedAt: socket.serverNow(),
            }),
        );
        return null;
    }

    #gatherEdits(): void {
        if (this.#isGathering) return;
        this.#isGathering = true;
        const { clock, db, tasks } = this.#deps;
        const quietFor = this.#quietUntil - clock.monotonic();
        tasks.after(Math.max(GATHER_EDITS_FOR, quietFor), () => {
            this.#isGathering = false;
            tasks.run(async () => {
                const hasWork = await this.#replica?.hasWork(
                    db,
                    [...this.#collections.values()],
                    pacer(clock),
                );
                if (hasWork !== false) this.#job.wake();
            });
        });
    }

    async #reconcile(
        tx: Transaction,
        replica: Replica,
        served: SyncEntry[] | null,
        tag: null | string,
    ): Promise<boolean> {
        const { clock, deviceId, hasOtherDevices, socket } = this.#deps;
        const now = socket.serverNow();

        const recordedAt = tx.peek(deviceSyncs, deviceId)?.at ?? 0;
        if (now - recordedAt >= RECORD_SYNC_EVERY && hasOtherDevices())
            tx.put(deviceSyncs, { deviceId, at: now });
        const serverLacks = await replica.reconcile(
            tx,
            [...this.#collections.values()],
            served,
            pacer(clock),
        );
        tx.put(
            syncState,
            serverLacks
                ? { tag: null, syncedAt: this.lastSyncAt() }
                : { tag, syncedAt: now },
        );
        return serverLacks;
    }
}
