import { z } from "zod";

import { bytesOf, bytesUpTo, countSchema, hexOf } from "../codec.ts";
import { defineRoute } from "../route.ts";
import { DAY } from "../time.ts";

export const MAX_DEVICES = 5;
export const ONE_TIME_PREKEYS = 20;
/** The last of a set go only to those who hold the account's pass. */
export const RESERVED_PREKEYS = ONE_TIME_PREKEYS / 2;
export const REMEMBERED_REMOVALS = 64;
export const DEVICE_LIST_LABEL = "device list";

/** List versions start from the day, so a list signed after a server lost its data still outranks what peers hold. */
export const VERSIONS_PER_DAY = 256;
/** Allows for a phone whose date is a year slow. */
const VERSION_LEAD = 400 * DAY;

/** The limit rises every few minutes, so no list can use up the versions for good. */
export function maxListVersion(now: number): number {
    return Math.floor(((now + VERSION_LEAD) / DAY) * VERSIONS_PER_DAY);
}

export const deviceIdSchema = hexOf(16);

const deviceEntrySchema = z.object({
    id: deviceIdSchema,
    /** Ed25519: signs this device's prekeys. */
    signingKey: bytesOf(32),
    /** X25519: the device's identity in a handshake. */
    exchangeKey: bytesOf(32),
    /** Ed25519: opens the device's socket, and nothing else. */
    transportKey: bytesOf(32),
    /** Name and pairing time, encrypted for the account's own devices. */
    label: bytesUpTo(320),
});
export type DeviceEntry = z.infer<typeof deviceEntrySchema>;

export const deviceListSchema = z.object({
    format: z.literal(1),
    version: countSchema,
    /** Empty once the last device has been erased. */
    devices: z
        .array(deviceEntrySchema)
        .max(MAX_DEVICES)
        .refine(
            (devices) =>
                new Set(devices.map(({ id }) => id)).size === devices.length,
        ),
    /** The latest devices that were removed on purpose, each by its `removalMark`. */
    removed: z.array(hexOf(4)).max(REMEMBERED_REMOVALS),
});
export type DeviceList = z.infer<typeof deviceListSchema>;

export function removalMark(deviceId: string): string {
    return deviceId.slice(0, 8);
}

export const signedDeviceListSchema = z.object({
    body: bytesUpTo(3500),
    signature: bytesOf(64),
});
export type SignedDeviceList = z.infer<typeof signedDeviceListSchema>;

export const prekeySchema = z.object({
    id: hexOf(8),
    exchangeKey: bytesOf(32),
    kemKey: bytesOf(1184),
    signature: bytesOf(64),
});

const prekeyUploadSchema = z.object({
    deviceId: deviceIdSchema,
    signed: prekeySchema,
    oneTime: z.array(prekeySchema).max(ONE_TIME_PREKEYS),
});
export type PrekeyUpload = z.infer<typeof prekeyUploadSchema>;

export const prekeyBundleSchema = z.object({
    signed: prekeySchema,
    oneTime: prekeySchema.nullable(),
});

const accountParams = z.object({ account: hexOf(32) });

/** Registers the identity or replaces its device list, by compare-and-swap on the version. */
export const publishIdentity = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "POST",
    path: "/identity",
    perMinute: 30,
    body: z.object({
        list: signedDeviceListSchema,
        replaces: countSchema.nullable(),
        /** Counts only for a new account. After that the pass comes with the sync blob. */
        passHash: bytesOf(32),
        /** With the list, so that nobody sees a device that cannot be written to yet. */
        prekeys: prekeyUploadSchema.nullable(),
    }),
});

export const readIdentity = defineRoute({
    auth: "none",
    carrier: "anonymous",
    method: "GET",
    path: "/identity/:account",
    params: accountParams,
    reply: z.object({ list: signedDeviceListSchema.nullable() }),
});

/** Asking for it on the anonymous socket would name that socket. */
export const readOwnIdentity = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "GET",
    path: "/identity",
    reply: readIdentity.reply,
});

export const replacePrekeys = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "PUT",
    path: "/prekeys",
    perMinute: 30,
    body: prekeyUploadSchema,
});

export const claimPrekeys = defineRoute({
    auth: "none",
    carrier: "anonymous",
    method: "POST",
    path: "/identity/:account/prekeys",
    perMinute: 120,
    params: accountParams,
    body: z.object({
        deviceId: deviceIdSchema,
        /** The pass that `send` takes. It gives access to the reserved one-time prekeys. */
        pass: bytesOf(16).nullable(),
    }),
    reply: z.object({ bundle: prekeyBundleSchema.nullable() }),
});

/** For a session with another of the account's devices. */
export const claimOwnPrekeys = defineRoute({
    auth: "identity",
    carrier: "account",
    method: "POST",
    path: "/prekeys/claim",
    perMinute: claimPrekeys.perMinute,
    body: claimPrekeys.body.omit({ pass: true }),
    reply: claimPrekeys.reply,
});

/** What the server holds for a device: sent when it connects, and when its account's list changes. */
export const deviceStatusFrame = z.object({
    type: z.literal("standing"),
    listVersion: countSchema,
    signedPrekeyId: hexOf(8).nullable(),
    oneTimePrekeyIds: z.array(hexOf(8)).max(ONE_TIME_PREKEYS),
});
export type DeviceStatus = z.infer<typeof deviceStatusFrame>;
