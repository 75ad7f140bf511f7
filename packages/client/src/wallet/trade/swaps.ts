import { MINUTE, SECOND } from "@ecmw/wire";
import {
    type Call,
    MAX_UINT256,
    NATIVE_ASSET,
    type Network,
    type Quote,
    quoteSwap,
    readFee,
} from "@ecmw/wire/chain";

import type { Clock } from "../../core/platform.ts";
import type { BalanceMonitor } from "../assets/balanceMonitor.ts";
import type { PreparedTransaction } from "../send/review.ts";
import type { SendState } from "../send/sendState.ts";
import type { TransactionBuilder } from "../send/transactionBuilder.ts";
import type { GatewayClient } from "../shared/gatewayClient.ts";

import { isInFlight } from "../activity/transactionRecord.ts";
import { readNumber } from "../assets/tokens.ts";
import { wrappedEth } from "../calldata/abi.ts";
import { actionOf } from "../calldata/action.ts";
import {
    poolTokenOf,
    routerOf,
    type SwapAction,
    swapCall,
    type SwapContracts,
} from "../calldata/swap.ts";
import { parseAmount } from "../input/amount.ts";
import { requireAmounts } from "../send/funds.ts";
import { WalletError } from "../shared/errors.ts";
import { prepareApproval, requireSwapFee } from "./approval.ts";
import { rateWarnings, weiByFeeds } from "./marketValue.ts";
import { maxAmountOf } from "./maxAmount.ts";
import { BASIS_POINTS, chooseOffer, type Offer } from "./quoteChoice.ts";

const DEADLINE = 20 * MINUTE;
const MAX_SLIPPAGE = 1500n;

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
    /** Null for a wrap or an unwrap, which needs no pool. */
    route: null | Pick<Quote, "exchange" | "fees" | "priceImpact">;
    /** The other exchange was approved for this amount, and has since become worse by more than the slippage. */
    leavesApproval: boolean;
    /** The next transaction to sign: an approval or the swap. Null while an approval waits for its block. */
    prepared: null | PreparedTransaction;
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

function wrapCall({ amount, asset }: SwapTerms, to: string): Call {
    return asset === NATIVE_ASSET
        ? {
              to,
              value: String(amount),
              data: wrappedEth.encodeFunctionData("deposit"),
          }
        : {
              to,
              value: "0",
              data: wrappedEth.encodeFunctionData("withdraw", [amount]),
          };
}

