import type { Card } from "@ecmw/wire/chain";

import { withoutInvisibles } from "@ecmw/crypto";

import { withAsciiDigits } from "../../core/digits.ts";
import { WalletError } from "../shared/errors.ts";

function refuse(message: string): never {
    throw new WalletError("card", message);
}

function plain(typed: string): string {
    return withoutInvisibles(withAsciiDigits(typed)).trim();
}

function passesLuhn(digits: string): boolean {
    const sum = Array.from(digits, Number)
        .reverse()
        .reduce(
            (total, digit, place) =>
                total +
                (place % 2 === 0 ? digit : 2 * digit - (digit > 4 ? 9 : 0)),
            0,
        );
    return sum % 10 === 0;
}

export function parseCardNumber(typed: string): string {
    const digits = plain(typed).replace(/[\s-]/g, "");
    if (!/^\d{12,19}$/.test(digits))
        refuse("A card number has 12 to 19 digits.");
    if (!passesLuhn(digits)) refuse("That card number has a typo.");
    return digits;
}

/** Takes 04/29, 4/2029, 04-29 and 0429. */
export function parseCardExpiry(
    typed: string,
    now: number,
): Pick<Card, "expiryMonth" | "expiryYear"> {
    const [, month, year] =
        /^(0?[1-9]|1[0-2])\s*[/.-]?\s*(?:20)?(\d\d)$/.exec(plain(typed)) ?? [];
    if (month === undefined) refuse("Write the expiry as MM/YY.");
    const [expiryMonth, expiryYear] = [Number(month), 2000 + Number(year)];
    if (new Date(expiryYear, expiryMonth).getTime() <= now)
        refuse("That card has expired.");
    return { expiryMonth, expiryYear };
}

export function parseSecurityCode(typed: string): string {
    const code = plain(typed);
    if (!/^\d{3,4}$/.test(code)) refuse("The security code has 3 or 4 digits.");
    return code;
}
