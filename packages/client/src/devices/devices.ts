import { EventEmitter } from "eventemitter3";
import { z } from "zod";

import type { Account } from "../account.ts";
import type { KnownList, OwnDevice } from "../identity/index.ts";

import { defineCollection, type Transaction } from "../core/database/index.ts";
import { deviceSyncs } from "../core/sync/index.ts";
import { readLabel } from "../identity/deviceLabel.ts";
import {
    enrolledTurn,
    PairingHost,
    type Progress,
    receiveHistory,
    type SealedLine,
} from "./pairing/index.ts";

export { MAX_DEVICES } from "@ecmw/wire/identity";

export interface Device extends OwnDevice {
    lastSyncAt: null | number;
}

/** The history that a newly paired device is getting. */
export type HistoryImport =
    | ({ step: "copying" } & Progress)
    | { step: "done" }
    | { step: "failed"; reason: string };

const newcomerSchema = z.object({
    id: z.string(),
    name: z.string(),
    pairedAt: z.number(),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

/** Devices that joined, until the person has been told. Each device keeps its own, so none can silence another. */
export const newcomers = defineCollection({
    name: "newDevices",
    schema: newcomerSchema,
    resident: true,
    key: ({ id }) => id,
});

/** The account's devices: who they are, who is new, and the pairing of another. */
export class Devices extends EventEmitter<{ change: [] }> {
    readonly #account: Account;
    #historyImport: HistoryImport | null = null;
    #pairing: null | PairingHost = null;

    constructor(account: Account) {
        super();
        this.#account = account;
        const { db, directory, enrolment, self, sync, tasks } = account;
        directory.onChange((tx, after, before) => {
            if (after.chatKey === self.chatKey && before)
                this.#noteChanges(tx, after, before);
        });
        enrolment.on("change", this.#changed);
        sync.on("change", this.#changed);
        db.watch(newcomers, this.#changed);
        tasks.onStop(() => this.#pairing?.cancel());
    }

    get historyImport(): HistoryImport | null {
        return this.#historyImport;
    }

    /** This device first, then the others by age. */
    get list(): Device[] {
        const { enrolment, sync } = this.#account;
        return enrolment.devices
            .map((device) => ({
                ...device,
                lastSyncAt: sync.lastSyncAt(device.id),
            }))
            .sort(
                (a, b) =>
                    Number(b.isCurrent) - Number(a.isCurrent) ||
                    a.pairedAt - b.pairedAt,
            );
    }

    get newcomers(): Newcomer[] {
        return this.#account.db.all(newcomers);
    }

    /** The latest pairing that this device started. */
    get pairing(): null | PairingHost {
        return this.#pairing;
    }

    acknowledge(deviceIds: string[]): Promise<void> {
        return this.#account.db.transact((tx) => {
            for (const id of deviceIds) tx.delete(newcomers, id);
        });
    }

    /** Makes a new code, and ends the pairing before it. */
    startPairing(): PairingHost {
        this.#pairing?.cancel();
        this.#pairing = new PairingHost(this.#account)
            .on("change", this.#changed)
            .on("paired", (id) =>
                this.#account.tasks.run(() => this.acknowledge([id])),
            );
        this.#changed();
        return this.#pairing;
    }

    /** The new device's last part of a pairing. */
    takeHistory(sealed: SealedLine): void {
        const { enrolment, self, tasks } = this.#account;
        const show = (state: HistoryImport): void => {
            this.#historyImport = state;
            this.#changed();
        };
        const take = async (): Promise<void> => {
            await sealed.line.waitFor(
                () => enrolment.state !== "pending" || null,
            );
            await sealed.send(enrolledTurn, { deviceId: self.device.id });
            await receiveHistory(this.#account, sealed, (progress) =>
                show({ step: "copying", ...progress }),
            );
        };
        tasks.onStop(() => sealed.line.end("cancelled"));
        show({ step: "copying", copied: 0, total: 0 });
        take().then(
            () => show({ step: "done" }),
            (error: unknown) => {
                sealed.line.end("cancelled");
                show({ step: "failed", reason: (error as Error).message });
            },
        );
    }

    readonly #changed = (): void => void this.emit("change");

    #noteChanges(tx: Transaction, after: KnownList, before: KnownList): void {
        const { platform, primitives, self, settings } = this.#account;
        const has = (list: KnownList, id: string): boolean =>
            list.devices.some((device) => device.id === id);
        if (!has(before, self.device.id)) return;
        for (const { id } of before.devices)
            if (!has(after, id)) tx.delete(deviceSyncs, id);
        const joined = after.devices.filter(({ id }) => !has(before, id));
        for (const entry of joined)
            tx.put(newcomers, {
                id: entry.id,
                ...readLabel(primitives, self, entry),
            });
        if (joined.length > 0 && settings.values.notifications)
            tx.afterCommit(() =>
                platform.notifier.show("A new device joined your account"),
            );
    }
}
