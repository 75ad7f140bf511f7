import {
    allowanceIdOf,
    type AllowanceKey,
    type Balances,
    CONFIRMATIONS_NEEDED,
    FIRST_PAGE_CALLS,
    MAX_ALLOWANCES_PER_CALL,
    MAX_PAGE_CALLS,
    readAllowances,
    searchApprovals,
} from "@ecmw/wire/chain";

import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { AllowanceEntry, AllowanceScan } from "./records.ts";

/** A stranger's contract can claim any number of allowances. Tokens that the wallet knows do not count. */
const MAX_UNKNOWN_ENTRIES = 200;

export const NEW_SCAN: AllowanceScan = {
    block: 0,
    nonce: 0,
    entries: [],
    gaps: [],
    isFlooded: false,
};

/** An allowance that may be open, and the block that says so. */
export type Candidate = AllowanceKey & { block: number };

export interface ScanContext {
    address: string;
    gateway: GatewayClient;
    isKnown: (asset: string) => boolean;
}

export function isOpen({ closedSince }: AllowanceEntry): boolean {
    return closedSince === null;
}

function withCandidates(
    entries: AllowanceEntry[],
    candidates: Candidate[],
): AllowanceEntry[] {
    const byId = new Map(entries.map((entry) => [allowanceIdOf(entry), entry]));
    for (const { block, ...key } of candidates)
        if (!byId.has(allowanceIdOf(key)))
            byId.set(allowanceIdOf(key), {
                ...key,
                amount: "0",
                closedSince: block,
            });
    return [...byId.values()];
}

/** Asks the contracts. An entry stays as it was if its contract does not answer. */
async function checked(
    entries: AllowanceEntry[],
    head: number,
    { address, gateway }: ScanContext,
): Promise<AllowanceEntry[]> {
    const results: AllowanceEntry[] = [];
    while (results.length < entries.length) {
        const keys = entries.slice(
            results.length,
            results.length + MAX_ALLOWANCES_PER_CALL,
        );
        const limits = await gateway.call(readAllowances, {
            address,
            keys: keys.map(({ asset, kind, spender }) => ({
                kind,
                asset,
                spender,
            })),
        });
        for (const [index, entry] of keys.entries()) {
            const limit = limits[index] ?? entry;
            const closedSince =
                limit.amount === "0" ? (entry.closedSince ?? head) : null;
            results.push({ ...entry, ...limit, closedSince });
        }
    }
    return results.filter(
        ({ closedSince }) =>
            closedSince === null || head - closedSince < CONFIRMATIONS_NEEDED,
    );
}

/** Searches one page of the blocks, and checks what it finds along with the entries. The rest becomes a gap. */
async function withPage(
    scan: AllowanceScan,
    page: { firstBlock: number; lastBlock: number; maxCalls: number },
    signed: Candidate[],
    context: ScanContext,
): Promise<AllowanceScan> {
    const { address, gateway, isKnown } = context;
    const { isFlooded, logged, reached } = await gateway.call(searchApprovals, {
        address,
        ...page,
    });
    const entries = await checked(
        withCandidates(scan.entries, [...signed, ...logged]),
        scan.block,
        context,
    );
    const unknown = entries.filter(({ asset }) => !isKnown(asset));
    // Open ones are kept first, and of those the ones that were found first.
    const surplus = new Set(
        unknown
            .sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)))
            .slice(MAX_UNKNOWN_ENTRIES),
    );
    const gap = reached && {
        firstBlock: page.firstBlock,
        lastBlock: Math.min(page.lastBlock, reached.block - 1),
        time: reached.time,
        isHorizon: reached.isHorizon,
    };
    return {
        ...scan,
        entries: entries.filter((entry) => !surplus.has(entry)),
        gaps: [...(gap ? [gap] : []), ...scan.gaps].sort(
            (a, b) => b.lastBlock - a.lastBlock,
        ),
        isFlooded: scan.isFlooded || isFlooded || [...surplus].some(isOpen),
    };
}

/** Adds the new blocks, and the last twelve again in case they were reorganised. */
export function scanUpTo(
    scan: AllowanceScan,
    { block, nonce }: Balances,
    signed: Candidate[],
    context: ScanContext,
): Promise<AllowanceScan> {
    const firstBlock = Math.max(
        0,
        Math.min(scan.block, block) - CONFIRMATIONS_NEEDED,
    );
    return withPage(
        { ...scan, block, nonce },
        {
            firstBlock,
            lastBlock: block,
            maxCalls: scan === NEW_SCAN ? FIRST_PAGE_CALLS : MAX_PAGE_CALLS,
        },
        signed,
        context,
    );
}

/** Searches on in the newest gap that the node can reach. */
export async function scanOlder(
    scan: AllowanceScan,
    context: ScanContext,
): Promise<AllowanceScan> {
    const gap = scan.gaps.find(({ isHorizon }) => !isHorizon);
    if (!gap) return scan;
    return withPage(
        { ...scan, gaps: scan.gaps.filter((other) => other !== gap) },
        {
            firstBlock: gap.firstBlock,
            lastBlock: Math.min(gap.lastBlock, scan.block),
            maxCalls: MAX_PAGE_CALLS,
        },
        [],
        context,
    );
}
