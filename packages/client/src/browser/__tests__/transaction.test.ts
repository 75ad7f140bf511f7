import {
    encodeFunctionData,
    erc20Abi,
    getAddress,
    parseAbi,
    parseEther,
    toHex,
    zeroAddress,
} from "viem";
import {
    afterAll,
    afterEach,
    beforeAll,
    beforeEach,
    expect,
    test,
} from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { PASSCODE, until, World } from "@ecmw/testkit";

import { InputError } from "../../core/errors.ts";
import { alarmsOf, DOLLAR, rowsOf, STRANGER } from "./samples.ts";
import { Tab } from "./tab.ts";

const MILLI = toHex(parseEther("0.001"));
const NO_LONGER_ASKED = new InputError("The site no longer asks for this.");
let devnet, world, phone, tab, from;

beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    await devnet.node.send("evm_setAutomine", [true]);
});
afterAll(() => devnet.stop());
beforeEach(async () => {
    world = await World.start({ chain: devnet.chain });
    phone = await world.newPerson();
    from = phone.account.self.address;
    await devnet.node.send("anvil_setBalance", [from, toHex(parseEther("1"))]);
    tab = await new Tab(phone).connect();
});
afterEach(() => world.close());

const send = (call) => ["eth_sendTransaction", [{ from, ...call }]];
const sentCount = () => devnet.node.getTransactionCount(from, "pending");
const receiptOf = (hash) =>
    until(
        async () => (await tab.ask("eth_getTransactionReceipt", [hash])).result,
    );

async function blocked(method, params) {
    const reply = tab.ask(method, params);
    const request = await tab.sheet();
    expect(request.state).toBe("blocked");
    await expect(tab.approve()).rejects.toThrow(NO_LONGER_ASKED);
    tab.browser.approvals.reject(request.id);
    return {
        code: (await reply).error.code,
        shown: alarmsOf(request.summary).join(),
    };
}

test("a payment is shown, sent and kept in the wallet's history, at the wallet's own fee", async () => {
    const { result, summary } = await tab.askAndApprove(
        ...send({
            to: STRANGER,
            value: MILLI,
            gasPrice: toHex(parseEther("0.00001")),
        }),
    );
    expect(rowsOf(summary)).toMatchObject({
        Amount: "0.001 ETH",
        Recipient: STRANGER,
        "Balance change": "−0.001 ETH",
    });
    const receipt = await receiptOf(result);
    expect(receipt).toMatchObject({
        status: "0x1",
        to: STRANGER.toLowerCase(),
    });
    expect(BigInt(receipt.effectiveGasPrice)).toBeLessThan(10n ** 11n);
    expect(
        phone.account.wallet.view.activity.map(({ hash }) => hash),
    ).toContain(result);
});

test("a swap that the wallet cannot read shows what it would gain and lose", async () => {
    const data = encodeFunctionData({
        abi: parseAbi([
            "function swapExactETHForTokens(uint256,address[],address,uint256)",
        ]),
        args: [1n, [CONTRACTS.wrappedEth, DOLLAR], from, 2n ** 40n],
    });
    const { result, summary } = await tab.askAndApprove(
        ...send({ to: CONTRACTS.router, value: MILLI, input: data }),
    );
    await receiptOf(result);
    const balanceOf = encodeFunctionData({
        abi: erc20Abi,
        functionName: "balanceOf",
        args: [from],
    });
    const gained =
        Number(
            (
                await tab.ask("eth_call", [
                    { to: DOLLAR, data: balanceOf },
                    "latest",
                ])
            ).result,
        ) / 1e6;
    expect(gained).toBeGreaterThan(0);
    expect(rowsOf(summary)["Balance change"]).toBe(
        `−0.001 ETH\n+${gained} TUSD`,
    );
});

test("a contract can be created", async () => {
    const { result } = await tab.askAndApprove(
        ...send({ data: "0x60016000f3" }),
    );
    const { contractAddress } = await receiptOf(result);
    expect(await tab.ask("eth_getCode", [contractAddress, "latest"])).toEqual({
        result: "0x00",
    });
});

test("what cannot succeed says why, and can only be rejected", async () => {
    expect(
        await blocked(...send({ to: STRANGER, value: toHex(parseEther("2")) })),
    ).toEqual({
        code: -32003,
        shown: expect.stringContaining("Insufficient funds"),
    });
    expect(await blocked(...send({ to: DOLLAR, data: "0xdeadbeef" }))).toEqual({
        code: -32003,
        shown: expect.stringContaining("would fail"),
    });
    expect(await sentCount()).toBe(0);
});

test("a site that names a used nonce does not get a second payment", async () => {
    await tab.askAndApprove(
        ...send({ to: STRANGER, value: MILLI, nonce: "0x0" }),
    );
    expect(
        await blocked(...send({ to: STRANGER, value: MILLI, nonce: "0x0" })),
    ).toEqual({ code: -32602, shown: expect.stringContaining("Speed up") });
    expect(await sentCount()).toBe(1);
});

