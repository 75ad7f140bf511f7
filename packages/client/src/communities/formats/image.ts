import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import { openAs, sealAs } from "@ecmw/crypto/communities";
import { bytesOf } from "@ecmw/wire";
import { hashSchema, MAX_IMAGE_BYTES } from "@ecmw/wire/communities";

import { InputError } from "../../core/errors.ts";

export const imageRefSchema = z.object({ hash: hashSchema, key: bytesOf(32) });
export type ImageRef = z.infer<typeof imageRefSchema>;

/** The image has its own key, so that a rotation need not encrypt it again. */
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
