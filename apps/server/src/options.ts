import type { BlobOptions } from "./blobs/quota.ts";
import type { ChainOptions } from "./chain/options.ts";

export interface ServerOptions {
    /** The quotas for photos and files. */
    blobs?: BlobOptions;
    /** Without it, chain routes answer "unavailable". */
    chain?: ChainOptions;
    /** A SQLite file, ":memory:", or a postgres:// URL. */
    database: string;
    /** How long `close` lets requests under way finish. */
    drainMs?: number;
    host: string;
    /** Turns on GET /metrics, for requests that bear this token. */
    metricsToken?: string | undefined;
    /** The wall clock, which tests move. */
    now?: () => number;
    port: number;
    /** Where the apps reach the server. Without any, it is this machine's own addresses. */
    publicUrls?: string[];
    /** Multiplies every rate limit. */
    rateScale?: number;
    /** How often PostgreSQL's tables are written anew, which removes deleted rows. 24 by default. */
    rewriteHours?: number;
    /** The addresses or ranges whose X-Forwarded-For is believed. */
    trustedProxies?: string[];
    /** Serves the app's web build on the server's own origin. */
    web?: { config: unknown; root: string };
}
