import { EventEmitter } from "eventemitter3";

import { passHash, signAsIdentity } from "@ecmw/crypto";
import { dayOf, encode, HOUR, SocketClose } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    type DeviceEntry,
    type DeviceList,
    MAX_DEVICES,
    ONE_TIME_PREKEYS,
    type PrekeyUpload,
    publishIdentity,
    REMEMBERED_REMOVALS,
    removalMark,
    replacePrekeys,
    type SignedDeviceList,
    type Standing,
    standingFrame,
} from "@ecmw/wire/identity";

import type { Account } from "../account.ts";

import { InputError } from "../core/errors.ts";
import { mutex } from "../core/tasks/index.ts";
import { compareAndSwap } from "../core/transport/index.ts";
import { type DeviceLabel, ownEntry, readLabel } from "./deviceLabel.ts";
import { deviceLists, type KnownList } from "./directory.ts";
import { prekeySecrets } from "./prekeys.ts";

const CONFLICTS = { attempts: 5, codes: ["list_changed"] };
/** Versions start from the day, so a list signed after a server lost its data still outranks what peers hold. */
export const VERSIONS_PER_DAY = 256;

/** "full": five other devices are listed, and one must be removed before this one can join. */
export type EnrolmentState = "enrolled" | "full" | "pending" | "removed";

export interface OwnDevice extends DeviceLabel {
    id: string;
    isCurrent: boolean;
}

