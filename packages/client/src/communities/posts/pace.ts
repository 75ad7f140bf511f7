import { EventEmitter } from "eventemitter3";

import { SECOND } from "@ecmw/wire";
import {
    may,
    type Pace,
    type Slowdown,
    slowSubject,
} from "@ecmw/wire/communities";

import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { CommunityStore } from "../state/store.ts";
import type { OwnPost } from "./records.ts";

import { editKind } from "../../conversations/index.ts";
import { isControl } from "../formats/post.ts";

/** For a post that was too early, whatever the server says, so that it cannot make the app spin. */
const SHORTEST_WAIT = SECOND;

interface Deps {
    clock: Clock;
    store: CommunityStore;
    tasks: Tasks;
}

interface Wait {
    /** By the monotonic clock. */
    endsAt: number;
    /** The rules under which the server asked for it. It is void once they change. */
    rules: string;
}

export function paceOf({ standing }: CommunityStore, channel: string): Pace {
    const deed = standing[slowSubject(channel)]?.deed;
    return deed?.type === "slow" ? deed.seconds : 0;
}

/** Keeps back the posts that the server would find too early. It emits `due` when one of them may go. */
export class PostPace extends EventEmitter<{ change: []; due: [] }> {
    #cancelTimer: (() => void) | undefined;
    readonly #deps: Deps;
    /** The queued posts that the server has found too early. */
    #early = new Set<string>();
    #waits = new Map<string, Wait>();

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
    }

    /** When this person may next post in the channel, by the monotonic clock. It may have passed. */
    nextPostAt(channel: string): number | undefined {
        const wait = this.#waits.get(channel);
        return wait && wait.rules === this.#rulesIn(channel)
            ? wait.endsAt
            : undefined;
    }

    /** Runs `publish` for the batch, notes the server's answer, and returns the posts that it stored. */
    async publish(
        batch: OwnPost[],
        publish: () => Promise<null | Slowdown>,
    ): Promise<OwnPost[]> {
        const { clock, store } = this.#deps;
        // Read before the request, so that a change which overtakes the answer voids it.
        const rules = new Map(
            store.state?.channels.map(({ id }) => [id, this.#rulesIn(id)]),
        );
        const { early = [], waits = {} } = (await publish()) ?? {};
        const lengths = new Map(Object.entries(waits));
        for (const index of early) {
            const { channel, content } = batch[index] ?? {};
            if (!channel || !content) continue;
            this.#early.add(content.id);
            lengths.set(
                channel,
                Math.max(SHORTEST_WAIT, lengths.get(channel) ?? 0),
            );
        }
        const hasChanged = lengths.size + this.#waits.size > 0;
        this.#waits = new Map(
            [...lengths].map(([channel, length]) => [
                channel,
                {
                    endsAt: clock.monotonic() + length,
                    rules: rules.get(channel) ?? this.#rulesIn(channel),
                },
            ]),
        );
        if (hasChanged) this.emit("change");
        return batch.filter((_, index) => !early.includes(index));
    }

    /** Call it when slow mode, the first day or this person's role may have changed. */
    rulesChanged(): void {
        if (this.#cancelTimer) this.emit("due");
    }

    /** The queued posts that are worth sending now, in their order. It sets a timer for the others. */
    select(queued: OwnPost[]): OwnPost[] {
        const { clock, tasks } = this.#deps;
        const now = clock.monotonic();
        const ids = new Set(queued.map(({ content }) => content.id));
        this.#early = new Set([...this.#early].filter((id) => ids.has(id)));
        const tried = new Set<string>();
        let soonest = Infinity;
        const selected = queued.filter(({ channel, content }) => {
            const endsAt = this.nextPostAt(channel);
            if (endsAt === undefined) return true;
            const edit = editKind.read(content);
            // An edit stays behind its post.
            const isSlowed = edit ? ids.has(edit.id) : !isControl(content);
            if (!isSlowed && !this.#early.has(content.id)) return true;
            if (endsAt > now) soonest = Math.min(soonest, endsAt);
            // The answer to the first says when the next may go.
            if (endsAt > now || tried.has(channel)) return false;
            tried.add(channel);
            return true;
        });
        this.#cancelTimer?.();
        this.#cancelTimer =
            soonest === Infinity
                ? undefined
                : tasks.after(Math.ceil(soonest - now), () => this.emit("due"));
        return selected;
    }

    #rulesIn(channel: string): string {
        const { store } = this.#deps;
        return [
            paceOf(store, channel),
            store.state?.skipsFirstDay,
            may(store.role, "postFreely"),
        ].join();
    }
}
