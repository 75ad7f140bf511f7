import type { Primitives } from "./primitives/types.ts";

import { digest } from "./label.ts";

/** How the server names an identity. */
export function accountHash(
    primitives: Primitives,
    chatKey: Uint8Array,
): Uint8Array {
    return digest(primitives, "account", chatKey);
}

/** How the server names a device: the `toHash` of a send. */
export function mailboxHash(
    primitives: Primitives,
    account: Uint8Array,
    deviceId: string,
): Uint8Array {
    return digest(primitives, "mailbox", account, deviceId);
}

export function passHash(primitives: Primitives, pass: Uint8Array): Uint8Array {
    return digest(primitives, "contact pass", pass);
}
