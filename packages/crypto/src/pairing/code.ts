import { base32crockford } from "@scure/base";

import type { Primitives } from "../primitives/types.ts";

import { concatBytes, equalBytes, orNull, toHex } from "../bytes.ts";
import { digest } from "../label.ts";

const PREFIX = "ECMWPAIR";
const FORMAT = 1;
export const CODE_PART_BYTES = 16;
const CHECK_BYTES = 2;

/** What the old device shows. It goes from screen to camera, never through the server. */
export interface PairingCode {
    /** Binds the old device to its key before it sees the new device's. */
    commitment: Uint8Array;
    secret: Uint8Array;
}

class PairingCodeError extends Error {
    override readonly name = "PairingCodeError";
}

function checkOf(primitives: Primitives, body: Uint8Array): Uint8Array {
    return digest(primitives, "pairing check", body).subarray(0, CHECK_BYTES);
}

/** Capitals, digits and hyphens, which make the smallest QR code and can be typed. */
export function formatPairingCode(
    primitives: Primitives,
    { commitment, secret }: PairingCode,
): string {
    const body = concatBytes(Uint8Array.of(FORMAT), secret, commitment);
    const text = base32crockford.encode(
        concatBytes(body, checkOf(primitives, body)),
    );
    return PREFIX + text.replace(/.{8}/g, "-$&");
}

/** Reads a code in any case, with any spacing, dashes or quotes, and with O for 0 or l for 1. */
export function parsePairingCode(
    primitives: Primitives,
    text: string,
): PairingCode {
    const compact = text
        .slice(0, 1000)
        .normalize("NFKC")
        .toUpperCase()
        .replace(/[^A-Z\d]/g, "");
    if (!compact.startsWith(PREFIX))
        throw new PairingCodeError(
            `That is not a pairing code. A pairing code starts with ${PREFIX}.`,
        );
    const bytes =
        orNull(() => base32crockford.decode(compact.slice(PREFIX.length))) ??
        new Uint8Array();
    const body = bytes.subarray(0, -CHECK_BYTES);
    const intact = equalBytes(
        checkOf(primitives, body),
        bytes.subarray(-CHECK_BYTES),
    );
    if (intact && body[0] !== FORMAT)
        throw new PairingCodeError(
            "This code is from a newer version of the app. Update this one.",
        );
    if (!intact || body.length !== 1 + 2 * CODE_PART_BYTES)
        throw new PairingCodeError(
            "This pairing code is incomplete or mistyped. Copy or scan it again.",
        );
    return {
        secret: body.slice(1, 1 + CODE_PART_BYTES),
        commitment: body.slice(1 + CODE_PART_BYTES),
    };
}

/** The name under which the server lets the two devices meet. */
export function channelOf(primitives: Primitives, code: PairingCode): string {
    return toHex(
        digest(primitives, "pairing channel", code.secret).subarray(0, 16),
    );
}
