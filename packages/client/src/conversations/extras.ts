import { z } from "zod";

import { DAY, SECOND } from "@ecmw/wire";

import type { Content } from "./content.ts";

import { addData, readData } from "./kind.ts";
import { type Message, messageKey } from "./records.ts";

/** Another message of the same conversation. */
export const targetSchema = z.object({
    id: z.uuid(),
    /** A chat key, or the member key of an author whose card proves none. */
    senderKey: z.string().regex(/^(0x04[0-9a-f]{128}|[0-9a-f]{64})$/),
});
export type Target = z.infer<typeof targetSchema>;

export const timerSecondsSchema = z
    .int()
    .min(0)
    .max((365 * DAY) / SECOND);

/** Fields that a message of any kind can have, beside its kind's own. */
const extrasSchema = z.object({
    /** Only a pointer, so that a quote can be neither forged nor outlive its original. */
    replyTo: targetSchema.optional(),
    /** Seconds until it disappears. */
    lifetime: timerSecondsSchema.optional(),
});
export type Extras = z.infer<typeof extrasSchema>;

export function extrasOf(content: Pick<Content, "data">): Extras {
    return readData(extrasSchema, content) ?? {};
}

/** The key of the message that this one replies to. */
export function quotedKeyOf(message: Message): string | undefined {
    const { replyTo } = extrasOf(message);
    return replyTo && messageKey({ ...message, ...replyTo });
}

export function withExtras(data: null | string, extras: Extras): null | string {
    if (!extras.replyTo && !extras.lifetime) return data;
    return addData(data, extrasSchema.parse(extras));
}
