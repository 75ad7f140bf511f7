import { type CompiledQuery, type Kysely, type RawBuilder, sql } from "kysely";

import type {
    EnvelopeRow,
    LaneNumber,
    MailboxUseRow,
    RelayTables,
} from "./tables.ts";

const ROWS_PER_STATEMENT = 128;

/** The id guards against a sequence number that was given out again. */
export type EnvelopeRef = Pick<EnvelopeRow, "id" | "mailbox" | "seq">;

export interface DeletedEnvelope {
    bytes: number;
    lane: LaneNumber;
    mailbox: Uint8Array;
}

export interface DeviceRow {
    list_version: number;
    mailbox: Uint8Array;
    next_seq: number;
    pass_hash: Uint8Array;
}

type RowStatement<Row, Result> = (
    tx: Kysely<RelayTables>,
    rows: Row[],
) => Promise<Result[]>;

export const RETURNING_DELETED = sql`returning mailbox, lane, length(ciphertext) as bytes`;

export function* chunksOf<Item>(items: Item[]): Generator<Item[]> {
    for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT)
        yield items.slice(start, start + ROWS_PER_STATEMENT);
}

/**
 * A statement that is compiled once for each number of rows, since building it costs as much as running it.
 * Its parameters must be exactly the rows' values, in order.
 */
function overRows<Row, Result>(
    valuesOf: (row: Row) => unknown[],
    write: (rows: unknown[][]) => RawBuilder<Result>,
): RowStatement<Row, Result> {
    const byCount: CompiledQuery<Result>[] = [];
    return async (tx, rows) => {
        const results: Result[] = [];
        for (const some of chunksOf(rows.map(valuesOf))) {
            const query = (byCount[some.length] ??= write(some).compile(tx));
            const parameters = new Array<unknown>().concat(...some);
            const result = await tx.executeQuery<Result>({
                ...query,
                parameters,
            });
            results.push(...result.rows);
        }
        return results;
    };
}

const tuples = (rows: unknown[][]): RawBuilder<unknown> =>
    sql.join(rows.map((row) => sql`(${sql.join(row)})`));

const deleterFrom = (
    table: string,
): RowStatement<EnvelopeRef, DeletedEnvelope> =>
    overRows(
        ({ id, mailbox, seq }) => [mailbox, seq, id],
        (rows) => {
            const places = rows.map(
                ([mailbox, seq, id]) =>
                    sql`(mailbox = ${mailbox} and seq = ${seq} and id = ${id})`,
            );
            return sql`delete from ${sql.id(table)} where ${sql.join(places, sql` or `)} ${RETURNING_DELETED}`;
        },
    );

/**
 * What every commit of the relay runs. One instance serves one database. Most write straight to the fresh
 * tables, since the views' triggers would cost as much again.
 */
export class RelayStatements {
    readonly deleteEnvelopes = deleterFrom("envelopes");
    readonly deleteFreshEnvelopes = deleterFrom("fresh_envelopes");

    readonly deleteUse = overRows<MailboxUseRow, never>(
        ({ mailbox }) => [mailbox],
        (rows) =>
            sql`delete from fresh_mailbox_use where mailbox in (${tuples(rows)})`,
    );

    readonly insertEnvelopes = overRows<EnvelopeRow, never>(
        (row) => [
            row.mailbox,
            row.seq,
            row.id,
            row.kind,
            row.lane,
            row.from_key,
            row.ciphertext,
            row.expires_day,
        ],
        (rows) => sql`
            insert into fresh_envelopes (mailbox, seq, id, kind, lane, from_key, ciphertext, expires_day)
            values ${tuples(rows)}`,
    );

    readonly markUseStale = overRows<MailboxUseRow, never>(
        ({ mailbox }) => [mailbox],
        (rows) => sql`
            insert into stale_mailbox_use
            select mailbox from settled_mailbox_use where mailbox in (${tuples(rows)})
            on conflict do nothing`,
    );

    readonly readDevices = overRows<Uint8Array, DeviceRow>(
        (mailbox) => [mailbox],
        (rows) => sql`
            select devices.mailbox, list_version, pass_hash,
                coalesce((select seq from envelopes where mailbox = devices.mailbox order by seq desc limit 1), -1)
                    + cast(1 as bigint) as next_seq
            from devices join accounts on accounts.account = devices.account
            where devices.mailbox in (${tuples(rows)})`,
    );

    readonly readUse = overRows<Uint8Array, MailboxUseRow>(
        (mailbox) => [mailbox],
        (rows) =>
            sql`select * from mailbox_use where mailbox in (${tuples(rows)})`,
    );

    readonly saveUse = overRows<MailboxUseRow, never>(
        (use) => [
            use.mailbox,
            use.contact_bytes,
            use.stranger_bytes,
            use.handshake_bytes,
        ],
        (rows) => sql`
            insert into fresh_mailbox_use (mailbox, contact_bytes, stranger_bytes, handshake_bytes)
            values ${tuples(rows)}
            on conflict (mailbox) do update set
                contact_bytes = excluded.contact_bytes,
                stranger_bytes = excluded.stranger_bytes,
                handshake_bytes = excluded.handshake_bytes`,
    );
}
