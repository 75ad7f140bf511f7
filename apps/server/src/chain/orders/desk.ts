import { formatUnits, keccak256, Transaction } from "ethers";
import { randomBytes } from "node:crypto";

import { orNull } from "@ecmw/crypto";
import { MINUTE, Refusal } from "@ecmw/wire";
import {
    type Card,
    listedAssets,
    MAX_ORDER_USD,
    MIN_ORDER_USD,
    minorDigitsOf,
    type Network,
    type OrderProgress,
    type OrderTerms,
} from "@ecmw/wire/chain";

import type { InTurn } from "../hotWallet.ts";

import { logFault } from "../../log.ts";
import { NodeUnavailable } from "../node/index.ts";
import { advance, type OnRamp } from "./settlement.ts";

/** The app proposes the terms that it showed. They stand if the price has moved no further than this. */
const PRICE_TOLERANCE = 0.005;
const PRICE_HOLD = 15 * MINUTE;
/** The first deposit and its speed-ups. */
const MAX_DEPOSITS = 20;

/** Takes card orders and sees them through. Whatever changes an order takes its turn. */
export class OrderDesk {
    readonly #inTurn: InTurn;
    readonly #network: Network;
    readonly #ramp: OnRamp;

    constructor(ramp: OnRamp, network: Network, inTurn: InTurn) {
        this.#inTurn = inTurn;
        this.#ramp = ramp;
        this.#network = network;
    }

    async create({
        address,
        card,
        ...terms
    }: OrderTerms & { address: string; card: Card }): Promise<
        OrderProgress & { id: string }
    > {
        await this.#checkPrice(terms);
        const { cardToken, takesPayouts } =
            await this.#ramp.processor.tokenize(card);
        const id = randomBytes(16).toString("hex");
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
            const deposit = orNull(() => Transaction.from(signed));
            if (
                !deposit ||
                orNull(() => deposit.from)?.toLowerCase() !== order.address
            )
                return false;
            const [place] = await gateway.lookUp({
                address: order.address,
                hashes: [hash],
            });
            const account = await gateway.balances({
                address: order.address,
                tokens: [],
            });
            return (
                place === "unknown" &&
                deposit.nonce >= account.nonce &&
                book.addDeposit(id, hash)
            );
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

    async #checkPrice({
        amount,
        asset,
        fiatCurrency,
        fiatMinor,
    }: OrderTerms): Promise<void> {
        const { rates, usd } = await this.#ramp.gateway.prices();
        const listed = listedAssets(this.#network).find(
            ({ id }) => id === asset,
        );
        const [price, rate] = [usd[asset], rates[fiatCurrency]];
        if (!listed || price === undefined || rate === undefined) {
            throw new Refusal(
                409,
                "no_price",
                "There is no price for this asset in this currency right now.",
            );
        }
        const perDollar = rate * 10 ** minorDigitsOf(fiatCurrency);
        const worth =
            Number(formatUnits(amount, listed.decimals)) * price * perDollar;
        // One minor unit of slack covers rounding.
        if (Math.abs(worth - fiatMinor) > worth * PRICE_TOLERANCE + 1) {
            throw new Refusal(
                409,
                "price_moved",
                "The price has moved. Check the new amount and try again.",
            );
        }
        if (
            fiatMinor < Math.floor(MIN_ORDER_USD * perDollar) ||
            fiatMinor > MAX_ORDER_USD * perDollar
        ) {
            throw new Refusal(
                400,
                "order_size",
                `An order must be worth between ${MIN_ORDER_USD} and ${MAX_ORDER_USD} US dollars.`,
            );
        }
    }
}
