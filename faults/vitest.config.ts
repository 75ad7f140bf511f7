import { defineConfig } from "vitest/config";

import { sized } from "./support/run.ts";

export default defineConfig({
    test: {
        disableConsoleIntercept: true,
        fileParallelism: false,
        hookTimeout: 120_000,
        include: ["faults/*.test.ts"],
        reporters: "verbose",
        testTimeout: sized({ full: 30, short: 6 }) * 60_000,
    },
});
