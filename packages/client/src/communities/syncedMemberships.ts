import type { Transaction } from "../core/database/index.ts";

import {
    memberships,
    newMembership,
    syncedMemberships,
} from "./state/records.ts";
import { startsMembership } from "./writes/queue.ts";
import { queuedWrites } from "./writes/records.ts";

/** Applies the joins and leaves of the account's other devices to this device's memberships. */
export function applySyncedMemberships(tx: Transaction): void {
    for (const synced of tx.all(syncedMemberships)) {
        const local = tx.peek(memberships, synced.id);
        const state = synced.isAsking ? "waiting" : "member";
        if (!local) tx.put(memberships, newMembership(synced, state));
        else if (local.state !== "gone" && local.joinedAt !== synced.joinedAt)
            tx.put(memberships, { ...local, ...synced, state });
    }
    // A join that is being sent is later than any leave that arrives meanwhile.
    const joining = tx
        .all(queuedWrites)
        .filter((write) => startsMembership(write) && write.refusal === null)
        .map(({ community }) => community);
    for (const local of tx.all(memberships)) {
        if (joining.includes(local.id)) continue;
        const wasSynced = local.state !== "new" && local.state !== "gone";
        if (wasSynced && !tx.peek(syncedMemberships, local.id))
            tx.put(memberships, { ...local, state: "gone" });
    }
}
