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
import type { CardPayment, CardProcessor } from "./cardProcessor.ts";
import type { OrderStore } from "./orderStore.ts";
import type { OrderRow } from "./tables.ts";

import { comparePrice } from "./pricing.ts";

const REFUND_AFTER = DAY;
/** Without a limit, a seller could wait and send the asset only once its price had fallen. */
const SALE_PRICE_HOLD = HOUR;

export interface OnRamp {
    store: OrderStore;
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
async function isReplacedForGood(
    store: OrderStore,
    order: OrderRow,
    block: number,
    isReplaced: boolean,
): Promise<boolean> {
    const since = isReplaced ? (order.nonce_used_block ?? block) : null;
    if (since !== order.nonce_used_block)
        await store.update(order, { nonce_used_block: since });
    return since !== null && block - since >= CONFIRMATIONS_NEEDED;
}

/** The transfer is in the database before it is broadcast, and is never signed a second time. */
async function signTransfer(
    { store, wallet }: OnRamp,
    order: OrderRow,
): Promise<OrderRow> {
    const takenNonces = (await store.listOpen()).flatMap(({ transfer }) =>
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
        : store.update(order, { transfer, tx_hash: keccak256(transfer) });
}

/** "void" means that the transfer can never arrive. With `giveUp`, its nonce is used up to make that so. */
async function followTransfer(
    { store, gateway, wallet }: OnRamp,
    order: OrderRow,
    signed: string,
    giveUp: boolean,
): Promise<"arrived" | "underway" | "void"> {
    const transfer = Transaction.from(signed);
    // The nonce is read first: if it is used by then, the lookup that follows shows whether this transfer used it.
    const { block, nonce } = await gateway.balances({
        address: wallet.address,
        tokens: [],
    });
    const [lookup = "unknown"] = await gateway.lookUp({
        address: order.address,
        hashes: [keccak256(signed)],
    });
    if (typeof lookup !== "string") {
        if (confirmationsOf(lookup, block) < CONFIRMATIONS_NEEDED)
            return "underway";
        return lookup.transfers.length > 0 ? "arrived" : "void";
    }
    if (nonce <= transfer.nonce) {
        if (giveUp)
            await gateway.broadcast(await wallet.signCancellation(transfer));
        else if (lookup === "unknown") await gateway.broadcast(signed);
    }
    const isReplaced = lookup === "unknown" && nonce > transfer.nonce;
    return (await isReplacedForGood(store, order, block, isReplaced))
        ? "void"
        : "underway";
}

async function advancePurchase(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { store, processor } = ramp;
    if (order.status === "charging") {
        const charged = await store.update(order, {
            status: (await processor.charge(paymentOf(order)))
                ? "paid"
                : "refused",
        });
        return advancePurchase(ramp, charged);
    }
    if (order.status !== "paid") return;
    const overdue = store.ageOf(order) >= REFUND_AFTER;
    const current =
        order.transfer === null && !overdue
            ? await signTransfer(ramp, order)
            : order;
    const outcome =
        current.transfer === null
            ? "void"
            : await followTransfer(ramp, current, current.transfer, overdue);
    if (outcome === "arrived")
        await store.update(current, { status: "delivered" });
    if (outcome === "void" && overdue) {
        await processor.refund(paymentOf(current));
        await store.update(current, { status: "refunded", tx_hash: null });
    }
}

async function priceStillHolds(
    { store, gateway, network }: OnRamp,
    order: OrderRow,
): Promise<boolean> {
    if (store.ageOf(order) <= SALE_PRICE_HOLD) return true;
    const comparison = comparePrice(
        { ...order, ...paymentOf(order) },
        await gateway.prices(),
        network,
    );
    return comparison !== null && comparison.price !== "fell";
}

async function awaitDeposit(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { store, gateway, wallet } = ramp;
    if (order.deposit_nonce === null) return;
    const { block, nonce } = await gateway.balances({
        address: order.address,
        tokens: [],
    });
    const lookups = await gateway.lookUp({
        address: wallet.address,
        hashes: await store.depositsOf(order.id),
    });
    const deposit = lookups.find((lookup) => typeof lookup !== "string");
    if (!deposit) {
        const isReplaced =
            !lookups.includes("waiting") && nonce > order.deposit_nonce;
        if (await isReplacedForGood(store, order, block, isReplaced))
            await store.update(order, { status: "refused" });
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
    const isSold =
        amount === order.amount && (await priceStillHolds(ramp, order));
    await store.update(order, {
        status: isSold ? "paid" : amount === "0" ? "refused" : "returning",
        amount,
        nonce_used_block: null,
        tx_hash: deposit.hash,
    });
}

/** The asset goes back only after a definite decline, so nobody gets both the payout and the asset. */
async function payOut(
    { store, processor }: OnRamp,
    order: OrderRow,
): Promise<void> {
    if (await processor.payOut(paymentOf(order)))
        await store.update(order, { status: "delivered" });
    else if (store.ageOf(order) >= REFUND_AFTER)
        await store.update(order, { status: "returning" });
}

async function advanceSale(ramp: OnRamp, order: OrderRow): Promise<void> {
    const { store } = ramp;
    if (order.status === "created") return awaitDeposit(ramp, order);
    if (order.status === "paid") return payOut(ramp, order);
    const current =
        order.transfer === null ? await signTransfer(ramp, order) : order;
    if (current.transfer === null) return;
    const outcome = await followTransfer(
        ramp,
        current,
        current.transfer,
        false,
    );
    if (outcome === "arrived")
        await store.update(current, { status: "refunded" });
    if (outcome === "void")
        await store.update(current, { transfer: null, nonce_used_block: null });
}

/** Takes an order as far as it can go now. It is safe to stop anywhere and run again. */
export function advance(ramp: OnRamp, order: OrderRow): Promise<void> {
    return order.side === "buy"
        ? advancePurchase(ramp, order)
        : advanceSale(ramp, order);
}
