import { derive, fromHex, openBox, pad, sealBox, unpad } from "@ecmw/crypto";
import { decode, encode } from "@ecmw/wire";
import { type OrderProgress, orderProgressSchema } from "@ecmw/wire/chain";

import { primitives } from "../../primitives.ts";

// A transaction's hash names a wallet on the public chain. So a settled order is kept
// under a hash of its id and sealed with that id, which from then on only the app has.

export function hashOfId(id: string): Uint8Array {
    return derive(primitives, fromHex(id), "order name");
}

function keyOf(id: string): Uint8Array {
    return derive(primitives, fromHex(id), "order outcome");
}

export function sealOutcome(id: string, progress: OrderProgress): Uint8Array {
    return sealBox(primitives, keyOf(id), pad(encode(progress)), hashOfId(id));
}

export function openOutcome(
    id: string,
    sealed: Uint8Array,
): null | OrderProgress {
    const padded = openBox(primitives, keyOf(id), sealed, hashOfId(id));
    const bytes = padded && unpad(padded);
    return bytes && decode(orderProgressSchema, bytes);
}
