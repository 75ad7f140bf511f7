import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { openAs, sealAs } from "@ecmw/crypto/communities";
import { MINUTE } from "@ecmw/wire";
import { MAX_IMAGE_BYTES, readImage } from "@ecmw/wire/communities";

import type { Account } from "../account.ts";
import type { Community } from "./community.ts";
import type { ImageRef } from "./formats.ts";

import { InputError } from "../core/errors.ts";
import { images } from "./records.ts";
import { ignoreFinal } from "./troubles.ts";

/** Under a key of its own, so that a new epoch need not encrypt it again. */
export function sealImage(
    primitives: Primitives,
    image: Uint8Array,
): ImageRef & { sealed: Uint8Array } {
    if (image.length > MAX_IMAGE_BYTES)
        throw new InputError(
            `An image can have ${MAX_IMAGE_BYTES / 1024} kB at most. Choose a smaller one.`,
        );
    const key = primitives.randomBytes(32);
    const sealed = sealAs(primitives, key, "image", [], image);
    return { hash: primitives.sha256(sealed), key, sealed };
}

export function openImage(
    primitives: Primitives,
    { key }: ImageRef,
    sealed: Uint8Array | undefined,
): null | Uint8Array {
    return sealed ? openAs(primitives, key, "image", [], sealed) : null;
}

/** Every member has the key, so only the hash that the owner signed shows whose image it is. */
function ifSigned(
    primitives: Primitives,
    ref: ImageRef | null,
    sealed: Uint8Array | undefined,
): Uint8Array | undefined {
    const isSigned =
        ref && sealed && equalBytes(primitives.sha256(sealed), ref.hash);
    return isSigned ? sealed : undefined;
}

export async function downloadImage(
    { http, primitives }: Account,
    id: string,
    ref: ImageRef,
): Promise<Uint8Array | undefined> {
    const reply = await http
        .call(readImage, {
            params: { id, hash: toHex(ref.hash) },
            timeoutMs: MINUTE,
        })
        .catch(ignoreFinal);
    return ifSigned(primitives, ref, reply?.image);
}

export async function heldImage(
    { account, id, primitives }: Community,
    ref: ImageRef | null,
): Promise<Uint8Array | undefined> {
    return ifSigned(
        primitives,
        ref,
        (await account.db.get(images, id))?.sealed,
    );
}

export async function imageOf(
    community: Community,
): Promise<null | Uint8Array> {
    const { account, charter, id, primitives } = community;
    const ref = charter?.image;
    if (!ref) return null;
    const held = await heldImage(community, ref);
    const sealed = held ?? (await downloadImage(account, id, ref));
    if (sealed && !held)
        await community.transact((tx) =>
            tx.put(images, { community: id, sealed }),
        );
    return openImage(primitives, ref, sealed);
}
