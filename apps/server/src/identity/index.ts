import type { Kysely } from "kysely";
import type { z } from "zod";

import { fromHex, mailboxHash, toHex } from "@ecmw/crypto";
import { bytesOf, decode, SocketClose } from "@ecmw/wire";
import {
    claimOwnPrekeys,
    claimPrekeys,
    type DeviceStatus,
    prekeySchema,
    publishIdentity,
    readIdentity,
    readOwnIdentity,
    replacePrekeys,
    type SignedDeviceList,
    signedDeviceListSchema,
} from "@ecmw/wire/identity";

import type { DeviceConnection } from "../socket/connection.ts";
import type { DeviceFinder } from "../socket/signIn.ts";

import { refundOnFailure, writeOf } from "../capacity/capacity.ts";
import { defineDomain } from "../domain.ts";
import { primitives } from "../primitives.ts";
import { storeDeviceList } from "./deviceList.ts";
import { type Claimant, storePrekeys, takeBundle } from "./prekeys.ts";
import {
    identityDeclarations,
    identityMigrations,
    type IdentityTables,
} from "./tables.ts";

/** For each network address. A crowd of 500 behind one is in within two minutes. */
export const NEW_IDENTITIES_PER_MINUTE = 250;

export function deviceFinder(database: Kysely<never>): DeviceFinder {
    const db = database as unknown as Kysely<IdentityTables>;
    return (mailbox) =>
        db
            .selectFrom("devices")
            .select(["account", "mailbox", "transport_key as transportKey"])
            .where("mailbox", "=", mailbox)
            .executeTakeFirst();
}

/** Lets a device notice a changed list, used-up prekeys, or a server restored from a backup. */
async function sendStanding(
    db: Kysely<IdentityTables>,
    connection: DeviceConnection,
): Promise<void> {
    const device = await db
        .selectFrom("devices")
        .innerJoin("accounts", "accounts.account", "devices.account")
        .select(["list_version", "signed_prekey"])
        .where("mailbox", "=", connection.mailbox)
        .executeTakeFirst();
    if (!device) {
        connection.close(SocketClose.unknownDevice);
        return;
    }
    const oneTime = await db
        .selectFrom("prekeys")
        .select("id")
        .where("mailbox", "=", connection.mailbox)
        .execute();
    connection.send<DeviceStatus>({
        type: "standing",
        listVersion: device.list_version,
        signedPrekeyId:
            device.signed_prekey &&
            decode(prekeySchema, device.signed_prekey).id,
        oneTimePrekeyIds: oneTime.map(({ id }) => id),
    });
}

export const identity = defineDomain<IdentityTables>({
    name: "identity",
    migrations: identityMigrations,
    tables: identityDeclarations,
    start({ capacity, cluster, db, now, routes, sockets }) {
        const listChanged = cluster.topic(
            "device list",
            bytesOf(32),
            async (account) => {
                for (const connection of sockets.devices.ofAccount(account))
                    await sendStanding(db, connection);
            },
        );

        sockets.devices.on("open", (connection) => {
            sendStanding(db, connection).catch((error: unknown) =>
                connection.fail("standing", error),
            );
        });

        routes.serve(
            publishIdentity,
            ({ body, caller, chargeAddress, ration }) => {
                if (body.replaces === null)
                    ration("new identity", NEW_IDENTITIES_PER_MINUTE);
                return refundOnFailure((refunds) =>
                    cluster.transact(toHex(caller.account), async (tx) => {
                        await storeDeviceList(
                            tx,
                            caller,
                            body,
                            now(),
                            (write) =>
                                refunds.push(chargeAddress(capacity, write)),
                        );
                        await listChanged(caller.account, tx);
                    }),
                );
            },
        );

        const readList = async (
            account: Uint8Array,
        ): Promise<{ list: null | SignedDeviceList }> => {
            const row = await db
                .selectFrom("accounts")
                .select("device_list")
                .where("account", "=", account)
                .executeTakeFirst();
            return {
                list: row
                    ? decode(signedDeviceListSchema, row.device_list)
                    : null,
            };
        };
        routes.serve(readIdentity, ({ params }) =>
            readList(fromHex(params.account)),
        );
        routes.serve(readOwnIdentity, ({ caller }) => readList(caller.account));

        routes.serve(replacePrekeys, ({ body, caller, chargeAddress }) => {
            chargeAddress(capacity, writeOf(body, "everyday"));
            return cluster.transact(toHex(caller.account), (tx) =>
                storePrekeys(tx, caller.account, body),
            );
        });

        const claim = async (
            account: Uint8Array,
            deviceId: string,
            claimant: Claimant,
        ): Promise<z.infer<typeof claimPrekeys.reply>> => ({
            bundle: await cluster.transact(toHex(account), (tx) =>
                takeBundle(
                    tx,
                    mailboxHash(primitives, account, deviceId),
                    claimant,
                ),
            ),
        });
        routes.serve(claimPrekeys, ({ body, params }) =>
            claim(fromHex(params.account), body.deviceId, body),
        );
        routes.serve(claimOwnPrekeys, ({ body, caller }) =>
            claim(caller.account, body.deviceId, "owner"),
        );
    },
});
