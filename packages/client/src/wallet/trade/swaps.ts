import { MINUTE } from "@ecmw/wire";
import { type Call, NATIVE_ASSET, quoteSwap } from "@ecmw/wire/chain";

import type { Monitor } from "../assets/balanceMonitor.ts";
import type { PreparedTransaction, Standing } from "../send/review.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { Warning } from "../send/warnings.ts";
import type { WalletContext } from "../shared/context.ts";

import { isLive } from "../activity/transactionRecord.ts";
import { fiatValueOf } from "../assets/fiat.ts";
import { readNumber } from "../assets/tokens.ts";
import { actionOf, erc20, router, SWAP_FUNCTIONS } from "../calldata/action.ts";
import { parseAmount } from "../input/amount.ts";
import { requireAmounts } from "../send/review.ts";
import { WalletError } from "../shared/errors.ts";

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
    prepared: PreparedTransaction | null;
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
    readonly #builder: TransactionBuilder;
    readonly #monitor: Monitor;
    readonly #readStanding: () => Promise<Standing>;

    constructor(
        context: WalletContext,
        builder: TransactionBuilder,
        monitor: Monitor,
        readStanding: () => Promise<Standing>,
    ) {
        this.#context = context;
        this.#builder = builder;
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
            if (isApproving) return { quote, minimumOut, prepared: null };
            const allowance =
                (await readNumber(this.#context, asset, "allowance", [
                    address,
                    spender,
                ])) ?? 0n;
            if (allowance < amount)
                return {
                    quote,
                    minimumOut,
                    prepared: await this.#approval(
                        asset,
                        spender,
                        amount,
                        allowance,
                    ),
                };
        }
        const prepared = await this.#builder.call(call);
        return {
            quote,
            minimumOut,
            prepared: {
                ...prepared,
                warnings: [
                    ...prepared.warnings,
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
    ): Promise<PreparedTransaction> {
        const approve = (value: bigint): Promise<PreparedTransaction> =>
            this.#builder.call({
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
                severe: true,
                message: `At market prices, you may get ${Math.round(100 * (1 - kept))} % less than you pay.`,
            },
        ];
    }
}
