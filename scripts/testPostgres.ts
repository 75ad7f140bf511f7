import { createMigratedTemplate, Postgres } from "@ecmw/testkit/servers";

import { runCommand, succeeds } from "./lib/command.ts";
import { ensurePostgres } from "./lib/postgres.ts";

/** Between them, these of the client's tests run the server's SQL. The rest send more of the same, or ask the chain. */
const CLIENT_TESTS = [
    ...[
        "approval.test",
        "backup",
        "churn",
        "deletion",
        "firstDay",
        "hiding",
        "invites",
        "lostActs",
        "membership",
        "moderators",
        "postFiles",
        "simulation",
    ].map((name) => `communities/__tests__/${name}`),
    "conversations/__tests__/files",
    "core/sync",
    "devices/copy/__tests__/offers",
    "devices/pairing",
    "direct/__tests__/unreliable",
    "identity",
    "notifications/__tests__/listenOnly",
    "privacy/__tests__/formerMembers",
    "privacy/__tests__/privacy",
    "wallet/__tests__/orders",
];
const SERVER_TESTS = [
    ...[
        "__tests__/fuzz",
        "__tests__/production",
        "__tests__/requestGuards",
        "blobs",
        "capacity",
        "cluster",
        "config",
        "database",
        "privacy",
        "relay",
    ].map((folder) => `apps/server/src/${folder}`),
    ...CLIENT_TESTS.map((folder) => `packages/client/src/${folder}`),
    "audit/__tests__/story",
    "audit/__tests__/writeOrder",
];

await runCommand(async () => {
    await ensurePostgres();
    // These tests cut no power, and each makes a database of its own.
    await using postgres = await Postgres.start({ fsync: "off" });
    await createMigratedTemplate(postgres.url);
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
