import { LRUCache } from "lru-cache";

import { mailboxHash, type Primitives } from "@ecmw/crypto";
import { MINUTE, SECOND } from "@ecmw/wire";
import {
    ackFrame,
    copyFrame,
    type RefuseFrame,
    refuseFrame,
    RELAY_WINDOW,
    sendFrame,
} from "@ecmw/wire/relay";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Job, Tasks } from "../core/tasks/index.ts";
import type {
    AccountSocket,
    AnonymousSocket,
    Connectivity,
} from "../core/transport/index.ts";
import type { Directory } from "../identity/index.ts";
import type { Outbox } from "./outbox.ts";
import type { SessionBuilder } from "./sessionBuilder.ts";

import {
    type DeviceDelivery,
    isStaleHandshake,
    isUnsealed,
    isUrgent,
    isWaiting,
    type OutboxItem,
    outboxItems,
    outboxKey,
} from "./outboxItem.ts";
import { PacedSessions } from "./pacedSessions.ts";

/** The first try and three retries take two minutes. */
const ROUND_MS = 30 * SECOND;
const ROUNDS = 4;
const LONGEST_ROUND_MS = 10 * MINUTE;
const IN_FLIGHT = RELAY_WINDOW / 2;
/** What is not urgent leaves the rest of the window free. */
const IN_FLIGHT_UNHURRIED = 32;
/** A receipt often follows within this time, and then one commit saves both. */
const ACK_DELAY_MS = 50;

const REASONS: Record<RefuseFrame["code"], string> = {
    busy: "The server is busy",
    mailbox_full: "Their mailbox is full",
    not_stored: "The server could not store it",
    server_full: "The server is short of storage",
    stale_devices: "Their devices could not be reached",
};

interface SendAttempt {
    /** When this round times out. Null before it starts, and while offline. */
    dueAt: null | number;
    failedRounds: number;
    item: OutboxItem;
    reason: string;
    /** Envelopes sent in this round. */
    tried: Set<string>;
}

interface Deps {
    anonymous: AnonymousSocket;
    clock: Clock;
    connectivity: Connectivity;
    db: Database;
    directory: Directory;
    outbox: Outbox;
    ownKey: string;
    /** The pass that selects the contacts' quota in someone's mailbox, if we have it. */
    passFor: (chatKey: string) => null | Uint8Array;
    primitives: Primitives;
    sessionBuilder: SessionBuilder;
    socket: AccountSocket;
    tasks: Tasks;
}

/** Sends sealed envelopes to the server, and tries again until they are acknowledged. Only time online counts. */
export class OutboxSender {
    readonly #deps: Deps;
    readonly #attempts = new Map<string, SendAttempt>();
    /** Envelopes that the server has not answered yet. */
    readonly #inFlight = new Set<string>();
    /** By envelope id. An entry outlives a refusal, which may be of an earlier try whose successor is still to be acknowledged. */
    readonly #itemKeys = new Map<string, string>();
    readonly #mailboxes = new LRUCache<string, Uint8Array>({ max: 512 });
    readonly #paced: PacedSessions;
    readonly #redoHandshakes: Job;

