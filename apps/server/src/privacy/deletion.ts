import { fromHex, toHex } from "@ecmw/crypto";
import { bytesOf, dayOf, HOUR, SocketClose } from "@ecmw/wire";
import {
    deleteIdentity,
    DELETION_NOTICE_DAYS,
    readDeletionNotice,
} from "@ecmw/wire/privacy";

import type { ServerContext } from "../domain.ts";
import type { PrivacyTables } from "./tables.ts";

import {
    NOTICE_BYTES,
    noticesPaidFor,
    readStoredList,
} from "../identity/deviceList.ts";
import { primitives } from "../primitives.ts";

export function serveDeletion({
    capacity,
    cluster,
    db,
    now,
    repeat,
    routes,
    sockets,
}: ServerContext<PrivacyTables>): void {
    const deleted = cluster.topic("deleted", bytesOf(32), (account) => {
        for (const connection of sockets.devices.ofAccount(account))
            connection.close(SocketClose.unknownDevice);
    });

    routes.serve(
        deleteIdentity,
        ({ body, caller: { account }, chargeAddress }) =>
            cluster.transact(toHex(account), async (tx) => {
                // Every row that names the account or a mailbox of it follows by cascade.
                const existed = await tx
                    .deleteFrom("accounts")
                    .where("account", "=", account)
                    .returning("device_list")
                    .executeTakeFirst();
                await deleted(account, tx);
                if (!existed || body.notices.length === 0) return;
                // A phone can know of more than the list does, as after a restore. The rest is kept if it can be paid for.
                const paid = noticesPaidFor(
                    readStoredList(existed.device_list),
                );
                const bytes = (body.notices.length - paid) * NOTICE_BYTES;
                const isShort =
                    bytes > 0 &&
                    chargeAddress(
                        { charge: capacity.take.bind(capacity) },
                        { bytes },
                    );
                const notices = body.notices.slice(
                    0,
                    isShort ? paid : undefined,
                );
                await tx
                    .insertInto("deletion_notices")
                    .values(
                        notices.map((notice) => ({
                            name: primitives.sha256(notice),
                            notice,
                            expires_day: dayOf(now()) + DELETION_NOTICE_DAYS,
                        })),
                    )
                    .onConflict((conflict) => conflict.doNothing())
                    .execute();
            }),
    );

    routes.serve(readDeletionNotice, async ({ params }) => {
        // Not deleted at once, since the reply may be lost.
        const row = await db
            .updateTable("deletion_notices")
            .set({ expires_day: dayOf(now()) })
            .where("name", "=", fromHex(params.name))
            .returning("notice")
            .executeTakeFirst();
        return row ?? { notice: null };
    });

    repeat(HOUR, async () => {
        await db
            .deleteFrom("deletion_notices")
            .where("expires_day", "<", dayOf(now()))
            .execute();
    });
}
