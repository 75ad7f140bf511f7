import { toBeHex } from "ethers";

import {
    type Network,
    type Quote,
    type QuoteQuery,
    type Quotes,
    shareAfterFees,
    type Transfer,
} from "@ecmw/wire/chain";

import { getter } from "../contracts.ts";
import { hexBigint, type Rpc } from "../rpc.ts";
import { arrivesWhole } from "./arrivals.ts";
import { type Hop, type Pools, v2Pools, v3Pools } from "./pools.ts";

/** What a swap takes beside its pools: the transaction itself, and the router's work. */
const ROUTER_GAS = 55_000;

/** One pool, or two that meet in wrapped ETH. */
type Path = [Hop, Hop] | [Hop];

const lastOf = (path: Path): Hop => path[1] ?? path[0];

/** Also returns the step into wrapped ETH, which values the amount even if no path goes on from it. */
async function findPaths(
    pools: Pools,
    { amount, tokenIn, tokenOut }: QuoteQuery,
    wrappedEth: string,
): Promise<{ paths: Path[]; wei: bigint | undefined }> {
    const step = { tokenIn, tokenOut, amountIn: BigInt(amount) };
    if (tokenIn === wrappedEth || tokenOut === wrappedEth) {
        const [hop] = await pools.best([step]);
        return {
            paths: hop ? [[hop]] : [],
            wei: tokenIn === wrappedEth ? step.amountIn : hop?.amountOut,
        };
    }
    const [direct, first] = await pools.best([
        step,
        { ...step, tokenOut: wrappedEth },
    ]);
    const paths: Path[] = direct ? [[direct]] : [];
    if (!first) return { paths, wei: undefined };
    // More from the first pool is always more from the second, so the other pairs of fee tiers need no quote.
    const [second] = await pools.best([
        { tokenIn: wrappedEth, tokenOut, amountIn: first.amountOut },
    ]);
    if (second && second.amountOut > (direct?.amountOut ?? -1n))
        paths.push([first, second]);
    return { paths, wei: first.amountOut };
}

async function quotesOf(
    exchange: Quote["exchange"],
    pools: Pools,
    paths: Path[],
): Promise<Quote[]> {
    const hops = paths.flat();
    const rates = await pools.rates(hops);
    return paths.map((path) => {
        const fees = path.map(({ fee }) => fee);
        const { amountOut } = lastOf(path);
        const atPresentPrices = path.reduce(
            (units, hop) => units * (rates[hops.indexOf(hop)] ?? 0),
            Number(path[0].amountIn) * shareAfterFees(fees),
        );
        return {
            exchange,
            fees,
            amountOut: String(amountOut),
            gas: path.reduce((sum, { gas }) => sum + gas, ROUTER_GAS),
            priceImpact:
                atPresentPrices > Number(amountOut)
                    ? 1 - Number(amountOut) / atPresentPrices
                    : 0,
        };
    });
}

/**
 * A v3 pool refuses a payment of which the token keeps a share, and its router checks the minimum
 * against what was sent, not what arrived. Where the node cannot try a token, only a listed one is trusted.
 */
async function worksOnV3(
    rpc: Rpc,
    path: Path,
    address: string,
    { swap, tokens }: Network,
): Promise<boolean> {
    const [first, last] = [path[0], lastOf(path)];
    const transfers: Transfer[] = [
        {
            asset: first.tokenIn,
            from: address,
            to: first.pool,
            amount: String(first.amountIn),
        },
        {
            asset: last.tokenOut,
            from: last.pool,
            to: address,
            amount: String(last.amountOut),
        },
    ].filter(({ asset }) => asset !== swap?.wrappedEth);
    const verdicts = await arrivesWhole(rpc, transfers);
    return transfers.every(
        ({ asset }, index) =>
            verdicts[index] ??
            tokens.some(({ contract }) => contract === asset),
    );
}

/** Quotes swaps on the network's Uniswap v2 and v3. It remembers only the two factories' addresses. */
export function createQuoter(
    rpc: Rpc,
    network: Network | undefined,
): (query: QuoteQuery) => Promise<Quotes> {
    const factories = new Map<string, string>();
    async function factoryOf(contract: string): Promise<string> {
        const factory =
            factories.get(contract) ??
            toBeHex(
                await rpc.one(hexBigint, ...getter(contract, "factory")),
                20,
            );
        factories.set(contract, factory);
        return factory;
    }

    return async (query) => {
        if (!network?.swap || query.tokenIn === query.tokenOut)
            return { quotes: [], wei: null };
        const { router, v3, wrappedEth } = network.swap;
        const search = async (
            exchange: Quote["exchange"],
            pools: Pools,
        ): Promise<{ quotes: Quote[]; wei: bigint | undefined }> => {
            const { paths, wei } = await findPaths(pools, query, wrappedEth);
            const [quotes, works] = await Promise.all([
                quotesOf(exchange, pools, paths),
                Promise.all(
                    paths.map(
                        async (path) =>
                            exchange === "v2" ||
                            worksOnV3(rpc, path, query.address, network),
                    ),
                ),
            ]);
            return { quotes: quotes.filter((_, index) => works[index]), wei };
        };
        const searches = [
            factoryOf(router).then((factory) =>
                search("v2", v2Pools(rpc, factory)),
            ),
        ];
        if (v3)
            searches.push(
                factoryOf(v3.quoter).then((factory) =>
                    search("v3", v3Pools(rpc, factory, v3.quoter)),
                ),
            );
        // If one fails, the other's node calls must not outlive the request.
        await Promise.allSettled(searches);
        const found = await Promise.all(searches);
        const [wei] = found
            .flatMap((exchange) => exchange.wei ?? [])
            .sort((a, b) => Number(b - a));
        return {
            quotes: found.flatMap((exchange) => exchange.quotes),
            wei: wei?.toString() ?? null,
        };
    };
}
