import type { Primitives } from "@ecmw/crypto";

import { recognise, ringReasonOf } from "@ecmw/crypto/session";
import { HOUR, TokenBucket } from "@ecmw/wire";
import {
    caughtUpFrame,
    type WaitingFrame,
    waitingFrame,
} from "@ecmw/wire/relay";

import type { Clock } from "../core/platform.ts";
import type { ListeningSocket } from "../core/transport/index.ts";

import {
    type ContactBell,
    type Heard,
    NO_TARGET,
    noteEnvelope,
} from "../core/push/index.ts";
import { pacer, type Tasks } from "../core/tasks/index.ts";

/** In an hour, for all mail that lacks the pass. Anyone can send that, and each envelope is tried against every key. */
export const TRIALS_WITHOUT_PASS = 100_000;

interface Deps {
    clock: Clock;
    contacts: ContactBell[];
    heard: Heard;
    primitives: Primitives;
    ring: (target?: string) => void;
    socket: ListeningSocket;
    tasks: Tasks;
}

/** Hears the tags of the mailbox's envelopes. All the mail stays on the server. */
export class MailListener {
    readonly #deps: Deps;
    #hasAllMail = false;
    readonly #queue: WaitingFrame[] = [];
    readonly #trials: TokenBucket;

    constructor(deps: Deps) {
        this.#deps = deps;
        const { clock, socket, tasks } = deps;
        this.#trials = new TokenBucket(
            TRIALS_WITHOUT_PASS,
            clock.monotonic(),
            HOUR,
        );
        const job = tasks.job(() => this.#drain());
        socket.onFrame(waitingFrame, (frame) => {
            this.#queue.push(frame);
            job.wake();
        });
        socket.onFrame(caughtUpFrame, () => (this.#hasAllMail = true));
        socket.on("close", () => {
            this.#hasAllMail = false;
            this.#queue.length = 0;
        });
    }

    get isCaughtUp(): boolean {
        return this.#hasAllMail && this.#queue.length === 0;
    }

    async #drain(): Promise<void> {
        const { clock, heard, ring, tasks } = this.#deps;
        const yieldToUi = pacer(clock);
        while (this.#queue.length > 0) {
            await yieldToUi();
            const next = this.#queue.shift();
            if (!next || tasks.stopped) return;
            const { id, seq } = next;
            heard.mail.after = { id, seq };
            const target = heard.mail.recent.includes(id)
                ? null
                : this.#targetOf(next);
            if (target === null) continue;
            noteEnvelope(heard, id);
            if (!heard.mail.rung.includes(target)) heard.mail.rung.push(target);
            ring(target === NO_TARGET ? undefined : target);
        }
    }

    /** Null for mail that does not ring. */
    #targetOf({ fromKey, withoutPass }: WaitingFrame): null | string {
        const { clock, contacts, primitives } = this.#deps;
        const trials = contacts.reduce(
            (sum, { tagKeys }) => sum + 1 + tagKeys.length,
            0,
        );
        if (withoutPass && !this.#trials.take(trials, clock.monotonic()))
            return null;
        for (const { ringKey, tagKeys, target } of contacts) {
            const reason = ringReasonOf(primitives, ringKey, fromKey);
            if (reason) return reason === "invite" ? NO_TARGET : target;
            if (
                tagKeys.some(
                    (tagKey) =>
                        recognise(primitives, tagKey, fromKey) === "loud",
                )
            )
                return target;
        }
        return null;
    }
}
