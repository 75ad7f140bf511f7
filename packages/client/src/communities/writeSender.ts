import type { Primitives } from "@ecmw/crypto";

import { Refusal } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { ActSender } from "./acts/actSender.ts";
import type { WriteOutcome } from "./api/views.ts";
import type { ControlLogSync } from "./controlLog/sync.ts";
import type { VerifiedMembers } from "./members/verifiedMembers.ts";
import type { ControlLogWriter } from "./moderation/controlLogWriter.ts";
import type { PostSender } from "./posts/sender.ts";
import type { CommunityStore } from "./state/store.ts";
import type { CommunityJobs } from "./transport/jobs.ts";
import type { MemberRequests } from "./transport/memberRequests.ts";
import type { WriteQueue } from "./writes/queue.ts";
import type { WriteRequest } from "./writes/requests.ts";

import { storedRecordsAfter } from "./controlLog/storage.ts";
import { postRulesOf } from "./state/communityState.ts";
import {
    images,
    type Membership,
    memberships,
    syncedMemberships,
} from "./state/records.ts";
import { ignoreRejection, isFinal, isRejection } from "./transport/refusals.ts";
import { enqueueWrite, rotatesKey, startsMembership } from "./writes/queue.ts";
import { type QueuedWrite, queuedWrites } from "./writes/records.ts";

interface Deps {
    actSender: ActSender;
    clock: Clock;
    controlLog: ControlLogSync;
    db: Database;
    isOnline: () => boolean;
    jobs: CommunityJobs;
    joinByInvite: (
        secret: Uint8Array,
        note: string,
    ) => Promise<Partial<Membership>>;
    members: VerifiedMembers;
    postSender: PostSender;
    primitives: Primitives;
    queue: WriteQueue;
    requests: MemberRequests;
    requireAccount: () => Promise<void>;
    store: CommunityStore;
    /** Syncs with the account's other devices. */
    syncDevices: () => Promise<unknown>;
    writer: ControlLogWriter;
}

/**
 * Sends the queued writes in order, then this account's card, then the queued posts. Posts go last,
 * so that one written after a removal is never sealed with the key that the removed member has.
 */
export class WriteSender {
    readonly wake: () => void;
    readonly #deps: Deps;
    /** The callers that wait for a write's outcome, by its id. */
    readonly #waiting = new Map<string, (end: Error | WriteOutcome) => void>();

    constructor(deps: Deps) {
        this.#deps = deps;
        this.wake = deps.jobs.add(() => this.#run());
    }

    /** Call it straight after the commit that added the write. It rejects with the reason if the write is rejected. */
    async outcomeOf(writeId: string): Promise<WriteOutcome> {
        if (!this.#deps.isOnline()) return "queued";
        const end = await new Promise<Error | WriteOutcome>((resolve) => {
            this.#waiting.set(writeId, resolve);
            this.sendNow();
        });
        this.#waiting.delete(writeId);
        if (end instanceof Error) throw end;
        return end;
    }

    /** Tells every waiting caller that their write stays queued. */
    releaseWaiting(): void {
        for (const settle of this.#waiting.values()) settle("queued");
    }

    /** Call it when the person has acted. Unlike `wake`, it always tries again what has failed. */
    sendNow(): void {
        this.#deps.jobs.retryFailed();
        this.wake();
    }

    async submit(request: WriteRequest, label: string): Promise<WriteOutcome> {
        const { primitives, store } = this.#deps;
        const scope = { id: store.id, primitives };
        return this.outcomeOf(
            await store.transact((tx) =>
                enqueueWrite(tx, scope, request, label),
            ),
        );
    }

    async #complete(
        write: QueuedWrite,
        change: Partial<Membership>,
    ): Promise<void> {
        const { controlLog, store } = this.#deps;
        await store.transact((tx, before) => {
            // A new join has cancelled this leave while it was being sent. An Undo by then is too late.
            const isOvertaken =
                !tx.peek(queuedWrites, write.id) &&
                tx
                    .all(queuedWrites)
                    .some(
                        (other) =>
                            other.community === store.id &&
                            startsMembership(other),
                    );
            if (change.state === "gone" && isOvertaken) return;
            const membership = { ...before, ...change };
            tx.delete(queuedWrites, write.id);
            if (change.state) tx.put(memberships, membership);
            if (change.state === "member" || change.state === "waiting")
                tx.put(syncedMemberships, membership);
            if (change.state === "gone")
                tx.delete(syncedMemberships, membership.id);
        });
        if (startsMembership(write)) {
            controlLog.markStale();
            // So that the channels are there when the community's screen opens.
            await controlLog.ensureSynced().catch(() => undefined);
        }
        this.#waiting.get(write.id)?.("done");
    }

    /** A waiting caller gets the error, and nothing stays. Otherwise the write stays in the list with its reason. */
    async #refuse(write: QueuedWrite, error: Error): Promise<void> {
        const { postSender, store } = this.#deps;
        const settle = this.#waiting.get(write.id);
        if (rotatesKey(write) || startsMembership(write))
            await postSender.failMessages(error.message);
        await store.transact((tx, membership) => {
            if (!tx.peek(queuedWrites, write.id)) return;
            if (settle) tx.delete(queuedWrites, write.id);
            else tx.put(queuedWrites, { ...write, refusal: error.message });
            if (settle && startsMembership(write) && membership.state === "new")
                tx.put(memberships, { ...membership, state: "gone" });
        });
        settle?.(error);
    }

    async #run(): Promise<void> {
        const { postSender, store } = this.#deps;
        let cardRejection: Error | undefined;
        try {
            await this.#sendWrites();
            // A caller that still waits had their write cancelled, or overtaken by a leave.
            this.releaseWaiting();
            if (store.isGone || store.membership.state === "new") return;
            cardRejection = await this.#sendCard();
            if (await postSender.sendBatch()) {
                this.wake();
                return;
            }
        } catch (error) {
            this.releaseWaiting();
            if (isFinal(error)) await postSender.failMessages(error.message);
            else
                await postSender.countFailure(
                    error instanceof Refusal
                        ? error.message
                        : "The server did not answer",
                );
            throw error;
        }
        // A rejected card holds up no post, so it fails the job only once they are all sent.
        if (cardRejection) throw cardRejection;
    }

