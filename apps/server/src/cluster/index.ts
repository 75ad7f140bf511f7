import { z } from "zod";

import { HOUR, MINUTE } from "@ecmw/wire";

import { defineDomain } from "../domain.ts";
import { logFault } from "../log.ts";
import {
    claim,
    claimDeclarations,
    claimMigrations,
    type ClaimTables,
    dropExpiredClaims,
    isClaimed,
} from "./claims.ts";
import { overwriteLog } from "./postgresLog.ts";
import { rewriteTable, storedTables } from "./rewrite.ts";

/** PostgreSQL keeps its latest 256 kB of notices in a file. Over twice that pushes the real ones out. */
const FILLER = { bytes: 5800, notices: 80 };

/** The chores of a shared database. Each is done once a period, by whichever process comes first. */
export const cluster = defineDomain<ClaimTables, { rewriteHours?: number }>({
    name: "cluster",
    migrations: claimMigrations,
    tables: claimDeclarations,
    start({ cluster: processes, db, declared, now, options, repeat }) {
        if (!processes.isShared) return;
        const periodMs = (options.rewriteHours ?? 24) * HOUR;
        const fill = processes.topic("filler", z.unknown(), () => undefined);

        /** A chore that fails is tried again at the next look, and holds up no other. */
        async function oncePerPeriod(
            chore: string,
            work: () => Promise<void>,
        ): Promise<void> {
            const period = Math.floor(now() / periodMs);
            const name = `${chore} ${period}`;
            if (await isClaimed(db, name)) return;
            try {
                await work();
                await claim(db, name, (period + 1) * periodMs);
            } catch (error) {
                logFault(chore, error);
            }
        }

        repeat(MINUTE, () => dropExpiredClaims(db, now()));
        repeat(10 * MINUTE, () =>
            processes.withMutex("rewrite", async () => {
                for (const table of await storedTables(
                    db,
                    Object.keys(declared),
                ))
                    await oncePerPeriod(`rewrite ${table.name}`, () =>
                        rewriteTable(db, table),
                    );
                await oncePerPeriod("flush notices", async () => {
                    for (let sent = 0; sent < FILLER.notices; sent++)
                        await fill(new Uint8Array(FILLER.bytes));
                });
                await oncePerPeriod("overwrite log", () => overwriteLog(db));
            }),
        );
    },
});
