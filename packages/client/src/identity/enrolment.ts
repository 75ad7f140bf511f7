import { EventEmitter } from "eventemitter3";

import { passHash, type Primitives, signAsIdentity } from "@ecmw/crypto";
import { dayOf, encode, HOUR, mutex, SocketClose } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    type DeviceEntry,
    type DeviceList,
    type DeviceStatus,
    deviceStatusFrame,
    MAX_DEVICES,
    ONE_TIME_PREKEYS,
    type PrekeyUpload,
    publishIdentity,
    REMEMBERED_REMOVALS,
    removalMark,
    replacePrekeys,
    type SignedDeviceList,
} from "@ecmw/wire/identity";
import { deleteIdentity } from "@ecmw/wire/privacy";

import type { Database } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Http, Socket } from "../core/transport/index.ts";
import type { DeletionNotices } from "./deletionNotices.ts";
import type { Directory } from "./directory.ts";
import type { Prekeys } from "./prekeys.ts";
import type { Self } from "./self.ts";

import { InputError } from "../core/errors.ts";
import { compareAndSwap } from "../core/transport/index.ts";
import { VERSIONS_PER_DAY } from "./deletionNotices.ts";
import { type DeviceLabel, ownEntry, readLabel } from "./deviceLabel.ts";
import { deviceLists, type KnownList } from "./directory.ts";
import { prekeySecrets } from "./prekeys.ts";

const CONFLICTS = { attempts: 5, codes: ["list_changed"] };
/** "full": five other devices are listed, and one must be removed before this one can join. */
export type EnrolmentState = "enrolled" | "full" | "pending" | "removed";

export interface OwnDevice extends DeviceLabel {
    id: string;
    isCurrent: boolean;
}

interface Deps {
    db: Database;
    deletionNotices: DeletionNotices;
    deviceName: string;
    directory: Directory;
    http: Http;
    prekeys: Prekeys;
    primitives: Primitives;
    self: Self;
    socket: Socket;
    tasks: Tasks;
}

/** Keeps this device on the account's signed list, with prekeys on the server. It works in the background. */
export class Enrolment extends EventEmitter<{
    change: [];
    /** The server seems to have lost recent data. */
    rollback: [];
}> {
    readonly #deps: Deps;
    #deleted = false;
    readonly #mutex = mutex();
    #listDue: boolean;
    #status: null | DeviceStatus = null;
    /** Kept until the server has it, so that retries make no new keys. */
    #upload: null | PrekeyUpload = null;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { db, self, socket, tasks } = deps;
        this.#listDue = this.state !== "enrolled";
        const job = tasks.repeat(HOUR, () =>
            this.#mutex(() => this.#maintain()),
        );
        socket.onFrame(deviceStatusFrame, (status) => {
            this.#status = status;
            this.#listDue ||= status.listVersion !== this.#list()?.version;
            job.wake();
        });
        socket.on("close", (code) => {
            // Fetching the list finds out whether this device was removed.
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
        const { primitives, self } = this.#deps;
        return (this.#list()?.devices ?? []).map((entry) => ({
            ...readLabel(primitives, self.accountSecret, entry),
            id: entry.id,
            isCurrent: entry.id === self.device.id,
        }));
    }

    get state(): EnrolmentState {
        if (this.#deleted) return "removed";
        const { id } = this.#deps.self.device;
        const list = this.#list();
        if (list?.devices.some((device) => device.id === id)) return "enrolled";
        // A list that merely lacks us may have been built on an old one, so only a named removal counts.
        if (list?.removed.includes(removalMark(id))) return "removed";
        return this.#othersWithout(null).length >= MAX_DEVICES
            ? "full"
            : "pending";
    }

    /** Deletes the account on the server. Nothing is published during or after that. */
    deleteAccount(): Promise<void> {
        const { deletionNotices, directory, http, self } = this.#deps;
        return this.#mutex(async () => {
            await directory.fetch(self.chatKey);
            const notices = deletionNotices.toLeave(
                this.#list(),
                self.device.id,
            );
            await http.call(deleteIdentity, { body: { notices } });
            this.#deleted = true;
        });
    }

    /** Takes another device off the list. If the list was full, this one takes its place. */
    async remove(deviceId: string): Promise<void> {
        if (deviceId === this.#deps.self.device.id)
            throw new InputError("A device cannot remove itself.");
        await this.#mutex(() => this.#reconcile(deviceId));
    }

    #list(): KnownList | undefined {
        return this.#deps.db.peek(deviceLists, this.#deps.self.chatKey);
    }

    async #maintain(): Promise<void> {
        const { http, prekeys, socket } = this.#deps;
        if (this.#listDue) {
            this.#listDue = false;
            await this.#reconcile(null).catch((error: unknown) => {
                this.#listDue = true;
                throw error;
            });
        }
        const status = this.#status;
        this.#status = null;
        if (this.state !== "enrolled" || !socket.isReady) return;
        const rolledBack = status !== null && !prekeys.agreeWith(status);
        if (rolledBack) this.emit("rollback");
        const runningOut =
            status !== null &&
            status.oneTimePrekeyIds.length < ONE_TIME_PREKEYS / 2;
        if (!this.#upload && !rolledBack && !runningOut && !prekeys.areDue)
            return;
        await http.call(replacePrekeys, {
            body: (this.#upload ??= await prekeys.renew()),
        });
        this.#upload = null;
    }

    #nextList(removing: null | string, day: number): SignedDeviceList {
        const { deviceName, primitives, self } = this.#deps;
        const before = this.#list();
        const own =
            before?.devices.find(({ id }) => id === self.device.id) ??
            ownEntry(primitives, self, deviceName);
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
        const { device, replacesDevice } = this.#deps.self;
        return (this.#list()?.devices ?? []).filter(
            ({ id }) => ![device.id, removing, replacesDevice].includes(id),
        );
    }

    async #publish(removing: null | string): Promise<void> {
        const {
            db,
            deletionNotices,
            directory,
            http,
            prekeys,
            primitives,
            self,
        } = this.#deps;
        const served = await directory.fetch(self.chatKey);
        const known = this.#list();
        const listed = served?.devices.some(({ id }) => id === self.device.id);
        if (
            known &&
            !listed &&
            (await deletionNotices.namesDevice(self.device.id))
        ) {
            this.#deleted = true;
            this.emit("change");
        }
        if (
            this.state === "removed" ||
            this.#othersWithout(removing).length >= MAX_DEVICES
        )
            return;
        const isUpToDate =
            known &&
            this.state === "enrolled" &&
            !known.devices.some(({ id }) => id === removing);
        if (isUpToDate && served?.version === known.version) return;
        if (isUpToDate) this.emit("rollback");
        const day = known
            ? dayOf(http.serverNow())
            : await deletionNotices.firstUnusedDay();
        const list = isUpToDate ? known.signed : this.#nextList(removing, day);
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
        await db.transact((tx) =>
            directory.verifyAndKeep(tx, self.chatKey, list),
        );
    }

    #reconcile(removing: null | string): Promise<void> {
        return compareAndSwap(CONFLICTS, () => this.#publish(removing));
    }
}
