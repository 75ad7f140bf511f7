import {
    getBytes,
    hashMessage,
    hexlify,
    isHexString,
    toUtf8Bytes,
    toUtf8String,
    Utf8ErrorFuncs,
} from "ethers";

import type { Beneficiary, Grantee } from "../../wallet/index.ts";

import { invalidParams } from "../providerError.ts";
import { readSignIn } from "./signIn.ts";
import { type DecodeContext, revealHidden, type Summary } from "./summary.ts";

const MAX_SIGNED_BYTES = 32 * 1024;
const NOT_TEXT_WARNING = {
    message:
        "This is not readable text. It could stand for an order or a transfer, so sign it only if you trust the site.",
};

export interface Signable {
    digest: string;
    summary: Summary;
    /** Whom a permit lets take which token. */
    grantees?: Grantee[] | undefined;
    /** Why it must not be signed. */
    refusal?: string | undefined;
    beneficiary?: Beneficiary;
}

/** Hex is read as bytes, and anything else as text. */
export function messageBytes(data: string): Uint8Array {
    if (isHexString(data, true)) return getBytes(data);
    try {
        return toUtf8Bytes(data);
    } catch {
        throw invalidParams("The message is not valid Unicode.");
    }
}

/** `personal_sign` (EIP-191). */
export function decodeMessage(data: string, context: DecodeContext): Signable {
    const bytes = messageBytes(data);
    if (bytes.length > MAX_SIGNED_BYTES)
        throw invalidParams("The message is too long to review.");
    // One stray byte must not turn a sign-in into data that nobody checks.
    const text = toUtf8String(bytes, Utf8ErrorFuncs.ignore);
    const isText = hexlify(toUtf8Bytes(text)) === hexlify(bytes);
    const signIn = readSignIn(text, context);
    return {
        digest: hashMessage(bytes),
        refusal: signIn?.refusal,
        summary: {
            title: signIn ? "Sign in" : "Sign message",
            rows: [
                ...(signIn?.rows ?? []),
                isText
                    ? { label: "Message", value: revealHidden(text) }
                    : { label: "Data", value: hexlify(bytes), mono: true },
            ],
            warnings: [
                ...(signIn?.warnings ?? []),
                ...(isText ? [] : [NOT_TEXT_WARNING]),
            ],
        },
    };
}
