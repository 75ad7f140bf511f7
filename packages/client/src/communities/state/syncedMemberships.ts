import type { Transaction } from "../../core/database/index.ts";

import { memberships, newMembership, syncedMemberships } from "./records.ts";

/** Applies the joins and leaves of the account's other devices to this device's memberships. */
export function applySyncedMemberships(tx: Transaction): void {
    for (const synced of tx.all(syncedMemberships)) {
        const local = tx.peek(memberships, synced.id);
        if (!local) tx.put(memberships, newMembership(synced, "member"));
        else if (local.state !== "gone" && local.joinedAt !== synced.joinedAt)
            tx.put(memberships, { ...local, ...synced, state: "member" });
    }
    for (const local of tx.all(memberships)) {
        const wasSynced = local.state !== "new" && local.state !== "gone";
        if (wasSynced && !tx.peek(syncedMemberships, local.id))
            tx.put(memberships, { ...local, state: "gone" });
    }
}
