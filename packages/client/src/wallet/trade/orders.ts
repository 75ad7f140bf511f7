import { z } from "zod";

import { countSchema, HOUR, isRefusal } from "@ecmw/wire";
import {
    type Asset,
    type Card,
    createOrder,
    forgetOrder,
    isSettled,
    minorDigitsOf,
    orderIdSchema,
    type OrderProgress,
    orderProgressSchema,
    type OrderTerms,
    orderTermsSchema,
    payOrder,
    type Prices,
    readOrder,
    readOrderDesk,
} from "@ecmw/wire/chain";

import type { Entry } from "../activity/transactionRecord.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { Consent, Sender } from "../send/transactionSender.ts";
import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";

import { amountFor, fiatValueOf, formatFiat } from "../assets/fiat.ts";
import { WalletError } from "../shared/errors.ts";

export const orderSchema = z.object({
    id: orderIdSchema,
    ...orderTermsSchema.shape,
    ...orderProgressSchema.shape,
    createdAt: countSchema,
    /** The server has no record of it any more. If it is not settled by then, its end is unknown. */
    isForgotten: z.boolean(),
});
export type Order = z.infer<typeof orderSchema>;

function noPrice({ symbol }: Asset, currency: string): never {
    throw new WalletError(
        "unavailable",
        `There is no price for ${symbol} in ${currency} right now.`,
    );
}

function checked(terms: OrderTerms): OrderTerms {
    if (terms.amount === "0" || terms.fiatMinor === 0)
        throw new WalletError(
            "amount",
            "That amount is too small for an order.",
        );
    if (!orderTermsSchema.safeParse(terms).success)
        throw new WalletError(
            "amount",
            "That amount is too large for an order.",
        );
    return terms;
}

export function termsOfPurchase(
    fiatMinor: bigint,
    asset: Asset,
    fiatCurrency: string,
    prices: Prices,
): OrderTerms {
    const terms = checked({
        side: "buy",
        asset: asset.id,
        amount: "1",
        fiatMinor: Number(fiatMinor),
        fiatCurrency,
    });
    const amount =
        amountFor(
            terms.fiatMinor / 10 ** minorDigitsOf(fiatCurrency),
            asset,
            fiatCurrency,
            prices,
        ) ?? noPrice(asset, fiatCurrency);
    return checked({ ...terms, amount: String(amount) });
}

export function termsOfSale(
    amount: bigint,
    asset: Asset,
    fiatCurrency: string,
    prices: Prices,
): OrderTerms {
    const worth =
        fiatValueOf(amount, asset, fiatCurrency, prices) ??
        noPrice(asset, fiatCurrency);
    return checked({
        side: "sell",
        asset: asset.id,
        amount: String(amount),
        fiatMinor: Math.round(worth * 10 ** minorDigitsOf(fiatCurrency)),
        fiatCurrency,
    });
}

export function formatOrderPrice({
    fiatCurrency,
    fiatMinor,
}: OrderTerms): string {
    return formatFiat(
        fiatMinor / 10 ** minorDigitsOf(fiatCurrency),
        fiatCurrency,
    );
}

/** The server names a sale's transfer only at 12 confirmations, and knows nothing of one that never reached it. */
function withDeposit(order: Order, entries: Entry[]): Order {
    if (order.side !== "sell" || order.status !== "created") return order;
    const deposits = entries
        .filter(({ own }) => own?.orderId === order.id)
        .sort((a, b) => b.createdAt - a.createdAt);
    const mined = deposits.find(({ place }) => place === "block");
    const isVoid =
        !mined &&
        deposits.length > 0 &&
        deposits.every(
            ({ final, own }) => final || own?.rejection === "order-closed",
        );
    return {
        ...order,
        status: isVoid ? "refused" : "created",
        txHash: (mined ?? deposits[0])?.hash ?? null,
    };
}

/** Buying and selling by card. The card goes to the server once and is kept nowhere. */
export class Orders {
    readonly #context: WalletContext;
    readonly #builder: TransactionBuilder;
    readonly #orders: Shelf<Order>;
    readonly #sender: Sender;

