import { toQuantity, zeroPadValue } from "ethers";
import { z } from "zod";

import {
    allowanceIdOf,
    type ApprovalsPage,
    MAX_ALLOWANCES_PER_CALL,
    PERMIT2_ADDRESS,
} from "@ecmw/wire/chain";

import type { Search } from "./search.ts";

import { readHeader } from "../blocks.ts";
import { GRANT_TOPICS, grantIn } from "../grants.ts";
import { minedLogSchema } from "../transfers.ts";
import { readWindows } from "./byLogs.ts";

type Logged = ApprovalsPage["logged"][number];

async function readApprovals(
    { address, rpc }: Search,
    from: number,
    to: number,
): Promise<Logged[]> {
    const logs = await rpc.one(z.array(minedLogSchema), "eth_getLogs", {
        fromBlock: toQuantity(from),
        toBlock: toQuantity(to),
        topics: [GRANT_TOPICS, zeroPadValue(address, 32)],
    });
    return logs.flatMap((log) => {
        const grant = grantIn(log, address);
        if (!grant || grant.amount === "0" || grant.kind === "nft") return [];
        const { asset, kind, spender } = grant;
        // Such a log names a token other than its own contract, so only the real Permit2's counts.
        if (kind === "permit2" && log.address !== PERMIT2_ADDRESS) return [];
        return { kind, asset, spender, block: log.blockNumber };
    });
}

/** Each allowance once, newest first. */
function newestOf(found: Logged[]): Logged[] {
    const oldestFirst = [...found].sort((a, b) => a.block - b.block);
    return [
        ...new Map(
            oldestFirst.map((each) => [allowanceIdOf(each), each]),
        ).values(),
    ].sort((a, b) => b.block - a.block);
}

/** Finds the allowances that any contract logged for the address, at one call for each window of blocks. */
export async function searchApprovals(search: Search): Promise<ApprovalsPage> {
    const { firstBlock, head, rpc } = search;
    const found = await readWindows(search, rpc.callsLeft, async (from, to) =>
        newestOf(await readApprovals(search, from, to)),
    );
    const all = newestOf(found.hits);
    const [newest] = all;
    const firstLeftOut = all[MAX_ALLOWANCES_PER_CALL];
    // A page ends between two blocks, and covers at least one.
    const block =
        newest && firstLeftOut
            ? Math.min(firstLeftOut.block + 1, newest.block)
            : found.reachedBlock;
    const logged = all.filter((each) => each.block >= block);
    const page = {
        logged: logged.slice(0, MAX_ALLOWANCES_PER_CALL),
        isFlooded:
            logged.length > MAX_ALLOWANCES_PER_CALL ||
            (found.blindSpots ?? []).length > 0,
    };
    if (block <= firstBlock) return { ...page, reached: null };
    const header = await readHeader(rpc, Math.min(block, head));
    return {
        ...page,
        reached: {
            block,
            time: header?.time ?? rpc.clock.now(),
            isHorizon: !firstLeftOut && found.atHorizon === true,
        },
    };
}
