import type { Transaction } from "../core/database/index.ts";

import { contactRecords, profiles, relationOf } from "../contacts/index.ts";
import { conversations } from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import { outboxItems, outboxKey } from "./outboxItem.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";

/** Every session is in memory and is tried against each envelope, and chat keys cost nothing to make. */
export const MAX_STRANGER_DEVICES = 500;

/** Bounds what someone who merely knows our chat key can learn of us, and make us keep. */
export class Strangers {
    readonly #ownKey: string;

    constructor(ownKey: string) {
        this.#ownKey = ownKey;
    }

    /** Makes room for a session with the device. False while every place is taken by a request. */
    admit(tx: Transaction, peer: PeerDevice): boolean {
        if (
            this.#isContact(tx, peer.chatKey) ||
            tx.peek(peerSessions, peerKey(peer))
        )
            return true;
        const kept = tx
            .all(peerSessions)
            .filter(({ chatKey }) => !this.#isContact(tx, chatKey));
        if (kept.length < MAX_STRANGER_DEVICES) return true;
        const idle = kept.find(
            ({ chatKey, forgetAt }) =>
                forgetAt !== null || !this.mayAnswer(tx, chatKey),
        );
        if (!idle) return false;
        tx.delete(peerSessions, peerKey(idle));
        const isLast = kept.every(
            (other) => other === idle || other.chatKey !== idle.chatKey,
        );
        if (isLast) this.#forget(tx, idle.chatKey);
        return true;
    }

    /** Whether to send them receipts and probes. Those show when this device is online, so the person must be able to see and block them. */
    mayAnswer(tx: Transaction, chatKey: string): boolean {
        if (this.#isContact(tx, chatKey)) return true;
        const request = tx.peek(conversations, chatKey);
        return (
            request !== undefined &&
            !request.hidden &&
            !tx.peek(contactRecords, chatKey)?.blocked
        );
    }

    #forget(tx: Transaction, chatKey: string): void {
        if (tx.peek(contactRecords, chatKey)) return;
        tx.delete(deviceLists, chatKey);
        tx.delete(profiles, chatKey);
        for (const item of tx.all(outboxItems)) {
            if (item.to === chatKey) tx.delete(outboxItems, outboxKey(item));
        }
    }

    #isContact(tx: Transaction, chatKey: string): boolean {
        return (
            chatKey === this.#ownKey ||
            relationOf(tx.peek(contactRecords, chatKey)) === "accepted"
        );
    }
}
