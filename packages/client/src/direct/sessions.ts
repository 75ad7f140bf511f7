import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import {
    type Envelope,
    type Loudness,
    openEnvelope,
    recognise,
    sealEnvelope,
    type Session,
} from "@ecmw/crypto/session";
import { bytesOf } from "@ecmw/wire";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";
import { SESSIONS_PER_DEVICE } from "./payload.ts";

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

export interface PeerDevice {
    chatKey: string;
    deviceId: string;
}

const peerSchema = z.object({
    chatKey: z.string(),
    deviceId: z.string(),
    /** The one that last received mail comes first. A broken session still opens mail, but seals none. */
    sessions: z.array(
        z.object({ broken: z.boolean(), session: sessionSchema }),
    ),
    /** Probes sent since the device was last heard. */
    probes: z.int(),
    probedAt: z.number(),
    /** Receipts that wait until the person has a request from this sender, or adds them. */
    withheld: z.array(z.string()),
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

export type OpenedEnvelope = { peer: PeerDevice } & (
    { plaintext: null; wasBroken: boolean } | { plaintext: Uint8Array }
);

/** Sesame's session management: a few sessions for each remote device, of which one is active. */
export class Sessions {
    readonly #primitives: Primitives;
    /** Only a hint for which tags to try first. */
    #recent: string[] = [];

    constructor(primitives: Primitives) {
        this.#primitives = primitives;
    }

    activate(
        tx: Transaction,
        { chatKey, deviceId }: PeerDevice,
        session: Session,
    ): void {
        const known = tx.peek(peerSessions, peerKey({ chatKey, deviceId }));
        const sessions = [
            { broken: false, session },
            ...(known?.sessions ?? []),
        ].slice(0, SESSIONS_PER_DEVICE);
        tx.put(peerSessions, {
            probes: 0,
            probedAt: 0,
            withheld: [],
            ...known,
            chatKey,
            deviceId,
            sessions,
            forgetAt: null,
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

    /** Marks the named sessions, or all of the device's if no ids are given. */
    markBroken(tx: Transaction, peer: PeerDevice, ids?: string[]): void {
        const known = tx.peek(peerSessions, peerKey(peer));
        if (!known) return;
        const sessions = known.sessions.map(({ broken, session }) => ({
            broken: broken || (ids?.includes(session.id) ?? true),
            session,
        }));
        tx.put(peerSessions, { ...known, sessions });
    }

    /** Null when no session recognises the envelope. The ratchet moves only if it opens. */
    open(tx: Transaction, envelope: Envelope): null | OpenedEnvelope {
        const found =
            this.#find(tx, this.#recent, envelope) ??
            this.#find(tx, tx.keys(peerSessions), envelope);
        if (!found) return null;
        const { entry, peer } = found;
        const name = peerKey(peer);
        if (this.#recent[0] !== name)
            this.#recent = [
                name,
                ...this.#recent.filter((other) => other !== name),
            ].slice(0, RECENT_PEERS);
        const opened = openEnvelope(this.#primitives, entry.session, envelope);
        if (!opened) return { peer, plaintext: null, wasBroken: entry.broken };
        const others = peer.sessions.filter((other) => other !== entry);
        tx.put(peerSessions, {
            ...peer,
            probes: 0,
            sessions: [{ ...entry, session: opened.session }, ...others],
        });
        return { peer, plaintext: opened.plaintext };
    }

    /** Null when a new session is needed first. */
    seal(
        tx: Transaction,
        peer: PeerDevice,
        plaintext: Uint8Array,
        purpose: "receipt" | Loudness,
    ): (Envelope & { sessionId: string }) | null {
        const known = tx.peek(peerSessions, peerKey(peer));
        const active = known?.sessions.find(({ broken }) => !broken);
        if (!known || !active) return null;
        const { envelope, session } = sealEnvelope(
            this.#primitives,
            active.session,
            plaintext,
            purpose,
        );
        tx.put(peerSessions, {
            ...known,
            sessions: known.sessions.map((entry) =>
                entry === active ? { ...entry, session } : entry,
            ),
        });
        return { ...envelope, sessionId: session.id };
    }

    #find(
        tx: Transaction,
        names: Iterable<string>,
        { fromKey }: Envelope,
    ): null | { entry: PeerSessions["sessions"][number]; peer: PeerSessions } {
        for (const name of names) {
            const peer = tx.peek(peerSessions, name);
            const entry = peer?.sessions.find(({ session }) =>
                recognise(this.#primitives, session.inbound.tagKey, fromKey),
            );
            if (peer && entry) return { entry, peer };
        }
        return null;
    }

    #of(tx: Transaction, peer: PeerDevice): PeerSessions["sessions"] {
        return tx.peek(peerSessions, peerKey(peer))?.sessions ?? [];
    }
}
