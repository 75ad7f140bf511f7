import type { z } from "zod";

import {
    isInRoster,
    isSignedGreeting,
    statements,
    toggleInChecksum,
} from "@ecmw/crypto/communities";
import { decode, encode } from "@ecmw/wire";
import {
    type Admission,
    communityRefusal,
    type Join,
    may,
    type MemberCard,
    memberCardSchema,
    type restoreMembers,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import { firstDayFrom } from "./firstDay.ts";
import { countUse, needsApproval, usableInvite } from "./invites.ts";
import { dropJoinRequest } from "./joinRequests.ts";
import { addMember, NO_KEY_MATERIAL, updateMember } from "./memberRows.ts";
import {
    expiryFrom,
    findMember,
    isOwner,
    joinerState,
    requireMember,
    requireNoHold,
    requireOwner,
    requireUndeleted,
    roleOf,
    rosterSummaryOf,
    withCommunity,
} from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

export function requireSignedCard(
    id: string,
    key: Uint8Array,
    card: MemberCard,
): void {
    if (!statements.card.verify(primitives, key, id, card, card.signature))
        throw communityRefusal("unproven_member");
}

/** Runs a change to the member list, and tells the watchers if there was one. */
function changeRoster(
    services: CommunityServices,
    id: string,
    work: (tx: Db, community: CommunityRow) => Promise<void>,
): Promise<void> {
    return withCommunity(services, id, async (tx, community) => {
        const before = requireUndeleted(community).roster_version;
        await work(tx, community);
        if (community.roster_version > before)
            await services.watchers.announceRoster(
                tx,
                id,
                rosterSummaryOf(community),
            );
    });
}

async function spendInvite(
    tx: Db,
    community: CommunityRow,
    { epoch, invite }: Admission,
    now: number,
): Promise<void> {
    const row = await usableInvite(tx, community.id, invite, now);
    if (await needsApproval(tx, row)) throw communityRefusal("needs_approval");
    if (epoch !== community.epoch) throw communityRefusal("community_moved");
    await countUse(tx, row);
}

async function storedCard(
    tx: Db,
    id: string,
    key: Uint8Array,
): Promise<null | Uint8Array> {
    const { card } = await tx
        .selectFrom("community_members")
        .select("card")
        .where("community", "=", id)
        .where("member_key", "=", key)
        .executeTakeFirstOrThrow();
    return card;
}

export async function join(
    services: CommunityServices,
    key: Uint8Array,
    { admission, card, community: id, greeting, proof, wrap }: Join,
): Promise<void> {
    requireSignedCard(id, key, card);
    const isAdmitted =
        admission === null ||
        statements.admission.verify(
            primitives,
            admission.invite,
            id,
            { epoch: admission.epoch, member: key },
            admission.signature,
        );
    if (!isAdmitted || !isSignedGreeting(primitives, id, key, greeting))
        throw communityRefusal("unproven_member");
    await changeRoster(services, id, async (tx, community) => {
        const state = await joinerState(tx, id, key);
        const root = community.roster_root;
        const isListed =
            root !== null &&
            proof?.epoch === community.epoch &&
            isInRoster(primitives, root, key, proof);
        const keyColumns = {
            last_proof: isListed ? encode(proof) : null,
            wrap,
        };
        const isActive = state === MemberState.active;
        if (isActive) {
            const repairs = isListed && community.damaged === 1;
            // Someone who was approved meanwhile has no card yet, and their app takes this one as sent.
            const lacksCard = !(await storedCard(tx, id, key));
            if (!repairs && !lacksCard) return;
            requireNoHold(community, services.now());
            return updateMember(tx, community, key, {
                ...(repairs && keyColumns),
                ...(lacksCard && { card: encode(card) }),
            });
        }
        requireNoHold(community, services.now());
        const isApproved =
            admission?.epoch === community.epoch &&
            may(roleOf(community, admission.invite), "approveJoiners") &&
            (await findMember(tx, id, admission.invite))?.state ===
                MemberState.active;
        // A leaver's row stays for as long as their proof or approval is current, so only a restore can have lost it.
        const wasLost = (isListed || isApproved) && state === undefined;
        const isJoining = !wasLost && !isOwner(community, key);
        if (isJoining) {
            if (!admission) throw communityRefusal("not_member");
            await spendInvite(tx, community, admission, services.now());
        }
        if (card.epoch !== community.epoch)
            throw communityRefusal("community_moved");
        await addMember(tx, community, key, {
            ...keyColumns,
            // Someone who comes back keeps the first day that they had.
            ...(isJoining &&
                state === undefined &&
                firstDayFrom(community, services.now())),
            admission: admission && encode(admission),
            card: encode(card),
            greeting,
        });
        await dropJoinRequest(services, tx, community, key);
    });
}

/** A hold does not pause this, or an owner could keep a member from leaving. */
export function leave(
    services: CommunityServices,
    id: string,
    key: Uint8Array,
    { dropCard }: { dropCard: boolean },
): Promise<void> {
    return changeRoster(services, id, async (tx, community) => {
        if (isOwner(community, key)) throw communityRefusal("owner_stays");
        await dropJoinRequest(services, tx, community, key);
        const member = await findMember(tx, id, key);
        // The row keeps its version, by which a rotation tells when they left, and its proof of membership,
        // without which their posts would be hidden from a moderator who was away.
        if (dropCard)
            await tx
                .updateTable("community_members")
                .set({ card: null })
                .where("community", "=", id)
                .where("member_key", "=", key)
                .execute();
        if (member?.state !== MemberState.active) return;
        community.key_stale = 1;
        community.roster_size -= 1;
        community.roster_sum = toggleInChecksum(community.roster_sum, key);
        await updateMember(tx, community, key, {
            ...NO_KEY_MATERIAL,
            expires_day: expiryFrom(services.now()),
            state: MemberState.left,
        });
        await services.watchers.unsubscribe(tx, id, key);
    });
}

export async function changeCard(
    services: CommunityServices,
    id: string,
    key: Uint8Array,
    card: MemberCard,
): Promise<void> {
    requireSignedCard(id, key, card);
    await changeRoster(services, id, async (tx, community) => {
        await requireMember(tx, community, key);
        requireNoHold(community, services.now());
        if (card.epoch !== community.epoch)
            throw communityRefusal("community_moved");
        const stored = await storedCard(tx, id, key);
        if (
            !stored ||
            card.revision > decode(memberCardSchema, stored).revision
        )
            await updateMember(tx, community, key, { card: encode(card) });
    });
}

/** Takes back the members that a restore lost. They have no wrap, so the community is damaged until the owner rotates. */
export function restore(
    services: CommunityServices,
    id: string,
    caller: Uint8Array,
    members: z.output<typeof restoreMembers.body>,
): Promise<void> {
    return changeRoster(services, id, async (tx, community) => {
        requireOwner(community, caller);
        for (const { admission, card, greeting, key } of members) {
            if (await findMember(tx, id, key)) continue;
            await addMember(tx, community, key, {
                admission: admission && encode(admission),
                card: card && encode(card),
                greeting,
            });
            await dropJoinRequest(services, tx, community, key);
            community.damaged = 1;
        }
    });
}
