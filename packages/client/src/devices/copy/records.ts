import { z } from "zod";

import type { Primitives } from "@ecmw/crypto";

import { copyKeys } from "@ecmw/crypto/pairing";
import { bytesOf, countSchema } from "@ecmw/wire";

import { defineCollection } from "../../core/database/index.ts";
import { exportCursorSchema } from "../historyRecords.ts";

const copySchema = z.object({
    /** The name of its channel on the server. */
    id: z.string(),
    direction: z.enum(["in", "out"]),
    /** Agreed in the pairing or the offer. Null once the copy has failed. */
    secret: bytesOf(32).nullable(),
    /** Null until the other device has been heard from. */
    peerId: z.string().nullable(),
    peerName: z.string().nullable(),
    /** How far the new device has saved. */
    cursor: exportCursorSchema.nullable(),
    total: countSchema,
    failure: z.string().nullable(),
});
export type CopyRecord = z.infer<typeof copySchema>;

/** Copies of the history to or from this device, from Approve or the offer until they end. A failed one stays until the person has seen it. */
export const historyCopies = defineCollection({
    name: "historyCopies",
    schema: copySchema,
    resident: true,
    key: ({ id }) => id,
});

export function newCopy(
    primitives: Primitives,
    direction: CopyRecord["direction"],
    secret: Uint8Array,
): CopyRecord {
    return {
        id: copyKeys(primitives, secret).channel,
        direction,
        secret,
        peerId: null,
        peerName: null,
        cursor: null,
        total: 0,
        failure: null,
    };
}
