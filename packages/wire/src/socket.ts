import { z } from "zod";

import type { Carrier } from "./route.ts";

import { bytesOf, encode } from "./codec.ts";
import { originSchema } from "./requestAuth.ts";
import { PROTOCOL_FIELD, PROTOCOL_VERSION } from "./version.ts";

export type SocketCarrier = Exclude<Carrier, "http">;

export const SOCKET_PATHS: Record<SocketCarrier, string> = {
    account: "/socket",
    anonymous: "/socket/anonymous",
};

export function socketUrl(serverUrl: string, carrier: SocketCarrier): string {
    return `${serverUrl.replace(/^http/, "ws")}${SOCKET_PATHS[carrier]}?${PROTOCOL_FIELD}=${PROTOCOL_VERSION}`;
}

export const SOCKET_LABEL = "socket";
export const LISTEN_KEY_LABEL = "listen key";
/** A socket message is an array of frames. Writers start a new one once it passes the batch size. */
export const SOCKET_BATCH_BYTES = 128 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 512 * 1024;

export const SocketClose = {
    malformed: 4400,
    unauthorized: 4401,
    wrongCarrier: 4403,
    unknownDevice: 4404,
    replaced: 4409,
    wrongServer: 4421,
    appTooOld: 4426,
    tooFast: 4429,
} as const;

export interface Frame {
    type: string;
}
export type FrameSchema<Parsed extends Frame> = z.ZodType<Parsed> & {
    shape: { type: z.ZodLiteral<Parsed["type"]> };
};

/** A frame that a device sends, with the one socket that may carry it. */
export type DeviceFrame<
    Parsed extends Frame,
    By extends SocketCarrier,
> = FrameSchema<Parsed> & { carrier: By };

export function carriedBy<By extends SocketCarrier, Schema extends z.ZodType>(
    carrier: By,
    schema: Schema,
): Schema & { carrier: By } {
    return Object.assign(schema, { carrier });
}

export const frameBatchSchema = z
    .array(z.looseObject({ type: z.string() }))
    .max(4096);

export const challengeFrame = z.object({
    type: z.literal("challenge"),
    format: z.literal(1),
    nonce: bytesOf(16),
});
export const authFrame = z.object({
    type: z.literal("auth"),
    origin: originSchema,
    mailbox: bytesOf(32),
    signature: bytesOf(64),
});
export type AuthFrame = z.infer<typeof authFrame>;

/** What a device signs to answer a challenge, and what every other signature on that socket covers. */
export function socketTranscript(
    origin: string,
    nonce: Uint8Array,
): Uint8Array {
    return encode([origin, nonce]);
}

export const readyFrame = z.object({ type: z.literal("ready") });
/** The server answers with a "pong" frame, which has no fields. */
export const pingFrame = z.object({ type: z.literal("ping") });
