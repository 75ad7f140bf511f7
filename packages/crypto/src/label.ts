import type { Primitives } from "./primitives/types.ts";

import { concatBytes, uint32, utf8 } from "./bytes.ts";

export type LabelPart = string | Uint8Array;

/** A context label and its parts, each behind its length, so that no two inputs give the same bytes. */
export function labelled(label: string, ...parts: LabelPart[]): Uint8Array {
    const pieces: Uint8Array[] = [];
    for (const part of [`ecmw/1/${label}`, ...parts]) {
        const bytes = typeof part === "string" ? utf8(part) : part;
        pieces.push(uint32(bytes.length), bytes);
    }
    return concatBytes(...pieces);
}

export function digest(
    primitives: Primitives,
    label: string,
    ...parts: LabelPart[]
): Uint8Array {
    return primitives.sha256(labelled(label, ...parts));
}

/** A 32-byte key from a uniformly random one. */
export function derive(
    primitives: Primitives,
    key: Uint8Array,
    label: string,
    ...parts: LabelPart[]
): Uint8Array {
    return primitives.hmacSha256(key, labelled(label, ...parts));
}

/** HKDF-SHA-256 (RFC 5869), for inputs such as Diffie-Hellman outputs. Each call of the result returns the next 32 bytes. */
export function hkdf(
    primitives: Primitives,
    salt: Uint8Array,
    input: Uint8Array,
    info: Uint8Array,
): () => Uint8Array {
    const extracted = primitives.hmacSha256(salt, input);
    let block: Uint8Array = new Uint8Array();
    let counter = 0;
    return () => {
        counter += 1;
        block = primitives.hmacSha256(
            extracted,
            concatBytes(block, info, Uint8Array.of(counter)),
        );
        return block;
    };
}
