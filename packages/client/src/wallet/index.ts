export { deriveAccounts } from "./accounts/discovery.ts";
export { candidateAccounts } from "./accounts/records.ts";
export type { Activity, Movement } from "./activity/activity.ts";
export { AddressBook, type SavedAddress } from "./addressBook/addressBook.ts";
export { type OpenAllowance } from "./allowances/allowances.ts";
export type { Grantee } from "./allowances/siteGrants.ts";
export * from "./assets/fiat.ts";
export { parseFiatAmount } from "./assets/fiatAmount.ts";
export { describeLimit } from "./assets/limit.ts";
export { actionOf, type CallAction, spendingOf } from "./calldata/action.ts";
export * from "./calldata/amountScale.ts";
export { AddressRequests } from "./chat/addressRequests.ts";
export { ChatPayments, type ChatPaymentsView } from "./chat/chatPayments.ts";
export {
    type CheckedClaim,
    checkPayment,
    type PaymentCheck,
    type PaymentState,
} from "./chat/claims.ts";
export * from "./chat/kinds.ts";
export { provedAccount } from "./chat/payees.ts";
export {
    checkPaymentRequest,
    type Closing,
    closingOf,
    type RequestCheck,
} from "./chat/requests.ts";
export { historyCsvOf } from "./history/csv.ts";
export {
    type HistoryRow,
    historyRowsOf,
    transactionsOf,
} from "./history/rows.ts";
export { formatAddress, parseAddress } from "./input/address.ts";
export * from "./input/amount.ts";
export * from "./input/card.ts";
export { nameOfChain } from "./input/chains.ts";
export * from "./input/paymentLink.ts";
export type { Beneficiary } from "./send/actionWarnings.ts";
export { describeChanges, describeUnits } from "./send/effects.ts";
export type { PreparedTransaction } from "./send/review.ts";
export type { Consent } from "./send/transactionSender.ts";
export { requireAcknowledged, type Warning } from "./send/warnings.ts";
export * from "./shared/errors.ts";
export { GatewayClient } from "./shared/gatewayClient.ts";
export type { Order } from "./trade/orders.ts";
export {
    formatOrderLimits,
    formatOrderPrice,
    termsOfPurchase,
    termsOfSale,
} from "./trade/orderTerms.ts";
export {
    DEFAULT_SLIPPAGE_PERCENT,
    parseSlippage,
    type SwapPlan,
} from "./trade/swaps.ts";
export * from "./view.ts";
export { Wallet } from "./wallet.ts";
export * from "./wallets.ts";
export { WalletServer, type WalletServerView } from "./walletServer.ts";
export {
    allowanceIdOf,
    type AllowanceKey,
    type Asset,
    assetOf,
    type Card,
    CONFIRMATIONS_NEEDED,
    ETH,
    isSettled,
    shareAfterFees,
    TEST_CARDS,
    wrappedEthToken,
} from "@ecmw/wire/chain";
