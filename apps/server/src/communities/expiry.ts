import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from "kysely";

import { dayOf, HOUR } from "@ecmw/wire";

import type { CommunityServices } from "./services.ts";

import { NO_IDENTITY } from "./memberRows.ts";
import { type CommunityTables, MemberState } from "./tables.ts";

type Condition<Table extends keyof CommunityTables> = (
    eb: ExpressionBuilder<CommunityTables, Table>,
) => ExpressionWrapper<CommunityTables, Table, SqlBool>;

/** Neither an act that is in force, nor a pinned post. */
const isFree: Condition<"community_posts"> = (eb) => {
    const acts = eb
        .selectFrom("community_acts as act")
        .whereRef("act.community", "=", "community_posts.community");
    return eb.and([
        eb.not(
            eb.exists(
                acts
                    .select("act.seq")
                    .whereRef("act.seq", "=", "community_posts.seq"),
            ),
        ),
        eb.not(
            eb.exists(
                acts
                    .select("act.seq")
                    .whereRef("act.tag", "=", "community_posts.tag"),
            ),
        ),
    ]);
};

const hasNoPin: Condition<"community_members"> = (eb) =>
    eb.not(
        eb.exists(
            eb
                .selectFrom("community_acts as act")
                .select("act.seq")
                .whereRef("act.community", "=", "community_members.community")
                .whereRef(
                    "act.member_key",
                    "=",
                    "community_members.member_key",
                ),
        ),
    );

export async function eraseDisappeared({
    db,
    now,
}: CommunityServices): Promise<void> {
    await db
        .updateTable("community_posts")
        .set({ ciphertext: null, expires_hour: null, ring: null })
        .where("expires_hour", "<=", Math.floor(now() / HOUR))
        .execute();
}

export async function deleteExpired({
    db,
    now,
}: CommunityServices): Promise<void> {
    const today = dayOf(now());
    await db
        .deleteFrom("community_posts")
        .where("expires_day", "<=", today)
        .where(isFree)
        .execute();
    await db
        .deleteFrom("community_members")
        .where("expires_day", "<=", today)
        .where("state", "=", MemberState.former)
        .where(hasNoPin)
        .execute();
    // A banned member, and one who left but still holds the epoch key, keep their row with the key alone.
    await db
        .updateTable("community_members")
        .set({ ...NO_IDENTITY, expires_day: null })
        .where("expires_day", "<=", today)
        .where(hasNoPin)
        .execute();
    await db
        .updateTable("communities")
        .set({ held_until: 0 })
        .where("held_until", ">", 0)
        .where("held_until", "<", now())
        .execute();
}
