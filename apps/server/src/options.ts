import type { Clock } from "@ecmw/wire";

import type { BlobOptions } from "./blobs/fileRoom.ts";
import type { ChainOptions } from "./chain/options.ts";
import type { RandomBytes } from "./primitives.ts";

export interface ServerOptions {
    /** The room for photos and files. */
    blobs?: BlobOptions;
    /** Without it, chain routes answer "unavailable". */
    chain?: ChainOptions;
    /** The date, monotonic time and timers. The system's by default. */
    clock?: Clock;
    /** A SQLite file, ":memory:", or a postgres:// URL. */
    database: string;
    /** How long `close` lets requests under way finish. */
    drainMs?: number;
    host: string;
    /** Turns on GET /metrics, for requests that bear this token. */
    metricsToken?: string | undefined;
    port: number;
    /** Where the apps reach the server. Without any, it is this machine's own addresses. */
    publicUrls?: string[];
    /** For challenges and ids. The system's secure generator by default. */
    randomBytes?: RandomBytes;
    /** Multiplies every rate limit. */
    rateScale?: number;
    /** The room for all that is not a file. 10 GiB by default. */
    recordBytes?: number;
    /** How often PostgreSQL's tables are written anew, which removes deleted rows. 24 by default. */
    rewriteHours?: number;
    /** The addresses or ranges whose X-Forwarded-For is believed. */
    trustedProxies?: string[];
    /** Serves the app's web build on the server's own origin. */
    web?: { config: unknown; root: string };
}
