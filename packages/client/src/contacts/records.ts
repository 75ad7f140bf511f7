import { z } from "zod";

import { RING_KEY_BYTES } from "@ecmw/crypto/session";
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
    /** The address of the wallet account chosen for them. Without one, it is the first account. */
    account: z.string().optional(),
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

const chosenAccountSchema = z.object({
    publicKey: z.string(),
    address: z.string(),
});

export function chosenAccountKey({
    address,
    publicKey,
}: z.infer<typeof chosenAccountSchema>): string {
    return `${publicKey} ${address}`;
}

/** Every wallet account ever chosen for a contact. Each has its own record, so that two devices' choices both stay. */
export const chosenAccounts = defineCollection({
    name: "chosenAccounts",
    schema: chosenAccountSchema,
    resident: true,
    key: chosenAccountKey,
});

const profileSchema = z.object({
    publicKey: z.string(),
    name: z.string(),
    address: z.string().nullable(),
    pass: hexOf(16),
    /** Rings their locked devices. A profile of release 0.1.0 has none. */
    ringKey: hexOf(RING_KEY_BYTES).optional(),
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
        ringKey: hexOf(RING_KEY_BYTES).optional(),
        wallet: z
            .object({ address: z.string().max(42), proof: hexOf(65) })
            .nullable(),
    }),
);
