import {
    getBytes,
    hashMessage,
    hexlify,
    isHexString,
    toUtf8Bytes,
    toUtf8String,
} from "ethers";

import { invalidParams } from "../providerError.ts";
import { type DecodeContext, revealHidden, type Summary } from "./summary.ts";

const MAX_SIGNED_BYTES = 32 * 1024;

/** EIP-4361's first line. Found anywhere and in any case, because some servers check it loosely. */
const SIGN_IN =
    /wants you to sign in with your Ethereum account:?\s*(0x[\da-f]{40})?/i;

export interface Signable {
    digest: string;
    summary: Summary;
}

function toBytes(data: string): Uint8Array {
    if (isHexString(data, true)) return getBytes(data);
    try {
        return toUtf8Bytes(data);
    } catch {
        throw invalidParams("The message is not valid Unicode.");
    }
}

function toText(bytes: Uint8Array): string | undefined {
    try {
        return toUtf8String(bytes);
    } catch {
        return undefined;
    }
}

function namesOrigin(claimed: string, origin: string): boolean {
    const { host, port, protocol } = new URL(origin);
    const authority = claimed.toLowerCase().replace(`${protocol}//`, "");
    const defaultPort = protocol === "https:" ? 443 : 80;
    return (
        authority === host || (!port && authority === `${host}:${defaultPort}`)
    );
}

function describeText(text: string, context: DecodeContext): Summary {
    const message = { label: "Message", value: revealHidden(text) };
    const signIn = SIGN_IN.exec(text);
    if (!signIn)
        return { title: "Sign message", rows: [message], warnings: [] };

    const site = text.slice(0, signIn.index).trim();
    const [, account] = signIn;
    const shownSite = revealHidden(site);
    // A second request further down could be the one that a loose server reads.
    const isRepeated = SIGN_IN.test(text.slice(signIn.index + 1));
    const isForeign = !namesOrigin(site, context.origin);
    const warnings: string[] = [];
    if (isForeign)
        warnings.push(
            `This signs you in to ${shownSite}, but ${new URL(context.origin).host} is asking. It could use your signature to act as you there.`,
        );
    if (isRepeated)
        warnings.push("This message holds a second sign-in. Read all of it.");
    if (account && account.toLowerCase() !== context.address)
        warnings.push("This sign-in names an account that is not yours.");
    return {
        title: "Sign in",
        rows: [
            { label: "Sign in to", value: shownSite, alarming: isForeign },
            message,
        ],
        warnings: warnings.map((message) => ({ message, alarming: true })),
    };
}

/** `personal_sign` (EIP-191). Hex is read as bytes, and anything else as text. */
export function decodeMessage(data: string, context: DecodeContext): Signable {
    const bytes = toBytes(data);
    if (bytes.length > MAX_SIGNED_BYTES)
        throw invalidParams("The message is too long to review.");
    const text = toText(bytes);
    return {
        digest: hashMessage(bytes),
        summary:
            text === undefined
                ? {
                      title: "Sign message",
                      rows: [
                          { label: "Data", value: hexlify(bytes), mono: true },
                      ],
                      warnings: [
                          {
                              message:
                                  "This is not readable text. It could stand for an order or a transfer, so sign it only if you trust the site.",
                          },
                      ],
                  }
                : describeText(text, context),
    };
}
