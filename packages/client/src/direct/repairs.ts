import { toHex } from "@ecmw/crypto";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { KnownList } from "../identity/index.ts";
import type { Outbox } from "./outbox.ts";
import type { Strangers } from "./strangers.ts";

import { letterKey, letters, MAX_RESENDS } from "./letters.ts";
import { forgetOldSeen } from "./seen.ts";
import {
    type PeerDevice,
    peerKey,
    peerSessions,
    type Sessions,
} from "./sessions.ts";

/** How long a device may stay silent before the first and second probe. */
const PROBE_AFTER = [HOUR, DAY];
/** Then this often, so that the handshake of the session in use has never expired on the server. */
const PROBE_EVERY = 7 * DAY;
/** Mail that a device sent before its removal may still be in our mailbox. */
const DROPPED_DEVICE_GRACE = 10 * MINUTE;
const SETTLE_MS = 20 * SECOND;
const INSPECT_EVERY = 5 * MINUTE;

/** Heals sessions that stopped working, and forgets what is too old to matter. */
export class Repairs {
    readonly #account: Account;
    readonly #outbox: Outbox;
    readonly #sessions: Sessions;
    readonly #strangers: Strangers;

    constructor(
        account: Account,
        sessions: Sessions,
        outbox: Outbox,
        strangers: Strangers,
    ) {
        this.#account = account;
        this.#outbox = outbox;
        this.#sessions = sessions;
        this.#strangers = strangers;
        const { clock, db, directory, enrolment, socket, tasks } = account;
        directory.onChange((tx, list) => this.#dropUnlisted(tx, list));
        enrolment.on("rollback", () =>
            tasks.run(() =>
                db.transact((tx) => this.#probeSilentDevices(tx, true)),
            ),
        );
        let cancel = (): void => undefined;
        const inspectIn = (milliseconds: number): void => {
            cancel = tasks.after(milliseconds, () => {
                tasks.run(() => db.transact((tx) => this.#inspect(tx)));
                inspectIn(INSPECT_EVERY);
            });
        };
        // Not at once on connecting, since the receipts may be waiting in the mailbox.
        socket.on("ready", () => inspectIn(SETTLE_MS));
        socket.on("close", () => cancel());
        tasks.repeat(DAY, () => forgetOldSeen(db, clock.now()));
    }

    /**
     * Gives up every session with the device and sends a probe, which needs a new one. The handshake makes the
     * device resend what we may have missed, and the probe's receipt shows what it missed.
     */
    startOver(tx: Transaction, peer: PeerDevice): void {
        if (tx.peek(peerSessions, peerKey(peer))?.forgetAt !== null) return;
        this.#sessions.markBroken(tx, peer);
        if (!this.#strangers.mayAnswer(tx, peer.chatKey)) return;
        this.#outbox.resend(tx, peer, ({ ackedAt }) => ackedAt === null);
        const id = toHex(this.#account.primitives.randomBytes(16));
        this.#outbox.post(tx, peer, id, { type: "probe", id }, "plumbing");
    }

    #dropUnlisted(tx: Transaction, { chatKey, devices }: KnownList): void {
        for (const peer of tx.all(peerSessions)) {
            if (peer.chatKey !== chatKey) continue;
            const isListed = devices.some(({ id }) => id === peer.deviceId);
            if (isListed !== (peer.forgetAt === null))
                tx.put(peerSessions, {
                    ...peer,
                    forgetAt: isListed
                        ? null
                        : this.#account.clock.now() + DROPPED_DEVICE_GRACE,
                });
        }
    }

    #inspect(tx: Transaction): void {
        const now = this.#account.clock.now();
        for (const peer of tx.all(peerSessions)) {
            if (peer.forgetAt !== null && peer.forgetAt < now)
                tx.delete(peerSessions, peerKey(peer));
        }
        for (const letter of tx.all(letters)) {
            const isOwedToPerson =
                letter.role === "message" && letter.state === "queued";
            const lastMoved = Math.max(
                letter.postedAt,
                ...(letter.parcels ?? []).map(({ ackedAt, resends }) =>
                    resends === 0 ? (ackedAt ?? 0) : 0,
                ),
            );
            if (
                !isOwedToPerson &&
                letter.kind !== "handshake" &&
                now - lastMoved > MAIL_DAYS * DAY
            )
                tx.delete(letters, letterKey(letter));
        }
        this.#probeSilentDevices(tx, false);
    }

    #probeSilentDevices(tx: Transaction, atOnce: boolean): void {
        const now = this.#account.clock.now();
        const debts = receiptsOwed(tx);
        for (const peer of tx.all(peerSessions)) {
            const debt = debts.get(peerKey(peer));
            if (!debt) {
                if (peer.probes === 0) continue;
                // It answered nothing, so it may know none of our sessions. The next message starts a new one.
                tx.put(peerSessions, { ...peer, probes: 0 });
                this.#sessions.markBroken(tx, peer);
                continue;
            }
            const patience =
                PROBE_AFTER[peer.probes] ??
                (debt.forContent ? PROBE_EVERY : Infinity);
            const isDue = now - Math.max(debt.since, peer.probedAt) >= patience;
            if (isDue)
                tx.put(peerSessions, {
                    ...peer,
                    probes: peer.probes + 1,
                    probedAt: now,
                });
            if (!isDue && !atOnce) continue;
            this.startOver(tx, peer);
            this.#resendOneMessage(tx, peer);
        }
    }

    /** A device that no longer knows us answers nothing until it has a request to show. */
    #resendOneMessage(tx: Transaction, peer: PeerDevice): void {
        let left = 1;
        this.#outbox.resend(
            tx,
            peer,
            (_, { role }) => role === "message" && left-- > 0,
        );
    }
}

interface Debt {
    /** False when only probes are unanswered. */
    forContent: boolean;
    since: number;
}

/** By device, for letters that can still be sent again. */
function receiptsOwed(tx: Transaction): Map<string, Debt> {
    const debts = new Map<string, Debt>();
    for (const { parcels, to, toAll } of tx.all(letters)) {
        for (const { ackedAt, deviceId, resends } of parcels ?? []) {
            if (ackedAt === null || resends >= MAX_RESENDS) continue;
            const name = peerKey({ chatKey: to, deviceId });
            const debt = debts.get(name);
            debts.set(name, {
                forContent: toAll || (debt?.forContent ?? false),
                since: Math.min(ackedAt, debt?.since ?? Infinity),
            });
        }
    }
    return debts;
}
