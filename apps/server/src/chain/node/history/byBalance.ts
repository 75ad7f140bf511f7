import type { BlindSpot } from "@ecmw/wire/chain";

import { firstBlockWhere } from "../blocks.ts";
import {
    type BlockHit,
    checkpoints,
    probesFor,
    readBlock,
    required,
    stateReader,
} from "./accountState.ts";
import { byBlockScan, byTraces, readTraces } from "./byBlocks.ts";
import { type Findings, type Hit, lookupCost, type Search } from "./search.ts";

/** The nonce, the block, and a transaction with its receipt, less the call that would date the page. */
const CALLS_AFTER_PROBES = 4;

/** What the transactions did to the balance, if each used all its gas and no contract paid anything. */
function plainChangeOf(address: string, hits: BlockHit[]): bigint {
    return hits.reduce(
        (sum, { from, gas, gasPrice, to, value }) =>
            sum +
            (to === address ? value : 0n) -
            (from === address ? value + gas * gasPrice : 0n),
        0n,
    );
}

/**
 * Before the fork no log tells of ETH. But an account's nonce only grows, and its balance falls only with
 * a new nonce, so halving finds each block that changed them. Beyond the node's state, it reads on block by block.
 */
export async function byBalance(
    search: Search,
    scanDepth: number,
): Promise<Findings> {
    const { address, firstBlock, head, lastBlock, node, rpc } = search;
    const balanceAt = stateReader(search, "eth_getBalance");
    const nonceAt = stateReader(search, "eth_getTransactionCount");
    const hits: Hit[] = [];
    const blindSpots: BlindSpot[] = [];
    /** The highest block that is not covered yet. */
    let top = lastBlock;

    const soFar = (isCut: boolean): Findings => ({
        hits,
        blindSpots,
        isCut,
        reachedBlock: top + 1,
    });
    const canAfford = (calls: number): boolean =>
        rpc.canAfford(
            hits.reduce((sum, hit) => sum + lookupCost(search, hit), calls),
        );
    const isUnused = async (): Promise<boolean> =>
        (await balanceAt(top)) === 0n && (await nonceAt(top)) === 0n;
    const hasSameBalance = async (block: number): Promise<boolean> =>
        required(await balanceAt(block)) === required(await balanceAt(top));
    async function isSame(block: number): Promise<boolean> {
        if (!(await hasSameBalance(block))) return false;
        const nonce = required(await nonceAt(top));
        return nonce === 0n || required(await nonceAt(block)) === nonce;
    }

    /** Moves `top` below the last change since the checkpoint. False if the page cannot afford that. */
    async function passChange(checkpoint: number): Promise<boolean> {
        if (!canAfford(probesFor(top - checkpoint) + CALLS_AFTER_PROBES))
            return false;
        let block = await firstBlockWhere(checkpoint + 1, top, hasSameBalance);
        // The balance came back to the same sum, as after receiving and then sending all.
        if (!(await isSame(block))) {
            if (!canAfford(2 * probesFor(top - block) + CALLS_AFTER_PROBES))
                return false;
            block = await firstBlockWhere(block + 1, top, isSame);
        }
        top = block;
        const direct = await readBlock(search, block);
        const change =
            required(await balanceAt(block)) -
            required(await balanceAt(block - 1));
        if (!direct) blindSpots.push("oversized-blocks");
        if (change !== plainChangeOf(address, direct ?? [])) {
            if (node.hasTraces && !canAfford(CALLS_AFTER_PROBES + 1))
                return false;
            const traced = await readTraces(
                search,
                ["toAddress"],
                block,
                block,
            );
            if (!traced) blindSpots.push("eth-from-contracts");
            hits.push(
                ...(traced ?? []).filter(
                    ({ hash }) => !direct?.some((hit) => hit.hash === hash),
                ),
            );
        }
        hits.push(...(direct ?? []));
        top = block - 1;
        return true;
    }

    for (const checkpoint of checkpoints(search)) {
        if ((await balanceAt(top)) === null || (await isUnused())) break;
        if (!canAfford(3)) return soFar(true);
        if ((await balanceAt(checkpoint)) === null) break;
        while (top > checkpoint && !(await isSame(checkpoint))) {
            if (!(await passChange(checkpoint)) || !canAfford(3))
                return soFar(true);
        }
        top = checkpoint;
    }
    if (top < Math.max(1, firstBlock) || (await isUnused()))
        return { hits, blindSpots, reachedBlock: firstBlock };
    if (top < lastBlock) return soFar(false);
    return (
        (await byTraces(search)) ?? byBlockScan(search, head - scanDepth + 1)
    );
}