    /** Returns the change to the membership. */
    async #send({
        intent: request,
        label,
    }: QueuedWrite): Promise<Partial<Membership>> {
        const { clock, joinByInvite, postSender, requests, store, writer } =
            this.#deps;
        switch (request.type) {
            case "act":
                await this.#deps.actSender.send(request, label);
                return {};
            case "create":
                return { card: await this.#sendCreation(), state: "member" };
            case "join": {
                const joinedAt = Math.floor(clock.now());
                const change = await joinByInvite(request.secret, request.note);
                const isAsking = change.state === "waiting";
                return { state: "member", ...change, isAsking, joinedAt };
            }
            case "leave":
                // The leave was queued before this device learnt that the account is the owner.
                if (store.isOwner && !request.deletes) return {};
                // Posts that are still queued get one try first.
                if (store.isMember && !store.isOwner)
                    await postSender.sendBatch().catch(() => false);
                // Another device may have joined again, and this leave must end that membership too.
                await this.#deps.syncDevices().catch(ignoreRejection);
                if (!this.#deps.queue.isLeaving) return {};
                await requests.leaveOrDelete({
                    // A join whose reply was lost has never synced, so the account would not remember that card.
                    dropCard: store.membership.state === "new",
                });
                return { state: "gone" };
            default:
                if (!store.isOwner) throw communityRefusal("not_owner");
                await writer.execute(request);
                return {};
        }
    }

    /** Returns the rejection, if there is one. */
    async #sendCard(): Promise<Error | undefined> {
        const { members, store } = this.#deps;
        try {
            if (store.isMember) await members.publishOwnCard();
            return undefined;
        } catch (error) {
            if (!isRejection(error)) throw error;
            return error;
        }
    }

    async #sendCreation(): Promise<Membership["card"]> {
        const { db, requests, store } = this.#deps;
        const { id, state } = store;
        const [first] = await storedRecordsAfter(db, id, 0, 1);
        if (!first || !state) throw communityRefusal("no_community");
        const image = (await db.get(images, id))?.sealed ?? null;
        return requests.create(first, image, postRulesOf(state));
    }

    async #sendWrites(): Promise<void> {
        const { queue, store } = this.#deps;
        for (let write = queue.next(); write; write = queue.next()) {
            // A join that waited offline must not leave a card behind an account that was deleted meanwhile.
            if (startsMembership(write)) await this.#deps.requireAccount();
            try {
                await this.#complete(write, await this.#send(write));
            } catch (error) {
                if (!isRejection(error) || write.mustLand) throw error;
                await this.#refuse(write, error);
            }
            if (store.isGone) return;
        }
    }
}
