import { type FunctionFragment, Interface } from "ethers";

import type { RpcCall } from "./rpc.ts";

/** Far more than any honest getter needs, so that a hostile token cannot keep the node busy. */
const GETTER_GAS = "0xf4240";

const getters = new Interface([
    "function allowance(address, address)",
    "function isApprovedForAll(address, address)",
    "function balanceOf(address)",
    "function decimals()",
    "function totalSupply()",
    "function latestRoundData()",
    "function factory()",
    "function getReserves()",
    "function slot0()",
    "function quoteExactInputSingle((address, address, uint256, uint24, uint160))",
]);

export function getter(
    contract: string,
    name: FunctionFragment | string,
    args: unknown[] = [],
    block = "latest",
): RpcCall {
    return [
        "eth_call",
        {
            to: contract,
            input: getters.encodeFunctionData(name, args),
            gas: GETTER_GAS,
        },
        block,
    ];
}

/** The 32-byte words that a getter returned: none if it reverted or the address has no code. */
export function wordsOf(response: unknown): bigint[] {
    if (typeof response !== "string") return [];
    return (response.slice(2).match(/[0-9a-f]{64}/gi) ?? []).map((word) =>
        BigInt(`0x${word}`),
    );
}
