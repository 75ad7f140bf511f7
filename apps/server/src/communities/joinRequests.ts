import type { z } from "zod";

import { equalBytes, fromHex } from "@ecmw/crypto";
import {
    isSignedGreeting,
    isSignedJoinRequest,
    statements,
} from "@ecmw/crypto/communities";
import { dayOf, decode, encode } from "@ecmw/wire";
import {
    type Answer,
    type Ask,
    type askToJoin,
    communityRefusal,
    type Deed,
    JOIN_REQUEST_DAYS,
    joinRequestSchema,
    MAX_JOIN_REQUESTS,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import { firstDayFrom } from "./firstDay.ts";
import { countUse, usableInvite } from "./invites.ts";
import { addMember } from "./memberRows.ts";
import {
    findMember,
    joinerState,
    moderatorsOf,
    requireUndeleted,
    rosterSummaryOf,
    withCommunity,
} from "./rows.ts";
import {
    type CommunityRow,
    type Db,
    type JoinRequestRow,
    MemberState,
} from "./tables.ts";

export function findJoinRequest(
    db: Db,
    community: string,
    key: Uint8Array,
): Promise<JoinRequestRow | undefined> {
    return db
        .selectFrom("community_join_requests")
        .selectAll()
        .where("community", "=", community)
        .where("member_key", "=", key)
        .executeTakeFirst();
}

async function countWaiting(
    db: Db,
    community: string,
    invite?: Uint8Array,
): Promise<number> {
    let waiting = db
        .selectFrom("community_join_requests")
        .select(db.fn.countAll().as("count"))
        .where("community", "=", community)
        .where("request", "is not", null);
    if (invite) waiting = waiting.where("invite", "=", invite);
    return Number((await waiting.executeTakeFirstOrThrow()).count);
}

/** Tells the joiners' devices, the owner and the moderators. */
async function announce(
    { watchers }: CommunityServices,
    tx: Db,
    community: CommunityRow,
    ...joiners: Uint8Array[]
): Promise<void> {
    const staff = [community.owner_key, ...moderatorsOf(community)];
    await watchers.announceJoinRequests(tx, community.id, staff);
    for (const key of joiners)
        await watchers.unsubscribe(tx, community.id, key);
}

/** Deletes a request that still waits. A declined one stays, so that taking it back is no way to ask again. */
export async function dropJoinRequest(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
): Promise<void> {
    const { numDeletedRows } = await tx
        .deleteFrom("community_join_requests")
        .where("community", "=", community.id)
        .where("member_key", "=", key)
        .where("request", "is not", null)
        .executeTakeFirst();
    if (numDeletedRows > 0) await announce(services, tx, community, key);
}

export async function dropExpiredJoinRequests(
    services: CommunityServices,
): Promise<void> {
    const { db, now } = services;
    const today = dayOf(now());
    const expired = await db
        .deleteFrom("community_join_requests")
        .where("expires_day", "<=", today)
        .returning(["community", "member_key"])
        .execute();
    for (const row of expired)
        await withCommunity(services, row.community, (tx, community) =>
            announce(services, tx, community, row.member_key),
        );
}

export function addJoinRequest(
    services: CommunityServices,
    id: string,
    key: Uint8Array,
    { greeting, request }: z.output<typeof askToJoin.body>,
): Promise<void> {
    if (
        !isSignedJoinRequest(
            primitives,
            { community: id, member: key },
            request,
        ) ||
        !isSignedGreeting(primitives, id, key, greeting)
    )
        throw communityRefusal("unproven_member");
    return withCommunity(services, id, async (tx, community) => {
        requireUndeleted(community);
        if ((await joinerState(tx, id, key)) === MemberState.active) return;
        const earlier = await findJoinRequest(tx, id, key);
        if (earlier?.request) return;
        if (earlier && equalBytes(earlier.invite, request.invite))
            throw communityRefusal("join_declined");
        const now = services.now();
        const invite = await usableInvite(tx, id, request.invite, now);
        if ((await countWaiting(tx, id, invite.key)) >= MAX_JOIN_REQUESTS)
            throw communityRefusal("join_queue_full");
        await countUse(tx, invite);
        const columns = {
            expires_day: dayOf(now) + JOIN_REQUEST_DAYS + 1,
            greeting,
            invite: invite.key,
            request: encode(request),
        };
        await tx
            .insertInto("community_join_requests")
            .values({ ...columns, community: id, member_key: key })
            .onConflict((conflict) =>
                conflict
                    .columns(["community", "member_key"])
                    .doUpdateSet(columns),
            )
            .execute();
        await announce(services, tx, community, key);
    });
}

export async function listJoinRequests(
    db: Db,
    community: string,
    { limit, offset }: Ask<"joinRequests">,
): Promise<Answer<"joinRequests">> {
    const rows = await db
        .selectFrom("community_join_requests")
        .select(["member_key", "request"])
        .where("community", "=", community)
        .where("request", "is not", null)
        .$narrowType<{ request: Uint8Array }>()
        .orderBy("expires_day")
        .orderBy("member_key")
        .limit(limit)
        .offset(offset)
        .execute();
    return {
        requests: rows.map((row) => ({
            ...decode(joinRequestSchema, row.request),
            key: row.member_key,
        })),
        total: await countWaiting(db, community),
    };
}

/** Declines this key's request, or else every one that waits. */
export async function declineJoinRequests(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    key?: Uint8Array,
): Promise<void> {
    let waiting = tx
        .updateTable("community_join_requests")
        .set({ greeting: null, request: null })
        .where("community", "=", community.id)
        .where("request", "is not", null);
    if (key) waiting = waiting.where("member_key", "=", key);
    const declined = await waiting.returning("member_key").execute();
    const keys = declined.map((row) => row.member_key);
    await announce(services, tx, community, ...keys);
}

/** An approved joiner is a member at once, so that a rotation keeps them while their app is closed. Their card follows. */
export async function decideJoinRequest(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    decider: Uint8Array,
    deed: Extract<Deed, { type: "approve" | "decline" }>,
): Promise<void> {
    const { epoch, id } = community;
    const member = fromHex(deed.member);
    const row = await findJoinRequest(tx, id, member);
    if (!row?.request) throw communityRefusal("no_join_request");
    if (deed.type === "decline")
        return declineJoinRequests(services, tx, community, member);
    if ((await joinerState(tx, id, member)) === MemberState.active)
        return dropJoinRequest(services, tx, community, member);
    const { signature, wrap } = deed;
    if (
        !statements.admission.verify(
            primitives,
            decider,
            id,
            { epoch, member },
            signature,
        )
    )
        throw communityRefusal("unproven_member");
    const isReturning = await findMember(tx, id, member);
    // Until their app sends a new card, the one from an earlier membership names the author of their old posts.
    const earlier = await tx
        .selectFrom("community_members")
        .select("card")
        .where("community", "=", id)
        .where("member_key", "=", member)
        .executeTakeFirst();
    await addMember(tx, community, member, {
        card: earlier?.card ?? null,
        ...(!isReturning && firstDayFrom(community, services.now())),
        admission: encode({ epoch, invite: decider, signature }),
        greeting: row.greeting,
        wrap,
    });
    await dropJoinRequest(services, tx, community, member);
    await services.watchers.announceRoster(tx, id, rosterSummaryOf(community));
}
