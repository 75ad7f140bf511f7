import type { Kysely } from "kysely";
import type { z } from "zod";

import { equalBytes, mailboxHash, passHash } from "@ecmw/crypto";
import { decode, encode, Refusal } from "@ecmw/wire";
import {
    type prekeyBundleSchema,
    prekeySchema,
    type PrekeyUpload,
    RESERVED_PREKEYS,
} from "@ecmw/wire/identity";

import type { IdentityTables } from "./tables.ts";

import { primitives } from "../primitives.ts";

export async function storePrekeys(
    db: Kysely<IdentityTables>,
    account: Uint8Array,
    { deviceId, oneTime, signed }: PrekeyUpload,
): Promise<void> {
    const mailbox = mailboxHash(primitives, account, deviceId);
    const device = await db
        .selectFrom("devices")
        .select("signed_prekey")
        .where("mailbox", "=", mailbox)
        .executeTakeFirst();
    if (!device)
        throw new Refusal(
            403,
            "unknown_device",
            "This device is not on the account's list.",
        );
    const stored = encode(signed);
    // A repeat must not bring back a one-time prekey that was handed out since.
    if (device.signed_prekey && equalBytes(device.signed_prekey, stored))
        return;
    await db
        .updateTable("devices")
        .set({ signed_prekey: stored })
        .where("mailbox", "=", mailbox)
        .execute();
    await db.deleteFrom("prekeys").where("mailbox", "=", mailbox).execute();
    if (oneTime.length === 0) return;
    await db
        .insertInto("prekeys")
        .values(
            oneTime.map((prekey) => ({
                id: prekey.id,
                mailbox,
                prekey: encode(prekey),
            })),
        )
        .execute();
}

/** One of the account's own devices, or anyone else with the pass that they show. */
export type Claimant = "owner" | { pass: null | Uint8Array };

/** Hands out the signed prekey and, while any are left for this caller, a one-time prekey that nobody else gets. */
export async function takeBundle(
    db: Kysely<IdentityTables>,
    mailbox: Uint8Array,
    claimant: Claimant,
): Promise<null | z.infer<typeof prekeyBundleSchema>> {
    const device = await db
        .selectFrom("devices")
        .innerJoin("accounts", "accounts.account", "devices.account")
        .select(["pass_hash", "signed_prekey"])
        .where("mailbox", "=", mailbox)
        .executeTakeFirst();
    if (!device?.signed_prekey) return null;
    const isTrusted =
        claimant === "owner" ||
        (claimant.pass !== null &&
            equalBytes(passHash(primitives, claimant.pass), device.pass_hash));
    const taken = await db
        .deleteFrom("prekeys")
        .where("mailbox", "=", mailbox)
        .where(
            "id",
            "=",
            db
                .selectFrom("prekeys")
                .select("id")
                .where("mailbox", "=", mailbox)
                .orderBy("id")
                .limit(1)
                .offset(isTrusted ? 0 : RESERVED_PREKEYS),
        )
        .returning("prekey")
        .executeTakeFirst();
    return {
        oneTime: taken ? decode(prekeySchema, taken.prekey) : null,
        signed: decode(prekeySchema, device.signed_prekey),
    };
}
