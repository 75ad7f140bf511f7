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
    type DeviceRow,
    type EnvelopeRef,
    type RelayStatements,
    RETURNING_DELETED,
} from "./statements.ts";
import { Lane } from "./tables.ts";

/** The largest value of an "integer" column. */
const LAST_SEQ = 2 ** 31 - 1;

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
    device: DeviceRow | undefined,
    quotas: MailboxQuotas,
    { frame, mailboxId }: RelayBatch["sends"][number],
    expiresDay: number,
): SendOutcome {
    const { ciphertext, fromKey, id, kind, listVersion, pass, toHash } = frame;
    if (!device || listVersion < device.list_version)
        return { refused: "stale_devices" };
    const isContact =
        pass !== null &&
        equalBytes(passHash(primitives, pass), device.pass_hash);
    const lane = isContact
        ? Lane.contact
        : kind === "handshake"
          ? Lane.handshake
          : Lane.stranger;
    if (
        device.next_seq > LAST_SEQ ||
        !quotas.charge(mailboxId, toHash, lane, ciphertext.length)
    )
        return { refused: "mailbox_full" };
    return {
        stored: {
            mailbox: toHash,
            seq: device.next_seq++,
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
    const quotas = new MailboxQuotas(await statements.readUse(tx, mailboxes));
    const removed = new Map<string, number>();
    for (const { bytes, lane, mailbox } of deleted) {
        const mailboxId = toHex(mailbox);
        quotas.refund(mailboxId, lane, bytes);
        removed.set(mailboxId, (removed.get(mailboxId) ?? 0) + 1);
    }
    const recipients = await statements.readDevices(
        tx,
        sends.map(({ frame }) => frame.toHash),
    );
    const devices = new Map(recipients.map((row) => [toHex(row.mailbox), row]));
    const outcomes = sends.map((send) =>
        admit(devices.get(send.mailboxId), quotas, send, expiresDay),
    );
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
    const quotas = new MailboxQuotas(await statements.readUse(tx, [mailbox]));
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
