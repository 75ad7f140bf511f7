import { EventEmitter } from "eventemitter3";

import { passHash, type Primitives } from "@ecmw/crypto";
import {
    dayOf,
    HOUR,
    isRefusal,
    MINUTE,
    mutex,
    SECOND,
    SERVER_FULL,
    SocketClose,
} from "@ecmw/wire";
import {
    type DeviceEntry,
    type DeviceStatus,
    deviceStatusFrame,
    MAX_DEVICES,
    type PrekeyUpload,
    publishIdentity,
    removalMark,
    replacePrekeys,
} from "@ecmw/wire/identity";

import type { Database } from "../core/database/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket } from "../core/transport/index.ts";
import type { Vault } from "../core/vault/index.ts";
import type { DeletionNotices } from "./deletionNotices.ts";
import type { Directory } from "./directory.ts";
import type { Prekeys } from "./prekeys.ts";
import type { Self } from "./self.ts";

import { InputError } from "../core/errors.ts";
import { parseName } from "../core/names.ts";
import { backoff } from "../core/tasks/index.ts";
import { compareAndSwap } from "../core/transport/index.ts";
import {
    type DeviceLabel,
    ownEntry,
    ownKeys,
    readLabel,
    sealLabel,
} from "./deviceLabel.ts";
import { deviceLists, isSameDevice, type KnownList } from "./knownList.ts";
import { revivedIn, signNextList } from "./nextList.ts";
import { prekeySecrets } from "./prekeys.ts";

const LOOK_FOR_PLACE_EVERY = 15 * SECOND;
const CONFLICTS = { attempts: 5, codes: ["list_changed"] };
/** Fetching the list then finds out whether this device was removed, or its keys replaced. */
const TURNED_AWAY: number[] = [
    SocketClose.unauthorized,
    SocketClose.unknownDevice,
    SocketClose.wrongServer,
];

/** "full": five other devices are listed, and one must be removed before this one can join. "deleted": the whole account was. */
export type EnrolmentState =
    "deleted" | "enrolled" | "full" | "pending" | "removed";

export interface OwnDevice extends DeviceLabel {
    id: string;
    isCurrent: boolean;
}

type ListEdit = (devices: DeviceEntry[]) => DeviceEntry[];

function without(deviceId: string): ListEdit {
    return (devices) => devices.filter(({ id }) => id !== deviceId);
}

interface Deps {
    db: Database;
    deletionNotices: DeletionNotices;
    deviceName: string;
    directory: Directory;

    prekeys: Prekeys;
    primitives: Primitives;
    self: Self;
    socket: AccountSocket;
    tasks: Tasks;
    vault: Pick<Vault, "verifyPasscode">;
}

