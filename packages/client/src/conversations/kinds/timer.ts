import { z } from "zod";

import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Arrival } from "../carrier.ts";
import type { Chats } from "../chats.ts";
import type { History } from "../history.ts";

import { InputError } from "../../core/errors.ts";
import { extrasOf, timerSecondsSchema } from "../extras.ts";
import { defineKind } from "../kind.ts";
import {
    messageKey,
    messages,
    SYSTEM_SENDER,
    timers,
    typeOf,
} from "../records.ts";

const UNITS = { week: 7 * DAY, day: DAY, hour: HOUR, minute: MINUTE };

const timerKind = defineKind(
    "timer",
    z.object({ seconds: timerSecondsSchema }),
);

export function describeTimer(seconds: number): string {
    const [unit, length] = Object.entries(UNITS).find(
        ([, size]) => (seconds * SECOND) % size === 0,
    ) ?? ["second", SECOND];
    const count = (seconds * SECOND) / length;
    return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

interface Deps {
    chats: Chats;
    db: Database;
    history: History;
    ownKey: string;
    sync: Sync;
}

/** Each message carries its own lifetime, so changing the timer never touches an earlier one. */
export class DisappearingTimers {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { chats, sync } = deps;
        chats.onControlMessage(timerKind, (tx, { seconds }, arrival) =>
            this.#adopt(tx, seconds, arrival),
        );
        chats.onMessage(async (tx, arrival) => {
            const { lifetime } = extrasOf(arrival.content);
            // A device that missed the change learns it from the messages.
            if (lifetime && !tx.peek(timers, arrival.conversationId))
                await this.#adopt(tx, lifetime, arrival);
        });
        sync.register(timers, {
            rank: ({ clock }) => clock,
            // Anyone can set a timer, and strangers must not be able to fill the sync blob.
            sharedWhen: ({ conversationId }, records) =>
                chats
                    .carrierOf(conversationId)
                    .isKnown(records, conversationId),
        });
    }

    maySet(conversationId: string, chatKey = this.#deps.ownKey): boolean {
        const carrier = this.#deps.chats.carrierOf(conversationId);
        return carrier.moderates?.(conversationId, chatKey) ?? true;
    }

    set(conversationId: string, seconds: number): Promise<void> {
        const { chats, db } = this.#deps;
        return db.transact((tx) => {
            if (!this.maySet(conversationId))
                throw new InputError("Only the owner can change this.");
            return chats.sendControlMessage(tx, conversationId, timerKind, {
                seconds: timerSecondsSchema.parse(seconds),
            });
        });
    }

    async #adopt(
        tx: Transaction,
        seconds: number,
        { content, conversationId, senderKey }: Arrival,
    ): Promise<void> {
        if (!this.maySet(conversationId, senderKey)) return;
        const { clock, id } = content;
        const before = tx.peek(timers, conversationId);
        // When two people set it at the same moment, both ends must choose the same one.
        if (!before || (clock - before.clock || seconds - before.seconds) > 0)
            tx.put(timers, { conversationId, seconds, clock });

        const ref = { conversationId, id, senderKey: SYSTEM_SENDER };
        if (await tx.get(messages, messageKey(ref))) return;
        const isOwn = senderKey === this.#deps.ownKey;
        const other =
            typeOf(conversationId) === "direct" ? "They" : "The owner";
        const who = isOwn ? "You" : other;
        this.#deps.history.addSystemMessage(
            tx,
            conversationId,
            seconds === 0
                ? `${who} turned off disappearing messages.`
                : `${who} set new messages to disappear after ${describeTimer(seconds)}.`,
            {
                ...content,
                clock: content.body === null ? clock : Math.max(0, clock - 1),
            },
        );
    }
}
