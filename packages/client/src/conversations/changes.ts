import type { Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Chats } from "./chats.ts";
import type { Arrival } from "./driver.ts";
import type { History } from "./history.ts";
import type { Kind } from "./kind.ts";

import {
    compareMessages,
    type Message,
    messageKey,
    type MessageRef,
    messages,
    RETRACTED_KIND,
} from "./records.ts";
import {
    saveState,
    type Undelivered,
    undelivered,
    untrack,
} from "./undelivered.ts";

interface ChangeRules<Data> {
    /** Resolves to false to refuse it. Its sender then gets no receipt, and so never sees it as delivered. */
    apply: (
        tx: Transaction,
        data: Data,
        arrival: Arrival,
        message: MessageRef,
    ) => Promise<boolean>;
    /** The message that it changes or makes, on which its state shows. */
    messageOf: (
        data: Data,
        arrival: Arrival,
    ) => Pick<MessageRef, "id" | "senderKey">;
    /** Whether it is still sent after that message is gone from this device. */
    outlivesMessage?: boolean;
}

interface Deps {
    chats: Chats;
    clock: Clock;
    history: History;
    ownKey: string;
}

/** Control messages whose effect shows at once on this device, and which therefore show their state as a message does. */
export class Changes {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        deps.history.onDiscard(async (tx, message) => {
            for (const record of changesOn(tx, message)) {
                if (record.change?.outlivesMessage)
                    tx.put(undelivered, { ...record, shownOn: null });
                else await this.#cancel(tx, record, message);
            }
        });
    }

    register<Data>(kind: Kind<Data>, rules: ChangeRules<Data>): void {
        const { chats, ownKey } = this.#deps;
        const { apply, messageOf, outlivesMessage = false } = rules;
        chats.onControlMessage(kind, async (tx, data, arrival) => {
            const { conversationId, senderKey } = arrival;
            const ref = { ...messageOf(data, arrival), conversationId };
            const isAccepted = await apply(tx, data, arrival, ref);
            if (isAccepted && senderKey === ownKey)
                await this.#track(tx, arrival, ref, outlivesMessage);
            return isAccepted;
        });
    }

    /** A change that has not left may hold text which the person has since replaced or deleted. */
    async #cancel(
        tx: Transaction,
        record: Undelivered,
        message: Message,
    ): Promise<void> {
        untrack(tx, record);
        await this.#deps.chats.cancel(tx, {
            ...message,
            id: record.id,
            senderKey: this.#deps.ownKey,
        });
    }

    async #track(
        tx: Transaction,
        { content, conversationId, isLocal }: Arrival,
        ref: MessageRef,
        outlivesMessage: boolean,
    ): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        if (!message || message.deleted) return;
        if (message.kind === RETRACTED_KIND && !outlivesMessage) return;
        const earlier = changesOn(tx, ref).find(
            ({ change }) => change?.content.kind === content.kind,
        );
        // A pairing copied it before it had left the other device.
        if (
            earlier?.id === content.id &&
            earlier.leftAt === null &&
            earlier.state === "failed"
        )
            return this.#deps.history.setState(tx, earlier, "sent");
        if (earlier && compareMessages(earlier, content) >= 0) return;
        if (earlier) await this.#cancel(tx, earlier, message);
        saveState(
            tx,
            {
                conversationId,
                id: content.id,
                clock: content.clock,
                state: isLocal ? "queued" : "sent",
                failure: null,
                leftAt: null,
                shownOn: messageKey(ref),
                change: { content, outlivesMessage },
            },
            this.#deps.clock.now(),
        );
    }
}

export function changesOn(
    records: Pick<Transaction, "all">,
    ref: MessageRef,
): Undelivered[] {
    const key = messageKey(ref);
    return records
        .all(undelivered)
        .filter(({ change, shownOn }) => change && shownOn === key);
}
