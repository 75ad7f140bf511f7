import { z } from "zod";

import { RING_KEY_BYTES } from "@ecmw/crypto/session";
import { bytesOf, countSchema, hexOf } from "@ecmw/wire";
import { communityIdSchema, sequenceSchema } from "@ecmw/wire/communities";
import { mailCursorSchema } from "@ecmw/wire/relay";

const key = bytesOf(32);
const target = hexOf(16);
const levelSchema = z.enum(["all", "mentions", "none"]);

/** A key that can only listen, and the word of the device's or the member's own key for it. */
const listenKeySchema = z.object({
    certificate: bytesOf(64),
    publicKey: key,
    secret: key,
});
export type ListenKey = z.infer<typeof listenKeySchema>;

const contactSchema = z.object({
    ringKey: bytesOf(RING_KEY_BYTES),
    /** Their sessions' tag keys, for as long as they may not have the ring key. */
    tagKeys: z.array(key),
    target,
});
export type ContactBell = z.infer<typeof contactSchema>;

const communitySchema = z.object({
    id: communityIdSchema,
    epoch: countSchema,
    listenKey: listenKeySchema,
    memberKey: key,
    ringKeys: z.object({ epoch: key, lasting: key, own: key }),
    /** The ring names of this account and of "@everyone". */
    names: z.object({ everyone: z.string(), own: z.string() }),
    /** The ring names of blocked people, and those of their member keys that are known. */
    blocked: z.array(z.string()),
    /** The member keys that may mention everyone. */
    staff: z.array(z.string()),
    /** For a channel that is not listed. */
    level: levelSchema,
    channels: z.array(z.object({ id: z.string(), level: levelSchema })),
    targetKey: key,
});
export type CommunityBell = z.infer<typeof communitySchema>;

/** All that a locked app knows. It has no name and no chat key, and opens no message. */
export const doorbellKeysSchema = z.object({
    communities: z.array(communitySchema),
    contacts: z.array(contactSchema),
    listenKey: listenKeySchema,
    mailbox: key,
});
export type DoorbellKeys = z.infer<typeof doorbellKeysSchema>;

/** The targets that have rung since the unlocked app last caught up. */
const rung = z.array(z.string());

/** How far the doorbell or the unlocked app has got, so that nothing rings twice. */
export const heardSchema = z.object({
    communities: z.array(
        z.object({ id: communityIdSchema, after: sequenceSchema, rung }),
    ),
    mail: z.object({
        after: mailCursorSchema.nullable(),
        /** The latest envelopes that rang or were opened. A lost ack or confirmation leaves one on the server. */
        recent: z.array(z.string()),
        rung,
    }),
});
export type Heard = z.infer<typeof heardSchema>;

const MOST_RECENT = 256;
/** Stands in `rung` for an invite, which has no target. */
export const NO_TARGET = "";

export function nothingHeard(): Heard {
    return { communities: [], mail: { after: null, recent: [], rung: [] } };
}

export function noteEnvelope({ mail }: Heard, id: string): void {
    if (mail.recent.push(id) > MOST_RECENT) mail.recent.shift();
}