/** Keeps this device on the account's signed list, with prekeys on the server. It works in the background. */
export class Enrolment extends EventEmitter<{
    change: [];
    /** The server seems to have lost recent data. */
    rollback: [];
}> {
    readonly #account: Account;
    #deleted = false;
    readonly #mutex = mutex();
    #listDue: boolean;
    #standing: null | Standing = null;
    /** Kept until the server has it, so that retries make no new keys. */
    #upload: null | PrekeyUpload = null;

    constructor(account: Account) {
        super();
        this.#account = account;
        const { db, self, socket, tasks } = account;
        this.#listDue = this.state !== "enrolled";
        const job = tasks.repeat(HOUR, () =>
            this.#mutex(() => this.#maintain()),
        );
        socket.onFrame(standingFrame, (standing) => {
            this.#standing = standing;
            this.#listDue ||= standing.listVersion !== this.#list()?.version;
            job.wake();
        });
        socket.on("close", (code) => {
            // Reading the list shows why, in words.
            if (
                code !== SocketClose.unknownDevice &&
                code !== SocketClose.wrongServer
            )
                return;
            this.#listDue = true;
            job.wake();
        });
        db.watch(prekeySecrets, job.wake);
        db.watch(deviceLists, (changes) => {
            if (!changes.some(({ key }) => key === self.chatKey)) return;
            if (this.state === "enrolled" && !socket.isReady) socket.check();
            if (this.state === "pending") {
                this.#listDue = true;
                job.wake();
            }
            this.emit("change");
        });
    }

    get devices(): OwnDevice[] {
        const { primitives, self } = this.#account;
        return (this.#list()?.devices ?? []).map((entry) => ({
            ...readLabel(primitives, self, entry),
            id: entry.id,
            isCurrent: entry.id === self.device.id,
        }));
    }

    get state(): EnrolmentState {
        if (this.#deleted) return "removed";
        const { id } = this.#account.self.device;
        const list = this.#list();
        if (list?.devices.some((device) => device.id === id)) return "enrolled";
        // A list that merely lacks us may have been built on an old one, so only a named removal counts.
        if (list?.removed.includes(removalMark(id))) return "removed";
        return this.#othersWithout(null).length >= MAX_DEVICES
            ? "full"
            : "pending";
    }

    /** Runs the account's deletion. Nothing is published during it or after it. */
    async end(deleteAccount: () => Promise<void>): Promise<void> {
        await this.#mutex(async () => {
            await deleteAccount();
            this.#deleted = true;
        });
    }

    /** Takes another device off the list. If the list was full, this one takes its place. */
    async remove(deviceId: string): Promise<void> {
        if (deviceId === this.#account.self.device.id)
            throw new InputError("A device cannot remove itself.");
        await this.#mutex(() => this.#reconcile(deviceId));
    }

    #list(): KnownList | undefined {
        return this.#account.db.peek(deviceLists, this.#account.self.chatKey);
    }

    async #maintain(): Promise<void> {
        const { http, prekeys, socket } = this.#account;
        if (this.#listDue) {
            this.#listDue = false;
            await this.#reconcile(null).catch((error: unknown) => {
                this.#listDue = true;
                throw error;
            });
        }
        const standing = this.#standing;
        this.#standing = null;
        if (this.state !== "enrolled" || !socket.isReady) return;
        const rolledBack = standing !== null && !prekeys.agreeWith(standing);
        if (rolledBack) this.emit("rollback");
        const runningOut =
            standing !== null &&
            standing.oneTimePrekeyIds.length < ONE_TIME_PREKEYS / 2;
        if (!this.#upload && !rolledBack && !runningOut && !prekeys.areDue)
            return;
        await http.call(replacePrekeys, {
            body: (this.#upload ??= await prekeys.renew()),
        });
        this.#upload = null;
    }

    #nextList(removing: null | string, day: number): SignedDeviceList {
        const { platform, primitives, self } = this.#account;
        const before = this.#list();
        const own =
            before?.devices.find(({ id }) => id === self.device.id) ??
            ownEntry(primitives, self, platform.deviceName);
        const devices = [...this.#othersWithout(removing), own];
        const dropped = (before?.devices ?? []).filter(
            (device) => !devices.includes(device),
        );
        const list: DeviceList = {
            format: 1,
            version: Math.max(
                (before?.version ?? 0) + 1,
                day * VERSIONS_PER_DAY,
            ),
            devices,
            removed: [
                ...(before?.removed ?? []),
                ...dropped.map(({ id }) => removalMark(id)),
            ].slice(-REMEMBERED_REMOVALS),
        };
        const body = encode(list);
        return {
            body,
            signature: signAsIdentity(
                primitives,
                self.chat.secret,
                DEVICE_LIST_LABEL,
                body,
            ),
        };
    }

    #othersWithout(removing: null | string): DeviceEntry[] {
        const { device, replacesDevice } = this.#account.self;
        return (this.#list()?.devices ?? []).filter(
            ({ id }) => ![device.id, removing, replacesDevice].includes(id),
        );
    }

    async #publish(removing: null | string): Promise<void> {
        const { db, directory, http, prekeys, primitives, self } =
            this.#account;
        const served = await directory.fetch(self.chatKey);
        const known = this.#list();
        const listed = served?.devices.some(({ id }) => id === self.device.id);
        if (known && !listed && (await this.#account.privacy.wasDeleted())) {
            this.#deleted = true;
            this.emit("change");
        }
        if (
            this.state === "removed" ||
            this.#othersWithout(removing).length >= MAX_DEVICES
        )
            return;
        const stands =
            known &&
            this.state === "enrolled" &&
            !known.devices.some(({ id }) => id === removing);
        if (stands && served?.version === known.version) return;
        if (stands) this.emit("rollback");
        const day = known
            ? dayOf(http.serverNow())
            : await this.#account.privacy.firstUnusedDay();
        const list = stands ? known.signed : this.#nextList(removing, day);
        if (!listed) this.#upload ??= await prekeys.renew();
        await http.call(publishIdentity, {
            body: {
                list,
                replaces: served?.version ?? null,
                passHash: passHash(primitives, self.pass),
                prekeys: this.#upload,
            },
        });
        this.#upload = null;
        await db.transact((tx) => directory.consider(tx, self.chatKey, list));
    }

    #reconcile(removing: null | string): Promise<void> {
        return compareAndSwap(CONFLICTS, () => this.#publish(removing));
    }
}
