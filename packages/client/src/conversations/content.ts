import { z } from "zod";

import { toHex } from "@ecmw/crypto";

import type { Randomness } from "../core/tasks/index.ts";

import { InputError } from "../core/errors.ts";

export const MAX_BODY_CHARACTERS = 4000;
/** Room for an edit whose every character JSON has to escape. */
const MAX_DATA_LENGTH = 6 * MAX_BODY_CHARACTERS + 512;
export const TEXT_KIND = "text";

/** Characters as people count them for the limit: an emoji of one code point is one. */
export function countCharacters(text: string): number {
    return Array.from(text).length;
}

export const MAX_MENTIONS = 20;
export const MAX_MENTION_LENGTH = 120;

/** Whom a post mentions: a member's tag, which comes from their key, and the name that stands for it in the text. */
export const mentionsSchema = z
    .array(
        z.object({
            tag: z.string().max(16),
            name: z.string().max(MAX_MENTION_LENGTH),
        }),
    )
    .max(MAX_MENTIONS);
export type Mention = z.infer<typeof mentionsSchema>[number];

/** What an author says, the same in a direct chat and in a channel. */
export const contentSchema = z.object({
    id: z.uuid(),
    kind: z.string().max(32),
    /** The conversation's logical clock. It orders a direct chat, and in a channel only one author's own changes. */
    clock: z.int().nonnegative(),
    sentAt: z.int().nonnegative(),
    /** Shown by a release that does not know the kind. Null marks a control message, which is never shown. */
    body: z
        .string()
        .max(2 * MAX_BODY_CHARACTERS)
        .nullable(),
    /** The kind's own fields, as JSON. */
    data: z.string().max(MAX_DATA_LENGTH).nullable(),
    /** Added to a post that has an "@" as it is sent. A post of release 0.1.0 has none. */
    mentions: mentionsSchema.optional(),
});
export type Content = z.infer<typeof contentSchema>;

/** Trims a message as typed, and refuses one that is empty or too long. */
export function parseBody(text: string): string {
    const body = text.trim();
    if (body === "") throw new InputError("Write a message first.");
    if (
        body.length > 2 * MAX_BODY_CHARACTERS ||
        countCharacters(body) > MAX_BODY_CHARACTERS
    ) {
        throw new InputError("A message can have 4,000 characters at most.");
    }
    return body;
}

/** RFC 9562, version 4. */
export function randomUuid(random: Randomness): string {
    const hex = toHex(random.randomBytes(16));
    const variant = (8 + (Number.parseInt(hex.charAt(16), 16) % 4)).toString(
        16,
    );
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
}
