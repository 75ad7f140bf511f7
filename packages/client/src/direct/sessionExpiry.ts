import { DAY, dayOf } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Budgets } from "./budgets.ts";
import type { Inbox } from "./inbox.ts";
import type { Strangers } from "./strangers.ts";

import { contactRecords, profiles } from "../contacts/index.ts";
import {
    type PeerSessions,
    peerSessions,
    type SessionEntry,
    withinBudget,
    withSkippedKeys,
} from "./sessions.ts";

/** A mailbox is read in order, so only an envelope that its sender had to send again comes late. */
const SKIPPED_KEY_DAYS = 7;
/** A week longer than a sender goes on using a session that we may forget. */
const UNUSED_SESSION_DAYS = MAIL_DAYS + 7;
/** After handshakes that crossed, each side may seal on a different one. */
const LASTING_SESSIONS = 2;

interface Deps {
    budgets: Budgets;
    clock: Clock;
    db: Database;
    inbox: Pick<Inbox, "afterMail">;
    ownKey: string;
    strangers: Strangers;
    tasks: Tasks;
}

/** Drops the sessions and skipped keys that are over their budget, or that nobody has used. */
export class SessionExpiry {
    readonly #deps: Deps;
    #expiredOn: null | number = null;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, inbox, tasks } = deps;
        // The mail that is waiting may need what looks unused.
        const expire = inbox.afterMail((tx) => this.#expire(tx));
        tasks.repeat(DAY, async () => {
            await db.transact((tx) => this.#trim(tx));
            expire.wake();
        });
    }

    #expire(tx: Transaction): void {
        const { clock, ownKey, strangers } = this.#deps;
        const today = dayOf(clock.now());
        if (today === this.#expiredOn) return;
        tx.afterCommit(() => (this.#expiredOn = today));
        for (const peer of tx.all(peerSessions)) {
            const { chatKey } = peer;
            const isUnknown =
                !tx.peek(contactRecords, chatKey) &&
                !strangers.mayAnswer(tx, chatKey);
            const lasting = isUnknown ? 0 : LASTING_SESSIONS;
            // Someone who has not accepted us forgets our sessions in the same way.
            const mayForgetUs =
                chatKey !== ownKey && !tx.peek(profiles, chatKey);
            const sessions = peer.sessions
                .map((entry) => aged(entry, today, mayForgetUs))
                .filter(
                    (entry, index) =>
                        index < lasting ||
                        unusedDays(entry, today) <= UNUSED_SESSION_DAYS,
                );
            if (sessions.length === 0) strangers.evict(tx, peer);
            else saveIfChanged(tx, peer, sessions);
        }
    }

    /** For what an earlier release stored, and for a contact who has since been blocked. */
    #trim(tx: Transaction): void {
        for (const peer of tx.all(peerSessions)) {
            const kept = this.#deps.budgets.keptFor(tx, peer.chatKey);
            saveIfChanged(tx, peer, withinBudget(peer.sessions, kept));
        }
    }
}

/** A session without dates starts to age now. */
function aged(
    entry: SessionEntry,
    today: number,
    mayForgetUs: boolean,
): SessionEntry {
    if (entry.usedOn === undefined)
        return { ...entry, usedOn: today, skippedOn: entry.skippedOn ?? today };
    const keysExpired = today - (entry.skippedOn ?? 0) > SKIPPED_KEY_DAYS;
    const kept = keysExpired ? withSkippedKeys(entry, 0) : entry;
    return mayForgetUs && !kept.broken && unusedDays(kept, today) > MAIL_DAYS
        ? { ...kept, broken: true }
        : kept;
}

function saveIfChanged(
    tx: Transaction,
    peer: PeerSessions,
    sessions: SessionEntry[],
): void {
    if (peer.sessions.some((entry, index) => entry !== sessions[index]))
        tx.put(peerSessions, { ...peer, sessions });
}

function unusedDays({ usedOn }: SessionEntry, today: number): number {
    return today - (usedOn ?? today);
}
