import { runCommand, succeeds } from "./lib/command.ts";

const CHAIN_TESTS = [
    "apps/server/src/chain",
    "packages/client/src/browser",
    "packages/client/src/wallet",
];

await runCommand(async () => {
    const asked = process.argv.slice(2);
    const passed = await succeeds(
        "vitest",
        ["run", ...(asked.length > 0 ? asked : CHAIN_TESTS)],
        {
            env: { ...process.env, TEST_EVM: "hardhat" },
        },
    );
    process.exitCode = passed ? 0 : 1;
});
