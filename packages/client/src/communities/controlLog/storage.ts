import { equalBytes } from "@ecmw/crypto";
import { decode } from "@ecmw/wire";
import { controlRecordSchema, type SignedRecord } from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Database, Transaction } from "../../core/database/index.ts";
import type { VerifiedRecords } from "./verifier.ts";

import { timers } from "../../conversations/index.ts";
import { conversationIdOf } from "../state/conversationIds.ts";
import { communityStates, controlRecords } from "../state/records.ts";

/** Saves verified records and the state that they lead to, and applies new channels, timers and deletions to the history. */
export async function saveRecords(
    tx: Transaction,
    history: History,
    { records, state }: VerifiedRecords,
): Promise<void> {
    const { channels, id } = state;
    tx.put(communityStates, state);
    for (const { id: channel, timer } of channels) {
        const conversationId = conversationIdOf(id, channel);
        history.ensureConversation(tx, conversationId);
        const [seconds = 0, clock = 0] = timer ?? [];
        if (clock > (tx.peek(timers, conversationId)?.clock ?? 0))
            tx.put(timers, { conversationId, seconds, clock });
    }
    for (const { privatePart, seq, signed } of records) {
        tx.put(controlRecords, { community: id, seq, signed });
        const { erased } = privatePart;
        if (erased && channels.some((each) => each.id === erased.channel))
            await history.retract(tx, {
                ...erased,
                conversationId: conversationIdOf(id, erased.channel),
            });
    }
}

/** Reads up to `limit` stored records that follow number `seq`. */
export async function storedRecordsAfter(
    db: Database,
    communityId: string,
    seq: number,
    limit: number,
): Promise<SignedRecord[]> {
    const stored = await db.list(controlRecords, {
        from: { position: seq },
        limit,
        scope: communityId,
    });
    return stored.map(({ signed }) => signed);
}

export async function isRecordStored(
    db: Database,
    { body }: SignedRecord,
): Promise<boolean> {
    const { community, seq } = decode(controlRecordSchema, body);
    const [stored] = await storedRecordsAfter(db, community, seq - 1, 1);
    return stored !== undefined && equalBytes(stored.body, body);
}
