import { keccak256, Transaction } from "ethers";

import { orNull, toHex } from "@ecmw/crypto";
import { MINUTE, Refusal } from "@ecmw/wire";
import {
    type Card,
    MAX_ORDER_USD,
    MIN_ORDER_USD,
    NATIVE_ASSET,
    type OrderProgress,
    type OrderTerms,
    transferCall,
} from "@ecmw/wire/chain";

import type { RandomBytes } from "../../primitives.ts";
import type { InTurn } from "../hotWallet.ts";
import type { OrderRow } from "./tables.ts";

import { logFault } from "../../log.ts";
import { NodeUnavailable } from "../node/index.ts";
import { appraise } from "./pricing.ts";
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
    const due = transferCall(order.asset, wallet.address, BigInt(order.amount));
    return orNull(() => {
        const { chainId, data, from, nonce, to, value } =
            Transaction.from(signed);
        const isDue =
            chainId === BigInt(network.chainId) &&
            from?.toLowerCase() === order.address &&
            to?.toLowerCase() === due.to &&
            String(value) === due.value &&
            data === due.data;
        return isDue ? nonce : null;
    });
}

/** Takes card orders and sees them through. Whatever changes an order takes its turn. */
export class OrderDesk {
    readonly #inTurn: InTurn;
    readonly #ramp: OnRamp;
    readonly #randomBytes: RandomBytes;

    constructor(ramp: OnRamp, inTurn: InTurn, randomBytes: RandomBytes) {
        this.#inTurn = inTurn;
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
        await this.#checkPrice(terms);
        if (terms.side === "buy") await this.#checkStock(terms);
        const { cardToken, takesPayouts } =
            await this.#ramp.processor.tokenize(card);
        const id = toHex(this.#randomBytes(16));
        if (terms.side === "sell" && !takesPayouts)
            return { id, status: "refused", txHash: null };
        const { amount, asset, fiatCurrency, fiatMinor, side } = terms;
        await this.#ramp.book.add({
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
        const { book } = this.#ramp;
        return this.#inTurn(async () => {
            const order = await book.find(id);

            if (order?.side === "buy" && order.status === "created") {
                const status =
                    book.ageOf(order) > PRICE_HOLD ? "refused" : "charging";
                await book.change(order, { status });
                await this.#advance(id);
            }
            const progress = await book.progress(id);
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
        const { book, gateway } = this.#ramp;
        return this.#inTurn(async () => {
            const [order, deposits, hash] = [
                await book.find(id),
                await book.depositsOf(id),
                keccak256(signed),
            ];
            if (deposits.includes(hash)) return true;
            if (
                order?.side !== "sell" ||
                order.status !== "created" ||
                deposits.length >= MAX_DEPOSITS
            )
                return false;
            if (deposits.length === 0 && book.ageOf(order) > PRICE_HOLD)
                return false;
            const nonce = nonceOfDeposit(signed, order, this.#ramp);
            // At two nonces both could arrive, and the order pays for one.
            if (nonce === null || nonce !== (order.deposit_nonce ?? nonce))
                return false;
            const [place] = await gateway.lookUp({
                address: order.address,
                hashes: [hash],
            });
            const account = await gateway.balances({
                address: order.address,
                tokens: [],
            });
            if (place !== "unknown" || nonce < account.nonce) return false;
            await book.change(order, { deposit_nonce: nonce });
            return book.addDeposit(id, hash);
        });
    }

    async advanceAll(): Promise<void> {
        for (const { id } of await this.#ramp.book.open())
            await this.#inTurn(() => this.#advance(id));
    }

    /** A failure leaves the order for the next round, and must not hold up the others. */
    async #advance(id: string): Promise<void> {
        try {
            const order = await this.#ramp.book.find(id);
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

    async #checkPrice(terms: OrderTerms): Promise<void> {
        const { gateway, network } = this.#ramp;
        const appraisal = appraise(terms, await gateway.prices(), network);
        if (!appraisal) {
            throw new Refusal(
                409,
                "no_price",
                "There is no price for this asset in this currency right now.",
            );
        }
        const { perDollar, price } = appraisal;
        if (price !== "held") {
            throw new Refusal(
                409,
                "price_moved",
                "The price has moved. Check the new amount and try again.",
            );
        }
        if (
            terms.fiatMinor < Math.floor(MIN_ORDER_USD * perDollar) ||
            terms.fiatMinor > MAX_ORDER_USD * perDollar
        ) {
            throw new Refusal(
                400,
                "order_size",
                `An order must be worth between ${MIN_ORDER_USD} and ${MAX_ORDER_USD} US dollars.`,
            );
        }
    }
}
