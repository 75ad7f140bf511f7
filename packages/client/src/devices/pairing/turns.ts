import { z } from "zod";

import { bytesUpTo, countSchema } from "@ecmw/wire";
import { MAX_BLOB_BYTES } from "@ecmw/wire/blobs";
import { deviceIdSchema } from "@ecmw/wire/identity";

import { mnemonicSchema } from "../../core/vault/index.ts";

// What the devices say after the key exchange, in order. The code carries the format's version.

/** From the new device. Opening it shows the old one that both hold the same keys. */
export const introductionTurn = z.object({ deviceName: z.string().max(200) });

/** From the old device, after the digits and the passcode. */
export const seedTurn = z.object({ mnemonic: mnemonicSchema });

/** From the new device, once it is on the signed list and gets new mail by itself. */
export const enrolledTurn = z.object({ deviceId: deviceIdSchema });

/** From the old device, repeated until an empty one ends the copy. The new device answers each with `savedTurn`. */
export const historyTurn = z.object({
    copied: countSchema,
    total: countSchema,
    /** The version of the messages collection. */
    version: countSchema,
    page: z.array(z.object({ message: z.unknown(), read: z.boolean() })),
    /** A part of a file, whose message came on an earlier page. */
    part: z
        .object({
            conversationId: z.string(),
            id: z.string(),
            senderKey: z.string(),
            index: countSchema,
            blob: bytesUpTo(MAX_BLOB_BYTES),
        })
        .nullable(),
});

export const savedTurn = z.object({});
