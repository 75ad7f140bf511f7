import { secp256k1 } from "@noble/curves/secp256k1.js";

import { fromHex, toHex } from "../bytes.ts";
import { withoutInvisibles } from "../invisible.ts";

class ChatKeyError extends Error {
    override readonly name = "ChatKeyError";

    constructor() {
        super("Invalid chat key.");
    }
}

export function formatChatKey(publicKey: Uint8Array): string {
    return `0x${toHex(publicKey)}`;
}

export function chatKeyBytes(chatKey: string): Uint8Array {
    return fromHex(chatKey.slice(2));
}

/** Returns the key in lower case. Mail and chat apps wrap a key this long, so white space may be anywhere. */
export function parseChatKey(text: string): string {
    const key = withoutInvisibles(text).replace(/\s/g, "").toLowerCase();
    if (
        !/^0x04[0-9a-f]{128}$/.test(key) ||
        !secp256k1.utils.isValidPublicKey(chatKeyBytes(key), false)
    ) {
        throw new ChatKeyError();
    }
    return key;
}
