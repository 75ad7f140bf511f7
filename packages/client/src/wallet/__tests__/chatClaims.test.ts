import { toBeHex } from "ethers";
import { describe, expect, it } from "vitest";

import { toHex } from "@ecmw/crypto";
import { PASSCODE, until } from "@ecmw/testkit";
import { MAX_LOOKUPS } from "@ecmw/wire/chain";

import { checkPayment, paymentKind } from "../index.ts";
import { copyAt, friends, stateAt } from "./chatSupport.ts";
import { holderOf, newAddress, useChain } from "./support.ts";

const chain = useChain();
const NO_SUCH_HASH = `0x${"1".repeat(64)}`;

it("counts a payment to either account when two devices choose one at once", async () => {
    const { ana, ben, claim, world } = await friends(chain);
    const { wallets } = ben.phone.account;
    const accounts = [
        await wallets.add("Shop", PASSCODE),
        await wallets.add("Savings", PASSCODE),
    ];
    await ben.phone.account.sync.now();
    const tablet = holderOf(
        await world.newPerson({ phrase: ben.phone.phrase }),
    );
    await until(() => tablet.chatPayments.view.payees[ana.phone.chatKey]);
    const devices = [ben, tablet];
    // Signed out, they sync only when told to, and send no profile.
    for (const { phone } of devices) {
        phone.account.socket.setSignsIn(false);
        phone.link.cut();
    }
    for (const [index, device] of devices.entries())
        await device.chatPayments.setAccount(
            ana.phone.chatKey,
            accounts[index],
        );
    for (const { phone } of [...devices, ben]) await phone.account.sync.now();
    for (const { phone } of devices) await phone.restart();

    const payments = [];
    for (const [nonce, to] of accounts.entries())
        payments.push(await claim({ hash: await ana.send(to, 5n), nonce, to }));
    await chain.mine(12);
    for (const wallet of ben.phone.account.wallets.all) await wallet.refresh();
    expect(
        payments.map(
            (payment) =>
                checkPayment(payment, ben.chatPayments.view.claims).state,
        ),
    ).toEqual(["paid", "paid"]);
});

it("does not move a payment to another request when the payer is given a new account", async () => {
    const { ana, ben, claim, request } = await friends(chain);
    const shop = await ben.phone.account.wallets.add("Shop", PASSCODE);
    const [first, second] = [await request(5n), await request(5n)];
    const hash = await ana.send(ben.address, 5n);
    await claim({ hash, requestId: first.id });
    await claim({ hash, requestId: second.id, to: shop });
    await chain.mine(12);
    async function states() {
        await ben.phone.account.wallets.find(shop).refresh();
        return [
            await stateAt(ben, ana, first),
            await stateAt(ben, ana, second),
        ];
    }
    const before = await states();
    await ben.chatPayments.setAccount(ana.phone.chatKey, shop);
    expect([before, await states()]).toEqual(Array(2).fill(["paid", "unpaid"]));
});

it("does not call a payment paid that has left its block since it was last looked up", async () => {
    const { ana, ben, pay } = await friends(chain);
    const payment = await pay(5n);
    await chain.mine();
    expect(await stateAt(ben, ana, payment)).toBe("confirming");
    ana.phone.setOnline(false);
    await chain.node.send("anvil_reorg", [1, []]);
    await chain.mine(12);

    await ben.wallet.readLatestBlock();
    expect(await chain.node.getBalance(ben.address)).toBe(10n ** 18n);
    expect(checkPayment(payment, ben.chatPayments.view.claims)).toMatchObject({
        state: "confirming",
        claim: { isFinal: false },
    });
    expect(ben.wallet.view.activity).toMatchObject([{ status: "pending" }]);
    expect(await stateAt(ben, ana, payment)).toBe("unseen");
});

describe("a hostile contact", () => {
    it("cannot put other people's transactions into the wallet's records", async () => {
        const { ben, claim } = await friends(chain);
        const { hash } = await chain.stranger.sendTransaction({
            to: newAddress(),
            value: 5n,
        });
        await chain.mine();
        await claim({ hash });
        await ben.wallet.refresh();
        expect(ben.wallet.state.records).toEqual([]);
    });

    it("cannot keep another contact's payment from being looked up", async () => {
        const { ana, ben, claim, paymentWith, world } = await friends(chain);
        // A transfer to oneself is in nobody else's history, so only its hash finds it.
        const payment = await claim({ hash: await ana.send(ana.address, 5n) });
        await chain.mine();
        const { account } = await world.newPerson();
        await account.contacts.add(ben.phone.chatKey, { shareAddress: false });
        await ben.phone.account.contacts.add(account.self.chatKey, {
            shareAddress: false,
        });
        const from = account.wallet.address;
        const proof = toHex(account.wallets.addressProofOf(from));
        for (let nonce = 0; nonce < MAX_LOOKUPS; nonce++)
            await account.chats.send(ben.phone.chatKey, {
                ...paymentKind.write(
                    paymentWith({
                        from,
                        hash: toBeHex(nonce, 32),
                        nonce,
                        proof,
                    }),
                ),
                body: "Payment",
            });
        await until(() => ben.chatPayments.view.claims.length > MAX_LOOKUPS);
        expect(await stateAt(ben, ana, payment)).toBe("mismatch");
    });

    it("leaves nothing behind by deleting made-up payments, and cannot claim a true one again", async () => {
        const { ana, ben, claim, stateOf, world } = await friends(chain);
        const hash = await ana.send(ben.address, 5n);
        await chain.mine(12);
        const paid = await claim({ hash });
        expect(await stateOf(paid)).toBe("paid");
        const madeUp = await claim({ hash: NO_SUCH_HASH, nonce: 1 });
        for (const message of [paid, madeUp])
            await ana.phone.account.retractions.deleteForEveryone(
                await copyAt(ana, ben, message),
            );
        await ben.phone.account.chats.deleteLocally(
            await claim({ hash: NO_SUCH_HASH, nonce: 2 }),
        );
        await world.settle();
        await world.idle();

        expect(
            ben.chatPayments.view.claims.map(({ messageId }) => messageId),
        ).toEqual([paid.id]);
        expect(await stateOf(await claim({ hash }))).toBe("unverified");
    });
});
