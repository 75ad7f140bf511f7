import { Refusal } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Transaction } from "../core/database/index.ts";
import type { Community } from "./community.ts";
import type { Intent } from "./intents.ts";
import type { WriteOutcome } from "./views.ts";

import { randomUuid } from "../conversations/index.ts";
import { sendCreation, sendDeparture, sendJoin } from "./joining.ts";
import {
    memberships,
    type Seat,
    seats,
    type Write,
    writes,
} from "./records.ts";
import { ignoreFinal, isFinal } from "./troubles.ts";

export const isEntrance = ({ intent }: Write): boolean =>
    intent.type === "create" || intent.type === "join";

const replacesKey = ({ intent }: Write): boolean =>
    ["remove", "renew", "revoke"].includes(intent.type);

export function addWrite(
    tx: Transaction,
    { id: community, primitives }: Pick<Community, "id" | "primitives">,
    intent: Intent,
    label: string,
    { mustLand = false } = {},
): string {
    const id = randomUuid(primitives);
    const order =
        1 + Math.max(0, ...tx.all(writes).map((write) => write.order));
    tx.put(writes, {
        community,
        id,
        order,
        intent,
        label,
        mustLand,
        refusal: null,
    });
    return id;
}

/**
 * Sends what a person did, in order, whenever the server can be reached. Posts go last,
 * so one that was written after a removal never leaves under the key that the removed member has.
 */
export class WriteQueue {
    readonly wake: () => void;
    readonly #community: Community;
    readonly #waiting = new Map<string, (end: Error | WriteOutcome) => void>();

    constructor(community: Community) {
        this.#community = community;
        this.wake = community.job(async () => {
            try {
                await this.#run();
            } catch (error) {
                this.release();
                await community.poster.countFailure(
                    error instanceof Refusal
                        ? error.message
                        : "The server did not answer",
                );
                throw error;
            }
        }).wake;
    }

    get all(): Write[] {
        const { account, id } = this.#community;
        return account.db
            .all(writes)
            .filter(({ community }) => community === id);
    }

    get awaitsNewKey(): boolean {
        return this.all.some(
            (write) => replacesKey(write) && write.refusal === null,
        );
    }

    get isLeaving(): boolean {
        return this.#next()?.intent.type === "leave";
    }

    /** Call it straight after the commit that added the write. */
    async outcomeOf(writeId: string): Promise<WriteOutcome> {
        if (!this.#community.account.socket.isReady) return "queued";
        const end = await new Promise<Error | WriteOutcome>((resolve) => {
            this.#waiting.set(writeId, resolve);
            this.wake();
        });
        this.#waiting.delete(writeId);
        if (end instanceof Error) throw end;
        return end;
    }

    /** Tells whoever waits that their write stays queued. */
    release(): void {
        for (const settle of this.#waiting.values()) settle("queued");
    }

    async submit(intent: Intent, label: string): Promise<WriteOutcome> {
        const community = this.#community;
        return this.outcomeOf(
            await community.transact((tx) =>
                addWrite(tx, community, intent, label),
            ),
        );
    }

    /** Nothing is worth sending to a community that is about to be left. */
    #next(): undefined | Write {
        const waiting = this.all.filter(({ refusal }) => refusal === null);
        return (
            waiting.find(({ intent }) => intent.type === "leave") ?? waiting[0]
        );
    }

    async #refuse(write: Write, error: Error): Promise<void> {
        const community = this.#community;
        const settle = this.#waiting.get(write.id);
        if (replacesKey(write) || isEntrance(write))
            await community.poster.failMessages(error.message);
        await community.transact((tx, seat) => {
            if (!tx.peek(writes, write.id)) return;
            if (settle) tx.delete(writes, write.id);
            else tx.put(writes, { ...write, refusal: error.message });
            if (settle && isEntrance(write) && seat.state === "new")
                tx.put(seats, { ...seat, state: "gone" });
        });
        settle?.(error);
    }

    async #run(): Promise<void> {
        const community = this.#community;
        for (let write = this.#next(); write; write = this.#next()) {
            try {
                await this.#succeed(write, await this.#send(write.intent));
            } catch (error) {
                if (!isFinal(error) || write.mustLand) throw error;
                await this.#refuse(write, error);
            }
            if (community.seat.state !== "gone") continue;
            this.release();
            return;
        }
        // Whoever still waits had their write cancelled or overtaken.
        this.release();
        if (community.seat.state === "new") return;
        if (community.isMember)
            await community.people.publishName().catch(ignoreFinal);
        if (await community.poster.sendBatch()) this.wake();
    }

    /** Gives what changes in the seat. */
    async #send(intent: Intent): Promise<Partial<Seat>> {
        const community = this.#community;
        switch (intent.type) {
            case "create":
                return { ...(await sendCreation(community)), state: "member" };
            case "join": {
                const joinedAt = Math.floor(community.account.clock.now());
                const change = await sendJoin(community, intent.secret);
                return { ...change, joinedAt, state: "member" };
            }
            case "leave":
                // This device may have learnt only since then that the community is its own.
                if (community.isOwner && !intent.deletes) return {};
                // A goodbye that is still queued goes first, if it can.
                if (community.isMember && !community.isOwner)
                    await community.poster.sendBatch().catch(() => false);
                await sendDeparture(community, { dropCard: false });
                return { state: "gone" };
            default:
                if (!community.steward) throw communityRefusal("not_owner");
                await community.steward.carryOut(intent);
                return {};
        }
    }

    async #succeed(write: Write, change: Partial<Seat>): Promise<void> {
        const community = this.#community;
        await community.transact((tx, before) => {
            // A leave that a new join has overtaken.
            if (change.state === "gone" && !tx.peek(writes, write.id)) return;
            const seat = { ...before, ...change };
            tx.delete(writes, write.id);
            if (change.state) tx.put(seats, seat);
            if (change.state === "member") tx.put(memberships, seat);
            if (change.state === "gone") tx.delete(memberships, seat.id);
        });
        if (isEntrance(write)) {
            community.follower.refresh();
            // So that the channels are there when the person is shown in.
            await community.follower.inStep().catch(() => undefined);
        }
        this.#waiting.get(write.id)?.("done");
    }
}
