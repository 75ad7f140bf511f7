import type { Message } from "@ecmw/client/conversations";
import type {
    Asset,
    Card,
    ChatPayee,
    Consent,
    OrderTerms,
    PreparedTransaction,
    SwapTerms,
    Token,
} from "@ecmw/client/wallet";

import { command } from "../command.ts";

/** Gives how to stop. */
export const watchWallet = command(({ account }) => account.wallet.watch());
export const getTestFunds = command(({ account }) =>
    account.wallet.getTestFunds(),
);

export const inspectToken = command(({ account }, contract: string) =>
    account.wallet.tokens.inspect(contract),
);
export const addToken = command(({ account }, token: Token) =>
    account.wallet.tokens.add(token),
);
export const removeToken = command(({ account }, contract: string) =>
    account.wallet.tokens.remove(contract),
);

export const prepareTransfer = command(
    (
        { account: { wallet } },
        asset: string,
        to: string,
        amount: "max" | bigint,
    ) =>
        amount === "max"
            ? wallet.builder.transferAll(asset, to)
            : wallet.builder.transfer(asset, to, amount),
);
export const prepareReplacement = command(
    ({ account }, hash: string, way: "cancel" | "speed-up") =>
        account.wallet.builder.replacement(hash, way),
);
export const planSwap = command(({ account }, terms: SwapTerms) =>
    account.wallet.swaps.plan(terms),
);
export const sendTransaction = command(
    (
        { account },
        prepared: PreparedTransaction,
        consent: Consent,
        payee?: ChatPayee,
    ) =>
        payee
            ? account.chatPayments.pay(prepared, consent, payee)
            : account.wallet.send(prepared, consent),
);

export const checkOrderDesk = command(({ account }) =>
    account.wallet.orders.isAvailable(),
);
export const buyAsset = command(({ account }, terms: OrderTerms, card: Card) =>
    account.wallet.orders.buy(terms, card),
);
export const prepareSale = command(({ account }, terms: OrderTerms) =>
    account.wallet.orders.prepareSale(terms),
);
export const sellAsset = command(
    (
        { account },
        terms: OrderTerms,
        card: Card,
        prepared: PreparedTransaction,
        consent: Consent,
    ) => account.wallet.orders.sell(terms, card, prepared, consent),
);

export const askForAddress = command(({ account }, contactKey: string) =>
    account.chatPayments.requestAddress(contactKey),
);
export const shareAddress = command(({ account }, contactKey: string) =>
    account.contacts.setShareAddress(contactKey, true),
);
export const requestPayment = command(
    ({ account }, contactKey: string, asset: Asset, amount: bigint) =>
        account.chatPayments.requestPayment(contactKey, asset, amount),
);
export const notePayment = command(({ account }, message: Message) =>
    account.tasks.run(() => account.chatPayments.recordClaim(message)),
);
