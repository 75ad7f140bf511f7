import { Transaction } from "ethers";

import { DEFAULT_SLIPPAGE_PERCENT, parseSlippage } from "../index.ts";
import { CONSENT, CONTRACTS } from "./support.ts";

/** Assets are "ETH" or a contract's name. */
export const termsOf = (
    asset,
    assetOut,
    amount,
    slippage = DEFAULT_SLIPPAGE_PERCENT,
) => ({
    asset: CONTRACTS[asset] ?? asset,
    assetOut: CONTRACTS[assetOut] ?? assetOut,
    amount,
    slippage: parseSlippage(slippage),
});

export function swapsOn(chain) {
    /** Signs the plan's next transaction, and mines it. */
    async function step(holder, terms) {
        const plan = await holder.wallet.swaps.plan(terms);
        const hash = await holder.wallet.send(plan.prepared, {
            ...CONSENT,
            despiteWarnings: true,
        });
        await chain.mine();
        const { fee } = await chain.node.getTransactionReceipt(hash);
        return { ...plan, action: plan.prepared.action, fee, hash };
    }
    return {
        step,
        balanceOf: (name, address) =>
            name === "ETH"
                ? chain.node.getBalance(address)
                : chain.contract(name).balanceOf(address),
        start: async (options?) => chain.holder(await chain.world(), options),

        /** The approvals and the swap. The fee is that of all of them. */
        async swap(holder, terms) {
            for (let fees = 0n; ;) {
                const done = await step(holder, terms);
                fees += done.fee;
                if (done.action.type !== "approve")
                    return { ...done, fee: fees };
            }
        },

        /** Somebody else makes the prepared swap, ahead of all that waits for the next block. */
        frontRun({ unsigned }) {
            const { data, to, value } = Transaction.from(unsigned);
            const price = 100_000_000_000n;
            return chain.stranger.sendTransaction({
                data,
                to,
                value,
                gasLimit: 1_000_000,
                maxFeePerGas: price,
                maxPriorityFeePerGas: price,
            });
        },
    };
}
