import type { Asset, Mined, Network } from "@ecmw/wire/chain";

import { type CallAction, isRevocation } from "../calldata/action.ts";
import { isSwapRouter } from "../calldata/swap.ts";

export interface Classification {
    kind:
        | "approve"
        | "buy"
        | "call"
        | "cancel"
        | "deploy"
        | "receive"
        | "revoke"
        | "self"
        | "sell"
        | "send"
        | "swap"
        | "unwrap"
        | "wrap";
    counterparty: null | string;
}

interface Holder {
    address: string;
    assets: Map<string, Asset>;
    network: Network;
}

function payment(to: string, { address, network }: Holder): Classification {
    if (to === address) return { kind: "self", counterparty: to };
    return {
        kind: to === network.onRampAddress ? "sell" : "send",
        counterparty: to,
    };
}

function classifyAction(action: CallAction, holder: Holder): Classification {
    const { address } = holder;
    switch (action.type) {
        case "approve":
        case "approve-all":
            return {
                kind: isRevocation(action) ? "revoke" : "approve",
                counterparty: action.spender,
            };
        case "call":
            return { kind: "call", counterparty: action.to };
        case "cancel":
            return { kind: "cancel", counterparty: address };
        case "deploy":
            return { kind: "deploy", counterparty: null };
        case "swap":
            return { kind: "swap", counterparty: action.router };
        case "transfer":
            return payment(action.to, holder);
        case "transfer-from":
            if (action.to === address)
                return { kind: "receive", counterparty: action.from };
            return {
                kind: action.from === address ? "send" : "call",
                counterparty: action.to,
            };
        case "unwrap":
            return { kind: "unwrap", counterparty: action.asset };
        case "wrap":
            return { kind: "wrap", counterparty: action.assetOut };
    }
}

/** By what moved, for a transaction whose call is not known. */
function classifyMined(mined: Mined, holder: Holder): Classification {
    const { address, assets, network } = holder;
    const followed = mined.transfers.filter(({ asset }) => assets.has(asset));
    const out = followed.find(({ from }) => from === address);
    const into = followed.find(({ from }) => from !== address);
    if (
        (out && into) ||
        (mined.from === address && isSwapRouter(mined.to, network))
    )
        return { kind: "swap", counterparty: mined.to };
    if (out) return payment(out.to, holder);
    if (into)
        return {
            kind: into.from === network.onRampAddress ? "buy" : "receive",
            counterparty: into.from,
        };
    return {
        kind: mined.to === address ? "cancel" : "call",
        counterparty: mined.to,
    };
}

/** What a transaction was to the holder. The action is null if its call is not known. */
export function classify(
    action: CallAction | null,
    mined: Mined | null,
    holder: Holder,
): Classification | null {
    if (mined?.from === holder.address && mined.to === null)
        return { kind: "deploy", counterparty: mined.created ?? null };
    if (action && action.type !== "call") return classifyAction(action, holder);
    const moved = mined && classifyMined(mined, holder);
    // A call that the decoder cannot read is still an exchange if one asset left and another came.
    return !action || moved?.kind === "swap"
        ? moved
        : classifyAction(action, holder);
}
