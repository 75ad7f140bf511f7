import { keccak256, Transaction } from "ethers";

import type { Mutex } from "@ecmw/wire";

import { orNull, toHex } from "@ecmw/crypto";
import { MINUTE, Refusal } from "@ecmw/wire";
import {
    type Card,
    NATIVE_ASSET,
    type OrderProgress,
    type OrderTerms,
    transferCall,
} from "@ecmw/wire/chain";

import type { RandomBytes } from "../../primitives.ts";
import type { OrderRow } from "./tables.ts";

import { logFault } from "../../log.ts";
import { NodeUnavailable } from "../node/index.ts";
import { requireFairTerms } from "./pricing.ts";
import { advance, type OnRamp } from "./settlement.ts";

const PRICE_HOLD = 15 * MINUTE;
/** The first deposit and its speed-ups. */
const MAX_DEPOSITS = 20;

/** Null unless the bytes are the seller's transfer of exactly the order's amount to the on-ramp. */
function nonceOfDeposit(
    signed: string,
    order: OrderRow,
    { network, wallet }: OnRamp,
): null | number {
    const expected = transferCall(
        order.asset,
        wallet.address,
        BigInt(order.amount),
    );
    return orNull(() => {
        const { chainId, data, from, nonce, to, value } =
            Transaction.from(signed);
        const matches =
            chainId === BigInt(network.chainId) &&
            from?.toLowerCase() === order.address &&
            to?.toLowerCase() === expected.to &&
            String(value) === expected.value &&
            data === expected.data;
        return matches ? nonce : null;
    });
}

/** Creates card orders and advances them until they settle. Every change to an order holds the mutex. */
export class OrderService {
    readonly #mutex: Mutex;
    readonly #ramp: OnRamp;
    readonly #randomBytes: RandomBytes;

    constructor(ramp: OnRamp, mutex: Mutex, randomBytes: RandomBytes) {
        this.#mutex = mutex;
        this.#ramp = ramp;
        this.#randomBytes = randomBytes;
    }

    async create({
        address,
        card,
        ...terms
    }: OrderTerms & { address: string; card: Card }): Promise<
        OrderProgress & { id: string }
    > {
        const { gateway, network } = this.#ramp;
        requireFairTerms(terms, await gateway.prices(), network);
        if (terms.side === "buy") await this.#checkStock(terms);
        const { cardToken, takesPayouts } =
            await this.#ramp.processor.tokenize(card);
        const id = toHex(this.#randomBytes(16));
        if (terms.side === "sell" && !takesPayouts)
            return { id, status: "refused", txHash: null };
        const { amount, asset, fiatCurrency, fiatMinor, side } = terms;
        await this.#ramp.store.add({
            id,
            side,
            status: "created",
            asset,
            amount,
            fiat_minor: fiatMinor,
            fiat_currency: fiatCurrency,
            address,
            card_token: cardToken,
        });
        return { id, status: "created", txHash: null };
    }

    pay(id: string): Promise<OrderProgress> {
        const { store } = this.#ramp;
        return this.#mutex(async () => {
            const order = await store.find(id);

            if (order?.side === "buy" && order.status === "created") {
                const status =
                    store.ageOf(order) > PRICE_HOLD ? "refused" : "charging";
                await store.update(order, { status });
                await this.#advance(id);
            }
            const progress = await store.progress(id);
            if (!progress)
                throw new Refusal(404, "no_order", "This order has expired.");
            return progress;
        });
    }

    /**
     * Ties a seller's transaction to the order before it is broadcast. One that the chain has
     * already seen is refused, since anyone could have copied it from there.
     */
    acceptDeposit(id: string, signed: string): Promise<boolean> {
        const { store, gateway } = this.#ramp;
        return this.#mutex(async () => {
            const [order, deposits, hash] = [
                await store.find(id),
                await store.depositsOf(id),
                keccak256(signed),
            ];
            if (deposits.includes(hash)) return true;
            if (
                order?.side !== "sell" ||
                order.status !== "created" ||
                deposits.length >= MAX_DEPOSITS
            )
                return false;
            if (deposits.length === 0 && store.ageOf(order) > PRICE_HOLD)
                return false;
            const nonce = nonceOfDeposit(signed, order, this.#ramp);
            // Deposits with different nonces could both be mined, and the order pays for only one.
            if (nonce === null || nonce !== (order.deposit_nonce ?? nonce))
                return false;
            const [lookup] = await gateway.lookUp({
                address: order.address,
                hashes: [hash],
            });
            const account = await gateway.balances({
                address: order.address,
                tokens: [],
            });
            if (lookup !== "unknown" || nonce < account.nonce) return false;
            await store.update(order, { deposit_nonce: nonce });
            return store.addDeposit(id, hash);
        });
    }

    async advanceAll(): Promise<void> {
        for (const { id } of await this.#ramp.store.listOpen())
            await this.#mutex(() => this.#advance(id));
    }

    /** A failure leaves the order for the next round, and must not hold up the others. */
    async #advance(id: string): Promise<void> {
        try {
            const order = await this.#ramp.store.find(id);
            if (order) await advance(this.#ramp, order);
        } catch (error) {
            if (!(error instanceof NodeUnavailable)) logFault("order", error);
        }
    }

    async #checkStock({ amount, asset }: OrderTerms): Promise<void> {
        const { gateway, wallet } = this.#ramp;
        const { amounts } = await gateway.balances({
            address: wallet.address,
            tokens: asset === NATIVE_ASSET ? [] : [asset],
        });
        if (BigInt(amounts[asset] ?? 0) < BigInt(amount))
            throw new Refusal(
                409,
                "out_of_stock",
                "The card service cannot deliver that much right now. Try a smaller amount.",
            );
    }
}
