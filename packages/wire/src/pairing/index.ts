import { z } from "zod";

import { bytesUpTo, hexOf } from "../codec.ts";
import { Refusal } from "../refusal.ts";
import { defineRoute } from "../route.ts";
import { MINUTE } from "../time.ts";

export const PAIRING_CODE_LIFETIME = 2 * MINUTE;
/** How long one side may take over its turn, such as choosing a passcode. */
export const PAIRING_TURN_LIFETIME = 10 * MINUTE;
const MAX_PAIRING_MESSAGE_BYTES = 640 * 1024;

const endingSchema = z.enum([
    "cancelled",
    "expired",
    "finished",
    "full",
    "mismatch",
    "timed_out",
    "versions",
]);
export type PairingEnding = z.infer<typeof endingSchema>;

const refusals = {
    cancelled: [410, "Pairing was cancelled on the other device."],
    expired: [410, "This pairing code has expired. Make a new one."],
    finished: [409, "This pairing code was already used. Make a new one."],
    full: [409, "This account already has 5 devices. Remove one first."],
    mismatch: [
        409,
        "The pairing keys were changed on the way, so pairing was stopped. The server or the network may be tampering with it.",
    ],
    timed_out: [410, "The other device stopped answering."],
    versions: [
        409,
        "The two devices run different versions of the app. Update both.",
    ],
    unknown: [
        404,
        "This pairing code has expired, or was made on another server.",
    ],
} as const;

/** The same words whether the server or a device is the one to say no. */
export function pairingRefusal(reason: keyof typeof refusals): Refusal {
    const [status, message] = refusals[reason];
    return new Refusal(status, `pairing_${reason}`, message);
}

/** Derived from the code's secret, which the server never sees. */
const channelSchema = z.object({ channel: hexOf(16) });
const turnSchema = z.int().min(0).max(1_000_000);
const messageSchema = bytesUpTo(MAX_PAIRING_MESSAGE_BYTES);

/** Opens a channel that holds one sealed message at a time. It replaces the account's earlier one. */
export const openPairing = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "POST",
    path: "/devices/pair",
    perMinute: 20,
    body: channelSchema,
});

/** The sides write in turn, the new device first. Writing turn 1 uses up the code. */
export const writePairing = defineRoute({
    auth: "none",
    carrier: "account",
    method: "PUT",
    path: "/devices/pair/:channel",
    maxBodyBytes: MAX_PAIRING_MESSAGE_BYTES + 1024,
    params: channelSchema,
    body: z.object({ turn: turnSchema.min(1), message: messageSchema }),
});

export const readPairing = defineRoute({
    auth: "none",
    carrier: "account",
    method: "GET",
    path: "/devices/pair/:channel",
    perMinute: 1800,
    params: channelSchema.extend({
        turn: z.string().transform(Number).pipe(turnSchema),
    }),
    /** Null until that turn is written. */
    reply: z.object({ message: messageSchema.nullable() }),
});

export const endPairing = defineRoute({
    auth: "none",
    carrier: "account",
    method: "DELETE",
    path: "/devices/pair/:channel",
    perMinute: 60,
    params: channelSchema.extend({ ending: endingSchema }),
});

const copyPartSchema = z.enum(["request", "page"]);
export type CopyPart = z.infer<typeof copyPartSchema>;

/** Replaces what the channel of a history copy holds: the new device's request, or the old device's page. */
export const writeCopy = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "PUT",
    path: "/devices/copy/:channel",
    maxBodyBytes: MAX_PAIRING_MESSAGE_BYTES + 1024,
    perMinute: 1200,
    params: channelSchema,
    body: z.object({ part: copyPartSchema, message: messageSchema }),
});

export const readCopy = defineRoute({
    auth: "none",
    carrier: "account",
    method: "GET",
    path: "/devices/copy/:channel",
    perMinute: 1800,
    params: channelSchema.extend({ part: copyPartSchema }),
    /** The message is given only if it is the part that was asked for. */
    reply: z.object({
        holds: copyPartSchema.nullable(),
        message: messageSchema.nullable(),
    }),
});
