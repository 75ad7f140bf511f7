import { fromHex, toHex } from "@ecmw/crypto";
import { blobName } from "@ecmw/crypto/blobs";
import { dayOf, HOUR, Refusal } from "@ecmw/wire";
import { BLOB_DAYS, getBlob, putBlob } from "@ecmw/wire/blobs";

import type { BlobOptions } from "./quota.ts";

import { defineDomain } from "../domain.ts";
import { primitives } from "../primitives.ts";
import { BlobQuota } from "./quota.ts";
import { blobDeclarations, blobMigrations, type BlobTables } from "./tables.ts";

export const blobs = defineDomain<BlobTables, { blobs?: BlobOptions }>({
    name: "blobs",
    migrations: blobMigrations,
    tables: blobDeclarations,
    async start({ db, now, options, repeat, routes }) {
        const quota = new BlobQuota(now, options.blobs);

        routes.serve(putBlob, async ({ body: { ciphertext }, caller }) => {
            const size = ciphertext.length;
            quota.charge(toHex(caller.account), size);
            const expires_day = dayOf(now()) + BLOB_DAYS;
            const name = blobName(primitives, ciphertext);
            await db
                .insertInto("blobs")
                .values({ name, expires_day, size, ciphertext })
                .onConflict((conflict) =>
                    conflict.column("name").doUpdateSet({ expires_day }),
                )
                .execute();
        });

        routes.serve(getBlob, async ({ params }) => {
            const blob = await db
                .selectFrom("blobs")
                .select("ciphertext")
                .where("name", "=", fromHex(params.name))
                .where("expires_day", ">=", dayOf(now()))
                .executeTakeFirst();
            if (blob) return blob;
            throw new Refusal(
                404,
                "no_blob",
                `This file is no longer on the server, which keeps files for ${BLOB_DAYS} days.`,
            );
        });

        const sweep = async (): Promise<void> => {
            await db
                .deleteFrom("blobs")
                .where("expires_day", "<", dayOf(now()))
                .execute();
            const { total } = await db
                .selectFrom("blobs")
                .select((row) => row.fn.sum("size").as("total"))
                .executeTakeFirstOrThrow();
            quota.storedBytes = Number(total);
        };
        await sweep();
        repeat(HOUR, sweep);
    },
});
