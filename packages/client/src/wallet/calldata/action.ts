import type { Interface, Result } from "ethers";

import { orNull } from "@ecmw/crypto";
import { type Call, NATIVE_ASSET, type Network } from "@ecmw/wire/chain";

import { erc20, router, SWAP_FUNCTIONS } from "./abi.ts";

/** What a call does, decoded from its bytes alone. Amounts are in the asset's smallest unit. */
export type CallAction =
    | { type: "approve"; asset: string; spender: string; amount: string }
    | { type: "call"; to: null | string; value: string; data: string }
    | { type: "cancel" }
    | {
          type: "swap";
          asset: string;
          amount: string;
          assetOut: string;
          minimumOut: string;
          deadline: number;
      }
    | { type: "transfer"; asset: string; to: string; amount: string };

/** Null unless encoding the arguments again gives the very same bytes, so nothing can hide in them. */
function decodeExactly(
    abi: Interface,
    data: string,
): null | { name: string; args: Result } {
    return orNull(() => {
        const parsed = abi.parseTransaction({ data });
        return parsed &&
            abi.encodeFunctionData(parsed.fragment, parsed.args) === data
            ? parsed
            : null;
    });
}

function field(args: Result, name: string): string {
    return String(args.getValue(name)).toLowerCase();
}

function tokenAction(asset: string, data: string): CallAction | null {
    const { args, name } = decodeExactly(erc20, data) ?? {};
    if (args && name === "transfer")
        return {
            type: "transfer",
            asset,
            to: field(args, "to"),
            amount: field(args, "amount"),
        };
    if (args && name === "approve")
        return {
            type: "approve",
            asset,
            spender: field(args, "spender"),
            amount: field(args, "amount"),
        };
    return null;
}

function swapAction({ data, value }: Call, owner: string): CallAction | null {
    const { args, name } = decodeExactly(router, data) ?? {};
    const paysEth = name === SWAP_FUNCTIONS.fromEth;
    if (!args || field(args, "to") !== owner || (!paysEth && value !== "0"))
        return null;
    const path = field(args, "path").split(",");
    return {
        type: "swap",
        asset: paysEth ? NATIVE_ASSET : (path[0] ?? ""),
        amount: paysEth ? value : field(args, "amount"),
        assetOut:
            name === SWAP_FUNCTIONS.toEth ? NATIVE_ASSET : (path.at(-1) ?? ""),
        minimumOut: field(args, "minimumOut"),
        deadline: Number(field(args, "deadline")) * 1000,
    };
}

export function actionOf(
    call: Call,
    owner: string,
    network: Network,
): CallAction {
    const { data, to, value } = call;
    const unknown: CallAction = { type: "call", to, value, data };
    if (to === null) return unknown;
    if (data === "0x")
        return to === owner && value === "0"
            ? { type: "cancel" }
            : { type: "transfer", asset: NATIVE_ASSET, to, amount: value };
    if (to === network.swap?.router) return swapAction(call, owner) ?? unknown;
    return (value === "0" ? tokenAction(to, data) : null) ?? unknown;
}

/** How much of one asset the action takes from the wallet, apart from the fee. */
export function spendingOf(action: CallAction, asset: string): bigint {
    if (action.type === "call")
        return asset === NATIVE_ASSET ? BigInt(action.value) : 0n;
    return (action.type === "transfer" || action.type === "swap") &&
        action.asset === asset
        ? BigInt(action.amount)
        : 0n;
}

/** No token has a supply of 2^128 − 1. Tokens that count in 96 bits, such as UNI, take 2^96 − 1 as "unlimited". */
export function isUnlimited(amount: bigint | string): boolean {
    const units = BigInt(amount);
    return units >= 2n ** 128n - 1n || units === 2n ** 96n - 1n;
}
