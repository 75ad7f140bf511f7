import { DAY, HOUR, SECOND } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { History, Undelivered } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket } from "../core/transport/index.ts";
import type { Directory } from "../identity/index.ts";
import type { SharedStates } from "./sharedStates.ts";

import {
    NEW_DEVICE,
    NOT_DELIVERED,
    undelivered,
    undeliveredKey,
} from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import { awaitsFirstReceipt, outboxItems, outboxKey } from "./outboxItem.ts";

/** Not at once on connecting either, since the receipts may be waiting in the mailbox. */
const LOOK_EVERY = 15 * SECOND;
const LONGEST_PAUSE = HOUR;
/** A device list is fetched again after this share of the time that its mail has waited. */
const PAUSE_SHARE = 1 / 4;
const FETCHES_PER_LOOK = 10;

interface Deps {
    clock: Clock;
    db: Database;
    directory: Directory;
    history: History;
    sharedStates: SharedStates;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Sees to it that nothing stays "sent" for good: it fails what a new device of the recipient lacks, and what has expired. */
export class ReceiptWatch {
    readonly #deps: Deps;
    /** By chat key, while something waits for their receipt. */
    #fetchedAt = new Map<string, number>();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, socket, tasks } = deps;
        const look = tasks.job(async () => {
            if (!socket.isReady) return;
            await db.transact((tx) => this.review(tx));
            // What it finds is only shown, so it can wait until someone looks.
            if (tasks.isInFront) await this.#fetchLists();
        });
        let cancel: (() => void) | null = null;
        const schedule = (): void => {
            cancel ??= tasks.later(LOOK_EVERY, () => {
                cancel = null;
                if (!db.all(undelivered).some(isSent)) return;
                look.wake();
                schedule();
            });
        };
        db.watch(undelivered, () => socket.isReady && schedule());
        socket.on("ready", schedule);
        socket.on("close", () => {
            cancel?.();
            cancel = null;
        });
    }

    /** With a chat key, it looks only at whether that account has a new device. */
    async review(tx: Transaction, chatKey?: string): Promise<void> {
        const { clock, history, sharedStates } = this.#deps;
        const expiredBefore = clock.now() - MAIL_DAYS * DAY;
        const missed = new Map<string, string[]>();
        for (const record of tx.all(undelivered).filter(isSent)) {
            const { conversationId, id, leftAt } = record;
            if (conversationId !== (chatKey ?? conversationId)) continue;
            if (missesDevice(tx, record)) {
                await history.setState(tx, record, "failed", NEW_DEVICE);
                const ids = missed.get(conversationId) ?? [];
                missed.set(conversationId, ids);
                ids.push(id);
            } else if (chatKey === undefined && (leftAt ?? 0) < expiredBefore)
                await history.setState(tx, record, "failed", NOT_DELIVERED);
        }
        for (const [conversationId, ids] of missed)
            await sharedStates.share(tx, conversationId, ids, {
                failure: NEW_DEVICE,
            });
    }

    /** The server tells nobody of a new device, so whoever waits for a receipt has to ask. */
    async #fetchLists(): Promise<void> {
        const { clock, db, directory, history } = this.#deps;
        const now = clock.now();
        const sentAt = new Map<string, number>();
        for (const item of db.all(outboxItems).filter(awaitsFirstReceipt)) {
            const ref = { conversationId: item.to, id: item.id };
            const record = db.peek(undelivered, undeliveredKey(ref));
            if (!record || !isSent(record)) continue;
            const latest = Math.max(
                record.leftAt ?? 0,
                sentAt.get(item.to) ?? 0,
            );
            sentAt.set(item.to, latest);
        }
        this.#fetchedAt = new Map(
            [...this.#fetchedAt].filter(([chatKey]) => sentAt.has(chatKey)),
        );
        const due = [...sentAt].flatMap(([chatKey, since]) => {
            const last = Math.max(since, this.#fetchedAt.get(chatKey) ?? 0);
            const isOpen = chatKey === history.viewing;
            const share = isOpen ? 0 : (last - since) * PAUSE_SHARE;
            const pause = Math.min(LONGEST_PAUSE, share);
            const isDue =
                Math.abs(now - last) >= Math.max(LOOK_EVERY / 2, pause);
            return isDue ? [{ chatKey, rank: isOpen ? 0 : last }] : [];
        });
        due.sort((a, b) => a.rank - b.rank);
        for (const { chatKey } of due.slice(0, FETCHES_PER_LOOK)) {
            await directory.fetch(chatKey);
            this.#fetchedAt.set(chatKey, now);
        }
    }
}

function isSent({ state }: Undelivered): boolean {
    return state === "sent";
}

/** Whether this device sent it, and to a list that lacked one of the recipient's present devices. */
function missesDevice(
    tx: Transaction,
    { conversationId: to, id }: Undelivered,
): boolean {
    const item = tx.peek(outboxItems, outboxKey({ id, to }));
    const listed = tx.peek(deviceLists, to)?.devices ?? [];
    return (
        item?.state === "sent" &&
        listed.some(
            (device) =>
                !item.parcels?.some(({ deviceId }) => deviceId === device.id),
        )
    );
}
