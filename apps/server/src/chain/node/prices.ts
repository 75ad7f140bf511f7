import type { Prices } from "@ecmw/wire/chain";

import type { FeedOptions } from "../options.ts";
import type { Rpc } from "./rpc.ts";

import { getter, wordsOf } from "./contracts.ts";

/** US dollars for one unit of each name, leaving out feeds that are broken or stale. */
async function readFeeds(
    rpc: Rpc,
    feeds: Record<string, string>,
    maxAgeSeconds: number,
): Promise<[string, number][]> {
    const responses = await rpc.batch(
        Object.values(feeds).flatMap((feed) => [
            getter(feed, "latestRoundData"),
            getter(feed, "decimals"),
        ]),
    );
    return Object.keys(feeds).flatMap((name, index): [string, number][] => {
        const [, word = 0n, , updatedAt = 0n] = wordsOf(responses[2 * index]);
        const [decimals] = wordsOf(responses[2 * index + 1]);
        const price = BigInt.asIntN(256, word);
        const isStale =
            rpc.clock.now() / 1000 - Number(updatedAt) > maxAgeSeconds;
        if (decimals === undefined || price <= 0n || isStale) return [];
        return [[name, Number(price) / 10 ** Number(decimals)]];
    });
}

export async function readPrices(
    rpc: Rpc,
    { assets, currencies, maxAgeSeconds }: FeedOptions,
): Promise<Prices> {
    const [assetPrices, currencyPrices] = await Promise.all([
        readFeeds(rpc, assets, maxAgeSeconds),
        readFeeds(rpc, currencies, maxAgeSeconds),
    ]);
    return {
        usd: Object.fromEntries(assetPrices),
        rates: {
            ...Object.fromEntries(
                currencyPrices.map(([code, dollars]) => [code, 1 / dollars]),
            ),
            USD: 1,
        },
    };
}
