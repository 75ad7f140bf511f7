import { keccak256, Transaction } from "ethers";

import { DAY, HOUR } from "@ecmw/wire";
import {
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Network,
    totalOf,
} from "@ecmw/wire/chain";

import type { ChainGateway } from "../gateway.ts";
import type { HotWallet } from "../hotWallet.ts";
import type { OrderBook } from "./book.ts";
import type { CardPayment, CardProcessor } from "./cardProcessor.ts";
import type { OrderRow } from "./tables.ts";

import { appraise } from "./pricing.ts";

const REFUND_AFTER = DAY;
/** A seller who could keep the price for ever would send the asset only once it had fallen. */
const SALE_PRICE_HOLD = HOUR;

export interface OnRamp {
    book: OrderBook;
    gateway: ChainGateway;
    network: Network;
    processor: CardProcessor;
    wallet: HotWallet;
}

function paymentOf(order: OrderRow): CardPayment {
    return {
        orderId: order.id,
        cardToken: order.card_token,
        fiatMinor: order.fiat_minor,
        fiatCurrency: order.fiat_currency,
    };
}

/** Whether twelve blocks have passed since another transaction took the awaited one's nonce. */
async function isLostForGood(
    book: OrderBook,
    order: OrderRow,
    block: number,
    isDisplaced: boolean,
): Promise<boolean> {
    const since = isDisplaced ? (order.nonce_used_block ?? block) : null;
    if (since !== order.nonce_used_block)
        await book.change(order, { nonce_used_block: since });
    return since !== null && block - since >= CONFIRMATIONS_NEEDED;
}

/** The transfer is in the database before the node hears of it, and is never signed a second time. */
async function signTransfer(
    { book, wallet }: OnRamp,
    order: OrderRow,
): Promise<OrderRow> {
    const takenNonces = (await book.open()).flatMap(({ transfer }) =>
        transfer === null ? [] : Transaction.from(transfer).nonce,
    );
    const transfer = await wallet.signTransfer(
        order.asset,
        order.address,
        BigInt(order.amount),
        takenNonces,
    );
    return transfer === null
        ? order
        : book.change(order, { transfer, tx_hash: keccak256(transfer) });
}

/** "void" means that the transfer can never arrive. With `giveUp`, its nonce is used up to make that so. */
async function followTransfer(
    { book, gateway, wallet }: OnRamp,
    order: OrderRow,
    signed: string,
    giveUp: boolean,
): Promise<"arrived" | "underway" | "void"> {
    const transfer = Transaction.from(signed);
    // The nonce is read first: if it is used by then, the lookup that follows sees by what.
    const { block, nonce } = await gateway.balances({
        address: wallet.address,
        tokens: [],
    });
    const [place = "unknown"] = await gateway.lookUp({
        address: order.address,
        hashes: [keccak256(signed)],
    });
    if (typeof place !== "string") {
        if (confirmationsOf(place, block) < CONFIRMATIONS_NEEDED)
            return "underway";
        return place.transfers.length > 0 ? "arrived" : "void";
    }
    if (nonce <= transfer.nonce) {
        if (giveUp)
            await gateway.broadcast(await wallet.signCancellation(transfer));
        else if (place === "unknown") await gateway.broadcast(signed);
    }
    const isDisplaced = place === "unknown" && nonce > transfer.nonce;
    return (await isLostForGood(book, order, block, isDisplaced))
        ? "void"
        : "underway";
}

async function advancePurchase(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { book, processor } = ramp;
    if (order.status === "charging") {
        const charged = await book.change(order, {
            status: (await processor.charge(paymentOf(order)))
                ? "paid"
                : "refused",
        });
        return advancePurchase(ramp, charged);
    }
    if (order.status !== "paid") return;
    const overdue = book.ageOf(order) >= REFUND_AFTER;
    const current =
        order.transfer === null && !overdue
            ? await signTransfer(ramp, order)
            : order;
    const fate =
        current.transfer === null
            ? "void"
            : await followTransfer(ramp, current, current.transfer, overdue);
    if (fate === "arrived") await book.change(current, { status: "delivered" });
    if (fate === "void" && overdue) {
        await processor.refund(paymentOf(current));
        await book.change(current, { status: "refunded", tx_hash: null });
    }
}

async function keepsPrice(
    { book, gateway, network }: OnRamp,
    order: OrderRow,
): Promise<boolean> {
    if (book.ageOf(order) <= SALE_PRICE_HOLD) return true;
    const appraisal = appraise(
        { ...order, ...paymentOf(order) },
        await gateway.prices(),
        network,
    );
    return appraisal !== null && appraisal.price !== "fell";
}

async function awaitDeposit(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { book, gateway, wallet } = ramp;
    if (order.deposit_nonce === null) return;
    const { block, nonce } = await gateway.balances({
        address: order.address,
        tokens: [],
    });
    const places = await gateway.lookUp({
        address: wallet.address,
        hashes: await book.depositsOf(order.id),
    });
    const deposit = places.find((place) => typeof place !== "string");
    if (!deposit) {
        const isDisplaced =
            !places.includes("waiting") && nonce > order.deposit_nonce;
        if (await isLostForGood(book, order, block, isDisplaced))
            await book.change(order, { status: "refused" });
        return;
    }
    if (confirmationsOf(deposit, block) < CONFIRMATIONS_NEEDED) return;
    const amount = String(
        totalOf(
            deposit.transfers.filter(
                ({ asset, to }) =>
                    asset === order.asset && to === wallet.address,
            ),
        ),
    );
    const isSold = amount === order.amount && (await keepsPrice(ramp, order));
    await book.change(order, {
        status: isSold ? "paid" : amount === "0" ? "refused" : "returning",
        amount,
        nonce_used_block: null,
        tx_hash: deposit.hash,
    });
}

/** Only a definite no from the processor leads to a refund, so nobody gets both. */
async function payOut(
    { book, processor }: OnRamp,
    order: OrderRow,
): Promise<void> {
    if (await processor.payOut(paymentOf(order)))
        await book.change(order, { status: "delivered" });
    else if (book.ageOf(order) >= REFUND_AFTER)
        await book.change(order, { status: "returning" });
}

async function advanceSale(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { book } = ramp;
    if (order.status === "created") return awaitDeposit(ramp, order);
    if (order.status === "paid") return payOut(ramp, order);
    const current =
        order.transfer === null ? await signTransfer(ramp, order) : order;
    if (current.transfer === null) return;
    const fate = await followTransfer(ramp, current, current.transfer, false);
    if (fate === "arrived") await book.change(current, { status: "refunded" });
    if (fate === "void")
        await book.change(current, { transfer: null, nonce_used_block: null });
}

/** Takes an order as far as it can go now. It is safe to stop anywhere and run again. */
export function advance(ramp: OnRamp, order: OrderRow): Promise<void> {
    return order.side === "buy"
        ? advancePurchase(ramp, order)
        : advanceSale(ramp, order);
}
