import { NodeTooSlow, RpcError } from "./rpc.ts";

export const PAGE_SIZE = 25;
const WINDOWS_PER_PAGE = 20;

interface TransactionRef {
    hash: string;
    block: number;
}

export interface SearchProgress {
    hits: TransactionRef[];
    reachedBlock: number;
    atHorizon: boolean;
}

export interface BlockRange {
    firstBlock: number;
    lastBlock: number;
}

/**
 * Reads a range backwards, a window at a time. The specification sets no limit on a range, and nodes
 * set their own with their own error messages, so any error narrows the window.
 * `floor` is the lowest block that may be read.
 */
export async function walkBack(
    range: BlockRange,
    { floor = 0, widest }: { floor?: number; widest: number },
    read: (window: BlockRange) => Promise<TransactionRef[]>,
): Promise<SearchProgress> {
    const { lastBlock } = range;
    const firstBlock = Math.max(range.firstBlock, floor);
    const hits: TransactionRef[] = [];
    let reachedBlock = lastBlock + 1;
    let width = widest;
    let wasSlow = false;
    for (
        let done = 0;
        done < WINDOWS_PER_PAGE &&
        reachedBlock > firstBlock &&
        hits.length < PAGE_SIZE;
    ) {
        const window = {
            firstBlock: Math.max(firstBlock, reachedBlock - width),
            lastBlock: reachedBlock - 1,
        };
        try {
            hits.push(...(await read(window)));
            reachedBlock = window.firstBlock;
            done += 1;
        } catch (error) {
            const refusedWidth = window.lastBlock - window.firstBlock + 1;
            // Beyond its log index, geth does not refuse a wide range: it reads every block of it.
            if (error instanceof NodeTooSlow && !wasSlow) {
                wasSlow = true;
                width = Math.ceil(refusedWidth / 100);
                done = WINDOWS_PER_PAGE - 1;
                continue;
            }
            if (!(error instanceof RpcError) || error.isUnsupported)
                throw error;
            if (refusedWidth > 1) width = Math.ceil(refusedWidth / 10);
            else if (error.isPruned)
                return { hits, reachedBlock, atHorizon: true };
            else throw error;
        }
    }
    return {
        hits,
        reachedBlock,
        atHorizon: reachedBlock <= floor && floor > range.firstBlock,
    };
}
