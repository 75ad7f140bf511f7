import { HOUR } from "@ecmw/wire";
import {
    changedFrame,
    communityRefusal,
    postedFrame,
    rosterFrame,
} from "@ecmw/wire/communities";

import type { Account } from "../account.ts";
import type { Transaction } from "../core/database/index.ts";
import type { CommunityEvents } from "./views.ts";

import { conversations, muteRecords, timers } from "../conversations/index.ts";
import { placeOf } from "./charter.ts";
import { Community } from "./community.ts";
import { Line } from "./line.ts";
import {
    charters,
    memberships,
    mentions,
    newSeat,
    type Seat,
    seats,
    writes,
} from "./records.ts";

type Announce = (event: keyof CommunityEvents, id: string) => void;

/** Gives each seat the news of this account's other devices. */
export function followMemberships(tx: Transaction): void {
    for (const membership of tx.all(memberships)) {
        const seat = tx.peek(seats, membership.id);
        if (!seat) tx.put(seats, newSeat(membership, "member"));
        else if (seat.state !== "gone" && seat.joinedAt !== membership.joinedAt)
            tx.put(seats, { ...seat, ...membership, state: "member" });
    }
    for (const seat of tx.all(seats)) {
        const isSettled = seat.state !== "new" && seat.state !== "gone";
        if (isSettled && !tx.peek(memberships, seat.id))
            tx.put(seats, { ...seat, state: "gone" });
    }
}

/** Keeps a `Community` running for each seat, and hands it the frames and changes that concern it. */
export class Registry {
    readonly #account: Account;
    readonly #announce: Announce;
    readonly #line: Line;
    readonly #running = new Map<string, Community>();

    constructor(account: Account, announce: Announce) {
        this.#account = account;
        this.#announce = announce;
        this.#line = new Line(account);
        const { db, sync, tasks } = account;
        for (const seat of db.all(seats)) this.#seat(seat);
        sync.register(memberships, { rank: ({ joinedAt }) => joinedAt });
        this.#hearSocket();
        this.#hearRecords();
        tasks.onStop(() => this.#each(({ queue }) => queue.release()));
        tasks.repeat(HOUR, async () => {
            for (const { people, poster, steward } of this.all) {
                steward?.wake();
                await people.load();
                await poster.forgetExpired();
            }
        });
    }

    get all(): Community[] {
        return [...this.#running.values()];
    }

    get(id: string): Community | undefined {
        return this.#running.get(id);
    }

    ofConversation(conversationId: string): Community | undefined {
        return this.get(placeOf(conversationId).community);
    }

    require(id: string): Community {
        const community = this.get(id);
        if (!community) throw communityRefusal("not_member");
        return community;
    }

    #each(visit: (community: Community) => void): void {
        this.#running.forEach(visit);
    }

    #hearRecords(): void {
        const { db, settings, tasks } = this.#account;
        const follow = tasks.job(() => db.transact(followMemberships));
        follow.wake();
        db.watch(memberships, follow.wake);
        db.watch(seats, (changes) => {
            for (const { after, key } of changes) {
                if (after) this.#seat(after);
                else follow.wake();
                this.#announce("change", key);
            }
        });
        const announceAll = (changes: { key: string }[]): void => {
            const touched = changes.map(({ key }) => this.ofConversation(key));
            for (const community of new Set(touched))
                community?.announce("change");
        };
        db.watch(charters, announceAll);
        db.watch(mentions, announceAll);
        db.watch(muteRecords, announceAll);
        db.watch(conversations, (changes) =>
            announceAll(
                changes.filter(
                    ({ after, before }) =>
                        after?.unreadCount !== before?.unreadCount,
                ),
            ),
        );
        db.watch(writes, (changes) =>
            announceAll(
                changes.map(({ after, before }) => ({
                    key: (after ?? before)?.community ?? "",
                })),
            ),
        );
        db.watch(timers, (changes) => {
            for (const { key } of changes)
                this.ofConversation(key)?.steward?.wake();
        });
        settings.watch(() => this.#each(({ queue }) => queue.wake()));
    }

    #hearSocket(): void {
        const { socket } = this.#account;
        socket.on("ready", () =>
            this.#each((community) => {
                community.poster.reconnected();
                community.roster.reconnected();
                community.wake();
            }),
        );
        socket.on("close", () =>
            this.#each(({ follower, queue }) => {
                follower.refresh();
                queue.release();
            }),
        );
        socket.onFrame(postedFrame, (frame) =>
            this.get(frame.community)?.feed.hear(frame),
        );
        socket.onFrame(rosterFrame, (frame) =>
            this.get(frame.community)?.roster.hear(frame.roster),
        );
        socket.onFrame(changedFrame, (frame) => {
            const community = this.get(frame.community);
            community?.follower.refresh();
            community?.wake();
        });
    }

    #seat(seat: Seat): void {
        const { id, salt, state } = seat;
        const before = this.get(id);
        const isSame = before?.seat.salt === salt;
        const hasMoved =
            before?.seat.state !== state ||
            before.seat.joinedAt !== seat.joinedAt;
        if (before) before.seat = isSame ? seat : { ...seat, state: "gone" };
        if (state === "gone") {
            this.#running.delete(id);
            return;
        }
        const community = isSame
            ? before
            : new Community(this.#account, this.#line, seat, (event) =>
                  this.#announce(event, id),
              );
        this.#running.set(id, community);
        if (!hasMoved) return;
        community.follower.refresh();
        community.wake();
    }
}