/** This wallet's calls to a token that are not in a block yet. */
function waitingCalls(token: string, { balances, records }: SendState): Call[] {
    return records
        .filter(isInFlight)
        .filter(
            ({ own }) => own.nonce >= balances.nonce && own.call.to === token,
        )
        .map(({ own }) => own.call);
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

/** Swaps through the routers that the app's configuration names. The server gives only quotes. */
export class Swaps {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    async maxAmount(terms: Omit<SwapTerms, "amount">): Promise<bigint> {
        return maxAmountOf(
            terms.asset,
            await this.#deps.readState(),
            async (amount) => (await this.plan({ ...terms, amount })).prepared,
        );
    }

    async plan(terms: SwapTerms): Promise<SwapPlan> {
        const { builder, network } = this.#deps;
        const { asset, assetOut } = terms;
        const contracts = network.swap;
        if (!contracts)
            throw new WalletError(
                "unavailable",
                `Swap is unavailable on ${network.name}.`,
            );
        if (asset === assetOut)
            throw new WalletError("token", "Choose two different assets.");
        if (poolTokenOf(asset, contracts) !== poolTokenOf(assetOut, contracts))
            return this.#planSwap(terms, contracts);
        const amount = String(terms.amount);
        return {
            quote: amount,
            minimumOut: amount,
            route: null,
            leavesApproval: false,
            prepared: await builder.call(wrapCall(terms, contracts.wrappedEth)),
        };
    }

    async #planSwap(
        terms: SwapTerms,
        contracts: SwapContracts,
    ): Promise<SwapPlan> {
        const { address, builder, clock, gateway, monitor } = this.#deps;
        const { amount, asset, assetOut, slippage } = terms;
        const [state, fee, { quotes, wei }] = await Promise.all([
            this.#deps.readState(),
            gateway.call(readFee, {}),
            gateway.call(quoteSwap, {
                address,
                tokenIn: poolTokenOf(asset, contracts),
                tokenOut: poolTokenOf(assetOut, contracts),
                amount: String(amount),
            }),
        ]);
        const paid = { asset, assetOut, amount: String(amount) };
        requireAmounts(
            { type: "transfer", to: address, asset, amount: paid.amount },
            state,
        );

        const market = { assets: state.assets, prices: monitor.prices };
        const offers = await this.#offersOf(quotes, asset, contracts, state);
        const offer = chooseOffer(offers, {
            amount,
            gasPrice: BigInt(fee.baseFee) + BigInt(fee.tip),
            slippage,
            wei: wei === null ? weiByFeeds(paid, quotes, market) : BigInt(wei),
        });
        if (!offer)
            throw new WalletError(
                "unavailable",
                "There is no pool that can swap this amount of these two assets.",
            );
        const { amountOut, exchange, fees, priceImpact, router } = offer;
        if (amountOut === "0")
            throw new WalletError(
                "amount",
                "That amount is too small to swap.",
            );

        // Rounded in the wallet's favour, or 10 of a whole-unit token could become 9.
        const allowedLoss = (BigInt(amountOut) * slippage) / BASIS_POINTS;
        const swap: SwapAction = {
            type: "swap",
            ...paid,
            minimumOut: String(BigInt(amountOut) - allowedLoss),
            deadline: Math.floor((clock.now() + DEADLINE) / SECOND) * SECOND,
            router,
        };
        const needsApproval = offer.allowance < amount;
        const plan = {
            quote: amountOut,
            minimumOut: swap.minimumOut,
            route: { exchange, fees, priceImpact },
            leavesApproval:
                needsApproval &&
                offers.some(({ allowance }) => allowance === amount),
        };
        if (waitingCalls(asset, state).length > 0)
            return { ...plan, prepared: null };

        const call = swapCall(swap, fees, address, contracts);
        const prepared = await (needsApproval
            ? prepareApproval(builder, swap, offer.allowance)
            : builder.call(call));
        if (needsApproval)
            requireSwapFee(
                prepared,
                { action: swap, call, gas: offer.gas },
                fee,
                state,
            );
        const warnings = [
            ...prepared.warnings,
            ...rateWarnings(swap, offer, market),
        ];
        return { ...plan, prepared: { ...prepared, warnings } };
    }

    /** A quote for an exchange that the app's configuration lacks is dropped. An approval that is on its way counts. */
    async #offersOf(
        quotes: Quote[],
        asset: string,
        contracts: SwapContracts,
        state: SendState,
    ): Promise<Offer[]> {
        const { address, gateway, network } = this.#deps;
        const waiting = waitingCalls(asset, state).map((call) =>
            actionOf(call, address, network),
        );
        const allowanceOf = async (router: string): Promise<bigint> => {
            if (asset === NATIVE_ASSET) return MAX_UINT256;
            for (const action of waiting)
                if (action.type === "approve" && action.spender === router)
                    return BigInt(action.amount);
            return (
                (await readNumber(gateway, asset, "allowance", [
                    address,
                    router,
                ])) ?? 0n
            );
        };
        const exchanges = new Set(quotes.map(({ exchange }) => exchange));
        const offers = [...exchanges].map(async (exchange) => {
            const router = routerOf(exchange, contracts);
            if (router === undefined) return [];
            const allowance = await allowanceOf(router);
            return quotes
                .filter((quote) => quote.exchange === exchange)
                .map((quote) => ({ ...quote, allowance, router }));
        });
        return (await Promise.all(offers)).flat();
    }
}
