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
        act?: Uint8Array | undefined;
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
        ...(post.act ? [post.act] : []),
    );
}

/** Whoever can read a post can work out its token, since the message's random id stays inside the ciphertext. */
export function deleteToken(
    primitives: Primitives,
    community: string,
    id: string,
): string {
    return toHex(
        digest(primitives, "community delete token", community, id).subarray(
            0,
            16,
        ),
    );
}

/**
 * How the server names a post. It works the tag out from the key that sent the post, and then forgets both key and token.
 * So the tag hides the author, and yet a request to delete it must name them truly.
 */
export function postTag(
    primitives: Primitives,
    author: Uint8Array,
    { isControl = false, token }: { isControl?: boolean; token: string },
): string {
    const label = isControl ? "community control tag" : "community message tag";
    return toHex(digest(primitives, label, author, token).subarray(0, 16));
}

/** The tag of a post that 0.1.0 sent. */
export function releasedPostTag(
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
