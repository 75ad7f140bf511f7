import type { Primitives } from "../primitives/types.ts";

import { openBox, sealBox } from "../box.ts";
import { toHex } from "../bytes.ts";
import { derive, hkdf, labelled } from "../label.ts";
import { pad, unpad } from "../padding.ts";

/** What protects the copy of the history that follows a pairing. */
export interface CopyKeys {
    /** Its name on the server. */
    channel: string;
    open: (part: string, box: Uint8Array) => null | Uint8Array;
    /** Shows that a device which holds the secret says this. */
    prove: (event: string, deviceId: string) => Uint8Array;
    /** Each part is bound to its name, so neither device takes its own for the other's. */
    seal: (part: string, plaintext: Uint8Array) => Uint8Array;
}

/** The secret of a copy between two listed devices. The salt is mailed to every own device, but only these two can use it. */
export function agreeCopySecret(
    primitives: Primitives,
    exchangeSecret: Uint8Array,
    peerExchangeKey: Uint8Array,
    salt: Uint8Array,
): Uint8Array {
    const shared = primitives.x25519(exchangeSecret, peerExchangeKey);
    return hkdf(primitives, salt, shared, labelled("copy secret"))();
}

export function copyKeys(primitives: Primitives, secret: Uint8Array): CopyKeys {
    const key = derive(primitives, secret, "copy key");
    return {
        channel: toHex(derive(primitives, secret, "copy channel").slice(0, 16)),
        open(part, box) {
            const padded = openBox(
                primitives,
                key,
                box,
                labelled("copy part", part),
            );
            return padded && unpad(padded);
        },
        prove: (event, deviceId) =>
            derive(primitives, secret, "copy notice", event, deviceId),
        seal: (part, plaintext) =>
            sealBox(
                primitives,
                key,
                pad(plaintext),
                labelled("copy part", part),
            ),
    };
}
