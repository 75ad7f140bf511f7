import { type Kysely, sql } from "kysely";
import { LRUCache } from "lru-cache";

import { equalBytes, passHash, toHex } from "@ecmw/crypto";
import {
    envelopeKinds,
    type RefuseFrame,
    type SendFrame,
} from "@ecmw/wire/relay";

import type { EnvelopeRow, RelayTables } from "./tables.ts";

import { primitives } from "../primitives.ts";

type Db = Kysely<RelayTables>;

const Lane = { contact: 0, stranger: 1, handshake: 2 } as const;
const MEGABYTE = 1024 * 1024;
/** Bytes for each lane. They fill apart, so strangers cannot crowd out contacts. */
const QUOTAS = [64 * MEGABYTE, 2 * MEGABYTE, MEGABYTE];
/** What a row costs beside its ciphertext, so that empty envelopes are not free. */
const ROW_BYTES = 100;
const ROWS_PER_INSERT = 256;

const rowCost = sql<number>`length(ciphertext) + ${sql.lit(ROW_BYTES)}`;

interface Tally {
    nextSeq: number;
    used: number[];
}

export interface Held {
    id: string;
    seq: number;
}

export type Outcome =
    { refused: RefuseFrame["code"] } | { stored: EnvelopeRow };

/** The stored mail and its quotas. Its caller makes one call at a time. */
export class Mailboxes {
    readonly #tallies = new LRUCache<string, Tally>({ max: 100_000 });

    /** After a failed transaction or a sweep, when the tallies may differ from the rows. */
    forgetTallies(): void {
        this.#tallies.clear();
    }

    read(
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

    /** Returns whether the mailbox is now empty. The id guards against a place that was given out again. */
    async remove(db: Db, mailbox: Uint8Array, held: Held[]): Promise<boolean> {
        const tally = await this.#tally(db, toHex(mailbox), mailbox);
        const removed = await db
            .deleteFrom("envelopes")
            .where("mailbox", "=", mailbox)
            .where(
                "seq",
                "in",
                held.map(({ seq }) => seq),
            )
            .where(
                "id",
                "in",
                held.map(({ id }) => id),
            )
            .returning(["lane", rowCost.as("cost")])
            .execute();
        for (const { cost, lane } of removed)
            tally.used[lane] = (tally.used[lane] ?? 0) - cost;
        const empty = tally.used.every((bytes) => bytes === 0);
        if (empty) tally.nextSeq = 0;
        return empty;
    }

    /** `lastRead` keeps a new place above what a connected reader has passed. */
    async store(
        db: Db,
        frames: SendFrame[],
        expiresDay: number,
        lastRead: (mailboxId: string) => number,
    ): Promise<Outcome[]> {
        const found = await db
            .selectFrom("devices")
            .innerJoin("accounts", "accounts.account", "devices.account")
            .select(["mailbox", "list_version", "pass_hash"])
            .where("mailbox", "in", [
                ...new Map(
                    frames.map(({ toHash }) => [toHex(toHash), toHash]),
                ).values(),
            ])
            .execute();
        const recipients = new Map(
            found.map((row) => [toHex(row.mailbox), row]),
        );
        const outcomes: Outcome[] = [];
        const rows: EnvelopeRow[] = [];
        for (const {
            ciphertext,
            fromKey,
            id,
            kind,
            listVersion,
            pass,
            toHash,
        } of frames) {
            const mailboxId = toHex(toHash);
            const recipient = recipients.get(mailboxId);
            if (!recipient || listVersion < recipient.list_version) {
                outcomes.push({ refused: "stale_devices" });
                continue;
            }
            const isContact =
                pass !== null &&
                equalBytes(passHash(primitives, pass), recipient.pass_hash);
            const lane = isContact
                ? Lane.contact
                : kind === "handshake"
                  ? Lane.handshake
                  : Lane.stranger;
            const tally = await this.#tally(db, mailboxId, toHash);
            const used =
                (tally.used[lane] ?? 0) + ciphertext.length + ROW_BYTES;
            if (used > (QUOTAS[lane] ?? 0)) {
                outcomes.push({ refused: "mailbox_full" });
                continue;
            }
            const seq = Math.max(tally.nextSeq, lastRead(mailboxId) + 1);
            tally.used[lane] = used;
            tally.nextSeq = seq + 1;
            const row = {
                mailbox: toHash,
                seq,
                id,
                kind: envelopeKinds.indexOf(kind),
                lane,
                from_key: fromKey,
                ciphertext,
                expires_day: expiresDay,
            };
            rows.push(row);
            outcomes.push({ stored: row });
        }
        for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
            await db
                .insertInto("envelopes")
                .values(rows.slice(start, start + ROWS_PER_INSERT))
                .execute();
        }
        return outcomes;
    }

    async #tally(
        db: Db,
        mailboxId: string,
        mailbox: Uint8Array,
    ): Promise<Tally> {
        const known = this.#tallies.get(mailboxId);
        if (known) return known;
        const lanes = await db
            .selectFrom("envelopes")
            .select(({ fn }) => [
                "lane",
                fn.sum<number>(rowCost).as("used"),
                fn.max("seq").as("last"),
            ])
            .where("mailbox", "=", mailbox)
            .groupBy("lane")
            .execute();
        const tally = {
            nextSeq: Math.max(-1, ...lanes.map(({ last }) => last)) + 1,
            used: QUOTAS.map(
                (_, lane) => lanes.find((row) => row.lane === lane)?.used ?? 0,
            ),
        };
        this.#tallies.set(mailboxId, tally);
        return tally;
    }
}
