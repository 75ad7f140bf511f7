import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";
import {
    changedFrame,
    communityRefusal,
    joinRequestsFrame,
    type LoggedPost,
    MAX_COMMUNITIES,
    postedFrame,
    type PostedFrame,
    publicKeySchema,
    type Rings,
    ringsFrame,
    rosterFrame,
    type RosterSummary,
    sequenceSchema,
} from "@ecmw/wire/communities";

import type { Cluster, Publish } from "../database/cluster.ts";
import type { Connection } from "../socket/connection.ts";
import type { CommunityTables, Db } from "./tables.ts";

import { readPosts } from "./readPosts.ts";

/** An event between server processes must be small, so larger posts are only named in it, and are read from the table. */
const INLINE_BYTES = 5000;
const RINGS_PER_EVENT = 20;

const clusterEventSchema = z.discriminatedUnion("type", [
    postedFrame,
    ringsFrame,
    rosterFrame,
    joinRequestsFrame.extend({ staff: z.array(publicKeySchema) }),
    changedFrame.extend({ member: publicKeySchema.nullable() }),
    postedFrame.omit({ posts: true }).extend({
        type: z.literal("stored"),
        after: sequenceSchema,
        upTo: sequenceSchema,
    }),
]);
type ClusterEvent = z.infer<typeof clusterEventSchema>;

interface Watcher {
    /** A locked app, which counts as no member here, and gets `community.rings` too. */
    isListener?: boolean;
    /** Someone who waits for approval, or is suspended, gets no frame but `community.changed`, and may ask nothing. */
    isMember: boolean;
    key: Uint8Array;
}

/**
 * Which of this process's sockets watches which community, and under which key. It is in memory only.
 * Each announcement goes out when its transaction commits. A watcher who misses one notices the gap and fetches it.
 */
export class Watchers {
    readonly #db: Db;
    readonly #publish: Publish<CommunityTables, ClusterEvent>;
    readonly #byConnection = new Map<Connection, Set<string>>();
    readonly #byCommunity = new Map<string, Map<Connection, Watcher>>();

    constructor(cluster: Cluster<CommunityTables>, db: Db) {
        this.#db = db;
        this.#publish = cluster.topic(
            "communities",
            clusterEventSchema,
            (event) => this.#deliver(event),
        );
    }

    add(community: string, connection: Connection, watcher: Watcher): void {
        if (!connection.isOpen) return;
        const watched = this.#byConnection.get(connection);
        if (watched?.size === MAX_COMMUNITIES && !watched.has(community))
            throw communityRefusal("too_many_communities");
        this.#byCommunity.set(
            community,
            (
                this.#byCommunity.get(community) ??
                new Map<Connection, Watcher>()
            ).set(connection, watcher),
        );
        this.#byConnection.set(
            connection,
            (this.#byConnection.get(connection) ?? new Set<string>()).add(
                community,
            ),
        );
    }

    announceJoinRequests(
        tx: Db,
        community: string,
        staff: Uint8Array[],
    ): Promise<void> {
        return this.#publish(
            { type: "community.joinRequests", community, staff },
            tx,
        );
    }

    announcePosts(
        tx: Db,
        community: string,
        head: number,
        posts: LoggedPost[],
    ): Promise<void> {
        const frame: PostedFrame = {
            type: "community.posted",
            community,
            head,
            posts,
        };
        const upTo = posts.at(-1)?.seq ?? 0;
        return this.#publish(
            encode(frame).length <= INLINE_BYTES
                ? frame
                : {
                      type: "stored",
                      community,
                      head,
                      after: upTo - posts.length,
                      upTo,
                  },
            tx,
        );
    }

    async announceRings(
        tx: Db,
        community: string,
        epoch: number,
        all: Rings["rings"],
    ): Promise<void> {
        for (let start = 0; start < all.length; start += RINGS_PER_EVENT) {
            const rings = all.slice(start, start + RINGS_PER_EVENT);
            const last = rings.at(-1)?.seq ?? 0;
            await this.#publish(
                { type: "community.rings", community, epoch, last, rings },
                tx,
            );
        }
    }

    announceRoster(
        tx: Db,
        community: string,
        roster: RosterSummary,
    ): Promise<void> {
        return this.#publish(
            { type: "community.roster", community, roster },
            tx,
        );
    }

    disconnect(connection: Connection): void {
        for (const community of this.#byConnection.get(connection) ?? [])
            this.remove(community, connection);
        this.#byConnection.delete(connection);
    }

    /** Stops the frames to one member, or with null to everyone. They must watch again, which checks that they are still members. */
    unsubscribe(
        tx: Db,
        community: string,
        member: null | Uint8Array,
    ): Promise<void> {
        return this.#publish(
            { type: "community.changed", community, member },
            tx,
        );
    }

    keyOf(community: string, connection: Connection): Uint8Array | undefined {
        const watcher = this.#byCommunity.get(community)?.get(connection);
        return watcher?.isMember ? watcher.key : undefined;
    }

    remove(community: string, connection: Connection): void {
        const watchers = this.#byCommunity.get(community);
        watchers?.delete(connection);
        if (watchers?.size === 0) this.#byCommunity.delete(community);
        this.#byConnection.get(connection)?.delete(community);
    }

    async #deliver(event: ClusterEvent): Promise<void> {
        const { community } = event;
        const watchers = this.#byCommunity.get(community);
        if (!watchers) return;
        if (event.type === "stored") {
            const posts = (
                await readPosts(this.#db, community, event)
            ).reverse();
            if (posts.length > 0)
                await this.#deliver({
                    type: "community.posted",
                    community,
                    head: event.head,
                    posts,
                });
        } else if (event.type === "community.changed") {
            const frame = encode({ type: event.type, community });
            for (const [connection, { key }] of watchers) {
                if (event.member && !equalBytes(event.member, key)) continue;
                connection.send(frame);
                this.remove(community, connection);
            }
        } else if (event.type === "community.joinRequests") {
            const frame = encode({ type: event.type, community });
            for (const [connection, { isMember, key }] of watchers)
                if (
                    isMember &&
                    event.staff.some((each) => equalBytes(each, key))
                )
                    connection.send(frame);
        } else {
            const frame = encode(event);
            const isForListeners = event.type === "community.rings";
            for (const [connection, { isListener, isMember }] of watchers)
                if (isForListeners ? isListener : isMember)
                    connection.send(frame);
        }
    }
}
