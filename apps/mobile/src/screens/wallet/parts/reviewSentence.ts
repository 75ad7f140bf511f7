import {
    type CallAction,
    ETH,
    formatAddress,
    formatBriefly,
    type PreparedTransaction,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { amountText, limitText } from "./reviewRows";

function actionSentence(action: CallAction, wallet: WalletOverview): string {
    const party = (address: string): string =>
        [wallet.names[address], formatAddress(address)]
            .filter(Boolean)
            .join(", ");
    const text = (asset: string, amount: string): string =>
        amountText(asset, amount, wallet);
    switch (action.type) {
        case "approve":
            return action.amount === "0" && !action.isIncrease
                ? `Remove the allowance of ${party(action.spender)}`
                : `Let ${party(action.spender)} spend ${limitText(action, wallet)}`;
        case "approve-all":
            return action.isApproved
                ? `Let ${party(action.spender)} take every NFT of this collection`
                : `Remove the approval of ${party(action.spender)}`;
        case "call":
            return `Call the contract with ${text(ETH.id, action.value)}`;
        case "cancel":
            return "Cancel the transaction";
        case "deploy":
            return `Create a contract with ${text(ETH.id, action.value)}`;
        case "swap":
            return `Swap ${text(action.asset, action.amount)} for at least ${text(action.assetOut, action.minimumOut)}`;
        case "transfer":
            return `Send ${text(action.asset, action.amount)} to ${party(action.to)}`;
        case "transfer-from":
            return `Move tokens from ${party(action.from)} to ${party(action.to)}`;
        case "unwrap":
            return `Unwrap ${text(ETH.id, action.amount)}`;
        case "wrap":
            return `Wrap ${text(ETH.id, action.amount)}`;
    }
}

/** The review as one sentence, for the passcode prompt. */
export function reviewSentence(
    { action, fee }: PreparedTransaction,
    wallet: WalletOverview,
): string {
    return `${actionSentence(action, wallet)}. The fee is at most ${formatBriefly(fee.max, ETH, "up")}.`;
}
