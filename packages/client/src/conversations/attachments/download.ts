import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { blobName } from "@ecmw/crypto/blobs";
import { MINUTE } from "@ecmw/wire";
import { getBlob } from "@ecmw/wire/blobs";

import type { Http } from "../../core/transport/index.ts";

export const DAMAGED = "This file arrived damaged. Ask for it again.";

/** Fetches one sealed part of a file, and checks it against its name. */
export async function downloadPart(
    { http, primitives }: { http: Http; primitives: Primitives },
    name: Uint8Array,
): Promise<Uint8Array> {
    const { ciphertext: blob } = await http.call(getBlob, {
        params: { name: toHex(name) },
        timeoutMs: 2 * MINUTE,
    });
    if (!equalBytes(blobName(primitives, blob), name)) throw new Error(DAMAGED);
    return blob;
}
