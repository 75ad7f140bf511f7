// Which way imports run, type imports included. docs/architecture.md says what each layer is for.

/** In each list, an entry may import only from the lines above its own. A file has its extension. */
const LAYERS = {
    "packages/client/src": [
        ["core"],
        ["identity"],
        ["conversations"],
        ["contacts", "settings"],
        ["direct"],
        ["communities"],
        ["groups"],
        ["notifications", "wallet"],
        ["browser"],
        ["devices", "privacy"],
        ["wiring"],
        ["account.ts"],
        ["client.ts"],
        ["index.ts"],
    ],
    "packages/client/src/core": [
        ["errors.ts", "platform.ts", "walletSigner.ts"],
        ["digits.ts", "names.ts", "serverUrl.ts", "tasks"],
        ["database", "transport", "vault"],
        ["push", "sync"],
    ],
    "packages/client/src/communities": [
        ["api", "formats"],
        ["state"],
        ["transport", "writes"],
        ["controlLog"],
        ["invites", "members"],
        ["acts"],
        ["moderation", "posts", "reports"],
        ["eraser.ts", "presenter.ts", "syncedMemberships.ts", "writeSender.ts"],
        ["community.ts"],
        ["commands.ts", "registry.ts"],
        [
            "channelDriver.ts",
            "joinRequests.ts",
            "moderationCommands.ts",
            "newMemberships.ts",
            "reportCommands.ts",
        ],
        ["wiring.ts"],
        ["communities.ts"],
        ["index.ts"],
    ],
    "packages/client/src/wallet": [
        ["calldata", "shared"],
        ["accounts", "input"],
        ["assets"],
        ["activity"],
        ["send"],
        ["allowances", "trade"],
        ["chainPoller.ts", "records.ts", "view.ts"],
        ["history", "wallet.ts"],
        ["wallets.ts", "walletServer.ts"],
        ["addressBook", "chat"],
        ["index.ts"],
    ],
    "apps/server/src": [
        ["log.ts", "primitives.ts", "setupError.ts"],
        ["database", "http", "repeatTask.ts"],
        ["capacity", "socket"],
        ["domain.ts"],
        ["blobs", "chain", "cluster", "communities", "identity"],
        ["pairing", "privacy", "relay", "sync"],
        ["options.ts"],
        ["config", "domains.ts"],
        ["server.ts"],
        ["index.ts", "main.ts"],
        ["bin.ts"],
    ],
};

/** The workspace packages that each package may import. */
const PACKAGES = {
    "apps/mobile": ["packages/store"],
    "apps/server": ["packages/crypto", "packages/wire"],
    "packages/client": ["packages/crypto", "packages/wire"],
    "packages/crypto": [],
    "packages/store": ["packages/client"],
    "packages/wire": [],
};

const TESTS = "/__tests__/";

/**
 * @param {string} root
 * @param {string[]} names
 */
const within = (root, names) =>
    names.map((name) => `^${root}/${name.replaceAll(".", "\\.")}(/|$)`);

/**
 * @param {string} name
 * @param {{ path: string | string[], pathNot?: string[] }} from
 * @param {{ path?: string | string[], pathNot?: string[] }} to
 */
const forbid = (name, { path, pathNot = [] }, to) => ({
    name,
    severity: "error",
    from: { path, pathNot: [...pathNot, TESTS] },
    to,
});

const layerRules = Object.entries(LAYERS).flatMap(([root, lines]) => [
    ...lines.flatMap((line, index) =>
        line.map((name) =>
            forbid(
                "no-upward-import",
                { path: within(root, [name]) },
                {
                    path: `^${root}/`,
                    pathNot: within(root, [
                        name,
                        ...lines.slice(0, index).flat(),
                    ]),
                },
            ),
        ),
    ),
    forbid(
        "not-in-a-layer",
        { path: `^${root}/`, pathNot: within(root, lines.flat()) },
        { path: `^${root}/` },
    ),
]);

const packageRules = Object.entries(PACKAGES).map(([folder, allowed]) =>
    forbid(
        "no-upward-package",
        { path: `^${folder}/src/` },
        {
            path: "^(apps|packages)/",
            pathNot: [folder, ...allowed].map((each) => `^${each}/`),
        },
    ),
);

/** @type {import("dependency-cruiser").IConfiguration} */
export default {
    forbidden: [
        {
            name: "no-circle",
            severity: "error",
            from: {},
            to: { circular: true },
        },
        // An import that does not resolve would escape every other rule.
        forbid(
            "no-unresolved",
            { path: "^(apps|packages)/[^/]+/src/" },
            { couldNotResolve: true, path: "^(\\.|@ecmw/)" },
        ),
        forbid(
            "browser-sees-only-a-wallet",
            { path: within("packages/client/src", ["browser"]) },
            {
                path: "^packages/client/src/",
                pathNot: within("packages/client/src", [
                    "browser",
                    "core",
                    "wallet",
                ]),
            },
        ),
        forbid(
            "wallet-knows-no-chats",
            {
                path: within("packages/client/src", ["wallet"]),
                pathNot: within("packages/client/src", ["wallet/chat"]),
            },
            {
                path: "^packages/client/src/",
                pathNot: within("packages/client/src", ["core", "wallet"]),
            },
        ),
        ...layerRules,
        ...packageRules,
    ],
    options: {
        doNotFollow: { path: "node_modules" },
        enhancedResolveOptions: {
            conditionNames: ["import", "default"],
            exportsFields: ["exports"],
        },
        exclude: "node_modules|/dist/|^apps/mobile/(android|ios)/",
        tsPreCompilationDeps: true,
    },
};
