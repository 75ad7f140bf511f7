import { toHex } from "@ecmw/crypto";
import { SECOND } from "@ecmw/wire";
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

import type { Connection } from "../socket/connection.ts";
import type { CommunityServices } from "./services.ts";
import type { CommunityRow } from "./tables.ts";

import { refundOnFailure } from "../capacity/capacity.ts";
import { CALLERS_PER_ADDRESS, type RateLimiter } from "../http/rateLimiter.ts";
import { malformed, refusalFor } from "../http/refusals.ts";
import { listJoinRequests } from "./joinRequests.ts";
import { listen } from "./listen.ts";
import { listedEntry, provenEntry } from "./memberRows.ts";
import { publish } from "./posts.ts";
import { readPosts, readStandingActs, readTagged } from "./readPosts.ts";
import {
    findCommunity,
    isOwner,
    requireMember,
    requireOwner,
    requirePower,
    rosterSummaryOf,
    withCommunity,
} from "./rows.ts";
import { watch } from "./watch.ts";

const HOLD_FOR = 15 * SECOND;

interface Requester {
    community: string;
    connection: Connection;
}

type Handlers = {
    [Name in QueryName]: (
        requester: Requester,
        ask: Ask<Name>,
    ) => Promise<Answer<Name>>;
};

function handlersOf(
    services: CommunityServices,
    limiter: RateLimiter,
): Handlers {
    const { watchers, db, now, rosters } = services;
    const keyOf = ({ community, connection }: Requester): Uint8Array => {
        const key = watchers.keyOf(community, connection);
        // A watcher is unsubscribed by a new record, a leave or a removal. Watching again tells them which it was.
        if (!key) throw communityRefusal("community_moved");
        return key;
    };
    const requireHead = async (
        requester: Requester,
        head: number,
    ): Promise<CommunityRow> => {
        const community = await findCommunity(db, requester.community);
        if (community?.control_seq !== head)
            throw communityRefusal("community_moved");
        return community;
    };
    /** The head only moves forward, so if it is still the requester's after the read, it was throughout. */
    const readAtHead = async <Result>(
        requester: Requester,
        head: number,
        read: (community: CommunityRow) => Promise<Result>,
    ): Promise<Result> => {
        const community = await requireHead(requester, head);
        await requireMember(db, community, keyOf(requester));
        const result = await read(community);
        await requireHead(requester, head);
        return result;
    };
    const members = db.selectFrom("community_members").selectAll();
    return {
        async hold(requester) {
            await withCommunity(
                services,
                requester.community,
                (_, community) => {
                    requireOwner(community, keyOf(requester));
                    community.held_until = now() + HOLD_FOR;
                    return Promise.resolve();
                },
            );
            return null;
        },
        joinRequests: (requester, ask) =>
            readAtHead(requester, ask.head, (community) => {
                requirePower(community, keyOf(requester), "approveJoiners");
                return listJoinRequests(db, community.id, ask);
            }),
        listen: ({ community, connection }, ask) =>
            listen(services, community, connection, ask),
        lookup: (requester, { head, keys }) =>
            readAtHead(requester, head, async (community) => {
                const roster = await rosters.current(db, community);
                const rows = await members
                    .where("community", "=", community.id)
                    .where("member_key", "in", keys)
                    .execute();
                return rows.map((row) => provenEntry(row, roster));
            }),
        mostActive: (requester, { head }) =>
            readAtHead(requester, head, (community) => {
                requirePower(community, keyOf(requester), "readReports");
                return Promise.resolve(
                    services.postedBytes.mostIn(community.id),
                );
            }),
        posts: (requester, ask) =>
            readAtHead(requester, ask.head, ({ id }) => readPosts(db, id, ask)),
        async publish(requester, ask) {
            const author = keyOf(requester);
            const kilobytes = ask.posts.reduce(
                (sum, post) => sum + 1 + (post.ciphertext.length >> 10),
                0,
            );
            limiter.spend(
                toHex(author),
                POSTED_KILOBYTES_PER_MINUTE,
                kilobytes,
            );
            return refundOnFailure((refunds) => {
                for (const { act, ciphertext, erases } of ask.posts)
                    refunds.push(
                        services.capacity.charge(requester.connection.ip, {
                            bytes: ciphertext.length + (act?.length ?? 0),
                            tier: (act ?? erases) ? "removal" : undefined,
                        }),
                    );
                return publish(services, requester.community, author, ask);
            });
        },
        roster: (requester, { after, head }) =>
            readAtHead(requester, head, async (community) => {
                const roster = await rosters.current(db, community);
                const rows = await members
                    .where("community", "=", community.id)
                    .where("version", ">", after)
                    .orderBy("version")
                    .limit(MEMBERS_PER_PAGE)
                    .execute();
                const entries = isOwner(community, keyOf(requester))
                    ? rows.map((row) => ({
                          ...provenEntry(row, roster),
                          greeting: row.greeting,
                      }))
                    : rows.map(listedEntry);
                return { summary: rosterSummaryOf(community), entries };
            }),
        standing: (requester, ask) =>
            readAtHead(requester, ask.head, ({ id }) =>
                readStandingActs(db, id, ask),
            ),
        tagged: (requester, ask) =>
            readAtHead(requester, ask.head, ({ id }) =>
                readTagged(db, id, ask),
            ),
        uses: (requester, { head }) =>
            readAtHead(requester, head, (community) => {
                requireOwner(community, keyOf(requester));
                return db
                    .selectFrom("community_invites")
                    .select(["key", "uses"])
                    .where("community", "=", community.id)
                    .where("revoked", "=", 0)
                    .execute();
            }),
        watch: ({ community, connection }, ask) =>
            watch(services, community, connection, ask),
    };
}

/** Returns the handler that validates, rate-limits and answers each query on the socket. */
export function answerQueries(
    services: CommunityServices,
    limiter: RateLimiter,
): (connection: Connection, frame: AskFrame) => Promise<void> {
    const handlers = handlersOf(services, limiter);
    const run = (
        connection: Connection,
        { body, community, query }: AskFrame,
    ): Promise<unknown> => {
        limiter.spend(connection.id, QUERIES_PER_MINUTE);
        limiter.spend(
            connection.network,
            QUERIES_PER_MINUTE * CALLERS_PER_ADDRESS,
        );
        const name = Object.hasOwn(handlers, query)
            ? (query as QueryName)
            : undefined;
        const ask = name && communityQueries[name].ask.safeParse(body);
        if (!name || !ask?.success) throw malformed();
        const requester = { community, connection };
        const subscribes = name === "listen" || name === "watch";
        if (!subscribes && !services.watchers.keyOf(community, connection))
            throw communityRefusal("community_moved");
        return handlers[name](requester, ask.data as never);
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
