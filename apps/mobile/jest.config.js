/** Libraries that need Babel's preset, for Flow, codegen or the platform's name. */
const NATIVE = ["@?react-native", "@?expo"];

/** Libraries that are compiled already, mostly to ES modules. */
const PLAIN = [
    "@noble",
    "@react-navigation",
    "@reduxjs",
    "@scure",
    "@shopify",
    "immer",
    "kysely",
    "qr/",
    "react-error-boundary",
    "react-native-paper",
    "react-redux",
    "standard-navigation",
];

/** Sucrase only strips types and rewrites imports, many times faster than Babel. */
const FOR_SUCRASE = `/packages/\\w+/src/.*\\.ts$|/node_modules/(${PLAIN.join("|")}).*\\.m?js$`;

module.exports = {
    projects: ["ios", "android"].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.ts"],
        transform: { [FOR_SUCRASE]: "@sucrase/jest-plugin" },
        transformIgnorePatterns: [
            `/node_modules/(?!\\.pnpm|${[...NATIVE, ...PLAIN].join("|")})`,
        ],
    })),
    testTimeout: 60_000,
};
