import { equalBytes } from "@ecmw/crypto";
import { toggleInChecksum } from "@ecmw/crypto/communities";
import { encode } from "@ecmw/wire";
import {
    type ActionOf,
    communityRefusal,
    type ControlRecord,
    type RecordSubmission,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { NO_KEY_MATERIAL, putMember, updateMember } from "./memberRows.ts";
import { SignedRoster } from "./rosters.ts";
import { expiryFrom, findMember, isOwner } from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

type RotationRecord = ControlRecord & { action: ActionOf<"rotate"> };

/** Returns the keys of the remaining members, in order. */
async function dropMembers(
    tx: Db,
    community: CommunityRow,
    { action: { banned }, seq }: RotationRecord,
    strays: Uint8Array[],
    now: number,
): Promise<Uint8Array[]> {
    const { id } = community;
    if ([...banned, ...strays].some((key) => isOwner(community, key)))
        throw communityRefusal("owner_stays");
    const dropped = { ...NO_KEY_MATERIAL, expires_day: expiryFrom(now) };
    for (const key of banned)
        await putMember(tx, community, key, {
            ...dropped,
            removed_at: seq,
            state: MemberState.banned,
        });
    for (const key of strays) {
        if ((await findMember(tx, id, key))?.state === MemberState.active)
            await updateMember(tx, community, key, { state: MemberState.left });
    }
    await tx
        .updateTable("community_members")
        .set({ ...dropped, state: MemberState.former })
        .where("community", "=", id)
        .where("state", "=", MemberState.left)
        .execute();
    const rows = await tx
        .selectFrom("community_members")
        .select("member_key")
        .where("community", "=", id)
        .where("state", "=", MemberState.active)
        .orderBy("member_key")
        .execute();
    return rows.map((row) => row.member_key);
}

async function closeInvites(
    tx: Db,
    community: string,
    stayOpen: Uint8Array[],
): Promise<void> {
    let invites = tx
        .updateTable("community_invites")
        .where("community", "=", community)
        .where("revoked", "=", 0);
    await invites.set({ preview: null }).execute();
    if (stayOpen.length > 0) invites = invites.where("key", "not in", stayOpen);
    await invites.set({ revoked: 1 }).execute();
}

/**
 * Drops members, closes invites and stores the new wraps.
 * Without `rotation` the record is being put back after a restore, and the owner's next one brings the wraps.
 */
export async function rotate(
    { now, rosters }: CommunityServices,
    tx: Db,
    community: CommunityRow,
    record: RotationRecord,
    rotation: RecordSubmission["rotation"],
): Promise<SignedRoster | undefined> {
    const { id } = community;
    const { action, epoch } = record;
    const { strays = [], wraps = new Uint8Array() } = rotation ?? {};
    const outgoing = await rosters.current(tx, community);
    const keys = await dropMembers(tx, community, record, strays, now());
    await closeInvites(tx, id, action.invites);
    const roster = await SignedRoster.of(epoch, keys, wraps);
    const isAsSigned = equalBytes(roster.tree.root, action.roster);
    if (rotation && (!isAsSigned || wraps.length !== keys.length * WRAP_BYTES))
        throw communityRefusal("roster_differs");
    for (const key of outgoing?.keysMissingFrom(roster) ?? [])
        await updateMember(tx, community, key, {
            last_proof: encode(outgoing?.proofOf(key)),
        });
    Object.assign(community, {
        damaged: 0,
        key_stale: 0,
        moderators: encode(action.moderators),
        roster_root: action.roster,
        roster_size: keys.length,
        roster_sum: keys.reduce(toggleInChecksum, 0),
    });
    await tx
        .deleteFrom("community_rosters")
        .where("community", "=", id)
        .execute();
    if (!isAsSigned || keys.length === 0) return undefined;
    await tx
        .insertInto("community_rosters")
        .values({
            community: id,
            epoch,
            member_keys: Buffer.concat(keys),
            wraps,
        })
        .execute();
    return roster;
}
