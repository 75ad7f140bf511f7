import type { BlobOptions } from "./blobs/quota.ts";
import type { ChainOptions } from "./chain/options.ts";

export interface ServerOptions {
    /** The quotas for photos and files. */
    blobs?: BlobOptions;
    /** Without it, chain routes answer "unavailable". */
    chain?: ChainOptions;
    /** A SQLite file, ":memory:", or a postgres:// URL. */
    database: string;
    host: string;
    /** The wall clock, which tests move. */
    now?: () => number;
    port: number;
    /** Multiplies every rate limit. */
    rateScale?: number;
    /** Serves the app's web build on the server's own origin. */
    web?: { config: unknown; root: string };
}
