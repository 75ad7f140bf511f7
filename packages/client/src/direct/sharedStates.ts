import { z } from "zod";

import { dayOf } from "@ecmw/wire";

import type { Arrival, Chats, History } from "../conversations/index.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";

import {
    defineKind,
    messageKey,
    messages,
    undelivered,
    undeliveredKey,
} from "../conversations/index.ts";
import { deviceLists } from "../identity/index.ts";
import { outboxItems, outboxKey } from "./outboxItem.ts";
import { seen } from "./seen.ts";

const IDS_PER_MESSAGE = 64;

const idsSchema = z.object({
    conversationId: z.string(),
    ids: z.array(z.uuid()),
});
const deliveredKind = defineKind("delivered", idsSchema);
/** A null failure says that they were sent again. */
const undeliveredKind = defineKind(
    "undelivered",
    idsSchema.extend({ failure: z.string().nullable() }),
);

/** Marks content from another of our devices that was reported delivered before its copy got here. */
export function deliveredEarlyKey(id: string): string {
    return `delivered ${id}`;
}

export async function wasDeliveredEarly(
    tx: Transaction,
    id: string,
): Promise<boolean> {
    return (await tx.get(seen, deliveredEarlyKey(id))) !== undefined;
}

interface Deps {
    chats: Chats;
    clock: Clock;
    history: History;
    ownKey: string;
}

/** Only the sending device learns what became of a message, so it tells our other devices. */
export class SharedStates {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, ownKey } = deps;
        const isFromOtherDevice = ({ isLocal, senderKey }: Arrival): boolean =>
            senderKey === ownKey && !isLocal;
        chats.onControlMessage(deliveredKind, async (tx, data, arrival) => {
            if (!isFromOtherDevice(arrival)) return;
            for (const id of data.ids)
                await this.#onDelivered(tx, data.conversationId, id);
        });
        chats.onControlMessage(undeliveredKind, async (tx, data, arrival) => {
            if (!isFromOtherDevice(arrival)) return;
            const { conversationId, failure, ids } = data;
            for (const id of ids)
                await this.#onUndelivered(tx, conversationId, id, failure);
        });
    }

    /** Call it once a copy from another of our devices is saved. */
    async onCopy(
        tx: Transaction,
        { content: { id }, conversationId }: Arrival,
    ): Promise<void> {
        if (await wasDeliveredEarly(tx, id))
            await this.#deps.history.setState(
                tx,
                { conversationId, id },
                "delivered",
            );
    }

    async share(
        tx: Transaction,
        conversationId: string,
        allIds: string[],
        state: "delivered" | "sent" | { failure: string },
    ): Promise<void> {
        const { chats, ownKey } = this.#deps;
        if (tx.peek(deviceLists, ownKey)?.devices.length === 1) return;
        for (let at = 0; at < allIds.length; at += IDS_PER_MESSAGE) {
            const ids = allIds.slice(at, at + IDS_PER_MESSAGE);
            const data = { conversationId, ids };
            await (state === "delivered"
                ? chats.sendControlMessage(tx, ownKey, deliveredKind, data)
                : chats.sendControlMessage(tx, ownKey, undeliveredKind, {
                      ...data,
                      failure: state === "sent" ? null : state.failure,
                  }));
        }
    }

    async #onDelivered(
        tx: Transaction,
        conversationId: string,
        id: string,
    ): Promise<void> {
        const { clock, history, ownKey } = this.#deps;
        const ref = { conversationId, id, senderKey: ownKey };
        const record = tx.peek(undelivered, undeliveredKey(ref));
        if (record?.state === "failed") this.#handOver(tx, conversationId, id);
        if (record ?? (await tx.get(messages, messageKey(ref)))?.kind)
            return history.setState(tx, ref, "delivered");
        const day = dayOf(clock.now());
        tx.put(seen, { key: deliveredEarlyKey(id), day, dropped: false });
    }

    async #onUndelivered(
        tx: Transaction,
        conversationId: string,
        id: string,
        failure: null | string,
    ): Promise<void> {
        const ref = { conversationId, id };
        const { state } = tx.peek(undelivered, undeliveredKey(ref)) ?? {};
        // A Retry of this device's own is on its way, and will have its own outcome.
        if (state === undefined || state === "queued") return;
        if (state === "failed" && failure === null)
            this.#handOver(tx, conversationId, id);
        await this.#deps.history.setState(
            tx,
            ref,
            failure === null ? "sent" : "failed",
            failure,
        );
    }

    /** Another device has retried it, so this one's attempt no longer speaks for it. */
    #handOver(tx: Transaction, to: string, id: string): void {
        if (tx.peek(outboxItems, outboxKey({ id, to })))
            tx.delete(outboxItems, outboxKey({ id, to }));
    }
}
