import { toBeHex, toQuantity, zeroPadValue } from "ethers";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { DEVNET_NETWORK } from "@ecmw/devnet";

import { checkNode } from "../../config/checkNode.ts";
import { createNodeGateway, NodeUnavailable } from "../node/index.ts";
import { TRANSFER_TOPIC } from "../node/transfers.ts";
import { startStrictNode, unsupported } from "./strictNode.ts";

const MIB = 1024 * 1024;
const [ADDRESS, TOKEN] = [toBeHex(0xa, 20), toBeHex(0xb, 20)];
const HEAD = 24_000_000;
const header = (number = HEAD) => ({
    number: toQuantity(number),
    timestamp: toQuantity(Math.floor(Date.now() / 1000)),
});

/** A node with no chain behind it. `answers` gives a method's result from its parameters. */
async function gatewayWith(answers, options = {}) {
    const all = {
        eth_blockNumber: () => toQuantity(HEAD),
        eth_getBlockByNumber: () => header(),
        ...answers,
    };
    const node = await startStrictNode("", async (method, params) =>
        all[method]
            ? { result: await all[method](...params) }
            : unsupported(method),
    );
    onTestFinished(() => node.stop());
    return { node, ...createNodeGateway({ rpcUrl: node.rpcUrl, ...options }) };
}

async function serve(handle) {
    const server = createServer(handle);
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void server.close().closeAllConnections());
    return server.address().port;
}

describe("a huge answer", () => {
    it.each([
        [
            "a site's read",
            (gateway) => gateway.read({ method: "eth_getCode", params: [] }),
            { error: { code: -32005 } },
        ],
        [
            "balances",
            (gateway) => gateway.balances({ address: ADDRESS, tokens: [] }),
            expect.any(NodeUnavailable),
        ],
    ])("to %s is not read to its end", async (_, ask, outcome) => {
        let sent = 0;
        const ended = Promise.withResolvers();
        function* spaces() {
            for (; sent < 127 * MIB; sent += MIB / 16)
                yield Buffer.alloc(MIB / 16, " ");
        }
        const port = await serve((_, response) =>
            pipeline(Readable.from(spaces()), response).then(
                ended.resolve,
                ended.resolve,
            ),
        );
        const gateway = createNodeGateway({
            rpcUrl: `http://127.0.0.1:${port}`,
            timeoutMs: 60_000,
        });
        expect({
            reply: await ask(gateway).catch((error) => error),
        }).toMatchObject({ reply: outcome });
        await ended.promise;
        // The rest of what was sent lay in the sockets' buffers.
        expect(sent).toBeLessThan(32 * MIB);
    });

    it("in a stranger's receipt hides neither that transfer nor the others", async () => {
        const [huge, plain] = [toBeHex(1, 32), toBeHex(2, 32)];
        const logOf = (hash, to = ADDRESS) => ({
            address: TOKEN,
            blockNumber: "0x1",
            data: toBeHex(hash, 32),
            topics: [
                TRANSFER_TOPIC,
                zeroPadValue(TOKEN, 32),
                zeroPadValue(to, 32),
            ],
            transactionHash: hash,
        });
        const gateway = await gatewayWith({
            eth_getLogs: ({ topics }) =>
                topics.length === 3 ? [logOf(huge), logOf(plain)] : [],
            eth_getTransactionByHash: (hash) => ({
                ...{ hash, from: TOKEN, to: TOKEN, nonce: "0x0", value: "0x0" },
                ...{ blockNumber: "0x1", gas: "0x1", gasPrice: "0x1" },
            }),
            eth_getTransactionReceipt: (hash) => ({
                ...{
                    blockNumber: "0x1",
                    effectiveGasPrice: "0x1",
                    gasUsed: "0x1",
                },
                logs: [
                    logOf(hash),
                    ...Array(hash === huge ? 20_000 : 0).fill(
                        logOf(hash, TOKEN),
                    ),
                ],
            }),
        });
        const found = await gateway.lookUp({
            address: ADDRESS,
            hashes: [huge, plain],
        });
        expect(
            found.map(({ transfers }) => transfers.map(({ amount }) => amount)),
        ).toEqual([["1"], ["2"]]);
    });

    it("for one block's logs is passed over, and the page says so", async () => {
        const gateway = await gatewayWith({
            eth_getLogs: ({ fromBlock, toBlock, topics }) =>
                topics?.length === 3 &&
                fromBlock <= HEAD - 1 &&
                HEAD - 1 <= toBlock
                    ? [" ".repeat(8 * MIB)]
                    : [],
        });
        const page = await gateway.history({
            address: ADDRESS,
            assets: [TOKEN],
            firstBlock: HEAD - 5,
            lastBlock: HEAD,
        });
        expect(page).toMatchObject({
            blindSpots: ["oversized-blocks"],
            reachedBlock: HEAD - 5,
        });
    });
});

