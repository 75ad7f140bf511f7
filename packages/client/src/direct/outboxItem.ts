import { z } from "zod";

import { bytesOf, bytesUpTo, tryDecode } from "@ecmw/wire";
import {
    envelopeKinds,
    MAX_CIPHERTEXT_BYTES,
    MAX_CONTENT_BYTES,
} from "@ecmw/wire/relay";

import type { Content } from "../conversations/index.ts";

import { defineCollection } from "../core/database/index.ts";
import { HANDSHAKE_LIFETIME } from "../identity/index.ts";
import { envelopePayloadSchema } from "./payload.ts";

export const NOT_JOINED = "This person hasn't joined yet";
export const MAX_RESENDS = 5;

/** An item's progress to one device. It starts unsealed, is sealed, is acknowledged, and is dropped at its receipt. */
const deliverySchema = z.object({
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
    /** The server took an earlier copy, which has rung the device if anything could. */
    isRepeat: z.boolean().optional(),
});
export type DeviceDelivery = z.infer<typeof deliverySchema>;

const outboxItemSchema = z.object({
    id: z.string(),
    to: z.string(),
    kind: z.enum(envelopeKinds),
    payload: bytesUpTo(MAX_CONTENT_BYTES),
    /**
     * - "message": has a bubble whose state follows it, or is a request. It is copied to our other devices.
     * - "signal": a control message that is copied to our other devices.
     * - "plumbing": anything else, such as a receipt, a profile or one of those copies.
     */
    role: z.enum(["message", "signal", "plumbing"]),
    /** For the whole account, and not for one device. */
    toAll: z.boolean(),
    postedAt: z.number(),
    /** For a handshake: when its prekeys were asked for. Unlike `postedAt`, it follows a clock that is set back. */
    claimedAt: z.number().optional(),
    /** The furthest that any of its deliveries has got. */
    state: z.enum(["queued", "sent", "delivered", "failed"]),
    /** Its deliveries, one for each device. Null until the recipient's devices are known. */
    parcels: z.array(deliverySchema).nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export function outboxKey({ id, to }: Pick<OutboxItem, "id" | "to">): string {
    return `${id} ${to}`;
}

export const outboxItems = defineCollection({
    name: "letters",
    schema: outboxItemSchema,
    resident: true,
    key: outboxKey,
    position: ({ postedAt }) => postedAt,
});

export function contentOf({ payload }: OutboxItem): Content | null {
    const opened = tryDecode(envelopePayloadSchema, payload);
    return opened?.type === "content" ? opened.content : null;
}

export function deliveryTo(deviceId: string): DeviceDelivery {
    return { deviceId, envelope: null, ackedAt: null, resends: 0 };
}

export function isUnsealed({ ackedAt, envelope }: DeviceDelivery): boolean {
    return envelope === null && ackedAt === null;
}

/** Whether it is a handshake whose prekeys the recipient may have deleted by the time that it arrives. */
export function isStaleHandshake(
    { claimedAt, kind, postedAt }: OutboxItem,
    now: number,
): boolean {
    return (
        kind === "handshake" &&
        Math.abs(now - (claimedAt ?? postedAt)) > HANDSHAKE_LIFETIME
    );
}

/** Whether any of it has still to reach the server. */
export function isWaiting({ parcels, state }: OutboxItem): boolean {
    return (
        state !== "failed" &&
        (parcels?.some(({ ackedAt }) => ackedAt === null) ?? true)
    );
}

/** Whether it is something that the person said or did, which the server has and no device has receipted. */
export function awaitsFirstReceipt({ role, state }: OutboxItem): boolean {
    return role !== "plumbing" && state === "sent";
}

/** Whether it is our profile, or the like: for someone else's account, and shown nowhere. */
export function isProfile(
    { role, to, toAll }: OutboxItem,
    ownKey: string,
): boolean {
    return role === "plumbing" && toAll && to !== ownKey;
}

/** Profiles, probes, their handshakes and repeats of what was sent give way to everything else. */
export function isUrgent(
    { kind, role, state, to }: OutboxItem,
    ownKey: string,
): boolean {
    return (
        to === ownKey ||
        kind === "receipt" ||
        (role !== "plumbing" && state === "queued")
    );
}
