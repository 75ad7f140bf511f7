import type { Kysely } from "kysely";

import { z } from "zod";

import { HOUR, MINUTE } from "@ecmw/wire";

import { wipeLog } from "../database/postgresLog.ts";
import {
    type Layout,
    Part,
    readLayouts,
} from "../database/settling/layouts.ts";
import { defineDomain, type ServerContext } from "../domain.ts";
import { logFault } from "../log.ts";
import {
    claim,
    claimDeclarations,
    claimMigrations,
    type ClaimTables,
    dropExpiredClaims,
    isClaimed,
} from "./claims.ts";
import { postgresRound } from "./postgresRound.ts";
import { rewriteTable, storedTables } from "./rewrite.ts";
import { ROUND } from "./rounds.ts";
import { sqliteRound } from "./sqliteRound.ts";

/** PostgreSQL keeps its latest 256 kB of notices in a file. Over twice that pushes the real ones out. */
const FILLER = { bytes: 5800, notices: 80 };

interface Options {
    rewriteHours?: number;
}

/** Each is done once a period, by whichever process comes first. */
function startSharedChores(
    {
        cluster,
        db,
        declared,
        now,
        options,
        repeat,
    }: ServerContext<ClaimTables, Options>,
    layouts: Layout[],
): void {
    const rewriteMs = (options.rewriteHours ?? 24) * HOUR;
    const fill = cluster.topic("filler", z.unknown(), () => undefined);
    const tableNames = Object.keys(declared).flatMap((name) => [
        name,
        Part.settled + name,
    ]);

    /** Whether it was due. A chore that fails is tried again at the next look, and holds up no other. */
    async function oncePer(
        periodMs: number,
        chore: string,
        work: () => Promise<void>,
    ): Promise<boolean> {
        const period = Math.floor(now() / periodMs);
        const name = `${chore} ${period}`;
        if (await isClaimed(db, name)) return false;
        try {
            await work();
            await claim(db, name, (period + 1) * periodMs);
        } catch (error) {
            logFault(chore, error);
        }
        return true;
    }

    async function wipeTraces(): Promise<void> {
        for (let sent = 0; sent < FILLER.notices; sent++)
            await fill(new Uint8Array(FILLER.bytes));
        await wipeLog(db);
    }

    repeat(MINUTE, () => dropExpiredClaims(db, now()));
    repeat(MINUTE, () =>
        cluster.unlessRunning("chores", async () => {
            const wasDue = await oncePer(ROUND, "settle", () =>
                postgresRound({ cluster, db, wipeTraces }, layouts),
            );
            if (!wasDue) return;
            for (const table of await storedTables(db, tableNames))
                await oncePer(rewriteMs, `rewrite ${table.name}`, () =>
                    rewriteTable(db, table),
                );
            await oncePer(rewriteMs, "overwrite log", wipeTraces);
        }),
    );
}

/** The chores that keep deleted rows, and the order of writes, out of the database's files. */
export const cluster = defineDomain<ClaimTables, Options>({
    name: "cluster",
    migrations: claimMigrations,
    tables: claimDeclarations,
    async start(context) {
        const { engine, repeat } = context;
        const db = context.db as unknown as Kysely<never>;
        const layouts = await readLayouts(db, engine);
        if (engine === "sqlite")
            repeat(ROUND, () =>
                sqliteRound({ cluster: context.cluster, db }, layouts),
            );
        else startSharedChores(context, layouts);
    },
});
