import {
    type AllowanceKey,
    type Call,
    PERMIT2_ADDRESS,
} from "@ecmw/wire/chain";

import type { CallAction } from "../calldata/action.ts";

import { TOKEN_CALLS } from "../calldata/tokenCall.ts";

/** The allowance that an action sets, if it names one. */
export function allowanceKeyIn(action: CallAction): AllowanceKey | null {
    if (action.type === "approve-all")
        return {
            kind: "collection",
            asset: action.collection,
            spender: action.spender,
        };
    if (action.type !== "approve") return null;
    const { asset, permit2, spender } = action;
    if (!permit2) return { kind: "token", asset, spender };
    return permit2.contract === PERMIT2_ADDRESS
        ? { kind: "permit2", asset, spender }
        : null;
}

export function revocationCall({ asset, kind, spender }: AllowanceKey): Call {
    const call = (to: string, signature: string, args: unknown[]): Call => ({
        to,
        value: "0",
        data: TOKEN_CALLS.encodeFunctionData(signature, args),
    });
    switch (kind) {
        case "collection":
            return call(asset, "setApprovalForAll", [spender, false]);
        case "permit2":
            return call(
                PERMIT2_ADDRESS,
                "approve(address,address,uint160,uint48)",
                [asset, spender, 0, 0],
            );
        case "token":
            return call(asset, "approve(address,uint256)", [spender, 0]);
    }
}
