import type { Fee } from "./gateway.ts";
import type { Call } from "./transactions.ts";

/** What a plain payment to an existing account costs. */
export const BASE_GAS = 21_000n;
/** Until the Amsterdam fork, a transaction that asks for more is invalid (EIP-7825). */
const MAX_GAS = 2n ** 24n;
/** What new state costs from that fork on: 1,530 gas a byte (EIP-8037). */
const NEW_SLOT_GAS = 64n * 1530n;
const NEW_ACCOUNT_GAS = 120n * 1530n;
/** The fork's steepest rise is that of a byte of code, from 200 gas to 1,530. */
const FORK_FACTOR = 8n;
/** The fork's least price for a byte of call data (EIP-7976). */
const DATA_BYTE_GAS = 64n;

/** What a simulation found that a call needs. */
interface GasEstimate {
    gas: string;
    isFixedGas?: boolean | undefined;
}

export interface GasTerms {
    gasLimit: bigint;
    maxFeePerGas: bigint;
    maxPriorityFeePerGas: bigint;
}

export function maxGasOf({ maxGas }: Pick<Fee, "maxGas">): bigint {
    return maxGas === undefined ? MAX_GAS : BigInt(maxGas);
}

/** Twice the base fee covers five full blocks in a row (EIP-1559), and the excess is not charged. */
export function gasTermsFor(gasLimit: bigint, { baseFee, tip }: Fee): GasTerms {
    return {
        gasLimit,
        maxFeePerGas: 2n * BigInt(baseFee) + BigInt(tip),
        maxPriorityFeePerGas: BigInt(tip),
    };
}

function withMargin(
    { data, value }: Call,
    estimate: GasEstimate,
    { isForkNear }: Fee,
): bigint {
    const gas = BigInt(estimate.gas);
    const dataBytes = BigInt(data.length / 2 - 1);
    if (estimate.isFixedGas) {
        const newAccount = value === "0" ? 0n : NEW_ACCOUNT_GAS;
        return isForkNear ? gas + newAccount + dataBytes * DATA_BYTE_GAS : gas;
    }
    // If a token's recipient empties its balance first, the transfer pays for a new slot.
    const newSlot = dataBytes > 0n || isForkNear ? NEW_SLOT_GAS : 0n;
    const extra = isForkNear ? (gas - BASE_GAS) * (FORK_FACTOR - 1n) : gas / 3n;
    return gas + extra + newSlot;
}

/**
 * The estimate, with room for the state and the rules to change before the call is mined, and `leastGas` if that is more.
 * Unused gas is not charged. The result is below the estimate only if no valid limit would do.
 */
export function gasLimitFor(
    call: Call,
    estimate: GasEstimate,
    fee: Fee,
    leastGas = 0n,
): bigint {
    const needed = withMargin(call, estimate, fee);
    const wanted = needed > leastGas ? needed : leastGas;
    return wanted < maxGasOf(fee) ? wanted : maxGasOf(fee);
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
