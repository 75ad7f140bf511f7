import { Contract, hexlify, Wallet } from "ethers";
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    it,
    onTestFinished,
} from "vitest";

import { CONTRACTS, startDevnet } from "@ecmw/devnet";
import { randomBytes, scheduler, TestClock } from "@ecmw/testkit";
import { SECOND } from "@ecmw/wire";
import { transferCall } from "@ecmw/wire/chain";

import { createNodeGateway, NodeUnavailable } from "../node/index.ts";
import { transfersInTraces } from "../node/transfers.ts";
import { startStrictNode, unsupported } from "./strictNode.ts";

const ABI = [
    "function mint(address, uint256)",
    "function transfer(address, uint256)",
    "function pay(address, uint256)",
    "function set(int256, uint256)",
];
const newAddress = () => hexlify(randomBytes(20));

let devnet, payer;
beforeAll(async () => {
    devnet = await startDevnet({ blockSeconds: 0 });
    await devnet.node.send("evm_setAutomine", [true]);
    payer = new Wallet(devnet.chain.faucetKey, devnet.node);
});
afterAll(() => devnet.stop());

const contract = (name) => new Contract(CONTRACTS[name], ABI, payer);
const mined = async (sending) => (await sending).wait();
const mine = (count) => devnet.node.send("anvil_mine", [count]);

async function gatewayWith(quirk = () => undefined, options = {}) {
    const node = await startStrictNode(devnet.rpcUrl, quirk);
    onTestFinished(() => node.stop());
    return {
        node,
        ...createNodeGateway({
            ...devnet.chain,
            rpcUrl: node.rpcUrl,
            ...options,
        }),
    };
}

async function wholeHistory(gateway, address, assets) {
    const amounts = [];
    let page = {
        reachedBlock: (await devnet.node.getBlockNumber()) + 1,
        horizon: null,
    };
    while (page.reachedBlock > 0 && page.horizon === null) {
        page = await gateway.history({
            address,
            assets,
            firstBlock: 0,
            lastBlock: page.reachedBlock - 1,
        });
        amounts.push(
            ...page.transactions.flatMap(({ transfers }) =>
                transfers.map(({ amount }) => Number(amount)),
            ),
        );
    }
    return { amounts: amounts.sort((a, b) => a - b), horizon: page.horizon };
}

describe("balances", () => {
    it("reads every asset in one batch, and leaves out a contract that is no token", async () => {
        const address = newAddress();
        await mined(contract("dollar").mint(address, 7));
        const gateway = await gatewayWith();
        const { amounts, chainId } = await gateway.balances({
            address,
            tokens: [CONTRACTS.dollar, CONTRACTS.safe, newAddress()],
        });
        expect([chainId, amounts]).toEqual([
            31337,
            { ETH: "0", [CONTRACTS.dollar]: "7" },
        ]);
        expect(
            gateway.node.batches.filter((methods) =>
                methods.includes("eth_call"),
            ),
        ).toHaveLength(1);
    });

    it("refuses a node that is still syncing", async () => {
        const gateway = await gatewayWith((method) =>
            method === "eth_getBlockByNumber"
                ? { result: { number: "0x1", timestamp: "0x1" } }
                : undefined,
        );
        await expect(
            gateway.balances({ address: newAddress(), tokens: [] }),
        ).rejects.toThrow(NodeUnavailable);
    });
});

