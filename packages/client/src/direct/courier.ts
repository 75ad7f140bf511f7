import { LRUCache } from "lru-cache";

import { fromHex, mailboxHash } from "@ecmw/crypto";
import { MINUTE, SECOND } from "@ecmw/wire";
import {
    ackFrame,
    refuseFrame,
    type RefuseFrame,
    RELAY_WINDOW,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { Account } from "../account.ts";
import type { Introducer } from "./introducer.ts";
import type { Outbox } from "./outbox.ts";

import {
    isUnsealed,
    isWaiting,
    type Letter,
    letterKey,
    letters,
    type Parcel,
} from "./letters.ts";

/** The first try and three retries take two minutes. */
const ROUND_MS = 30 * SECOND;
const ROUNDS = 4;
const LONGEST_ROUND_MS = 10 * MINUTE;
const IN_FLIGHT = RELAY_WINDOW / 2;
/** A receipt often follows within this time, and then one commit saves both. */
const ACK_DELAY_MS = 50;

const REASONS: Record<RefuseFrame["code"], string> = {
    busy: "The server is busy",
    mailbox_full: "Their mailbox is full",
    not_stored: "The server could not store it",
    stale_devices: "Their devices could not be reached",
};

interface Errand {
    /** When this round has failed. Null before it starts, and while offline. */
    dueAt: null | number;
    failedRounds: number;
    letter: Letter;
    reason: string;
    /** Envelopes sent in this round. */
    tried: Set<string>;
}

/** Takes sealed parcels to the server, and tries again until they are acknowledged. Only time online counts. */
export class Courier {
    readonly #account: Account;
    readonly #errands = new Map<string, Errand>();
    /** Envelopes that the server has not answered yet. */
    readonly #inFlight = new Set<string>();
    /** By envelope, for the whole round: a refusal may be of an earlier try, with this try's ack still to come. */
    readonly #letterKeys = new Map<string, string>();
    readonly #introducer: Introducer;
    readonly #mailboxes = new LRUCache<string, Uint8Array>({ max: 512 });
    readonly #outbox: Outbox;
    #timer: null | { cancel: () => void; dueAt: number } = null;

    constructor(account: Account, outbox: Outbox, introducer: Introducer) {
        this.#account = account;
        this.#introducer = introducer;
        this.#outbox = outbox;
        const { db, socket, tasks } = account;
        for (const letter of db.all(letters))
            this.#follow(letterKey(letter), letter);
        db.watch(letters, (changes) => {
            for (const { after, key } of changes) this.#follow(key, after);
            this.#dispatch();
        });
        const saveAcks = tasks.job(() =>
            db.transact((tx) => outbox.saveAcks(tx)),
        );
        let isSaveDue = false;
        socket.onFrame(ackFrame, ({ id }) => {
            const key = this.#letterKeys.get(id);
            if (key === undefined) return;
            this.#inFlight.delete(id);
            outbox.noteAck(key, id);
            if (this.#errands.get(key)?.letter.kind === "handshake")
                saveAcks.wake();
            if (this.#inFlight.size === IN_FLIGHT / 2) this.#dispatch();
            if (isSaveDue) return;
            isSaveDue = true;
            tasks.after(ACK_DELAY_MS, () => {
                isSaveDue = false;
                saveAcks.wake();
            });
        });
        socket.onFrame(refuseFrame, (frame) => this.#refused(frame));
        socket.on("ready", () => this.#dispatch());
        socket.on("close", () => {
            for (const errand of this.#errands.values()) this.#endRound(errand);
        });
    }

    #arm(dueAt: number): void {
        if (this.#timer && this.#timer.dueAt <= dueAt) return;
        const { clock, tasks } = this.#account;
        this.#timer?.cancel();
        this.#timer = {
            cancel: tasks.after(Math.ceil(dueAt - clock.monotonic()), () =>
                this.#expire(),
            ),
            dueAt,
        };
    }

    #dispatch(): void {
        if (!this.#account.socket.isReady) return;
        // Mail that overtook its handshake could not be opened.
        const unintroduced = new Set<string>();
        for (const errand of this.#errands.values()) {
            if (errand.letter.kind !== "handshake") continue;
            unintroduced.add(errand.letter.id);
            this.#run(errand, new Set());
        }
        for (const errand of this.#errands.values()) {
            if (this.#inFlight.size >= IN_FLIGHT) break;
            this.#run(errand, unintroduced);
        }
    }

    #endRound(errand: Errand): void {
        for (const id of errand.tried) {
            this.#inFlight.delete(id);
            this.#letterKeys.delete(id);
        }
        errand.tried.clear();
        errand.dueAt = null;
    }

    #expire(): void {
        const { clock, db, tasks } = this.#account;
        this.#timer = null;
        for (const [key, errand] of this.#errands) {
            if (errand.dueAt === null) continue;
            if (errand.dueAt > clock.monotonic()) {
                this.#arm(errand.dueAt);
                continue;
            }
            errand.failedRounds += 1;
            if (
                errand.failedRounds >= ROUNDS &&
                errand.letter.role === "message" &&
                errand.letter.state === "queued"
            ) {
                errand.dueAt = clock.monotonic() + ROUND_MS;
                this.#arm(errand.dueAt);
                tasks.run(() =>
                    db.transact((tx) =>
                        this.#outbox.fail(tx, key, errand.reason),
                    ),
                );
            } else {
                this.#endRound(errand);
            }
        }
        this.#dispatch();
    }

    #follow(key: string, letter: Letter | undefined): void {
        const errand = this.#errands.get(key);
        if (!letter || !isWaiting(letter)) {
            if (errand) this.#endRound(errand);
            this.#errands.delete(key);
        } else if (errand) {
            errand.letter = letter;
            if (errand.dueAt !== null) this.#askForSessions(letter);
        } else {
            this.#errands.set(key, {
                dueAt: null,
                failedRounds: 0,
                letter,
                reason: "The server did not answer",
                tried: new Set(),
            });
        }
    }

    #askForSessions({ parcels, to }: Letter): void {
        if (parcels?.some(isUnsealed) ?? true) this.#introducer.reach(to);
    }

    #refused({ code, id }: RefuseFrame): void {
        const errand = this.#errands.get(this.#letterKeys.get(id) ?? "");
        if (!errand) return;
        this.#inFlight.delete(id);
        errand.reason = REASONS[code];
        if (code === "stale_devices")
            this.#introducer.refresh(errand.letter.to);
        if (this.#inFlight.size === 0) this.#dispatch();
    }

    /** After a new device list, refused parcels need not wait for their next round. */
    restart(chatKey: string): void {
        for (const errand of this.#errands.values()) {
            if (errand.letter.to === chatKey) this.#endRound(errand);
        }
        this.#dispatch();
    }

    #run(errand: Errand, unintroduced: Set<string>): void {
        const { letter, tried } = errand;
        if (errand.dueAt === null) {
            errand.dueAt =
                this.#account.clock.monotonic() +
                Math.min(
                    LONGEST_ROUND_MS,
                    ROUND_MS *
                        2 ** Math.max(0, errand.failedRounds + 1 - ROUNDS),
                );
            this.#arm(errand.dueAt);
            this.#askForSessions(letter);
        }
        for (const { deviceId, envelope } of letter.parcels ?? []) {
            if (
                !envelope ||
                tried.has(envelope.id) ||
                unintroduced.has(envelope.sessionId)
            )
                continue;
            tried.add(envelope.id);
            this.#inFlight.add(envelope.id);
            this.#letterKeys.set(envelope.id, letterKey(letter));
            this.#send(letter, deviceId, envelope);
        }
    }

    #send(
        { kind, to }: Letter,
        deviceId: string,
        { ciphertext, fromKey, id }: NonNullable<Parcel["envelope"]>,
    ): void {
        const { contacts, directory, primitives, self, socket } = this.#account;
        const toHash =
            this.#mailboxes.get(deviceId + to) ??
            mailboxHash(primitives, directory.hashOf(to), deviceId);
        this.#mailboxes.set(deviceId + to, toHash);
        const given = contacts.profile(to)?.pass;
        const pass =
            to === self.chatKey
                ? self.pass
                : given === undefined
                  ? null
                  : fromHex(given);
        socket.send<SendFrame>({
            type: "send",
            id,
            fromKey,
            ciphertext,
            kind,
            toHash,
            listVersion: directory.get(to)?.version ?? 0,
            pass,
        });
    }
}
