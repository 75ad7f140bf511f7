import { getAddress, parseEther, recoverMessageAddress, toHex } from "viem";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { startDevnet } from "@ecmw/devnet";
import { PASSCODE, until, World } from "@ecmw/testkit";

import { alarmsOf, PHRASE, signIn, STRANGER, WALLET } from "./samples.ts";
import { Tab } from "./tab.ts";

const SITE = "https://a.test";
const PAYMENT = ["eth_sendTransaction", [{ to: STRANGER, value: "0x7" }]];
let devnet, world, phone, tab, second;

beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    await devnet.node.send("evm_setAutomine", [true]);
    world = await World.start({ chain: devnet.chain });
    phone = await world.newPerson({ phrase: PHRASE });
    second = getAddress(await phone.account.wallets.add("Games", PASSCODE));
    for (const address of [WALLET, second])
        await devnet.node.send("anvil_setBalance", [
            address,
            toHex(parseEther("1")),
        ]);
});
beforeEach(async () => {
    await phone.account.wallets.select(WALLET);
    await phone.account.browser.connections.revoke(SITE);
    tab = new Tab(phone);
    await Promise.all([
        tab.ask("eth_requestAccounts"),
        tab.approve({ account: second }),
    ]);
});
afterAll(async () => {
    await world.close();
    await devnet.stop();
});

const lastState = () => tab.delivered.findLast(({ type }) => type === "state");

test("a site is served by the account chosen for it, and learns of no other", async () => {
    await phone.restart();
    tab = new Tab(phone);
    expect(await tab.ask("eth_accounts")).toEqual({ result: [second] });

    const message = signIn("a.test", second);
    const { result: signature, summary } = await tab.askAndApprove(
        "personal_sign",
        [message, second],
    );
    expect(summary.warnings).toEqual([]);
    expect(await recoverMessageAddress({ message, signature })).toBe(second);

    const { result: hash } = await tab.askAndApprove(...PAYMENT);
    expect((await devnet.node.getTransactionReceipt(hash)).from).toBe(second);
    expect(await devnet.node.getBalance(WALLET)).toBe(parseEther("1"));

    const guess = (from) =>
        Promise.all([
            tab.ask("personal_sign", ["Hi", from]),
            tab.ask("eth_sendTransaction", [{ from, to: STRANGER }]),
        ]);
    expect(await guess(WALLET)).toEqual(await guess(STRANGER));
    await phone.account.wallets.select(second);
    await phone.account.wallets.select(WALLET);
    await tab.ask("wallet_getPermissions");
    expect(JSON.stringify(tab.delivered)).not.toMatch(/9858ef|Games/i);
});

test("another site gets the selected account unless the person chooses", async () => {
    tab.open("https://b.test");
    expect((await tab.askAndApprove("eth_requestAccounts")).result).toEqual([
        WALLET,
    ]);
    expect(tab.browser.connections.accountsOf(SITE)).toEqual([second]);
});

test("a change of account tells the site, and cancels what it asked of the old one", async () => {
    const { connections } = tab.browser;
    const signing = tab.ask("personal_sign", ["Hi", second]);
    const request = await tab.sheet();
    await connections.changeAccount(SITE, second);
    expect(tab.waiting).toEqual([request]);

    await connections.changeAccount(SITE, WALLET.toLowerCase());
    expect((await signing).error.code).toBe(4100);
    expect(tab.waiting).toEqual([]);
    expect(lastState().accounts).toEqual([WALLET]);
    const { result: signature } = await tab.askAndApprove("personal_sign", [
        "Hi",
        WALLET,
    ]);
    expect(await recoverMessageAddress({ message: "Hi", signature })).toBe(
        WALLET,
    );

    await expect(connections.changeAccount(SITE, STRANGER)).rejects.toThrow(
        /not one of your/,
    );
    await connections.revoke(SITE);
    await expect(connections.changeAccount(SITE, second)).rejects.toThrow(
        /no longer connected/,
    );
});

test("only the chosen origin is told to appear as MetaMask, also after a restart", async () => {
    expect(lastState().appearsAsMetaMask).toBe(false);
    await tab.browser.metaMaskSites.set(SITE, true);
    expect(lastState().appearsAsMetaMask).toBe(true);
    await phone.restart();
    tab = new Tab(phone);
    expect(lastState().appearsAsMetaMask).toBe(true);
    tab.open("https://a.test:8443");
    expect(lastState().appearsAsMetaMask).toBe(false);
});

test("a request that was blocked offline is reviewed when the network returns", async () => {
    const stateIs = (state) =>
        until(() => tab.waiting.find((request) => request.state === state));
    phone.setOnline(false);
    const reply = tab.ask(...PAYMENT);
    await stateIs("blocked");
    await world.advance(5000);
    expect(alarmsOf((await stateIs("blocked")).summary)).toEqual([
        "You're offline.",
    ]);
    phone.setOnline(true);
    expect(alarmsOf((await stateIs("ready")).summary)).toEqual([]);

    // The network goes again while the passcode is typed.
    phone.setOnline(false);
    await expect(tab.approve()).rejects.toThrow("You're offline.");
    await stateIs("blocked");
    phone.setOnline(true);
    const { id, summary } = await stateIs("ready");
    expect(alarmsOf(summary).join()).not.toMatch(/offline/);
    tab.browser.approvals.reject(id);
    expect((await reply).error.code).toBe(4001);
});
