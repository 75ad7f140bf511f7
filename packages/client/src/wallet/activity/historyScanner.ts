import {
    type Balances,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    type Mined,
    searchHistory,
} from "@ecmw/wire/chain";

import type { Tokens } from "../assets/tokens.ts";
import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";
import type { Entry } from "./transactionRecord.ts";

import { ONLY } from "../../core/database/index.ts";
import {
    afterPage,
    NEW_PLAN,
    planUpTo,
    type SearchPlan,
} from "./searchPlan.ts";

/** With nothing found, the plan is saved this rarely. Searching those blocks again costs little. */
const SAVE_EVERY_BLOCKS = 100;

export interface HistoryCoverage {
    /** Older blocks are still being searched. */
    isLoading: boolean;
    /** Null if the history goes back to the first block. */
    completeSince: null | number;
}

/** Finds the transactions that this device did not sign. */
export class History {
    readonly #context: WalletContext;
    readonly #entries: Shelf<Entry>;
    readonly #saved: Shelf<SearchPlan>;
    readonly #tokens: Tokens;
    #plan: SearchPlan;
    #news: Balances | undefined;
    #running: Promise<void> | undefined;

    constructor(
        context: WalletContext,
        saved: Shelf<SearchPlan>,
        entries: Shelf<Entry>,
        tokens: Tokens,
    ) {
        this.#context = context;
        this.#saved = saved;
        this.#entries = entries;
        this.#tokens = tokens;
        this.#plan = saved.get(ONLY) ?? NEW_PLAN;
    }

    get coverage(): HistoryCoverage {
        const { block, horizon, searches } = this.#plan;
        const isLoading =
            this.#plan === NEW_PLAN ||
            searches.some(
                ({ firstBlock }) =>
                    block - firstBlock > 2 * CONFIRMATIONS_NEEDED,
            );
        return { isLoading, completeSince: horizon };
    }

    /** Searches every block up to that of `balances`. If it stops being wanted, the rest waits for the next call. */
    async catchUp(
        balances: Balances,
        isWanted = (): boolean => true,
    ): Promise<void> {
        this.#news = balances;
        while (isWanted() && this.#hasWork()) {
            this.#running ??= this.#searchPage().finally(
                () => (this.#running = undefined),
            );
            await this.#running;
        }
        this.#context.changed();
    }

    /** Keeps a transaction, unless it is a stranger's that moved nothing which the wallet follows, and no chat speaks of it. */
    async record(
        mined: Mined,
        block: number,
        { isClaimed = false } = {},
    ): Promise<void> {
        const matters =
            isClaimed ||
            mined.from === this.#context.address ||
            mined.transfers.some(({ asset }) => this.#tokens.assets.has(asset));
        if (!matters) return;
        const final = confirmationsOf(mined, block) === CONFIRMATIONS_NEEDED;
        await this.#entries.upsert(mined.hash, (known) =>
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
        return this.#news !== undefined || this.#plan.searches.length > 0;
    }

    async #searchPage(): Promise<void> {
        const { address, ask } = this.#context;
        if (this.#news)
            this.#plan = planUpTo(
                this.#plan,
                this.#news,
                this.#tokens.contracts,
            );
        this.#news = undefined;
        const [search] = this.#plan.searches;
        if (!search) return;
        const page = await ask(searchHistory, { ...search, address });
        for (const mined of page.transactions)
            await this.record(mined, this.#plan.block);
        this.#plan = afterPage(this.#plan, page);
        await this.#save(this.#plan);
    }

    async #save(plan: SearchPlan): Promise<void> {
        const saved = this.#saved.get(ONLY) ?? NEW_PLAN;
        const onlyMovedOn =
            JSON.stringify({ ...plan, block: saved.block }) ===
            JSON.stringify(saved);
        if (
            !onlyMovedOn ||
            Math.abs(plan.block - saved.block) >= SAVE_EVERY_BLOCKS
        )
            await this.#saved.put(ONLY, plan);
    }
}
