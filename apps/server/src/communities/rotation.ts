import { equalBytes } from "@ecmw/crypto";
import { dayOf, encode } from "@ecmw/wire";
import {
    type ActionOf,
    type Change,
    communityRefusal,
    type ControlRecord,
    POST_DAYS,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { Service } from "./service.ts";

import { updateMember } from "./members.ts";
import { SignedRoster } from "./rosters.ts";
import { isOwner } from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

export const formerMemberExpiry = (now: number): number =>
    dayOf(now) + POST_DAYS + 1;

async function activeKeys(tx: Db, community: string): Promise<Uint8Array[]> {
    const rows = await tx
        .selectFrom("community_members")
        .select("member_key")
        .where("community", "=", community)
        .where("state", "=", MemberState.active)
        .orderBy("member_key")
        .execute();
    return rows.map((row) => row.member_key);
}

/**
 * Drops members, closes invites and stores the new wraps.
 * Without `rotation` the record is being put back after a restore, and the owner's next one brings the wraps.
 */
export async function rotate(
    { now, rosters }: Service,
    tx: Db,
    community: CommunityRow,
    { action, epoch, seq }: ControlRecord & { action: ActionOf<"rotate"> },
    rotation: Change["rotation"],
): Promise<SignedRoster | undefined> {
    const { id } = community;
    const outgoing = await rosters.current(tx, community);
    const gone = { greeting: null, wrap: null };
    if (action.banned) {
        if (isOwner(community, action.banned))
            throw communityRefusal("owner_stays");
        await updateMember(tx, community, action.banned, {
            ...gone,
            expires_day: null,
            removed_at: seq,
            state: MemberState.banned,
        });
    }
    for (const key of rotation?.strays ?? [])
        await updateMember(tx, community, key, {
            ...gone,
            state: MemberState.left,
        });
    const keys = await activeKeys(tx, id);
    community.roster_size = keys.length;

    let invites = tx
        .updateTable("community_invites")
        .where("community", "=", id)
        .where("revoked", "=", 0);
    await invites.set({ preview: null }).execute();
    if (action.invites.length > 0)
        invites = invites.where("key", "not in", action.invites);
    await invites.set({ revoked: 1 }).execute();
    await tx
        .updateTable("community_members")
        .set({ expires_day: formerMemberExpiry(now()) })
        .where("community", "=", id)
        .where("state", "=", MemberState.left)
        .where("expires_day", "is", null)
        .execute();
    await tx
        .deleteFrom("community_rosters")
        .where("community", "=", id)
        .execute();

    const roster = await SignedRoster.of(
        epoch,
        keys,
        rotation?.wraps ?? new Uint8Array(),
    );
    for (const key of outgoing?.keys ?? []) {
        if (!roster.has(key))
            await updateMember(tx, community, key, {
                last_proof: encode(outgoing?.proofOf(key)),
            });
    }
    if (!rotation) return undefined;
    if (
        !equalBytes(roster.tree.root, action.roster) ||
        rotation.wraps.length !== keys.length * WRAP_BYTES
    )
        throw communityRefusal("roster_differs");
    await tx
        .insertInto("community_rosters")
        .values({
            community: id,
            epoch,
            member_keys: Buffer.concat(keys),
            wraps: rotation.wraps,
        })
        .execute();
    community.damaged = 0;
    return roster;
}