    #timer: null | { cancel: () => void; dueAt: number } = null;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#paced = new PacedSessions(deps);
        const { anonymous, connectivity, db, outbox, socket, tasks } = deps;
        this.#redoHandshakes = tasks.job(() =>
            db.transact((tx) => outbox.dropStaleHandshakes(tx)),
        );
        for (const item of db.all(outboxItems))
            this.#track(outboxKey(item), item);
        db.watch(outboxItems, (changes) => {
            for (const { after, key } of changes) this.#track(key, after);
            this.#dispatch();
        });
        const saveAcks = tasks.job(() =>
            db.transact((tx) => outbox.saveAcks(tx)),
        );
        let isSaveDue = false;
        const onAck = ({ id }: { id: string }): void => {
            const key = this.#itemKeys.get(id);
            if (key === undefined) return;
            this.#inFlight.delete(id);
            outbox.noteAck(key, id);
            if (this.#attempts.get(key)?.item.kind === "handshake")
                saveAcks.wake();
            if (this.#inFlight.size === IN_FLIGHT / 2) this.#dispatch();
            if (isSaveDue) return;
            isSaveDue = true;
            tasks.gather(ACK_DELAY_MS, () => {
                isSaveDue = false;
                saveAcks.wake();
            });
        };
        for (const carrier of [anonymous, socket]) {
            carrier.onFrame(ackFrame, onAck);
            carrier.onFrame(refuseFrame, (frame) => this.#onRefusal(frame));
        }
        connectivity.on("ready", () => this.#dispatch());
        connectivity.on("close", () => {
            this.#paced.clear();
            for (const attempt of this.#attempts.values())
                this.#endRound(attempt);
        });
    }

    #setTimer(dueAt: number): void {
        if (this.#timer && this.#timer.dueAt <= dueAt) return;
        const { clock, tasks } = this.#deps;
        this.#timer?.cancel();
        this.#timer = {
            cancel: tasks.after(Math.ceil(dueAt - clock.monotonic()), () =>
                this.#onTimeout(),
            ),
            dueAt,
        };
    }

    #dispatch(): void {
        if (!this.#deps.connectivity.isReady) return;
        // An envelope waits for its handshake to be acknowledged, since it could not be opened before that.
        const pendingHandshakes = new Set<string>();
        const urgent = new Set<string>();
        for (const attempt of this.#attempts.values()) {
            const { item } = attempt;
            if (isUrgent(item, this.#deps.ownKey)) urgent.add(item.to);
            if (item.kind !== "handshake") continue;
            pendingHandshakes.add(item.id);
            if (isStaleHandshake(item, this.#deps.clock.now()))
                this.#redoHandshakes.wake();
            else this.#run(attempt, new Set());
        }
        // By recipient, so that each still gets their mail in the order in which it was written.
        for (const limit of [IN_FLIGHT, IN_FLIGHT_UNHURRIED])
            for (const attempt of this.#attempts.values()) {
                if (this.#inFlight.size >= limit) break;
                if (attempt.item.kind === "handshake") continue;
                if (urgent.has(attempt.item.to) === (limit === IN_FLIGHT))
                    this.#run(attempt, pendingHandshakes);
            }
    }

    #endRound(attempt: SendAttempt): void {
        for (const id of attempt.tried) {
            this.#inFlight.delete(id);
            this.#itemKeys.delete(id);
        }
        attempt.tried.clear();
        attempt.dueAt = null;
    }

    #onTimeout(): void {
        const { clock, db, tasks } = this.#deps;
        this.#timer = null;
        for (const [key, attempt] of this.#attempts) {
            if (attempt.dueAt === null) continue;
            if (attempt.dueAt > clock.monotonic()) {
                this.#setTimer(attempt.dueAt);
                continue;
            }
            attempt.failedRounds += 1;
            const { role, state } = attempt.item;
            const fails = attempt.failedRounds >= ROUNDS && state === "queued";
            if (fails && role !== "plumbing")
                tasks.run(() =>
                    db.transact((tx) =>
                        this.#deps.outbox.fail(tx, key, attempt.reason),
                    ),
                );
            if (fails && role === "message") {
                attempt.dueAt = clock.monotonic() + ROUND_MS;
                this.#setTimer(attempt.dueAt);
            } else this.#endRound(attempt);
        }
        this.#dispatch();
    }

    #track(key: string, item: OutboxItem | undefined): void {
        const attempt = this.#attempts.get(key);
        if (!item || !isWaiting(item)) {
            if (attempt) this.#endRound(attempt);
            this.#attempts.delete(key);
        } else if (attempt?.item.postedAt === item.postedAt) {
            attempt.item = item;
            if (attempt.dueAt !== null) this.#askForSessions(item);
        } else {
            // A Retry starts its count of rounds again.
            if (attempt) this.#endRound(attempt);
            this.#attempts.set(key, {
                dueAt: null,
                failedRounds: 0,
                item,
                reason: "The server did not answer",
                tried: new Set(),
            });
        }
    }

    #askForSessions(item: OutboxItem): void {
        const { directory, ownKey, sessionBuilder } = this.#deps;
        const { parcels, to } = item;
        if (parcels && !parcels.some(isUnsealed)) return;
        if (!isUrgent(item, ownKey)) this.#paced.ensureSessions(to);
        else if (!parcels && directory.get(to)) sessionBuilder.refresh(to);
        else sessionBuilder.ensureSessions(to);
    }

    #onRefusal({ code, id }: RefuseFrame): void {
        const attempt = this.#attempts.get(this.#itemKeys.get(id) ?? "");
        if (!attempt) return;
        this.#inFlight.delete(id);
        attempt.reason = REASONS[code];
        if (code === "stale_devices")
            this.#deps.sessionBuilder.refresh(attempt.item.to);
        if (this.#inFlight.size === 0) this.#dispatch();
    }

    /** After a new device list, refused deliveries need not wait for their next round. */
    restart(chatKey: string): void {
        for (const attempt of this.#attempts.values()) {
            if (attempt.item.to === chatKey) this.#endRound(attempt);
        }
        this.#dispatch();
    }

    #run(attempt: SendAttempt, pendingHandshakes: Set<string>): void {
        const { item, tried } = attempt;
        if (attempt.dueAt === null) {
            attempt.dueAt =
                this.#deps.clock.monotonic() +
                Math.min(
                    LONGEST_ROUND_MS,
                    ROUND_MS *
                        2 ** Math.max(0, attempt.failedRounds + 1 - ROUNDS),
                );
            this.#setTimer(attempt.dueAt);
            this.#askForSessions(item);
        }
        for (const { deviceId, envelope } of item.parcels ?? []) {
            if (
                !envelope ||
                tried.has(envelope.id) ||
                pendingHandshakes.has(envelope.sessionId)
            )
                continue;
            tried.add(envelope.id);
            this.#inFlight.add(envelope.id);
            this.#itemKeys.set(envelope.id, outboxKey(item));
            this.#send(item, deviceId, envelope);
        }
    }

    #send(
        { kind, to }: OutboxItem,
        deviceId: string,
        { ciphertext, fromKey, id }: NonNullable<DeviceDelivery["envelope"]>,
    ): void {
        const { anonymous, directory, ownKey, passFor, primitives, socket } =
            this.#deps;
        const toHash =
            this.#mailboxes.get(deviceId + to) ??
            mailboxHash(primitives, directory.hashOf(to), deviceId);
        this.#mailboxes.set(deviceId + to, toHash);
        const frame = {
            id,
            fromKey,
            ciphertext,
            kind,
            toHash,
            listVersion: directory.get(to)?.version ?? 0,
            pass: passFor(to),
        };
        if (to === ownKey) socket.send(copyFrame, frame);
        else anonymous.send(sendFrame, frame);
    }
}
