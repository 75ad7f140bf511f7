import { LRUCache } from "lru-cache";

import type { Prices } from "@ecmw/wire/chain";

import { MINUTE } from "@ecmw/wire";

import type { FeedOptions } from "../options.ts";
import type { Rpc } from "./rpc.ts";

import { getter, wordsOf } from "./contracts.ts";
import { hexNumber } from "./rpc.ts";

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

async function readPrices(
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

/** A price changes only with a block, so the feeds are read once in each, however many wallets ask. */
export function createPriceCache(
    rpc: Rpc,
    feeds: FeedOptions,
): () => Promise<Prices> {
    const byBlock = new LRUCache<number, Prices>({
        fetchMethod: () => readPrices(rpc, feeds),
        // A read that the next block overtakes still serves those who wait for it.
        ignoreFetchAbort: true,
        max: 4,
        // On a chain that has stopped, a price must still go stale.
        ttl: MINUTE,
    });
    let head: Promise<number> | undefined;
    return async () => {
        head ??= rpc
            .one(hexNumber, "eth_blockNumber")
            .finally(() => (head = undefined));
        return byBlock.forceFetch(await head);
    };
}
