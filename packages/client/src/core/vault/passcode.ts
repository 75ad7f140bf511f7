import { withAsciiDigits } from "../digits.ts";
import { InputError } from "../errors.ts";

const PASSCODE_DIGITS = 6;

export function parsePasscode(text: string): string {
    const digits = withAsciiDigits(text).replace(/\s/g, "");
    if (digits.length !== PASSCODE_DIGITS || /\D/.test(digits))
        throw new InputError(`A passcode has ${PASSCODE_DIGITS} digits.`);
    return digits;
}
