import { toHex } from "@ecmw/crypto";
import { Refusal, SECOND } from "@ecmw/wire";
import {
    type Answer,
    type AnswerFrame,
    type Ask,
    type AskFrame,
    communityQueries,
    communityRefusal,
    MEMBERS_PER_PAGE,
    POSTED_KILOBYTES_PER_MINUTE,
    QUERIES_PER_MINUTE,
    type QueryName,
} from "@ecmw/wire/communities";

import type { RateLimiter } from "../http/rateLimiter.ts";
import type { Connection } from "../socket/connection.ts";
import type { Service } from "./service.ts";
import type { CommunityRow } from "./tables.ts";

import { refusalFor } from "../http/router.ts";
import { listedEntry, provenEntry } from "./memberRows.ts";
import { publish, readPosts } from "./posts.ts";
import {
    findCommunity,
    isOwner,
    requireMember,
    requireOwner,
    summaryOf,
    withCommunity,
} from "./rows.ts";
import { watch } from "./watch.ts";

const HOLD_FOR = 15 * SECOND;

interface Asker {
    community: string;
    connection: Connection;
}

type Handlers = {
    [Name in QueryName]: (
        asker: Asker,
        ask: Ask<Name>,
    ) => Promise<Answer<Name>>;
};

function handlersOf(service: Service, limiter: RateLimiter): Handlers {
    const { audience, db, now, rosters } = service;
    const keyOf = ({ community, connection }: Asker): Uint8Array => {
        const key = audience.keyOf(community, connection);
        // A watcher is dismissed on leaving or removal. Watching again tells them which it was.
        if (!key) throw communityRefusal("community_moved");
        return key;
    };
    const at = async (asker: Asker, head: number): Promise<CommunityRow> => {
        const community = await findCommunity(db, asker.community);
        if (community?.control_seq !== head)
            throw communityRefusal("community_moved");
        return community;
    };
    /** The head only moves forward, so if it is still the asker's after the read, it was throughout. */
    const readAt = async <Result>(
        asker: Asker,
        head: number,
        read: (community: CommunityRow) => Promise<Result>,
    ): Promise<Result> => {
        const community = await at(asker, head);
        await requireMember(db, community, keyOf(asker));
        const result = await read(community);
        await at(asker, head);
        return result;
    };
    const members = db.selectFrom("community_members").selectAll();
    return {
        async hold(asker) {
            await withCommunity(service, asker.community, (_, community) => {
                requireOwner(community, keyOf(asker));
                community.held_until = now() + HOLD_FOR;
                return Promise.resolve();
            });
            return null;
        },
        lookup: (asker, { head, keys }) =>
            readAt(asker, head, async (community) => {
                const roster = await rosters.current(db, community);
                const rows = await members
                    .where("community", "=", community.id)
                    .where("member_key", "in", keys)
                    .execute();
                return rows.map((row) => provenEntry(row, roster));
            }),
        posts: (asker, ask) =>
            readAt(asker, ask.head, ({ id }) => readPosts(db, id, ask)),
        async publish(asker, ask) {
            const author = keyOf(asker);
            const kilobytes = ask.posts.reduce(
                (sum, post) => sum + 1 + (post.ciphertext.length >> 10),
                0,
            );
            limiter.spend(
                toHex(author),
                POSTED_KILOBYTES_PER_MINUTE,
                kilobytes,
            );
            await publish(service, asker.community, author, ask);
            return null;
        },
        roster: (asker, { after, head }) =>
            readAt(asker, head, async (community) => {
                const roster = await rosters.current(db, community);
                const rows = await members
                    .where("community", "=", community.id)
                    .where("version", ">", after)
                    .orderBy("version")
                    .limit(MEMBERS_PER_PAGE)
                    .execute();
                const entries = isOwner(community, keyOf(asker))
                    ? rows.map((row) => ({
                          ...provenEntry(row, roster),
                          greeting: row.greeting,
                      }))
                    : rows.map(listedEntry);
                return { summary: summaryOf(community), entries };
            }),
        uses: (asker, { head }) =>
            readAt(asker, head, (community) => {
                requireOwner(community, keyOf(asker));
                return db
                    .selectFrom("community_invites")
                    .select(["key", "uses"])
                    .where("community", "=", community.id)
                    .where("revoked", "=", 0)
                    .execute();
            }),
        watch: ({ community, connection }, ask) =>
            watch(service, community, connection, ask),
    };
}

/** Gives every query on the socket its validation, its rate limit and an answer. */
export function answerQueries(
    service: Service,
    limiter: RateLimiter,
): (connection: Connection, frame: AskFrame) => Promise<void> {
    const handlers = handlersOf(service, limiter);
    const run = (
        connection: Connection,
        { body, community, query }: AskFrame,
    ): Promise<unknown> => {
        limiter.spend(connection.mailboxId, QUERIES_PER_MINUTE);
        const name = Object.hasOwn(handlers, query)
            ? (query as QueryName)
            : undefined;
        const ask = name && communityQueries[name].ask.safeParse(body);
        if (!name || !ask?.success)
            throw new Refusal(400, "malformed", "The request is malformed.");
        const asker = { community, connection };
        if (name !== "watch" && !service.audience.keyOf(community, connection))
            throw communityRefusal("community_moved");
        return handlers[name](asker, ask.data as never);
    };
    return async (connection, frame) => {
        const answer: AnswerFrame = {
            type: "community.answer",
            id: frame.id,
            body: null,
            refusal: null,
        };
        try {
            answer.body = await run(connection, frame);
        } catch (error) {
            const { code, message, status } = refusalFor(
                error,
                "community query",
            );
            answer.refusal = { code, message, status };
        }
        connection.send(answer);
    };
}
