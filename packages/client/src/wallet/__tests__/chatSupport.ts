import { expect } from "vitest";

import { toHex } from "@ecmw/crypto";

import {
    checkPayment,
    checkPaymentRequest,
    ETH,
    paymentKind,
} from "../index.ts";
import { CONSENT } from "./support.ts";

/** The reader's own copy of a message from their chat with the peer. */
export function copyAt(reader, peer, { id, senderKey }) {
    return reader.phone.account.history.get({
        conversationId: peer.phone.chatKey,
        id,
        senderKey,
    });
}

export async function stateAt(reader, peer, message) {
    const claims = await reader.claims();
    const copy = await copyAt(reader, peer, message);
    return (checkPaymentRequest(copy, claims) ?? checkPayment(copy, claims))
        .state;
}

/** Ana, who pays, and Ben, who asks. */
export async function friends(
    chain,
    { shareAddress = true, tokens = { dollar: 50 } } = {},
) {
    const node = { isFull: false };
    const world = await chain.world({
        alter: (honest) => ({
            broadcast: async (signed) =>
                node.isFull ? "fee-too-low" : honest.broadcast(signed),
        }),
    });
    const [ana, ben] = [
        await chain.holder(world, { name: "Ana", tokens }),
        await chain.holder(world, { name: "Ben" }),
    ];
    await world.befriend(ana.phone, ben.phone, { shareAddress });
    const toBen = (requestId?) => ({
        from: ana.address,
        contactKey: ben.phone.chatKey,
        requestId,
    });
    const lastAt = async (reader, peer) => {
        await world.settle();
        return (await reader.phone.messages(peer.phone)).at(-1);
    };
    const paymentWith = (fields) => ({
        chainId: 31337,
        asset: "ETH",
        amount: "5",
        from: ana.address,
        to: ben.address,
        nonce: 0,
        requestId: null,
        proof: toHex(ana.phone.account.wallets.addressProofOf(ana.address)),
        ...fields,
    });
    return {
        paymentWith,
        ana,
        ben,
        world,
        lastAt,
        toBen,
        /** Pays Ben in the chat, and returns the message. */
        async pay(amount, { asset, requestId, isDropped = false } = {}) {
            node.isFull = isDropped;
            const paying = ana.chatPayments.pay(
                await ana.prepare(ben.address, amount, asset),
                CONSENT,
                toBen(requestId),
            );
            await (isDropped
                ? expect(paying).rejects.toThrow(/Nothing was sent/)
                : paying);
            node.isFull = false;
            return lastAt(ben, ana);
        },
        async request(amount, asset = ETH) {
            await ben.view();
            await ben.chatPayments.requestPayment(
                ana.phone.chatKey,
                asset,
                amount,
            );
            return lastAt(ana, ben);
        },
        /** What Ana's app and Ben's each make of a payment or request. */
        async bothSee(message) {
            await ana.wallet.refresh();
            await world.settle();
            return [
                await stateAt(ana, ben, message),
                await stateAt(ben, ana, message),
            ];
        },
        checksOf: async (request) => [
            checkPaymentRequest(
                await copyAt(ana, ben, request),
                await ana.claims(),
            ),
            checkPaymentRequest(
                await copyAt(ben, ana, request),
                await ben.claims(),
            ),
        ],
        /** The state that Ben's app gives a payment message from Ana. */
        async stateOf(message) {
            await ben.chatPayments.recordClaim(message);
            return checkPayment(message, await ben.claims()).state;
        },
        /** A payment message as an altered app could write it. */
        async claim(fields) {
            await ana.phone.account.chats.send(ben.phone.chatKey, {
                ...paymentKind.write(paymentWith(fields)),
                body: "Payment",
            });
            return lastAt(ben, ana);
        },
    };
}
