import type { Kysely } from "kysely";
import type { z } from "zod";

import { mailboxHash, verifyIdentity } from "@ecmw/crypto";
import { decode, encode, Refusal, tryDecode } from "@ecmw/wire";
import {
    DEVICE_LIST_LABEL,
    type DeviceList,
    deviceListSchema,
    MAX_DEVICES,
    maxListVersion,
    type publishIdentity,
    signedDeviceListSchema,
} from "@ecmw/wire/identity";

import type { Write } from "../capacity/capacity.ts";
import type { Callers } from "../http/signatures.ts";
import type { IdentityTables } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { storePrekeys } from "./prekeys.ts";

/** A deletion notice's row and index entry. */
export const NOTICE_BYTES = 160;

export function readStoredList(stored: Uint8Array): DeviceList | undefined {
    const { body } = decode(signedDeviceListSchema, stored);
    return tryDecode(deviceListSchema, body) ?? undefined;
}

/** A deletion is never refused, so a list pays ahead for its notices: its devices', an unlisted deleter's and the day's. */
export function noticesPaidFor(list: DeviceList | undefined): number {
    return list ? list.devices.length + list.removed.length + 2 : 0;
}

function onlyDrops(before: DeviceList, after: DeviceList): boolean {
    return (
        after.devices.length < before.devices.length &&
        after.devices.every(({ id }) =>
            before.devices.some((device) => device.id === id),
        ) &&
        encode(after).length <= encode(before).length &&
        noticesPaidFor(after) <= noticesPaidFor(before)
    );
}

/** A dropped device's prekeys and mail go with it. */
export async function storeDeviceList(
    db: Kysely<IdentityTables>,
    { account, chatKey }: Callers["identity"],
    { list, passHash, prekeys, replaces }: z.infer<typeof publishIdentity.body>,
    now: number,
    charge: (write: Write) => void,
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
    const stored = await db
        .selectFrom("accounts")
        .select(["device_list", "list_version", "pass_hash"])
        .where("account", "=", account)
        .executeTakeFirst();
    const follows = stored
        ? stored.list_version === replaces &&
          // An earlier release stored any version, and nothing could follow the highest.
          (replaces < parsed.version || replaces > maxVersion)
        : replaces === null;
    if (!follows)
        throw new Refusal(
            409,
            "list_changed",
            "The device list has changed. Try again.",
        );
    const before = stored && readStoredList(stored.device_list);
    // No ration may keep a stolen phone on the list.
    if (!before || prekeys || !onlyDrops(before, parsed)) {
        const notices = noticesPaidFor(parsed) - noticesPaidFor(before);
        charge({
            bytes:
                encode({ list, prekeys }).length +
                Math.max(0, notices) * NOTICE_BYTES,
            tier: stored ? "removal" : "growth",
        });
    }
    await db
        .insertInto("accounts")
        .values({
            account,
            device_list: encode(list),
            list_version: parsed.version,
            pass_hash: stored?.pass_hash ?? passHash,
        })
        .execute();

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
    for (const device of devices) {
        const isKnown = await db
            .updateTable("devices")
            .set({ transport_key: device.transport_key })
            .where("mailbox", "=", device.mailbox)
            .returning("mailbox")
            .executeTakeFirst();
        if (!isKnown) await db.insertInto("devices").values(device).execute();
    }
    if (prekeys) await storePrekeys(db, account, prekeys);
}
