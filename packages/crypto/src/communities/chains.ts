import type { Primitives } from "../primitives/types.ts";

import { toHex } from "../bytes.ts";
import { digest } from "../label.ts";

/** The hash covers the signature too, so a valid signature on the newest record authenticates every record before it. */
export function recordHash(
    primitives: Primitives,
    { body, signature }: { body: Uint8Array; signature: Uint8Array },
): Uint8Array {
    return digest(primitives, "community record hash", body, signature);
}

/** The same before and after a post is erased. */
export function postHash(
    primitives: Primitives,
    post: {
        channel: string;
        ciphertext: Uint8Array;
        erased: null | Uint8Array;
        previous: Uint8Array;
        tag: string;
    },
): Uint8Array {
    return digest(
        primitives,
        "community post hash",
        post.previous,
        post.tag,
        post.channel,
        post.erased ?? primitives.sha256(post.ciphertext),
    );
}

/** How the server names a post. The id is random and stays inside the ciphertext, so the tag hides the author. */
export function postTag(
    primitives: Primitives,
    community: string,
    authorChatKey: string,
    id: string,
): string {
    return toHex(
        digest(
            primitives,
            "community post tag",
            community,
            authorChatKey,
            id,
        ).subarray(0, 16),
    );
}
