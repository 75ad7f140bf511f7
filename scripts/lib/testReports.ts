import { z } from "zod";

export interface Tally {
    failed: number;
    passed: number;
}

/** Jest and Vitest write the same JSON report. */
export const unitReport = z
    .object({
        numFailedTests: z.number(),
        numPassedTests: z.number(),
        testResults: z.array(
            z.object({
                assertionResults: z.array(z.unknown()),
                status: z.string(),
            }),
        ),
    })
    .transform((report): Tally => {
        const unloadable = report.testResults.filter(
            (file) =>
                file.status === "failed" && file.assertionResults.length === 0,
        );
        return {
            failed: report.numFailedTests + unloadable.length,
            passed: report.numPassedTests,
        };
    });

export const playwrightReport = z
    .object({
        stats: z.object({
            expected: z.number(),
            flaky: z.number(),
            unexpected: z.number(),
        }),
    })
    .transform(({ stats }): Tally => ({
        failed: stats.unexpected + stats.flaky,
        passed: stats.expected,
    }));

/** A runner that crashed, or failed outside any test, counts as one failure and never as none. */
export function tallyRun(succeeded: boolean, report: Tally | undefined): Tally {
    const { failed, passed } = report ?? { failed: 1, passed: 0 };
    return { failed: Math.max(failed, succeeded ? 0 : 1), passed };
}
