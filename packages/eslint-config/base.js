import prettier from "eslint-config-prettier/flat";
import perfectionist from "eslint-plugin-perfectionist";
import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";

import { hermesRules } from "./hermes.js";
import { networkRules } from "./network.js";

const UNTYPED = [
    "**/__tests__/**",
    "e2e/**",
    "faults/**",
    "**/*.{js,cjs,mjs}",
    "**/*.config.ts",
];

export const base = tseslint.config(
    tseslint.configs.strictTypeChecked,
    {
        languageOptions: { parserOptions: { projectService: true } },
        plugins: { perfectionist },
        rules: {
            "@typescript-eslint/consistent-type-imports": "error",
            "@typescript-eslint/explicit-module-boundary-types": "error",
            "@typescript-eslint/no-confusing-void-expression": [
                "error",
                { ignoreArrowShorthand: true },
            ],
            // Exported values keep their annotations, even where the compiler could infer them.
            "@typescript-eslint/no-unnecessary-type-annotations": "off",
            "@typescript-eslint/no-unused-vars": [
                "error",
                { ignoreRestSiblings: true },
            ],
            "@typescript-eslint/restrict-template-expressions": [
                "error",
                { allowNumber: true },
            ],
            // Object keys are left in the author's order: it fixes the bytes of encoded formats.
            "perfectionist/sort-exports": ["error", { type: "natural" }],
            "perfectionist/sort-imports": [
                "error",
                { internalPattern: ["^@ecmw/"], type: "natural" },
            ],
            "perfectionist/sort-jsx-props": ["error", { type: "natural" }],
            "perfectionist/sort-named-exports": ["error", { type: "natural" }],
            "perfectionist/sort-named-imports": ["error", { type: "natural" }],
        },
    },
    {
        files: ["apps/mobile/**/*.{ts,tsx}"],
        plugins: { "react-hooks": reactHooks },
        rules: {
            "react-hooks/exhaustive-deps": "error",
            "react-hooks/rules-of-hooks": "error",
        },
    },
    networkRules,
    hermesRules,
    {
        extends: [tseslint.configs.disableTypeChecked],
        files: UNTYPED,
        rules: {
            "@typescript-eslint/explicit-module-boundary-types": "off",
            "@typescript-eslint/no-require-imports": "off",
        },
    },
    prettier,
);
