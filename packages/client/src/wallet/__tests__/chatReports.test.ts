import { describe, expect, it } from "vitest";

import { randomUuid } from "@ecmw/testkit";

import { paymentReportKind } from "../chat/kinds.ts";
import { paymentKind } from "../index.ts";
import { friends, stateAt } from "./chatSupport.ts";
import { useChain } from "./support.ts";

const chain = useChain();

describe("a hostile report", () => {
    async function report({ ana, ben, paymentWith, world }, messageId, fields) {
        const { chats, db } = ana.phone.account;
        const payment = paymentWith(fields);
        await db.transact((tx) =>
            chats.sendControlMessage(tx, ben.phone.chatKey, paymentReportKind, {
                messageId,
                payment,
                progress: { latestHash: fields.hash, isDropped: true },
            }),
        );
        await world.settle();
    }

    it("neither takes a payment back nor moves it to another request", async () => {
        const pair = await friends(chain);
        const { ana, ben, pay, request } = pair;
        const [first, second] = [await request(5n), await request(5n)];
        const payment = await pay(5n, { requestId: first.id });
        await chain.mine(12);
        await ben.wallet.refresh();
        const { hash } = paymentKind.read(payment);
        for (const id of [payment.id, randomUuid()])
            await report(pair, id, { hash, requestId: second.id });
        expect([
            await stateAt(ben, ana, first),
            await stateAt(ben, ana, second),
        ]).toEqual(["paid", "unpaid"]);
    });

    it("does not vouch for a message that names a larger amount", async () => {
        const pair = await friends(chain);
        const { ana, ben, request, stateOf } = pair;
        const asked = await request(5n);
        const hash = await ana.send(ben.address, 5n);
        await chain.mine(12);
        const id = randomUuid();
        await report(pair, id, { hash, requestId: asked.id });
        const data = {
            ...ben.chatPayments.view.claims[0],
            amount: "500",
            proof: "0".repeat(130),
        };
        const message = {
            ...paymentKind.write(data),
            id,
            conversationId: ana.phone.chatKey,
            senderKey: ana.phone.chatKey,
            clock: asked.clock,
            sentAt: asked.sentAt,
        };
        expect(await stateOf(message)).toBe("unverified");
        expect(await stateAt(ben, ana, asked)).toBe("paid");
    });

    it("makes the app keep nothing unless it names a request, and then only so much", async () => {
        const pair = await friends(chain);
        const hash = `0x${"1".repeat(64)}`;
        const asked = await pair.request(5n);
        await report(pair, randomUuid(), { hash, requestId: randomUuid() });
        expect(pair.ben.chatPayments.view.claims).toEqual([]);
        for (let nonce = 0; nonce < 34; nonce++)
            await report(pair, randomUuid(), {
                hash,
                nonce,
                requestId: asked.id,
            });
        expect(pair.ben.chatPayments.view.claims).toHaveLength(32);
    });
});
