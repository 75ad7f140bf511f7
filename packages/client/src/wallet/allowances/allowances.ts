import { mutex } from "@ecmw/wire";
import {
    allowanceIdOf,
    type AllowanceKey,
    type Balances,
} from "@ecmw/wire/chain";

import type { WalletState } from "../activity/activity.ts";
import type { Tokens } from "../assets/tokens.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { AllowanceScan } from "./records.ts";
import type { SiteGrants } from "./siteGrants.ts";

import { ONLY } from "../../core/database/index.ts";
import {
    highestBidAt,
    isInFlight,
    sentCallOf,
} from "../activity/transactionRecord.ts";
import { type Limit, limitOf } from "../assets/limit.ts";
import { actionOf, isRevocation } from "../calldata/action.ts";
import { allowanceKeyIn, revocationCall } from "./calls.ts";
import {
    type Candidate,
    isOpen,
    NEW_SCAN,
    type ScanContext,
    scanOlder,
    scanUpTo,
} from "./scan.ts";

/** One request for older allowances goes on for so many pages. */
const OLDER_PAGES = 8;

export interface OpenAllowance {
    key: AllowanceKey;
    limit: Limit;
    /** In seconds since 1970. */
    expiration: null | number;
    /** The sites through which this device gave it. */
    origins: string[];
    /** The hash of a revocation that is under way. */
    revocation: null | string;
}

export interface AllowancesView {
    open: OpenAllowance[];
    /** Every site through which this device signed an allowance that may be open. */
    origins: string[];
    /** Null before the first search. */
    coverage: null | {
        /** Null if the search went back to the first block. */
        completeSince: null | number;
        hasOlder: boolean;
        isFlooded: boolean;
    };
}

interface Deps {
    address: string;
    builder: TransactionBuilder;
    gateway: GatewayClient;
    readBalances: () => Promise<Balances>;
    readState: () => WalletState;
    saved: ChainScopedStore<AllowanceScan>;
    siteGrants: SiteGrants;
    tokens: Tokens;
}

/** What others may take from the wallet. It asks the chain only when told to. */
export class Allowances {
    readonly #context: ScanContext;
    readonly #deps: Deps;
    readonly #mutex = mutex();
    /** The hashes of the wallet's own transactions whose allowance has been checked since the unlock. */
    readonly #seen = new Set<string>();

    constructor(deps: Deps) {
        this.#deps = deps;
        this.#context = {
            address: deps.address,
            gateway: deps.gateway,
            isKnown: (asset) => deps.tokens.known.has(asset),
        };
    }

    get view(): AllowancesView {
        const { saved, siteGrants } = this.#deps;
        const scan = saved.get(ONLY);
        const { origins } = siteGrants;
        if (!scan) return { open: [], origins, coverage: null };

        const { entries, gaps, isFlooded, nonce } = scan;
        const state = {
            ...this.#deps.readState(),
            assets: this.#deps.tokens.known,
        };
        const revocations = revocationsFrom(nonce, state);
        return {
            open: entries.filter(isOpen).map((entry) => {
                const { amount, asset, expiration, kind, spender } = entry;
                return {
                    key: { kind, asset, spender },
                    limit: limitOf(asset, amount, kind === "collection", state),
                    expiration: expiration ?? null,
                    origins: siteGrants.originsOf(entry),
                    revocation: revocations.get(allowanceIdOf(entry)) ?? null,
                };
            }),
            origins,
            coverage: {
                completeSince: gaps[0]?.time ?? null,
                hasOlder: gaps.some(({ isHorizon }) => !isHorizon),
                isFlooded,
            },
        };
    }

    /** Resolves when the view is as of the newest block. */
    refresh(): Promise<void> {
        return this.#mutex(async () => {
            const { readBalances, readState, saved } = this.#deps;
            const balances = await readBalances();
            const scan = saved.get(ONLY) ?? NEW_SCAN;
            const unseen = readState().records.filter(
                ({ hash, mined }) => mined && !this.#seen.has(hash),
            );
            if (scan.block === balances.block && unseen.length === 0) return;
            const signed = approvalsIn({ ...readState(), records: unseen });
            await this.#save(
                await scanUpTo(scan, balances, signed, this.#context),
                signed,
            );
            for (const { hash } of unseen) this.#seen.add(hash);
        });
    }

    /** Searches further back, for a bounded amount of work. */
    async loadOlder(): Promise<void> {
        for (
            let page = 0;
            page < OLDER_PAGES && this.view.coverage?.hasOlder;
            page++
        )
            await this.#mutex(async () => {
                const scan = this.#deps.saved.get(ONLY) ?? NEW_SCAN;
                await this.#save(await scanOlder(scan, this.#context));
            });
    }

    prepareRevocation(key: AllowanceKey): Promise<PreparedTransaction> {
        return this.#deps.builder.call(revocationCall(key));
    }

    async #save(scan: AllowanceScan, signed: Candidate[] = []): Promise<void> {
        const { saved, siteGrants } = this.#deps;
        const before = saved.get(ONLY)?.entries ?? [];
        await saved.upsert(ONLY, () => scan);
        await siteGrants.forgetClosed(scan, before, signed);
    }
}

/** The history knows approvals from blocks that the search has not reached. */
function approvalsIn({ address, network, records }: WalletState): Candidate[] {
    return records.flatMap((record) => {
        const call = sentCallOf(record);
        const key = call && allowanceKeyIn(actionOf(call, address, network));
        return key && record.mined ? { ...key, block: record.mined.block } : [];
    });
}

/** By allowance id, the hashes of revocations from this nonce on that nothing has outbid. */
function revocationsFrom(
    nonce: number,
    { address, network, records }: WalletState,
): Map<string, string> {
    const inFlight = records.filter(isInFlight);
    return new Map(
        inFlight.flatMap(({ hash, own }): [string, string][] => {
            const action = actionOf(own.call, address, network);
            const key = isRevocation(action) && allowanceKeyIn(action);
            return key &&
                own.nonce >= nonce &&
                highestBidAt(inFlight, own.nonce)?.hash === hash
                ? [[allowanceIdOf(key), hash]]
                : [];
        }),
    );
}
