import { type Kysely, sql } from "kysely";

import { toHex } from "@ecmw/crypto";

import type { MailboxUseRow, RelayTables } from "./tables.ts";

const MEGABYTE = 1024 * 1024;
/** The lanes fill apart, so strangers cannot crowd out contacts. A lane's number is its place here. */
export const LANES = [
    { column: "contact_bytes", quota: 64 * MEGABYTE },
    { column: "stranger_bytes", quota: 2 * MEGABYTE },
    { column: "handshake_bytes", quota: MEGABYTE },
] as const;
export const Lane = { contact: 0, stranger: 1, handshake: 2 } as const;
export type LaneNumber = (typeof Lane)[keyof typeof Lane];

/** What a row costs beside its ciphertext, so that empty envelopes are not free. */
const ROW_BYTES = 100;
/** The largest value of an "integer" column. */
const LAST_SEQ = 2 ** 31 - 1;

export interface Mailbox {
    listVersion: number;
    nextSeq: number;
    passHash: Uint8Array;
    use: MailboxUseRow;
}

/** The quotas of the mailboxes that one transaction changes. The transaction must hold their keys. */
export class Ledger {
    readonly #changed = new Set<MailboxUseRow>();
    readonly #mailboxes: Map<string, Mailbox>;

    private constructor(mailboxes: Map<string, Mailbox>) {
        this.#mailboxes = mailboxes;
    }

    static async load(
        tx: Kysely<RelayTables>,
        mailboxes: Uint8Array[],
    ): Promise<Ledger> {
        const rows = await tx
            .selectFrom("devices")
            .innerJoin("accounts", "accounts.account", "devices.account")
            .leftJoin("mailbox_use", "mailbox_use.mailbox", "devices.mailbox")
            .select([
                "devices.mailbox",
                "list_version",
                "pass_hash",
                "contact_bytes",
                "stranger_bytes",
                "handshake_bytes",
                sql<
                    null | number
                >`(select max(seq) from envelopes where mailbox = devices.mailbox)`.as(
                    "last_seq",
                ),
            ])
            .where("devices.mailbox", "in", mailboxes)
            .execute();
        return new Ledger(
            new Map(
                rows.map((row) => [
                    toHex(row.mailbox),
                    {
                        listVersion: row.list_version,
                        nextSeq: (row.last_seq ?? -1) + 1,
                        passHash: row.pass_hash,
                        use: {
                            mailbox: row.mailbox,
                            contact_bytes: row.contact_bytes ?? 0,
                            stranger_bytes: row.stranger_bytes ?? 0,
                            handshake_bytes: row.handshake_bytes ?? 0,
                        },
                    },
                ]),
            ),
        );
    }

    /** Gives the envelope's place, or null if its lane is full. */
    charge(mailbox: Mailbox, lane: LaneNumber, bytes: number): null | number {
        const { column, quota } = LANES[lane];
        const used = mailbox.use[column] + bytes + ROW_BYTES;
        if (used > quota || mailbox.nextSeq > LAST_SEQ) return null;
        mailbox.use[column] = used;
        this.#changed.add(mailbox.use);
        return mailbox.nextSeq++;
    }

    find(mailboxId: string): Mailbox | undefined {
        return this.#mailboxes.get(mailboxId);
    }

    refund(mailboxId: string, lane: LaneNumber, bytes: number): void {
        const use = this.find(mailboxId)?.use;
        if (!use) return;
        use[LANES[lane].column] -= bytes + ROW_BYTES;
        this.#changed.add(use);
    }

    /** An empty mailbox keeps no row, so nothing shows that it was ever used. */
    async save(tx: Kysely<RelayTables>): Promise<void> {
        const { empty, inUse } = Object.groupBy(this.#changed, (use) =>
            LANES.some(({ column }) => use[column] > 0) ? "inUse" : "empty",
        );
        if (empty) {
            await tx
                .deleteFrom("mailbox_use")
                .where(
                    "mailbox",
                    "in",
                    empty.map(({ mailbox }) => mailbox),
                )
                .execute();
        }
        if (inUse) {
            await tx
                .insertInto("mailbox_use")
                .values(inUse)
                .onConflict((conflict) =>
                    conflict.column("mailbox").doUpdateSet((old) => ({
                        contact_bytes: old.ref("excluded.contact_bytes"),
                        stranger_bytes: old.ref("excluded.stranger_bytes"),
                        handshake_bytes: old.ref("excluded.handshake_bytes"),
                    })),
                )
                .execute();
        }
    }
}
