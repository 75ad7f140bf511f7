import { z } from "zod";

import { defineAnnotation } from "../annotations.ts";

/** One emoji: a flag, or pictures with their modifiers and joiners. */
const EMOJI =
    /\p{RI}{2}|\p{ExtPict}(?:\p{EMod}|\ufe0f|\u200d\p{ExtPict}|[\u{e0020}-\u{e007f}]){0,12}/gu;

export function findEmoji(text: string): string[] {
    return text.match(EMOJI) ?? [];
}

export function isEmoji(text: string): boolean {
    return findEmoji(text)[0] === text;
}

/** A null emoji takes the reaction back. */
export const reactionKind = defineAnnotation({
    name: "react",
    field: "reactions",
    schema: z.object({
        emoji: z
            .string()
            .refine(isEmoji, "A reaction is one emoji.")
            .nullable(),
    }),
});
