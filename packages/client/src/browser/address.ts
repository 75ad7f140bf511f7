import { withoutInvisibles } from "@ecmw/crypto";

import { InputError } from "../core/errors.ts";

const MAX_ADDRESS_LENGTH = 8192;
const LOOPBACK = /^(localhost|.+\.localhost|127(\.\d+){3}|\[::1\])$/;
/** In "example.com:8443" the colon starts a port, not a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
const WRAPPED = /^["'<“‘](.*)["'>”’]$/s;
const NOT_AN_ADDRESS =
    "Enter a web address, such as example.com. This browser has no search engine.";

export interface AddressRules {
    /** On a test network, a site on this machine may use plain HTTP. */
    isTest: boolean;
}

/** The URL class writes every host in punycode, so a lookalike host cannot pass for the real one. */
function toUrl(text: string): undefined | URL {
    return URL.canParse(text) ? new URL(text) : undefined;
}

function isOpenable(url: URL, { isTest }: AddressRules): boolean {
    if (url.username || url.password) return false;
    if (url.protocol === "https:") return true;
    return url.protocol === "http:" && isTest && LOOPBACK.test(url.hostname);
}

/** The origin of a URL that the browser may show, or undefined for any other. */
export function openableOrigin(
    url: string,
    rules: AddressRules,
): string | undefined {
    const parsed = toUrl(url);
    return parsed && isOpenable(parsed, rules) ? parsed.origin : undefined;
}

/** Turns what a person typed, pasted or tapped into the URL to open. Plain HTTP becomes HTTPS. */
export function parseWebAddress(input: string, rules: AddressRules): string {
    if (input.length > MAX_ADDRESS_LENGTH)
        throw new InputError("That address is too long.");
    const text = withoutInvisibles(input).trim().replace(WRAPPED, "$1").trim();
    const hasScheme = SCHEME.test(text);
    const url = toUrl(hasScheme ? text : `https://${text}`);
    if (!url || /^[^/]*\s/.test(text)) throw new InputError(NOT_AN_ADDRESS);

    if (url.protocol !== "https:" && url.protocol !== "http:")
        throw new InputError("Only https:// addresses open here.");
    if (url.username || url.password)
        throw new InputError(
            `The part before the @ hides where this address leads: ${url.host}.`,
        );

    const isLoopback = LOOPBACK.test(url.hostname);
    // A bare number parses as an IP address, and a bare word as a host on the local network.
    if (
        !isLoopback &&
        (!/[.:]/.test(url.hostname) || /^\d+(\.\d+){0,2}$/.test(text))
    )
        throw new InputError(NOT_AN_ADDRESS);

    if (!isLoopback || !rules.isTest) url.protocol = "https:";
    else if (!hasScheme) url.protocol = "http:";
    return url.href;
}
