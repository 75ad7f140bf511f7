import { z } from "zod";

import { countSchema, HOUR, SECOND } from "@ecmw/wire";
import {
    type Balances,
    balancesSchema,
    type Prices,
    pricesSchema,
    readBalances,
    readPrices,
} from "@ecmw/wire/chain";

import type { Shelf } from "../shared/chainScopedStore.ts";
import type { WalletContext } from "../shared/context.ts";
import type { Tokens } from "./tokens.ts";

import { ONLY } from "../../core/database/index.ts";
import { nameOfChain } from "../input/paymentLink.ts";
import { WalletError } from "../shared/errors.ts";

const PRICE_INTERVAL = 10 * SECOND;
const PRICE_LIFETIME = HOUR;
const SAVE_INTERVAL = 30 * SECOND;
const NO_PRICES: Prices = { usd: {}, rates: {} };
const FRESH_FOR = 15 * SECOND;

export const snapshotSchema = z.object({
    balances: balancesSchema,
    updatedAt: countSchema,
    prices: pricesSchema,
    pricedAt: countSchema,
});
type Snapshot = z.infer<typeof snapshotSchema>;

export type Connectivity =
    "connecting" | "offline" | "online" | "wrong-network";

/** The last balances and prices, and whether newer ones can be had. */
export class Monitor {
    connectivity: Connectivity = "connecting";
    snapshot: Snapshot | undefined;
    readonly #context: WalletContext;
    readonly #saved: Shelf<Snapshot>;
    readonly #tokens: Tokens;
    #asked = 0;
    #answered = 0;

    constructor(
        context: WalletContext,
        saved: Shelf<Snapshot>,
        tokens: Tokens,
    ) {
        this.#context = context;
        this.#saved = saved;
        this.#tokens = tokens;
        this.snapshot = saved.get(ONLY);
    }

    get prices(): Prices {
        return this.snapshot && this.#priceAge() < PRICE_LIFETIME
            ? this.snapshot.prices
            : NO_PRICES;
    }

    /** After a pause in polling, the last answer is no longer the present. */
    doubt(): void {
        if (
            this.connectivity !== "online" ||
            Math.abs(this.#context.now() - (this.snapshot?.updatedAt ?? 0)) <
                FRESH_FOR
        )
            return;
        this.connectivity = "connecting";
        this.#context.changed();
    }

    async update(): Promise<Balances> {
        const { address, ask, network, now } = this.#context;
        const turn = ++this.#asked;
        const [balances, prices] = await Promise.all([
            ask(readBalances, { address, tokens: this.#tokens.contracts }),
            this.#priceAge() > PRICE_INTERVAL
                ? ask(readPrices, {}).catch(() => undefined)
                : undefined,
        ]).catch((error: unknown) => {
            this.#settle(turn, "offline");
            throw error;
        });
        if (balances.chainId !== network.chainId) {
            this.#settle(turn, "wrong-network");
            throw new WalletError(
                "unavailable",
                `The server is on ${nameOfChain(balances.chainId)}, and this wallet is on ${network.name}.`,
            );
        }
        this.snapshot = {
            ...(turn < this.#answered && this.snapshot
                ? this.snapshot
                : { balances, updatedAt: now() }),
            prices: prices ?? this.snapshot?.prices ?? NO_PRICES,
            pricedAt: prices ? now() : (this.snapshot?.pricedAt ?? 0),
        };
        this.#settle(turn, "online");
        await this.#save(this.snapshot);
        return balances;
    }

    /** A slow answer must not undo a later one. */
    #settle(turn: number, connectivity: Connectivity): void {
        if (turn > this.#answered)
            [this.#answered, this.connectivity] = [turn, connectivity];
        this.#context.changed();
    }

    #priceAge(): number {
        return Math.abs(this.#context.now() - (this.snapshot?.pricedAt ?? 0));
    }

    async #save(snapshot: Snapshot): Promise<void> {
        const saved = this.#saved.get(ONLY);
        const isSame =
            JSON.stringify(saved?.balances.amounts) ===
            JSON.stringify(snapshot.balances.amounts);
        if (
            saved &&
            isSame &&
            Math.abs(snapshot.updatedAt - saved.updatedAt) < SAVE_INTERVAL
        )
            return;
        await this.#saved.put(ONLY, snapshot);
    }
}
