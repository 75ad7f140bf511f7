import type { Kysely } from "kysely";

import { MINUTE } from "@ecmw/wire";

import type { Migration, MigrationTools } from "../database/migrate.ts";
import type { Nonces } from "../http/nonces.ts";

import { reads } from "../database/declaration.ts";

export interface ClaimTables {
    claims: { expires_minute: number; name: string };
}

export const claimDeclarations = {
    claims: {
        holds: "One thing that must happen only once although several server processes run. With SQLite there are none.",
        deleted:
            "A request's within 5 minutes, and a chore's when it is done or next due.",
        columns: {
            name: "A signed request's random number, so that it cannot be replayed, or the name of a chore. Nothing in it names the request or who made it.",
            expires_minute: reads.minute("When it is deleted."),
        },
    },
};

export const claimMigrations: Migration[] = [
    async ({ createTable }: MigrationTools): Promise<void> => {
        await createTable("claims")
            .addColumn("name", "text", (column) => column.primaryKey())
            .addColumn("expires_minute", "integer", (column) =>
                column.notNull(),
            )
            .execute();
    },
];

/** For a claim that lasts until it is released. */
export const NEVER = (2 ** 31 - 1) * MINUTE;

/** True for the first to claim the name, in any process. */
export async function claim(
    db: Kysely<ClaimTables>,
    name: string,
    until: number,
): Promise<boolean> {
    const { numInsertedOrUpdatedRows } = await db
        .insertInto("claims")
        .values({ expires_minute: Math.ceil(until / MINUTE), name })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
}

export async function dropExpiredClaims(
    db: Kysely<ClaimTables>,
    now: number,
): Promise<void> {
    await db
        .deleteFrom("claims")
        .where("expires_minute", "<=", Math.floor(now / MINUTE))
        .execute();
}

export async function isClaimed(
    db: Kysely<ClaimTables>,
    name: string,
): Promise<boolean> {
    const rows = await db
        .selectFrom("claims")
        .select("name")
        .where("name", "=", name)
        .execute();
    return rows.length > 0;
}

export async function release(
    db: Kysely<ClaimTables>,
    names: string[],
): Promise<void> {
    await db.deleteFrom("claims").where("name", "in", names).execute();
}

export function sharedNonces(db: Kysely<never>): Nonces {
    return {
        knownSince: 0,
        spend: (nonce, keepUntil) =>
            claim(db as unknown as Kysely<ClaimTables>, nonce, keepUntil),
    };
}
