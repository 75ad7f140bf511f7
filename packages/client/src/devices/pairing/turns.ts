import { z } from "zod";

import { mnemonicSchema } from "../../core/vault/index.ts";

// What the devices say after the key exchange, in order. The code carries the format's version.

/** From the new device. Opening it shows the old one that both hold the same keys. */
export const introductionTurn = z.object({ deviceName: z.string().max(200) });

/** From the old device, after the digits and the passcode. */
export const seedTurn = z.object({ mnemonic: mnemonicSchema });
