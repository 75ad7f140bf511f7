import { toUtf8String } from "ethers";

import { orNull } from "@ecmw/crypto";
import {
    type Call,
    NATIVE_ASSET,
    type Network,
    type Transfer,
} from "@ecmw/wire/chain";

import { wrappedEth } from "./abi.ts";
import { decodeSwap, isSwapRouter, type SwapAction } from "./swap.ts";
import { decodeTokenCall, type TokenAction } from "./tokenCall.ts";

/** What a call does, decoded from its bytes alone. Amounts are in the asset's smallest unit. */
export type CallAction =
    | (TokenAction & {
          /** ETH that goes along with a token call, and to whom. No token needs it. */
          strayEth?: { to: string; amount: string };
      })
    | {
          type: "call";
          to: string;
          value: string;
          data: string;
          /** The token function that it names with malformed arguments, which older contracts repair and run. */
          malformed?: string;
      }
    | { type: "cancel" }
    | { type: "deploy"; value: string; data: string }
    | SwapAction
    | {
          type: "unwrap" | "wrap";
          asset: string;
          amount: string;
          assetOut: string;
      };

export type Payment = Omit<Transfer, "from">;

function wrapAction({ data, value }: Call, token: string): CallAction | null {
    const { args, name } =
        orNull(() => wrappedEth.parseTransaction({ data })) ?? {};
    if (name === "deposit")
        return {
            type: "wrap",
            asset: NATIVE_ASSET,
            amount: value,
            assetOut: token,
        };
    if (args && name === "withdraw" && value === "0")
        return {
            type: "unwrap",
            asset: token,
            amount: String(args.getValue("amount")),
            assetOut: NATIVE_ASSET,
        };
    return null;
}

/** Encoded arguments are padded with zero bytes, so they never pass for text. */
function memoOf(data: string): null | string {
    const text = orNull(() => toUtf8String(data));
    return text !== null && /^(?:\P{Cc}|[\t\n\r])+$/u.test(text) ? text : null;
}

/** The one decoder of calls: sheets, reviews, warnings and the history all read its result. `data` is in lower case. */
export function actionOf(
    call: Call,
    owner: string,
    network: Network,
): CallAction {
    const { data, to, value } = call;
    if (to === null) return { type: "deploy", value, data };
    const unknown: CallAction = { type: "call", to, value, data };
    const payment = { asset: NATIVE_ASSET, to, amount: value };
    if (data === "0x")
        return to === owner && value === "0"
            ? { type: "cancel" }
            : { type: "transfer", ...payment };
    if (isSwapRouter(to, network))
        return decodeSwap(call, owner, network) ?? unknown;

    const wrap = to === network.swap?.wrappedEth && wrapAction(call, to);
    if (wrap) return wrap;
    const token = decodeTokenCall(to, data, owner);
    if (token && "malformed" in token) return { ...unknown, ...token };
    if (value === "0") return token ?? unknown;
    if (token) return { ...token, strayEth: { to, amount: value } };
    const memo = memoOf(data);
    return memo === null ? unknown : { type: "transfer", ...payment, memo };
}

/** Whether it takes an allowance away. */
export function isRevocation(action: CallAction): boolean {
    if (action.type === "approve-all") return !action.isApproved;
    return (
        action.type === "approve" && action.amount === "0" && !action.isIncrease
    );
}

/** What the action pays to an address that its author chose. */
export function paymentsIn(action: CallAction): Payment[] {
    const payments: Payment[] = action.type === "transfer" ? [action] : [];
    if (action.type === "call" && action.value !== "0")
        payments.push({
            asset: NATIVE_ASSET,
            to: action.to,
            amount: action.value,
        });
    if ("strayEth" in action)
        payments.push({ asset: NATIVE_ASSET, ...action.strayEth });
    return payments;
}

/** How much of one asset the action takes from the wallet, apart from the fee. */
export function spendingOf(action: CallAction, asset: string): bigint {
    if (action.type === "deploy")
        return asset === NATIVE_ASSET ? BigInt(action.value) : 0n;
    const spent = "assetOut" in action ? [action] : paymentsIn(action);
    return spent
        .filter((each) => each.asset === asset)
        .reduce((sum, { amount }) => sum + BigInt(amount), 0n);
}
