import { cpSync } from "node:fs";
import { findPackageJSON } from "node:module";
import path from "node:path";
import { defineConfig } from "rolldown";

/** A native addon cannot be bundled. Its package has a binary for every platform, and needs no other. */
const ADDON = "better-sqlite3";

export default defineConfig({
    // The others are optional speed-ups, which their users do without.
    external: [
        ADDON,
        "bufferutil",
        "msgpackr-extract",
        "pg-native",
        "utf-8-validate",
    ],
    input: { server: path.join(import.meta.dirname, "src", "bin.ts") },
    output: {
        chunkFileNames: "[name].mjs",
        cleanDir: true,
        dir: path.join(import.meta.dirname, "dist"),
        entryFileNames: "[name].mjs",
        keepNames: true,
    },
    platform: "node",
    plugins: [
        {
            name: "copy the addon",
            writeBundle({ dir = "" }) {
                const manifest = findPackageJSON(ADDON, import.meta.url) ?? "";
                cpSync(
                    path.dirname(manifest),
                    path.join(dir, "node_modules", ADDON),
                    {
                        dereference: true,
                        recursive: true,
                    },
                );
            },
        },
    ],
});
