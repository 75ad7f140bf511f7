import path from "node:path";

import { SetupError } from "./command.ts";
import { fromCaller, ROOT } from "./paths.ts";

export interface Settings {
    dataDir: string;
    host: string;
    port: number;
}

const DEFAULT_PORT = "8080";
const HIGHEST_PORT = 65_535;

export function readSettings(env: NodeJS.ProcessEnv): Settings {
    const port = env["PORT"]?.trim() || DEFAULT_PORT;
    if (!/^\d+$/.test(port) || Number(port) > HIGHEST_PORT) {
        throw new SetupError(
            `PORT is "${port}". Give a whole number from 1 to ${HIGHEST_PORT}, or 0 for any free port.`,
        );
    }
    const dataDir = env["DATA_DIR"];
    return {
        dataDir: dataDir ? fromCaller(dataDir) : path.join(ROOT, ".data"),
        // Not HOST, which some shells set to the machine's name without being asked.
        host: env["LISTEN_HOST"]?.trim() || "127.0.0.1",
        port: Number(port),
    };
}
