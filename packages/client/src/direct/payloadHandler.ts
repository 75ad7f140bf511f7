import { type Primitives, toHex } from "@ecmw/crypto";
import { formatChatKey } from "@ecmw/crypto/identity";
import { dayOf } from "@ecmw/wire";

import type { Chats } from "../conversations/index.ts";
import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Blocks } from "./blocks.ts";
import type { Budgets } from "./budgets.ts";
import type { Outbox } from "./outbox.ts";
import type { SessionRepair } from "./sessionRepair.ts";
import type { Strangers } from "./strangers.ts";

import { contactRecords, profileKind, relationOf } from "../contacts/index.ts";
import { type Arrival, messageKey, messages } from "../conversations/index.ts";
import { pacer } from "../core/tasks/index.ts";
import { type EnvelopePayload, IDS_PER_RECEIPT } from "./payload.ts";
import { seen } from "./seen.ts";
import { type PeerDevice, peerKey, peerSessions } from "./sessions.ts";
import { deliveredEarlyKey, type SharedStates } from "./sharedStates.ts";

const MAX_WITHHELD = 16;
/** Receipts pile up for someone who keeps their mailbox full. Without one, they only send again. */
export const MAX_WAITING_RECEIPTS = 256;

export interface OpenedPayload {
    from: PeerDevice;
    payload: EnvelopePayload;
}

function seenKey({ content, senderKey }: Arrival): string {
    return `${content.id} ${senderKey}`;
}

interface Deps {
    blocks: Pick<Blocks, "admits">;
    budgets: Budgets;
    chats: Chats;
    clock: Clock;
    db: Database;
    outbox: Outbox;
    ownKey: string;
    primitives: Primitives;
    sessionRepair: Pick<SessionRepair, "noteMissedMail">;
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
            else if (
                arrival &&
                (await this.#deps.blocks.admits(tx, arrival)) &&
                (await this.save(tx, arrival))
            )
                id = arrival.content.id;
            if (id === null) continue;
            const receipt = owed.get(peerKey(from)) ?? { ids: [], to: from };
            owed.set(peerKey(from), receipt);
            receipt.ids.push(id);
        }
        for (const { ids, to } of owed.values())
            this.#sendReceipts(tx, to, ids);
    }

    /** Returns whether the content is saved, now or earlier, and so earns a receipt. */
    async save(tx: Transaction, arrival: Arrival): Promise<boolean> {
        const { budgets, chats, clock, ownKey, strangers, tasks } = this.#deps;
        const key = seenKey(arrival);
        const earlier = await tx.get(seen, key);
        if (earlier) return !earlier.dropped;
        const { content, deviceId, senderKey } = arrival;
        const isControl = content.body === null;
        const relation = relationOf(tx.peek(contactRecords, senderKey));
        const isStranger = relation === "stranger" && senderKey !== ownKey;
        // A stranger's profile replaces their last one. It and the unlisted kinds are all that they may store while no request shows.
        const isFree =
            isStranger &&
            isControl &&
            (content.kind === profileKind.name ||
                strangers.isUnlistedKind(content.kind));
        if (isStranger && !isFree) {
            const isUnseen =
                isControl &&
                !strangers.isRequestKind(content.kind) &&
                !strangers.mayAnswer(tx, senderKey);
            if (isUnseen || !strangers.charge(tx, arrival)) {
                if (deviceId !== undefined)
                    this.#deps.sessionRepair.noteMissedMail(tx, {
                        chatKey: senderKey,
                        deviceId,
                    });
                return false;
            }
        }
        const mayNotify = relation === "accepted";
        try {
            const isTaken = await tx.attempt((inner) =>
                chats.receive(inner, arrival, { mayNotify }),
            );
            if (!isTaken) return false;
        } catch (error) {
            // One content that cannot be saved must not block those behind it.
            tasks.report(error);
            return false;
        }
        if (senderKey === ownKey)
            await this.#deps.sharedStates.onCopy(tx, arrival);
        // Control messages leave nothing to see or delete, so only so many are remembered. A repeat of one changes nothing.
        if (
            !isControl ||
            (!isFree && budgets.spend(tx, senderKey, "rememberedControls"))
        )
            tx.put(seen, { key, day: dayOf(clock.now()), dropped: false });
        return true;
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
        const waiting = this.#deps.outbox
            .itemsTo(tx, to.chatKey)
            .filter(({ kind }) => kind === "receipt");
        if (waiting.length >= MAX_WAITING_RECEIPTS) return;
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
    #arrivalOf({
        from: { chatKey, deviceId },
        payload,
    }: OpenedPayload): Arrival | null {
        if (payload.type !== "content") return null;
        const isOwn = chatKey === this.#deps.ownKey;
        return {
            content: payload.content,
            conversationId:
                isOwn && payload.to ? formatChatKey(payload.to) : chatKey,
            deviceId,
            senderKey: chatKey,
        };
    }
}
