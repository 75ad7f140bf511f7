import { EventEmitter } from "eventemitter3";
import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Notifier } from "../core/platform.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Directory, Enrolment } from "../identity/index.ts";
import type { Settings } from "../settings/index.ts";
import type { HistoryCopies } from "./copy/copies.ts";
import type { PairingHost } from "./pairing/host.ts";

import { fold } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";
import { deviceSyncs } from "../core/sync/index.ts";
import {
    type KnownList,
    newcomersOf,
    type OwnDevice,
    readLabel,
    type Self,
} from "../identity/index.ts";
import { historyCopies } from "./copy/records.ts";

export { MAX_DEVICES } from "@ecmw/wire/identity";

export interface Device extends OwnDevice {
    /** It was on the account when this device restored from the phrase, and the person has not yet said that they have it. */
    isUnconfirmed: boolean;
    lastSyncAt: null | number;
    /** The name, with the start of the id if another device has the same one. */
    title: string;
}

const newcomerSchema = z.object({
    id: z.string(),
    name: z.string(),
    pairedAt: z.number(),
    /** True if it is not new, but the list showed other keys for it. */
    rekeyed: z.boolean().optional(),
});
export type Newcomer = z.infer<typeof newcomerSchema>;

/** Devices that joined, until the person has been told. Each device keeps its own, so none can silence another. */
const newcomers = defineCollection({
    name: "newDevices",
    schema: newcomerSchema,
    resident: true,
    key: ({ id }) => id,
});

const unconfirmed = defineCollection({
    name: "unconfirmedDevices",
    schema: z.object({ id: z.string() }),
    resident: true,
    key: ({ id }) => id,
});

interface Deps {
    copies: HistoryCopies;
    db: Database;
    directory: Directory;
    enrolment: Enrolment;
    newPairing: () => PairingHost;
    notifier: Notifier;
    primitives: Primitives;
    self: Pick<Self, "accountSecret" | "chatKey" | "device" | "replacesDevice">;
    settings: Settings;
    sync: Sync;
    tasks: Tasks;
}

/** The account's devices: who they are, who is new, and the pairing of another. */
export class Devices extends EventEmitter<{ change: [] }> {
    readonly #deps: Deps;
    #pairing: null | PairingHost = null;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { copies, db, directory, enrolment, self, sync, tasks } = deps;
        directory.onChange((tx, after, before) => {
            if (after.chatKey === self.chatKey)
                this.#noteChanges(tx, after, before);
        });
        copies.on("change", this.#changed);
        copies.on("paired", (tx, id) => tx.delete(newcomers, id));
        enrolment.on("change", this.#changed);
        sync.on("change", this.#changed);
        db.watch(newcomers, this.#changed);
        db.watch(unconfirmed, this.#changed);
        tasks.onStop(() => this.#pairing?.cancel());
    }

    /** This device first, then the others by age. */
    get list(): Device[] {
        const { db, enrolment, sync } = this.#deps;
        const { devices } = enrolment;
        const titleOf = ({ id, name }: OwnDevice): string =>
            devices.some(
                (other) => other.id !== id && fold(other.name) === fold(name),
            )
                ? `${name} (${id.slice(0, 4).toUpperCase()})`
                : name;
        return devices
            .map((device) => ({
                ...device,
                isUnconfirmed: db.peek(unconfirmed, device.id) !== undefined,
                lastSyncAt: sync.lastSyncAt(device.id),
                title: titleOf(device),
            }))
            .sort(
                (a, b) =>
                    Number(b.isCurrent) - Number(a.isCurrent) ||
                    a.pairedAt - b.pairedAt,
            );
    }

    get newcomers(): Newcomer[] {
        return this.#deps.db.all(newcomers);
    }

    /** The latest pairing that this device started. */
    get pairing(): null | PairingHost {
        return this.#pairing;
    }

    acknowledge(deviceIds: string[]): Promise<void> {
        return this.#deps.db.transact((tx) => {
            for (const id of deviceIds) tx.delete(newcomers, id);
        });
    }

    /** The person still has this device. */
    confirm(deviceId: string): Promise<void> {
        return this.#deps.db.transact((tx) => tx.delete(unconfirmed, deviceId));
    }

    /** Makes a new code, and ends the pairing before it. */
    startPairing(): PairingHost {
        this.#pairing?.cancel();
        this.#pairing = this.#deps.newPairing().on("change", this.#changed);
        this.#changed();
        return this.#pairing;
    }

    readonly #changed = (): void => void this.emit("change");

    #noteChanges(
        tx: Transaction,
        after: KnownList,
        before: KnownList | undefined,
    ): void {
        const { notifier, primitives, self, settings } = this.#deps;
        const has = (list: KnownList, id: string): boolean =>
            list.devices.some((device) => device.id === id);
        if (!before) {
            const isPaired = tx.all(historyCopies).length > 0;
            if (isPaired) return;
            for (const { id } of after.devices)
                if (id !== self.device.id && id !== self.replacesDevice)
                    tx.put(unconfirmed, { id });
            return;
        }
        for (const { id } of before.devices)
            if (!has(after, id)) {
                tx.delete(unconfirmed, id);
                tx.delete(deviceSyncs, id);
            }
        const joined = newcomersOf(after, before).filter(
            ({ id }) => id !== self.device.id || has(before, id),
        );
        for (const entry of joined)
            tx.put(newcomers, {
                id: entry.id,
                ...readLabel(primitives, self.accountSecret, entry),
                rekeyed: has(before, entry.id),
            });
        if (joined.length > 0 && settings.values.notifications)
            tx.afterCommit(() =>
                notifier.show("A new device joined your account"),
            );
    }
}
