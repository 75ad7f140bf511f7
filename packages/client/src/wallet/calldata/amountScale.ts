/** What most tokens have, and so the best guess for one that the wallet does not follow. */
const USUAL_DECIMALS = 18;

function reaches(units: bigint | string, zeros: number): boolean {
    return BigInt(units) >= 10n ** BigInt(zeros);
}

/**
 * A quadrillion whole tokens is no limit in practice, and no token has a supply of 2^128 − 1 units.
 * Tokens that count in 96 bits, such as UNI, take 2^96 − 1 as "unlimited".
 */
export function isUnlimited(
    units: bigint | string,
    decimals = USUAL_DECIMALS,
): boolean {
    return (
        reaches(units, decimals + 15) ||
        BigInt(units) >= 2n ** 128n - 1n ||
        BigInt(units) === 2n ** 96n - 1n
    );
}

/** A billion whole tokens: more than people hold of all but the cheapest. */
export function isVeryLarge(
    units: bigint | string,
    decimals = USUAL_DECIMALS,
): boolean {
    return reaches(units, decimals + 9) || isUnlimited(units, decimals);
}
