import type { Primitives } from "@ecmw/crypto";

import { openPostRing, statements } from "@ecmw/crypto/communities";
import { changedFrame, type Rings, ringsFrame } from "@ecmw/wire/communities";

import type { Clock } from "../core/platform.ts";
import type { AnonymousSocket } from "../core/transport/index.ts";

import { QueryClient } from "../communities/index.ts";
import {
    type CommunityBell,
    type Heard,
    targetOf,
} from "../core/push/index.ts";
import {
    isTransient,
    type Job,
    pacer,
    type Tasks,
} from "../core/tasks/index.ts";
import { shouldRing } from "./ringing.ts";

interface Deps {
    clock: Clock;
    communities: CommunityBell[];
    heard: Heard;
    primitives: Primitives;
    ring: (target: string) => void;
    socket: AnonymousSocket;
    tasks: Tasks;
}

interface Subscription {
    bell: CommunityBell;
    /** Frames wait here until the posts before them have been judged. */
    frames: Rings[];
    isSubscribed: boolean;
    job: Job;
}

/** Hears the ring tags of the communities' posts, on the socket that never signs in. */
export class PostListener {
    readonly #deps: Deps;
    readonly #queries: QueryClient;
    readonly #subscriptions = new Map<string, Subscription>();
    readonly #working = new Set<Subscription>();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { communities, socket, tasks } = deps;
        this.#queries = new QueryClient(socket, tasks);
        for (const bell of communities) {
            const subscription: Subscription = {
                bell,
                frames: [],
                isSubscribed: false,
                job: tasks.job(() => this.#follow(subscription)),
            };
            this.#subscriptions.set(bell.id, subscription);
        }
        socket.on("ready", () => {
            for (const each of this.#subscriptions.values()) this.#renew(each);
        });
        socket.onFrame(changedFrame, ({ community }) => {
            const subscription = this.#subscriptions.get(community);
            if (subscription) this.#renew(subscription);
        });
        socket.onFrame(ringsFrame, (frame) => {
            const subscription = this.#subscriptions.get(frame.community);
            if (!subscription) return;
            subscription.frames.push(frame);
            this.#wake(subscription);
        });
    }

    get isCaughtUp(): boolean {
        return this.#working.size === 0;
    }

    async #catchUp(bell: CommunityBell, challenge: Uint8Array): Promise<void> {
        const { heard, primitives, socket } = this.#deps;
        const { id, listenKey, memberKey } = bell;
        const progress = heard.communities.find((each) => each.id === id);
        const answer = await this.#queries.ask(id, "listen", {
            after: progress?.after ?? null,
            certificate: listenKey.certificate,
            key: memberKey,
            listenKey: listenKey.publicKey,
            origin: socket.origin,
            signature: statements.listen.sign(
                primitives,
                listenKey.secret,
                id,
                challenge,
            ),
        });
        if (!progress)
            heard.communities.push({ id, after: answer.last, rung: [] });
        // A restored server gives its numbers out again.
        else progress.after = Math.min(progress.after, answer.last);
        await this.#judge(bell, answer);
    }

    async #follow(subscription: Subscription): Promise<void> {
        const { bell, frames } = subscription;
        if (!subscription.isSubscribed) await this.#subscribe(subscription);
        while (subscription.isSubscribed && frames[0]) {
            await this.#judge(bell, frames[0]);
            frames.shift();
        }
        if (subscription.isSubscribed) this.#working.delete(subscription);
    }

    async #judge(
        bell: CommunityBell,
        { epoch, last, rings }: Rings,
    ): Promise<void> {
        const { clock, heard, primitives, ring, tasks } = this.#deps;
        const progress = heard.communities.find(({ id }) => id === bell.id);
        if (!progress) return;
        const yieldToUi = pacer(clock);
        for (const post of rings) {
            await yieldToUi();
            if (tasks.stopped) return;
            if (post.seq <= progress.after) continue;
            progress.after = post.seq;
            const opened = openPostRing(primitives, bell.ringKeys, post);
            if (!opened) continue;
            const target = targetOf(primitives, bell.targetKey, post.channel);
            const hasRung = progress.rung.includes(target);
            const hasRotated = epoch > bell.epoch;
            if (
                !shouldRing(bell, opened, {
                    channel: post.channel,
                    hasRotated,
                    hasRung,
                })
            )
                continue;
            if (!hasRung) progress.rung.push(target);
            ring(target);
        }
        progress.after = Math.max(progress.after, last);
    }

    #renew(subscription: Subscription): void {
        subscription.isSubscribed = false;
        this.#wake(subscription);
    }

    async #subscribe(subscription: Subscription): Promise<void> {
        const { challenge } = this.#deps.socket;
        if (!challenge) return;
        subscription.isSubscribed = true;
        try {
            await this.#catchUp(subscription.bell, challenge);
        } catch (error) {
            // A final refusal means that the membership has ended, which takes an unlock to verify.
            if (!isTransient(error)) return;
            subscription.isSubscribed = false;
            throw error;
        }
    }

    #wake(subscription: Subscription): void {
        this.#working.add(subscription);
        subscription.job.wake();
    }
}
