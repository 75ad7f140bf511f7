import { MINUTE } from "@ecmw/wire";
import {
    type Call,
    NATIVE_ASSET,
    type Network,
    quoteSwap,
} from "@ecmw/wire/chain";

import type { Clock } from "../../core/platform.ts";
import type { BalanceMonitor } from "../assets/balanceMonitor.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { Warning } from "../send/warnings.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import { isInFlight } from "../activity/transactionRecord.ts";
import { fiatValueOf } from "../assets/fiat.ts";
import { readNumber } from "../assets/tokens.ts";
import { erc20, router, SWAP_FUNCTIONS } from "../calldata/abi.ts";
import { actionOf } from "../calldata/action.ts";
import { parseAmount } from "../input/amount.ts";
import { requireAmounts } from "../send/funds.ts";
import { WalletError } from "../shared/errors.ts";

const DEADLINE = 20 * MINUTE;
const BASIS_POINTS = 10_000n;
const MAX_SLIPPAGE = 1500n;
/** A swap that may lose more than this share of its value needs a second confirmation. */
const MAX_VALUE_LOSS = 0.05;
/** A quote for the amount divided by this gives the pool's rate without the swap's own price impact. */
const SAMPLE_DIVISOR = 100n;

export const DEFAULT_SLIPPAGE_PERCENT = "0.5";

interface SwapTerms {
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

interface Deps {
    address: string;
    builder: TransactionBuilder;
    clock: Clock;
    gateway: GatewayClient;
    monitor: BalanceMonitor;
    network: Network;
    readState: () => Promise<SendState>;
}

/** Swaps through the router that the app's configuration names. The server gives only the quote. */
export class Swaps {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async plan(terms: SwapTerms): Promise<SwapPlan> {
        const { address, gateway, network, clock } = this.#deps;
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
                : (
                      await gateway.call(quoteSwap, {
                          path,
                          amount: String(units),
                      })
                  ).amount;
        const [quote, sampleQuote] = await Promise.all([
            quoteFor(amount),
            quoteFor(amount / SAMPLE_DIVISOR),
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
            Math.floor((clock.now() + DEADLINE) / 1000),
        ]);
        const state = await this.#deps.readState();
        requireAmounts(actionOf(call, address, network), state);
        if (asset !== NATIVE_ASSET) {
            const isApproving = state.records
                .filter(isInFlight)
                .some(
                    ({ own }) =>
                        own.nonce >= state.balances.nonce &&
                        own.call.to === asset,
                );
            if (isApproving) return { quote, minimumOut, prepared: null };
            const allowance =
                (await readNumber(gateway, asset, "allowance", [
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
        const prepared = await this.#deps.builder.call(call);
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
                        state,
                    ),
                ],
            },
        };
    }

    /** Approves exactly the amount. Tokens such as USDT take a new allowance only after the old one is set to 0. */
    async #approval(
        token: string,
        spender: string,
        amount: bigint,
        allowance: bigint,
    ): Promise<PreparedTransaction> {
        const approve = (value: bigint): Promise<PreparedTransaction> =>
            this.#deps.builder.call({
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
        { assets }: SendState,
    ): Warning[] {
        const worth = (id: string, units: bigint | string): null | number => {
            const known = assets.get(id);
            return known
                ? fiatValueOf(units, known, "USD", this.#deps.monitor.prices)
                : null;
        };
        const [given, got] = [
            worth(asset, amount),
            worth(assetOut, minimumOut),
        ];
        // Without price feeds, the pool's own rate serves as the market price.
        const kept =
            given === null || got === null
                ? Number(minimumOut) /
                  (Number(sampleQuote) * Number(SAMPLE_DIVISOR))
                : got / given;
        if (1 - kept <= MAX_VALUE_LOSS) return [];
        return [
            {
                kind: "poor-rate",
                severe: true,
                message: `At market prices, you may get ${Math.round(100 * (1 - kept))} % less than you pay.`,
            },
        ];
    }
}
