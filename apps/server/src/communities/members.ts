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
    type Card,
    cardSchema,
    communityRefusal,
    type Join,
    type restoreMembers,
} from "@ecmw/wire/communities";

import type { Service } from "./service.ts";

import { primitives } from "../primitives.ts";
import { usableInvite } from "./invites.ts";
import { addMember, BARE, UNSERVED, updateMember } from "./memberRows.ts";
import {
    expiryFrom,
    isOwner,
    membershipOf,
    openCommunity,
    requireMember,
    requireOwner,
    requireUnheld,
    summaryOf,
    withCommunity,
} from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

export function requireSignedCard(
    id: string,
    key: Uint8Array,
    card: Card,
): void {
    if (!statements.card.verify(primitives, key, id, card, card.signature))
        throw communityRefusal("unproven_member");
}

/** Runs a change to the member list, and tells the watchers if there was one. */
function changeRoster(
    service: Service,
    id: string,
    work: (tx: Db, community: CommunityRow) => Promise<void>,
): Promise<void> {
    return withCommunity(service, id, async (tx, community) => {
        const before = openCommunity(community).roster_version;
        await work(tx, community);
        if (community.roster_version > before)
            await service.audience.announceRoster(tx, id, summaryOf(community));
    });
}

async function spendInvite(
    tx: Db,
    community: CommunityRow,
    { epoch, invite }: Admission,
    now: number,
): Promise<void> {
    const { uses } = await usableInvite(tx, community.id, invite, now);
    if (epoch !== community.epoch) throw communityRefusal("community_moved");
    requireUnheld(community, now);
    await tx
        .updateTable("community_invites")
        .set({ uses: uses + 1 })
        .where("community", "=", community.id)
        .where("key", "=", invite)
        .execute();
}

export async function join(
    service: Service,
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
    await changeRoster(service, id, async (tx, community) => {
        const state = (await membershipOf(tx, id, key))?.state;
        if (state === MemberState.banned) throw communityRefusal("banned");
        const root = community.roster_root;
        const isListed =
            root !== null &&
            proof?.epoch === community.epoch &&
            isInRoster(primitives, root, key, proof);
        const returned = { last_proof: isListed ? encode(proof) : null, wrap };
        if (state === MemberState.active) {
            if (isListed && community.damaged)
                await updateMember(tx, community, key, returned);
            return;
        }
        if (!isListed && !isOwner(community, key)) {
            if (!admission) throw communityRefusal("not_member");
            await spendInvite(tx, community, admission, service.now());
        }
        if (card.epoch !== community.epoch)
            throw communityRefusal("community_moved");
        await addMember(tx, community, key, {
            ...returned,
            admission: admission && encode(admission),
            card: encode(card),
            greeting,
        });
    });
}

export function leave(
    service: Service,
    id: string,
    key: Uint8Array,
    { dropCard }: { dropCard: boolean },
): Promise<void> {
    return changeRoster(service, id, async (tx, community) => {
        if (isOwner(community, key)) throw communityRefusal("owner_stays");
        const member = await membershipOf(tx, id, key);
        if (member && dropCard) await updateMember(tx, community, key, BARE);
        if (member?.state !== MemberState.active) return;
        community.key_stale = 1;
        community.roster_size -= 1;
        community.roster_sum = toggleInChecksum(community.roster_sum, key);
        await updateMember(tx, community, key, {
            ...UNSERVED,
            expires_day: expiryFrom(service.now()),
            state: MemberState.left,
        });
        await service.audience.dismiss(tx, id, key);
    });
}

export async function changeCard(
    service: Service,
    id: string,
    key: Uint8Array,
    card: Card,
): Promise<void> {
    requireSignedCard(id, key, card);
    await changeRoster(service, id, async (tx, community) => {
        await requireMember(tx, community, key);
        if (card.epoch !== community.epoch)
            throw communityRefusal("community_moved");
        const { card: stored } = await tx
            .selectFrom("community_members")
            .select("card")
            .where("community", "=", id)
            .where("member_key", "=", key)
            .executeTakeFirstOrThrow();
        if (!stored || card.revision > decode(cardSchema, stored).revision)
            await updateMember(tx, community, key, { card: encode(card) });
    });
}

/** They have no wrap here, so the community counts as damaged until the owner rotates. */
export function restore(
    service: Service,
    id: string,
    caller: Uint8Array,
    members: z.output<typeof restoreMembers.body>,
): Promise<void> {
    return changeRoster(service, id, async (tx, community) => {
        requireOwner(community, caller);
        for (const { admission, card, greeting, key } of members) {
            if (await membershipOf(tx, id, key)) continue;
            await addMember(tx, community, key, {
                admission: admission && encode(admission),
                card: card && encode(card),
                greeting,
            });
            community.damaged = 1;
        }
    });
}
