import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import { encode } from "@ecmw/wire";
import {
    changedFrame,
    communityRefusal,
    type LoggedPost,
    MAX_COMMUNITIES,
    postedFrame,
    type PostedFrame,
    publicKeySchema,
    rosterFrame,
    type RosterSummary,
    sequenceSchema,
} from "@ecmw/wire/communities";

import type { Cluster, Publish } from "../database/cluster.ts";
import type { Connection } from "../socket/connection.ts";
import type { CommunityTables, Db } from "./tables.ts";

import { readPosts } from "./posts.ts";

/** A notice between processes is small, so larger posts are named in it and read back from the table. */
const INLINE_BYTES = 5000;

const noticeSchema = z.discriminatedUnion("type", [
    postedFrame,
    rosterFrame,
    changedFrame.extend({ member: publicKeySchema.nullable() }),
    postedFrame.omit({ posts: true }).extend({
        type: z.literal("stored"),
        after: sequenceSchema,
        upTo: sequenceSchema,
    }),
]);
type Notice = z.infer<typeof noticeSchema>;

/**
 * Which of this process's sockets watches which community, and under which key. It is in memory only.
 * Each announcement goes out when its transaction commits. A watcher who misses one notices the gap and fetches it.
 */
export class Audience {
    readonly #db: Db;
    readonly #publish: Publish<CommunityTables, Notice>;
    readonly #watched = new Map<Connection, Set<string>>();
    readonly #watchers = new Map<string, Map<Connection, Uint8Array>>();

    constructor(cluster: Cluster<CommunityTables>, db: Db) {
        this.#db = db;
        this.#publish = cluster.topic("communities", noticeSchema, (notice) =>
            this.#deliver(notice),
        );
    }

    add(community: string, connection: Connection, key: Uint8Array): void {
        if (!connection.isOpen) return;
        if (this.#watched.get(connection)?.size === MAX_COMMUNITIES)
            throw communityRefusal("too_many_communities");
        this.#watchers.set(
            community,
            (
                this.#watchers.get(community) ??
                new Map<Connection, Uint8Array>()
            ).set(connection, key),
        );
        this.#watched.set(
            connection,
            (this.#watched.get(connection) ?? new Set<string>()).add(community),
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
        for (const community of this.#watched.get(connection) ?? [])
            this.remove(community, connection);
        this.#watched.delete(connection);
    }

    /** That member, or with null everyone, hears no more until they watch again and so show that they still belong. */
    dismiss(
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
        return this.#watchers.get(community)?.get(connection);
    }

    remove(community: string, connection: Connection): void {
        const watchers = this.#watchers.get(community);
        watchers?.delete(connection);
        if (watchers?.size === 0) this.#watchers.delete(community);
        this.#watched.get(connection)?.delete(community);
    }

    async #deliver(notice: Notice): Promise<void> {
        const { community } = notice;
        const watchers = this.#watchers.get(community);
        if (!watchers) return;
        if (notice.type === "stored") {
            const posts = (
                await readPosts(this.#db, community, notice)
            ).reverse();
            if (posts.length > 0)
                await this.#deliver({
                    type: "community.posted",
                    community,
                    head: notice.head,
                    posts,
                });
        } else if (notice.type === "community.changed") {
            const frame = encode({ type: notice.type, community });
            for (const [connection, key] of watchers) {
                if (notice.member && !equalBytes(notice.member, key)) continue;
                connection.send(frame);
                this.remove(community, connection);
            }
        } else {
            const frame = encode(notice);
            for (const connection of watchers.keys()) connection.send(frame);
        }
    }
}
