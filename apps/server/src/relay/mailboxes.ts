import { type Kysely, type RawBuilder, sql } from "kysely";

import { equalBytes, passHash, toHex } from "@ecmw/crypto";
import {
    envelopeKinds,
    type RefuseFrame,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { EnvelopeRow, RelayTables } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { Lane, type LaneNumber, Ledger } from "./ledger.ts";

type Db = Kysely<RelayTables>;

const ROWS_PER_STATEMENT = 128;

/** The id guards against a place that was given out again. */
export type Place = Pick<EnvelopeRow, "id" | "mailbox" | "seq">;
export type Outcome =
    { refused: RefuseFrame["code"] } | { stored: EnvelopeRow };

/** One transaction's changes. */
export interface Batch {
    expiresDay: number;
    /** Every mailbox that it touches. */
    mailboxes: Uint8Array[];
    removals: Place[];
    sends: { frame: SendFrame; mailboxId: string }[];
}

export interface Applied {
    outcomes: Outcome[];
    /** How many envelopes were deleted, by mailbox. */
    removed: Map<string, number>;
}

interface Deleted {
    bytes: number;
    lane: LaneNumber;
    mailbox: Uint8Array;
}

export function* chunksOf<Item>(items: Item[]): Generator<Item[]> {
    for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
        yield items.slice(start, start + ROWS_PER_STATEMENT);
}

function deleteWhere(
    tx: Db,
    condition: RawBuilder<boolean>,
): Promise<Deleted[]> {
    return tx
        .deleteFrom("envelopes")
        .where(condition)
        .returning([
            "mailbox",
            "lane",
            sql<number>`length(ciphertext)`.as("bytes"),
        ])
        .execute();
}

function admit(
    ledger: Ledger,
    { frame, mailboxId }: Batch["sends"][number],
    expiresDay: number,
): Outcome {
    const { ciphertext, fromKey, id, kind, listVersion, pass, toHash } = frame;
    const mailbox = ledger.find(mailboxId);
    if (!mailbox || listVersion < mailbox.listVersion)
        return { refused: "stale_devices" };
    const isContact =
        pass !== null &&
        equalBytes(passHash(primitives, pass), mailbox.passHash);
    const lane = isContact
        ? Lane.contact
        : kind === "handshake"
          ? Lane.handshake
          : Lane.stranger;
    const seq = ledger.charge(mailbox, lane, ciphertext.length);
    if (seq === null) return { refused: "mailbox_full" };
    return {
        stored: {
            mailbox: toHash,
            seq,
            id,
            kind: envelopeKinds.indexOf(kind),
            lane,
            from_key: fromKey,
            ciphertext,
            expires_day: expiresDay,
        },
    };
}

/** Deletes first, so that a mailbox that empties counts from the start again. */
export async function applyBatch(
    tx: Db,
    { expiresDay, mailboxes, removals, sends }: Batch,
): Promise<Applied> {
    const deleted: Deleted[] = [];
    for (const places of chunksOf(removals)) {
        const each = places.map(
            ({ id, mailbox, seq }) =>
                sql`(mailbox = ${mailbox} and seq = ${seq} and id = ${id})`,
        );
        deleted.push(
            ...(await deleteWhere(tx, sql`${sql.join(each, sql` or `)}`)),
        );
    }
    const ledger = await Ledger.load(tx, mailboxes);
    const removed = new Map<string, number>();
    for (const { bytes, lane, mailbox } of deleted) {
        const mailboxId = toHex(mailbox);
        ledger.refund(mailboxId, lane, bytes);
        removed.set(mailboxId, (removed.get(mailboxId) ?? 0) + 1);
    }
    const outcomes = sends.map((send) => admit(ledger, send, expiresDay));
    const stored = outcomes.flatMap((outcome) =>
        "stored" in outcome ? [outcome.stored] : [],
    );
    for (const rows of chunksOf(stored))
        await tx.insertInto("envelopes").values(rows).execute();
    await ledger.save(tx);
    return { outcomes, removed };
}

export async function deleteExpired(
    tx: Db,
    mailbox: Uint8Array,
    today: number,
): Promise<void> {
    const deleted = await deleteWhere(
        tx,
        sql`mailbox = ${mailbox} and expires_day < ${today}`,
    );
    const ledger = await Ledger.load(tx, [mailbox]);
    const mailboxId = toHex(mailbox);
    for (const { bytes, lane } of deleted)
        ledger.refund(mailboxId, lane, bytes);
    await ledger.save(tx);
}

/** The oldest envelope is a mailbox's first, so this reads one row of each. */
export async function mailboxesWithExpiredMail(
    db: Db,
    today: number,
): Promise<Uint8Array[]> {
    const rows = await db
        .selectFrom("mailbox_use")
        .select("mailbox")
        .where(
            sql`(select expires_day from envelopes where mailbox = mailbox_use.mailbox order by seq limit 1)`,
            "<",
            today,
        )
        .execute();
    return rows.map(({ mailbox }) => mailbox);
}

export function readMail(
    db: Db,
    mailbox: Uint8Array,
    afterSeq: number,
    limit: number,
): Promise<EnvelopeRow[]> {
    return db
        .selectFrom("envelopes")
        .selectAll()
        .where("mailbox", "=", mailbox)
        .where("seq", ">", afterSeq)
        .orderBy("seq")
        .limit(limit)
        .execute();
}
