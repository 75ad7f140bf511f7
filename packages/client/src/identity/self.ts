import { z } from "zod";

import {
    accountHash,
    derive,
    exchangePair,
    type KeyPair,
    mailboxHash,
    type Primitives,
    signingPair,
    toHex,
} from "@ecmw/crypto";
import {
    formatChatKey,
    type IdentityKeys,
    proveAddress,
} from "@ecmw/crypto/identity";
import { bytesOf } from "@ecmw/wire";
import { deviceIdSchema } from "@ecmw/wire/identity";

import { defineCollection, ONLY } from "../core/database/index.ts";

const pairOf = (publicBytes: number): z.ZodType<KeyPair> =>
    z.object({ publicKey: bytesOf(publicBytes), secret: bytesOf(32) });

const storedSchema = z.object({
    /** The root of sync and community secrets. */
    accountSecret: bytesOf(32),
    /** The first wallet account's. */
    address: z.string(),
    addressProof: bytesOf(65),
    chat: pairOf(65),
    createdAt: z.number(),
    device: z.object({
        id: deviceIdSchema,
        exchange: pairOf(32),
        signing: pairOf(32),
        transport: pairOf(32),
    }),
    /** An earlier install on this same phone, which leaves the list when this one joins. */
    replacesDevice: deviceIdSchema.nullable(),
});
type StoredSelf = z.infer<typeof storedSchema>;

export const selfRecord = defineCollection({
    name: "self",
    schema: storedSchema,
    resident: true,
    key: () => ONLY,
});

/** The account's chat-side keys and this device's own. The wallet key stays in the vault. */
export interface Self extends StoredSelf {
    /** How the server names the account. */
    account: Uint8Array;
    chatKey: string;
    mailbox: Uint8Array;
    /** The pass of an account that has blocked no contact. With the pass, mail counts against the larger quota. */
    pass: Uint8Array;
}

export function createSelf(
    primitives: Primitives,
    keys: IdentityKeys,
    now: number,
    replacesDevice: null | string,
): StoredSelf {
    const { address, proof } = proveAddress(
        primitives,
        keys.walletRoot,
        0,
        keys.chat.publicKey,
    );
    return {
        accountSecret: keys.accountSecret,
        address,
        addressProof: proof,
        chat: keys.chat,
        createdAt: now,
        device: {
            id: toHex(primitives.randomBytes(16)),
            exchange: exchangePair(primitives),
            signing: signingPair(primitives),
            transport: signingPair(primitives),
        },
        replacesDevice,
    };
}

export function expandSelf(primitives: Primitives, stored: StoredSelf): Self {
    const account = accountHash(primitives, stored.chat.publicKey);
    return {
        ...stored,
        account,
        chatKey: formatChatKey(stored.chat.publicKey),
        mailbox: mailboxHash(primitives, account, stored.device.id),
        pass: derive(primitives, stored.accountSecret, "contact pass").slice(
            0,
            16,
        ),
    };
}
