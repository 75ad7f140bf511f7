import {
    type Balances,
    CONFIRMATIONS_NEEDED,
    confirmationsOf,
    lookUpTransactions,
    type Mined,
    searchHistory,
} from "@ecmw/wire/chain";

import type { Tokens } from "../assets/tokens.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { TransactionRecord } from "./transactionRecord.ts";

import { ONLY } from "../../core/database/index.ts";
import {
    afterPage,
    NEW_PLAN,
    planUpTo,
    type SearchPlan,
} from "./searchPlan.ts";

/** How often a plan is saved when only its block has changed. Searching those blocks again costs little. */
const SAVE_EVERY_BLOCKS = 100;

export interface HistoryCoverage {
    /** Older blocks are still being searched. */
    isLoading: boolean;
    /** Null if the history goes back to the first block. */
    completeSince: null | number;
}

interface Deps {
    address: string;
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
    #running: Promise<void> | undefined;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#plan = deps.saved.get(ONLY) ?? NEW_PLAN;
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

    /** Searches every block up to that of `balances`. If it stops early, the next call resumes. */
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
    async lookUp(hashes: string[], block: number): Promise<void> {
        if (hashes.length === 0) return;
        const { address, gateway } = this.#deps;
        for (const found of await gateway.call(lookUpTransactions, {
            address,
            hashes,
        }))
            if (typeof found !== "string") await this.#record(found, block);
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
            this.#newBalances !== undefined || this.#plan.searches.length > 0
        );
    }

    async #searchPage(): Promise<void> {
        const { address, gateway } = this.#deps;
        if (this.#newBalances)
            this.#plan = planUpTo(
                this.#plan,
                this.#newBalances,
                this.#deps.tokens.contracts,
            );
        this.#newBalances = undefined;
        const [search] = this.#plan.searches;
        if (!search) return;
        const page = await gateway.call(searchHistory, { ...search, address });
        for (const mined of page.transactions)
            if (this.#isRelevant(mined))
                await this.#record(mined, this.#plan.block);
        this.#plan = afterPage(this.#plan, page);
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
