import {
    type Call,
    type GasTerms,
    NATIVE_ASSET,
    simulateCall,
    type Simulation,
} from "@ecmw/wire/chain";

import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { SendState } from "./sendState.ts";

import { actionOf, type CallAction } from "../calldata/action.ts";
import { WalletError } from "../shared/errors.ts";

type Success = Simulation["outcome"] & { succeeds: true };

const PLAIN_REASONS: [RegExp, string][] = [
    [
        /INSUFFICIENT_OUTPUT_AMOUNT|Too little received/,
        "the swap would give less than the minimum. The price has moved, or the token charges a fee; allow more slippage to go on",
    ],
    [
        /Router: EXPIRED|Transaction too old/,
        "its deadline has passed. Check this phone's clock",
    ],
    [
        /less than block base fee/,
        "the network's fee has risen above what it offers",
    ],
    [
        /out ?of ?gas|gas required exceeds|intrinsic gas/i,
        "it would run out of gas",
    ],
    [
        /^execution reverted\W*$|^require\(false\)$|^EVM error/i,
        "the contract turns it down without a reason",
    ],
];

/** For a token transfer, the recipient to check is the one in the call data, not the token's contract. */
export function simulate(
    gateway: GatewayClient,
    call: Call,
    { address, network }: Pick<SendState, "address" | "network">,
    terms?: GasTerms,
): Promise<Simulation> {
    const action = actionOf(call, address, network);
    return gateway.call(simulateCall, {
        ...call,
        from: address,
        recipient: "to" in action ? action.to : call.to,
        ...(terms && {
            terms: {
                gasLimit: String(terms.gasLimit),
                maxFeePerGas: String(terms.maxFeePerGas),
                maxPriorityFeePerGas: String(terms.maxPriorityFeePerGas),
            },
        }),
    });
}

function wouldFail(reason: string): WalletError {
    return new WalletError(
        "would-fail",
        `This transaction would fail: ${reason}.`,
    );
}

/** Throws with the reason why the call would fail. */
export function requireSuccess(
    action: CallAction,
    { outcome }: Simulation,
    gasLimit: bigint,
): Success {
    if (!outcome.succeeds) {
        throw wouldFail(
            PLAIN_REASONS.find(([words]) => words.test(outcome.reason))?.[1] ??
                `the contract says "${outcome.reason}"`,
        );
    }
    if (BigInt(outcome.gas) > gasLimit)
        throw wouldFail("it would run out of gas");
    const callsToken =
        action.type === "approve" ||
        (action.type === "transfer" && action.asset !== NATIVE_ASSET);
    if (callsToken && /^0x0+$/.test(outcome.returned))
        throw wouldFail("the token's contract turns it down");
    return outcome;
}
