import type { Insertable, Updateable } from "kysely";

import { isSignedGreeting, statements } from "@ecmw/crypto/communities";
import { decode, encode } from "@ecmw/wire";
import {
    admissionSchema,
    type Card,
    cardSchema,
    communityRefusal,
    type Credentials,
    type Join,
    MAX_MEMBERS,
    type MemberEntry,
    rosterProofSchema,
} from "@ecmw/wire/communities";

import type { SignedRoster } from "./rosters.ts";
import type { Service } from "./service.ts";

import { primitives } from "../primitives.ts";
import { usableInvite } from "./invites.ts";
import {
    isOwner,
    membershipOf,
    openCommunity,
    requireMember,
    requireOwner,
    requireUnheld,
    withCommunity,
} from "./rows.ts";
import {
    type CommunityRow,
    type CommunityTables,
    type Db,
    type MemberRow,
    MemberState,
} from "./tables.ts";

type Columns = CommunityTables["community_members"];
type Newcomer = Credentials & Pick<Columns, "greeting" | "wrap">;

export function entryOf(
    row: MemberRow,
    roster: SignedRoster | undefined,
    forOwner: boolean,
): MemberEntry {
    return {
        key: row.member_key,
        admission: decode(admissionSchema.nullable(), row.admission),
        card: decode(cardSchema, row.card),
        proof:
            roster?.proofOf(row.member_key) ??
            (row.last_proof && decode(rosterProofSchema, row.last_proof)),
        active: row.state === MemberState.active,
        farewell: row.farewell,
        greeting: forOwner ? row.greeting : null,
        version: row.version,
    };
}

export function requireSignedCard(
    community: string,
    key: Uint8Array,
    card: Card,
): void {
    if (
        !statements.card.verify(
            primitives,
            key,
            community,
            card,
            card.signature,
        )
    )
        throw communityRefusal("unproven_member");
}

/** For a key that is not an active member. It replaces what is left of an earlier membership. */
export async function addMember(
    tx: Db,
    community: CommunityRow,
    { admission, card, greeting, key, wrap }: Newcomer,
): Promise<void> {
    community.roster_size += 1;
    const fresh: Omit<Insertable<Columns>, "community" | "member_key"> = {
        admission: encode(admission),
        card: encode(card),
        expires_day: null,
        farewell: null,
        greeting,
        last_proof: null,
        removed_at: null,
        state: MemberState.active,
        version: ++community.roster_version,
        wrap,
    };
    await tx
        .insertInto("community_members")
        .values({ ...fresh, community: community.id, member_key: key })
        .onConflict((conflict) =>
            conflict.columns(["community", "member_key"]).doUpdateSet(fresh),
        )
        .execute();
}

/** Gives the row a new version, so that phones that hold the list fetch it again. */
export async function updateMember(
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
    change: Updateable<Columns>,
): Promise<void> {
    await tx
        .updateTable("community_members")
        .set({ ...change, version: ++community.roster_version })
        .where("community", "=", community.id)
        .where("member_key", "=", key)
        .execute();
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
        const { roster_size: size, roster_version: version } = community;
        if (version > before)
            await service.audience.announceRoster(tx, id, { version, size });
    });
}

export async function join(
    service: Service,
    key: Uint8Array,
    request: Join,
): Promise<void> {
    const { admission, card, community: id, greeting } = request;
    requireSignedCard(id, key, card);
    const isGenuine =
        statements.admission.verify(
            primitives,
            admission.invite,
            id,
            { epoch: admission.epoch, member: key },
            admission.signature,
        ) && isSignedGreeting(primitives, id, key, greeting);
    if (!isGenuine) throw communityRefusal("unproven_member");
    await changeRoster(service, id, async (tx, community) => {
        const member = await membershipOf(tx, id, key);
        if (member?.state === MemberState.active) return;
        if (member?.state === MemberState.banned)
            throw communityRefusal("banned");
        const invite = await usableInvite(
            tx,
            id,
            admission.invite,
            service.now(),
        );
        if (
            admission.epoch !== community.epoch ||
            card.epoch !== community.epoch
        )
            throw communityRefusal("community_moved");
        if (community.roster_size >= MAX_MEMBERS)
            throw communityRefusal("community_full");
        requireUnheld(community, service.now());
        await addMember(tx, community, { ...request, key });
        await tx
            .updateTable("community_invites")
            .set({ uses: invite.uses + 1 })
            .where("community", "=", id)
            .where("key", "=", admission.invite)
            .execute();
    });
}

export async function leave(
    service: Service,
    id: string,
    key: Uint8Array,
    farewell: Uint8Array,
): Promise<void> {
    if (!statements.farewell.verify(primitives, key, id, null, farewell))
        throw communityRefusal("unproven_member");
    await changeRoster(service, id, async (tx, community) => {
        if (isOwner(community, key)) throw communityRefusal("owner_stays");
        if ((await membershipOf(tx, id, key))?.state !== MemberState.active)
            return;
        community.roster_size -= 1;
        await updateMember(tx, community, key, {
            farewell,
            greeting: null,
            state: MemberState.left,
            wrap: null,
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
        const stored = await tx
            .selectFrom("community_members")
            .select("card")
            .where("community", "=", id)
            .where("member_key", "=", key)
            .executeTakeFirst();
        if (stored && card.revision > decode(cardSchema, stored.card).revision)
            await updateMember(tx, community, key, { card: encode(card) });
    });
}

/** They have no wrap here, so the community counts as damaged until the owner rotates. */
export function restore(
    service: Service,
    id: string,
    caller: Uint8Array,
    members: Omit<Newcomer, "wrap">[],
): Promise<void> {
    return changeRoster(service, id, async (tx, community) => {
        requireOwner(community, caller);
        for (const member of members) {
            if (
                (await membershipOf(tx, id, member.key))?.state ===
                MemberState.active
            )
                continue;
            if (community.roster_size >= MAX_MEMBERS)
                throw communityRefusal("community_full");
            await addMember(tx, community, { ...member, wrap: null });
            community.damaged = 1;
        }
    });
}
