import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        hookTimeout: 60_000,
        include: [
            "{packages/*,apps/server}/src/**/__tests__/**/*.test.ts",
            "{audit,bench,fixtures,scripts}/**/__tests__/**/*.test.ts",
        ],
        // Many tests move clocks under real requests, and a loaded machine can upset them.
        retry: process.env["CI"] ? 1 : 0,
        testTimeout: 60_000,
    },
});
