import { withoutInvisibles } from "@ecmw/crypto";

import { type DecodeContext, revealHidden, type Summary } from "./summary.ts";

/** The start of ERC-4361's first line, with anything but letters between its letters. Some servers check it loosely. */
const HEADER = new RegExp(
    "wantsyoutosigninwithyour".split("").join("[^a-z]*"),
    "g",
);
/** With these a server can check a sign-in without reading its header. */
const FIELDS = [/^[ \t]*uri:/m, /^[ \t]*nonce:/m, /^[ \t]*issued ?at:/m];
const URI = /^[ \t]*uri:[ \t]*(https?:\/\/[^\s/?#]*)/m;
const LEADING_HOST = /^\s*(\S+\.\S+)/;
const ADDRESS = /0x[\da-f]{40}/;
const LONGEST_SHOWN_SITE = 100;

/** ERC-4361's "ABNF Message Format", without the grammar of each value. */
const WELL_FORMED =
    /^\S+ wants you to sign in with your Ethereum account:\n0x[\dA-Fa-f]{40}\n\n(.*\n)?\n?URI: \S+\nVersion: 1\nChain ID: \d+\nNonce: \S{8,}\nIssued At: \S+(\nExpiration Time: \S+)?(\nNot Before: \S+)?(\nRequest ID: \S*)?(\nResources:(\n- \S+)*)?$/;

export interface SignIn extends Pick<Summary, "rows" | "warnings"> {
    /** Why it must not be signed. */
    refusal: string | undefined;
}

function namesOrigin(claimed: string, origin: string): boolean {
    const { host, port, protocol } = new URL(origin);
    const authority = claimed.replace(`${protocol}//`, "");
    const defaultPort = protocol === "https:" ? 443 : 80;
    return (
        authority === host || (!port && authority === `${host}:${defaultPort}`)
    );
}

function showSite(site: string): string {
    if (!site) return "a site that it does not name";
    const shown = revealHidden(site.slice(0, LONGEST_SHOWN_SITE));
    return site.length > LONGEST_SHOWN_SITE ? `${shown}…` : shown;
}

/** Reads anything that a server could take for a sign-in (ERC-4361), well formed or not. */
export function readSignIn(
    text: string,
    context: DecodeContext,
): SignIn | undefined {
    const plain = withoutInvisibles(text).normalize("NFKD").toLowerCase();
    const [header, secondHeader] = plain.matchAll(HEADER);
    const uri = URI.exec(plain)?.[1];
    const hasFields = FIELDS.every((field) => field.test(plain));
    const site = header
        ? plain.slice(0, header.index).trim()
        : hasFields
          ? (LEADING_HOST.exec(plain)?.[1] ?? uri)
          : undefined;
    if (site === undefined) return undefined;

    const { host } = new URL(context.origin);
    const isForeign = !namesOrigin(site, context.origin);
    const isWellFormed = WELL_FORMED.test(text);
    // The standard lets the URI differ, but in a malformed message it may be all that a server checks.
    const foreignUri = uri && !namesOrigin(uri, context.origin) && uri;
    const elsewhere = isForeign ? site : !isWellFormed && foreignUri;
    const account = ADDRESS.exec(plain.slice(header?.index))?.[0];

    const signIn: SignIn = {
        rows: [
            { label: "Sign in to", value: showSite(site), alarming: isForeign },
        ],
        warnings: [],
        refusal: undefined,
    };
    const warn = (message: string, alarming: boolean): void =>
        void signIn.warnings.push({ message, alarming });
    if (typeof elsewhere === "string")
        signIn.refusal = `Refused: this signs you in to ${showSite(elsewhere)}, but ${host} is asking. It could use your signature to act as you there.`;
    else if (secondHeader)
        signIn.refusal = "Refused: this message holds a second sign-in.";
    else if (foreignUri)
        warn(`This sign-in also names ${showSite(foreignUri)}.`, true);
    else if (!isWellFormed)
        warn("This sign-in is not in the standard form.", false);
    if (account && account !== context.address)
        warn("This sign-in names an account that is not yours.", true);
    return signIn;
}
