import type { Expression, ExpressionBuilder, SqlBool } from "kysely";

import { fromHex } from "@ecmw/crypto";
import { blobDeleteHash, blobName } from "@ecmw/crypto/blobs";
import { dayOf, HOUR, MINUTE, Refusal } from "@ecmw/wire";
import { BLOB_DAYS, deleteBlobs, getBlob, putBlob } from "@ecmw/wire/blobs";

import { defineDomain } from "../domain.ts";
import { primitives } from "../primitives.ts";
import { type BlobOptions, FileRoom } from "./fileRoom.ts";
import { blobDeclarations, blobMigrations, type BlobTables } from "./tables.ts";

type Condition = (
    eb: ExpressionBuilder<BlobTables, "blobs">,
) => Expression<SqlBool>;

function staysPast(hour: number): Condition {
    return (eb) =>
        eb.or([eb("expires_hour", "is", null), eb("expires_hour", ">", hour)]);
}

export const blobs = defineDomain<BlobTables, { blobs?: BlobOptions }>({
    name: "blobs",
    migrations: blobMigrations,
    tables: blobDeclarations,
    async start({
        capacity,
        cluster,
        db,
        now,
        options,
        randomBytes,
        repeat,
        routes,
    }) {
        const room = new FileRoom(randomBytes(32), options.blobs);
        const thisHour = (): number => Math.floor(now() / HOUR);

        routes.serve(putBlob, async ({ body, chargeAddress }) => {
            const { ciphertext, deleteHash: delete_hash } = body;
            const size = ciphertext.length;
            const expires_day = dayOf(now()) + BLOB_DAYS;
            const name = blobName(primitives, ciphertext);
            const stored = await db
                .selectFrom("blobs")
                .select("expires_day")
                .where("name", "=", name)
                .executeTakeFirst();
            // A repeat pays only for the days that it adds to the part's stay.
            const addedDays =
                expires_day - (stored?.expires_day ?? dayOf(now()));
            if (addedDays <= 0) return;
            chargeAddress(room, (size * addedDays) / BLOB_DAYS);
            if (!stored) room.storedBytes += size;
            await db
                .insertInto("blobs")
                .values({ name, expires_day, size, ciphertext, delete_hash })
                // Every reader has the bytes, so a second upload must give no power over them.
                .onConflict((conflict) =>
                    conflict.column("name").doUpdateSet({ expires_day }),
                )
                .execute();
        });

        routes.serve(deleteBlobs, async ({ body: { expiresHour, parts } }) => {
            const isProven: Condition = (eb) =>
                eb.or(
                    parts.map(({ name, token }) =>
                        eb.and([
                            eb("name", "=", name),
                            eb(
                                "delete_hash",
                                "=",
                                blobDeleteHash(primitives, token),
                            ),
                        ]),
                    ),
                );
            if (expiresHour === undefined || expiresHour <= thisHour()) {
                const deleted = await db
                    .deleteFrom("blobs")
                    .where(isProven)
                    .returning("size")
                    .execute();
                for (const { size } of deleted) room.storedBytes -= size;
            } else
                await db
                    .updateTable("blobs")
                    .set({ expires_hour: expiresHour })
                    .where(isProven)
                    .where(staysPast(expiresHour))
                    .execute();
        });

        routes.serve(getBlob, async ({ params }) => {
            const blob = await db
                .selectFrom("blobs")
                .select("ciphertext")
                .where("name", "=", fromHex(params.name))
                .where("expires_day", ">=", dayOf(now()))
                .where(staysPast(thisHour()))
                .executeTakeFirst();
            if (blob) return blob;
            throw new Refusal(
                404,
                "no_blob",
                `This file is no longer on the server, which keeps files for ${BLOB_DAYS} days.`,
            );
        });

        const recount = async (): Promise<void> => {
            const { total } = await db
                .selectFrom("blobs")
                .select((row) => row.fn.sum("size").as("total"))
                .executeTakeFirstOrThrow();
            room.storedBytes = Number(total);
        };
        let sweptAt = now();
        const sweep = async (): Promise<void> => {
            await db
                .deleteFrom("blobs")
                .where("expires_day", "<", dayOf(now()))
                .execute();
            await db
                .deleteFrom("blobs")
                .where("expires_hour", "<=", thisHour())
                .execute();
            await recount();
            room.rations.refill(now() - sweptAt);
            sweptAt = now();
        };
        await sweep();
        repeat(HOUR, sweep);
        if (cluster.isShared) repeat(MINUTE, recount);
        capacity.leaveOut({ bytes: () => room.storedBytes, table: "blobs" });
    },
});
