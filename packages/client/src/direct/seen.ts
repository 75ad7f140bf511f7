import { z } from "zod";

import { dayOf } from "@ecmw/wire";
import { MAIL_DAYS } from "@ecmw/wire/relay";

import type { Database } from "../core/database/index.ts";

import { defineCollection } from "../core/database/index.ts";

/** Allows for two stays on the server. A prekey goes far sooner, so a replayed handshake is either remembered or unreadable. */
const KEEP_DAYS = 2 * MAIL_DAYS + 7;
const SWEEP_PAGE = 500;

/** Handshakes and contents that have been dealt with. `dropped` marks what release 0.1.0 dropped of a blocked sender. */
export const seen = defineCollection({
    name: "seen",
    schema: z.object({ key: z.string(), day: z.int(), dropped: z.boolean() }),
    key: ({ key }) => key,
    position: ({ day }) => day,
});

export async function forgetOldSeen(db: Database, now: number): Promise<void> {
    for (;;) {
        const old = await db.list(seen, {
            from: { position: dayOf(now) - KEEP_DAYS },
            limit: SWEEP_PAGE,
            order: "desc",
        });
        if (old.length === 0) return;
        await db.transact((tx) =>
            old.forEach(({ key }) => tx.delete(seen, key)),
        );
    }
}
