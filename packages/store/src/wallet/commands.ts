import type { Message } from "@ecmw/client/conversations";
import type {
    Asset,
    Card,
    ChatPayee,
    Consent,
    Draft,
    OrderTerms,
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

export const draftTransfer = command(
    (
        { account: { wallet } },
        asset: string,
        to: string,
        amount: "max" | bigint,
    ) =>
        amount === "max"
            ? wallet.drafter.transferAll(asset, to)
            : wallet.drafter.transfer(asset, to, amount),
);
export const draftReplacement = command(
    ({ account }, hash: string, way: "cancel" | "speed-up") =>
        account.wallet.drafter.replacement(hash, way),
);
export const planSwap = command(({ account }, terms: SwapTerms) =>
    account.wallet.swaps.plan(terms),
);
export const sendDraft = command(
    ({ account }, draft: Draft, consent: Consent, payee?: ChatPayee) =>
        account.wallet.send(draft, consent, payee),
);

export const checkOrderDesk = command(({ account }) =>
    account.wallet.orders.areTaken(),
);
export const buyAsset = command(({ account }, terms: OrderTerms, card: Card) =>
    account.wallet.orders.buy(terms, card),
);
export const draftSale = command(({ account }, terms: OrderTerms) =>
    account.wallet.orders.draftSale(terms),
);
export const sellAsset = command(
    (
        { account },
        terms: OrderTerms,
        card: Card,
        draft: Draft,
        consent: Consent,
    ) => account.wallet.orders.sell(terms, card, draft, consent),
);

export const askForAddress = command(({ account }, contactKey: string) =>
    account.wallet.payments.askForAddress(contactKey),
);
export const shareAddress = command(({ account }, contactKey: string) =>
    account.contacts.setShareAddress(contactKey, true),
);
export const requestPayment = command(
    ({ account }, contactKey: string, asset: Asset, amount: bigint) =>
        account.wallet.requestPayment(contactKey, asset, amount),
);
export const notePayment = command(({ account }, message: Message) =>
    account.tasks.run(() => account.wallet.payments.note(message)),
);
