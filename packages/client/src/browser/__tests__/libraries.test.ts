import { BrowserProvider, Contract } from "ethers";
import { createWalletClient, custom, parseEther, toHex } from "viem";
import { anvil } from "viem/chains";
import { afterAll, beforeAll, expect, test } from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { REAL_TIME, until, World } from "@ecmw/testkit";

import { PHRASE, STRANGER, WALLET } from "./samples.ts";
import { Tab } from "./tab.ts";

let devnet, world, phone, tab;

/** What the libraries find at `window.ethereum`. */
const ethereum = {
    async request({ method, params }) {
        const { error, result } = await tab.ask(method, params);
        if (error) throw Object.assign(new Error(error.message), error);
        return result;
    },
};
const approved = async (request) =>
    (await Promise.all([request, tab.approve()]))[0];

// The libraries poll on timers of their own.
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    await devnet.node.send("evm_setAutomine", [true]);
    await devnet.node.send("anvil_setBalance", [
        WALLET,
        toHex(parseEther("1")),
    ]);
    world = await World.start({ chain: devnet.chain, timing: REAL_TIME });
    phone = await world.newPerson({ phrase: PHRASE });
    tab = await new Tab(phone).connect();
});
afterAll(async () => {
    await world.close();
    await devnet.stop();
});

test("ethers' contract.on hears an event", async () => {
    let isPolling = false;
    const provider = new BrowserProvider(ethereum, undefined, {
        pollingInterval: 200,
    });
    await provider.on(
        "debug",
        ({ payload }) => (isPolling ||= payload?.method === "eth_getLogs"),
    );
    const wrappedEth = new Contract(
        CONTRACTS.wrappedEth,
        ["event Deposit(address indexed to, uint256 amount)"],
        provider,
    );
    const heard = [];
    await wrappedEth.on("Deposit", (to, amount) => heard.push([to, amount]));
    await until(
        async () => (await devnet.node.send("evm_mine", [])) && isPolling,
    );

    await tab.askAndApprove("eth_sendTransaction", [
        { to: CONTRACTS.wrappedEth, value: "0x5", data: "0xd0e30db0" },
    ]);
    await until(() => heard.length > 0);
    expect(heard).toEqual([[WALLET, 5n]]);
    await wrappedEth.removeAllListeners();
});

test("viem's sendCalls falls back to one transaction for each call", async () => {
    const client = createWalletClient({
        account: WALLET,
        chain: anvil,
        transport: custom(ethereum),
    });
    const sending = client.sendCalls({
        calls: [
            { to: STRANGER, value: 1n },
            { to: STRANGER, value: 2n },
        ],
        experimental_fallback: true,
    });
    await tab.approve();
    const { id } = await approved(sending);
    expect(
        await client.waitForCallsStatus({ id, pollingInterval: 200 }),
    ).toMatchObject({ status: "success", receipts: [{}, {}] });
    expect(await devnet.node.getBalance(STRANGER)).toBe(3n);
});

test("personal_ecRecover names the signer of text or hex, also to a site that is not connected", async () => {
    const signer = await new BrowserProvider(ethereum).getSigner();
    const signature = await approved(signer.signMessage("Grüße"));
    tab.open("https://b.test");
    const recover = (...params) => tab.ask("personal_ecRecover", params);
    const expected = { result: WALLET.toLowerCase() };
    expect(await recover("Grüße", signature)).toEqual(expected);
    expect(await recover(toHex("Grüße"), signature)).toEqual(expected);
    expect(await recover("Grüsse", signature)).not.toEqual(expected);
    expect((await recover("Grüße", "0x12")).error.code).toBe(-32602);
});
