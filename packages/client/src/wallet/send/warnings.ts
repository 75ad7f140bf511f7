import { parseEther, parseUnits } from "ethers";

import { ETH, type Simulation } from "@ecmw/wire/chain";

import { formatAddress } from "../input/address.ts";
import { formatBriefly } from "../input/amount.ts";
import { WalletError } from "../shared/errors.ts";

export interface Warning {
    kind:
        | "burn"
        | "contract"
        | "high-fee"
        | "lookalike"
        | "on-ramp"
        | "own-address"
        | "pending-elsewhere"
        | "poor-rate"
        | "reduced"
        | "repeat"
        | "shortfall"
        | "stray-eth"
        | "token-contract";
    message: string;
    /** The wallet signs only after a second confirmation. */
    severe: boolean;
}

export interface KnownAddress {
    address: string;
    /** Completes "This looks like …". */
    description: string;
}

/** Two random addresses share this many characters at their ends about once in two million times. */
const LOOKALIKE_MATCHES = 6;
const HIGH_FEE = parseEther("0.01");
const HIGH_GAS_PRICE = parseUnits("200", "gwei");
/** A fee below this gets no warning, even if it is more than the amount. */
const SMALL_FEE = parseEther("0.001");

export function requireAcknowledged(
    warnings: Warning[],
    despiteWarnings = false,
): void {
    const severe = warnings.find((warning) => warning.severe);
    if (severe && !despiteWarnings)
        throw new WalletError("unacknowledged", severe.message);
}

/** Address poisoning copies the two ends of an address, which is all that most people and most apps look at. */
export function looksLike(address: string, other: string): boolean {
    const differs = Array.from(
        address.slice(2),
        (character, place) => character !== other[place + 2],
    );
    return (
        address !== other &&
        differs.indexOf(true) + (39 - differs.lastIndexOf(true)) >=
            LOOKALIKE_MATCHES
    );
}

/** The zero address, the precompiles and 0x…dEaD. */
function isBurnAddress(address: string): boolean {
    return BigInt(address) <= 0xffffn || address === `0xdead${"0".repeat(36)}`;
}

export function recipientWarnings(
    address: string,
    kind: Simulation["recipientKind"],
    knownAddresses: KnownAddress[],
): Warning[] {
    const full = formatAddress(address);
    const warnings: Warning[] = [];
    if (isBurnAddress(address)) {
        const name =
            BigInt(address) === 0n ? "the zero address" : "a burn address";
        warnings.push({
            kind: "burn",
            severe: true,
            message: `This is ${name}. Nobody can ever spend what is sent to it.\n${full}`,
        });
    } else if (kind === "token") {
        warnings.push({
            kind: "token-contract",
            severe: true,
            message: `This is a token's contract, not a person's wallet. What is sent to it is almost always lost.\n${full}`,
        });
    } else if (kind === "contract") {
        warnings.push({
            kind: "contract",
            severe: false,
            message: `This is a contract. Make sure that it can take this asset.\n${full}`,
        });
    }
    return [...warnings, ...lookalikeWarnings(address, knownAddresses)];
}

export function lookalikeWarnings(
    address: string,
    knownAddresses: KnownAddress[],
): Warning[] {
    const original = knownAddresses.find((known) =>
        looksLike(address, known.address),
    );
    if (!original) return [];
    return [
        {
            kind: "lookalike",
            severe: true,
            message: `This looks like ${original.description}, but it is a different address. Thieves make such copies.\nThis one:\n${formatAddress(address)}\nThe one you know:\n${formatAddress(original.address)}`,
        },
    ];
}

/** The limits are fixed in ETH, since a price would come from the same server as the fee. */
export function feeWarnings(
    { expected, max }: { expected: bigint; max: bigint },
    maxFeePerGas: bigint,
    ethSent: bigint,
): Warning[] {
    // Most of a gas limit is spare, so the amount is compared with what the call is expected to cost.
    const exceedsAmount =
        ethSent > 0n && expected > ethSent && expected > SMALL_FEE;
    if (max <= HIGH_FEE && maxFeePerGas <= HIGH_GAS_PRICE && !exceedsAmount)
        return [];
    const comparison = exceedsAmount
        ? "more than the amount"
        : "unusually high";
    return [
        {
            kind: "high-fee",
            severe: true,
            message: `The network fee can reach ${formatBriefly(max, ETH, "up")}, which is ${comparison}.`,
        },
    ];
}
