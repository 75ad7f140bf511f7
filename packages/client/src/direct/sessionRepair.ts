import { type Primitives, toHex } from "@ecmw/crypto";
import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AccountSocket } from "../core/transport/index.ts";
import type { Directory, Enrolment } from "../identity/index.ts";
import type { Outbox } from "./outbox.ts";
import type { Sessions } from "./sessions.ts";
import type { Strangers } from "./strangers.ts";

import { contactRecords, relationOf } from "../contacts/index.ts";
import { type KnownList } from "../identity/index.ts";
import {
    isProfile,
    MAX_RESENDS,
    type OutboxItem,
    outboxItems,
    outboxKey,
} from "./outboxItem.ts";
import { DROPPED_DEVICE_GRACE } from "./recentRemovals.ts";
import { forgetOldSeen } from "./seen.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";

/** How long a device may stay silent before the first and second probe. */
const PROBE_AFTER = [HOUR, DAY];
/** Then this often, so that the handshake of the session in use has never expired on the server. */
const PROBE_EVERY = 7 * DAY;

const SETTLE_MS = 20 * SECOND;
const INSPECT_EVERY = 5 * MINUTE;

interface Deps {
    clock: Clock;
    db: Database;
    directory: Directory;
    enrolment: Enrolment;
    outbox: Outbox;
    ownKey: string;
    primitives: Primitives;
    sessions: Sessions;
    socket: AccountSocket;
    strangers: Strangers;
    tasks: Tasks;
}

/** Heals sessions that stopped working, and forgets what is too old to matter. */
export class SessionRepair {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { clock, db, directory, enrolment, socket, tasks } = deps;
        directory.onChange((tx, list) => this.#dropUnlisted(tx, list));
        enrolment.on("rollback", () =>
            tasks.run(() =>
                db.transact((tx) => this.#probeSilentDevices(tx, true)),
            ),
        );
        let cancel = (): void => undefined;
        const inspectIn = (milliseconds: number): void => {
            cancel = tasks.later(milliseconds, () => {
                tasks.run(() => db.transact((tx) => this.#inspect(tx)));
                inspectIn(INSPECT_EVERY);
            });
        };
        // Not at once on connecting, since the receipts may be waiting in the mailbox.
        socket.on("ready", () => inspectIn(SETTLE_MS));
        socket.on("close", () => cancel());
        tasks.repeat(DAY, () => forgetOldSeen(db, clock.now()));
        const askAgain = tasks.job(() =>
            db.transact((tx) => this.#askForMissedMail(tx)),
        );
        db.watch(contactRecords, askAgain.wake);
        askAgain.wake();
    }

    /** A stranger may yet be accepted, or be a contact already on another of our devices that has still to sync. */
    noteMissedMail(tx: Transaction, from: PeerDevice): void {
        const peer = tx.peek(peerSessions, peerKey(from));
        if (peer && !peer.hasMissedMail)
            tx.put(peerSessions, { ...peer, hasMissedMail: true });
    }

    /**
     * Gives up every session with the device and sends a probe, which needs a new one. The handshake makes the
     * device resend what we may have missed, and the probe's receipt shows what it missed.
     */
    startOver(tx: Transaction, peer: PeerDevice): void {
        if (tx.peek(peerSessions, peerKey(peer))?.forgetAt !== null) return;
        this.#deps.sessions.markBroken(tx, peer);
        if (!this.#deps.strangers.mayAnswer(tx, peer.chatKey)) {
            this.noteMissedMail(tx, peer);
            return;
        }
        this.#deps.outbox.resend(tx, peer, ({ ackedAt }) => ackedAt === null);
        const id = toHex(this.#deps.primitives.randomBytes(16));
        this.#deps.outbox.add(tx, peer, id, { type: "probe", id }, "plumbing");
    }

    #askForMissedMail(tx: Transaction): void {
        for (const peer of tx.all(peerSessions)) {
            if (!peer.hasMissedMail) continue;
            const contact = tx.peek(contactRecords, peer.chatKey);
            if (relationOf(contact) !== "accepted") continue;
            tx.put(peerSessions, { ...peer, hasMissedMail: false });
            this.startOver(tx, peer);
        }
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
                        : this.#deps.clock.now() + DROPPED_DEVICE_GRACE,
                });
        }
    }

    #expire(tx: Transaction, item: OutboxItem): void {
        tx.delete(outboxItems, outboxKey(item));
        if (!isProfile(item, this.#deps.ownKey)) return;
        // No probe has renewed its session, whose handshake may have expired with it.
        for (const { deviceId } of item.parcels ?? [])
            this.#deps.sessions.markBroken(tx, { chatKey: item.to, deviceId });
    }

    #inspect(tx: Transaction): void {
        const now = this.#deps.clock.now();
        for (const peer of tx.all(peerSessions)) {
            if (peer.forgetAt !== null && peer.forgetAt < now)
                tx.delete(peerSessions, peerKey(peer));
        }
        for (const item of tx.all(outboxItems)) {
            const isUnsent =
                item.role !== "plumbing" && item.state === "queued";
            const lastMoved = Math.max(
                item.postedAt,
                ...(item.parcels ?? []).map(({ ackedAt, resends }) =>
                    resends === 0 ? (ackedAt ?? 0) : 0,
                ),
            );
            if (
                !isUnsent &&
                item.kind !== "handshake" &&
                now - lastMoved > MAIL_DAYS * DAY
            )
                this.#expire(tx, item);
        }
        this.#probeSilentDevices(tx, false);
    }

    #probeSilentDevices(tx: Transaction, atOnce: boolean): void {
        const now = this.#deps.clock.now();
        const missing = missingReceipts(tx, this.#deps.ownKey);
        for (const peer of tx.all(peerSessions)) {
            const oldest = missing.get(peerKey(peer));
            if (!oldest) {
                if (peer.probes === 0) continue;
                // It answered nothing, so it may know none of our sessions. The next message starts a new one.
                tx.put(peerSessions, { ...peer, probes: 0 });
                this.#deps.sessions.markBroken(tx, peer);
                continue;
            }
            const wait =
                PROBE_AFTER[peer.probes] ??
                (oldest.forContent ? PROBE_EVERY : Infinity);
            const isDue = now - Math.max(oldest.since, peer.probedAt) >= wait;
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

    /** A device that has forgotten us treats us as a stranger, and sends no receipt until it has a message to show. */
    #resendOneMessage(tx: Transaction, peer: PeerDevice): void {
        let left = 1;
        this.#deps.outbox.resend(
            tx,
            peer,
            (_, { role }) => role === "message" && left-- > 0,
        );
    }
}

interface MissingReceipt {
    /** False when only probes are unanswered. */
    forContent: boolean;
    since: number;
}

/** The oldest missing receipt of each device, among items that can still be sent again. A profile is not worth a probe. */
function missingReceipts(
    tx: Transaction,
    ownKey: string,
): Map<string, MissingReceipt> {
    const missing = new Map<string, MissingReceipt>();
    for (const item of tx.all(outboxItems)) {
        if (isProfile(item, ownKey)) continue;
        const { parcels, to, toAll } = item;
        for (const { ackedAt, deviceId, resends } of parcels ?? []) {
            if (ackedAt === null || resends >= MAX_RESENDS) continue;
            const name = peerKey({ chatKey: to, deviceId });
            const oldest = missing.get(name);
            missing.set(name, {
                forContent: toAll || (oldest?.forContent ?? false),
                since: Math.min(ackedAt, oldest?.since ?? Infinity),
            });
        }
    }
    return missing;
}
