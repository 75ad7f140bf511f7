import { z } from "zod";

import { MAX_DEVICES } from "@ecmw/wire/identity";

import type { Arrival } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Budgets } from "./budgets.ts";

import { contactRecords, profiles } from "../contacts/index.ts";
import { conversations } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";
import { deviceLists } from "../identity/index.ts";
import { outboxItems, outboxKey } from "./outboxItem.ts";
import { weightOf } from "./payload.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";

/** Every session is in memory and is tried against each envelope, and chat keys cost nothing to make. */
export const MAX_STRANGER_DEVICES = 500;
/** Those on an account's list, and as many that have just left it. */
const DEVICES_PER_ACCOUNT = 2 * MAX_DEVICES;

/** What requests may store until they are accepted. Each has room for a first message, however full the others are. */
export const REQUEST_BYTES = {
    all: 8 * 1024 * 1024,
    each: 256 * 1024,
    first: 10 * 1024,
};

const requestSizes = defineCollection({
    name: "requestSizes",
    schema: z.object({ chatKey: z.string(), bytes: z.int() }),
    resident: true,
    key: ({ chatKey }) => chatKey,
});

/** A control message that shows as a request of its own, such as an invite to a group. Its handler limits how many wait. */
export interface RequestKind {
    /** Whether one from this person waits for an answer. */
    isWaiting: (tx: Transaction, chatKey: string) => boolean;
    name: string;
}

/** Bounds what someone who merely knows our chat key can learn of us, and make us keep. */
export class Strangers {
    readonly #budgets: Budgets;
    readonly #requestKinds: RequestKind[] = [];
    readonly #unlistedKinds = new Set<string>();

    constructor(budgets: Budgets) {
        this.#budgets = budgets;
    }

    /** Makes room for a session with the device. False while every place is taken by a request. */
    admit(tx: Transaction, peer: PeerDevice): boolean {
        if (tx.peek(peerSessions, peerKey(peer))) return true;
        const all = tx.all(peerSessions);
        const theirs = all.filter(({ chatKey }) => chatKey === peer.chatKey);
        const unlisted = theirs.find(({ forgetAt }) => forgetAt !== null);
        if (theirs.length >= DEVICES_PER_ACCOUNT) {
            if (unlisted) this.evict(tx, unlisted);
            return unlisted !== undefined;
        }
        if (this.#budgets.isContact(tx, peer.chatKey)) return true;
        const kept = all.filter(
            ({ chatKey }) => !this.#budgets.isContact(tx, chatKey),
        );
        if (kept.length < MAX_STRANGER_DEVICES) return true;
        const idle = kept.find(
            ({ chatKey, forgetAt }) =>
                forgetAt !== null || !this.mayAnswer(tx, chatKey),
        );
        if (idle) this.evict(tx, idle);
        return idle !== undefined;
    }

    /** Counts a stranger's content against their request. False if it does not fit. */
    charge(tx: Transaction, { content, senderKey }: Arrival): boolean {
        let others = 0;
        let bytes = weightOf(content);
        for (const size of tx.all(requestSizes)) {
            if (!this.#hasRequest(tx, size.chatKey))
                tx.delete(requestSizes, size.chatKey);
            else if (size.chatKey === senderKey) bytes += size.bytes;
            else others += size.bytes;
        }
        const { all, each, first } = REQUEST_BYTES;
        if (bytes > Math.max(first, Math.min(each, all - others))) return false;
        tx.put(requestSizes, { chatKey: senderKey, bytes });
        return true;
    }

    /** Forgets the device, and with the last of them all that is kept of a stranger who has no request. */
    evict(tx: Transaction, peer: PeerDevice): void {
        const { chatKey } = peer;
        tx.delete(peerSessions, peerKey(peer));
        if (
            tx.peek(contactRecords, chatKey) ||
            this.mayAnswer(tx, chatKey) ||
            tx.all(peerSessions).some((other) => other.chatKey === chatKey)
        )
            return;
        tx.delete(deviceLists, chatKey);
        tx.delete(profiles, chatKey);
        for (const item of tx.all(outboxItems)) {
            if (item.to === chatKey) tx.delete(outboxItems, outboxKey(item));
        }
    }

    isRequestKind(name: string): boolean {
        return this.#requestKinds.some((kind) => kind.name === name);
    }

    isUnlistedKind(name: string): boolean {
        return this.#unlistedKinds.has(name);
    }

    registerRequestKind(kind: RequestKind): void {
        this.#requestKinds.push(kind);
    }

    registerUnlistedKind(name: string): void {
        this.#unlistedKinds.add(name);
    }

    /** Whether to send them receipts and probes. Those show when this device is online, so the person must be able to see and block them. */
    mayAnswer(tx: Transaction, chatKey: string): boolean {
        return (
            this.#budgets.isContact(tx, chatKey) ||
            this.#hasRequest(tx, chatKey)
        );
    }

    #hasRequest(tx: Transaction, chatKey: string): boolean {
        const conversation = tx.peek(conversations, chatKey);
        const isShown =
            (conversation !== undefined && !conversation.hidden) ||
            this.#requestKinds.some(({ isWaiting }) => isWaiting(tx, chatKey));
        return (
            isShown &&
            !this.#budgets.isContact(tx, chatKey) &&
            !tx.peek(contactRecords, chatKey)?.blocked
        );
    }
}
