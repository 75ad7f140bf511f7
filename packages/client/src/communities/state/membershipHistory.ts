import type { Database } from "../../core/database/index.ts";

import { storedSnapshot, type SyncSnapshot } from "../../core/sync/index.ts";
import {
    memberships,
    type SyncedMembership,
    syncedMemberships,
} from "./records.ts";

/** What it takes to reach the server's rows of one membership, present or former. */
export type MembershipRef = Pick<SyncedMembership, "id" | "joinedAt" | "salt">;

/**
 * Every community that the account is in, was in, or has asked to join. A ban or a pin keeps a row on the server
 * without a time limit, and sync keeps a deleted membership's key for good, so a restored device knows them all too.
 */
export async function membershipHistory(
    db: Database,
    served: SyncSnapshot<SyncedMembership> = [],
): Promise<MembershipRef[]> {
    const synced = [
        ...(await storedSnapshot(db, syncedMemberships)),
        ...served,
    ];
    const all = [
        // An owner's membership ends only with the community, which leaves no row. Anyone else's salt is the id.
        ...synced.map(([id, item]) => item ?? { id, joinedAt: 0, salt: id }),
        ...db.all(syncedMemberships),
        ...db.all(memberships),
    ].sort((a, b) => a.joinedAt - b.joinedAt);
    const latest = new Map(
        all.map(({ id, joinedAt, salt }) => [
            `${id} ${salt}`,
            { id, joinedAt, salt },
        ]),
    );
    return [...latest.values()];
}
