import { formatUnits } from "ethers";

import { withoutInvisibles } from "@ecmw/crypto";
import { type Asset, MAX_UINT256 } from "@ecmw/wire/chain";

import { withAsciiDigits } from "../../core/digits.ts";
import { WalletError } from "../shared/errors.ts";

export type Unit = Pick<Asset, "decimals" | "symbol">;

const MAX_TYPED_LENGTH = 140;
/** The decimal mark of the phone's language. */
const DECIMAL_MARK = /1,5/.test((1.5).toLocaleString()) ? "," : ".";

/** Whole part, then the mark between its groups of three, then the fraction. */
const GROUPED =
    /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** Lakhs and crores, as in 1,00,000. It has the same captures as `GROUPED`. */
const GROUPED_IN_TWOS = /^([1-9]\d?(,)(?:\d\d,)+\d{3})(?:\.(\d*))?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function refuse(message: string): never {
    throw new WalletError("amount", message);
}

/** The Arabic marks for decimals and for groups each have one meaning, so they become marks that are never ambiguous. */
function withPlainMarks(text: string, decimalMark: string): string {
    return text
        .replace(/[\uff0c-\uff0e\u00a0\u2009\u202f]/g, (wide) =>
            wide.normalize("NFKC"),
        )
        .replace(/\u060c/g, ",")
        .replace(/\u066c/g, "'")
        .replace(/\u066b/g, decimalMark);
}

function splitAtMark(
    text: string,
    decimalMark: string,
): [whole: string, fraction: string] {
    const [, before, mark, after] = ONE_MARK_THEN_THREE_DIGITS.exec(text) ?? [];
    if (before && after && mark !== decimalMark) {
        refuse(
            `${text} could mean ${before}${after} or a little over ${before}. Write ${before}${after} or ${before}${decimalMark}${after}.`,
        );
    }
    const [plain, whole = "", fraction = ""] = UNGROUPED.exec(text) ?? [];
    if (plain !== undefined && whole + fraction !== "")
        return [whole, fraction];
    const [, groups, , rest = ""] =
        GROUPED.exec(text) ?? GROUPED_IN_TWOS.exec(text) ?? [];
    if (groups === undefined)
        refuse(`Write the amount in digits, such as 0${decimalMark}5.`);
    return [groups.replace(/\D/g, ""), rest];
}

/** The amount in the unit's smallest part. It is never rounded, and never guessed. */
export function parseAmount(
    typed: string,
    { decimals, symbol }: Unit,
    decimalMark: string = DECIMAL_MARK,
): bigint {
    if (typed.length > MAX_TYPED_LENGTH) refuse("That amount is too long.");
    let text = withoutInvisibles(
        withPlainMarks(withAsciiDigits(typed), decimalMark),
    ).trim();
    if (/^\D/.test(symbol) && text.toLowerCase().endsWith(symbol.toLowerCase()))
        text = text.slice(0, -symbol.length).trim();
    if (text === "") refuse("Enter an amount.");
    if (/^[-−–]/.test(text)) refuse("The amount can't be negative.");
    if (/^[\d.,]+e[-+]?\d+$/i.test(text))
        refuse("Write the amount out in full, without an exponent.");

    const [whole, fraction] = splitAtMark(text, decimalMark);
    if (/[1-9]/.test(fraction.slice(decimals))) {
        refuse(
            decimals === 0
                ? `${symbol} comes in whole units only.`
                : `${symbol} has only ${decimals} decimal places.`,
        );
    }
    const amount = BigInt(
        whole + fraction.slice(0, decimals).padEnd(decimals, "0") || "0",
    );
    if (amount === 0n) refuse("The amount must be more than 0.");
    if (amount > MAX_UINT256) refuse("That amount is too large.");
    return amount;
}

/** Every digit of an amount, as `parseAmount` reads it back. */
export function writeAmount(
    amount: bigint | string,
    decimals: number,
    decimalMark: string = DECIMAL_MARK,
): string {
    return formatUnits(amount, decimals)
        .replace(/\.0$/, "")
        .replace(".", decimalMark);
}

export function formatAmount(
    amount: bigint | string,
    { decimals, symbol }: Unit,
): string {
    return `${writeAmount(amount, decimals)} ${symbol}`;
}

/** Six decimal places, or three significant digits of a smaller amount. Round balances down and fees up. */
export function formatBriefly(
    amount: bigint | string,
    unit: Unit,
    rounding: "down" | "up" = "down",
): string {
    const exact = BigInt(amount);
    const step =
        10n **
        BigInt(
            Math.max(0, Math.min(unit.decimals - 6, String(exact).length - 3)),
        );
    return formatAmount(
        ((rounding === "up" ? exact + step - 1n : exact) / step) * step,
        unit,
    );
}
