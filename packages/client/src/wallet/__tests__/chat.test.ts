import { expect, it } from "vitest";

import { until } from "@ecmw/testkit";
import { DAY } from "@ecmw/wire";

import {
    addressRequestKind,
    checkPayment,
    checkPaymentRequest,
    ETH,
} from "../index.ts";
import { friends } from "./chatSupport.ts";
import {
    CONSENT,
    CONTRACTS,
    eth,
    holderOf,
    newAddress,
    useChain,
} from "./support.ts";

const chain = useChain();

it("asks for an address, and names the contact once it is shared", async () => {
    const { ana, ben, lastAt, toBen, world } = await friends(chain, {
        shareAddress: false,
    });
    await expect(
        ana.chatPayments.pay(
            await ana.prepare(ben.address, 1n),
            CONSENT,
            toBen(),
        ),
    ).rejects.toThrow(/no longer shares/);
    await ana.phone.account.addressRequests.ask(ben.phone.chatKey);
    expect([(await lastAt(ben, ana)).kind, ana.wallet.view.names]).toEqual([
        addressRequestKind.name,
        {},
    ]);
    await ben.phone.account.addressRequests.share(ana.phone.chatKey);
    await world.settle();
    expect(ana.wallet.view.names).toEqual({ [ben.address]: "Ben" });
});

it("shows a request as paid only at 12 confirmations, also after a speed-up", async () => {
    const { ana, ben, lastAt, request, stateOf, toBen } = await friends(chain, {
        shareAddress: false,
    });
    const asked = await request(eth("0.1"));
    const hash = await ana.chatPayments.pay(
        await ana.prepare(ben.address, eth("0.1")),
        CONSENT,
        toBen(asked.id),
    );
    const [atBen, payment] = (await lastAt(ben, ana),
    await ben.phone.messages(ana.phone)).slice(-2);
    const states = async () => [
        await stateOf(payment),
        checkPaymentRequest(atBen, ben.chatPayments.view.claims).state,
    ];
    expect(await states()).toEqual(["unseen", "unseen"]);
    expect(checkPaymentRequest(asked, ana.chatPayments.view.claims).due).toBe(
        0n,
    );

    await ana.wallet.send(
        await ana.wallet.builder.replacement(hash, "speed-up"),
        CONSENT,
    );
    await chain.mine(11);
    expect(await states()).toEqual(["confirming", "confirming"]);
    await chain.mine();
    expect(await states()).toEqual(["paid", "paid"]);
});

it.each([
    ["less than it says", (ben) => [ben.address, 4n], "partial"],
    ["another asset", (ben) => [ben.address, 5n, CONTRACTS.dollar], "mismatch"],
    ["somebody else", () => [newAddress(), 5n], "mismatch"],
])(
    "does not call a transaction paid that pays %s",
    async (_, transfer, state) => {
        const { ana, ben, claim, stateOf } = await friends(chain);
        const hash = await ana.send(...transfer(ben));
        await chain.mine(12);
        expect(await stateOf(await claim({ hash }))).toBe(state);
    },
);

it("counts a transaction once, and only for whoever holds the paying key", async () => {
    const { ana, ben, claim, stateOf } = await friends(chain);
    const hash = await ana.send(ben.address, 5n);
    const others = await chain.stranger.sendTransaction({
        to: ben.address,
        value: 5n,
    });
    await chain.mine(12);
    expect(await stateOf(await claim({ hash }))).toBe("paid");
    expect(await stateOf(await claim({ hash }))).toBe("unverified");
    expect(
        await stateOf(
            await claim({
                hash: others.hash,
                from: others.from,
                nonce: others.nonce,
            }),
        ),
    ).toBe("unverified");
    expect(await stateOf(await claim({ hash: others.hash, nonce: 1 }))).toBe(
        "unseen",
    );
});

