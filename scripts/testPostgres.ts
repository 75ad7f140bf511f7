import { Postgres } from "@ecmw/testkit/servers";

import { runCommand, succeeds } from "./lib/command.ts";
import { ensurePostgres } from "./lib/postgres.ts";

/** The client's tests are here because they drive the server's domains. */
const SERVER_TESTS = [
    "apps/server",
    "packages/client",
    "audit/__tests__/story",
    "audit/__tests__/planted",
];

await runCommand(async () => {
    await ensurePostgres();
    // These tests cut no power, and each makes a database of its own.
    await using postgres = await Postgres.start({ fsync: "off" });
    const asked = process.argv.slice(2);
    const passed = await succeeds(
        "vitest",
        ["run", ...(asked.length > 0 ? asked : SERVER_TESTS)],
        {
            env: { ...process.env, ECMW_TEST_POSTGRES: postgres.url },
        },
    );
    process.exitCode = passed ? 0 : 1;
});
