import { Postgres } from "@ecmw/testkit/servers";

import { runCommand, succeeds } from "./lib/command.ts";
import { ensurePostgres } from "./lib/postgres.ts";

/** These of the client's tests drive the server's tables. The rest only send more messages or ask the chain. */
const CLIENT_TESTS = [
    "__tests__",
    ...[
        "absences",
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
        "ownerRules",
        "postFiles",
        "simulation",
    ].map((name) => `communities/__tests__/${name}`),
    "contacts",
    "conversations/__tests__/files",
    "core/sync",
    "core/transport",
    "devices/copy",
    "devices/pairing",
    ...["chat", "healing", "strangers", "unreliable"].map(
        (name) => `direct/__tests__/${name}`,
    ),
    "identity",
    "notifications/__tests__/listenOnly",
    "privacy",
    "wallet/__tests__/orders",
];
const SERVER_TESTS = [
    ...[
        "__tests__",
        "capacity",
        "cluster",
        "config",
        "database",
        "privacy",
        "relay",
    ].map((folder) => `apps/server/src/${folder}`),
    ...CLIENT_TESTS.map((folder) => `packages/client/src/${folder}`),
    "audit/__tests__/story",
    "audit/__tests__/planted",
    "audit/__tests__/writeOrder",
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
