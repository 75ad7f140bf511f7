import { toHex } from "@ecmw/crypto";
import { Refusal, SECOND } from "@ecmw/wire";
import {
    type Answer,
    type AnswerFrame,
    type Ask,
    type AskFrame,
    communityQueries,
    communityRefusal,
    type MemberEntry,
    MEMBERS_PER_PAGE,
    type QueryName,
} from "@ecmw/wire/communities";

import type { Connection } from "../socket/connection.ts";
import type { Service } from "./service.ts";
import type { CommunityRow, MemberRow } from "./tables.ts";

import { RateLimiter } from "../http/rateLimiter.ts";
import { refusalFor } from "../http/router.ts";
import { entryOf } from "./members.ts";
import { publish, readPosts } from "./posts.ts";
import {
    findCommunity,
    isOwner,
    openCommunity,
    requireMember,
    requireOwner,
    withCommunity,
} from "./rows.ts";
import { watch } from "./watch.ts";

const HOLD_FOR = 15 * SECOND;
const QUERIES_PER_MINUTE = 6000;
/** For each member, in requests of up to a page of posts. */
const PUBLISHES_PER_MINUTE = 120;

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

function handlersOf(service: Service, rateScale: number): Handlers {
    const { audience, db, now, rosters } = service;
    const publishes = new RateLimiter(PUBLISHES_PER_MINUTE * rateScale);
    const keyOf = ({ community, connection }: Asker): Uint8Array => {
        const key = audience.keyOf(community, connection);
        // A watcher is dismissed on leaving or removal. Watching again tells them which it was.
        if (!key) throw communityRefusal("community_moved");
        return key;
    };
    /** The head only moves forward, so if it is still the asker's after the read, it was throughout. */
    const readAt = async <Rows>(
        asker: Asker,
        head: number,
        read: Promise<Rows>,
    ): Promise<[Rows, CommunityRow]> => {
        const rows = await read;
        const community = openCommunity(
            await findCommunity(db, asker.community),
        );
        if (community.control_seq !== head)
            throw communityRefusal("community_moved");
        await requireMember(db, community, keyOf(asker));
        return [rows, community];
    };
    const entries = async (
        asker: Asker,
        head: number,
        read: Promise<MemberRow[]>,
    ): Promise<MemberEntry[]> => {
        const [rows, community] = await readAt(asker, head, read);
        const roster = await rosters.current(db, community);
        if (!roster) await readAt(asker, head, Promise.resolve());
        const forOwner = isOwner(community, keyOf(asker));
        return rows.map((row) => entryOf(row, roster, forOwner));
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
            entries(
                asker,
                head,
                members
                    .where("community", "=", asker.community)
                    .where("member_key", "in", keys)
                    .execute(),
            ),
        posts: async (asker, ask) =>
            (
                await readAt(
                    asker,
                    ask.head,
                    readPosts(db, asker.community, ask),
                )
            )[0],
        async publish(asker, ask) {
            const author = keyOf(asker);
            if (!publishes.allows(toHex(author)))
                throw communityRefusal("posting_too_fast");
            await publish(service, asker.community, author, ask);
            return null;
        },
        roster: (asker, { after, head }) =>
            entries(
                asker,
                head,
                members
                    .where("community", "=", asker.community)
                    .where("version", ">", after)
                    .orderBy("version")
                    .limit(MEMBERS_PER_PAGE)
                    .execute(),
            ),
        watch: ({ community, connection }, ask) =>
            watch(service, community, connection, ask),
    };
}

/** Gives every query on the socket its validation, its rate limit and an answer. */
export function answerQueries(
    service: Service,
    rateScale: number,
): (connection: Connection, frame: AskFrame) => Promise<void> {
    const handlers = handlersOf(service, rateScale);
    const queries = new RateLimiter(QUERIES_PER_MINUTE * rateScale);
    const run = (
        connection: Connection,
        { body, community, query }: AskFrame,
    ): Promise<unknown> => {
        if (!queries.allows(connection.mailboxId))
            throw communityRefusal("community_busy");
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
