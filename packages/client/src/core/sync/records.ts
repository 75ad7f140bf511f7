import { z } from "zod";

import { countSchema } from "@ecmw/wire";

import { defineCollection, ONLY } from "../database/index.ts";

export const syncState = defineCollection({
    name: "syncState",
    schema: z.object({
        /** The hash of the server's blob. Null while this device has changes that the blob lacks. */
        tag: z.string().nullable(),
        syncedAt: z.number().nullable(),
    }),
    resident: true,
    key: () => ONLY,
});

/** When each device last synced, by the server's clock. It travels inside the blob. */
export const deviceSyncs = defineCollection({
    name: "deviceSyncs",
    schema: z.object({ deviceId: z.string(), at: countSchema }),
    resident: true,
    key: ({ deviceId }) => deviceId,
});
