import type { AllowanceKey } from "@ecmw/wire/chain";

import type { Transaction } from "../../core/database/index.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { AllowanceScan, SiteGrant } from "./records.ts";

import { isRevocation } from "../calldata/action.ts";
import { allowanceKeyIn } from "./calls.ts";

/** A site's contract can log any number of grants in one call. */
const MAX_GRANTS_PER_REQUEST = 50;

export type Grantee = Pick<AllowanceKey, "asset" | "spender">;

function isSameGrantee(one: Grantee, other: Grantee): boolean {
    return one.asset === other.asset && one.spender === other.spender;
}

function idOf({ asset, origin, spender }: SiteGrant): string {
    return `${asset} ${spender} ${origin}`;
}

function grantsOf(
    origin: string,
    grantees: Grantee[],
    nonce: null | number,
): SiteGrant[] {
    return grantees
        .slice(0, MAX_GRANTS_PER_REQUEST)
        .map(({ asset, spender }) => ({ origin, asset, spender, nonce }));
}

/** The sites through which this device gave allowances. A site cannot clear this by disconnecting itself. */
export class SiteGrants {
    readonly #store: ChainScopedStore<SiteGrant>;

    constructor(store: ChainScopedStore<SiteGrant>) {
        this.#store = store;
    }

    get origins(): string[] {
        return [...new Set(this.#store.values().map(({ origin }) => origin))];
    }

    originsOf(grantee: Grantee): string[] {
        return this.#store
            .values()
            .filter((grant) => isSameGrantee(grant, grantee))
            .map(({ origin }) => origin);
    }

    /** Notes what the call names and what its simulation found, in the commit that stores the transaction. */
    addTransaction(
        tx: Transaction,
        origin: string,
        { action, grants = [], nonce }: PreparedTransaction,
    ): void {
        const named = !isRevocation(action) && allowanceKeyIn(action);
        const grantees = named ? [named, ...grants] : grants;
        for (const grant of grantsOf(origin, grantees, nonce))
            this.#store.putIn(tx, idOf(grant), grant);
    }

    async addPermit(origin: string, grantees: Grantee[]): Promise<void> {
        await Promise.all(
            grantsOf(origin, grantees, null).map((grant) =>
                this.#store.put(idOf(grant), grant),
            ),
        );
    }

    /** Forgets a site's part in each allowance that has left the list, or that a mined transaction gave and is already spent. */
    async forgetClosed(
        scan: AllowanceScan,
        before: Grantee[],
        signed: Grantee[],
    ): Promise<void> {
        for (const grant of this.#store.values()) {
            const isFor = (other: Grantee): boolean =>
                isSameGrantee(other, grant);
            const { nonce } = grant;
            const isOver =
                nonce === null
                    ? before.some(isFor)
                    : nonce < scan.nonce && [...before, ...signed].some(isFor);
            if (isOver && !scan.entries.some(isFor))
                await this.#store.remove(idOf(grant));
        }
    }
}
