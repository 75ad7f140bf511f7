/** @type {import("knip").KnipConfig} */
export default {
    // A package's index re-exports whole files, which would otherwise all count as used.
    includeEntryExports: true,
    include: ["exports", "files", "types"],
    workspaces: {
        ".": {
            entry: [
                "{audit/run,bench/*.bench,bench/docsPage,fixtures/write,scripts/*}.ts",
                "faults/{*.test,support/memoryProbe,support/phoneMain}.ts",
                "bench/phone/{app/main.ts,jitless.js}",
                "scripts/testSite/public/site.js",
                "e2e/browser/*Site.js",
                "dependency-cruiser.config.js",
            ],
            vitest: { config: ["{,faults/}vitest.config.ts"] },
        },
        "packages/devnet": {
            entry: ["contracts/compile.js", "src/hardhat/main.ts"],
        },
    },
};
