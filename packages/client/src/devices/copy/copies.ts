import { EventEmitter } from "eventemitter3";

import type { Primitives } from "@ecmw/crypto";

import { removalMark } from "@ecmw/wire/identity";

import type { Chats, History } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { AccountSocket } from "../../core/transport/index.ts";
import type { Directory, Enrolment } from "../../identity/index.ts";

import { hasNeverLeft, typeOf } from "../../conversations/index.ts";
import { deviceLists } from "../../identity/index.ts";
import { HistoryExporter } from "../historyExport.ts";
import { HistoryImporter } from "../historyImport.ts";
import { CopyChannel, type CopyMessage } from "./channel.ts";
import { type CopyNotice, CopyNotices } from "./notices.ts";
import { type CopyRecord, historyCopies, newCopy } from "./records.ts";
import { CopyRunner } from "./runner.ts";
import { copyReceiver, copySender, type CopySide } from "./sides.ts";

export interface HistoryCopy {
    copied: number;
    /** The other device's, once it is known. */
    deviceId: null | string;
    deviceName: null | string;
    direction: CopyRecord["direction"];
    id: string;
    /** Why it failed, or what holds it up. */
    reason: null | string;
    /** "offered": the new device is not set up yet. "waiting": it goes on by itself when it can. */
    step: "copying" | "done" | "failed" | "offered" | "waiting";
    total: number;
}

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    deviceId: string;
    directory: Directory;
    enrolment: Enrolment;
    history: History;
    socket: AccountSocket;
    ownKey: string;
    primitives: Primitives;
    sync: Sync;
    tasks: Tasks;
}

