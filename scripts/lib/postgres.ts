import path from "node:path";

import { findPostgres } from "@ecmw/testkit/servers";

import { SetupError, succeeds } from "./command.ts";
import { installFromDebian } from "./debian.ts";
import { ROOT } from "./paths.ts";

const CONDA_PREFIX = path.join(ROOT, ".tools", "postgres");

/** Puts PostgreSQL's programs on PATH, from Debian or conda-forge if the machine has none. */
export async function ensurePostgres(): Promise<void> {
    const { env } = process;
    env["PATH"] = [env["PATH"], path.join(CONDA_PREFIX, "bin")].join(
        path.delimiter,
    );
    if (findPostgres() === undefined) {
        console.log("Installing PostgreSQL …");
        const installed =
            (await installFromDebian("postgresql")) ||
            (await succeeds("micromamba", [
                ...["create", "--yes", "--quiet", "--prefix", CONDA_PREFIX],
                ...[
                    "--override-channels",
                    "--channel",
                    "conda-forge",
                    "postgresql",
                ],
            ]).catch(() => false));
        if (!installed)
            throw new SetupError(
                "Could not install PostgreSQL. Install it yourself, and put initdb on PATH.",
            );
    }
    env["PATH"] = [env["PATH"], findPostgres()].join(path.delimiter);
}
