import { z } from "zod";

import { bytesUpTo, countSchema } from "@ecmw/wire";
import { deviceIdSchema } from "@ecmw/wire/identity";

// What the devices say after the key exchange, in order. The code carries the format's version.

/** From the new device. Opening it shows the old one that both hold the same keys. */
export const introductionTurn = z.object({ deviceName: z.string().max(200) });

/** From the old device, after the digits and the passcode. */
export const seedTurn = z.object({ entropy: bytesUpTo(32) });

/** From the new device, once it is on the signed list and gets new mail by itself. */
export const enrolledTurn = z.object({ deviceId: deviceIdSchema });

/** From the old device, until a page is empty. The new device answers each with `savedTurn`. */
export const historyTurn = z.object({
    total: countSchema,
    /** The version of the messages collection. */
    version: countSchema,
    page: z.array(z.object({ message: z.unknown(), read: z.boolean() })),
});

export const savedTurn = z.object({});