it.each([
    ["was made before it", 5n, true, "unpaid"],
    ["is smaller than it", 6n, false, "partial"],
])(
    "does not call a request paid by a true payment that %s",
    async (_, amount, paysFirst, state) => {
        const { ana, ben, claim, request, stateOf } = await friends(chain);
        const early = paysFirst ? undefined : await request(amount);
        const hash = await ana.send(ben.address, 5n);
        await chain.mine(12);
        const { id } = early ?? (await request(amount));
        expect(await stateOf(await claim({ hash, requestId: id }))).toBe(
            "paid",
        );
        const asked = (await ben.phone.messages(ana.phone)).find(
            (message) => message.id === id,
        );
        expect(
            checkPaymentRequest(asked, ben.chatPayments.view.claims).state,
        ).toBe(state);
    },
);

it("does not call a dropped payment confirmed when its nonce goes to somebody else", async () => {
    const { ana, ben, lastAt, pay, request } = await friends(chain);
    const asked = await request(5n);
    await pay(5n, { requestId: asked.id, isDropped: true });
    await ana.send(newAddress(), 9n);
    await chain.mine(12);
    const claims = await ana.claims();
    expect([
        checkPayment(await lastAt(ana, ben), claims).state,
        checkPaymentRequest(asked, claims).state,
    ]).toEqual(["replaced", "unpaid"]);
});

it.each([5n, 7n])(
    "counts the payment that follows a dropped one of %s wei, and not the dropped one",
    async (first) => {
        const { ana, pay, request, stateOf } = await friends(chain);
        const dropped = await pay(first, { isDropped: true });
        const asked = await request(5n);
        const second = await pay(5n, { requestId: asked.id });
        await chain.mine(12);
        expect([
            await stateOf(dropped),
            await stateOf(second),
            checkPaymentRequest(asked, await ana.claims())?.state,
        ]).toEqual(["replaced", "paid", "paid"]);
    },
);

it("does not pay a request that another device has paid meanwhile", async () => {
    const { ana, ben, pay, request, toBen, world } = await friends(chain);
    await ana.phone.account.sync.now();
    const tablet = holderOf(
        await world.newPerson({ phrase: ana.phone.phrase }),
    );
    await until(() => tablet.wallet.view.names[ben.address]);
    const asked = await request(5n);
    await pay(5n, { requestId: asked.id });
    await until(() => tablet.chatPayments.view.claims.length > 0);
    await expect(
        tablet.chatPayments.pay(
            await tablet.prepare(ben.address, 5n),
            { ...CONSENT, despiteWarnings: true },
            toBen(asked.id),
        ),
    ).rejects.toThrow(/already paid/);
    await chain.mine();
    expect(await chain.node.getBalance(ben.address)).toBe(eth("1") + 5n);
});

it.each([
    ["after", "old"],
    ["before", "paid"],
])(
    "checks a three-day-old payment in a backdated message that sorts %s a message of today",
    async (place, state) => {
        const { ana, ben, claim, stateOf, world } = await friends(chain);
        const hash = await ana.send(ben.address, 5n);
        await chain.mine(12);
        await world.advance(3 * DAY);
        await ana.phone.clock.advance(-3 * DAY);
        if (place === "after")
            await ben.phone.account.chats.send(
                ana.phone.chatKey,
                "Where is the rent?",
            );
        await world.settle();
        expect(await stateOf(await claim({ hash }))).toBe(state);
    },
);

it("dates a request by the newest block, even if the wallet has not been looked at", async () => {
    const { ana, ben, claim, lastAt } = await friends(chain);
    const hash = await ana.send(ben.address, 5n);
    await chain.mine(12);
    await ben.chatPayments.requestPayment(ana.phone.chatKey, ETH, 5n);
    const asked = await lastAt(ben, ana);
    await claim({ hash, requestId: asked.id });
    expect(checkPaymentRequest(asked, await ben.claims()).state).toBe("unpaid");
});
