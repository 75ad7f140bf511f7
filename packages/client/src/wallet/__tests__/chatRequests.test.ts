import { describe, expect, it } from "vitest";

import { PASSCODE, until } from "@ecmw/testkit";

import { profiles } from "../../contacts/index.ts";
import { requestClosingKind } from "../chat/kinds.ts";
import { checkPayment, checkPaymentRequest } from "../index.ts";
import { copyAt, friends } from "./chatSupport.ts";
import { CONSENT, eth, holderOf, useChain } from "./support.ts";

const chain = useChain();

describe("closing a request", () => {
    it.each([
        ["declined", "ana", "ben"],
        ["withdrawn", "ben", "ana"],
        ["settled", "ben", "ana"],
    ])(
        "as %s is for %s alone, and stops it from being paid",
        async (closing, right, wrong) => {
            const pair = await friends(chain);
            const { ana, ben, bothSee, pay, request } = pair;
            const asked = await request(5n);
            const [atRight, atWrong] = [
                await copyAt(pair[right], pair[wrong], asked),
                await copyAt(pair[wrong], pair[right], asked),
            ];
            await expect(
                pair[wrong].chatPayments.closeRequest(atWrong, closing),
            ).rejects.toThrow(/Only the other side/);
            await pair[wrong].phone.account.annotations.set(
                atWrong,
                requestClosingKind,
                { closing },
            );
            expect(await bothSee(asked)).toEqual(["unpaid", "unpaid"]);

            await pair[right].chatPayments.closeRequest(atRight, closing);
            expect(await bothSee(asked)).toEqual([closing, closing]);
            expect(
                await ana.chatPayments.openRequests(ben.phone.chatKey),
            ).toEqual([]);
            await expect(pay(5n, { requestId: asked.id })).rejects.toThrow(
                closing,
            );
            expect(ana.wallet.state.records.filter(({ own }) => own)).toEqual(
                [],
            );
        },
    );

    it("gives way to a payment that was already under way", async () => {
        const { ana, ben, bothSee, pay, request } = await friends(chain);
        const asked = await request(5n);
        await pay(5n, { requestId: asked.id });
        await expect(
            ana.chatPayments.closeRequest(asked, "declined"),
        ).rejects.toThrow(/paid meanwhile/);
        await ben.chatPayments.closeRequest(
            await copyAt(ben, ana, asked),
            "withdrawn",
        );
        await chain.mine(12);
        expect(await bothSee(asked)).toEqual(["paid", "paid"]);
    });

    it("by deleting it stops a payment whose review was open", async () => {
        const { ana, ben, pay, request, world } = await friends(chain);
        const asked = await request(5n);
        await ben.phone.account.retractions.deleteForEveryone(
            await copyAt(ben, ana, asked),
        );
        await world.settle();
        await expect(pay(5n, { requestId: asked.id })).rejects.toThrow(
            /request is gone/,
        );
    });
});

it("lists the contact's requests on which something is due", async () => {
    const { ana, ben, pay, request } = await friends(chain);
    const [first, second] = [await request(5n), await request(6n)];
    await ben.phone.account.chats.send(
        ana.phone.chatKey,
        "Payment request: 7 ETH",
    );
    await pay(5n, { requestId: first.id });
    expect(
        (await ana.chatPayments.openRequests(ben.phone.chatKey)).map(
            ({ id }) => id,
        ),
    ).toEqual([second.id]);
    expect(await ben.chatPayments.openRequests(ana.phone.chatKey)).toEqual([]);
    await chain.mine();
});

it.each(["", "0x5aAeb6…BeAed"])(
    "does not name a contact called %j by anything that reads as an address",
    async (displayName) => {
        const { ana, ben, world } = await friends(chain);
        await ben.phone.account.settings.update({ displayName });
        await world.settle();
        expect(ana.wallet.view.names[ben.address]).toBe("Unnamed contact");
    },
);

