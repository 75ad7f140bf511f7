import { toQuantity } from "ethers";

import { error } from "./nodeHabits.ts";
import { startStrictNode, unsupported } from "./strictNode.ts";

const ETH_LOG_ADDRESS = `0x${"f".repeat(39)}e`;

/** Hardhat's chain, with stretches of empty blocks put between its own, so that it can be as high as mainnet. */
export class TallChain {
    /** By Hardhat's block number, the empty blocks that follow that block. */
    #stretches = new Map();
    #answers;
    #anchor = { block: 0, seconds: 0 };

    constructor(devnet) {
        this.devnet = devnet;
    }

    /** Promises that the chain is finished, so that each answer is fetched once. */
    freeze() {
        this.#answers = new Map();
    }

    send = (method, ...params) => {
        const key = JSON.stringify([method, params]);
        const answer =
            this.#answers?.get(key) ?? this.devnet.node.send(method, params);
        this.#answers?.set(key, answer);
        return answer;
    };

    async head() {
        const real = Number(await this.send("eth_blockNumber"));
        return this.toTall(real + 1) - 1;
    }

    async skip(blocks) {
        const real = await this.devnet.node.getBlockNumber();
        this.#stretches.set(real, (this.#stretches.get(real) ?? 0) + blocks);
        this.#anchor = {
            block: await this.head(),
            seconds: Math.floor(Date.now() / 1000),
        };
    }

    secondsAt(block) {
        return (
            this.#anchor.seconds - 12 * Math.max(0, this.#anchor.block - block)
        );
    }

    /** The last of Hardhat's blocks at or before this one. */
    toReal(block) {
        let real = 0;
        while (this.toTall(real + 1) <= block) real += 1;
        return real;
    }

    toTall(real) {
        return [...this.#stretches].reduce(
            (sum, [after, blocks]) => sum + (after < real ? blocks : 0),
            real,
        );
    }
}

/**
 * One of `NODES` in front of a `TallChain`. Hardhat runs the fork's rules throughout. Below `forkBlock`
 * the stand-in hides the logs of ETH, and a node that traces gives them as traces on both sides.
 */