    constructor(
        context: WalletContext,
        orders: Shelf<Order>,
        builder: TransactionBuilder,
        sender: Sender,
    ) {
        this.#context = context;
        this.#orders = orders;
        this.#builder = builder;
        this.#sender = sender;
    }

    /** Whether an order is young enough to be worth following while nobody looks. */
    get hasRecentOpenOrder(): boolean {
        return this.#orders
            .values()
            .some(
                ({ createdAt, isForgotten }) =>
                    !isForgotten && this.#context.now() - createdAt < HOUR,
            );
    }

    /** Newest first. */
    list(entries: Entry[]): Order[] {
        return this.#orders
            .values()
            .map((order) => withDeposit(order, entries))
            .sort((a, b) => b.createdAt - a.createdAt);
    }

    async isAvailable(): Promise<boolean> {
        return (
            this.#context.network.onRampAddress !== undefined &&
            (await this.#context.ask(readOrderDesk, {})).isOpen
        );
    }

    /** The order is saved before the card is charged, so a lost answer cannot lose the purchase. */
    async buy(terms: OrderTerms, card: Card): Promise<string> {
        const order = await this.#create(terms, card);
        await this.#follow(order).catch(() => undefined);
        return order.id;
    }

    /** The recipient is the configuration's on-ramp address. The server is never asked for one. */
    async prepareSale({
        amount,
        asset,
    }: OrderTerms): Promise<PreparedTransaction> {
        const { name, onRampAddress } = this.#context.network;
        if (onRampAddress === undefined)
            throw new WalletError(
                "unavailable",
                `Sell is unavailable on ${name}.`,
            );
        const prepared = await this.#builder.transfer(
            asset,
            onRampAddress,
            BigInt(amount),
        );
        return {
            ...prepared,
            warnings: prepared.warnings.filter(
                ({ kind }) => kind !== "on-ramp",
            ),
        };
    }

    async sell(
        terms: OrderTerms,
        card: Card,
        prepared: PreparedTransaction,
        consent: Consent,
    ): Promise<string> {
        const { action } = prepared;
        if (
            action.type !== "transfer" ||
            action.asset !== terms.asset ||
            action.amount !== terms.amount
        ) {
            throw new WalletError(
                "changed",
                "The amount has changed since this review. Check it again.",
            );
        }
        const { own } = await this.#sender.send(prepared, consent, {
            openOrder: async () => {
                const { id, status } = await this.#create(terms, card);
                if (status === "refused")
                    throw new WalletError(
                        "card",
                        "This card cannot take payouts, so nothing was sent. Try another card.",
                    );
                return id;
            },
        });
        return own.orderId ?? "";
    }

    async follow(): Promise<void> {
        for (const order of this.#orders.values())
            if (!order.isForgotten) await this.#follow(order);
    }

    async #create(terms: OrderTerms, card: Card): Promise<Order> {
        const { address, ask, now } = this.#context;
        const order = {
            ...terms,
            ...(await ask(createOrder, { ...terms, address, card })),
            createdAt: now(),
            isForgotten: false,
        };
        await this.#orders.put(order.id, order);
        return order;
    }

    async #follow({ id, side, status }: Order): Promise<void> {
        const progress = await (side === "buy" && status === "created"
            ? this.#pay(id)
            : this.#context.ask(readOrder, { id }));
        const order = await this.#orders.change(id, (known) => {
            if (isSettled(known)) return known;
            return progress
                ? { ...known, ...progress }
                : { ...known, isForgotten: true };
        });
        if (!order || !isSettled(order)) return;
        await this.#context.ask(forgetOrder, { id });
        await this.#orders.change(id, (known) => ({
            ...known,
            isForgotten: true,
        }));
    }

    #pay(id: string): Promise<null | OrderProgress> {
        return this.#context.ask(payOrder, { id }).catch((error: unknown) => {
            if (isRefusal(error, "no_order") || isRefusal(error, "not_offered"))
                return this.#context.ask(readOrder, { id });
            throw error;
        });
    }
}
