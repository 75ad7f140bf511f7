import { base } from "@ecmw/eslint-config";

export default [
    {
        ignores: [
            "**/dist/",
            "**/.expo/",
            ".tools/",
            ".data/",
            "test-results/",
            "apps/mobile/{android,ios}/",
        ],
    },
    ...base,
];
