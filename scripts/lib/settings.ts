import path from "node:path";

import { basicSettings, readEnvironment } from "@ecmw/server/config";

import { fromCaller, ROOT } from "./paths.ts";

export interface Settings {
    databaseUrl: string | undefined;
    dataDir: string;
    host: string;
    port: number;
    publicUrls: string[];
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
    const given = readEnvironment(basicSettings, env);
    return {
        databaseUrl: given.DATABASE_URL,
        dataDir: fromCaller(given.DATA_DIR ?? path.join(ROOT, ".data")),
        host: given.LISTEN_HOST,
        port: given.PORT,
        publicUrls: given.PUBLIC_URL,
    };
}
