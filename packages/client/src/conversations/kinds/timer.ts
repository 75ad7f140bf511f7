import { z } from "zod";

import { DAY, HOUR, MINUTE, SECOND } from "@ecmw/wire";

import type { Database, Transaction } from "../../core/database/index.ts";
import type { Sync } from "../../core/sync/index.ts";
import type { Changes } from "../changes.ts";
import type { Chats } from "../chats.ts";
import type { Arrival } from "../driver.ts";
import type { History } from "../history.ts";

import { InputError } from "../../core/errors.ts";
import { extrasOf, timerSecondsSchema } from "../extras.ts";
import { defineKind } from "../kind.ts";
import { outrank } from "../logicalClock.ts";
import { FIRST_PLACE } from "../places.ts";
import {
    messageKey,
    type MessageRef,
    messages,
    SYSTEM_SENDER,
    timers,
    typeOf,
} from "../records.ts";

const UNITS = { week: 7 * DAY, day: DAY, hour: HOUR, minute: MINUTE };

/** The id of the line that stands in for a change which this device has not seen. */
const STAND_IN_ID = "timer";

export const timerKind = defineKind(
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

function standInText(seconds: number): string {
    return `New messages disappear after ${describeTimer(seconds)}.`;
}

interface Deps {
    changes: Changes;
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
        const { changes, chats, sync } = deps;
        changes.register(timerKind, {
            messageOf: (_, arrival) => this.#lineOf(arrival),
            outlivesMessage: true,
            apply: (tx, { seconds }, arrival, line) =>
                this.#apply(tx, seconds, arrival, line),
        });
        chats.onMessage((tx, arrival) => this.#learnFrom(tx, arrival));
        sync.register(timers, {
            rank: ({ clock }) => clock,
            // Anyone can set a timer, and strangers must not be able to fill the sync blob.
            sharedWhen: ({ conversationId }, records) =>
                chats.driverOf(conversationId).isKnown(records, conversationId),
        });
    }

    maySet(conversationId: string, chatKey = this.#deps.ownKey): boolean {
        const driver = this.#deps.chats.driverOf(conversationId);
        return driver.moderates?.(conversationId, chatKey) ?? true;
    }

    set(conversationId: string, seconds: number): Promise<void> {
        const { chats, db, history } = this.#deps;
        return db.transact((tx) => {
            if (!this.maySet(conversationId))
                throw new InputError("Only the owner can change this.");
            outrank(
                tx,
                history.ensureConversation(tx, conversationId),
                tx.peek(timers, conversationId),
            );
            return chats.sendControlMessage(tx, conversationId, timerKind, {
                seconds: timerSecondsSchema.parse(seconds),
            });
        });
    }

    async #apply(
        tx: Transaction,
        seconds: number,
        { content, conversationId, place = content.clock, senderKey }: Arrival,
        line: MessageRef,
    ): Promise<boolean> {
        const { history, ownKey } = this.#deps;
        if (!this.maySet(conversationId, senderKey)) return false;
        const { clock, sentAt } = content;
        const hasLine = !!(await tx.get(messages, messageKey(line)));
        // An id that has had its line changes nothing more, so no change goes without one.
        // A post of release 0.1.0 is ranked again, since that release may have stored another clock for it.
        if (hasLine && !(clock < FIRST_PLACE && place >= FIRST_PLACE))
            return true;
        const before = tx.peek(timers, conversationId);
        // When two people set it at the same moment, both ends must choose the same one.
        if (!before || (clock - before.clock || seconds - before.seconds) > 0)
            tx.put(timers, { conversationId, seconds, clock });
        if (hasLine) return true;

        const other =
            typeOf(conversationId) === "direct" ? "They" : "The owner";
        const who = senderKey === ownKey ? "You" : other;
        history.addSystemMessage(
            tx,
            conversationId,
            seconds === 0
                ? `${who} turned off disappearing messages.`
                : `${who} set new messages to disappear after ${describeTimer(seconds)}.`,
            { clock: place, id: line.id, sentAt },
        );
        const standIn = await tx.get(
            messages,
            messageKey({ ...line, id: STAND_IN_ID }),
        );
        if (standIn?.body === standInText(seconds) && place <= standIn.clock)
            await history.erase(tx, standIn);
        return true;
    }

    /** A device that missed the change, or has yet to get it, learns it from the messages. */
    #learnFrom(
        tx: Transaction,
        { content, conversationId, place = content.clock, senderKey }: Arrival,
    ): void {
        const { lifetime: seconds } = extrasOf(content);
        if (
            !seconds ||
            tx.peek(timers, conversationId) ||
            !this.maySet(conversationId, senderKey)
        )
            return;
        const { clock, sentAt } = content;
        tx.put(timers, { conversationId, seconds, clock });
        this.#deps.history.addSystemMessage(
            tx,
            conversationId,
            standInText(seconds),
            { clock: Math.max(0, place - 1), id: STAND_IN_ID, sentAt },
        );
    }

    /** Each side of a chat chooses its own ids, so their lines are kept apart. */
    #lineOf({
        content: { id },
        conversationId,
        senderKey,
    }: Arrival): Pick<MessageRef, "id" | "senderKey"> {
        const isTheirs = senderKey === conversationId;
        return { id: isTheirs ? `${id}-theirs` : id, senderKey: SYSTEM_SENDER };
    }
}
