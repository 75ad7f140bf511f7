import type { Primitives } from "../primitives/types.ts";

import { concatBytes, equalBytes, fromHex, toHex, utf8 } from "../bytes.ts";
import { derive, digest } from "../label.ts";
import { postTag } from "./chains.ts";

const NONCE_END = 12;
const MARK_BYTES = 4;
const OWN_START = NONCE_END + MARK_BYTES;
const BOX_START = OWN_START + MARK_BYTES;
const AUTHOR_END = 32;
const TOKEN_END = AUTHOR_END + 16;
const NAME_BYTES = 6;
const NAME_END = TOKEN_END + NAME_BYTES;
const MENTION_BYTES = 2;
const MENTION_SLOTS = 20;

/** They read a post's ring tag, and nothing else of a community. */
export interface PostRingKeys {
    /** Shows the author and tests the mentions. A rotation replaces it. */
    epoch: Uint8Array;
    /** Shows only that a post is news, and whether it mentions anyone. */
    lasting: Uint8Array;
    /** Shows that this account wrote it. */
    own: Uint8Array;
}

export interface RingingPost {
    author: Uint8Array;
    /** Ring names, as is the author's own. */
    mentions: string[];
    name: string;
    token: string;
}

export interface PostRing {
    /** Null if it is of another epoch, or names an author who did not send it. */
    details: null | {
        author: string;
        mentions: (name: string) => boolean;
        name: string;
    };
    hasMentions: boolean;
    isOwn: boolean;
}

export function postRingKeys(
    primitives: Primitives,
    memberRoot: Uint8Array,
    epochKeys: { current: Uint8Array; first: Uint8Array },
): PostRingKeys {
    return {
        epoch: derive(primitives, epochKeys.current, "community ring key"),
        lasting: derive(primitives, epochKeys.first, "community news key"),
        own: derive(primitives, memberRoot, "community own post key"),
    };
}

/** Stands for a member's tag during one epoch. It takes the epoch key, so a locked app cannot tell whose it is. */
export function ringNameOf(
    primitives: Primitives,
    epochKey: Uint8Array,
    memberTag: string,
): string {
    return toHex(
        derive(primitives, epochKey, "community ring name", memberTag).subarray(
            0,
            NAME_BYTES,
        ),
    );
}

function markOf(
    primitives: Primitives,
    key: Uint8Array,
    meaning: "mentions" | "own" | "plain",
    nonce: Uint8Array,
    tag: string,
): Uint8Array {
    return derive(primitives, key, "post ring mark", meaning, nonce, tag).slice(
        0,
        MARK_BYTES,
    );
}

function mentionOf(
    primitives: Primitives,
    token: string,
    name: string,
): Uint8Array {
    return digest(primitives, "post ring mention", token, name).slice(
        0,
        MENTION_BYTES,
    );
}

/** Always 130 bytes, which look random without the keys. */
export function sealPostRing(
    primitives: Primitives,
    keys: PostRingKeys,
    { author, mentions, name, token }: RingingPost,
): Uint8Array {
    const nonce = primitives.randomBytes(NONCE_END);
    const tag = postTag(primitives, author, { token });
    const slots = new Uint8Array(MENTION_SLOTS * MENTION_BYTES);
    for (const [index, each] of mentions.slice(0, MENTION_SLOTS).entries())
        slots.set(mentionOf(primitives, token, each), index * MENTION_BYTES);
    const meaning = mentions.length > 0 ? "mentions" : "plain";
    return concatBytes(
        nonce,
        markOf(primitives, keys.lasting, meaning, nonce, tag),
        markOf(primitives, keys.own, "own", nonce, tag),
        primitives.encrypt(
            keys.epoch,
            nonce,
            concatBytes(author, fromHex(token), fromHex(name), slots),
            utf8(tag),
        ),
    );
}

function openDetails(
    primitives: Primitives,
    epochKey: Uint8Array,
    tag: string,
    ring: Uint8Array,
): PostRing["details"] {
    const opened = primitives.decrypt(
        epochKey,
        ring.subarray(0, NONCE_END),
        ring.subarray(BOX_START),
        utf8(tag),
    );
    if (!opened) return null;
    const author = opened.subarray(0, AUTHOR_END);
    const token = toHex(opened.subarray(AUTHOR_END, TOKEN_END));
    // The server made the post's tag from the key that sent it, so a blocked member cannot ring as another.
    if (postTag(primitives, author, { token }) !== tag) return null;
    const slots = Array.from({ length: MENTION_SLOTS }, (_, index) => {
        const start = NAME_END + index * MENTION_BYTES;
        return opened.subarray(start, start + MENTION_BYTES);
    });
    return {
        author: toHex(author),
        name: toHex(opened.subarray(TOKEN_END, NAME_END)),
        mentions(name) {
            const wanted = mentionOf(primitives, token, name);
            return slots.some((slot) => equalBytes(slot, wanted));
        },
    };
}

/** Null for the random bytes of a post that is no news. */
export function openPostRing(
    primitives: Primitives,
    keys: PostRingKeys,
    { ring, tag }: { ring: Uint8Array; tag: string },
): null | PostRing {
    const nonce = ring.subarray(0, NONCE_END);
    const meaning = (["plain", "mentions"] as const).find((each) =>
        equalBytes(
            ring.subarray(NONCE_END, OWN_START),
            markOf(primitives, keys.lasting, each, nonce, tag),
        ),
    );
    if (!meaning) return null;
    return {
        details: openDetails(primitives, keys.epoch, tag, ring),
        hasMentions: meaning === "mentions",
        isOwn: equalBytes(
            ring.subarray(OWN_START, BOX_START),
            markOf(primitives, keys.own, "own", nonce, tag),
        ),
    };
}
