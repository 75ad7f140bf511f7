// `npm test` runs these same files within its unit and e2e suites.
import { ensureChromium } from "../scripts/lib/chromium.ts";
import { runCommand, succeeds } from "../scripts/lib/command.ts";

await runCommand(async () => {
    await ensureChromium();
    const results = [
        await succeeds("vitest", [
            "run",
            "--reporter=verbose",
            "audit/__tests__",
        ]),
        await succeeds("playwright", ["test", "privacyAudit"]),
    ];
    process.exitCode = results.every(Boolean) ? 0 : 1;
});
