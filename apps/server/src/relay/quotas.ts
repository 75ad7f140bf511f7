import type { Kysely } from "kysely";

import { toHex } from "@ecmw/crypto";

import type { MailboxRow, RelayStatements } from "./statements.ts";
import type { LaneNumber, RelayTables } from "./tables.ts";

const MEGABYTE = 1024 * 1024;
/** By lane number. Each lane has its own quota, so strangers cannot crowd out contacts. */
export const LANES = [
    { column: "contact_bytes", quota: 64 * MEGABYTE },
    { column: "stranger_bytes", quota: 2 * MEGABYTE },
    { column: "handshake_bytes", quota: MEGABYTE },
] as const;

/** What a row costs beside its ciphertext, so that empty envelopes are not free. */
const ROW_BYTES = 100;
/** The largest value of an "integer" column. */
const LAST_SEQ = 2 ** 31 - 1;

const UNUSED = {
    contact_bytes: 0,
    handshake_bytes: 0,
    stranger_bytes: 0,
};

/** The quotas of the mailboxes that one transaction changes. The transaction must hold their keys. */
export class MailboxQuotas {
    readonly #mailboxes: Map<string, { loaded: MailboxRow; now: MailboxRow }>;

    private constructor(rows: MailboxRow[]) {
        this.#mailboxes = new Map(
            rows.map((loaded) => [
                toHex(loaded.mailbox),
                { loaded, now: { ...loaded } },
            ]),
        );
    }

    /** Two statements, since SQLite would read the whole of a view on the right of a left join. */
    static async read(
        tx: Kysely<RelayTables>,
        statements: RelayStatements,
        mailboxes: Uint8Array[],
    ): Promise<MailboxQuotas> {
        const inUse = await statements.readUse(tx, mailboxes);
        const uses = new Map(inUse.map((use) => [toHex(use.mailbox), use]));
        const devices = await statements.readDevices(tx, mailboxes);
        return new MailboxQuotas(
            devices.map((device) => ({
                ...device,
                ...(uses.get(toHex(device.mailbox)) ?? UNUSED),
            })),
        );
    }

    /** Returns the envelope's sequence number, or null if its lane is full. */
    charge(
        mailbox: MailboxRow,
        lane: LaneNumber,
        bytes: number,
    ): null | number {
        const { column, quota } = LANES[lane];
        const used = mailbox[column] + bytes + ROW_BYTES;
        if (used > quota || mailbox.next_seq > LAST_SEQ) return null;
        mailbox[column] = used;
        return mailbox.next_seq++;
    }

    find(mailboxId: string): MailboxRow | undefined {
        return this.#mailboxes.get(mailboxId)?.now;
    }

    refund(mailboxId: string, lane: LaneNumber, bytes: number): void {
        const mailbox = this.find(mailboxId);
        if (mailbox) mailbox[LANES[lane].column] -= bytes + ROW_BYTES;
    }

    /** An empty mailbox keeps no row, so nothing shows that it was ever used. */
    async save(
        tx: Kysely<RelayTables>,
        statements: RelayStatements,
    ): Promise<void> {
        const changed = [...this.#mailboxes.values()]
            .filter(({ loaded, now }) =>
                LANES.some(({ column }) => now[column] !== loaded[column]),
            )
            .map(({ now }) => now);
        const { empty = [], inUse = [] } = Object.groupBy(changed, (use) =>
            LANES.some(({ column }) => use[column] > 0) ? "inUse" : "empty",
        );
        await statements.markUseStale(tx, changed);
        await statements.deleteUse(tx, empty);
        await statements.saveUse(tx, inUse);
    }
}
