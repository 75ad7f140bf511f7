import { statements } from "@ecmw/crypto/communities";
import {
    type Answer,
    type Ask,
    communityRefusal,
    LOG_START,
    RECORDS_PER_PAGE,
    type SignedRecord,
} from "@ecmw/wire/communities";

import type { Connection } from "../socket/connection.ts";
import type { Service } from "./service.ts";

import { primitives } from "../primitives.ts";
import { firstPage } from "./posts.ts";
import { findCommunity, isOwner, membershipOf } from "./rows.ts";
import { type Db, MemberState } from "./tables.ts";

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

async function standingOf(
    { db, rosters }: Service,
    id: string,
    { key, since }: Ask<"watch">,
): Promise<Answer<"watch">> {
    const community = await findCommunity(db, id);
    if (!community?.control_seq) return { state: "unknown", head: LOG_START };
    const head = { seq: community.control_seq, hash: community.control_hash };
    const member = await membershipOf(db, id, key);
    const endedAt = community.closed ? head.seq : member?.removed_at;
    if (endedAt) {
        const [record] = await recordsBetween(db, id, endedAt - 1, endedAt);
        if (!record) throw communityRefusal("community_moved");
        return { state: "ended", record };
    }
    const forOwner = isOwner(community, key);
    if (!member && !forOwner) return { state: "unknown", head };
    if (member && member.state !== MemberState.active) return { state: "left" };
    const roster = await rosters.current(db, community);
    return {
        state: "member",
        head,
        records: firstPage(
            await recordsBetween(db, id, since, head.seq),
            ({ body }) => body.length,
        ),
        wrap: roster?.wrapOf(key) ?? member?.wrap ?? null,
        lastPost: { seq: community.post_seq, hash: community.post_hash },
        roster: {
            version: community.roster_version,
            size: community.roster_size,
        },
        damaged: community.damaged === 1,
        inviteUses: forOwner
            ? await db
                  .selectFrom("community_invites")
                  .select(["key", "uses"])
                  .where("community", "=", id)
                  .where("revoked", "=", 0)
                  .execute()
            : [],
    };
}

/** Starts live frames for a member's socket, and says where the community stands. */
export async function watch(
    service: Service,
    id: string,
    connection: Connection,
    ask: Ask<"watch">,
): Promise<Answer<"watch">> {
    const { audience } = service;
    if (
        !statements.watch.verify(
            primitives,
            ask.key,
            id,
            connection.mailbox,
            ask.signature,
        )
    )
        throw communityRefusal("unproven_member");
    const standing = await standingOf(service, id, ask);
    if (standing.state !== "member" || audience.keyOf(id, connection))
        return standing;
    // Only a member may listen, and whatever happened before the listening began must be in the answer.
    audience.add(id, connection, ask.key);
    const community = await findCommunity(service.db, id);
    const isCurrent =
        community?.control_seq === standing.head.seq &&
        community.post_seq === standing.lastPost.seq &&
        community.roster_version === standing.roster.version;
    if (isCurrent) return standing;
    const second = await standingOf(service, id, ask);
    if (second.state !== "member") audience.remove(id, connection);
    return second;
}
