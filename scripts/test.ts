import { existsSync, mkdtempDisposableSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ensureChromium } from "./lib/chromium.ts";
import { runCommand, SetupError, succeeds } from "./lib/command.ts";
import { playwrightReport, tallyRun, unitReport } from "./lib/testReports.ts";

const SUITES = {
    unit: {
        report: unitReport,
        run: (file: string) =>
            succeeds("vitest", [
                ...["run", "--reporter=default", "--reporter=json"],
                `--outputFile.json=${file}`,
            ]),
    },
    mobile: {
        report: unitReport,
        run: (file: string) =>
            succeeds("pnpm", [
                ...["-F", "@ecmw/mobile", "test"],
                ...["--json", `--outputFile=${file}`],
            ]),
    },
    e2e: {
        report: playwrightReport,
        run: (file: string) =>
            succeeds("playwright", ["test", "--reporter=list,json"], {
                env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
            }),
    },
};

await runCommand(async () => {
    const known = Object.keys(SUITES);
    const asked = process.argv.length > 2 ? process.argv.slice(2) : known;
    const unknown = asked.find((name) => !known.includes(name));
    if (unknown !== undefined) {
        throw new SetupError(
            `No suite is named "${unknown}". The suites are ${known.join(", ")}.`,
        );
    }
    if (asked.includes("e2e")) await ensureChromium();

    using reports = mkdtempDisposableSync(path.join(tmpdir(), "ecmw-reports-"));
    const total = { failed: 0, passed: 0 };
    for (const [name, suite] of Object.entries(SUITES)) {
        if (!asked.includes(name)) continue;
        console.log(`\nRunning the ${name} tests …`);
        const file = path.join(reports.path, `${name}.json`);
        const { failed, passed } = tallyRun(
            await suite.run(file),
            existsSync(file)
                ? suite.report.parse(JSON.parse(readFileSync(file, "utf8")))
                : undefined,
        );
        total.failed += failed;
        total.passed += passed;
    }
    console.log(`\n${total.passed} passed, ${total.failed} failed`);
    process.exitCode = total.failed > 0 ? 1 : 0;
});
