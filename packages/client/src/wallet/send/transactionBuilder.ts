import { Transaction } from "ethers";

import {
    type Call,
    gasTermsFor,
    NATIVE_ASSET,
    outbid,
    readFee,
    simulateCall,
    type Simulation,
    transferCall,
} from "@ecmw/wire/chain";

import type { WalletContext } from "../shared/context.ts";

import {
    isOwn,
    nextNonce,
    type OwnEntry,
} from "../activity/transactionRecord.ts";
import { actionOf } from "../calldata/action.ts";
import { WalletError } from "../shared/errors.ts";
import {
    availableOf,
    insufficient,
    type PreparedTransaction,
    requireAmounts,
    requireSuccess,
    review,
    serialize,
    type Standing,
} from "./review.ts";

/** A token's recipient is in the call's data, and is whom the warnings are about. */
export function simulate(
    { address, ask, network }: WalletContext,
    call: Call,
): Promise<Simulation> {
    const action = actionOf(call, address, network);
    return ask(simulateCall, {
        ...call,
        from: address,
        recipient: action.type === "transfer" ? action.to : call.to,
    });
}

/** Builds, simulates and prices transactions. It signs nothing. */
export class TransactionBuilder {
    readonly #context: WalletContext;
    readonly #readStanding: () => Promise<Standing>;

    constructor(context: WalletContext, readStanding: () => Promise<Standing>) {
        this.#context = context;
        this.#readStanding = readStanding;
    }

    /** Any call. Throws a `WalletError` if it cannot be paid for or would fail. */
    async call(call: Call): Promise<PreparedTransaction> {
        return this.#prepare(call, await this.#readStanding());
    }

    transfer(
        asset: string,
        to: string,
        amount: bigint,
    ): Promise<PreparedTransaction> {
        return this.call(transferCall(asset, to, amount));
    }

    /**
     * All of an asset. For ETH that is what remains after the most that the fee can be, so the draft
     * comes with the amount: drafting that amount again could meet a higher fee.
     */
    async transferAll(asset: string, to: string): Promise<PreparedTransaction> {
        const standing = await this.#readStanding();
        const available = availableOf(asset, standing) ?? 0n;
        if (available === 0n) throw insufficient("There is nothing to send.");
        const whole = transferCall(asset, to, available);
        if (asset !== NATIVE_ASSET) return this.#prepare(whole, standing);

        const [fee, simulation] = await Promise.all([
            this.#context.ask(readFee, {}),
            simulate(this.#context, whole),
        ]);
        const terms = gasTermsFor(
            requireSuccess(
                actionOf(whole, standing.address, standing.network),
                simulation,
            ),
            fee,
        );
        const amount = available - terms.gasLimit * terms.maxFeePerGas;
        if (amount <= 0n)
            throw insufficient("The network fee would take it all.");
        const unsigned = serialize(
            transferCall(asset, to, amount),
            nextNonce(standing.entries, simulation.nextNonce),
            terms,
            standing.network,
        );
        return {
            ...review(unsigned, simulation, fee, standing),
            replaces: null,
        };
    }

    /** The same call at a higher fee, or an empty one, at the same nonce. Only one of them can be mined. */
    async replacement(
        hash: string,
        way: "cancel" | "speed-up",
    ): Promise<PreparedTransaction> {
        const standing = await this.#readStanding();
        const original = standing.entries
            .filter(isOwn)
            .find((entry) => entry.hash === hash);
        if (!original || original.own.nonce < standing.balances.nonce)
            throw tooLate();
        const rivals = standing.entries
            .filter(isOwn)
            .filter(({ own }) => own.nonce === original.own.nonce);
        const call =
            way === "cancel"
                ? transferCall(NATIVE_ASSET, standing.address, 0n)
                : original.own.call;
        const entries = standing.entries.filter(
            ({ own }) => own?.nonce !== original.own.nonce,
        );
        const prepared = await this.#prepare(
            call,
            { ...standing, entries },
            rivals,
        );
        // The recipient was settled by the first confirmation.
        return {
            ...prepared,
            warnings: prepared.warnings.filter(
                ({ kind }) => kind === "high-fee",
            ),
            replaces: hash,
        };
    }

    async #prepare(
        call: Call,
        standing: Standing,
        rivals: OwnEntry[] = [],
    ): Promise<PreparedTransaction> {
        const action = actionOf(call, standing.address, standing.network);
        requireAmounts(action, standing);
        const [fee, simulation] = await Promise.all([
            this.#context.ask(readFee, {}),
            simulate(this.#context, call),
        ]);
        const terms = rivals.reduce(
            (bid, { own }) => outbid(bid, Transaction.from(own.signed)),
            gasTermsFor(requireSuccess(action, simulation), fee),
        );
        const nonce =
            rivals[0]?.own.nonce ??
            nextNonce(standing.entries, simulation.nextNonce);
        return {
            ...review(
                serialize(call, nonce, terms, standing.network),
                simulation,
                fee,
                standing,
            ),
            replaces: null,
        };
    }
}

export function tooLate(): WalletError {
    return new WalletError(
        "changed",
        "It is too late: this transaction, or one in its place, is already in a block.",
    );
}
