import { type Primitives, toHex } from "@ecmw/crypto";
import { type MemberKeys, memberKeys } from "@ecmw/crypto/communities";
import { Refusal } from "@ecmw/wire";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { Job } from "../core/tasks/index.ts";
import type { Self } from "../identity/index.ts";
import type { Charter, Invite } from "./charter.ts";
import type { Signer } from "./formats.ts";
import type { Line } from "./line.ts";
import type { CommunityEvents } from "./views.ts";

import { OfflineError } from "../core/errors.ts";
import { Feed } from "./feed.ts";
import { Follower } from "./follower.ts";
import { People } from "./people.ts";
import { Poster } from "./poster.ts";
import { charters, type Seat, seats } from "./records.ts";
import { Roster } from "./roster.ts";
import { Steward } from "./steward.ts";
import { WriteQueue } from "./writeQueue.ts";

/** One community's parts on this device, and what they share. */
export class Community implements Signer {
    readonly account: Account;
    readonly announce: (event: keyof CommunityEvents) => void;
    readonly feed: Feed;
    readonly follower: Follower;
    readonly id: string;
    /** This account's member key, in hex. */
    readonly key: string;
    readonly keys: MemberKeys;
    readonly line: Line;
    readonly people: People;
    readonly poster: Poster;
    readonly primitives: Primitives;
    readonly queue: WriteQueue;
    readonly roster: Roster;
    /** As last committed. */
    seat: Seat;
    readonly self: Self;
    /** Only the owner has one. */
    readonly steward: null | Steward;
    readonly #jobs: Job[] = [];

    constructor(
        account: Account,
        line: Line,
        seat: Seat,
        announce: Community["announce"],
    ) {
        const { primitives, self } = account;
        this.account = account;
        this.announce = announce;
        this.id = seat.id;
        this.keys = memberKeys(primitives, self.accountSecret, seat.salt);
        this.key = toHex(this.keys.signing.publicKey);
        this.line = line;
        this.primitives = primitives;
        this.seat = seat;
        this.self = self;
        this.follower = new Follower(this);
        this.people = new People(this);
        this.roster = new Roster(this);
        this.feed = new Feed(this);
        this.poster = new Poster(this);
        this.queue = new WriteQueue(this);
        this.steward = seat.salt === seat.id ? null : new Steward(this);
    }

    get charter(): Charter | undefined {
        return this.account.db.peek(charters, this.id);
    }

    get isMember(): boolean {
        return this.seat.state === "member";
    }

    get isOwner(): boolean {
        return this.steward !== null;
    }

    isSpent({ expiresAt, key, maxUses }: Invite): boolean {
        return (
            (expiresAt ?? Infinity) <= this.account.http.serverNow() ||
            (maxUses ?? Infinity) <= (this.seat.inviteUses[key] ?? 0)
        );
    }

    /** Work that runs while online. Whatever the server refuses is tried again later. */
    job(work: () => Promise<void>): Job {
        const { socket, tasks } = this.account;
        const job = tasks.job(async () => {
            try {
                if (socket.isReady && this.seat.state !== "gone") await work();
            } catch (error) {
                throw error instanceof Refusal ? new OfflineError() : error;
            }
        });
        this.#jobs.push(job);
        return job;
    }

    /** Refused once the community is being erased, so that nothing of it comes back. */
    transact<Result>(
        work: (tx: Transaction, seat: Seat) => Promise<Result> | Result,
    ): Promise<Result> {
        return this.account.db.transact((tx) => {
            const seat = tx.peek(seats, this.id);
            if (!seat || seat.state === "gone" || this.seat.state === "gone")
                throw communityRefusal("not_member");
            return work(tx, seat);
        });
    }

    update(change: Partial<Seat>): Promise<void> {
        return this.transact((tx, seat) =>
            tx.put(seats, { ...seat, ...change }),
        );
    }

    wake(): void {
        for (const job of this.#jobs) job.wake();
    }
}