export async function startStandIn(chain, habits, forkBlock) {
    const { send } = chain;
    const tallOf = (real) => chain.toTall(Number(real));
    const isShown = (log) =>
        log.address !== ETH_LOG_ADDRESS || tallOf(log.blockNumber) >= forkBlock;
    const renumbered = (item) =>
        item?.blockNumber
            ? {
                  ...item,
                  blockNumber: toQuantity(tallOf(item.blockNumber)),
                  blockTimestamp: toQuantity(
                      chain.secondsAt(tallOf(item.blockNumber)),
                  ),
                  ...(item.logs && {
                      logs: item.logs.filter(isShown).map(renumbered),
                  }),
              }
            : item;
    const logsIn = async ({ fromBlock, toBlock, ...filter }) => {
        const [from, to] = [fromBlock, toBlock].map((block) =>
            toQuantity(chain.toReal(Number(block))),
        );
        const logs = await send("eth_getLogs", {
            ...filter,
            fromBlock: from,
            toBlock: to,
        });
        return logs.filter(
            (log) => tallOf(log.blockNumber) >= Number(fromBlock),
        );
    };
    const traceOf = (
        { blockNumber, data, topics, transactionHash },
        depth,
    ) => ({
        action: {
            callType: "call",
            from: `0x${topics[1].slice(26)}`,
            to: `0x${topics[2].slice(26)}`,
            value: toQuantity(data),
        },
        blockNumber: tallOf(blockNumber),
        traceAddress: depth,
        transactionHash,
    });
    const tracesIn = async (range) =>
        (await logsIn({ ...range, address: ETH_LOG_ADDRESS })).map((log) =>
            traceOf(log, [0]),
        );

    async function readBlock(number, isFull) {
        const real = chain.toReal(number);
        const { blockAccessListHash, transactions, ...block } = await send(
            "eth_getBlockByNumber",
            toQuantity(real),
            isFull,
        );
        return {
            ...block,
            ...(number >= forkBlock && { blockAccessListHash }),
            number: toQuantity(number),
            timestamp: toQuantity(chain.secondsAt(number)),
            transactions:
                tallOf(real) === number ? transactions.map(renumbered) : [],
        };
    }

    async function searchOtterscan(address, before, head) {
        const paid = await tracesIn({ fromBlock: 0, toBlock: head });
        const txs = [];
        for (
            let real = chain.toReal((before || head + 1) - 1);
            real > 0;
            real--
        )
            for (const sent of (await readBlock(tallOf(real), true))
                .transactions)
                if (
                    [sent.from, sent.to].includes(address) ||
                    paid.some(
                        ({ action, transactionHash }) =>
                            transactionHash === sent.hash &&
                            action.to === address,
                    )
                )
                    txs.push(sent);
        const receipts = txs.map(({ blockTimestamp }) => ({
            timestamp: Number(blockTimestamp),
        }));
        return { result: { txs, receipts, lastPage: true } };
    }

    async function answer(method, params) {
        const [first, second] = params;
        const head = await chain.head();
        const numberOf = (tag) => (/^0x/.test(tag) ? Number(tag) : head);
        const lacksState = (block) => head - block > habits.stateDepth;
        const oldestBlock = toQuantity(
            Math.max(0, head - (habits.indexDepth ?? head)),
        );
        if (method.startsWith("ots_") && habits.ots !== true)
            return habits.ots ?? unsupported(method);
        if (method.startsWith("trace_") && !habits.traceRange)
            return unsupported(method);
        switch (method) {
            case "eth_blockNumber":
                return { result: toQuantity(head) };
            case "eth_call":
            case "eth_getBalance":
            case "eth_getTransactionCount":
                if (second === "pending") return undefined;
                if (lacksState(numberOf(second))) return habits.noState;
                if (numberOf(second) === head)
                    return { result: await send(method, first, "latest") };
                return {
                    result: await send(
                        method,
                        first,
                        toQuantity(chain.toReal(numberOf(second))),
                    ),
                };
            case "eth_capabilities":
                return {
                    result: { logs: { oldestBlock }, tx: { oldestBlock } },
                };
            case "eth_getBlockByNumber":
                return { result: await readBlock(numberOf(first), second) };
            case "eth_getLogs":
                if (first.toBlock - first.fromBlock > habits.logRange)
                    return habits.tooWide;
                return {
                    result: (await logsIn(first))
                        .filter(isShown)
                        .map(renumbered),
                };
            case "eth_getTransactionByHash":
            case "eth_getTransactionReceipt":
                return { result: renumbered(await send(method, first)) };
            case "ots_searchTransactionsBefore":
                return searchOtterscan(first, second, head);
            case "trace_filter": {
                if (first.toBlock - first.fromBlock > habits.traceRange)
                    return error(-32602, "Block range too large");
                if (lacksState(first.fromBlock - 1)) return habits.noState;
                const traces = await tracesIn({
                    fromBlock: first.fromBlock,
                    toBlock: first.toBlock,
                });
                return {
                    result: traces.filter(
                        ({ action }) =>
                            first.toAddress?.includes(action.to) ??
                            first.fromAddress.includes(action.from),
                    ),
                };
            }
            case "trace_transaction": {
                const receipt = await send("eth_getTransactionReceipt", first);
                if (!receipt) return { result: null };
                if (lacksState(tallOf(receipt.blockNumber)))
                    return habits.noState;
                const traces = receipt.logs
                    .filter(({ address }) => address === ETH_LOG_ADDRESS)
                    .map((log, index) => traceOf(log, [index]));
                return {
                    result: traces.map((trace) =>
                        trace.action.from === receipt.from
                            ? { ...trace, traceAddress: [] }
                            : trace,
                    ),
                };
            }
            default:
                return undefined;
        }
    }
    return startStrictNode(chain.devnet.rpcUrl, answer);
}
