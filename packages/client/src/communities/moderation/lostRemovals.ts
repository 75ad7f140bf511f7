import type { Transaction } from "../../core/database/index.ts";
import type { CommunityScope } from "../formats/sealing.ts";
import type { CommunityState } from "../state/communityState.ts";
import type { OwnerCommand } from "../writes/requests.ts";

import { lostBans, usesRetiredKey } from "../controlLog/forks.ts";
import { NAMELESS } from "../members/names.ts";
import { moderatorsOf, roleOf } from "../state/roles.ts";
import { enqueueWrite } from "../writes/queue.ts";

/** When the owner's device switches to another branch of the log, this queues the bans, dismissals, revocations and rotation that the branch lacks. */
export function repeatLostRemovals(
    tx: Transaction,
    scope: CommunityScope,
    before: CommunityState,
    after: CommunityState,
): void {
    const repeat = (command: OwnerCommand, label: string): string =>
        enqueueWrite(tx, scope, command, label, { mustLand: true });
    for (const ban of lostBans(before, after))
        repeat({ ...ban, type: "remove" }, `Remove ${ban.name || NAMELESS}`);
    for (const key of moderatorsOf(after))
        if (
            roleOf(before, key) === "member" &&
            before.terms.some((term) => term.key === key)
        )
            repeat({ type: "dismiss", key }, "Unmake a moderator");
    const onceOpen = new Set(before.epochs.flatMap(({ invites }) => invites));
    for (const { key } of after.invites) {
        if (
            onceOpen.has(key) &&
            !before.invites.some((open) => open.key === key)
        )
            repeat({ type: "revoke", key }, "Revoke an invite");
    }
    if (usesRetiredKey(before, after))
        repeat({ type: "renew", retire: after.epoch }, "Replace the key");
}
