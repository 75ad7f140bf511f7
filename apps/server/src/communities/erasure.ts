import type { Erasure } from "@ecmw/wire/communities";

import { postTag } from "@ecmw/crypto/communities";

import type { Db } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { seqsOf } from "./readPosts.ts";

/** A token names a post only together with its author's key. */
export function tagsOf(
    { tags, tokens }: Erasure,
    author: Uint8Array,
    { byOwner }: { byOwner: boolean },
): string[] {
    return [
        ...tokens.map((token) => postTag(primitives, author, { token })),
        ...(byOwner ? tags : []),
    ];
}

/** Drops the ciphertext of these posts. Their rows stay, to keep the chain whole and a repeat out. */
export async function blankPosts(
    tx: Db,
    community: string,
    by: "channel" | "tag",
    values: string[],
): Promise<void> {
    await tx
        .updateTable("community_posts")
        .set({ ciphertext: null, expires_hour: null, ring: null })
        .where("community", "=", community)
        .where("seq", "in", seqsOf(tx, community, by, values))
        .where("act", "is", null)
        .where("ciphertext", "is not", null)
        .execute();
}

/** Deleting also unpins. Returns whether anything was pinned. */
export async function erasePosts(
    tx: Db,
    community: string,
    by: "channel" | "tag",
    values: string[],
): Promise<boolean> {
    if (values.length === 0) return false;
    const tags = tx
        .selectFrom("community_posts")
        .select("community_posts.tag")
        .where("community_posts.community", "=", community)
        .where(`community_posts.${by}`, "in", values);
    const { numDeletedRows } = await tx
        .deleteFrom("community_acts")
        .where("community", "=", community)
        .where("tag", "in", tags)
        .executeTakeFirstOrThrow();
    await blankPosts(tx, community, by, values);
    return numDeletedRows > 0;
}
