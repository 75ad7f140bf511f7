import { z } from "zod";

import { equalBytes } from "@ecmw/crypto";
import { dayOf, decode } from "@ecmw/wire";
import {
    communityRefusal,
    lackOf,
    may,
    POST_DAYS,
    type Power,
    publicKeySchema,
    type Role,
    type RosterSummary,
} from "@ecmw/wire/communities";

import type { Cluster } from "../database/cluster.ts";

import {
    type CommunityRow,
    type CommunityTables,
    type Db,
    type MemberRow,
    MemberState,
} from "./tables.ts";

/** The day on which a post expires, and with it what is needed to verify a former member's posts. */
export function expiryFrom(now: number): number {
    return dayOf(now) + POST_DAYS + 1;
}

export function rosterSummaryOf(community: CommunityRow): RosterSummary {
    return {
        version: community.roster_version,
        size: community.roster_size,
        sum: community.roster_sum,
        stale: community.key_stale === 1,
    };
}

export function findCommunity(
    db: Db,
    id: string,
): Promise<CommunityRow | undefined> {
    return db
        .selectFrom("communities")
        .selectAll()
        .where("id", "=", id)
        .executeTakeFirst();
}

export function requireUndeleted(row: CommunityRow | undefined): CommunityRow {
    if (!row) throw communityRefusal("no_community");
    if (row.closure) throw communityRefusal("community_deleted");
    return row;
}

/**
 * Every write to a community goes through here. It runs alone among that community's writes in all server
 * processes, so what `work` compares stays true until the commit. Its changes to the row are saved.
 * `initial` is the row to start from if there is none.
 */
export function withCommunity<Result>(
    { cluster }: { cluster: Cluster<CommunityTables> },
    id: string,
    work: (tx: Db, community: CommunityRow) => Promise<Result>,
    initial?: CommunityRow,
): Promise<Result> {
    return cluster.transact(`community ${id}`, async (tx) => {
        if (initial)
            await tx
                .insertInto("communities")
                .values(initial)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        const community = await findCommunity(tx, id);
        if (!community) throw communityRefusal("no_community");
        const result = await work(tx, community);
        const { id: unchanged, ...columns } = community;
        await tx
            .updateTable("communities")
            .set(columns)
            .where("id", "=", id)
            .execute();
        return result;
    });
}

export function isOwner(community: CommunityRow, key: Uint8Array): boolean {
    return equalBytes(community.owner_key, key);
}

const keysSchema = z.array(publicKeySchema);

export function moderatorsOf({ moderators }: CommunityRow): Uint8Array[] {
    return moderators ? decode(keysSchema, moderators) : [];
}

export function roleOf(community: CommunityRow, key: Uint8Array): Role {
    if (isOwner(community, key)) return "owner";
    return moderatorsOf(community).some((each) => equalBytes(each, key))
        ? "moderator"
        : "member";
}

export function requirePower(
    community: CommunityRow,
    key: Uint8Array,
    power: Power,
): void {
    if (!may(roleOf(community, key), power))
        throw communityRefusal(lackOf(power));
}

export function requireOwner(community: CommunityRow, key: Uint8Array): void {
    requirePower(community, key, "manage");
}

export function requireNoHold(community: CommunityRow, now: number): void {
    if (community.held_until > now) throw communityRefusal("community_busy");
}

type FoundMember = Pick<
    MemberRow,
    "admission" | "new_until" | "removed_at" | "state" | "wrap"
>;

export function findMember(
    db: Db,
    community: string,
    key: Uint8Array,
): Promise<FoundMember | undefined> {
    return db
        .selectFrom("community_members")
        .select(["admission", "new_until", "state", "removed_at", "wrap"])
        .where("community", "=", community)
        .where("member_key", "=", key)
        .executeTakeFirst();
}

/** The state of a key that wants to join, if it has a row. It throws for one that may not. */
export async function joinerState(
    db: Db,
    community: string,
    key: Uint8Array,
): Promise<number | undefined> {
    const state = (await findMember(db, community, key))?.state;
    if (state === MemberState.banned) throw communityRefusal("banned");
    if (state === MemberState.suspended) throw communityRefusal("suspended");
    return state;
}

export async function requireMember(
    db: Db,
    community: CommunityRow,
    key: Uint8Array,
): Promise<FoundMember> {
    requireUndeleted(community);
    const member = await findMember(db, community.id, key);
    if (member?.state !== MemberState.active)
        throw communityRefusal("not_member");
    return member;
}
