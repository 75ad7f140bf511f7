import { equalBytes, toHex } from "@ecmw/crypto";
import { toggleInChecksum } from "@ecmw/crypto/communities";
import { encode } from "@ecmw/wire";
import {
    type ActionOf,
    communityRefusal,
    type ControlRecord,
    type RecordSubmission,
    suspensionSubject,
    WRAP_BYTES,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { releaseActs } from "./acts.ts";
import { rotateInvites } from "./invites.ts";
import { NO_KEY_MATERIAL, putMember, updateMember } from "./memberRows.ts";
import { SignedRoster } from "./rosters.ts";
import { expiryFrom, findMember, isOwner } from "./rows.ts";
import {
    type CommunityRow,
    type Db,
    type MemberRow,
    MemberState,
} from "./tables.ts";

type RotationRecord = ControlRecord & { action: ActionOf<"rotate"> };

/** Returns the rows of the new roster, in order. Someone who left after the owner last read the list is still in it. */
async function dropMembers(
    tx: Db,
    community: CommunityRow,
    { action: { banned }, seq }: RotationRecord,
    rotation: RecordSubmission["rotation"],
    now: number,
): Promise<Pick<MemberRow, "member_key" | "state">[]> {
    const { id } = community;
    const { rosterVersion = community.roster_version, strays = [] } =
        rotation ?? {};
    if ([...banned, ...strays].some((key) => isOwner(community, key)))
        throw communityRefusal("owner_stays");
    const dropped = { ...NO_KEY_MATERIAL, expires_day: expiryFrom(now) };
    const former = { ...dropped, state: MemberState.former };
    for (const key of banned)
        await putMember(tx, community, key, {
            ...dropped,
            removed_at: seq,
            state: MemberState.banned,
        });
    if (banned.length > 0)
        await releaseActs(
            tx,
            id,
            banned.map((key) => suspensionSubject(toHex(key))),
        );
    for (const key of strays) {
        const state = (await findMember(tx, id, key))?.state;
        if (state === MemberState.active || state === MemberState.left)
            await updateMember(tx, community, key, former);
    }
    await tx
        .updateTable("community_members")
        .set(former)
        .where("community", "=", id)
        .where("state", "=", MemberState.left)
        .where("version", "<=", rosterVersion)
        .execute();
    return tx
        .selectFrom("community_members")
        .select(["member_key", "state"])
        .where("community", "=", id)
        .where("state", "in", [MemberState.active, MemberState.left])
        .orderBy("member_key")
        .execute();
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
    const wraps = rotation?.wraps ?? new Uint8Array();
    const outgoing = await rosters.current(tx, community);
    const rows = await dropMembers(tx, community, record, rotation, now());
    const keys = rows.map((row) => row.member_key);
    const active = rows
        .filter(({ state }) => state === MemberState.active)
        .map((row) => row.member_key);
    await rotateInvites(tx, id, action, now());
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
        key_stale: Number(active.length < keys.length),
        ...(action.moderators && { moderators: encode(action.moderators) }),
        roster_root: action.roster,
        roster_size: active.length,
        roster_sum: active.reduce(toggleInChecksum, 0),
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
