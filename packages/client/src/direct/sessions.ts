import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";
import type { MessageFrame } from "@ecmw/wire/relay";

import {
    type Envelope,
    type Loudness,
    openEnvelope,
    recognise,
    type RingTag,
    sealEnvelope,
    type Session,
} from "@ecmw/crypto/session";
import { bytesOf, dayOf } from "@ecmw/wire";

import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Budgets, Kept } from "./budgets.ts";

import { defineCollection } from "../core/database/index.ts";

const RECENT_PEERS = 16;

const key = bytesOf(32);
const direction = z.object({ headerKey: key, tagKey: key });
const chain = z.object({ index: z.int(), key });

const sessionSchema = z.object({
    id: z.string(),
    associatedData: key,
    inbound: direction,
    outbound: direction,
    ratchet: z.object({
        rootKey: key,
        remoteKey: key,
        sending: chain
            .extend({ pair: z.object({ publicKey: key, secret: key }) })
            .nullable(),
        receiving: chain.nullable(),
        previousLength: z.int(),
        skipped: z.array(chain.extend({ ratchetKey: key, turn: z.int() })),
        stepDue: z.boolean(),
        turn: z.int(),
    }),
}) satisfies z.ZodType<Session>;

const entrySchema = z.object({
    broken: z.boolean(),
    session: sessionSchema,
    /** The day on which it last skipped keys. */
    skippedOn: z.int().optional(),
    /** The day on which it last sealed or opened an envelope. */
    usedOn: z.int().optional(),
});
export type SessionEntry = z.infer<typeof entrySchema>;

export interface PeerDevice {
    chatKey: string;
    deviceId: string;
}

const peerSchema = z.object({
    chatKey: z.string(),
    deviceId: z.string(),
    /** The one that last received mail comes first. A broken session still opens mail, but seals none. */
    sessions: z.array(entrySchema),
    /** Probes sent since the device was last heard. */
    probes: z.int(),
    probedAt: z.number(),
    /** Receipts that wait until the person has a request from this sender, or adds them. */
    withheld: z.array(z.string()),
    /** Some of its mail was lost while it was not a contact's, and is asked for again once it is. */
    hasMissedMail: z.boolean().optional(),
    /** Set once the device has left its account's list. */
    forgetAt: z.number().nullable(),
});
export type PeerSessions = z.infer<typeof peerSchema>;

export function peerKey({ chatKey, deviceId }: PeerDevice): string {
    return `${deviceId} ${chatKey}`;
}

export const peerSessions = defineCollection({
    name: "sessions",
    schema: peerSchema,
    resident: true,
    key: peerKey,
});

/** Keeps the first sessions, and of their skipped keys the newest. */
export function withinBudget(
    entries: SessionEntry[],
    kept: Kept,
): SessionEntry[] {
    let room = kept.skippedKeys;
    return entries.slice(0, kept.sessions).map((entry) => {
        const trimmed = withSkippedKeys(entry, room);
        room -= trimmed.session.ratchet.skipped.length;
        return trimmed;
    });
}

/** Returns the entry itself if it has no more than that. */
export function withSkippedKeys(
    entry: SessionEntry,
    count: number,
): SessionEntry {
    const { ratchet } = entry.session;
    if (ratchet.skipped.length <= count) return entry;
    const skipped = ratchet.skipped.slice(ratchet.skipped.length - count);
    return {
        ...entry,
        session: { ...entry.session, ratchet: { ...ratchet, skipped } },
    };
}

interface Deps {
    budgets: Budgets;
    clock: Clock;
    primitives: Primitives;
}

type ForwardedEnvelope = Envelope & Pick<MessageFrame, "withoutPass">;

interface FoundSession {
    entry: SessionEntry;
    peer: PeerSessions;
}

export type OpenedEnvelope = { peer: PeerDevice } & (
    { plaintext: null; wasBroken: boolean } | { plaintext: Uint8Array }
);

/** Sesame's session management: a few sessions for each remote device, of which one is active. */
export class Sessions {
    readonly #deps: Deps;
    /** Only a hint for which tags to try first. */
    #recent: string[] = [];

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** For a session that the device has probably never heard of. It still opens mail, but is the first to go. */
    abandon(tx: Transaction, peer: PeerDevice, id: string): void {
        const known = tx.peek(peerSessions, peerKey(peer));
        const entry = known?.sessions.find(({ session }) => session.id === id);
        if (!known || !entry) return;
        const others = known.sessions.filter((other) => other !== entry);
        tx.put(peerSessions, {
            ...known,
            sessions: [...others, { ...entry, broken: true }],
        });
    }

