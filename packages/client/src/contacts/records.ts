import { z } from "zod";

import { hexOf } from "@ecmw/wire";

import { defineKind } from "../conversations/index.ts";
import { defineCollection } from "../core/database/index.ts";

const contactSchema = z.object({
    publicKey: z.string(),
    nickname: z.string().nullable(),
    addedAt: z.number(),
    /** False for a stranger who was blocked or named, but never accepted. */
    accepted: z.boolean(),
    blocked: z.boolean(),
    shareAddress: z.boolean(),
    /** The addresses of the wallet accounts chosen for them, the present one last. Without any, it is the first account. */
    accounts: z.array(z.string()).optional(),
});
export type Contact = z.infer<typeof contactSchema>;

/** "stranger": their messages show as a request, to accept or block. */
export type Relation = "accepted" | "blocked" | "stranger";

export function relationOf(contact: Contact | undefined): Relation {
    if (contact?.blocked) return "blocked";
    return contact?.accepted ? "accepted" : "stranger";
}

/** What this person decided about someone. */
export const contactRecords = defineCollection({
    name: "contacts",
    schema: contactSchema,
    resident: true,
    key: ({ publicKey }) => publicKey,
});

const profileSchema = z.object({
    publicKey: z.string(),
    name: z.string(),
    address: z.string().nullable(),
    pass: hexOf(16),
    clock: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

/** What someone said about themselves. The address is kept only if its key signed for their chat key. */
export const profiles = defineCollection({
    name: "profiles",
    schema: profileSchema,
    resident: true,
    key: ({ publicKey }) => publicKey,
});

export const profileKind = defineKind(
    "profile",
    z.object({
        name: z.string().max(200),
        pass: hexOf(16),
        wallet: z
            .object({ address: z.string().max(42), proof: hexOf(65) })
            .nullable(),
    }),
);
