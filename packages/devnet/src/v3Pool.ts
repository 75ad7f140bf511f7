import { Interface, toQuantity } from "ethers";

import { CONTRACTS } from "./layout.ts";

const liquidity = new Interface([
    "function open(address, address, uint24, uint160, uint128, int24)",
]);

interface V3PoolOptions {
    /** Two tokens, with the reserves of a v2 pool that has the same price and depth. */
    reserves: [[string, bigint], [string, bigint]];
    /** In millionths. */
    fee: number;
    /** How far the liquidity reaches to either side of the price. A tick is 0.01 %. */
    ticks: number;
}

/** The transaction that opens a Uniswap v3 pool on the local chain. Anyone may send it. */
export function v3Pool({ fee, reserves, ticks }: V3PoolOptions): {
    to: string;
    data: string;
    value: string;
} {
    const [one, other] = reserves;
    const [[token0, reserve0], [token1, reserve1]] =
        one[0] < other[0] ? [one, other] : [other, one];
    const squareRoot = (value: number): bigint =>
        BigInt(Math.round(Math.sqrt(value)));
    return {
        to: CONTRACTS.v3Liquidity,
        data: liquidity.encodeFunctionData("open", [
            token0,
            token1,
            fee,
            squareRoot((Number(reserve1) / Number(reserve0)) * 2 ** 192),
            squareRoot(Number(reserve0 * reserve1)),
            ticks,
        ]),
        value: toQuantity(new Map(reserves).get(CONTRACTS.wrappedEth) ?? 0n),
    };
}
