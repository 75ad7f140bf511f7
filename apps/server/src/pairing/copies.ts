import type { Kysely } from "kysely";
import type { z } from "zod";

import { MAX_DEVICES } from "@ecmw/wire/identity";
import {
    type CopyPart,
    PAIRING_TURN_LIFETIME,
    pairingRefusal,
    type readCopy,
    type writeCopy,
} from "@ecmw/wire/pairing";

import type { PairingTables } from "./tables.ts";

type Db = Kysely<PairingTables>;

export async function findCopyPart(
    db: Db,
    channel: string,
    wanted: CopyPart,
): Promise<z.infer<typeof readCopy.reply>> {
    const copy = db.selectFrom("history_copies").where("channel", "=", channel);
    const held = await copy.select("part").executeTakeFirst();
    // A device that polls for the other's part must not make the server read its own each time.
    const found =
        held?.part === wanted
            ? await copy
                  .where("part", "=", wanted)
                  .select("message")
                  .executeTakeFirst()
            : undefined;
    return { holds: held?.part ?? null, message: found?.message ?? null };
}

/** An account keeps only its latest few channels. The new device writes its request again if it finds its own gone. */
export async function storeCopyPart(
    db: Db,
    account: Uint8Array,
    channel: string,
    { message, part }: z.infer<typeof writeCopy.body>,
    now: number,
): Promise<void> {
    const holder = await db
        .selectFrom("history_copies")
        .select("account")
        .where("channel", "=", channel)
        .where("account", "!=", account)
        .executeTakeFirst();
    if (holder) throw pairingRefusal("finished");
    await db
        .insertInto("history_copies")
        .values({
            account,
            channel,
            expires_at: now + PAIRING_TURN_LIFETIME,
            message,
            part,
        })
        .execute();
    await db
        .deleteFrom("history_copies")
        .where("account", "=", account)
        .where("channel", "not in", (eb) =>
            eb
                .selectFrom("history_copies")
                .select("channel")
                .where("account", "=", account)
                .orderBy("expires_at", "desc")
                .limit(MAX_DEVICES - 1),
        )
        .execute();
}
