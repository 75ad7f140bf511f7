import { describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";
import { DAY, MINUTE } from "@ecmw/wire";

import { paymentKind } from "../index.ts";
import { copyAt, friends, stateAt } from "./chatSupport.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    kindsOf,
    useChain,
} from "./support.ts";

const chain = useChain();

async function replace(payer, payment, way) {
    const { hash } = paymentKind.read(payment);
    await payer.wallet.send(
        await payer.wallet.builder.replacement(hash, way),
        CONSENT,
    );
}

describe("both sides show one state", () => {
    it("after a cancellation, and the request can be paid again", async () => {
        const { ana, ben, bothSee, pay, request } = await friends(chain);
        const asked = await request(5n);
        const payment = await pay(5n, { requestId: asked.id });
        await replace(ana, payment, "cancel");
        // The payment can still win the race.
        expect(await bothSee(asked)).toEqual(["unseen", "unseen"]);
        await chain.mine();
        expect(await bothSee(payment)).toEqual(["cancelled", "cancelled"]);
        expect(await bothSee(asked)).toEqual(["unpaid", "unpaid"]);

        expect(kindsOf(await ana.prepare(ben.address, 5n))).toEqual([]);
        await pay(5n, { requestId: asked.id });
        await chain.mine(12);
        expect(await bothSee(asked)).toEqual(["paid", "paid"]);
    });

    it("after the node turns a payment down", async () => {
        const { bothSee, pay, request } = await friends(chain);
        const asked = await request(5n);
        const payment = await pay(5n, { requestId: asked.id, isDropped: true });
        expect(await bothSee(payment)).toEqual(["dropped", "dropped"]);
        expect(await bothSee(asked)).toEqual(["unpaid", "unpaid"]);

        const second = await pay(5n, { requestId: asked.id });
        expect([await bothSee(payment), await bothSee(second)]).toEqual([
            ["dropped", "dropped"],
            ["unseen", "unseen"],
        ]);
        await chain.mine(12);
        expect(await bothSee(payment)).toEqual(["replaced", "replaced"]);
        expect(await bothSee(asked)).toEqual(["paid", "paid"]);
    });

    it("after a payment reverts", async () => {
        const { ben, bothSee, pay } = await friends(chain);
        const payment = await pay(5n, { asset: CONTRACTS.dollar });
        await chain.contract("dollar").freeze(ben.address, {
            maxPriorityFeePerGas: eth("0.0000001"),
            maxFeePerGas: eth("0.000001"),
        });
        await chain.mine();
        expect(await bothSee(payment)).toEqual(["failed", "failed"]);
    });

    it("when a token keeps a share, and only the rest can still be paid", async () => {
        const { ben, bothSee, checksOf, pay, request } = await friends(chain, {
            tokens: { feeToken: eth("50") },
        });
        await ben.addToken("feeToken");
        const asset = CONTRACTS.feeToken;
        const asked = await request(
            eth("10"),
            ben.wallet.tokens.assets.get(asset),
        );
        const payment = await pay(eth("10"), { asset, requestId: asked.id });
        await chain.mine(12);
        expect(await bothSee(payment)).toEqual(["partial", "partial"]);
        for (const check of await checksOf(asked))
            expect(check).toMatchObject({
                state: "partial",
                received: eth("9.9"),
                due: eth("0.1"),
            });
        await expect(
            pay(eth("1"), { asset, requestId: asked.id }),
        ).rejects.toThrow(/Part of this request has been paid/);
    });

    it("when a request is paid in two parts", async () => {
        const { bothSee, pay, request } = await friends(chain);
        const asked = await request(5n);
        await pay(2n, { requestId: asked.id });
        await chain.mine(12);
        await bothSee(asked);
        await pay(3n, { requestId: asked.id });
        await chain.mine(11);
        expect(await bothSee(asked)).toEqual(["confirming", "confirming"]);
        await chain.mine();
        expect(await bothSee(asked)).toEqual(["paid", "paid"]);
    });

    it("when a request is paid twice", async () => {
        const { ana, ben, checksOf, claim, pay, request } =
            await friends(chain);
        const asked = await request(5n);
        await pay(5n, { requestId: asked.id });
        await chain.mine();
        await claim({
            hash: await ana.send(ben.address, 5n),
            nonce: 1,
            requestId: asked.id,
        });
        await chain.mine(12);
        for (const check of await checksOf(asked))
            expect(check).toMatchObject({
                state: "paid",
                received: 10n,
            });
    });

    it.each([
        [
            "deleted for everyone",
            ({ retractions }, message) =>
                retractions.deleteForEveryone(message),
        ],
        [
            "deleted before it left",
            ({ chats }, message) => chats.deleteLocally(message),
        ],
    ])(
        "when the payment's message is %s while the receiver is locked",
        async (way, remove) => {
            const { ana, ben, bothSee, request, toBen } = await friends(chain);
            const asked = await request(5n);
            const { account } = ana.phone;
            const payee = toBen(asked.id);
            await ben.phone.relaunch();
            if (way === "deleted before it left") account.socket.stop();
            await ana.chatPayments.pay(
                await ana.prepare(ben.address, 5n),
                CONSENT,
                payee,
            );
            await remove(
                account,
                (await ana.phone.messages(payee.contactKey)).at(-1),
            );
            await chain.mine(12);
            await ana.phone.restart();
            await ben.phone.client.unlock(PASSCODE);
            expect(await bothSee(asked)).toEqual(["paid", "paid"]);
            expect(
                (await ben.phone.messages(ana.phone)).map(({ kind }) => kind),
            ).not.toContain(paymentKind.name);
        },
    );

    it("when the payment's message expires before it is confirmed", async () => {
        const { ana, ben, bothSee, pay, request, world } = await friends(chain);
        const asked = await request(5n);
        await ana.phone.account.timers.set(ben.phone.chatKey, 60);
        const payment = await pay(5n, { requestId: asked.id });
        await world.advance(2 * MINUTE);
        await until(async () => (await copyAt(ben, ana, payment)).deleted);
        await chain.mine(12);
        expect(await bothSee(asked)).toEqual(["paid", "paid"]);
    });

    it("on the payer's second device", async () => {
        const { ana, ben, pay, request, world } = await friends(chain);
        await ana.phone.account.sync.now();
        const tablet = holderOf(
            await world.newPerson({ phrase: ana.phone.phrase }),
        );
        await until(() => tablet.wallet.view.names[ben.address]);
        const asked = await request(5n);
        const payment = await pay(5n, { requestId: asked.id, isDropped: true });
        await ana.wallet.refresh();
        await world.settle();
        expect([
            await stateAt(tablet, ben, payment),
            await stateAt(tablet, ben, asked),
        ]).toEqual(["dropped", "unpaid"]);
    });

    it("on a device that is given a copy of the chat without the payment's message", async () => {
        const { ana, ben, pay, request, world } = await friends(chain);
        const asked = await request(5n);
        await ben.phone.account.chats.deleteLocally(
            await pay(5n, { requestId: asked.id }),
        );
        await chain.mine(12);
        const tablet = holderOf(
            await world.newPerson({ phrase: ben.phone.phrase }),
        );
        const { db, history } = tablet.phone.account;
        const copy = await copyAt(ben, ana, asked);
        await db.transact((tx) => history.add(tx, copy));
        await world.idle();
        expect(await stateAt(tablet, ana, asked)).toBe("paid");
    });

    it("on a device that is given a copy of a cancelled payment a month later", async () => {
        const { ana, ben, bothSee, pay, world } = await friends(chain);
        const payment = await pay(5n);
        await replace(ana, payment, "cancel");
        await chain.mine(12);
        await bothSee(payment);
        await world.advance(31 * DAY);
        const tablet = holderOf(
            await world.newPerson({ phrase: ben.phone.phrase }),
        );
        await until(() => tablet.wallet.view.names[ana.address]);
        const { db, history } = tablet.phone.account;
        const copy = await copyAt(ben, ana, payment);
        await db.transact((tx) => history.add(tx, copy));
        await world.idle();
        expect(await stateAt(tablet, ana, payment)).toBe("cancelled");
    });
});

describe("a payer who says nothing more", () => {
    it.each([
        ["cancel", "replaced", "unpaid"],
        ["speed-up", "paid", "paid"],
    ])("is found out after a %s", async (way, paymentState, requestState) => {
        const { ana, ben, pay, request, world } = await friends(chain);
        const asked = await request(5n);
        const payment = await pay(5n, { requestId: asked.id });
        await ana.phone.account.contacts.setBlocked(ben.phone.chatKey, true);
        await replace(ana, payment, way);
        await chain.mine(12);
        await ben.wallet.refresh();
        await world.idle();
        expect([
            await stateAt(ben, ana, payment),
            await stateAt(ben, ana, asked),
        ]).toEqual([paymentState, requestState]);
    });
});