test("a transaction that is unclear or not ours is refused without a sheet", async () => {
    for (const [call, code, cause] of [
        [
            { to: STRANGER, value: "1000" },
            -32602,
            /value: must be a hex number/,
        ],
        [{ to: STRANGER, value: "-0x1" }, -32602, /value/],
        [{ to: STRANGER, chainId: "0x1" }, -32602, /for chain 1/],
        [{ to: STRANGER, data: "0x01", input: "0x02" }, -32602, /differ/],
        [
            { to: STRANGER, authorizationList: [{ address: STRANGER }] },
            -32602,
            /not supported/,
        ],
        [{ to: STRANGER.slice(2) }, -32602, /to/],
        [{ value: MILLI }, -32602, /neither/],
        [{ from: STRANGER, to: STRANGER }, 4100, /not the connected/],
    ]) {
        expect((await tab.ask(...send(call))).error).toEqual({
            code,
            message: expect.stringMatching(cause),
        });
    }
});

test("a payment to the zero address needs a second confirmation", async () => {
    tab.send(...send({ to: zeroAddress, value: MILLI }));
    expect((await tab.sheet()).needsSecondConfirmation).toBe(true);
    await expect(tab.approve()).rejects.toThrow(/zero address/);
    expect(await sentCount()).toBe(0);
    await tab.approve({ despiteWarnings: true });
    expect(await sentCount()).toBe(1);
});

test("if the wallet sends something else meanwhile, the request is shown again and needs a new approval", async () => {
    const reply = tab.ask(...send({ to: STRANGER, value: MILLI }));
    const stale = await tab.sheet();
    const { wallet } = phone.account;
    await wallet.send(
        await wallet.builder.transfer("ETH", STRANGER.toLowerCase(), 1n),
        { passcode: PASSCODE },
    );

    await expect(tab.approve()).rejects.toThrow(/sent something else/);
    expect(alarmsOf((await tab.sheet()).summary)).toEqual([
        expect.stringContaining("sent something else"),
    ]);
    await expect(
        tab.browser.approvals.approve(stale, { passcode: PASSCODE }),
    ).rejects.toThrow(NO_LONGER_ASKED);
    await tab.approve();
    expect((await devnet.node.getTransaction((await reply).result)).nonce).toBe(
        1,
    );
});

test("nothing is sent if the page moves while the passcode is being checked", async () => {
    tab.send(...send({ to: STRANGER, value: MILLI }));
    const approval = tab.browser.approvals.approve(await tab.sheet(), {
        passcode: PASSCODE,
    });
    tab.open("https://b.test");
    await expect(approval).rejects.toThrow(/Nothing was sent/);
    expect(await sentCount()).toBe(0);
    expect(tab.waiting).toEqual([]);
});

test("reads keep the node's errors, are capped, and say when the network is out of reach", async () => {
    const transfer = encodeFunctionData({
        abi: erc20Abi,
        functionName: "transfer",
        args: [STRANGER, 1n],
    });
    const { error } = await tab.ask("eth_call", [
        { from, to: DOLLAR, data: transfer },
        "latest",
    ]);
    expect(error).toMatchObject({
        code: 3,
        data: expect.stringMatching(/^0x[\da-f]{8}/),
    });

    const burst = await Promise.all(
        Array.from({ length: 105 }, () => tab.ask("eth_blockNumber")),
    );
    expect(
        burst.filter(({ error }) => error).map(({ error }) => error.code),
    ).toEqual(Array(5).fill(-32005));

    phone.setOnline(false);
    expect((await tab.ask("eth_blockNumber")).error.code).toBe(4900);
    expect(await blocked(...send({ to: STRANGER, value: MILLI }))).toEqual({
        code: 4900,
        shown: "You're offline.",
    });
});

test("a suggested token takes its name from the chain, and wrong decimals are refused", async () => {
    const suggest = (options) => [
        "wallet_watchAsset",
        {
            type: "ERC20",
            options: { address: getAddress(CONTRACTS.wrappedEth), ...options },
        },
    ];
    const { assets } = phone.account.wallet.tokens;
    expect(await blocked(...suggest({ decimals: 6 }))).toEqual({
        code: -32602,
        shown: expect.stringContaining("it has 18"),
    });
    expect((await blocked(...suggest({ address: STRANGER }))).shown).toMatch(
        /no ERC-20 token/,
    );
    expect(assets.has(CONTRACTS.wrappedEth)).toBe(false);

    const { result, summary } = await tab.askAndApprove(
        ...suggest({
            symbol: "USDC",
            decimals: "18",
            image: "https://b.test/i.png",
        }),
    );
    expect(result).toBe(true);
    expect(rowsOf(summary)).toMatchObject({ Token: "WETH", Decimals: "18" });
    expect(
        phone.account.wallet.tokens.assets.get(CONTRACTS.wrappedEth),
    ).toMatchObject({ symbol: "WETH" });
});

test("a site that is not connected cannot have its token's code run on the wallet's address", async () => {
    const asked = [];
    phone.link.intercept = (request, forward) => {
        asked.push(Buffer.from(request.body ?? []).toString("latin1"));
        return forward(request);
    };
    tab.open("https://b.test");
    tab.send("wallet_watchAsset", {
        type: "ERC20",
        options: { address: CONTRACTS.wrappedEth },
    });
    expect(rowsOf((await tab.sheet()).summary).Token).toBe("WETH");
    expect(asked.join()).toContain(CONTRACTS.wrappedEth);
    expect(asked.join()).not.toContain(from.slice(2).toLowerCase());
});
