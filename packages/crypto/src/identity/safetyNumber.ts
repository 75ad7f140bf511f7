import type { Primitives } from "../primitives/types.ts";

import { digest } from "../label.ts";

/** 30 digits, from five bytes for each group of five. */
function fingerprint(primitives: Primitives, chatKey: Uint8Array): string {
    const hash = digest(primitives, "safety number", chatKey);
    return Array.from({ length: 6 }, (_, group) => {
        const value = hash
            .subarray(group * 5, group * 5 + 5)
            .reduce((sum, byte) => sum * 256 + byte, 0);
        return String(value % 100_000).padStart(5, "0");
    }).join(" ");
}

/** Twelve groups of five digits, the same on both people's screens. */
export function safetyNumber(
    primitives: Primitives,
    one: Uint8Array,
    other: Uint8Array,
): string {
    return [fingerprint(primitives, one), fingerprint(primitives, other)]
        .sort()
        .join(" ");
}
