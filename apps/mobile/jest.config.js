/** Packages that ship ES modules, Flow or TypeScript, which Jest cannot run as they are. */
const TRANSFORMED = [
    "\\.pnpm",
    "@?react-native",
    "@?expo",
    "@noble",
    "@react-navigation",
    "@reduxjs",
    "@scure",
    "@shopify",
    "immer",
    "kysely",
    "qr/",
    "react-redux",
    "standard-navigation",
];

module.exports = {
    projects: ["ios", "android"].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.ts"],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
    })),
    testTimeout: 60_000,
};
