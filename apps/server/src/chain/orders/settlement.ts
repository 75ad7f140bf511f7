import { keccak256, Transaction } from "ethers";

import { DAY } from "@ecmw/wire";
import {
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    totalOf,
} from "@ecmw/wire/chain";

import type { ChainGateway } from "../gateway.ts";
import type { HotWallet } from "../hotWallet.ts";
import type { OrderBook } from "./book.ts";
import type { CardPayment, CardProcessor } from "./cardProcessor.ts";
import type { OrderRow } from "./tables.ts";

const REFUND_AFTER = DAY;

export interface OnRamp {
    book: OrderBook;
    gateway: ChainGateway;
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

function carries(mined: Mined, order: OrderRow, to: string): boolean {
    return (
        totalOf(
            mined.transfers.filter(
                (moved) => moved.asset === order.asset && moved.to === to,
            ),
        ) >= BigInt(order.amount)
    );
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
        return "underway";
    }
    if (order.nonce_used_block === null)
        await book.change(order, { nonce_used_block: block });
    return place === "unknown" &&
        block - (order.nonce_used_block ?? block) >= CONFIRMATIONS_NEEDED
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

async function awaitDeposit(
    { book, gateway, wallet }: OnRamp,
    order: OrderRow,
): Promise<void> {
    const hashes = await book.depositsOf(order.id);
    if (hashes.length === 0) return;
    const { block } = await gateway.balances({
        address: wallet.address,
        tokens: [],
    });
    const deposit = (
        await gateway.lookUp({ address: wallet.address, hashes })
    ).find((place) => typeof place !== "string");
    if (!deposit || confirmationsOf(deposit, block) < CONFIRMATIONS_NEEDED)
        return;
    await book.change(order, {
        status: carries(deposit, order, wallet.address) ? "paid" : "refused",
        tx_hash: deposit.hash,
    });
}

async function advanceSale(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { book, processor } = ramp;
    if (order.status === "created") return awaitDeposit(ramp, order);
    if (order.status !== "paid") return;
    // Only a definite no from the processor leads to a refund, so nobody gets both.
    if (order.transfer === null && (await processor.payOut(paymentOf(order)))) {
        await book.change(order, { status: "delivered" });
        return;
    }
    if (book.ageOf(order) < REFUND_AFTER) return;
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
