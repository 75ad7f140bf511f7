import { equalBytes } from "@ecmw/crypto";

import type { Transaction } from "../core/database/index.ts";
import type { Community } from "./community.ts";
import type { Opened } from "./controlLog.ts";
import type { Decision } from "./intents.ts";

import { timers } from "../conversations/index.ts";
import { type Charter, conversationIdOf, rulesOf } from "./charter.ts";
import { NAMELESS } from "./mentions.ts";
import { charters, controlRecords } from "./records.ts";
import { addWrite } from "./writeQueue.ts";

const lostBans = (before: Charter, after: Charter): Charter["bans"] =>
    before.bans.filter(
        (ban) =>
            !ban.lifted &&
            !after.bans.some(
                ({ epoch, key, lifted }) =>
                    key === ban.key && (!lifted || epoch >= ban.epoch),
            ),
    );

/** Whether `after` still uses a key that `before` had replaced. */
const usesRetiredKey = (before: Charter, after: Charter): boolean =>
    before.epochs
        .slice(0, -1)
        .some(({ key }) => equalBytes(key, rulesOf(after).epochKey));

/**
 * Two histories arise when one of the owner's devices writes to a restored server before the lost records are back.
 * The one signed last wins, so a record that once lost a race cannot undo those after it. A member also waits
 * until it shuts out everyone whom theirs did, which the owner's device sees to.
 */
export function mayReplace(
    { isOwner }: Community,
    before: Charter,
    after: Charter,
): boolean {
    if (after.signedAt <= before.signedAt) return false;
    return (
        isOwner ||
        (!usesRetiredKey(before, after) && lostBans(before, after).length === 0)
    );
}

function shutOutAgain(
    tx: Transaction,
    community: Community,
    before: Charter,
    after: Charter,
): void {
    const insist = (decision: Decision, label: string): string =>
        addWrite(tx, community, decision, label, { mustLand: true });
    for (const ban of lostBans(before, after))
        insist({ ...ban, type: "remove" }, `Remove ${ban.name || NAMELESS}`);
    const onceOpen = new Set(before.epochs.flatMap(({ invites }) => invites));
    for (const { key } of after.invites) {
        if (
            onceOpen.has(key) &&
            !before.invites.some((open) => open.key === key)
        )
            insist({ type: "revoke", key }, "Revoke an invite");
    }
    if (usesRetiredKey(before, after))
        insist({ type: "renew", retire: after.epoch }, "Replace the key");
    tx.afterCommit(community.queue.wake);
}

/** Saves checked records with the charter that they lead to, and does what they say to this device's history. */
export async function adopt(
    tx: Transaction,
    community: Community,
    { charter, records }: Opened,
): Promise<void> {
    const { account, id } = community;
    const before = tx.peek(charters, id);
    if (before && community.isOwner && records[0]?.seq === 1)
        shutOutAgain(tx, community, before, charter);
    tx.put(charters, charter);
    for (const { id: channel, timer } of charter.channels) {
        const conversationId = conversationIdOf(id, channel);
        account.history.ensureConversation(tx, conversationId);
        const [seconds = 0, clock = 0] = timer ?? [];
        if (clock > (tx.peek(timers, conversationId)?.clock ?? 0))
            tx.put(timers, { conversationId, seconds, clock });
    }
    for (const { note, seq, signed } of records) {
        tx.put(controlRecords, { community: id, seq, signed });
        const { erased } = note;
        if (
            erased &&
            charter.channels.some((each) => each.id === erased.channel)
        )
            await account.history.retract(tx, {
                ...erased,
                conversationId: conversationIdOf(id, erased.channel),
            });
    }
}
