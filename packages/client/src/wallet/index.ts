export * from "./chat/kinds.ts";
export type { ChatPayee } from "./chat/payments.ts";
export * from "./chat/verdict.ts";
export * from "./errors.ts";
export * from "./fiat.ts";
export * from "./input/address.ts";
export * from "./input/amount.ts";
export * from "./input/card.ts";
export * from "./input/paymentLink.ts";
export type { Activity, Movement } from "./ledger/activity.ts";
export {
    formatOrderPrice,
    type Order,
    termsOfPurchase,
    termsOfSale,
} from "./orders.ts";
export { walletTokens } from "./records.ts";
export {
    type Action,
    actionOf,
    isUnlimited,
    spendingOf,
} from "./send/action.ts";
export type { Draft } from "./send/draft.ts";
export type { Consent } from "./send/sender.ts";
export type { Warning } from "./send/warnings.ts";
export {
    DEFAULT_SLIPPAGE_PERCENT,
    parseSlippage,
    type SwapPlan,
    type SwapTerms,
} from "./swap.ts";
export type { TokenFindings } from "./tokens.ts";
export * from "./view.ts";
export { Wallet } from "./wallet.ts";
export {
    type Asset,
    type Card,
    CONFIRMATIONS_NEEDED,
    ETH,
    isSettled,
    type OrderTerms,
    TEST_CARDS,
    type Token,
} from "@ecmw/wire/chain";
