import { type Kysely, sql } from "kysely";

import { equalBytes, passHash, toHex } from "@ecmw/crypto";
import {
    envelopeKinds,
    type RefuseFrame,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { EnvelopeRow, RelayTables } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { Lane, Ledger } from "./ledger.ts";
import {
    type Deleted,
    type Place,
    RETURNING_DELETED,
    type Statements,
} from "./statements.ts";

type Db = Kysely<RelayTables>;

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

function admit(
    ledger: Ledger,
    { frame, mailboxId }: Batch["sends"][number],
    expiresDay: number,
): Outcome {
    const { ciphertext, fromKey, id, kind, listVersion, pass, toHash } = frame;
    const mailbox = ledger.find(mailboxId);
    if (!mailbox || listVersion < mailbox.list_version)
        return { refused: "stale_devices" };
    const isContact =
        pass !== null &&
        equalBytes(passHash(primitives, pass), mailbox.pass_hash);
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
    statements: Statements,
    { expiresDay, mailboxes, removals, sends }: Batch,
): Promise<Applied> {
    const deleted = await statements.deleteEnvelopes(tx, removals);
    const ledger = new Ledger(await statements.readMailboxes(tx, mailboxes));
    const removed = new Map<string, number>();
    for (const { bytes, lane, mailbox } of deleted) {
        const mailboxId = toHex(mailbox);
        ledger.refund(mailboxId, lane, bytes);
        removed.set(mailboxId, (removed.get(mailboxId) ?? 0) + 1);
    }
    const outcomes = sends.map((send) => admit(ledger, send, expiresDay));
    await statements.insertEnvelopes(
        tx,
        outcomes
            .filter((outcome) => "stored" in outcome)
            .map(({ stored }) => stored),
    );
    await ledger.save(tx, statements);
    return { outcomes, removed };
}

export async function deleteExpired(
    tx: Db,
    statements: Statements,
    mailbox: Uint8Array,
    today: number,
): Promise<void> {
    const { rows: deleted } = await sql<Deleted>`
        delete from envelopes where mailbox = ${mailbox} and expires_day < ${today}
        ${RETURNING_DELETED}`.execute(tx);
    const ledger = new Ledger(await statements.readMailboxes(tx, [mailbox]));
    const mailboxId = toHex(mailbox);
    for (const { bytes, lane } of deleted)
        ledger.refund(mailboxId, lane, bytes);
    await ledger.save(tx, statements);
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
