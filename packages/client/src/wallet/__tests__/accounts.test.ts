import { HDNodeWallet, toQuantity } from "ethers";
import { expect, it } from "vitest";

import { verifyAddress } from "@ecmw/crypto/identity";
import { PASSCODE, passTime, until } from "@ecmw/testkit";
import { decode, MINUTE } from "@ecmw/wire";
import { balancesQuerySchema, readBalances } from "@ecmw/wire/chain";

import { formatAddress } from "../index.ts";
import { CONSENT, eth, holderOf, newAddress, useChain } from "./support.ts";

const chain = useChain();

const addressAt = (phrase, index) =>
    HDNodeWallet.fromPhrase(
        phrase,
        "",
        `m/44'/60'/0'/0/${index}`,
    ).address.toLowerCase();
const namesOf = (phone) =>
    phone.account.wallets.view.accounts.map(({ name }) => name);

async function fund(address, ether) {
    await chain.stranger.sendTransaction({
        to: address,
        value: toQuantity(eth(ether)),
    });
    await chain.mine();
}

async function restore(world, phrase) {
    const phone = await world.newPhone();
    await phone.client.setUp({ isRestore: true, passcode: PASSCODE, phrase });
    await phone.online();
    return phone;
}

it("keeps each account's funds, nonces and history apart, also after a restart", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    const { phone } = ana;
    await expect(
        phone.account.wallets.add("Savings", "000000"),
    ).rejects.toThrow("Wrong passcode");
    const savings = await phone.account.wallets.add("Savings", PASSCODE);
    expect(savings).toBe(addressAt(phone.phrase, 1));
    expect(
        verifyAddress(
            phone.primitives,
            phone.account.self.chat.publicKey,
            formatAddress(savings),
            phone.account.wallets.addressProofOf(savings),
        ),
    ).toBe(true);

    const moved = await ana.send(savings, eth("0.5"));
    await chain.mine(12);
    expect((await ana.view()).names).toEqual({ [savings]: "Savings" });
    await phone.account.wallets.select(savings);
    const spent = await ana.send(newAddress(), eth("0.1"));
    await chain.mine(12);
    await phone.restart();

    const { fee, from } = await chain.node.getTransactionReceipt(spent);
    expect(from.toLowerCase()).toBe(savings);
    const view = await ana.view();
    expect(view.address).toBe(savings);
    expect(view.holdings[0].amount).toBe(String(eth("0.4") - fee));
    expect(view.activity).toMatchObject([
        { hash: spent, kind: "send" },
        { hash: moved, kind: "receive" },
    ]);
    await phone.account.wallets.select(ana.address);
    expect((await ana.view()).activity).toMatchObject([
        { hash: moved, kind: "send" },
    ]);
});

it("never signs one account's review with another account's key", async () => {
    const world = await chain.world();
    const ana = await chain.holder(world);
    const { wallets } = ana.phone.account;
    const second = await wallets.add("", PASSCODE);
    await fund(second, "1");
    const prepared = await ana.prepare(newAddress(), eth("0.1"));
    await wallets.select(second);
    await expect(ana.wallet.send(prepared, CONSENT)).rejects.toThrow(
        "another account",
    );
    expect(await chain.node.getTransactionCount(second, "pending")).toBe(0);
});

it("brings accounts and their names to the other devices, each of which selects its own", async () => {
    const world = await chain.world();
    const { address, phone } = await chain.holder(world);
    const tablet = await restore(world, phone.phrase);
    const { wallets } = phone.account;
    await wallets.select(await wallets.add("", PASSCODE));
    await wallets.rename(address, "  Daily ");
    await expect(wallets.add("daily", PASSCODE)).rejects.toThrow(
        "has that name",
    );
    await expect(wallets.rename(address, "account 3")).rejects.toThrow(
        "has that name",
    );
    await until(() => namesOf(tablet).join() === "Daily,Account 2");
    expect(tablet.account.wallet.address).toBe(address);
});

it("finds a restored phrase's used accounts, but only once the wallet is opened", async () => {
    const world = await chain.world();
    const phrase = (await world.newPhone()).client.generatePhrase();
    await fund(addressAt(phrase, 1), "2");
    await chain.contract("dollar").mint(addressAt(phrase, 19), 5);
    await fund(addressAt(phrase, 30), "3");
    await fund(addressAt(phrase, 51), "4");
    const phone = await restore(world, phrase);
    const asked = [];
    phone.link.intercept = (request, forward) => {
        if (request.url.endsWith(readBalances.path))
            asked.push(decode(balancesQuerySchema, request.body).address);
        return forward(request);
    };
    await passTime(MINUTE);
    expect(asked).toEqual([]);

    // The search is cut short, and goes on after the restart.
    phone.setOnline(false);
    phone.account.wallets.watch();
    await passTime(1000);
    await phone.restart();
    phone.setOnline(true);
    const { wallets } = phone.account;
    expect(wallets.view.isFindingAccounts).toBe(true);
    const unwatch = wallets.watch();
    await until(() => !wallets.view.isFindingAccounts);
    unwatch();
    expect(wallets.view.accounts).toMatchObject([
        {
            address: holderOf(phone).address,
            hasFunds: false,
            name: "Account 1",
        },
        { address: addressAt(phrase, 1), hasFunds: true, name: "Account 2" },
        { address: addressAt(phrase, 19), hasFunds: true, name: "Account 20" },
    ]);

    // Twenty unused accounts lie before the one at 51.
    expect(await wallets.findUsed(PASSCODE)).toBe(1);
    expect(namesOf(phone).at(-1)).toBe("Account 31");
    expect(await wallets.add("", PASSCODE)).toBe(addressAt(phrase, 2));
});
