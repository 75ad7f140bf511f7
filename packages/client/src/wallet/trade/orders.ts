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
import type { Job, Tasks } from "../../core/tasks/index.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { Consent, TransactionSender } from "../send/transactionSender.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient, GatewayOrigin } from "../shared/gatewayClient.ts";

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
    /** The wallet server that made it, and the only one that knows it. Absent for the chat server. */
    origin: z.string().optional(),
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

export function originOf(order: StoredOrder | undefined): GatewayOrigin {
    return order?.origin ?? null;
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
    tasks: Tasks;
}

/** Buying and selling by card. The card goes to the server once and is kept nowhere. */
export class Orders {
    readonly #deps: Deps;
    /** Apart from the wallet's own poll, which a former server that is gone must not hold up. */
    readonly #pollFormerServers: Job;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#pollFormerServers = deps.tasks.job(async () => {
            const current = await deps.gateway.currentOrigin();
            for (const order of this.#open())
                if (originOf(order) !== current) await this.#pollOrder(order);
        });
    }

    /** An open order under an hour old is polled even while no wallet screen is shown. */
    get hasRecentOpenOrder(): boolean {
        return this.#open().some(
            ({ createdAt }) => this.#deps.clock.now() - createdAt < HOUR,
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
        const current = await this.#deps.gateway.currentOrigin();
        for (const order of this.#open())
            if (originOf(order) === current) await this.#pollOrder(order);
            else this.#pollFormerServers.wake();
    }

    async #create(terms: OrderTerms, card: Card): Promise<StoredOrder> {
        const { address, gateway, clock } = this.#deps;
        const origin = await gateway.currentOrigin();
        const order = {
            ...terms,
            ...(await gateway
                .at(origin)
                .call(createOrder, { ...terms, address, card })),
            createdAt: clock.now(),
            isForgotten: false,
            ...(origin !== null && { origin }),
        };
        await this.#deps.orders.put(order.id, order);
        return order;
    }

    #open(): StoredOrder[] {
        return this.#deps.orders
            .values()
            .filter(({ isForgotten }) => !isForgotten);
    }

    async #pollOrder(stored: StoredOrder): Promise<void> {
        const { id, side, status } = stored;
        const gateway = this.#deps.gateway.at(originOf(stored));
        const progress = await (side === "buy" && status === "created"
            ? this.#pay(gateway, id)
            : gateway.call(readOrder, { id }));
        const order = await this.#deps.orders.update(id, (known) => {
            if (isSettled(known)) return known;
            return progress
                ? { ...known, ...progress }
                : { ...known, isForgotten: true };
        });
        if (!order || !isSettled(order)) return;
        await gateway.call(forgetOrder, { id });
        await this.#deps.orders.update(id, (known) => ({
            ...known,
            isForgotten: true,
        }));
    }

    #pay(gateway: GatewayClient, id: string): Promise<null | OrderProgress> {
        return gateway.call(payOrder, { id }).catch((error: unknown) => {
            if (isRefusal(error, "no_order") || isRefusal(error, "not_offered"))
                return gateway.call(readOrder, { id });
            throw error;
        });
    }
}