describe("history", () => {
    const address = newAddress();
    const thirty = Array.from({ length: 30 }, (_, index) => index + 1);
    beforeAll(async () => {
        for (const amount of thirty) {
            await payer.sendTransaction({ to: address, value: amount });
            await contract("dollar").mint(address, amount);
        }
        await contract("dollar").transfer(address, 0);
        await payer.sendTransaction({ to: CONTRACTS.safe, value: 100 });
        await mined(contract("safe").pay(address, 100));
        await mine(350);
        await mined(payer.sendTransaction({ to: address, value: 200 }));
    });

    it.each([
        ["all that the node has", () => undefined],
        [
            "no Otterscan API",
            (method) =>
                method.startsWith("ots_") ? unsupported(method) : undefined,
        ],
    ])("finds all ETH, also what contracts sent, with %s", async (_, quirk) => {
        expect(
            await wholeHistory(await gatewayWith(quirk), address, "ETH"),
        ).toEqual({ amounts: [...thirty, 100, 200], horizon: null });
    });

    it("narrows its log queries to the node's range limit, and skips empty transfers", async () => {
        const gateway = await gatewayWith((method, [filter]) =>
            method === "eth_getLogs" && filter.toBlock - filter.fromBlock > 20
                ? {
                      error: {
                          code: -32602,
                          message: "exceed maximum block range 20",
                      },
                  }
                : undefined,
        );
        expect(
            await wholeHistory(gateway, address, [CONTRACTS.dollar]),
        ).toEqual({ amounts: thirty, horizon: null });
    });

    it("ends where the node has pruned its history", async () => {
        const gateway = await gatewayWith((method, [filter]) =>
            method === "eth_getLogs" && Number(filter.fromBlock) < 200
                ? {
                      error: {
                          code: 4444,
                          message: "pruned history unavailable",
                      },
                  }
                : undefined,
        );
        const horizon = (await devnet.node.getBlock(200)).timestamp * 1000;
        expect(
            await wholeHistory(gateway, address, [CONTRACTS.dollar]),
        ).toEqual({ amounts: [], horizon });
    });

    it("asks for no logs beyond the index that the node declares", async () => {
        const asked = [];
        const gateway = await gatewayWith((method, [filter]) => {
            if (method === "eth_getLogs") asked.push(Number(filter.fromBlock));
            return method === "eth_capabilities"
                ? {
                      result: {
                          logs: { disabled: false, oldestBlock: "0xc8" },
                          tx: { disabled: false, oldestBlock: "0x64" },
                      },
                  }
                : undefined;
        });
        const horizon = (await devnet.node.getBlock(200)).timestamp * 1000;
        expect([
            await wholeHistory(gateway, address, [CONTRACTS.dollar]),
            Math.min(...asked),
        ]).toEqual([{ amounts: [], horizon }, 200]);
    });

    it("narrows a log query that takes too long", async () => {
        const clock = new TestClock(scheduler, Date.now());
        const isWide = (method, [filter]) =>
            method === "eth_getLogs" &&
            filter.topics &&
            filter.toBlock - filter.fromBlock > 100;
        const gateway = await gatewayWith(
            (...call) => {
                if (!isWide(...call)) return undefined;
                clock.jump(10 * SECOND);
                return new Promise(() => undefined);
            },
            { clock },
        );
        const lastBlock = await devnet.node.getBlockNumber();
        const page = await gateway.history({
            address,
            assets: [CONTRACTS.dollar],
            firstBlock: 0,
            lastBlock,
        });
        expect(page).toMatchObject({
            transactions: [],
            reachedBlock: lastBlock + 1 - Math.ceil((lastBlock + 1) / 100),
            horizon: null,
        });
    });

    it.each([
        ["no longer indexed", { result: null }],
        [
            "pruned",
            { error: { code: 4444, message: "Pruned history unavailable" } },
        ],
    ])("ends at a transaction that is %s", async (_, answer) => {
        const gateway = await gatewayWith((method) =>
            /^eth_getTransaction(ByHash|Receipt)$/.test(method)
                ? answer
                : undefined,
        );
        expect(
            await wholeHistory(gateway, address, [CONTRACTS.dollar]),
        ).toEqual({ amounts: [], horizon: expect.any(Number) });
    });

    it("does not count ETH sent inside a call that was reverted", () => {
        const call = (traceAddress, error) => ({
            action: {
                callType: "call",
                from: "a",
                to: "b",
                value: BigInt(traceAddress.join("") || 9),
            },
            traceAddress,
            error,
        });
        const moved = transfersInTraces([
            call([]),
            call([1], "Reverted"),
            call([1, 2]),
            call([3]),
        ]);
        expect(moved.map(({ amount }) => amount)).toEqual(["3"]);
    });
});

describe("lookups", () => {
    it.each([
        ["a null receipt for a mined transaction", { result: null }],
        [
            "geth's indexing error",
            {
                error: {
                    code: -32000,
                    message: "transaction indexing is in progress",
                },
            },
        ],
    ])("takes %s as waiting, not as lost", async (_, answer) => {
        const { hash } = await mined(
            payer.sendTransaction({ to: newAddress(), value: 1 }),
        );
        const gateway = await gatewayWith((method) =>
            method === "eth_getTransactionReceipt" ? answer : undefined,
        );
        expect(
            await gateway.lookUp({ address: newAddress(), hashes: [hash] }),
        ).toEqual(["waiting"]);
    });
});