describe("a site's read", () => {
    const echo = (...params) => params;
    const read = async (method, ...params) =>
        (await gatewayWith({ [method]: echo })).read({ method, params });

    it.each([
        [{ fromBlock: "earliest" }],
        [{ fromBlock: "0x0", toBlock: "latest" }],
        [{ fromBlock: "0x1", toBlock: toQuantity(10_001) }],
    ])("of logs over %j is refused", async (filter) => {
        expect(await read("eth_getLogs", filter)).toMatchObject({
            error: { code: -32005 },
        });
    });

    it("of logs passes within 10,000 blocks, with no field that was not checked", async () => {
        const filter = {
            address: TOKEN,
            fromBlock: toQuantity(HEAD - 9999),
            toBlock: "latest",
        };
        expect(
            await read("eth_getLogs", { ...filter, FromBlock: "0x0" }),
        ).toEqual({ result: [filter] });
        expect(await read("eth_getLogs", { fromBlock: 0 })).toMatchObject({
            error: { code: -32602 },
        });
    });

    it.each([
        [{}, 50_000_000],
        [{ gas: "0x0" }, 50_000_000],
        [{ gas: toQuantity(200_000_000) }, 50_000_000],
        [{ gas: "0x5208", GAS: "0xffffffff", gasLimit: "0xffffffff" }, 21_000],
    ])("with %j runs with %i gas", async (fields, gas) => {
        for (const method of ["eth_call", "eth_estimateGas"])
            expect(
                await read(method, { to: TOKEN, ...fields }, "latest"),
            ).toEqual({
                result: [{ to: TOKEN, gas: toQuantity(gas) }, "latest"],
            });
    });

    it("of the fee history covers 128 blocks at most", async () => {
        expect(await read("eth_feeHistory", "0x400", "latest")).toEqual({
            result: ["0x80", "latest"],
        });
    });

    it("waits behind four others, is refused behind 500, and never holds up a payment", async () => {
        const held = Promise.withResolvers();
        const gateway = await gatewayWith(
            {
                eth_gasPrice: () => held.promise,
                eth_sendRawTransaction: () => "0x",
            },
            { timeoutMs: 60_000 },
        );
        const ask = () => gateway.read({ method: "eth_gasPrice", params: [] });
        const reads = Array.from({ length: 504 }, ask);
        await vi.waitUntil(() => gateway.node.batches.length >= 4, {
            timeout: 30_000,
        });
        await expect(ask()).rejects.toThrow(NodeUnavailable);
        expect(await gateway.broadcast("0x02")).toBeNull();
        expect(gateway.node.batches).toHaveLength(5);
        held.resolve("0x1");
        expect(await Promise.all(reads)).toEqual(
            Array(504).fill({ result: "0x1" }),
        );
    });
});

it("reads the price feeds once in each block, however many ask", async () => {
    let block = 1;
    const word = (value) => toBeHex(value, 32).slice(2);
    const gateway = await gatewayWith(
        {
            eth_blockNumber: () => toQuantity(block),
            // The first word also serves as the feed's decimals.
            eth_call: () =>
                `0x${[0, block, 0, header().timestamp].map(word).join("")}`,
        },
        {
            feeds: {
                assets: { ETH: TOKEN },
                currencies: {},
                maxAgeSeconds: 3600,
            },
        },
    );
    await Promise.all(Array.from({ length: 100 }, gateway.prices));
    expect(gateway.node.batches).toHaveLength(2);
    expect((await gateway.prices()).usd.ETH).toBe(1);
    block = 2;
    expect((await gateway.prices()).usd.ETH).toBe(2);
    expect(
        gateway.node.batches.filter((methods) => methods.includes("eth_call")),
    ).toHaveLength(2);
});

describe("the start", () => {
    const networkOf = (chainId) => ({
        ...DEVNET_NETWORK,
        chainId,
        name: "Other",
    });

    it("is refused for a known rollup, even while its node is down", async () => {
        const port = await serve((request) => request.destroy());
        const rpcUrl = `http://127.0.0.1:${port}`;
        await expect(
            checkNode({ network: networkOf(8453), rpcUrl }),
        ).rejects.toThrow(/Other .* is a rollup/);
        expect(await checkNode({ network: networkOf(1), rpcUrl })).toMatch(
            /does not answer/,
        );
    });

    it.each([
        ["OP", "0x420000000000000000000000000000000000000f"],
        ["Arbitrum", toBeHex(0x64, 20)],
    ])("is refused for any chain on the %s stack", async (_, contract) => {
        const { node } = await gatewayWith({
            eth_chainId: () => "0x777",
            eth_getCode: (address) => (address === contract ? "0xfe" : "0x"),
        });
        await expect(
            checkNode({ network: networkOf(0x777), rpcUrl: node.rpcUrl }),
        ).rejects.toThrow(/is a rollup/);
    });

    it("names the flag when geth refuses the host name", async () => {
        const port = await serve((_, response) =>
            response.writeHead(403).end("invalid host specified\n"),
        );
        await expect(
            checkNode({
                network: networkOf(1),
                rpcUrl: `http://localhost:${port}`,
            }),
        ).rejects.toThrow("--http.vhosts=localhost");
    });
});
