import {
    type Call,
    type Fee,
    gasLimitFor,
    gasTermsFor,
} from "@ecmw/wire/chain";

import type { SwapAction } from "../calldata/swap.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";

import { erc20 } from "../calldata/abi.ts";
import { requireFee } from "../send/funds.ts";
import { WalletError } from "../shared/errors.ts";

/** About what an ERC-20 `approve` takes before the Amsterdam fork, which is also how quotes count gas. */
export const APPROVAL_GAS = 46_000n;

/** Approves exactly the amount. Tokens such as USDT take a new allowance only after the old one is set to 0. */
export function prepareApproval(
    builder: TransactionBuilder,
    { amount, asset, router }: SwapAction,
    allowance: bigint,
): Promise<PreparedTransaction> {
    const approve = (value: string): Promise<PreparedTransaction> =>
        builder.call({
            to: asset,
            value: "0",
            data: erc20.encodeFunctionData("approve", [router, value]),
        });
    return approve(amount).catch((error: unknown) => {
        if (
            allowance > 0n &&
            error instanceof WalletError &&
            error.problem === "would-fail"
        )
            return approve("0");
        throw error;
    });
}

/** An approval is wasted if it leaves no ETH for the swap, which cannot be simulated before it. */
export function requireSwapFee(
    approval: PreparedTransaction,
    swap: { action: SwapAction; call: Call; gas: number },
    fee: Fee,
    state: SendState,
): void {
    const approvalFee = BigInt(approval.fee.expected);
    const approvalGas =
        approvalFee / (BigInt(fee.baseFee) + BigInt(fee.tip) || 1n);
    // What the approval takes above the usual is the price of new storage, which the swap pays too.
    const gas = String(BigInt(swap.gas) + approvalGas - APPROVAL_GAS);
    const { gasLimit, maxFeePerGas } = gasTermsFor(
        gasLimitFor(swap.call, { gas }, fee),
        fee,
    );
    requireFee(swap.action, approvalFee + gasLimit * maxFeePerGas, state);
}
