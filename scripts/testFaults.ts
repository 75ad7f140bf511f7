import { parseArgs } from "node:util";

import { runCommand, SetupError, succeeds } from "./lib/command.ts";
import { ensurePostgres } from "./lib/postgres.ts";

await runCommand(async () => {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: {
            seed: { default: "1", type: "string" },
            short: { default: false, type: "boolean" },
        },
    });
    if (!/^\d{1,9}$/.test(values.seed))
        throw new SetupError("The seed is a whole number of up to 9 digits.");
    await ensurePostgres();
    const passed = await succeeds(
        "vitest",
        ["run", "--config", "faults/vitest.config.ts", ...positionals],
        {
            env: {
                ...process.env,
                FAULTS_SEED: values.seed,
                FAULTS_SIZE: values.short ? "short" : "full",
            },
        },
    );
    process.exitCode = passed ? 0 : 1;
});
