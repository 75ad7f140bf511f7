import type { Kysely } from "kysely";

import { toHex } from "@ecmw/crypto";

import type { RelayStatements } from "./statements.ts";
import type { LaneNumber, MailboxUseRow, RelayTables } from "./tables.ts";

const MEGABYTE = 1024 * 1024;
/** By lane number. Each lane has its own quota, so strangers cannot crowd out contacts. */
export const LANES = [
    { column: "contact_bytes", quota: 64 * MEGABYTE },
    { column: "stranger_bytes", quota: 2 * MEGABYTE },
    { column: "handshake_bytes", quota: MEGABYTE },
] as const;

/** What a row costs beside its ciphertext, so that empty envelopes are not free. */
const ROW_BYTES = 100;

/** The quotas of the mailboxes that one transaction changes. The transaction must hold their keys. */
export class MailboxQuotas {
    readonly #mailboxes: Map<
        string,
        { loaded?: MailboxUseRow; now: MailboxUseRow }
    >;

    constructor(rows: MailboxUseRow[]) {
        this.#mailboxes = new Map(
            rows.map((loaded) => [
                toHex(loaded.mailbox),
                { loaded, now: { ...loaded } },
            ]),
        );
    }

    /** False if its lane is full. */
    charge(
        mailboxId: string,
        mailbox: Uint8Array,
        lane: LaneNumber,
        bytes: number,
    ): boolean {
        const { column, quota } = LANES[lane];
        const use = this.#mailboxes.get(mailboxId) ?? {
            now: {
                contact_bytes: 0,
                handshake_bytes: 0,
                mailbox,
                stranger_bytes: 0,
            },
        };
        const used = use.now[column] + bytes + ROW_BYTES;
        if (used > quota) return false;
        use.now[column] = used;
        this.#mailboxes.set(mailboxId, use);
        return true;
    }

    refund(mailboxId: string, lane: LaneNumber, bytes: number): void {
        const use = this.#mailboxes.get(mailboxId);
        if (use) use.now[LANES[lane].column] -= bytes + ROW_BYTES;
    }

    /** An empty mailbox keeps no row, so nothing shows that it was ever used. */
    async save(
        tx: Kysely<RelayTables>,
        statements: RelayStatements,
    ): Promise<void> {
        const changed = [...this.#mailboxes.values()].filter(
            ({ loaded, now }) =>
                LANES.some(({ column }) => now[column] !== loaded?.[column]),
        );
        const { empty = [], inUse = [] } = Object.groupBy(
            changed.map(({ now }) => now),
            (use) =>
                LANES.some(({ column }) => use[column] > 0) ? "inUse" : "empty",
        );
        await statements.markUseStale(
            tx,
            changed.flatMap(({ loaded }) => loaded ?? []),
        );
        await statements.deleteUse(tx, empty);
        await statements.saveUse(tx, inUse);
    }
}
