import {
    type Balances,
    type BlindSpot,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    FIRST_PAGE_CALLS,
    type HistorySearch,
    lookUpTransactions,
    MAX_PAGE_CALLS,
    type Mined,
    NATIVE_ASSET,
    searchHistory,
} from "@ecmw/wire/chain";

import type { Clock } from "../../core/platform.ts";
import type { Tokens } from "../assets/tokens.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { TransactionRecord } from "./transactionRecord.ts";

import { ONLY } from "../../core/database/index.ts";
import {
    afterPage,
    isDue,
    isNew,
    NEW_PLAN,
    planUpTo,
    type SearchPlan,
    withOlder,
} from "./searchPlan.ts";

/** How often a plan is saved when only its block has changed. Searching those blocks again costs little. */
const SAVE_EVERY_BLOCKS = 100;
/** Tokens go first, and leave most of the calls to ETH, which is harder to find. */
const FIRST_TOKEN_PAGE_CALLS = 7;

export interface HistoryCoverage {
    /** Older blocks are still being searched. */
    isLoading: boolean;
    /** Null if the history goes back to the first block. */
    completeSince: null | number;
    /** There are older blocks to search on request. */
    hasOlder: boolean;
    /** What the node could not see, even after `completeSince`. */
    blindSpots: BlindSpot[];
}

/** Anyone can name any hash, so a transaction is recorded only if it has this sender and nonce. */
export type Sought = Pick<Mined, "from" | "hash" | "nonce">;

interface Deps {
    address: string;
    clock: Clock;
    gateway: GatewayClient;
    onChange: () => void;
    records: ChainScopedStore<TransactionRecord>;
    saved: ChainScopedStore<SearchPlan>;
    tokens: Tokens;
}

/** Finds the transactions that this device did not sign. */
export class HistoryScanner {
    readonly #deps: Deps;
    #plan: SearchPlan;
    #newBalances: Balances | undefined;
    #isOlderWanted = false;
    /** What the tokens' first page left for that of ETH. */
    #firstPageCalls = FIRST_PAGE_CALLS;
    #wasRoutine = false;
    #running: Promise<void> | undefined;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#plan = deps.saved.get(ONLY) ?? NEW_PLAN;
    }

    get coverage(): HistoryCoverage {
        const { blindSpots = [], horizon, searches } = this.#plan;
        const limits = [horizon, ...searches.map(({ since }) => since)].filter(
            (time) => typeof time === "number",
        );
        return {
            isLoading:
                this.#plan === NEW_PLAN ||
                this.#isOlderWanted ||
                searches.some(
                    (search) => isDue(search) && !this.#isRoutine(search),
                ),
            completeSince: limits.length > 0 ? Math.max(...limits) : null,
            hasOlder: !searches.every(isDue),
            blindSpots,
        };
    }

    /** The next `catchUp` searches further back. */
    wantOlder(): void {
        this.#isOlderWanted = true;
        this.#deps.onChange();
    }

    /** Searches the new blocks up to that of `balances`, and the older ones that are due. If it stops early, the next call resumes. */
    async catchUp(
        balances: Balances,
        shouldContinue = (): boolean => true,
    ): Promise<void> {
        this.#newBalances = balances;
        while (shouldContinue() && this.#hasWork()) {
            this.#running ??= this.#searchPage().finally(
                () => (this.#running = undefined),
            );
            await this.#running;
        }
        this.#deps.onChange();
    }

    /** Records those of the transactions that are mined, even if they moved no followed asset. */
    async lookUp(sought: Sought[], block: number): Promise<void> {
        if (sought.length === 0) return;
        const { address, gateway } = this.#deps;
        for (const found of await gateway.call(lookUpTransactions, {
            address,
            hashes: [...new Set(sought.map(({ hash }) => hash))],
        }))
            if (
                typeof found !== "string" &&
                sought.some(
                    ({ from, nonce }) =>
                        from === found.from && nonce === found.nonce,
                )
            )
                await this.#record(found, block);
    }

    /** Leaves out spam: a stranger's transaction that moved no followed asset. */
    #isRelevant({ from, transfers }: Mined): boolean {
        const { address, tokens } = this.#deps;
        return (
            from === address ||
            transfers.some(({ asset }) => tokens.assets.has(asset))
        );
    }

    async #record(mined: Mined, block: number): Promise<void> {
        const final = confirmationsOf(mined, block) === CONFIRMATIONS_NEEDED;
        await this.#deps.records.upsert(mined.hash, (known) =>
            known?.place === "block"
                ? known
                : {
                      hash: mined.hash,
                      createdAt: mined.time,
                      own: null,
                      ...known,
                      place: "block",
                      mined,
                      lostSince: null,
                      final,
                  },
        );
    }

    #hasWork(): boolean {
        return (
            this.#newBalances !== undefined ||
            this.#isOlderWanted ||
            this.#plan.searches.some(isDue)
        );
    }

    /** Whether it covers only the blocks since the last poll. */
    #isRoutine({ firstBlock }: HistorySearch): boolean {
        return this.#plan.block - firstBlock <= 2 * CONFIRMATIONS_NEEDED;
    }

    async #searchPage(): Promise<void> {
        const { address, clock, gateway, onChange } = this.#deps;
        // Polls can come faster than pages, and their blocks would then never give a long search its turn.
        const isOthersTurn =
            this.#wasRoutine && this.#plan.searches.some(isDue);
        if (this.#newBalances && !isOthersTurn) {
            this.#plan = planUpTo(
                this.#plan,
                this.#newBalances,
                this.#deps.tokens.contracts,
            );
            this.#newBalances = undefined;
        }
        if (this.#isOlderWanted) this.#plan = withOlder(this.#plan);
        this.#isOlderWanted = false;
        const search = this.#plan.searches.find(isDue);
        if (!search) return;
        const { assets, firstBlock, lastBlock } = search;
        const isFirstPage = isNew(search) && !this.#isRoutine(search);
        const share =
            assets === NATIVE_ASSET
                ? this.#firstPageCalls
                : FIRST_TOKEN_PAGE_CALLS;
        const page = await gateway.call(searchHistory, {
            address,
            assets,
            firstBlock,
            lastBlock,
            maxCalls: isFirstPage ? share : MAX_PAGE_CALLS,
        });
        if (isFirstPage)
            this.#firstPageCalls =
                FIRST_PAGE_CALLS -
                (assets === NATIVE_ASSET
                    ? 0
                    : Math.min(share, page.calls ?? 0));
        await Promise.all(
            page.transactions
                .filter((mined) => this.#isRelevant(mined))
                .map((mined) => this.#record(mined, this.#plan.block)),
        );
        this.#plan = afterPage(this.#plan, search, page, clock.now());
        this.#wasRoutine = this.#isRoutine(search);
        if (!this.#wasRoutine) onChange();
        await this.#save(this.#plan);
    }

    async #save(plan: SearchPlan): Promise<void> {
        const saved = this.#deps.saved.get(ONLY) ?? NEW_PLAN;
        const onlyBlockChanged =
            JSON.stringify({ ...plan, block: saved.block }) ===
            JSON.stringify(saved);
        if (
            !onlyBlockChanged ||
            Math.abs(plan.block - saved.block) >= SAVE_EVERY_BLOCKS
        )
            await this.#deps.saved.put(ONLY, plan);
    }
}
