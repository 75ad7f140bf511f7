import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    addressSchema,
    type Balances,
    blindSpotSchema,
    CONFIRMATIONS_NEEDED,
    HISTORY_PAGE_SIZE,
    type HistoryPage,
    historySearchSchema,
    NATIVE_ASSET,
} from "@ecmw/wire/chain";

/** A search goes on unasked for so many pages, and past a page that was cut, until it has so many transactions. */
const effortSchema = z.object({ pages: z.int(), transactions: z.int() });
type Effort = z.infer<typeof effortSchema>;

const NEWEST: Effort = { pages: 1, transactions: HISTORY_PAGE_SIZE };
/** For the blocks since the wallet last looked, which would otherwise leave a hole in its history. */
const CATCHING_UP: Effort = { pages: 2, transactions: 1000 };
const ON_REQUEST: Effort = { pages: 8, transactions: HISTORY_PAGE_SIZE };

const searchSchema = historySearchSchema.extend({
    /** The time of the lowest block that it has covered. Absent before its first page. */
    since: countSchema.optional(),
    effort: effortSchema.optional(),
});
type Search = z.infer<typeof searchSchema>;

/** Which blocks are still to be searched. It is kept here so that the server need keep nothing. */
export const searchPlanSchema = z.object({
    /** Every block up to this one is searched or in `searches`. */
    block: countSchema,
    tokens: z.array(addressSchema),
    /** The nonce and ETH balance at `block`. */
    ethState: z.string(),
    /** Newest first. */
    searches: z.array(searchSchema),
    /** The node has no history from before this time. */
    horizon: countSchema.nullable(),
    blindSpots: z.array(blindSpotSchema).optional(),
});
export type SearchPlan = z.infer<typeof searchPlanSchema>;

export const NEW_PLAN: SearchPlan = {
    block: 0,
    tokens: [],
    ethState: "0/0",
    searches: [],
    horizon: null,
};

export function isNew({ since }: Search): boolean {
    return since === undefined;
}

/** Any other search waits until the person asks for older transactions. */
export function isDue(search: Search): boolean {
    return isNew(search) || search.effort !== undefined;
}

function withSearch(searches: Search[], added: Search): Search[] {
    if (added.assets.length === 0) return searches;
    const touching = searches.filter(
        (search) =>
            isNew(search) &&
            String(search.assets) === String(added.assets) &&
            search.firstBlock <= added.lastBlock &&
            search.lastBlock + 1 >= added.firstBlock,
    );
    const joined = {
        ...added,
        firstBlock: Math.min(
            added.firstBlock,
            ...touching.map(({ firstBlock }) => firstBlock),
        ),
    };
    return [joined, ...searches.filter((search) => !touching.includes(search))];
}

/**
 * Adds the new blocks, and the last twelve again in case they were reorganised. ETH is the costly
 * search, and is skipped if the nonce and the balance are unchanged, since then no ETH has moved.
 */
export function planUpTo(
    plan: SearchPlan,
    { amounts, block, nonce }: Balances,
    tokens: string[],
): SearchPlan {
    const ethState = `${nonce}/${amounts[NATIVE_ASSET] ?? "0"}`;
    const newBlocks = {
        firstBlock: Math.max(
            0,
            Math.min(plan.block, block) - CONFIRMATIONS_NEEDED,
        ),
        lastBlock: block,
    };
    // After a reorganisation the chain may be shorter, and its missing blocks must not be searched.
    let searches: Search[] = plan.searches
        .filter(({ firstBlock }) => firstBlock <= block)
        .map((search) => ({
            ...search,
            assets:
                search.assets === NATIVE_ASSET
                    ? search.assets
                    : search.assets.filter((token) => tokens.includes(token)),
            lastBlock: Math.min(search.lastBlock, block),
        }))
        .filter(({ assets }) => assets.length > 0);
    if (ethState !== plan.ethState)
        searches = withSearch(searches, { ...newBlocks, assets: NATIVE_ASSET });
    searches = withSearch(searches, {
        ...newBlocks,
        firstBlock: 0,
        assets: tokens.filter((token) => !plan.tokens.includes(token)),
    });
    searches = withSearch(searches, {
        ...newBlocks,
        assets: tokens.filter((token) => plan.tokens.includes(token)),
    });
    return { ...plan, block, tokens, ethState, searches };
}

export function withOlder(plan: SearchPlan): SearchPlan {
    return {
        ...plan,
        searches: plan.searches.map((search) => ({
            ...search,
            effort: search.effort ?? ON_REQUEST,
        })),
    };
}

function restOf(
    { effort, ...search }: Search,
    { isCut, reachedBlock, reachedTime, transactions }: HistoryPage,
    now: number,
): Search {
    const given = effort ?? (search.firstBlock === 0 ? NEWEST : CATCHING_UP);
    // An empty page counts too, or a server could keep the search going for ever.
    const left = {
        pages: given.pages - 1,
        transactions: given.transactions - Math.max(1, transactions.length),
    };
    return {
        ...search,
        lastBlock: Math.min(search.lastBlock, reachedBlock - 1),
        since: reachedTime ?? search.since ?? now,
        ...(left.transactions > 0 &&
            (left.pages > 0 || isCut) && { effort: left }),
    };
}

/** Applies a page of results for one of the plan's searches. The rest of that search moves to the end of the queue. */
export function afterPage(
    plan: SearchPlan,
    search: Search,
    page: HistoryPage,
    now: number,
): SearchPlan {
    const { horizon, reachedBlock } = page;
    const others = plan.searches.filter((other) => other !== search);
    const isOver = horizon !== null || reachedBlock <= search.firstBlock;
    const blindSpots = [
        ...new Set([...(plan.blindSpots ?? []), ...(page.blindSpots ?? [])]),
    ];
    return {
        ...plan,
        searches: isOver ? others : [...others, restOf(search, page, now)],
        horizon:
            horizon === null
                ? plan.horizon
                : Math.max(horizon, plan.horizon ?? 0),
        ...(blindSpots.length > 0 && { blindSpots }),
    };
}
