import type { BlindSpot } from "@ecmw/wire/chain";

import { SECOND } from "@ecmw/wire";

import type { NodeProfile } from "./profile.ts";

import { type Lane, Rpc, type RpcCall } from "../rpc.ts";

/** With the last calls' own timeouts, this keeps a page within the 30 s that the app waits. */
const PAGE_TIME = 8 * SECOND;

/** Counts the calls of one page. */
export class PageRpc extends Rpc {
    calls = 0;
    readonly #deadline: number;
    readonly #maxCalls: number;

    constructor(lane: Lane, maxCalls: number) {
        super(lane);
        this.#deadline = lane.clock.monotonic() + PAGE_TIME;
        this.#maxCalls = maxCalls;
    }

    /** Less the one that dates the page. */
    get callsLeft(): number {
        return this.#maxCalls - this.calls - 1;
    }

    override batch(calls: RpcCall[]): Promise<unknown[]> {
        this.calls += calls.length;
        return super.batch(calls);
    }

    canAfford(calls: number): boolean {
        return (
            calls <= this.callsLeft && this.clock.monotonic() < this.#deadline
        );
    }
}

export interface Search {
    address: string;
    firstBlock: number;
    lastBlock: number;
    head: number;
    node: NodeProfile;
    rpc: PageRpc;
    wrappedEth: string | undefined;
}

export interface Hit {
    hash: string;
    block: number;
    time?: number | undefined;
}

export interface Findings {
    hits: Hit[];
    /** Every block from this one to the search's last is covered. */
    reachedBlock: number;
    /** The node cannot look below `reachedBlock`. */
    atHorizon?: boolean;
    /** There is more just below `reachedBlock`. */
    isCut?: boolean;
    blindSpots?: BlindSpot[];
}

export function needsTrace(
    { forkBlock, hasTraces }: NodeProfile,
    block: number,
): boolean {
    return hasTraces && block < forkBlock;
}

/** The most calls that looking a hit up can take: its transaction, receipt, block and trace. */
export function lookupCost({ node }: Search, { block, time }: Hit): number {
    return 2 + Number(time === undefined) + Number(needsTrace(node, block));
}