/** Keeps this device on the account's signed list, with prekeys on the server. It works in the background. */
export class Enrolment extends EventEmitter<{
    change: [];
    /** The server is known to serve this device's latest prekeys. */
    prekeysChecked: [];
    /** The server seems to have lost recent data. */
    rollback: [];
}> {
    readonly #deps: Deps;
    /** The version of the list that the server was last found to hold rightly. */
    #checkedVersion: number | undefined;
    /** Once it is set, nothing is published. */
    #ended: "deleted" | "removed" | null = null;
    /** Prekeys wait for this connection's status, which an upload would outdate on its way. */
    #hasStatus = false;
    readonly #mutex = mutex();
    #lacksRoom = false;
    #listDue: boolean;
    #status: null | DeviceStatus = null;
    /** Kept until the server has it, so that retries make no new keys. */
    #upload: null | PrekeyUpload = null;

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { db, primitives, self, socket, tasks } = deps;
        this.#listDue = this.state !== "enrolled";
        let cancelLook = (): void => undefined;
        const job = tasks.repeat(HOUR, async () => {
            await this.#mutex(() => this.#maintain());
            cancelLook();
            if (this.state !== "full") return;
            // A device that is not signed in is told nothing when a place comes free.
            this.#listDue = true;
            cancelLook = tasks.after(LOOK_FOR_PLACE_EVERY, job.wake);
        });
        socket.onFrame(deviceStatusFrame, (status) => {
            this.#hasStatus = true;
            this.#status = status;
            this.#listDue ||= status.listVersion !== this.#checkedVersion;
            job.wake();
        });
        let timesTurnedAway = 0;
        socket.setSignsIn(!this.#listDue);
        socket.on("ready", () => (timesTurnedAway = 0));
        socket.on("close", (code) => {
            this.#hasStatus = false;
            if (!TURNED_AWAY.includes(code)) return;
            socket.setSignsIn(false);
            this.#listDue = true;
            // A server that lists this device and still turns it away must not keep it busy.
            if (timesTurnedAway++ === 0) job.wake();
            else
                tasks.after(
                    backoff(primitives, timesTurnedAway, MINUTE),
                    job.wake,
                );
        });
        db.watch(prekeySecrets, job.wake);
        db.watch(deviceLists, (changes) => {
            if (!changes.some(({ key }) => key === self.chatKey)) return;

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

    /** The server had no room for this device, which keeps trying. */
    get isWaitingForRoom(): boolean {
        return this.#lacksRoom && this.state === "pending";
    }

    get state(): EnrolmentState {
        if (this.#ended) return this.#ended;
        const { id } = this.#deps.self.device;
        const list = this.#list();
        if (list?.devices.some((device) => device.id === id)) return "enrolled";
        // A list that merely lacks us may have been built on an old one, so only a named removal counts.
        if (list?.removed.includes(removalMark(id))) return "removed";
        return this.#others().length >= MAX_DEVICES ? "full" : "pending";
    }

    /** For work that the server takes without knowing whose it is. It rejects once the account is deleted or this device removed. */
    async requireAccount(): Promise<void> {
        const { socket } = this.#deps;
        if (socket.isReady) return;
        await this.#mutex(() => this.#reconcile());
        if (this.state === "deleted" || this.state === "removed")
            throw socket.outage();
    }

    /** Takes this device off the list, for the caller to erase it. Nothing is published after that. */
    leave(): Promise<void> {
        return this.#mutex(async () => {
            await this.#reconcile(without(this.#deps.self.device.id));
            this.#ended ??= "removed";
        });
    }

    /** Takes another device off the list. If the list was full, this one takes its place. */
    async remove(deviceId: string, passcode: string): Promise<void> {
        const { self, vault } = this.#deps;
        if (deviceId === self.device.id)
            throw new InputError("A device cannot remove itself.");
        await vault.verifyPasscode(passcode);
        await this.#mutex(() => this.#reconcile(without(deviceId)));
    }

    async rename(deviceId: string, text: string): Promise<void> {
        const { primitives, self } = this.#deps;
        const name = parseName(text);
        if (!name) throw new InputError("Give the device a name.");
        const renamed = (entry: DeviceEntry): DeviceEntry => {
            const before = readLabel(primitives, self.accountSecret, entry);
            if (entry.id !== deviceId || before.name === name) return entry;
            const label = sealLabel(primitives, self.accountSecret, deviceId, {
                ...before,
                name,
            });
            return { ...entry, label };
        };
        await this.#mutex(() =>
            this.#reconcile((devices) => {
                if (devices.length > MAX_DEVICES)
                    throw new InputError("Remove a device first.");
                if (!devices.some(({ id }) => id === deviceId))
                    throw new InputError("That device has been removed.");
                return devices.map(renamed);
            }),
        );
    }

    #list(): KnownList | undefined {
        return this.#deps.directory.get(this.#deps.self.chatKey);
    }

    async #maintain(): Promise<void> {
        const { prekeys, socket } = this.#deps;
        if (this.#ended) return;
        if (this.#listDue) {
            this.#listDue = false;
            await this.#reconcile().catch((error: unknown) => {
                this.#listDue = true;
                if (isRefusal(error, SERVER_FULL) && !this.#lacksRoom) {
                    this.#lacksRoom = true;
                    this.emit("change");
                }
                throw error;
            });
        }
        const status = this.#status;
        this.#status = null;
        if (this.state !== "enrolled" || !this.#hasStatus) return;
        const rolledBack = status !== null && !prekeys.agreeWith(status);
        if (rolledBack) {
            this.emit("rollback");
            await prekeys.reinstate(status);
        }
        if (this.#upload || rolledBack || prekeys.areDue(status)) {
            const body = (this.#upload ??= await prekeys.renew());
            await socket.call(replacePrekeys, { body });
            await prekeys.acknowledge(body);
            this.#upload = null;
        }
        this.emit("prekeysChecked");
    }

    /** Who belongs on the list: those known, with this device in place of an earlier install on the same phone. */
    #wanted(): DeviceEntry[] {
        const { deviceName, primitives, self } = this.#deps;
        const known = this.#list()?.devices ?? [];
        const own = known.find((entry) => isSameDevice(entry, ownKeys(self)));
        return [
            ...this.#others(),
            own ?? ownEntry(primitives, self, deviceName),
        ];
    }

    #others(): DeviceEntry[] {
        const { device, replacesDevice } = this.#deps.self;
        return (this.#list()?.devices ?? []).filter(
            ({ id }) => id !== device.id && id !== replacesDevice,
        );
    }

    async #publish(edit: ListEdit): Promise<void> {
        const { db, deletionNotices, directory, socket, prekeys } = this.#deps;
        const { primitives, self } = this.#deps;
        if (this.#ended) return;
        const served = await directory.read(self.chatKey);
        if (served) await db.transact((tx) => directory.keep(tx, served));
        const known = this.#list();
        const isOwn = (entry: DeviceEntry): boolean =>
            isSameDevice(entry, ownKeys(self));
        const listed = served?.devices.some(isOwn);
        // A device that enrols again has the notice of its earlier install.
        const noticeFor = known ? self.device.id : self.replacesDevice;
        if (
            !listed &&
            noticeFor &&
            (await deletionNotices.namesDevice(noticeFor))
        ) {
            this.#ended = "deleted";
            this.emit("change");
            return;
        }
        const devices = edit(this.#wanted());
        if (this.state === "removed" || devices.length > MAX_DEVICES) return;
        const stays = devices.some(isOwn);
        if (!stays && !known) return;
        const isKnownSound =
            known !== undefined &&
            // The directory gives version 0 for an impossible one.
            known.version > 0 &&
            !known.rekeyed?.includes(self.device.id) &&
            revivedIn(served, known).length === 0;
        const isUpToDate =
            isKnownSound &&
            devices.length === known.devices.length &&
            devices.every((entry) => known.devices.includes(entry));
        if (isUpToDate && served?.version === known.version) {
            this.#checkedVersion = known.version;
            return;
        }
        if (isUpToDate) this.emit("rollback");
        const day = known
            ? dayOf(socket.serverNow())
            : await deletionNotices.firstUnusedDay();
        const list = isUpToDate
            ? known
            : signNextList(primitives, self, { day, devices, known, served });
        // Prekeys that wait for room must not hold up a removal, so only a device that joins sends them here.
        const upload =
            stays && !listed ? (this.#upload ??= await prekeys.renew()) : null;
        await socket.call(publishIdentity, {
            body: {
                list: list.signed,
                replaces: served?.version ?? null,
                passHash: passHash(primitives, self.pass),
                prekeys: upload,
            },
        });
        if (upload) {
            await prekeys.acknowledge(upload);
            this.#upload = null;
        }
        this.#checkedVersion = list.version;
        if (stays) await db.transact((tx) => directory.keep(tx, list));
    }

    async #reconcile(edit: ListEdit = (devices) => devices): Promise<void> {
        await compareAndSwap(CONFLICTS, () => this.#publish(edit));
        this.#deps.socket.setSignsIn(this.state === "enrolled");
    }
}
