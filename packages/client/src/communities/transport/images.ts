import { equalBytes, type Primitives, toHex } from "@ecmw/crypto";
import { MINUTE } from "@ecmw/wire";
import { readImage } from "@ecmw/wire/communities";

import type { Database } from "../../core/database/index.ts";
import type { AnonymousSocket } from "../../core/transport/index.ts";
import type { CommunityScope } from "../formats/sealing.ts";
import type { CommunityStore } from "../state/store.ts";

import { type ImageRef, openImage } from "../formats/image.ts";
import { images } from "../state/records.ts";
import { ignoreRejection } from "./refusals.ts";

interface Deps {
    db: Database;
    anonymous: AnonymousSocket;
    primitives: Primitives;
    store: CommunityStore;
}

/** Every member has the image's key, so only the hash that the owner signed shows that it is the owner's image. */
function ifHashMatches(
    primitives: Primitives,
    ref: ImageRef | null,
    sealed: Uint8Array | undefined,
): Uint8Array | undefined {
    const matches =
        ref && sealed && equalBytes(primitives.sha256(sealed), ref.hash);
    return matches ? sealed : undefined;
}

/** Returns the sealed image, or undefined if the server has none with that hash. */
export async function downloadImage(
    anonymous: AnonymousSocket,
    { id, primitives }: CommunityScope,
    ref: ImageRef,
): Promise<Uint8Array | undefined> {
    const reply = await anonymous
        .call(readImage, {
            params: { id, hash: toHex(ref.hash) },
            timeoutMs: MINUTE,
        })
        .catch(ignoreRejection);
    return ifHashMatches(primitives, ref, reply?.image);
}

/** This device's copy of a community's image, which is downloaded when first shown. */
export class ImageCache {
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    /** Returns the decrypted image. */
    async read(): Promise<null | Uint8Array> {
        const { anonymous, primitives, store } = this.#deps;
        const ref = store.state?.image;
        if (!ref) return null;
        const stored = await this.stored(ref);
        const sealed =
            stored ??
            (await downloadImage(anonymous, { id: store.id, primitives }, ref));
        if (sealed && !stored) await this.save(sealed);
        return openImage(primitives, ref, sealed);
    }

    save(sealed: Uint8Array): Promise<void> {
        const { store } = this.#deps;
        return store.transact((tx) =>
            tx.put(images, { community: store.id, sealed }),
        );
    }

    /** Returns the sealed image, if this device has that one. */
    async stored(ref: ImageRef | null): Promise<Uint8Array | undefined> {
        const { db, primitives, store } = this.#deps;
        const record = await db.get(images, store.id);
        return ifHashMatches(primitives, ref, record?.sealed);
    }
}
