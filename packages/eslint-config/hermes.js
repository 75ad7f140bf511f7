/** Node and Chromium have these, so no test would notice that a phone does not. */
const MISSING = [
    { property: "toSorted" },
    { property: "formatToParts" },
    { object: "Array", property: "fromAsync" },
    { object: "crypto", property: "randomUUID" },
    { object: "crypto", property: "subtle" },
    ...[
        "DisplayNames",
        "ListFormat",
        "Locale",
        "PluralRules",
        "RelativeTimeFormat",
        "Segmenter",
        "supportedValuesOf",
    ].map((property) => ({ object: "Intl", property })),
];

export const hermesRules = {
    files: [
        "apps/mobile/src/**/*.{ts,tsx}",
        "packages/{store,client,crypto,wire}/src/**/*.ts",
    ],
    ignores: ["**/__tests__/**", "**/*.web.{ts,tsx}"],
    rules: {
        "no-restricted-properties": [
            "error",
            ...MISSING.map((name) => ({
                ...name,
                message: "Hermes, the phones' JavaScript engine, lacks it.",
            })),
        ],
    },
};
