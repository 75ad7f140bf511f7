import { z } from "zod";

import { bytesUpTo, countSchema } from "./codec.ts";
import { signerSchema } from "./requestAuth.ts";
import { SOCKET_BATCH_BYTES } from "./socket.ts";

const PART_BYTES = SOCKET_BATCH_BYTES;

const bodyStartSchema = z.object({
    id: countSchema,
    /** Of the whole body. */
    length: countSchema,
    bytes: bytesUpTo(PART_BYTES),
});
type BodyStart = z.infer<typeof bodyStartSchema>;

/** A route's request on a socket. */
export const callFrame = bodyStartSchema.extend({
    type: z.literal("call"),
    route: z.string().max(100),
    params: z.record(z.string().max(100), z.string().max(300)),
    signer: signerSchema.nullable(),
});
export type CallFrame = z.infer<typeof callFrame>;

/** A sync blob is the largest. */
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

export const replyFrame = bodyStartSchema.extend({
    length: countSchema.max(MAX_REPLY_BYTES),
    type: z.literal("reply"),
    status: countSchema,
    time: countSchema,
});
export type ReplyFrame = z.infer<typeof replyFrame>;

/** Asks for the next part of a call's or a reply's body. */
export const moreFrame = z.object({ type: z.literal("more"), id: countSchema });
export type MoreFrame = z.infer<typeof moreFrame>;

export const partFrame = z.object({
    type: z.literal("part"),
    id: countSchema,
    bytes: bytesUpTo(PART_BYTES),
});
export type PartFrame = z.infer<typeof partFrame>;

export function fitsOnePart(length: number): boolean {
    return length <= PART_BYTES;
}

/** A body that is sent one part at a time, each when the reader asks, so that it holds up no mail and no ping. */
export class OutgoingBody {
    readonly start: BodyStart;
    #rest: Uint8Array;

    constructor(id: number, body: Uint8Array) {
        this.#rest = body;
        this.start = { id, length: body.length, bytes: this.#take() };
    }

    get isSent(): boolean {
        return this.#rest.length === 0;
    }

    nextPart(): PartFrame {
        return { type: "part", id: this.start.id, bytes: this.#take() };
    }

    #take(): Uint8Array {
        const whole = this.#rest;
        this.#rest = whole.subarray(PART_BYTES);
        return fitsOnePart(whole.length)
            ? whole
            : whole.subarray(0, PART_BYTES);
    }
}

/** A body that arrives in parts. It takes only as much memory as has arrived. */
export class IncomingBody {
    readonly #length: number;
    readonly #parts: Uint8Array[] = [];

    constructor(length: number) {
        this.#length = length;
    }

    /** Returns the body once it is whole. Every part but the last is full, so a peer cannot draw it out. */
    add(part: Uint8Array): "malformed" | "more" | Uint8Array {
        const missing = this.#length - this.#parts.length * PART_BYTES;
        if (part.length !== Math.min(missing, PART_BYTES)) return "malformed";
        if (part.length === this.#length) return part;
        this.#parts.push(part);
        if (part.length < missing) return "more";
        const body = new Uint8Array(this.#length);
        this.#parts.forEach((each, index) =>
            body.set(each, index * PART_BYTES),
        );
        return body;
    }
}
