import { type Primitives, toHex } from "@ecmw/crypto";
import { formatChatKey } from "@ecmw/crypto/identity";
import { dayOf } from "@ecmw/wire";

import type { Chats } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Outbox } from "./outbox.ts";
import type { Strangers } from "./strangers.ts";

import { contactRecords, profileKind, relationOf } from "../contacts/index.ts";
import { type Arrival, messageKey, messages } from "../conversations/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { type EnvelopePayload, IDS_PER_RECEIPT } from "./payload.ts";
import { seen } from "./seen.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";
import { deliveredEarlyKey, type SharedStates } from "./sharedStates.ts";

const MAX_WITHHELD = 16;

export interface OpenedPayload {
    from: PeerDevice;
    payload: EnvelopePayload;
}

function seenKey({ content, senderKey }: Arrival): string {
    return `${content.id} ${senderKey}`;
}

interface Deps {
    chats: Chats;
    clock: Clock;
    db: Database;
    outbox: Outbox;
    ownKey: string;
    primitives: Primitives;
    sharedStates: SharedStates;
    strangers: Strangers;
    tasks: Tasks;
}

/** Acts on what opened envelopes hold, and answers with receipts. */
export class PayloadHandler {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, tasks } = deps;
        const release = tasks.job(() =>
            db.transact((tx) => {
                for (const peer of tx.all(peerSessions))
                    if (peer.withheld.length > 0)
                        this.#sendReceipts(tx, peer, []);
            }),
        );
        db.watch(contactRecords, release.wake);
        release.wake();
    }

    async handle(tx: Transaction, payloads: OpenedPayload[]): Promise<void> {
        // A receipt reveals lost mail by the order of the acks, so those are saved first.
        await this.#deps.outbox.saveAcks(tx);
        const arrivals = payloads.map((opened) => this.#arrivalOf(opened));
        const contents = arrivals.filter((arrival) => arrival !== null);
        await tx.load(seen, [
            ...contents.map(seenKey),
            ...contents
                .filter(({ senderKey }) => senderKey === this.#deps.ownKey)
                .map(({ content }) => deliveredEarlyKey(content.id)),
        ]);
        await tx.load(
            messages,
            contents.map(({ content: { id }, conversationId, senderKey }) =>
                messageKey({ conversationId, id, senderKey }),
            ),
        );
        const yieldToUi = pacer(this.#deps.clock);
        const owed = new Map<string, { ids: string[]; to: PeerDevice }>();
        for (const [index, { from, payload }] of payloads.entries()) {
            await yieldToUi();
            const arrival = arrivals[index];
            let id: null | string = null;
            if (payload.type === "receipt")
                await this.#deps.outbox.applyReceipt(tx, from, payload.ids);
            else if (payload.type === "probe")
                id = tx.peek(contactRecords, from.chatKey)?.blocked
                    ? null
                    : payload.id;
            else if (arrival && (await this.#save(tx, arrival)))
                id = arrival.content.id;
            if (id === null) continue;
            const receipt = owed.get(peerKey(from)) ?? { ids: [], to: from };
            owed.set(peerKey(from), receipt);
            receipt.ids.push(id);
        }
        for (const { ids, to } of owed.values())
            this.#sendReceipts(tx, to, ids);
    }

    #sendReceipts(tx: Transaction, to: PeerDevice, saved: string[]): void {
        const peer = tx.peek(peerSessions, peerKey(to));
        if (peer?.forgetAt !== null) return;
        const ids = [...peer.withheld, ...saved];
        if (!this.#deps.strangers.mayAnswer(tx, to.chatKey)) {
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
            this.#deps.outbox.add(
                tx,
                to,
                toHex(this.#deps.primitives.randomBytes(16)),
                { type: "receipt", ids: ids.splice(0, IDS_PER_RECEIPT) },
                "plumbing",
            );
        }
    }

    /** Only our own devices may name a conversation. Anyone else writes in their own. */
    #arrivalOf({ from: { chatKey }, payload }: OpenedPayload): Arrival | null {
        if (payload.type !== "content") return null;
        const isOwn = chatKey === this.#deps.ownKey;
        return {
            content: payload.content,
            conversationId:
                isOwn && payload.to ? formatChatKey(payload.to) : chatKey,
            senderKey: chatKey,
        };
    }

    /** Returns whether the content is saved, now or earlier, and so earns a receipt. */
    async #save(tx: Transaction, arrival: Arrival): Promise<boolean> {
        const { chats, clock, ownKey, tasks } = this.#deps;
        const key = seenKey(arrival);
        const dropped =
            tx.peek(contactRecords, arrival.senderKey)?.blocked ?? false;
        const earlier = await tx.get(seen, key);
        if (earlier) return !earlier.dropped && !dropped;
        const { content, senderKey } = arrival;
        const mayNotify =
            relationOf(tx.peek(contactRecords, senderKey)) === "accepted";
        // A stranger with no request on screen may store only a profile, which replaces their last one.
        const isHiddenStranger =
            !dropped &&
            content.body === null &&
            !this.#deps.strangers.mayAnswer(tx, senderKey);
        if (isHiddenStranger && content.kind !== profileKind.name) return false;
        try {
            const isTaken =
                dropped ||
                (await tx.attempt((inner) =>
                    chats.receive(inner, arrival, { mayNotify }),
                ));
            if (!isTaken) return false;
        } catch (error) {
            // One content that cannot be saved must not block those behind it.
            tasks.report(error);
            return false;
        }
        if (senderKey === ownKey)
            await this.#deps.sharedStates.onCopy(tx, arrival);
        if (!isHiddenStranger)
            tx.put(seen, { key, day: dayOf(clock.now()), dropped });
        return !dropped;
    }
}
