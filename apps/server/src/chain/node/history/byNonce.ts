import type { BlindSpot, Mined } from "@ecmw/wire/chain";

import type { Findings, Hit, Search } from "./search.ts";

import { firstBlockWhere } from "../blocks.ts";
import {
    checkpoints,
    probesFor,
    readBlock,
    required,
    stateReader,
} from "./accountState.ts";

/** What it takes to see that nothing is missing, or that the node cannot tell. */
export const NONCE_CHECK_CALLS = 2;

/**
 * Finds what the address sent that logged no ETH, such as a cancellation or a failure. Each nonce that
 * `logged` lacks is one, and halving finds its block as far back as the node keeps state.
 */
export async function byNonce(
    search: Search,
    logged: Mined[],
): Promise<Findings> {
    const { address, firstBlock, head, lastBlock, rpc } = search;
    const nonceAt = stateReader(search, "eth_getTransactionCount");
    const blockOfNonce = new Map<number, number>();
    const remember = (
        found: { block: number; from: string; nonce: number }[],
    ): void => {
        for (const { block, from, nonce } of found)
            if (from === address) blockOfNonce.set(nonce, block);
    };
    remember(logged);

    const hits: Hit[] = [];
    const blindSpots: BlindSpot[] = [];
    let top = lastBlock;
    const soFar = (): Findings => ({
        hits,
        blindSpots,
        isCut: true,
        reachedBlock: top + 1,
    });

    const atTop = await nonceAt(top);
    let unchecked = Number(atTop ?? required(await nonceAt(head)));
    const isAllKnown = (): boolean =>
        [...blockOfNonce.keys()].filter((nonce) => nonce < unchecked).length ===
        unchecked;
    let isBlind = atTop === null;
    for (const checkpoint of checkpoints(search)) {
        if (isBlind || isAllKnown()) break;
        if (!rpc.canAfford(2 * hits.length + 1)) return soFar();
        const base = await nonceAt(checkpoint);
        isBlind = base === null;
        for (
            ;
            base !== null && unchecked > base && top > checkpoint;
            unchecked--
        ) {
            const nonce = unchecked - 1;
            const known = blockOfNonce.get(nonce);
            if (known !== undefined) {
                top = Math.min(top, known);
                continue;
            }
            const low = Math.min(
                top,
                Math.max(checkpoint + 1, blockOfNonce.get(nonce - 1) ?? 0),
            );
            if (!rpc.canAfford(2 * hits.length + probesFor(top - low + 1) + 3))
                return soFar();
            const block = await firstBlockWhere(
                low,
                top,
                async (probed) => required(await nonceAt(probed)) > nonce,
            );
            const found = await readBlock(search, block);
            if (!found) blindSpots.push("oversized-blocks");
            hits.push(
                ...(found ?? []).filter(
                    ({ from, nonce: used }) =>
                        from === address && !blockOfNonce.has(used),
                ),
            );
            remember(found ?? []);
            top = block - 1;
        }
        if (base !== null) [top, unchecked] = [checkpoint, Number(base)];
    }
    if (isBlind && !isAllKnown()) blindSpots.push("unlogged-sends");
    return { hits, blindSpots, reachedBlock: firstBlock };
}
