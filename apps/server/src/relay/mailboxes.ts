import { type Kysely, sql } from "kysely";

import { equalBytes, passHash, toHex } from "@ecmw/crypto";
import {
    envelopeKinds,
    type RefuseFrame,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { EnvelopeRow, RelayTables } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { MailboxQuotas } from "./quotas.ts";
import {
    type DeletedEnvelope,
    type EnvelopeRef,
    type RelayStatements,
    RETURNING_DELETED,
} from "./statements.ts";
import { Lane } from "./tables.ts";

type Db = Kysely<RelayTables>;

type SendOutcome = { refused: RefuseFrame["code"] } | { stored: EnvelopeRow };

/** One transaction's changes. */
export interface RelayBatch {
    expiresDay: number;
    /** Every mailbox that it touches. */
    mailboxes: Uint8Array[];
    removals: EnvelopeRef[];
    sends: { frame: SendFrame; mailboxId: string }[];
}

export interface AppliedBatch {
    outcomes: SendOutcome[];
    /** How many envelopes were deleted, by mailbox. */
    removed: Map<string, number>;
}

function admit(
    quotas: MailboxQuotas,
    { frame, mailboxId }: RelayBatch["sends"][number],
    expiresDay: number,
): SendOutcome {
    const { ciphertext, fromKey, id, kind, listVersion, pass, toHash } = frame;
    const mailbox = quotas.find(mailboxId);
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
    const seq = quotas.charge(mailbox, lane, ciphertext.length);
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
    statements: RelayStatements,
    { expiresDay, mailboxes, removals, sends }: RelayBatch,
): Promise<AppliedBatch> {
    const deleted = await statements.deleteFreshEnvelopes(tx, removals);
    if (deleted.length < removals.length)
        deleted.push(...(await statements.deleteEnvelopes(tx, removals)));
    const quotas = await MailboxQuotas.read(tx, statements, mailboxes);
    const removed = new Map<string, number>();
    for (const { bytes, lane, mailbox } of deleted) {
        const mailboxId = toHex(mailbox);
        quotas.refund(mailboxId, lane, bytes);
        removed.set(mailboxId, (removed.get(mailboxId) ?? 0) + 1);
    }
    const outcomes = sends.map((send) => admit(quotas, send, expiresDay));
    await statements.insertEnvelopes(
        tx,
        outcomes
            .filter((outcome) => "stored" in outcome)
            .map(({ stored }) => stored),
    );
    await quotas.save(tx, statements);
    return { outcomes, removed };
}

export async function deleteExpired(
    tx: Db,
    statements: RelayStatements,
    mailbox: Uint8Array,
    today: number,
): Promise<void> {
    const { rows: deleted } = await sql<DeletedEnvelope>`
        delete from envelopes where mailbox = ${mailbox} and expires_day < ${today}
        ${RETURNING_DELETED}`.execute(tx);
    const quotas = await MailboxQuotas.read(tx, statements, [mailbox]);
    const mailboxId = toHex(mailbox);
    for (const { bytes, lane } of deleted)
        quotas.refund(mailboxId, lane, bytes);
    await quotas.save(tx, statements);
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
            // SQLite reads the whole view to sort by a column that is not selected.
            sql`(select expires_day from envelopes where mailbox = mailbox_use.mailbox
                and seq = (select seq from envelopes where mailbox = mailbox_use.mailbox order by seq limit 1))`,
            "<",
            today,
        )
        .execute();
    return rows.map(({ mailbox }) => mailbox);
}

export async function readMail(
    db: Db,
    mailbox: Uint8Array,
    afterSeq: number,
    limit: number,
    { withCiphertext }: { withCiphertext: boolean },
): Promise<EnvelopeRow[]> {
    const rows = await db
        .selectFrom("envelopes")
        .select([
            "expires_day",
            "from_key",
            "id",
            "kind",
            "lane",
            "mailbox",
            "seq",
        ])
        .$if(withCiphertext, (query) => query.select("ciphertext"))
        .where("mailbox", "=", mailbox)
        .where("seq", ">", afterSeq)
        .orderBy("seq")
        .limit(limit)
        .execute();
    return rows.map((row) => ({ ciphertext: new Uint8Array(), ...row }));
}
