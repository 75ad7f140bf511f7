import { dataSlice, id, toQuantity, ZeroHash } from "ethers";
import { LRUCache } from "lru-cache";
import { z } from "zod";

import { HOUR } from "@ecmw/wire";

import {
    type BlockHeader,
    firstBlockWhere,
    readHead,
    readHeader,
} from "../blocks.ts";
import { hexNumber, NodeTooSlow, type Rpc, RpcError } from "../rpc.ts";

/** Geth takes any range, reth 100,000 blocks, Nethermind 10,000 and Erigon 1,000. */
const LOG_RANGES = [1_000_000, 100_000, 10_000];
const NARROWEST_LOG_RANGE = 1000;
const UNUSED_ADDRESS = dataSlice(id("an address with no history"), 12);
/** Nethermind's answer for a module that is switched off. */
const INVALID_REQUEST = -32600;

/** How a node can be searched. It is found by trying, since flags change it more than the node's make does. */
export interface NodeProfile {
    /** The first block whose moves of ETH are logged, or Infinity. */
    forkBlock: number;
    hasOtterscan: boolean;
    hasTraces: boolean;
    logRange: number;
    /** Where its indexes of logs and transactions begin, or 0 if it does not say. */
    oldestIndexed: number;
}

const indexSchema = z.object({ oldestBlock: hexNumber.default(0) });
const capabilitiesSchema = z.object({ logs: indexSchema, tx: indexSchema });

async function findLogRange(
    rpc: Rpc,
    head: number,
    floor: number,
): Promise<number> {
    for (const range of LOG_RANGES) {
        const filter = {
            address: UNUSED_ADDRESS,
            fromBlock: toQuantity(Math.max(floor, head - range + 1)),
            toBlock: toQuantity(head),
        };
        try {
            await rpc.one(z.unknown(), "eth_getLogs", filter);
            return range;
        } catch (error) {
            if (!(error instanceof RpcError || error instanceof NodeTooSlow))
                throw error;
        }
    }
    return NARROWEST_LOG_RANGE;
}

async function readProfile(rpc: Rpc, head: BlockHeader): Promise<NodeProfile> {
    const [capabilities, otterscan, trace] = await rpc.batch([
        ["eth_capabilities"],
        ["ots_searchTransactionsBefore", UNUSED_ADDRESS, 0, 1],
        ["trace_transaction", ZeroHash],
    ]);
    const { logs, tx } = capabilitiesSchema.safeParse(capabilities).data ?? {};
    const oldestIndexed = Math.max(
        logs?.oldestBlock ?? 0,
        tx?.oldestBlock ?? 0,
    );
    return {
        forkBlock: head.logsEth
            ? await firstBlockWhere(
                  0,
                  head.number,
                  async (block) =>
                      (await readHeader(rpc, block))?.logsEth === true,
              )
            : Infinity,
        hasOtterscan: !(otterscan instanceof RpcError),
        hasTraces: !(
            trace instanceof RpcError &&
            (trace.isUnsupported || trace.code === INVALID_REQUEST)
        ),
        logRange: await findLogRange(rpc, head.number, oldestIndexed),
        oldestIndexed,
    };
}

/** Keeps the profile for all wallets. It is read again when the fork comes, and in the background each hour. */
export function createProfileCache(
    rpc: Rpc,
): (head?: BlockHeader) => Promise<NodeProfile> {
    const bySideOfFork = new LRUCache<boolean, NodeProfile, BlockHeader>({
        allowStale: true,
        fetchMethod: (_side, _stale, { context }) => readProfile(rpc, context),
        max: 2,
        noDeleteOnFetchRejection: true,
        ttl: HOUR,
    });
    return async (known) => {
        const head = known ?? (await readHead(rpc));
        return bySideOfFork.forceFetch(head.logsEth, { context: head });
    };
}