/** Copies direct chats and their files to another device. Both devices store the copy, so it outlives locks and restarts. */
export class HistoryCopies extends EventEmitter<{
    change: [];
    /** The device that this one paired is on the list. */
    paired: [tx: Transaction, deviceId: string];
}> {
    readonly #deps: Deps;
    /** Those that finished since the unlock. */
    readonly #finished = new Map<string, HistoryCopy>();
    readonly #notices: CopyNotices;
    readonly #runners = new Map<string, CopyRunner>();

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        const { chats, db, deviceId, directory, enrolment } = deps;
        const { ownKey, primitives, tasks } = deps;
        this.#notices = new CopyNotices(
            { chats, deviceId, ownKey, primitives },
            (tx, copy, notice) => this.#onNotice(tx, copy, notice),
        );
        directory.onChange((tx, { chatKey }) => {
            if (chatKey === ownKey) this.#failRemoved(tx);
        });
        const starter = tasks.job(() => this.#startDue());
        db.watch(historyCopies, () => {
            starter.wake();
            // After the commit's callbacks, so that a finished copy is never seen as missing.
            tasks.run(() => this.emit("change"));
        });
        enrolment.on("change", starter.wake);
        starter.wake();
    }

    get all(): HistoryCopy[] {
        const stored = this.#deps.db.all(historyCopies);
        return [
            ...stored.map((copy) => this.#viewOf(copy)),
            ...this.#finished.values(),
        ];
    }

    /** Takes the pairing's secret, on the old device with the new one's name. Resolves to the copy's id. */
    async begin(
        direction: CopyRecord["direction"],
        secret: Uint8Array,
        peerName: null | string = null,
    ): Promise<string> {
        const { db, primitives } = this.#deps;
        const copy = { ...newCopy(primitives, direction, secret), peerName };
        await db.transact((tx) => tx.put(historyCopies, copy));
        return copy.id;
    }

    /** Ends a copy and tells the other device, or clears one that failed. */
    stop(id: string): Promise<void> {
        return this.#deps.db.transact(async (tx) => {
            const copy = tx.peek(historyCopies, id);
            if (!copy) return;
            tx.delete(historyCopies, id);
            await this.#notices.send(tx, copy, "stopped");
        });
    }

    #failRemoved(tx: Transaction): void {
        const removed = tx.peek(deviceLists, this.#deps.ownKey)?.removed;
        for (const copy of tx.all(historyCopies))
            if (
                copy.secret &&
                copy.peerId &&
                removed?.includes(removalMark(copy.peerId))
            )
                fail(tx, copy, "The other device was taken off your account.");
    }

    #finish(tx: Transaction, copy: CopyRecord): void {
        tx.delete(historyCopies, copy.id);
        const view = this.#viewOf(copy);
        const done = { ...view, copied: view.total, reason: null };
        tx.afterCommit(() =>
            this.#finished.set(copy.id, { ...done, step: "done" }),
        );
    }

    #onNotice(
        tx: Transaction,
        copy: CopyRecord,
        { deviceId, event }: CopyNotice,
    ): void {
        if (event === "ready") this.#onReady(tx, copy, deviceId);
        else if (event === "finished") this.#finish(tx, copy);
        else fail(tx, copy, "It was stopped on the other device.");
    }

    #onReady(tx: Transaction, copy: CopyRecord, deviceId: string): void {
        tx.afterCommit(() => this.#runners.get(copy.id)?.hurry());
        if (copy.peerId !== null) return;
        tx.put(historyCopies, { ...copy, peerId: deviceId });
        this.#failRemoved(tx);
        if (copy.direction === "out") this.emit("paired", tx, deviceId);
    }

    async #savePage(id: string, page: CopyMessage<"page">): Promise<void> {
        const { clock, db, history, ownKey } = this.#deps;
        await db.transact(async (tx) => {
            const copy = tx.peek(historyCopies, id);
            if (!copy?.secret) return;
            await new HistoryImporter({
                clock,
                history,
                ownKey,
                unsentReason: "Still waiting on your other device",
            }).merge(tx, page.records);
            const { deviceId: peerId, next: cursor, total } = page;
            const moved = { ...copy, cursor, peerId, total };
            tx.put(historyCopies, moved);
            if (cursor) return;
            await this.#notices.send(tx, copy, "finished");
            this.#finish(tx, moved);
        });
    }

    #sideOf({ direction, id }: CopyRecord, secret: Uint8Array): CopySide {
        const { db, deviceId, history, socket, ownKey, primitives, sync } =
            this.#deps;
        const channel = new CopyChannel(socket, primitives, secret);
        if (direction === "in")
            return copyReceiver(channel, (page) => this.#savePage(id, page));
        return copySender({
            channel,
            deviceId,
            exporter: new HistoryExporter(
                { db, history, ownKey },
                {
                    conversation: (conversationId) =>
                        typeOf(conversationId) === "direct",
                    // One that has yet to leave this device reaches the new one when it does.
                    message: (message) =>
                        message.state !== "queued" &&
                        !hasNeverLeft(db, message),
                },
            ),
            // Contacts reach the new device by sync.
            prepare: () => sync.now(),
            saveProgress: (cursor, total) =>
                db.transact((tx) => {
                    const copy = tx.peek(historyCopies, id);
                    if (copy) tx.put(historyCopies, { ...copy, cursor, total });
                }),
        });
    }

    /**
     * The new device starts once it is listed, and so gets new mail by itself. The old one starts on its "ready", which
     * lies in the mailbox behind all that was sent to the old device alone. So the copy leaves no gap.
     */
    async #startDue(): Promise<void> {
        const { clock, db, enrolment, tasks } = this.#deps;
        if (enrolment.state !== "enrolled") return;
        for (const copy of db.all(historyCopies)) {
            const { id, secret } = copy;
            if (!secret || isOffered(copy) || this.#runners.has(id)) continue;
            await db.transact((tx) => this.#notices.send(tx, copy, "ready"));
            const runner = new CopyRunner({
                clock,
                cursor: () => {
                    const now = db.peek(historyCopies, id);
                    return now?.secret ? now.cursor : undefined;
                },
                onChange: () => this.emit("change"),
                side: this.#sideOf(copy, secret),
                tasks,
            });
            this.#runners.set(id, runner);
        }
    }

    #viewOf(copy: CopyRecord): HistoryCopy {
        const { cursor, direction, failure, id, peerId, peerName } = copy;
        const { enrolment } = this.#deps;
        const runner = this.#runners.get(id);
        const copied = cursor?.count ?? 0;
        const reason = failure ?? runner?.problem ?? null;
        const isWaiting = runner
            ? runner.isWaiting
            : enrolment.state === "full";
        const active = isWaiting || reason ? "waiting" : "copying";
        return {
            copied,
            deviceId: peerId,
            deviceName:
                enrolment.devices.find((device) => device.id === peerId)
                    ?.name ?? peerName,
            direction,
            id,
            reason,
            step: failure ? "failed" : isOffered(copy) ? "offered" : active,
            total: Math.max(copied, copy.total),
        };
    }
}

function fail(tx: Transaction, copy: CopyRecord, failure: string): void {
    tx.put(historyCopies, { ...copy, failure, secret: null });
}

function isOffered({ direction, peerId }: CopyRecord): boolean {
    return direction === "out" && peerId === null;
}
