import type { SelectQueryBuilder } from "kysely";

import {
    type Ask,
    firstPage,
    type LoggedPost,
    POSTS_PER_PAGE,
} from "@ecmw/wire/communities";

import type { CommunityTables, Db } from "./tables.ts";

type Rows = SelectQueryBuilder<CommunityTables, "community_posts", object>;

const postsOf = (db: Db, id: string): Rows =>
    db.selectFrom("community_posts").where("community", "=", id);

/** Rows are found through this, which the tags' index answers alone. Asked for them directly, SQLite reads the whole log. */
export function seqsOf(
    db: Db,
    id: string,
    by: "channel" | "tag",
    values: string[],
): SelectQueryBuilder<CommunityTables, "community_posts", { seq: number }> {
    return postsOf(db, id).where(by, "in", values).select("seq");
}

async function pageOf(chosen: Rows): Promise<LoggedPost[]> {
    const rows = await chosen
        .select([
            "seq",
            "previous",
            "tag",
            "channel",
            "ciphertext",
            "digest",
            "act",
            "first_seq",
        ])
        .limit(POSTS_PER_PAGE)
        .execute();
    return firstPage(
        rows,
        ({ act, ciphertext }) => (ciphertext?.length ?? 0) + (act?.length ?? 0),
    ).map(({ act, ciphertext, digest, first_seq: firstSeq, ...post }) => ({
        ...post,
        ...(act && { act }),
        ...(firstSeq !== null && { firstSeq }),
        ciphertext: ciphertext ?? new Uint8Array(),
        erased: ciphertext ? null : digest,
    }));
}

/** Returns one page, newest first. */
export function readPosts(
    db: Db,
    id: string,
    { after, upTo }: Ask<"posts">,
): Promise<LoggedPost[]> {
    return pageOf(
        postsOf(db, id)
            .where("seq", "<=", upTo)
            .where("seq", ">", after)
            .orderBy("seq", "desc"),
    );
}

export function readStandingActs(
    db: Db,
    id: string,
    { after }: Ask<"standing">,
): Promise<LoggedPost[]> {
    const standing = db
        .selectFrom("community_acts")
        .select("community_acts.seq")
        .where("community_acts.community", "=", id)
        .where("community_acts.seq", ">", after);
    return pageOf(postsOf(db, id).where("seq", "in", standing).orderBy("seq"));
}

export function readTagged(
    db: Db,
    id: string,
    { tags }: Ask<"tagged">,
): Promise<LoggedPost[]> {
    return pageOf(
        postsOf(db, id)
            .where("seq", "in", seqsOf(db, id, "tag", tags))
            .where("ciphertext", "is not", null),
    );
}
