import type { Fee } from "./gateway.ts";

const PLAIN_TRANSFER_GAS = 21_000n;
/** A transaction that asks for more is invalid (EIP-7825). */
const MAX_GAS = 2n ** 24n;

export interface GasTerms {
    gasLimit: bigint;
    maxFeePerGas: bigint;
    maxPriorityFeePerGas: bigint;
}

/**
 * Twice the base fee covers five full blocks in a row (EIP-1559), and the excess is not charged.
 * A call that runs code gets a third more gas than it took in simulation, since the state can change before it is mined.
 */
export function gasTermsFor(gas: bigint, { baseFee, tip }: Fee): GasTerms {
    const withMargin = gas === PLAIN_TRANSFER_GAS ? gas : (gas * 4n) / 3n;
    return {
        gasLimit: withMargin < MAX_GAS ? withMargin : MAX_GAS,
        maxFeePerGas: 2n * BigInt(baseFee) + BigInt(tip),
        maxPriorityFeePerGas: BigInt(tip),
    };
}

/** Raises the fees enough to replace a pending transaction: geth wants 10 % more on both prices. */
export function outbid(
    terms: GasTerms,
    replaced: {
        maxFeePerGas: bigint | null;
        maxPriorityFeePerGas: bigint | null;
    },
): GasTerms {
    const above = (price: bigint, old: bigint | null): bigint => {
        const least = ((old ?? 0n) * 9n) / 8n + 1n;
        return price > least ? price : least;
    };
    return {
        gasLimit: terms.gasLimit,
        maxFeePerGas: above(terms.maxFeePerGas, replaced.maxFeePerGas),
        maxPriorityFeePerGas: above(
            terms.maxPriorityFeePerGas,
            replaced.maxPriorityFeePerGas,
        ),
    };
}
