import { z } from "zod";

import { bytesOf, bytesUpTo } from "@ecmw/wire";
import {
    envelopeKinds,
    MAX_CIPHERTEXT_BYTES,
    MAX_CONTENT_BYTES,
} from "@ecmw/wire/relay";

import { defineCollection } from "../core/database/index.ts";

export const NOT_JOINED = "This person hasn't joined yet";
export const MAX_RESENDS = 5;

/** One letter's way to one device: unsealed, then sealed, then acknowledged, until the receipt ends it. */
const parcelSchema = z.object({
    deviceId: z.string(),
    /** Saved before it is sent, so that every retry is the same bytes. */
    envelope: z
        .object({
            id: z.string(),
            sessionId: z.string(),
            fromKey: bytesOf(32),
            ciphertext: bytesUpTo(MAX_CIPHERTEXT_BYTES),
        })
        .nullable(),
    /** When the server acknowledged it. No two are equal, so these also give the mailbox's order. */
    ackedAt: z.number().nullable(),
    resends: z.int(),
});
export type Parcel = z.infer<typeof parcelSchema>;

const letterSchema = z.object({
    id: z.string(),
    to: z.string(),
    kind: z.enum(envelopeKinds),
    payload: bytesUpTo(MAX_CONTENT_BYTES),
    /** "message" has a bubble whose state follows it. It and "signal" are copied to our other devices. */
    role: z.enum(["message", "signal", "plumbing"]),
    /** For the whole account, and not for one device. */
    toAll: z.boolean(),
    postedAt: z.number(),
    /** The furthest that any of its parcels has got. */
    state: z.enum(["queued", "sent", "delivered", "failed"]),
    /** Null until the recipient's devices are known. */
    parcels: z.array(parcelSchema).nullable(),
});
export type Letter = z.infer<typeof letterSchema>;

export function letterKey({ id, to }: Pick<Letter, "id" | "to">): string {
    return `${id} ${to}`;
}

export const letters = defineCollection({
    name: "letters",
    schema: letterSchema,
    resident: true,
    key: letterKey,
    position: ({ postedAt }) => postedAt,
});

export function parcelFor(deviceId: string): Parcel {
    return { deviceId, envelope: null, ackedAt: null, resends: 0 };
}

export function isUnsealed({ ackedAt, envelope }: Parcel): boolean {
    return envelope === null && ackedAt === null;
}

/** Whether any of it has still to reach the server. */
export function isWaiting({ parcels, state }: Letter): boolean {
    return (
        state !== "failed" &&
        (parcels?.some(({ ackedAt }) => ackedAt === null) ?? true)
    );
}
