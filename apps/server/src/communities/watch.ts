import { statements } from "@ecmw/crypto/communities";
import { decode } from "@ecmw/wire";
import {
    admissionSchema,
    type Answer,
    type Ask,
    communityRefusal,
    firstPage,
    LOG_START,
    RECORDS_PER_PAGE,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Connection } from "../socket/connection.ts";
import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import { findJoinRequest } from "./joinRequests.ts";
import { findCommunity, findMember, rosterSummaryOf } from "./rows.ts";
import { type Db, MemberState } from "./tables.ts";

const MAY_ASK: number[] = [MemberState.former, MemberState.left];

function recordsBetween(
    db: Db,
    id: string,
    after: number,
    upTo: number,
): Promise<SignedRecord[]> {
    if (after >= upTo) return Promise.resolve([]);
    return db
        .selectFrom("community_records")
        .select(["body", "signature"])
        .where("community", "=", id)
        .where("seq", ">", after)
        .where("seq", "<=", upTo)
        .orderBy("seq")
        .limit(RECORDS_PER_PAGE)
        .execute();
}

async function currentAnswer(
    { db, rosters }: CommunityServices,
    id: string,
    { key, since }: Ask<"watch">,
): Promise<Answer<"watch">> {
    const community = await findCommunity(db, id);
    if (!community) return { state: "unknown", head: LOG_START };
    if (community.closure)
        return { state: "deleted", closure: community.closure };
    const head = { seq: community.control_seq, hash: community.control_hash };
    const member = await findMember(db, id, key);
    if (!member || MAY_ASK.includes(member.state)) {
        const asked = await findJoinRequest(db, id, key);
        if (asked)
            return { state: asked.request ? "waiting" : "declined", head };
        // If an approval came between the two reads, `watch` reads again.
        if ((await findMember(db, id, key))?.state === MemberState.active)
            return { state: "waiting", head };
    }
    if (!member) return { state: "unknown", head };
    const removedAt = member.removed_at;
    if (removedAt) {
        const [record] = await recordsBetween(db, id, removedAt - 1, removedAt);
        if (!record) throw communityRefusal("community_moved");
        return { state: "removed", record };
    }
    if (member.state === MemberState.suspended) return { state: "suspended" };
    if (member.state !== MemberState.active) return { state: "left" };
    const isBehind = since < head.seq;
    const roster = isBehind ? await rosters.current(db, community) : undefined;
    const rotationWrap = roster?.wrapOf(key);
    const admission = isBehind && !rotationWrap ? member.admission : null;
    return {
        state: "member",
        admission: admission && decode(admissionSchema, admission),
        head,
        records: firstPage(
            await recordsBetween(db, id, since, head.seq),
            ({ body }) => body.length,
        ),
        wrap: isBehind ? (rotationWrap ?? member.wrap) : null,
        proof: roster?.proofOf(key) ?? null,
        lastPost: { seq: community.post_seq, hash: community.post_hash },
        lastAct: community.last_act ?? 0,
        roster: rosterSummaryOf(community),
        damaged: community.damaged === 1,
    };
}

/** Subscribes a member's socket to the community, and returns its new records and a snapshot. */
export async function watch(
    services: CommunityServices,
    id: string,
    connection: Connection,
    ask: Ask<"watch">,
): Promise<Answer<"watch">> {
    const { watchers } = services;
    if (
        !statements.watch.verify(
            primitives,
            ask.key,
            id,
            connection.challengeFor(ask.origin),
            ask.signature,
        )
    )
        throw communityRefusal("unproven_member");
    const { key } = ask;
    let first = await currentAnswer(services, id, ask);
    if (first.state === "waiting" || first.state === "suspended") {
        // The decision or the removal may have come before the subscription began.
        watchers.add(id, connection, { isMember: false, key });
        first = await currentAnswer(services, id, ask);
    }
    if (first.state !== "member" || watchers.keyOf(id, connection))
        return first;
    // Only a member may subscribe. If anything changed before the subscription began, the answer is read again.
    watchers.add(id, connection, { isMember: true, key });
    const community = await findCommunity(services.db, id);
    const isCurrent =
        community?.control_seq === first.head.seq &&
        community.post_seq === first.lastPost.seq &&
        community.roster_version === first.roster.version;
    if (isCurrent) return first;
    const second = await currentAnswer(services, id, ask);
    if (second.state !== "member") watchers.remove(id, connection);
    return second;
}
