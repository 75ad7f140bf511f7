import { EventEmitter } from "eventemitter3";

import {
    epochKeyOf,
    greetOwner,
    unwrapAsJoiner,
    unwrapEpochKey,
} from "@ecmw/crypto/communities";
import { isRefusal, mutex } from "@ecmw/wire";
import {
    type Answer,
    type Ask,
    communityRefusal,
    type CommunitySnapshot,
    type Cursor,
    type QueryName,
    type RosterSummary,
    type SignedRecord,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";
import type { MemberRequests } from "../transport/memberRequests.ts";
import type { QueryClient } from "../transport/queryClient.ts";
import type { ServerRecovery } from "./serverRecovery.ts";

import { pacer } from "../../core/tasks/index.ts";
import { compareAndSwap } from "../../core/transport/index.ts";
import {
    type CommunityState,
    isSameCursor,
    postRulesOf,
} from "../state/communityState.ts";
import { memberships } from "../state/records.ts";
import { ServerProblem } from "../transport/refusals.ts";
import { mayReplaceBranch } from "./forks.ts";
import { type NonMemberAnswer, verifyMembershipEnd } from "./membershipEnd.ts";
import { isRecordStored, saveRecords } from "./storage.ts";
import { ControlLogVerifier, type VerifiedRecords } from "./verifier.ts";

/** Both refusals can mean that the log has moved on. A `not_member` that outlasts every new sync is final. */
const STALE_HEAD = {
    attempts: 5,
    codes: ["community_moved", "not_member"],
    exhausted: (last: unknown): Error =>
        isRefusal(last, "not_member")
            ? last
            : communityRefusal("community_busy"),
};

/** What the server said at a moment when its newest control record was also this device's. */
export interface SyncPoint extends Pick<
    CommunitySnapshot,
    "damaged" | "lastAct" | "lastPost"
> {
    /** The newest post that this device had before it asked. A server that lacks it was restored. */
    knownPost: Cursor;
    state: CommunityState;
}

interface Deps {
    clock: Clock;
    credentials: MemberCredentials;
    db: Database;
    history: History;
    jobs: CommunityJobs;
    newestPost: () => Cursor;
    queries: QueryClient;
    recovery: ServerRecovery;
    requests: MemberRequests;
    store: CommunityStore;
}

interface Events {
    /** Another branch of the log replaces this device's, in this transaction. */
    fork: [tx: Transaction, before: CommunityState, after: CommunityState];
    problem: [message: null | string];
    /** These records are saved in this transaction. */
    records: [tx: Transaction, verified: VerifiedRecords];
    roster: [summary: RosterSummary];
    stale: [];
}

/** Keeps the community's state in sync with the server's control log. Every other query waits for that. */
export class ControlLogSync extends EventEmitter<Events> {
    /** Why the last sync could not use the server's answer, or null if it could. */
    problem: null | string = null;
    /** The result of the last sync, until it is stale. */
    syncPoint: null | SyncPoint = null;
    #current: null | Promise<SyncPoint> = null;
    readonly #deps: Deps;
    readonly #mutex = mutex();

    constructor(deps: Deps) {
        super();
        this.#deps = deps;
        // A job of its own, so that new records arrive even while the other jobs are being refused.
        deps.jobs.add(async () => {
            if (deps.store.isMember) await this.ensureSynced();
        });
    }

    /**
     * Saves a record of the owner's that the server has just accepted, so that the server cannot deny it later.
     * Returns false if another record has taken its place.
     */
    appendOwn(signed: SignedRecord): Promise<boolean> {
        const { db, store } = this.#deps;
        return this.#mutex(async () => {
            const verifier = this.#newVerifier(store.state);
            const isNext = await verifier.add([signed]);
            if (isNext) await this.#openAndSave(verifier, null);
            this.markStale();
            return isNext || isRecordStored(db, signed);
        });
    }

    /** Sends a query that names the newest record. If the server has a newer one, syncs and asks again. */
    ask<Name extends Exclude<QueryName, "listen" | "watch">>(
        name: Name,
        bodyOf: (state: CommunityState) => Omit<Ask<Name>, "head">,
    ): Promise<[Answer<Name>, CommunityState]> {
        const { queries, store } = this.#deps;
        return compareAndSwap(STALE_HEAD, async () => {
            const sync = this.ensureSynced();
            const { state } = await sync;
            const body = { ...bodyOf(state), head: state.head.seq };
            if (state !== store.state)
                throw communityRefusal("community_moved");
            try {
                return [
                    await queries.ask(store.id, name, body as Ask<Name>),
                    state,
                ];
            } catch (error) {
                const isStale = STALE_HEAD.codes.some((code) =>
                    isRefusal(error, code),
                );
                if (isStale && sync === this.#current) this.markStale();
                throw error;
            }
        });
    }

    /** Fetches new records, unless nothing has called `markStale` since the last time. */
    ensureSynced(): Promise<SyncPoint> {
        if (this.#current) return this.#current;
        const sync = this.#mutex(() => this.#sync());
        this.#current = sync;
        sync.then(
            (syncPoint) => {
                if (this.#current === sync) this.syncPoint = syncPoint;
                this.#setProblem(null);
            },
            (error: unknown) => {
                if (this.#current === sync) this.#current = null;
                if (error instanceof ServerProblem)
                    this.#setProblem(error.message);
            },
        );
        return sync;
    }

    /** Call it when the server may have changed since the last sync. */
    markStale(): void {
        this.#current = this.syncPoint = null;
        this.emit("stale");
    }

    /** Fetches, verifies and saves every record after `base`. Returns null if the server's log does not continue it. */
    async #fetchAfter(
        base: CommunityState | undefined,
        first: Answer<"watch">,
    ): Promise<CommunitySnapshot | null> {
        const verifier = this.#newVerifier(base);
        let answer = first;
        for (;;) {
            if (answer.state !== "member") {
                await this.#endMembership(answer);
                throw this.#notServed();
            }
            this.emit("roster", answer.roster);
            if (!(await verifier.add(answer.records))) return null;
            if (isSameCursor(verifier.head, answer.head)) {
                if (verifier.records.length > 0)
                    await this.#openAndSave(verifier, answer);
                return answer;
            }
            if (answer.records.length === 0) return null;
            answer = await this.#deps.requests.watch(verifier.head.seq);
        }
    }

    #endMembership(answer: NonMemberAnswer): Promise<void> {
        const { credentials, store } = this.#deps;
        const known = {
            headSeq: store.state?.head.seq ?? 0,
            ownerKey: store.membership.ownerKey,
        };
        return store.updateMembership(
            verifyMembershipEnd(credentials, known, answer),
        );
    }

    /** The owner derives a new epoch's key, and a member unwraps it. */
    #newestEpochKey(
        { base, newestEpochStart }: ControlLogVerifier,
        wrap: null | Uint8Array | undefined,
    ): null | Uint8Array {
        const { credentials, store } = this.#deps;
        const { id, keys, primitives } = credentials;
        if (!base) return null;
        if (!newestEpochStart) return postRulesOf(base).epochKey;
        const { keyCheck, keySalt } = newestEpochStart;
        if (store.isOwner) return epochKeyOf(primitives, keys, keySalt);
        if (!wrap) return null;
        if (wrap.length > WRAP_BYTES)
            return unwrapAsJoiner(primitives, id, keys, wrap, keyCheck);
        const { pairwiseKey } = greetOwner(primitives, id, keys, base);
        return unwrapEpochKey(primitives, pairwiseKey, wrap, keyCheck);
    }

    #newVerifier(base: CommunityState | undefined): ControlLogVerifier {
        const { clock, credentials } = this.#deps;
        return new ControlLogVerifier(credentials, base, pacer(clock));
    }

    #notServed(): Error {
        const { isSuspended, state } = this.#deps.store.membership;
        if (state === "member" && isSuspended)
            return new ServerProblem("suspended");
        return communityRefusal(
            state === "deleted" ? "community_deleted" : "not_member",
        );
    }

    async #openAndSave(
        verifier: ControlLogVerifier,
        snapshot: CommunitySnapshot | null,
    ): Promise<void> {
        const { history, store } = this.#deps;
        const verified = await verifier.open(
            this.#newestEpochKey(verifier, snapshot?.wrap),
        );
        const before = store.state;
        const isFork = before !== undefined && before !== verifier.base;
        if (
            isFork &&
            !(verified && mayReplaceBranch(before, verified.state, store))
        )
            throw new ServerProblem("rolledBack");
        if (!verified) {
            if (verifier.epoch > store.membership.epochSeen)
                await store.updateMembership({ epochSeen: verifier.epoch });
            throw new ServerProblem(snapshot?.damaged ? "lost" : "unreadable");
        }
        await store.transact(async (tx, membership) => {
            const admission =
                membership.admission ?? snapshot?.admission ?? null;
            const proof = snapshot?.proof ?? membership.proof;
            if (
                admission !== membership.admission ||
                proof !== membership.proof
            )
                tx.put(memberships, { ...membership, admission, proof });
            if (isFork) this.emit("fork", tx, before, verified.state);
            await saveRecords(tx, history, verified);
            this.emit("records", tx, verified);
        });
    }

    #setProblem(message: null | string): void {
        if (this.problem === message) return;
        this.problem = message;
        this.emit("problem", message);
    }

    async #sync(): Promise<SyncPoint> {
        const { newestPost, recovery, requests, store } = this.#deps;
        if (!store.isMember) throw this.#notServed();
        const knownPost = newestPost();
        const known = store.state;
        // A log that does not continue this device's is read from its start, as a possible fork.
        const snapshot =
            (await this.#fetchAfter(known, await recovery.watch())) ??
            (known &&
                (await this.#fetchAfter(undefined, await requests.watch(0))));
        const { membership, state } = store;
        if (!snapshot || !state) throw new ServerProblem("unreadable");
        if (state.epoch < membership.epochSeen)
            throw new ServerProblem("rolledBack");
        const { damaged, lastAct, lastPost, roster } = snapshot;
        if (roster.size !== membership.size || membership.isSuspended)
            await store.updateMembership({
                isSuspended: false,
                size: roster.size,
            });
        return { damaged, knownPost, lastAct, lastPost, state };
    }
}
