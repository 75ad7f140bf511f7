import { MINUTE, SECOND } from "@ecmw/wire";

import type { Database, Transaction } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Arrival } from "./driver.ts";
import type { History } from "./history.ts";

import { extrasOf } from "./extras.ts";
import { expiries, messageKey, type MessageRef, messages } from "./records.ts";
import { hasNeverLeft } from "./undelivered.ts";

const ERASED_PER_COMMIT = 256;

/** A message gets its whole lifetime once it arrives, unless its driver knows that some of it has passed. */
export function expiryOf(
    { content, timeLeft = Infinity }: Arrival,
    now: number,
): number | undefined {
    const { lifetime } = extrasOf(content);
    return lifetime ? now + Math.min(lifetime * SECOND, timeLeft) : undefined;
}

interface Deps {
    clock: Clock;
    db: Database;
    history: History;
    tasks: Tasks;
}

/** Erases disappearing messages and placeholders when their time is up. */
export class ExpirySweeper {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, tasks } = deps;
        let cancel = (): void => undefined;
        const job = tasks.job(async () => {
            cancel();
            const wait = await this.#eraseDue();
            // Timers stand still while a phone sleeps, so look again soon.
            if (wait !== null)
                cancel = tasks.later(Math.min(wait, MINUTE), job.wake);
        });
        db.watch(expiries, job.wake);
        tasks.onRetryNow(job.wake);
        job.wake();
    }

    /** Resolves when nothing is overdue, so that a screen can open without showing what has expired. */
    async catchUp(): Promise<void> {
        while ((await this.#eraseDue()) === 0);
    }

    /** Returns the time until the next one is due, or null if there is none. */
    async #eraseDue(): Promise<null | number> {
        const { clock, db } = this.#deps;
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

    /** A message that has not left yet starts its lifetime again: nobody has had the chance to read it. */
    async #expire(
        tx: Transaction,
        ref: MessageRef,
        now: number,
    ): Promise<void> {
        const message = await tx.get(messages, messageKey(ref));
        const lifetime =
            message && hasNeverLeft(tx, message) && extrasOf(message).lifetime;
        if (lifetime) {
            const at = now + lifetime * SECOND;
            tx.put(messages, { ...message, expiresAt: at });
            tx.put(expiries, { ...ref, at });
        } else {
            tx.delete(expiries, messageKey(ref));
            if (message?.awaited) tx.delete(messages, messageKey(ref));
            else await this.#deps.history.erase(tx, ref);
        }
    }
}
