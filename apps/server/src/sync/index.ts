import type { Kysely } from "kysely";

import { z } from "zod";

import { equalBytes, toHex } from "@ecmw/crypto";
import { bytesOf, Refusal } from "@ecmw/wire";
import { readSync, type SyncFrame, writeSync } from "@ecmw/wire/sync";

import type { IdentityTables } from "../identity/tables.ts";

import { defineDomain } from "../domain.ts";
import { primitives } from "../primitives.ts";
import { syncDeclarations, syncMigrations, type SyncTables } from "./tables.ts";

export const sync = defineDomain<IdentityTables & SyncTables>({
    name: "sync",
    migrations: syncMigrations,
    tables: syncDeclarations,
    start({ capacity, cluster, db, routes, sockets }) {
        const changed = cluster.topic(
            "sync",
            z.object({ account: bytesOf(32), tag: z.string() }),
            ({ account, tag }) => {
                for (const connection of sockets.devices.ofAccount(account))
                    connection.send<SyncFrame>({ type: "sync", tag });
            },
        );

        routes.serve(readSync, async ({ caller, params }) => {
            const row = await db
                .selectFrom("sync_blobs")
                .select((eb) => [
                    "tag",
                    eb
                        .case()
                        .when("tag", "!=", params.known ?? "")
                        .then(eb.ref("blob"))
                        .end()
                        .as("blob"),
                ])
                .where("account", "=", caller.account)
                .executeTakeFirst();
            return row ?? { tag: null, blob: null };
        });

        routes.serve(
            writeSync,
            ({ body, caller: { account }, chargeAddress }) =>
                cluster.transact(toHex(account), async (tx) => {
                    const { replacedBytes = 0 } =
                        (await tx
                            .selectFrom("sync_blobs")
                            .select(({ fn }) =>
                                fn<number>("length", ["blob"]).as(
                                    "replacedBytes",
                                ),
                            )
                            .where("account", "=", account)
                            .executeTakeFirst()) ?? {};
                    chargeAddress(capacity, {
                        bytes: body.blob.length,
                        replacedBytes,
                    });
                    const tag = await storeBlob(tx, account, body);
                    await changed({ account, tag }, tx);
                }),
        );
    },
});

/** Returns the new blob's tag. */
async function storeBlob(
    db: Kysely<IdentityTables & SyncTables>,
    account: Uint8Array,
    { blob, passHash, replaces }: z.infer<typeof writeSync.body>,
): Promise<string> {
    const tag = toHex(primitives.sha256(blob));
    const registered = await db
        .selectFrom("accounts")
        .select("pass_hash")
        .where("account", "=", account)
        .executeTakeFirst();
    if (!registered)
        throw new Refusal(
            403,
            "unregistered",
            "This identity is not registered on this server.",
        );
    const stored = await db
        .selectFrom("sync_blobs")
        .select("tag")
        .where("account", "=", account)
        .executeTakeFirst();
    if (stored && stored.tag !== replaces)
        throw new Refusal(
            409,
            "sync_changed",
            "Another device synced first. Try again.",
        );
    await db.insertInto("sync_blobs").values({ account, blob, tag }).execute();
    if (passHash && !equalBytes(passHash, registered.pass_hash))
        await db
            .updateTable("accounts")
            .set({ pass_hash: passHash })
            .where("account", "=", account)
            .execute();
    return tag;
}
