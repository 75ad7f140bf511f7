import {
    type Ask,
    firstPage,
    type LoggedPost,
    POSTS_PER_PAGE,
} from "@ecmw/wire/communities";

import type { Db } from "./tables.ts";

/** Returns one page, newest first. */
export async function readPosts(
    db: Db,
    id: string,
    { after, upTo }: Ask<"posts">,
): Promise<LoggedPost[]> {
    const rows = await db
        .selectFrom("community_posts")
        .select(["seq", "previous", "tag", "channel", "ciphertext", "digest"])
        .where("community", "=", id)
        .where("seq", "<=", upTo)
        .where("seq", ">", after)
        .orderBy("seq", "desc")
        .limit(POSTS_PER_PAGE)
        .execute();
    return firstPage(rows, ({ ciphertext }) => ciphertext?.length ?? 0).map(
        ({ ciphertext, digest, ...post }) => ({
            ...post,
            ciphertext: ciphertext ?? new Uint8Array(),
            erased: ciphertext ? null : digest,
        }),
    );
}
