import { DAY, decode, HOUR } from "@ecmw/wire";
import { layoutSchema } from "@ecmw/wire/communities";

import type { CommunityRow, Db, MemberRow } from "./tables.ts";

/** The column for someone who joins for the first time. It is rounded up, so that it does not say when they did. */
export function firstDayFrom(
    community: CommunityRow,
    now: number,
): Pick<MemberRow, "new_until"> {
    const { skipsFirstDay } = decode(layoutSchema, community.layout);
    return { new_until: skipsFirstDay ? null : Math.ceil((now + DAY) / HOUR) };
}

export async function forgetFirstDays(db: Db, now: number): Promise<void> {
    await db
        .updateTable("community_members")
        .set({ new_until: null })
        .where("new_until", "<=", Math.floor(now / HOUR))
        .execute();
}