describe("the account chosen for a contact", () => {
    async function stateIn(reader, peer, message) {
        const { chatPayments, wallets } = reader.phone.account;
        for (const wallet of wallets.all) await wallet.refresh();
        const [copy, { claims }] = [
            await copyAt(reader, peer, message),
            chatPayments.view,
        ];
        return (checkPaymentRequest(copy, claims) ?? checkPayment(copy, claims))
            .state;
    }

    it("is the one that they are given and pay, and payments to earlier ones still count", async () => {
        const { ana, ben, pay, request, toBen, world } = await friends(chain);
        const { wallets } = ben.phone.account;
        const bensAddress = () =>
            ana.chatPayments.view.payees[ben.phone.chatKey].address;
        const shop = await wallets.add("Shop", PASSCODE);
        await wallets.select(shop);
        const first = await request(5n);
        expect(bensAddress()).toBe(ben.address);
        await pay(5n, { requestId: first.id });

        await wallets.select(ben.address);
        await ben.chatPayments.setAccount(ana.phone.chatKey, shop);
        const second = await request(6n);
        expect(bensAddress()).toBe(shop);
        await ana.chatPayments.pay(
            await ana.prepare(shop, 6n),
            CONSENT,
            toBen(second.id),
        );
        await chain.mine(12);
        await ben.chatPayments.setAccount(
            ana.phone.chatKey,
            await wallets.add("Savings", PASSCODE),
        );
        await world.settle();

        for (const asked of [first, second])
            expect([
                await stateIn(ana, ben, asked),
                await stateIn(ben, ana, asked),
            ]).toEqual(["paid", "paid"]);
        expect(await chain.node.getBalance(shop)).toBe(6n);
    });

    it("can be chosen before they are given any", async () => {
        const world = await chain.world();
        const [ana, ben] = [await world.newPerson(), await world.newPerson()];
        const account = await ben.account.wallets.add("Shop", PASSCODE);
        const given = [];
        ana.account.db.watch(profiles, (changes) =>
            given.push(
                ...changes.map(({ after }) => after.address.toLowerCase()),
            ),
        );
        await ben.account.contacts.add(ana.chatKey, {
            account,
            shareAddress: true,
        });
        await until(() => given.length > 0);
        await world.idle();
        expect(new Set(given)).toEqual(new Set([account]));
    });

    it("follows the person to another device", async () => {
        const { ana, ben, world } = await friends(chain);
        const shop = await ben.phone.account.wallets.add("Shop", PASSCODE);
        await ben.chatPayments.setAccount(ana.phone.chatKey, shop);
        await ben.phone.account.sync.now();
        const tablet = holderOf(
            await world.newPerson({ phrase: ben.phone.phrase }),
        );
        await until(
            () =>
                tablet.chatPayments.view.payees[ana.phone.chatKey]?.account ===
                shop,
        );
        await tablet.phone.account.settings.update({ displayName: "Benjamin" });
        await world.settle();
        expect(ana.wallet.view.names).toEqual({ [shop]: "Benjamin" });
    });

    it("need not be the one that pays", async () => {
        const { ana, ben, request, toBen, world } = await friends(chain);
        const { wallets } = ana.phone.account;
        const from = await wallets.add("Spending", PASSCODE);
        await ana.send(from, eth("0.1"));
        await chain.mine();
        const asked = await request(5n);
        const prepared = await wallets
            .find(from)
            .builder.transfer("ETH", ben.address, 5n);
        await ana.chatPayments.pay(prepared, CONSENT, {
            ...toBen(asked.id),
            from,
        });
        await chain.mine(12);
        await world.settle();
        expect([
            await stateIn(ana, ben, asked),
            await stateIn(ben, ana, asked),
        ]).toEqual(["paid", "paid"]);
        expect(ben.chatPayments.view.payees[ana.phone.chatKey].address).toBe(
            ana.address,
        );
    });

    it("is the only one that their claim is checked against", async () => {
        const { ana, ben, claim } = await friends(chain);
        const hidden = await ben.phone.account.wallets.add("Savings", PASSCODE);
        const hash = await ana.send(hidden, 5n);
        await chain.mine(12);
        expect(await stateIn(ben, ana, await claim({ hash, to: hidden }))).toBe(
            "mismatch",
        );
    });
});
