import type { Updateable } from "kysely";

import { toggleInChecksum } from "@ecmw/crypto/communities";
import { decode } from "@ecmw/wire";
import {
    admissionSchema,
    communityRefusal,
    MAX_MEMBERS,
    memberCardSchema,
    type MemberEntry,
    rosterProofSchema,
} from "@ecmw/wire/communities";

import type { SignedRoster } from "./rosters.ts";

import {
    type CommunityRow,
    type CommunityTables,
    type Db,
    type MemberRow,
    MemberState,
} from "./tables.ts";

type Columns = Updateable<CommunityTables["community_members"]>;

/** The columns to clear when someone stops being a member. */
export const NO_KEY_MATERIAL = { greeting: null, wrap: null };
/** The columns to clear once their posts need no longer be verified. */
export const NO_IDENTITY = { admission: null, card: null, last_proof: null };

/** The entry without proofs, which is enough to search by name. */
export function listedEntry(row: MemberRow): MemberEntry {
    return {
        key: row.member_key,
        admission: null,
        card: row.card && decode(memberCardSchema, row.card),
        proof: null,
        active: row.state === MemberState.active,
        greeting: null,
        version: row.version,
        ...(row.new_until !== null && { newUntil: row.new_until }),
    };
}

/** The entry with the admission and roster proof that show that the server did not invent the member. */
export function provenEntry(
    row: MemberRow,
    roster: SignedRoster | undefined,
): MemberEntry {
    return {
        ...listedEntry(row),
        admission: row.admission && decode(admissionSchema, row.admission),
        proof:
            roster?.proofOf(row.member_key) ??
            (row.last_proof && decode(rosterProofSchema, row.last_proof)),
    };
}

/** Gives the row a new version, so that phones that hold the list fetch it again. */
export async function updateMember(
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
    change: Columns,
): Promise<void> {
    await tx
        .updateTable("community_members")
        .set({ ...change, version: ++community.roster_version })
        .where("community", "=", community.id)
        .where("member_key", "=", key)
        .execute();
}

/** Like `updateMember`, for a key that may have no row yet. */
export async function putMember(
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
    change: Columns & { state: number },
): Promise<void> {
    const columns = { ...change, version: ++community.roster_version };
    await tx
        .insertInto("community_members")
        .values({ ...columns, community: community.id, member_key: key })
        .onConflict((conflict) =>
            conflict.columns(["community", "member_key"]).doUpdateSet(columns),
        )
        .execute();
}

/** For a key that is not an active member. It replaces what is left of an earlier membership. */
export async function addMember(
    tx: Db,
    community: CommunityRow,
    key: Uint8Array,
    columns: Columns,
): Promise<void> {
    if (community.roster_size >= MAX_MEMBERS)
        throw communityRefusal("community_full");
    community.roster_size += 1;
    community.roster_sum = toggleInChecksum(community.roster_sum, key);
    await putMember(tx, community, key, {
        ...NO_IDENTITY,
        ...NO_KEY_MATERIAL,
        ...columns,
        expires_day: null,
        removed_at: null,
        state: MemberState.active,
    });
}
