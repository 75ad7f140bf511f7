import { z } from "zod";

import { utf8 } from "@ecmw/crypto";
import { bytesOf, hexOf } from "@ecmw/wire";
import { deviceIdSchema, signedDeviceListSchema } from "@ecmw/wire/identity";

import { type Content, contentSchema } from "../conversations/index.ts";

export const IDS_PER_RECEIPT = 256;
export const SESSIONS_PER_DEVICE = 5;
const RECORD_BYTES = 512;

/** What an envelope holds. */
export const envelopePayloadSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("content"),
        content: contentSchema,
        /** In a copy for our own devices: whom the original was for. */
        to: bytesOf(65).optional(),
    }),
    z.object({
        type: z.literal("receipt"),
        ids: z.array(z.string().max(36)).max(IDS_PER_RECEIPT),
    }),
    /** Asks only for a receipt. */
    z.object({ type: z.literal("probe"), id: hexOf(16) }),
]);
export type EnvelopePayload = z.infer<typeof envelopePayloadSchema>;

/** Roughly what storing it takes, with the records around it. */
export function weightOf({ body, data }: Content): number {
    return RECORD_BYTES + utf8(body ?? "").length + utf8(data ?? "").length;
}

/** What a handshake holds. */
export const handshakePayloadSchema = z.object({
    chatKey: bytesOf(65),
    deviceId: deviceIdSchema,
    list: signedDeviceListSchema,
    /** Sessions that the sender has given up. What was sent on them without a receipt is sent again. */
    broken: z.array(hexOf(16)).max(SESSIONS_PER_DEVICE),
});
export type HandshakePayload = z.infer<typeof handshakePayloadSchema>;
