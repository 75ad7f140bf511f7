import {
    AbiCoder,
    getCreate2Address,
    keccak256,
    solidityPackedKeccak256,
} from "ethers";

import { FEE_TIERS, type SwapRoute, V2_FEE } from "@ecmw/wire/chain";

import { getter, wordsOf } from "../contracts.ts";
import { type Rpc, type RpcCall, RpcError } from "../rpc.ts";

// As in the routers' own UniswapV2Library and PoolAddress.
const V2_PAIR_CODE_HASH =
    "0x96e8ac4277198ff8b6f785478aa9a39f403cb768dd02cbee326c3e7da348845f";
const V3_POOL_CODE_HASH =
    "0xe34f199b19b2b4f47f68442619d555527d244f78a3297ea89325f843f87b8b54";
/** A v3 swap stops next to TickMath's MIN_SQRT_RATIO or MAX_SQRT_RATIO when the pool runs dry. */
const DRY_PRICES = [
    4295128740n,
    1461446703485210103287273052203988822378723970341n,
];
/** The quoter's own gas figure includes a new balance for the quoter, so it would not compare with v2's. */
const GAS = { v2Pool: 60_000, v3Pool: 80_000, v3Tick: 25_000 };

interface Step {
    tokenIn: string;
    tokenOut: string;
    amountIn: bigint;
}

/** A step through one pool. */
export interface Hop extends Step {
    pool: string;
    fee: SwapRoute["fees"][number];
    amountOut: bigint;
    gas: number;
}

/** One version of Uniswap. Each method makes one request to the node at most. */
export interface Pools {
    /** For each step, the pool that gives the most, if there is one. */
    best: (steps: Step[]) => Promise<(Hop | undefined)[]>;
    /** For each hop, the raw units that its pool gives for one raw unit before the swap, without its fee. */
    rates: (hops: Hop[]) => Promise<number[]>;
}

/** A revert gives no words. A node that fails must not pass for a missing pool, or a worse route would win. */
async function readWords(rpc: Rpc, calls: RpcCall[]): Promise<bigint[][]> {
    return (await rpc.batch(calls)).map((response) => {
        if (
            response instanceof RpcError &&
            response.isNodeFailure &&
            !/revert|gas/i.test(response.message)
        )
            throw response;
        return wordsOf(response);
    });
}

function sortedTokens({ tokenIn, tokenOut }: Step): string[] {
    return [tokenIn, tokenOut].sort();
}

/** Made for one quote, since it remembers the reserves that it has read. */
export function v2Pools(rpc: Rpc, factory: string): Pools {
    const reserves = new Map<string, bigint[]>();
    const pairOf = (step: Step): string =>
        getCreate2Address(
            factory,
            solidityPackedKeccak256(["address", "address"], sortedTokens(step)),
            V2_PAIR_CODE_HASH,
        );
    const reservesOf = (step: Step): [bigint, bigint] => {
        const [first = 0n, second = 0n] = reserves.get(pairOf(step)) ?? [];
        return step.tokenIn < step.tokenOut ? [first, second] : [second, first];
    };
    return {
        async best(steps) {
            const pairs = steps.map(pairOf);
            const words = await readWords(
                rpc,
                pairs.map((pair) => getter(pair, "getReserves")),
            );
            for (const [index, pair] of pairs.entries())
                reserves.set(pair, words[index] ?? []);
            return steps.map((step) => {
                const [reserveIn, reserveOut] = reservesOf(step);
                if (reserveIn === 0n) return undefined;
                const paid = step.amountIn * BigInt(1_000_000 - V2_FEE);
                return {
                    ...step,
                    pool: pairOf(step),
                    fee: V2_FEE,
                    amountOut:
                        (paid * reserveOut) / (reserveIn * 1_000_000n + paid),
                    gas: GAS.v2Pool,
                };
            });
        },
        rates: (hops) =>
            Promise.resolve(
                hops
                    .map(reservesOf)
                    .map(([given, got]) => Number(got) / Number(given)),
            ),
    };
}

export function v3Pools(rpc: Rpc, factory: string, quoter: string): Pools {
    const poolOf = (step: Step, fee: number): string =>
        getCreate2Address(
            factory,
            keccak256(
                AbiCoder.defaultAbiCoder().encode(
                    ["address", "address", "uint24"],
                    [...sortedTokens(step), fee],
                ),
            ),
            V3_POOL_CODE_HASH,
        );
    return {
        async best(steps) {
            const words = await readWords(
                rpc,
                steps.flatMap(({ amountIn, tokenIn, tokenOut }) =>
                    FEE_TIERS.map((fee) =>
                        getter(quoter, "quoteExactInputSingle", [
                            [tokenIn, tokenOut, amountIn, fee, 0],
                        ]),
                    ),
                ),
            );
            return steps.map((step, index) => {
                const hops = FEE_TIERS.flatMap((fee, tier): Hop[] => {
                    const [amountOut, priceAfter = 0n, ticks = 0n] =
                        words[index * FEE_TIERS.length + tier] ?? [];
                    if (
                        amountOut === undefined ||
                        DRY_PRICES.includes(priceAfter)
                    )
                        return [];
                    const pool = poolOf(step, fee);
                    const gas = GAS.v3Pool + GAS.v3Tick * Number(ticks);
                    return [{ ...step, pool, fee, amountOut, gas }];
                });
                return hops.sort((a, b) =>
                    Number(b.amountOut - a.amountOut),
                )[0];
            });
        },
        async rates(hops) {
            const words = await readWords(
                rpc,
                hops.map(({ pool }) => getter(pool, "slot0")),
            );
            return hops.map(({ tokenIn, tokenOut }, index) => {
                const price = (Number(words[index]?.[0] ?? 0n) / 2 ** 96) ** 2;
                return tokenIn < tokenOut ? price : 1 / price;
            });
        },
    };
}
