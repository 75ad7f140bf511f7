import type { Primitives } from "../primitives/types.ts";

import { concatBytes, equalBytes } from "../bytes.ts";
import { derive } from "../label.ts";

export const RING_KEY_BYTES = 16;
const RANDOM_BYTES = 11;
const TAG_BYTES = 5;

const REASONS = ["message", "invite"] as const;
export type RingReason = (typeof REASONS)[number];

export interface RingTag {
    key: Uint8Array;
    reason: RingReason;
}

/** What an account gives one contact, to ring any of its devices with. It belongs to no session. */
export function ringKeyFor(
    primitives: Primitives,
    accountSecret: Uint8Array,
    contact: string,
): Uint8Array {
    return derive(primitives, accountSecret, "ring key", contact).slice(
        0,
        RING_KEY_BYTES,
    );
}

function tagIn(tags: Uint8Array, reason: RingReason): Uint8Array {
    const start = REASONS.indexOf(reason) * TAG_BYTES;
    return tags.subarray(start, start + TAG_BYTES);
}

/** An envelope's salt that ends in its own tag. Without the ring key it is as random as any other. */
export function ringingSalt(
    primitives: Primitives,
    { key, reason }: RingTag,
): Uint8Array {
    const random = primitives.randomBytes(RANDOM_BYTES);
    return concatBytes(
        random,
        tagIn(primitives.hmacSha256(key, random), reason),
    );
}

/** Null unless the envelope was tagged with this ring key. */
export function ringReasonOf(
    primitives: Primitives,
    ringKey: Uint8Array,
    fromKey: Uint8Array,
): null | RingReason {
    const tags = primitives.hmacSha256(
        ringKey,
        fromKey.subarray(0, RANDOM_BYTES),
    );
    const tag = fromKey.subarray(RANDOM_BYTES, RANDOM_BYTES + TAG_BYTES);
    return REASONS.find((each) => equalBytes(tag, tagIn(tags, each))) ?? null;
}
