import type { Kysely } from "kysely";
import type { z } from "zod";

import { mailboxHash, verifyIdentity } from "@ecmw/crypto";
import { encode, Refusal, tryDecode } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    deviceListSchema,
    MAX_DEVICES,
    maxListVersion,
    type publishIdentity,
} from "@ecmw/wire/identity";

import type { Callers } from "../http/signatures.ts";
import type { IdentityTables } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { storePrekeys } from "./prekeys.ts";

/** A dropped device's prekeys and mail go with it. */
export async function storeDeviceList(
    db: Kysely<IdentityTables>,
    { account, chatKey }: Callers["identity"],
    { list, passHash, prekeys, replaces }: z.infer<typeof publishIdentity.body>,
    now: number,
): Promise<void> {
    const parsed = tryDecode(deviceListSchema, list.body);
    if (!parsed)
        throw new Refusal(
            400,
            "bad_list",
            `A device list has up to ${MAX_DEVICES} different devices.`,
        );
    const maxVersion = maxListVersion(now);
    if (parsed.version > maxVersion)
        throw new Refusal(
            400,
            "bad_list",
            "The device list's version is too high. Try again in a few minutes.",
        );
    if (
        !verifyIdentity(
            primitives,
            chatKey,
            DEVICE_LIST_LABEL,
            list.body,
            list.signature,
        )
    ) {
        throw new Refusal(
            403,
            "bad_list",
            "The device list is not signed by this identity.",
        );
    }
    const row = {
        device_list: encode(list),
        list_version: parsed.version,
    };
    const swapped =
        replaces === null
            ? await db
                  .insertInto("accounts")
                  .values({ account, ...row, pass_hash: passHash })
                  .onConflict((conflict) => conflict.doNothing())
                  .returning("account")
                  .execute()
            : await db
                  .updateTable("accounts")
                  .set(row)
                  .where("account", "=", account)
                  .where("list_version", "=", replaces)
                  // An earlier release stored any version, and nothing could follow the highest.
                  .where((eb) =>
                      eb.or([
                          eb("list_version", "<", parsed.version),
                          eb("list_version", ">", maxVersion),
                      ]),
                  )
                  .returning("account")
                  .execute();
    if (swapped.length === 0)
        throw new Refusal(
            409,
            "list_changed",
            "The device list has changed. Try again.",
        );

    const devices = parsed.devices.map(({ id, transportKey }) => ({
        account,
        mailbox: mailboxHash(primitives, account, id),
        transport_key: transportKey,
    }));
    const mailboxes = devices.map(({ mailbox }) => mailbox);
    const listed = db.deleteFrom("devices").where("account", "=", account);
    if (devices.length === 0) {
        await listed.execute();
        return;
    }
    await listed.where("mailbox", "not in", mailboxes).execute();
    await db
        .insertInto("devices")
        .values(devices)
        .onConflict((conflict) =>
            conflict.column("mailbox").doUpdateSet((old) => ({
                transport_key: old.ref("excluded.transport_key"),
            })),
        )
        .execute();
    if (prekeys) await storePrekeys(db, account, prekeys);
}
