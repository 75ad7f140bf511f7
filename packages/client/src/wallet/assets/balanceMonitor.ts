import { z } from "zod";

import { countSchema, HOUR, isRefusal, SECOND } from "@ecmw/wire";
import {
    type Balances,
    balancesSchema,
    type Network,
    type Prices,
    pricesSchema,
    readBalances,
    readPrices,
} from "@ecmw/wire/chain";

import type { Clock } from "../../core/platform.ts";
import type { ChainScopedStore } from "../shared/chainScopedStore.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";
import type { Tokens } from "./tokens.ts";

import { ONLY } from "../../core/database/index.ts";
import { OfflineError } from "../../core/errors.ts";
import { nameOfChain } from "../input/chains.ts";
import { WalletError } from "../shared/errors.ts";

const PRICE_INTERVAL = 10 * SECOND;
const PRICE_LIFETIME = HOUR;
const SAVE_INTERVAL = 30 * SECOND;
const NO_PRICES: Prices = { usd: {}, rates: {} };
const FRESH_FOR = 15 * SECOND;

export const balanceSnapshotSchema = z.object({
    balances: balancesSchema,
    updatedAt: countSchema,
    prices: pricesSchema,
    pricedAt: countSchema,
});
type BalanceSnapshot = z.infer<typeof balanceSnapshotSchema>;

export type Connectivity =
    | "connecting"
    | "node-down"
    | "offline"
    | "online"
    | "too-old"
    | "wrong-network";

function outageOf(error: unknown): Connectivity {
    if (error instanceof OfflineError && error.isTooOld) return "too-old";
    return isRefusal(error, "unavailable") ? "node-down" : "offline";
}

interface Deps {
    address: string;
    clock: Clock;
    gateway: GatewayClient;
    network: Network;
    onChange: () => void;
    saved: ChainScopedStore<BalanceSnapshot>;
    tokens: Tokens;
}

/** Keeps the last balances and prices, and whether the node can be reached. */
export class BalanceMonitor {
    connectivity: Connectivity = "connecting";
    snapshot: BalanceSnapshot | undefined;
    readonly #deps: Deps;
    #lastStarted = 0;
    #lastFinished = 0;

    constructor(deps: Deps) {
        this.#deps = deps;
        this.snapshot = deps.saved.get(ONLY);
    }

    get prices(): Prices {
        return this.snapshot && this.#priceAge() < PRICE_LIFETIME
            ? this.snapshot.prices
            : NO_PRICES;
    }

    /** Shows "connecting" again if the balances have aged while nothing polled. */
    markStale(): void {
        if (
            this.connectivity !== "online" ||
            Math.abs(this.#deps.clock.now() - (this.snapshot?.updatedAt ?? 0)) <
                FRESH_FOR
        )
            return;
        this.connectivity = "connecting";
        this.#deps.onChange();
    }

    async update(): Promise<Balances> {
        const { address, gateway, network, clock } = this.#deps;
        const sequence = ++this.#lastStarted;
        const [balances, prices] = await Promise.all([
            gateway.call(readBalances, {
                address,
                tokens: this.#deps.tokens.contracts,
            }),
            this.#priceAge() > PRICE_INTERVAL
                ? gateway.call(readPrices, {}).catch(() => undefined)
                : undefined,
        ]).catch((error: unknown) => {
            this.#finish(sequence, outageOf(error));
            throw error;
        });
        if (balances.chainId !== network.chainId) {
            this.#finish(sequence, "wrong-network");
            throw new WalletError(
                "unavailable",
                `The server is on ${nameOfChain(balances.chainId)}, and this wallet is on ${network.name}.`,
            );
        }
        this.snapshot = {
            ...(sequence < this.#lastFinished && this.snapshot
                ? this.snapshot
                : { balances, updatedAt: clock.now() }),
            prices: prices ?? this.snapshot?.prices ?? NO_PRICES,
            pricedAt: prices ? clock.now() : (this.snapshot?.pricedAt ?? 0),
        };
        this.#finish(sequence, "online");
        await this.#save(this.snapshot);
        return balances;
    }

    /** A slow reply must not overwrite the result of a later request. */
    #finish(sequence: number, connectivity: Connectivity): void {
        if (sequence > this.#lastFinished)
            [this.#lastFinished, this.connectivity] = [sequence, connectivity];
        this.#deps.onChange();
    }

    #priceAge(): number {
        return Math.abs(
            this.#deps.clock.now() - (this.snapshot?.pricedAt ?? 0),
        );
    }

    async #save(snapshot: BalanceSnapshot): Promise<void> {
        const saved = this.#deps.saved.get(ONLY);
        const isSame =
            JSON.stringify(saved?.balances.amounts) ===
            JSON.stringify(snapshot.balances.amounts);
        if (
            saved &&
            isSame &&
            Math.abs(snapshot.updatedAt - saved.updatedAt) < SAVE_INTERVAL
        )
            return;
        await this.#deps.saved.put(ONLY, snapshot);
    }
}
