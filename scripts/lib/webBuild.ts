import { createHash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";

import { SetupError, succeeds } from "./command.ts";
import { MOBILE, ROOT } from "./paths.ts";

export const WEB_ROOT = path.join(MOBILE, "dist", "web");
const STAMP = `${WEB_ROOT}.inputs`;

const INPUTS = [
    "pnpm-lock.yaml",
    "apps/mobile/**",
    "packages/{store,client,crypto,wire}/**",
];
const NOT_INPUTS = [
    "**/{node_modules,__tests__}",
    "**/*.tsbuildinfo",
    "apps/mobile/{dist,android,ios}",
];

/** Changes whenever a file that goes into the web build is added, edited, renamed or removed. */
export function hashWebInputs(root: string): string {
    const hash = createHash("sha256");
    const found = fs.globSync(INPUTS, { cwd: root, exclude: NOT_INPUTS });
    for (const name of found.sort()) {
        const file = path.join(root, name);
        if (fs.statSync(file).isFile()) {
            hash.update(`${name}\0`).update(fs.readFileSync(file));
        }
    }
    return hash.digest("hex");
}

export async function buildWebIfStale(): Promise<void> {
    const inputs = hashWebInputs(ROOT);
    const built = fs.existsSync(WEB_ROOT) && fs.existsSync(STAMP);
    if (built && fs.readFileSync(STAMP, "utf8") === inputs) return;

    console.log("Building the web app (a minute or two the first time) …");
    // Built aside, so that a running server keeps its files until the new ones are whole.
    const draft = `${WEB_ROOT}-${process.pid}`;
    const exported = await succeeds(
        "pnpm",
        ["exec", "expo", "export", "--platform", "web", "--output-dir", draft],
        {
            cwd: MOBILE,
            env: {
                ...process.env,
                ECMW_WEB_BUILD: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_OFFLINE: "1",
            },
        },
    );
    if (!exported) {
        fs.rmSync(draft, { force: true, recursive: true });
        throw new SetupError("The web build failed: see the output above.");
    }
    fs.rmSync(WEB_ROOT, { force: true, recursive: true });
    fs.renameSync(draft, WEB_ROOT);
    fs.writeFileSync(STAMP, inputs);
}
