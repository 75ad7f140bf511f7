import ipaddr from "ipaddr.js";
import { isIP } from "node:net";
import path from "node:path";
import { z } from "zod";

import { SECOND } from "@ecmw/wire";
import {
    addressSchema,
    assetIdSchema,
    MAINNET,
    networkSchema,
} from "@ecmw/wire/chain";

import type { ServerOptions } from "../options.ts";

import { isPostgresUrl } from "../database/open.ts";
import { SetupError } from "../setupError.ts";
import { jsonFile, readEnvironment, wholeNumber } from "./environment.ts";

const GIB = 1024 ** 3;

const listed = z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** What the production server has in common with `npm start`. */
export const basicSettings = z.object({
    PORT: wholeNumber(0, 65_535).default(8080),
    // Not HOST, which some shells set to the machine's name without being asked.
    LISTEN_HOST: z.string().default("127.0.0.1"),
    PUBLIC_URL: listed
        .refine(
            (urls) =>
                urls.every((url) =>
                    /^https?:$/.test(URL.parse(url)?.protocol ?? ""),
                ),
            "Give the address that the apps use, such as https://chat.example.org.",
        )
        .default([]),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z
        .string()
        .refine(
            isPostgresUrl,
            "Give a URL that starts with postgres://, or unset it to use SQLite.",
        )
        .optional(),
});

const feedsSchema = z.strictObject({
    assets: z.record(assetIdSchema, addressSchema),
    currencies: z
        .record(z.string().regex(/^[A-Z]{3}$/), addressSchema)
        .default({}),
    maxAgeSeconds: z.int().positive(),
});

const productionSettings = basicSettings.extend({
    ETHEREUM_RPC_URL: z
        .url({
            abort: true,
            error: "Give your node's http:// or https:// address.",
            protocol: /^https?$/,
        })
        .refine(
            (url) => !new URL(url).username && !new URL(url).password,
            "Give an address without a user name or password.",
        )
        .optional(),
    ECMW_NETWORK_FILE: jsonFile(networkSchema).default(MAINNET),
    PRICE_FEEDS_FILE: jsonFile(feedsSchema).optional(),
    HISTORY_SCAN_BLOCKS: wholeNumber(1, 10_000_000).optional(),
    TRUSTED_PROXIES: listed
        .refine(
            (list) => list.every((one) => isIP(one) || ipaddr.isValidCIDR(one)),
            "Give addresses or ranges, such as 127.0.0.1, 10.0.0.0/8.",
        )
        .default([]),
    METRICS_TOKEN: z
        .string()
        .min(16, "Give at least 16 characters.")
        .optional(),
    FILES_CAPACITY_GIB: wholeNumber(1, 1_000_000).optional(),
    RECORDS_CAPACITY_GIB: wholeNumber(1, 1_000_000).optional(),
    RATE_SCALE: wholeNumber(1, 1_000_000).default(1),
    REWRITE_HOURS: wholeNumber(1, 24).default(24),
    SHUTDOWN_SECONDS: wholeNumber(0, 600).default(5),
});

/** No setting leads to a faucet, test cards or the web build. */
export function productionOptions(env: NodeJS.ProcessEnv): ServerOptions {
    const {
        DATA_DIR: dataDir,
        ETHEREUM_RPC_URL: rpcUrl,
        FILES_CAPACITY_GIB: filesGib,
        HISTORY_SCAN_BLOCKS: scanDepth,
        PRICE_FEEDS_FILE: feeds,
        RECORDS_CAPACITY_GIB: recordsGib,
        ...settings
    } = readEnvironment(productionSettings, env);
    const database = settings.DATABASE_URL ?? (dataDir && sqliteIn(dataDir));
    if (!database)
        throw new SetupError(
            "Say where the data goes: set DATA_DIR to a folder for SQLite, or DATABASE_URL to a PostgreSQL database.",
        );
    if (settings.TRUSTED_PROXIES.length > 0 && settings.PUBLIC_URL.length === 0)
        throw new SetupError(
            "Behind a proxy, set PUBLIC_URL to the address that the apps use, such as https://chat.example.org.",
        );
    return {
        database,
        drainMs: settings.SHUTDOWN_SECONDS * SECOND,
        host: settings.LISTEN_HOST,
        metricsToken: settings.METRICS_TOKEN,
        port: settings.PORT,
        publicUrls: settings.PUBLIC_URL,
        rateScale: settings.RATE_SCALE,
        rewriteHours: settings.REWRITE_HOURS,
        trustedProxies: settings.TRUSTED_PROXIES,
        ...(filesGib && { blobs: { capacityBytes: filesGib * GIB } }),
        ...(recordsGib && { recordBytes: recordsGib * GIB }),
        ...(rpcUrl && {
            chain: {
                network: settings.ECMW_NETWORK_FILE,
                rpcUrl,
                ...(feeds && { feeds }),
                ...(scanDepth && { scanDepth }),
            },
        }),
    };
}

export function sqliteIn(dataDir: string): string {
    return path.resolve(dataDir, "server", "server.sqlite");
}
