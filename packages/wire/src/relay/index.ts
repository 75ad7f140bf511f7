import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { SERVER_FULL } from "../refusal.ts";
import { authFrame, carriedBy } from "../socket.ts";

export const MAIL_DAYS = 30;
export const MAX_CONTENT_BYTES = 32 * 1024 - 1;
export const MAX_CIPHERTEXT_BYTES = 33 * 1024;
/** Envelopes that may wait for an ack, or for a confirmation, on one socket. */
export const RELAY_WINDOW = 1024;

export const envelopeKinds = ["message", "handshake", "receipt"] as const;

const envelopeId = hexOf(8);
const sealed = {
    id: envelopeId,
    fromKey: bytesOf(32),
    ciphertext: bytesUpTo(MAX_CIPHERTEXT_BYTES),
};

export const sendFrame = carriedBy(
    "anonymous",
    z.object({
        type: z.literal("send"),
        ...sealed,
        kind: z.enum(envelopeKinds),
        toHash: bytesOf(32),
        /** The version of the recipient's device list that the sender addressed. */
        listVersion: countSchema,
        /** The same value for all of the recipient's contacts. It selects their larger quota. */
        pass: bytesOf(16).nullable(),
    }),
);
export type SendFrame = z.infer<typeof sendFrame>;

/** The same for another of the account's own devices, which would name the anonymous socket. */
export const copyFrame = carriedBy(
    "account",
    sendFrame.extend({ type: z.literal("copy") }),
);

export const ackFrame = z.object({ type: z.literal("ack"), id: envelopeId });

export const refuseFrame = z.object({
    type: z.literal("refuse"),
    id: envelopeId,
    code: z.enum([
        "stale_devices",
        "mailbox_full",
        "busy",
        "not_stored",
        SERVER_FULL,
    ]),
});
export type RefuseFrame = z.infer<typeof refuseFrame>;

const forwarded = {
    ...sealed,
    /** Set on mail that counted against the strangers' quotas. */
    withoutPass: z.boolean().optional(),
};

export const messageFrame = z.object({
    type: z.literal("message"),
    ...forwarded,
    handshake: z.boolean(),
});
export type MessageFrame = z.infer<typeof messageFrame>;

/** A peer's encrypted receipt. */
export const deliverFrame = z.object({
    type: z.literal("deliver"),
    ...forwarded,
});
export type DeliverFrame = z.infer<typeof deliverFrame>;

/** Follows the last of the waiting mail: once after the socket opens, and after each `catch_up`. */
export const caughtUpFrame = z.object({
    type: z.literal("caught_up"),
    /** The server's clock when it began the read that found no more. */
    time: countSchema,
});

/** Asks for a fresh read of the mailbox. */
export const catchUpFrame = carriedBy(
    "account",
    z.object({ type: z.literal("catch_up") }),
);

/** An envelope's place in its mailbox. The id guards against a number that was given out again. */
export const mailCursorSchema = z.object({ id: envelopeId, seq: countSchema });
export type MailCursor = z.infer<typeof mailCursorSchema>;

/** From a locked app, in place of `auth`. A listen key signs it, so the socket is told of mail and is not signed in. */
export const listenFrame = authFrame.extend({
    type: z.literal("listen"),
    /** The last envelope that it was told of. */
    after: mailCursorSchema.nullable(),
    /** The signature of the device's socket key on the listen key. */
    certificate: bytesOf(64),
    listenKey: bytesOf(32),
});
export type ListenFrame = z.infer<typeof listenFrame>;

/** All that a listener is told of a message. */
export const waitingFrame = mailCursorSchema.extend({
    type: z.literal("waiting"),
    fromKey: sealed.fromKey,
    withoutPass: forwarded.withoutPass,
});
export type WaitingFrame = z.infer<typeof waitingFrame>;

/** Sent after the recipient's durable write. The server then deletes the envelopes. */
export const confirmFrame = carriedBy(
    "account",
    z.object({
        type: z.literal("confirm"),
        ids: z.array(envelopeId).max(RELAY_WINDOW),
    }),
);
