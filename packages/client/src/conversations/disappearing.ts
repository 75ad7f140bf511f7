import { z } from "zod";

import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Arrival } from "./carrier.ts";

import { defineCollection } from "../core/database/index.ts";
import { InputError } from "../core/errors.ts";
import { defineKind } from "./content.ts";
import { extrasOf, timerSecondsSchema } from "./extras.ts";
import {
    expiries,
    messageKey,
    type MessageRef,
    messages,
    SYSTEM_SENDER,
    typeOf,
} from "./records.ts";

const ERASED_PER_COMMIT = 256;
/** How far an author's clock may be behind before a post is taken for an old one. */
const CLOCK_SLACK = HOUR;
const UNITS = { week: 7 * DAY, day: DAY, hour: HOUR, minute: MINUTE };

const timerSignal = defineKind(
    "timer",
    z.object({ seconds: timerSecondsSchema }),
);

/** How long a conversation's new messages last. Zero is for ever. */
export const timers = defineCollection({
    name: "timers",
    schema: z.object({
        conversationId: z.string(),
        seconds: z.int(),
        clock: z.int(),
    }),
    resident: true,
    key: ({ conversationId }) => conversationId,
});

export function describeTimer(seconds: number): string {
    const [unit, length] = Object.entries(UNITS).find(
        ([, size]) => (seconds * SECOND) % size === 0,
    ) ?? ["second", SECOND];
    const count = (seconds * SECOND) / length;
    return `${count} ${unit}${count === 1 ? "" : "s"}`;
}

/** Each message carries its own lifetime, so changing the timer never touches an earlier one. */
export class Disappearing {
    readonly #account: Account;

    constructor(account: Account) {
        this.#account = account;
        const { chats, db, tasks } = account;
        chats.onControlMessage(timerSignal, (tx, { seconds }, arrival) =>
            this.#adopt(tx, seconds, arrival),
        );
        let cancel = (): void => undefined;
        const job = tasks.job(async () => {
            cancel();
            const wait = await this.#eraseDue();
            // Timers stand still while a phone sleeps, so look again soon.
            if (wait !== null)
                cancel = tasks.after(Math.min(wait, MINUTE), job.wake);
        });
        db.watch(expiries, job.wake);
        job.wake();
    }

    /**
     * A direct message gets its whole lifetime once it arrives. A post counts from when it was
     * written, so that nobody who joins or returns later is shown it.
     */
    async expiryOf(
        tx: Transaction,
        arrival: Arrival,
    ): Promise<number | undefined> {
        const { content, conversationId } = arrival;
        const { lifetime } = extrasOf(content);
        if (!lifetime) return undefined;
        // A device that missed the change learns it from the messages.
        if (!tx.peek(timers, conversationId))
            await this.#adopt(tx, lifetime, arrival);
        const now = Math.floor(this.#account.clock.now());
        const start =
            typeOf(conversationId) === "direct"
                ? now
                : Math.min(now, content.sentAt + CLOCK_SLACK);
        return start + lifetime * SECOND;
    }

    maySet(
        conversationId: string,
        chatKey = this.#account.self.chatKey,
    ): boolean {
        const carrier = this.#account.chats.carrierOf(conversationId);
        return carrier.moderates?.(conversationId, chatKey) ?? true;
    }

    set(conversationId: string, seconds: number): Promise<void> {
        const { chats, db } = this.#account;
        return db.transact((tx) => {
            if (!this.maySet(conversationId))
                throw new InputError("Only the owner can change this.");
            return chats.sendControlMessage(tx, conversationId, timerSignal, {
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
        const isOwn = senderKey === this.#account.self.chatKey;
        const other =
            typeOf(conversationId) === "direct" ? "They" : "The owner";
        const who = isOwn ? "You" : other;
        this.#account.history.note(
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

    /** Gives the time until the next one is due, or null if there is none. */
    async #eraseDue(): Promise<null | number> {
        const { clock, db } = this.#account;
        const [next] = await db.list(expiries, { limit: 1 });
        const now = Math.floor(clock.now());
        if (!next || next.at > now) return next ? next.at - now : null;
        const soonest = await db.list(expiries, { limit: ERASED_PER_COMMIT });
        const due = soonest.filter(({ at }) => at <= now);
        await db.transact(async (tx) => {
            await tx.load(messages, due.map(messageKey));
            for (const ref of due) await this.#expire(tx, ref, now);
        });
        return 0;
    }

    /** A message that has not left yet gets its time again: nobody has had the chance to read it. */
    async #expire(
        tx: Transaction,
        ref: MessageRef,
        now: number,
    ): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        const unsent =
            message?.state === "queued" || message?.state === "failed";
        const lifetime = unsent && extrasOf(message).lifetime;
        if (lifetime) {
            const at = now + lifetime * SECOND;
            tx.put(messages, { ...message, expiresAt: at });
            tx.put(expiries, { ...ref, at });
        } else {
            tx.delete(expiries, messageKey(ref));
            await this.#account.history.erase(tx, ref);
        }
    }
}
