import { CompiledQuery, type Dialect, Kysely, sql } from "kysely";

import { NewerFormatError, StorageFullError } from "../errors.ts";

const ROWS_PER_STATEMENT = 256;

export interface SealedRow {
    key: Uint8Array;
    value: Uint8Array;
}

export interface RecordRow extends SealedRow {
    collection: string;
    position: number;
    scope: Uint8Array;
}

export interface RowRange {
    /** Rows start after this place, in the direction of the listing. */
    from: undefined | { key: Uint8Array | undefined; position: number };
    limit: number;
    order: "asc" | "desc";
    scope: Uint8Array;
}

interface Tables {
    meta: { name: string; value: string };
    records: RecordRow;
}

/** The tables' history, by SQLite's user_version. A released step never changes. */
const MIGRATIONS = [
    [
        "create table meta (name text primary key, value text not null)",
        "create table records (key blob primary key, collection text not null, scope blob not null, position integer not null, value blob not null)",
        "create index records_in_order on records (scope, position, key)",
    ],
];

function chunks<Item>(items: Item[]): Item[][] {
    return Array.from(
        { length: Math.ceil(items.length / ROWS_PER_STATEMENT) },
        (_, index) =>
            items.slice(
                index * ROWS_PER_STATEMENT,
                (index + 1) * ROWS_PER_STATEMENT,
            ),
    );
}

/** Plain SQL, since the query builder makes several objects for each value, which is slow without a JIT. */
function upsertOf(rows: RecordRow[]): CompiledQuery {
    return CompiledQuery.raw(
        `insert into records (key, collection, scope, position, value)
        values ${rows.map(() => "(?, ?, ?, ?, ?)").join()}
        on conflict (key) do update set scope = excluded.scope, position = excluded.position, value = excluded.value`,
        rows.flatMap((row) => [
            row.key,
            row.collection,
            row.scope,
            row.position,
            row.value,
        ]),
    );
}

/** The device's SQLite file. It sees only sealed rows, so it can stay open while the app is locked. */
export class Storage {
    readonly #db: Kysely<Tables>;

    constructor(dialect: Dialect) {
        this.#db = new Kysely({ dialect });
    }

    close(): Promise<void> {
        return this.#db.destroy();
    }

    async deleteMeta(names: string[]): Promise<void> {
        await this.#transact((tx) =>
            tx.deleteFrom("meta").where("name", "in", names).execute(),
        );
    }

    async erase(): Promise<void> {
        await this.#transact(async (tx) => {
            await tx.deleteFrom("records").execute();
            await tx.deleteFrom("meta").execute();
        });
        await this.scrub();
    }

    async find(keys: Uint8Array[]): Promise<SealedRow[]> {
        const rows: SealedRow[] = [];
        for (const some of chunks(keys)) {
            rows.push(
                ...(await this.#db
                    .selectFrom("records")
                    .select(["key", "value"])
                    .where("key", "in", some)
                    .execute()),
            );
        }
        return rows;
    }

    list({ from, limit, order, scope }: RowRange): Promise<SealedRow[]> {
        let query = this.#db
            .selectFrom("records")
            .select(["key", "value"])
            .where("scope", "=", scope);
        const past = order === "asc" ? ">" : "<";
        if (from?.key)
            query = query.where(
                sql`(position, key)`,
                past,
                sql`(${from.position}, ${from.key})`,
            );
        else if (from) query = query.where("position", past, from.position);
        return query
            .orderBy("position", order)
            .orderBy("key", order)
            .limit(limit)
            .execute();
    }

    async open(): Promise<void> {
        const { rows } = await sql<{
            user_version: number;
        }>`pragma user_version`.execute(this.#db);
        const version = rows[0]?.user_version ?? 0;
        if (version > MIGRATIONS.length) throw new NewerFormatError();
        // A confirmation tells the server to delete its copy, so a commit must survive a power cut.
        for (const setting of [
            "journal_mode = WAL",
            "synchronous = FULL",
            "secure_delete = ON",
            // SQLite's own 2 MB. Some drivers are built with eight times that, which files passing through would fill.
            "cache_size = -2000",
        ]) {
            await sql.raw(`pragma ${setting}`).execute(this.#db);
        }
        if (version === MIGRATIONS.length) return;
        await this.#transact(async (tx) => {
            for (const statement of [
                ...MIGRATIONS.slice(version).flat(),
                `pragma user_version = ${MIGRATIONS.length}`,
            ]) {
                await sql.raw(statement).execute(tx);
            }
        });
    }

    async readMeta(name: string): Promise<string | undefined> {
        return (
            await this.#db
                .selectFrom("meta")
                .select("value")
                .where("name", "=", name)
                .executeTakeFirst()
        )?.value;
    }

    /** Empties the write-ahead log, the one place where deleted rows linger. */
    async scrub(): Promise<void> {
        await sql`pragma wal_checkpoint(truncate)`.execute(this.#db);
    }

    async write(rows: RecordRow[], deletedKeys: Uint8Array[]): Promise<void> {
        await this.#transact(async (tx) => {
            for (const some of chunks(deletedKeys))
                await tx
                    .deleteFrom("records")
                    .where("key", "in", some)
                    .execute();
            for (const some of chunks(rows))
                await tx.executeQuery(upsertOf(some));
        });
    }

    async writeMeta(name: string, value: string): Promise<void> {
        await this.#transact((tx) =>
            tx.replaceInto("meta").values({ name, value }).execute(),
        );
    }

    async #transact(
        work: (tx: Kysely<Tables>) => Promise<unknown>,
    ): Promise<void> {
        try {
            await this.#db.connection().execute(async (tx) => {
                await sql`begin`.execute(tx);
                try {
                    await work(tx);
                    await sql`commit`.execute(tx);
                } catch (error) {
                    // On a full disk SQLite may have rolled back already. Kysely's own transaction would report that instead of the cause.
                    await sql`rollback`.execute(tx).catch(() => undefined);
                    throw error;
                }
            });
        } catch (error) {
            // The drivers share no error code, only SQLite's message.
            throw String(error).includes("disk is full")
                ? new StorageFullError()
                : error;
        }
    }
}
