import { MINUTE } from "@ecmw/wire";
import { type Call, NATIVE_ASSET, quoteSwap } from "@ecmw/wire/chain";

import type { WalletContext } from "./context.ts";
import type { Monitor } from "./monitor.ts";
import type { Draft, Standing } from "./send/draft.ts";
import type { Drafter } from "./send/drafter.ts";
import type { Warning } from "./send/warnings.ts";

import { WalletError } from "./errors.ts";
import { fiatValueOf } from "./fiat.ts";
import { parseAmount } from "./input/amount.ts";
import { isLive } from "./ledger/entry.ts";
import { actionOf, erc20, router, SWAP_FUNCTIONS } from "./send/action.ts";
import { requireAmounts } from "./send/draft.ts";
import { readNumber } from "./tokens.ts";

const DEADLINE = 20 * MINUTE;
const BASIS_POINTS = 10_000n;
const MAX_SLIPPAGE = 1500n;
/** A swap that may lose more than this share of its value needs a second confirmation. */
const POOR_RATE = 0.05;
/** A swap of this fraction of the amount shows the rate before the swap itself moves it. */
const SAMPLE = 100n;

export const DEFAULT_SLIPPAGE_PERCENT = "0.5";

export interface SwapTerms {
    asset: string;
    assetOut: string;
    amount: bigint;
    /** In hundredths of a percent. */
    slippage: bigint;
}

export interface SwapPlan {
    quote: string;
    minimumOut: string;
    /** The next transaction to sign: an approval or the swap. Null while an approval waits for its block. */
    draft: Draft | null;
}

export function parseSlippage(typed: string): bigint {
    const slippage = parseAmount(typed.replace("%", ""), {
        decimals: 2,
        symbol: "Slippage",
    });
    if (slippage > MAX_SLIPPAGE)
        throw new WalletError("amount", "Slippage can be 15 % at most.");
    return slippage;
}

function swapCall(
    { amount, asset, assetOut }: SwapTerms,
    to: string,
    rest: unknown[],
): Call {
    if (asset === NATIVE_ASSET)
        return {
            to,
            value: String(amount),
            data: router.encodeFunctionData(SWAP_FUNCTIONS.fromEth, rest),
        };
    const name =
        assetOut === NATIVE_ASSET
            ? SWAP_FUNCTIONS.toEth
            : SWAP_FUNCTIONS.betweenTokens;
    return {
        to,
        value: "0",
        data: router.encodeFunctionData(name, [amount, ...rest]),
    };
}

/** Swaps through the router that the app's configuration names. The server gives only the quote. */
export class Swaps {
    readonly #context: WalletContext;
    readonly #drafter: Drafter;
    readonly #monitor: Monitor;
    readonly #readStanding: () => Promise<Standing>;

    constructor(
        context: WalletContext,
        drafter: Drafter,
        monitor: Monitor,
        readStanding: () => Promise<Standing>,
    ) {
        this.#context = context;
        this.#drafter = drafter;
        this.#monitor = monitor;
        this.#readStanding = readStanding;
    }

    async plan(terms: SwapTerms): Promise<SwapPlan> {
        const { address, ask, network, now } = this.#context;
        const { amount, asset, assetOut, slippage } = terms;
        if (!network.swap)
            throw new WalletError(
                "unavailable",
                `Swap is unavailable on ${network.name}.`,
            );
        if (asset === assetOut)
            throw new WalletError("token", "Choose two different assets.");
        const { router: spender, wrappedEth } = network.swap;
        const path = [
            ...new Set(
                [asset, wrappedEth, assetOut].map((id) =>
                    id === NATIVE_ASSET ? wrappedEth : id,
                ),
            ),
        ];
        const quoteFor = async (units: bigint): Promise<null | string> =>
            path.length < 2
                ? null
                : (await ask(quoteSwap, { path, amount: String(units) }))
                      .amount;
        const [quote, sampleQuote] = await Promise.all([
            quoteFor(amount),
            quoteFor(amount / SAMPLE),
        ]);
        if (quote === null)
            throw new WalletError(
                "unavailable",
                "There is no pool for these two assets.",
            );
        const minimumOut = String(
            (BigInt(quote) * (BASIS_POINTS - slippage)) / BASIS_POINTS,
        );
        if (minimumOut === "0")
            throw new WalletError(
                "amount",
                "That amount is too small to swap.",
            );

        const call = swapCall(terms, spender, [
            minimumOut,
            path,
            address,
            Math.floor((now() + DEADLINE) / 1000),
        ]);
        const standing = await this.#readStanding();
        requireAmounts(actionOf(call, address, network), standing);
        if (asset !== NATIVE_ASSET) {
            const isApproving = standing.entries
                .filter(isLive)
                .some(
                    ({ own }) =>
                        own.nonce >= standing.balances.nonce &&
                        own.call.to === asset,
                );
            if (isApproving) return { quote, minimumOut, draft: null };
            const allowance =
                (await readNumber(this.#context, asset, "allowance", [
                    address,
                    spender,
                ])) ?? 0n;
            if (allowance < amount)
                return {
                    quote,
                    minimumOut,
                    draft: await this.#approval(
                        asset,
                        spender,
                        amount,
                        allowance,
                    ),
                };
        }
        const draft = await this.#drafter.call(call);
        return {
            quote,
            minimumOut,
            draft: {
                ...draft,
                warnings: [
                    ...draft.warnings,
                    ...this.#rateWarnings(
                        terms,
                        minimumOut,
                        sampleQuote,
                        standing,
                    ),
                ],
            },
        };
    }

    /** For exactly the amount. Tokens such as USDT take a new allowance only after the old one is set to 0. */
    async #approval(
        token: string,
        spender: string,
        amount: bigint,
        allowance: bigint,
    ): Promise<Draft> {
        const approve = (value: bigint): Promise<Draft> =>
            this.#drafter.call({
                to: token,
                value: "0",
                data: erc20.encodeFunctionData("approve", [spender, value]),
            });
        return approve(amount).catch((error: unknown) => {
            if (
                allowance > 0n &&
                error instanceof WalletError &&
                error.problem === "would-fail"
            )
                return approve(0n);
            throw error;
        });
    }

    #rateWarnings(
        { amount, asset, assetOut }: SwapTerms,
        minimumOut: string,
        sampleQuote: null | string,
        { assets }: Standing,
    ): Warning[] {
        const worth = (id: string, units: bigint | string): null | number => {
            const known = assets.get(id);
            return known
                ? fiatValueOf(units, known, "USD", this.#monitor.prices)
                : null;
        };
        const [given, got] = [
            worth(asset, amount),
            worth(assetOut, minimumOut),
        ];
        // Without price feeds, the pool's own rate stands for the market.
        const kept =
            given === null || got === null
                ? Number(minimumOut) / (Number(sampleQuote) * Number(SAMPLE))
                : got / given;
        if (1 - kept <= POOR_RATE) return [];
        return [
            {
                kind: "poor-rate",
                grave: true,
                message: `At market prices, you may get ${Math.round(100 * (1 - kept))} % less than you pay.`,
            },
        ];
    }
}
