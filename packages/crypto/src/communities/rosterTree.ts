import type { Primitives } from "../primitives/types.ts";

import { concatBytes, equalBytes, readUint32 } from "../bytes.ts";

const HASH_BYTES = 32;
// RFC 6962's prefixes, so that an inner node can never pass for a member's key.
const LEAF = Uint8Array.of(0);
const NODE = Uint8Array.of(1);
const NO_SIBLING = new Uint8Array(HASH_BYTES);
const HASHES_PER_STEP = 512;

const leafHash = (primitives: Primitives, key: Uint8Array): Uint8Array =>
    primitives.sha256(concatBytes(LEAF, key));

const nodeHash = (
    primitives: Primitives,
    left: Uint8Array,
    right: Uint8Array,
): Uint8Array => primitives.sha256(concatBytes(NODE, left, right));

/** A Merkle tree over members' keys: one member can be checked against the owner's signature without the rest. */
export class RosterTree {
    readonly #levels: Uint8Array[][];

    private constructor(levels: Uint8Array[][]) {
        this.#levels = levels;
    }

    /** `yieldToUi` is awaited every few hundred hashes, so that a large roster does not hold the thread. */
    static async build(
        primitives: Primitives,
        keys: Uint8Array[],
        yieldToUi: () => Promise<void>,
    ): Promise<RosterTree> {
        const levels: Uint8Array[][] = [];
        let below = keys;
        do {
            const stride = levels.length === 0 ? 1 : 2;
            const level: Uint8Array[] = [];
            for (let index = 0; index < below.length; index += stride) {
                const left = below[index] ?? NO_SIBLING;
                level.push(
                    stride === 1
                        ? leafHash(primitives, left)
                        : nodeHash(
                              primitives,
                              left,
                              below[index + 1] ?? NO_SIBLING,
                          ),
                );
                if (level.length % HASHES_PER_STEP === 0) await yieldToUi();
            }
            levels.push(level);
            below = level;
        } while (below.length > 1);
        return new RosterTree(levels);
    }

    get root(): Uint8Array {
        return this.#levels.at(-1)?.[0] ?? NO_SIBLING;
    }

    pathOf(index: number): Uint8Array {
        return concatBytes(
            ...this.#levels
                .slice(0, -1)
                .map(
                    (level, height) =>
                        level[(index >> height) ^ 1] ?? NO_SIBLING,
                ),
        );
    }
}

export function isInRoster(
    primitives: Primitives,
    root: Uint8Array,
    key: Uint8Array,
    { index, path }: { index: number; path: Uint8Array },
): boolean {
    let hash = leafHash(primitives, key);
    for (let height = 0; height * HASH_BYTES < path.length; height += 1) {
        const sibling = path.subarray(
            height * HASH_BYTES,
            (height + 1) * HASH_BYTES,
        );
        hash =
            (index >> height) & 1
                ? nodeHash(primitives, sibling, hash)
                : nodeHash(primitives, hash, sibling);
    }
    return equalBytes(hash, root);
}

/** Adds a key to a roster's checksum, or takes it out again. It detects accidental differences, and is no defence against a hostile server. */
export function toggleInChecksum(sum: number, key: Uint8Array): number {
    return sum ^ (readUint32(key, 0) >>> 1);
}
