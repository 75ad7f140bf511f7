import { defineConfig } from "@playwright/test";

export default defineConfig({
    expect: { timeout: 15_000 },
    forbidOnly: true,
    fullyParallel: true,
    globalSetup: "./e2e/support/globalSetup.ts",
    reporter: "list",
    testDir: "e2e",
    testMatch: "*.spec.ts",
    timeout: 300_000,
    use: { actionTimeout: 30_000 },
    workers: 3,
});
