import type { Primitives } from "../primitives/types.ts";

import { concatBytes, uint32 } from "../bytes.ts";
import { derive, digest, labelled } from "../label.ts";
import { pad, unpad } from "../padding.ts";

const BLOB_FORMAT = 1;
const SMALLEST_BLOB = 32 * 1024;
const CONTEXT = labelled("file part");

/** A key serves one file, so the part's number is a safe nonce, and a retry makes the same bytes. */
function nonceFor(index: number): Uint8Array {
    return concatBytes(new Uint8Array(8), uint32(index));
}

export function sealFilePart(
    primitives: Primitives,
    key: Uint8Array,
    index: number,
    part: Uint8Array,
): Uint8Array {
    const padded = pad(part, SMALLEST_BLOB);
    return concatBytes(
        Uint8Array.of(BLOB_FORMAT),
        primitives.encrypt(key, nonceFor(index), padded, CONTEXT),
    );
}

export function openFilePart(
    primitives: Primitives,
    key: Uint8Array,
    index: number,
    blob: Uint8Array,
): null | Uint8Array {
    if (blob[0] !== BLOB_FORMAT) return null;
    const sealed = blob.subarray(1);
    const padded = primitives.decrypt(key, nonceFor(index), sealed, CONTEXT);
    return padded && unpad(padded);
}

/** Looks random to anyone without the blob, and pins its bytes for anyone who holds the key. */
export function blobName(primitives: Primitives, blob: Uint8Array): Uint8Array {
    return digest(primitives, "blob name", primitives.sha256(blob));
}

/** Every device of the uploader derives it. It differs for each blob, so it ties none to another. */
export function blobDeleteToken(
    primitives: Primitives,
    accountSecret: Uint8Array,
    name: Uint8Array,
): Uint8Array {
    return derive(primitives, accountSecret, "blob delete token", name);
}

export function blobDeleteHash(
    primitives: Primitives,
    token: Uint8Array,
): Uint8Array {
    return digest(primitives, "blob delete hash", token);
}
