const NETWORK_LIBRARIES = [
    "axios",
    "ws",
    "undici",
    "node:http",
    "node:https",
    "node:net",
];
const NETWORK_GLOBALS = ["fetch", "WebSocket", "XMLHttpRequest", "EventSource"];
const NO_NETWORK = "Only the client's transport may use the network.";

/**
 * @param {string} folder
 * @param {string[]} mayImport workspace packages that the folder may import
 * @param {{ network?: boolean }} [options]
 */
function layer(folder, mayImport, { network = false } = {}) {
    const otherPackages = {
        message:
            "Imports run one way: mobile → store → client → crypto, wire; server → crypto, wire.",
        regex: `^@ecmw/(?!(${mayImport.join("|")})(/|$))`,
    };
    /** @param {string[]} names */
    const banned = (names) =>
        network ? [] : names.map((name) => ({ message: NO_NETWORK, name }));
    return {
        files: [`${folder}/**/*.{ts,tsx}`],
        ignores: ["**/__tests__/**"],
        rules: {
            "no-restricted-globals": [
                "error",
                { globals: banned(NETWORK_GLOBALS) },
            ],
            "no-restricted-imports": [
                "error",
                { paths: banned(NETWORK_LIBRARIES), patterns: [otherPackages] },
            ],
        },
    };
}

export const layerRules = [
    layer("apps/mobile/src", ["store"]),
    layer("packages/store/src", ["client"]),
    layer("packages/client/src", ["crypto", "wire"]),
    layer("packages/client/src/core/transport", ["crypto", "wire"], {
        network: true,
    }),
    layer("packages/crypto/src", []),
    layer("packages/wire/src", []),
    layer("apps/server/src", ["crypto", "wire"], { network: true }),
];
