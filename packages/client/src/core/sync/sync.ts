import { EventEmitter } from "eventemitter3";

import { toHex } from "@ecmw/crypto";
import { isRefusal, MINUTE, SECOND } from "@ecmw/wire";
import {
    MAX_SYNC_BYTES,
    readSync,
    syncFrame,
    writeSync,
} from "@ecmw/wire/sync";

import type { Account } from "../../account.ts";
import type { Synced, SyncRules } from "./edits.ts";
import type { Entry } from "./entry.ts";

import { contacts, profiles } from "../../contacts/index.ts";
import { mutes, readMarks, timers, typeOf } from "../../conversations/index.ts";
import { DEFAULT_SETTINGS, sharedSettings } from "../../settings/index.ts";
import { ONLY, type Resident, type Transaction } from "../database/index.ts";
import { backoff, type Job, mutex, sleep } from "../tasks/index.ts";
import { compareAndSwap } from "../transport/index.ts";
import { openBlob, sealBlob } from "./blob.ts";
import { Ledger, ledgerRows } from "./ledger.ts";
import { deviceSyncs, syncState } from "./records.ts";

const GATHER_EDITS_FOR = 300;
/** Every upload is the whole blob, so a large one is sent less often. */
const UPLOAD_BYTES_PER_MS = 20;
const TRANSFER_TIMEOUT = 60 * SECOND;
const CONFLICTS = { attempts: 10, codes: ["sync_changed"] };
/** Each note of a sync makes the other devices sync, so notes are rare. */
const NOTE_SYNC_EVERY = 5 * MINUTE;

/** Why this device's changes stay on it. */
export type SyncProblem = "outdated" | "too_large";

/** Keeps registered collections the same on all of an account's devices. It works in the background. */
export class Sync extends EventEmitter<{ change: [] }> {
    readonly #account: Account;
    readonly #collections: Synced[] = [];
    readonly #mutex = mutex();
    #isGathering = false;
    readonly #job: Job;
    #ledger: Ledger | undefined;
    #problem: null | SyncProblem = null;
    #quietUntil = 0;

    constructor(account: Account) {
        super();
        this.#account = account;
        const { db, enrolment, socket, tasks } = account;
        this.#job = tasks.job(async () => {
            if (!socket.isReady) return;
            await this.now().catch((error: unknown) => {
                // The account was just deleted, or the server lost it. Signing in again wakes this job.
                if (!isRefusal(error, "unregistered")) throw error;
            });
        });
        socket.on("ready", this.#job.wake);
        enrolment.on("change", this.#job.wake);
        socket.onFrame(syncFrame, ({ tag }) =>
            tasks.run(() =>
                // After the sync in progress, which may be the one that wrote this blob.
                this.#mutex(() => {
                    if (tag !== db.peek(syncState, ONLY)?.tag) this.#job.wake();
                    return Promise.resolve();
                }),
            ),
        );
        this.register(contacts);
        this.register(profiles, {
            rank: ({ clock }) => clock,
            // Anyone can send a profile, and strangers must not be able to fill the blob.
            sharedWhen: ({ publicKey }, records) =>
                records.peek(contacts, publicKey) !== undefined,
        });
        this.register(sharedSettings, { defaults: DEFAULT_SETTINGS });
        this.register(readMarks, { rank: ({ clock }) => clock });
        this.register(mutes);
        this.register(timers, {
            rank: ({ clock }) => clock,
            sharedWhen: ({ conversationId }, records) =>
                typeOf(conversationId) === "channel" ||
                records.peek(contacts, conversationId) !== undefined,
        });
        this.register(deviceSyncs, { rank: ({ at }) => at });
    }

    get problem(): null | SyncProblem {
        return this.#problem;
    }

    /** Null until that device's first sync. On a restored device, its records are back after it. */
    lastSyncAt(deviceId = this.#account.self.device.id): null | number {
        const { db, self } = this.#account;
        const at =
            deviceId === self.device.id
                ? db.peek(syncState, ONLY)?.syncedAt
                : db.peek(deviceSyncs, deviceId)?.at;
        return at ?? null;
    }

    /** Syncs at once. It rejects when the server cannot be reached. */
    now(): Promise<void> {
        return this.#mutex(() =>
            compareAndSwap(CONFLICTS, async (isRetry) => {
                const { clock, primitives } = this.#account;
                if (isRetry)
                    await sleep(clock, backoff(primitives, 0, SECOND) / 4);
                this.#problem = await this.#exchange();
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
        this.#collections.push({ collection, ...rules });
        this.#account.db.watch(collection, () => this.#gatherEdits());
    }

    async #exchange(): Promise<null | SyncProblem> {
        const { clock, db, http, primitives, self } = this.#account;
        const ledger = (this.#ledger ??= new Ledger(await db.list(ledgerRows)));
        const known = db.peek(syncState, ONLY)?.tag ?? undefined;
        const { blob, tag } = await http.call(readSync, {
            params: { known },
            timeoutMs: TRANSFER_TIMEOUT,
        });
        const served = blob
            ? openBlob(primitives, self.accountSecret, blob)
            : [];
        if (served === "newer") return "outdated";
        const serverLacks = await db.transact((tx) =>
            this.#reconcile(tx, ledger, tag === known ? null : served, tag),
        );
        if (!serverLacks) return null;

        const sealed = sealBlob(primitives, self.accountSecret, ledger.entries);
        if (sealed.length > MAX_SYNC_BYTES) return "too_large";
        await http.call(writeSync, {
            body: { replaces: tag, blob: sealed },
            timeoutMs: TRANSFER_TIMEOUT,
        });
        this.#quietUntil =
            clock.monotonic() + sealed.length / UPLOAD_BYTES_PER_MS;
        await db.transact((tx) =>
            tx.put(syncState, {
                tag: toHex(primitives.sha256(sealed)),
                syncedAt: http.serverNow(),
            }),
        );
        return null;
    }

    #gatherEdits(): void {
        if (this.#isGathering) return;
        this.#isGathering = true;
        const { clock, db, tasks } = this.#account;
        const quietFor = this.#quietUntil - clock.monotonic();
        tasks.after(Math.max(GATHER_EDITS_FOR, quietFor), () => {
            this.#isGathering = false;
            if (this.#ledger?.hasWork(db, this.#collections) !== false)
                this.#job.wake();
        });
    }

    #reconcile(
        tx: Transaction,
        ledger: Ledger,
        served: Entry[] | null,
        tag: null | string,
    ): boolean {
        const { enrolment, http, self } = this.#account;
        const now = http.serverNow();
        const deviceId = self.device.id;
        const notedAt = tx.peek(deviceSyncs, deviceId)?.at ?? 0;
        if (now - notedAt >= NOTE_SYNC_EVERY && enrolment.devices.length > 1)
            tx.put(deviceSyncs, { deviceId, at: now });
        const serverLacks = ledger.reconcile(tx, this.#collections, served);
        tx.put(
            syncState,
            serverLacks
                ? { tag: null, syncedAt: this.lastSyncAt() }
                : { tag, syncedAt: now },
        );
        return serverLacks;
    }
}