describe("fees", () => {
    const tips = (...values) => values.map((tip) => [tip]);
    it.each([
        [
            "the middle tip of recent blocks",
            {
                baseFeePerGas: ["0x1", "0x64"],
                reward: tips("0x9", "0x0", "0x1", "0xffff", "0x3", "0x5"),
            },
            "5",
        ],
        [
            "the node's suggestion if the history is short",
            { baseFeePerGas: ["0x1", "0x64"], reward: tips("0xffff") },
            "42",
        ],
        [
            "the node's suggestion if the history has no rewards",
            { baseFeePerGas: ["0x64"] },
            "42",
        ],
    ])("takes %s", async (_, history, tip) => {
        const answers = {
            eth_feeHistory: { result: history },
            eth_maxPriorityFeePerGas: { result: "0x2a" },
        };
        expect(
            await (await gatewayWith((method) => answers[method])).fee(),
        ).toMatchObject({ baseFee: "100", tip });
    });

    it("takes the head's base fee if there is no history at all", async () => {
        const gateway = await gatewayWith((method) =>
            method === "eth_feeHistory"
                ? { result: { oldestBlock: "0x0", gasUsedRatio: null } }
                : undefined,
        );
        expect((await gateway.fee()).baseFee).toBe(
            String((await devnet.node.getBlock("latest")).baseFeePerGas),
        );
    });
});

describe("simulation", () => {
    const query = (asset, to, amount) => ({
        ...transferCall(asset, to, amount),
        from: payer.address.toLowerCase(),
        recipient: to,
    });

    it("gives the contract's own reason", async () => {
        const { outcome } = await (
            await gatewayWith()
        ).simulate(query(CONTRACTS.dollar, newAddress(), 1n));
        expect(outcome).toEqual({ succeeds: false, reason: "balance too low" });
    });

    it("tells accounts, delegating accounts, contracts and tokens apart", async () => {
        const delegating = newAddress();
        await devnet.node.send("anvil_setCode", [
            delegating,
            `0xef0100${CONTRACTS.safe.slice(2)}`,
        ]);
        const gateway = await gatewayWith();
        const kinds = await Promise.all(
            [
                newAddress(),
                delegating,
                CONTRACTS.safe,
                CONTRACTS.wholeToken,
            ].map((to) => gateway.simulate(query("ETH", to, 1n))),
        );
        expect(kinds.map(({ recipientKind }) => recipientKind)).toEqual([
            "account",
            "account",
            "contract",
            "token",
        ]);
    });

    it("works without eth_simulateV1, and does not take a node's own fault for a revert", async () => {
        const old = await gatewayWith((method) =>
            method === "eth_simulateV1" ? unsupported(method) : undefined,
        );
        expect(
            (await old.simulate(query("ETH", newAddress(), 1n))).outcome,
        ).toMatchObject({ succeeds: true, gas: "21000", transfers: null });
        const faulty = await gatewayWith((method) =>
            method === "eth_call"
                ? { error: { code: -32000, message: "header not found" } }
                : undefined,
        );
        await expect(
            faulty.simulate(query("ETH", newAddress(), 1n)),
        ).rejects.toThrow("header not found");
    });
});

describe("broadcast", () => {
    it.each([
        ["already known", null],
        ["Already known transaction", null],
        ["nonce too low: next nonce 5, tx nonce 4", "nonce-used"],
        ["replacement transaction underpriced", "fee-too-low"],
        [
            "transaction gas price below minimum: gas tip cap 0, minimum needed 1",
            "fee-too-low",
        ],
        ["txpool is full", "fee-too-low"],
        [
            "Gas price too low / Gas price below configured minimum",
            "fee-too-low",
        ],
        [
            "insufficient funds for gas * price + value: balance 0, tx cost 1, overshot 1",
            "insufficient-funds",
        ],
        [
            "tx fee (2.00 ether) exceeds the configured cap (1.00 ether)",
            "other",
        ],
    ])("reads %j", async (message, rejection) => {
        expect(
            await (
                await gatewayWith(() => ({ error: { code: -32000, message } }))
            ).broadcast("0x02"),
        ).toBe(rejection);
    });

    it.each([
        [-32002, "request timed out"],
        [-32005, "Limit exceeded"],
        [-32603, "Internal error"],
    ])(
        "gives no verdict on %i, after which the node may have the transaction",
        async (code, message) => {
            const gateway = await gatewayWith(() => ({
                error: { code, message },
            }));
            await expect(gateway.broadcast("0x02")).rejects.toThrow(
                NodeUnavailable,
            );
        },
    );
});

describe("prices", () => {
    it("leaves out a feed that is stale or negative", async () => {
        const gateway = await gatewayWith();
        expect(await gateway.prices()).toMatchObject({
            usd: { ETH: 2500, [CONTRACTS.dollar]: 1 },
            rates: { USD: 1, EUR: 0.8 },
        });
        await contract("ethFeed").set(
            1,
            Math.floor(Date.now() / 1000) - 26 * 3600,
        );
        await mined(contract("eurFeed").set(-1, 0));
        const { rates, usd } = await gateway.prices();
        expect([usd, rates.EUR]).toEqual([
            { [CONTRACTS.dollar]: 1 },
            undefined,
        ]);
    });
});
