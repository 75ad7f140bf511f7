import { Postgres } from "@ecmw/testkit/servers";

import { runCommand, succeeds } from "./lib/command.ts";
import { ensurePostgres } from "./lib/postgres.ts";

/** These of the client's tests drive the server's tables. Of the wallet's, only orders have any. */
const CLIENT_TESTS = [
    "__tests__",
    "communities",
    "contacts",
    "conversations",
    "core/sync",
    "core/transport",
    "devices",
    "direct",
    "identity",
    "privacy",
    "wallet/__tests__/order",
];
const SERVER_TESTS = [
    "apps/server",
    ...CLIENT_TESTS.map((folder) => `packages/client/src/${folder}`),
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
