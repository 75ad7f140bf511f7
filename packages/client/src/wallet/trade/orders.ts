import { z } from "zod";

import { countSchema, HOUR, isRefusal } from "@ecmw/wire";
import {
    type Asset,
    type Card,
    createOrder,
    forgetOrder,
    isSettled,
    type Network,
    orderIdSchema,
    type OrderProgress,
    orderProgressSchema,
    type OrderTerms,
    orderTermsSchema,
    payOrder,
    type Prices,
    readOrder,
    readOrderAvailability,
    type Rejection,
} from "@ecmw/wire/chain";

import type { Clock } from "../../core/platform.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { Consent, TransactionSender } from "../send/transactionSender.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import {
    isDropped,
    type TransactionRecord,
} from "../activity/transactionRecord.ts";
import { WalletError } from "../shared/errors.ts";
import { maxAmountOf } from "./maxAmount.ts";
import { largestSaleOf } from "./orderTerms.ts";

export const orderSchema = z.object({
    id: orderIdSchema,
    ...orderTermsSchema.shape,
    ...orderProgressSchema.shape,
    createdAt: countSchema,
    /** The server has no record of it any more. If it was not settled by then, its outcome is unknown. */
    isForgotten: z.boolean(),
});
type StoredOrder = z.infer<typeof orderSchema>;

export interface Order extends StoredOrder {
    /** Why a sale was refused: for its card, for a transfer that brought nothing, or for what the server said of that transfer. */
    refusal: "card" | "transfer" | null | Rejection;
}

/** Adds a sale's transfer from the wallet's own records, since the server reports it only at 12 confirmations. */
function withDeposit(order: StoredOrder, records: TransactionRecord[]): Order {
    const { side, status } = order;
    if (side !== "sell" || (status !== "created" && status !== "refused"))
        return { ...order, refusal: null };
    const deposits = records
        .filter(({ own }) => own?.orderId === order.id)
        .sort((a, b) => b.createdAt - a.createdAt);
    const [newest] = deposits;
    if (!newest)
        return { ...order, refusal: status === "refused" ? "card" : null };
    const mined = deposits.find(({ place }) => place === "block");
    const hasFailed =
        status === "refused" ||
        (!mined &&
            deposits.every((record) => record.final || isDropped(record)));
    const rejection =
        !mined && isDropped(newest) ? newest.own?.rejection : null;
    return {
        ...order,
        refusal: hasFailed ? (rejection ?? "transfer") : null,
        status: hasFailed ? "refused" : "created",
        txHash: (mined ?? newest).hash,
    };
}

interface Deps {
    address: string;
    builder: TransactionBuilder;
    clock: Clock;
    gateway: GatewayClient;
    network: Network;
    orders: ChainScopedStore<StoredOrder>;
    readState: () => Promise<SendState>;
    sender: TransactionSender;
}

/** Buying and selling by card. The card goes to the server once and is kept nowhere. */
export class Orders {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** An open order under an hour old is polled even while no wallet screen is shown. */
    get hasRecentOpenOrder(): boolean {
        return this.#deps.orders
            .values()
            .some(
                ({ createdAt, isForgotten }) =>
                    !isForgotten && this.#deps.clock.now() - createdAt < HOUR,
            );
    }

    /** Newest first. */
    list(records: TransactionRecord[]): Order[] {
        return this.#deps.orders
            .values()
            .map((order) => withDeposit(order, records))
            .sort((a, b) => b.createdAt - a.createdAt);
    }

    async isAvailable(): Promise<boolean> {
        return (
            this.#deps.network.onRampAddress !== undefined &&
            (await this.#deps.gateway.call(readOrderAvailability, {})).isOpen
        );
    }

    /** The order is saved before the card is charged, so a lost reply cannot lose the purchase. */
    async buy(terms: OrderTerms, card: Card): Promise<string> {
        const order = await this.#create(terms, card);
        await this.#pollOrder(order).catch(() => undefined);
        return order.id;
    }

    /** All of the asset that can be spent, or as much as the largest order takes. */
    async maxSale(
        asset: Asset,
        currency: string,
        prices: Prices,
    ): Promise<bigint> {
        const largest = largestSaleOf(asset, currency, prices);
        const spendable = await maxAmountOf(
            asset.id,
            await this.#deps.readState(),
            (amount) =>
                this.prepareSale({ asset: asset.id, amount: String(amount) }),
        );
        return spendable < largest ? spendable : largest;
    }

    /** The recipient is the configuration's on-ramp address. The server is never asked for one. */
    async prepareSale({
        amount,
        asset,
    }: Pick<OrderTerms, "amount" | "asset">): Promise<PreparedTransaction> {
        const { name, onRampAddress } = this.#deps.network;
        if (onRampAddress === undefined)
            throw new WalletError(
                "unavailable",
                `Sell is unavailable on ${name}.`,
            );
        const prepared = await this.#deps.builder.transfer(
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
        const { own } = await this.#deps.sender.send(prepared, consent, {
            createSale: async () => {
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

    async poll(): Promise<void> {
        for (const order of this.#deps.orders.values())
            if (!order.isForgotten) await this.#pollOrder(order);
    }

    async #create(terms: OrderTerms, card: Card): Promise<StoredOrder> {
        const { address, gateway, clock } = this.#deps;
        const order = {
            ...terms,
            ...(await gateway.call(createOrder, { ...terms, address, card })),
            createdAt: clock.now(),
            isForgotten: false,
        };
        await this.#deps.orders.put(order.id, order);
        return order;
    }

    async #pollOrder({ id, side, status }: StoredOrder): Promise<void> {
        const progress = await (side === "buy" && status === "created"
            ? this.#pay(id)
            : this.#deps.gateway.call(readOrder, { id }));
        const order = await this.#deps.orders.update(id, (known) => {
            if (isSettled(known)) return known;
            return progress
                ? { ...known, ...progress }
                : { ...known, isForgotten: true };
        });
        if (!order || !isSettled(order)) return;
        await this.#deps.gateway.call(forgetOrder, { id });
        await this.#deps.orders.update(id, (known) => ({
            ...known,
            isForgotten: true,
        }));
    }

    #pay(id: string): Promise<null | OrderProgress> {
        return this.#deps.gateway
            .call(payOrder, { id })
            .catch((error: unknown) => {
                if (
                    isRefusal(error, "no_order") ||
                    isRefusal(error, "not_offered")
                )
                    return this.#deps.gateway.call(readOrder, { id });
                throw error;
            });
    }
}
