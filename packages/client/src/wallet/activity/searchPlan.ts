import { z } from "zod";

import { countSchema } from "@ecmw/wire";
import {
    addressSchema,
    type Balances,
    CONFIRMATIONS_NEEDED,
    type HistoryPage,
    type HistorySearch,
    historySearchSchema,
    NATIVE_ASSET,
} from "@ecmw/wire/chain";

/** Which blocks are still to be searched. It is kept here so that the server need keep nothing. */
export const searchPlanSchema = z.object({
    /** Every block up to this one is searched or in `searches`. */
    block: countSchema,
    tokens: z.array(addressSchema),
    /** The nonce and ETH balance at `block`. */
    ethState: z.string(),
    /** Newest first. */
    searches: z.array(historySearchSchema),
    /** The node has no history from before this time. */
    horizon: countSchema.nullable(),
});
export type SearchPlan = z.infer<typeof searchPlanSchema>;

export const NEW_PLAN: SearchPlan = {
    block: 0,
    tokens: [],
    ethState: "0/0",
    searches: [],
    horizon: null,
};

function withSearch(
    searches: HistorySearch[],
    added: HistorySearch,
): HistorySearch[] {
    if (added.assets.length === 0) return searches;
    const touching = searches.filter(
        ({ assets, firstBlock, lastBlock }) =>
            String(assets) === String(added.assets) &&
            firstBlock <= added.lastBlock &&
            lastBlock + 1 >= added.firstBlock,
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
    let searches = plan.searches
        .filter(({ firstBlock }) => firstBlock <= block)
        .map((search) => ({
            ...search,
            lastBlock: Math.min(search.lastBlock, block),
        }));
    searches = withSearch(searches, {
        ...newBlocks,
        firstBlock: 0,
        assets: tokens.filter((token) => !plan.tokens.includes(token)),
    });
    searches = withSearch(searches, {
        ...newBlocks,
        assets: tokens.filter((token) => plan.tokens.includes(token)),
    });
    if (ethState !== plan.ethState)
        searches = withSearch(searches, { ...newBlocks, assets: NATIVE_ASSET });
    return { block, tokens, ethState, searches, horizon: plan.horizon };
}

/** Applies a page of results for the first search. The rest of that search moves to the end of the queue. */
export function afterPage(
    plan: SearchPlan,
    { horizon, reachedBlock }: HistoryPage,
): SearchPlan {
    const [search, ...others] = plan.searches;
    if (horizon !== null)
        return {
            ...plan,
            searches: others,
            horizon: Math.max(horizon, plan.horizon ?? 0),
        };
    if (!search || reachedBlock <= search.firstBlock)
        return { ...plan, searches: others };
    return {
        ...plan,
        searches: [
            ...others,
            {
                ...search,
                lastBlock: Math.min(search.lastBlock, reachedBlock) - 1,
            },
        ],
    };
}
