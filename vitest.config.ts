import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        hookTimeout: 60_000,
        include: [
            "{packages/*,apps/server}/src/**/__tests__/**/*.test.ts",
            "{audit,bench,fixtures,scripts}/**/__tests__/**/*.test.ts",
        ],
        maxWorkers: "100%",
        setupFiles: ["packages/testkit/src/seedEachTest.ts"],
        testTimeout: 60_000,
    },
});
