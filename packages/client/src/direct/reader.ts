import { z } from "zod";

import { toHex } from "@ecmw/crypto";
import { formatChatKey } from "@ecmw/crypto/identity";
import { dayOf } from "@ecmw/wire";

import type { Account } from "../account.ts";
import type { Arrival } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Outbox } from "./outbox.ts";
import type { Strangers } from "./strangers.ts";

import { contacts, profileSignal } from "../contacts/index.ts";
import {
    defineKind,
    messageKey,
    type MessageRef,
    messages,
} from "../conversations/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { IDS_PER_RECEIPT, type Payload } from "./payload.ts";
import { seen } from "./seen.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";

const IDS_PER_SIGNAL = 64;
const MAX_WITHHELD = 16;

/** Tells our other devices, which get no receipts for this one's messages. */
const deliveredSignal = defineKind(
    "delivered",
    z.object({ conversationId: z.string(), ids: z.array(z.uuid()) }),
);

export interface Opening {
    from: PeerDevice;
    payload: Payload;
}

/** Marks one of our own messages whose delivery we heard of before its copy came. */
function earlyNewsKey(id: string): string {
    return `delivered ${id}`;
}

function seenKey({ content, senderKey }: Arrival): string {
    return `${content.id} ${senderKey}`;
}

/** Acts on what opened envelopes hold, and answers with receipts. */
export class Reader {
    readonly #account: Account;
    readonly #outbox: Outbox;
    readonly #strangers: Strangers;

    constructor(account: Account, outbox: Outbox, strangers: Strangers) {
        this.#account = account;
        this.#outbox = outbox;
        this.#strangers = strangers;
        const { chats, clock, db, self, tasks } = account;
        const release = tasks.job(() =>
            db.transact((tx) => {
                for (const peer of tx.all(peerSessions))
                    if (peer.withheld.length > 0) this.#answer(tx, peer, []);
            }),
        );
        db.watch(contacts, release.wake);
        release.wake();
        chats.onControlMessage(
            deliveredSignal,
            async (tx, { conversationId, ids }, { senderKey }) => {
                if (senderKey !== self.chatKey) return;
                for (const id of ids) {
                    const ref = { conversationId, id, senderKey };
                    if (await tx.get(messages, messageKey(ref)))
                        await this.#showDelivered(tx, ref);
                    else
                        tx.put(seen, {
                            key: earlyNewsKey(id),
                            day: dayOf(clock.now()),
                            dropped: false,
                        });
                }
            },
        );
    }

    async read(tx: Transaction, openings: Opening[]): Promise<void> {
        // Receipts are judged by the order of the acks before them.
        await this.#outbox.saveAcks(tx);
        const arrivals = openings.map((opening) => this.#arrivalOf(opening));
        const contents = arrivals.filter((arrival) => arrival !== null);
        await tx.load(seen, [
            ...contents.map(seenKey),
            ...contents
                .filter(
                    ({ senderKey }) => senderKey === this.#account.self.chatKey,
                )
                .map(({ content }) => earlyNewsKey(content.id)),
        ]);
        await tx.load(
            messages,
            contents.map(({ content: { id }, conversationId, senderKey }) =>
                messageKey({ conversationId, id, senderKey }),
            ),
        );
        const yieldToUi = pacer(this.#account.clock);
        const owed = new Map<string, { ids: string[]; to: PeerDevice }>();
        for (const [index, { from, payload }] of openings.entries()) {
            await yieldToUi();
            const arrival = arrivals[index];
            let id: null | string = null;
            if (payload.type === "receipt")
                await this.#receipt(tx, from, payload.ids);
            else if (payload.type === "probe")
                id = tx.peek(contacts, from.chatKey)?.blocked
                    ? null
                    : payload.id;
            else if (arrival && (await this.#save(tx, arrival)))
                id = arrival.content.id;
            if (id === null) continue;
            const receipt = owed.get(peerKey(from)) ?? { ids: [], to: from };
            owed.set(peerKey(from), receipt);
            receipt.ids.push(id);
        }
        for (const { ids, to } of owed.values()) this.#answer(tx, to, ids);
    }

    #answer(tx: Transaction, to: PeerDevice, saved: string[]): void {
        const peer = tx.peek(peerSessions, peerKey(to));
        if (peer?.forgetAt !== null) return;
        const ids = [...peer.withheld, ...saved];
        if (!this.#strangers.mayAnswer(tx, to.chatKey)) {
            if (saved.length > 0)
                tx.put(peerSessions, {
                    ...peer,
                    withheld: ids.slice(-MAX_WITHHELD),
                });
            return;
        }
        if (peer.withheld.length > 0)
            tx.put(peerSessions, { ...peer, withheld: [] });
        while (ids.length > 0) {
            this.#outbox.post(
                tx,
                to,
                toHex(this.#account.primitives.randomBytes(16)),
                { type: "receipt", ids: ids.splice(0, IDS_PER_RECEIPT) },
                "plumbing",
            );
        }
    }

    /** Only our own devices may name a conversation. Anyone else writes in their own. */
    #arrivalOf({ from: { chatKey }, payload }: Opening): Arrival | null {
        if (payload.type !== "content") return null;
        const isOwn = chatKey === this.#account.self.chatKey;
        return {
            content: payload.content,
            conversationId:
                isOwn && payload.to ? formatChatKey(payload.to) : chatKey,
            senderKey: chatKey,
        };
    }

    async #receipt(
        tx: Transaction,
        from: PeerDevice,
        ids: string[],
    ): Promise<void> {
        const { chats, directory, self } = this.#account;
        const delivered = await this.#outbox.receipt(tx, from, ids);
        if (directory.get(self.chatKey)?.devices.length === 1) return;
        while (delivered.length > 0) {
            await chats.sendControlMessage(tx, self.chatKey, deliveredSignal, {
                conversationId: from.chatKey,
                ids: delivered.splice(0, IDS_PER_SIGNAL),
            });
        }
    }

    /** Returns whether the content is saved, now or earlier, and so earns a receipt. */
    async #save(tx: Transaction, arrival: Arrival): Promise<boolean> {
        const { chats, clock, self, tasks } = this.#account;
        const key = seenKey(arrival);
        const dropped = tx.peek(contacts, arrival.senderKey)?.blocked ?? false;
        const earlier = await tx.get(seen, key);
        if (earlier) return !earlier.dropped && !dropped;
        const { content, senderKey } = arrival;
        // Whoever has shown nothing may leave a profile, which replaces their last, and no other record.
        const isUnseen =
            !dropped &&
            content.body === null &&
            !this.#strangers.mayAnswer(tx, senderKey);
        if (isUnseen && content.kind !== profileSignal.name) return false;
        try {
            if (!dropped)
                await tx.attempt((inner) => chats.receive(inner, arrival));
        } catch (error) {
            // One content that cannot be saved must not block those behind it.
            tasks.report(error);
            return false;
        }
        if (
            senderKey === self.chatKey &&
            (await tx.get(seen, earlyNewsKey(content.id)))
        )
            await this.#showDelivered(tx, { ...arrival, id: content.id });
        if (!isUnseen) tx.put(seen, { key, day: dayOf(clock.now()), dropped });
        return !dropped;
    }

    #showDelivered(tx: Transaction, ref: MessageRef): Promise<void> {
        return this.#account.history.update(tx, ref, (message) =>
            message.state === "sent"
                ? { ...message, state: "delivered" }
                : message,
        );
    }
}