    activate(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        session: Session,
        forgetAt: null | number = null,
    ): void {
        const known = tx.peek(peerSessions, peerKey({ chatKey, deviceId }));
        const sessions = withinBudget(
            [
                { broken: false, session, usedOn: this.#today() },
                ...(known?.sessions ?? []),
            ],
            this.#deps.budgets.keptFor(tx, chatKey),
        );
        this.#tryFirst(peerKey({ chatKey, deviceId }));
        tx.put(peerSessions, {
            probes: 0,
            probedAt: 0,
            withheld: [],
            ...known,
            chatKey,
            deviceId,
            sessions,
            forgetAt,
        });
    }

    brokenIds(tx: Transaction, peer: PeerDevice): string[] {
        return this.#of(tx, peer).flatMap(({ broken, session }) =>
            broken ? [session.id] : [],
        );
    }

    canSeal(tx: Transaction, peer: PeerDevice): boolean {
        return this.#of(tx, peer).some(({ broken }) => !broken);
    }

    has(tx: Transaction, peer: PeerDevice, id: string): boolean {
        return this.#of(tx, peer).some(({ session }) => session.id === id);
    }

    /** Marks the named sessions, or all of the device's if no ids are given. */
    markBroken(tx: Transaction, peer: PeerDevice, ids?: string[]): void {
        const known = tx.peek(peerSessions, peerKey(peer));
        if (!known) return;
        const sessions = known.sessions.map((entry) => ({
            ...entry,
            broken: entry.broken || (ids?.includes(entry.session.id) ?? true),
        }));
        tx.put(peerSessions, { ...known, sessions });
    }

    /** Null when no session recognises the envelope, or none of the one device that is given. The ratchet moves only if it opens. */
    open(
        tx: Transaction,
        envelope: ForwardedEnvelope,
        from?: PeerDevice,
    ): null | OpenedEnvelope {
        const { budgets, primitives } = this.#deps;
        const found = from
            ? this.#find(tx, [peerKey(from)], envelope)
            : this.#search(tx, envelope);
        if (!found) return null;
        const { entry, peer } = found;
        this.#tryFirst(peerKey(peer));
        let { skippedOn } = entry;
        const opened = openEnvelope(
            primitives,
            entry.session,
            envelope,
            (count) => {
                skippedOn = this.#today();
                return budgets.spend(tx, peer.chatKey, "skippedKeys", count);
            },
        );
        if (!opened) return { peer, plaintext: null, wasBroken: entry.broken };
        const sessions = [
            this.#used({ ...entry, skippedOn }, opened.session),
            ...peer.sessions.filter((other) => other !== entry),
        ];
        tx.put(peerSessions, {
            ...peer,
            probes: 0,
            sessions: withinBudget(sessions, budgets.keptFor(tx, peer.chatKey)),
        });
        return { peer, plaintext: opened.plaintext };
    }

    /** Null when a new session is needed first. */
    seal(
        tx: Transaction,
        peer: PeerDevice,
        plaintext: Uint8Array,
        purpose: "receipt" | Loudness,
        ringTag?: RingTag,
    ): (Envelope & { sessionId: string }) | null {
        const known = tx.peek(peerSessions, peerKey(peer));
        const active = known?.sessions.find(({ broken }) => !broken);
        if (!known || !active) return null;
        const { envelope, session } = sealEnvelope(
            this.#deps.primitives,
            active.session,
            plaintext,
            purpose,
            ringTag,
        );
        tx.put(peerSessions, {
            ...known,
            sessions: known.sessions.map((entry) =>
                entry === active ? this.#used(entry, session) : entry,
            ),
        });
        return { ...envelope, sessionId: session.id };
    }

    #find(
        tx: Transaction,
        names: Iterable<string>,
        { fromKey }: Envelope,
    ): FoundSession | null {
        for (const name of names) {
            const peer = tx.peek(peerSessions, name);
            const entry = peer?.sessions.find(({ session }) =>
                recognise(
                    this.#deps.primitives,
                    session.inbound.tagKey,
                    fromKey,
                ),
            );
            if (peer && entry) return { entry, peer };
        }
        return null;
    }

    #of(tx: Transaction, peer: PeerDevice): SessionEntry[] {
        return tx.peek(peerSessions, peerKey(peer))?.sessions ?? [];
    }

    #search(tx: Transaction, envelope: ForwardedEnvelope): FoundSession | null {
        const recent = this.#find(tx, this.#recent, envelope);
        if (recent) return recent;
        const trials = tx
            .all(peerSessions)
            .reduce((sum, { sessions }) => sum + sessions.length, 0);
        return !envelope.withoutPass ||
            this.#deps.budgets.spendWithoutPass("tagTrials", trials)
            ? this.#find(tx, tx.keys(peerSessions), envelope)
            : null;
    }

    #today(): number {
        return dayOf(this.#deps.clock.now());
    }

    #tryFirst(name: string): void {
        if (this.#recent[0] !== name)
            this.#recent = [
                name,
                ...this.#recent.filter((other) => other !== name),
            ].slice(0, RECENT_PEERS);
    }

    #used(entry: SessionEntry, session: Session): SessionEntry {
        const usedOn = this.#today();
        return {
            ...entry,
            session,
            usedOn,
            skippedOn: entry.skippedOn ?? usedOn,
        };
    }
}
