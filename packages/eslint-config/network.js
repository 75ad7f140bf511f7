const LIBRARIES = [
    "axios",
    "expo/fetch",
    "ws",
    "undici",
    "node:http",
    "node:https",
    "node:net",
];
const GLOBALS = ["fetch", "WebSocket", "XMLHttpRequest", "EventSource"];

/** @param {string[]} names */
const banned = (names) =>
    names.map((name) => ({
        message: "Only the client's transport may use the network.",
        name,
    }));

export const networkRules = {
    files: [
        "apps/mobile/src/**/*.{ts,tsx}",
        "packages/{store,client,crypto,wire}/src/**/*.ts",
    ],
    ignores: [
        "**/__tests__/**",
        "packages/client/src/core/transport/**",
        "apps/mobile/src/lib/platform/link.ts",
    ],
    rules: {
        "no-restricted-globals": ["error", { globals: banned(GLOBALS) }],
        "no-restricted-imports": ["error", { paths: banned(LIBRARIES) }],
    },
};
