import { z } from "zod";

import type { Transaction } from "../core/database/index.ts";

import { defineCollection, ONLY } from "../core/database/index.ts";

const sharedSchema = z.object({
    displayName: z.string().default(""),
    /** ISO 4217. */
    currency: z
        .string()
        .regex(/^[A-Z]{3}$/)
        .default("USD"),
    notifications: z.boolean().default(true),
    autoLockMinutes: z
        .int()
        .min(0)
        .max(24 * 60)
        .default(5),
});
export type SettingValues = z.infer<typeof sharedSchema>;

/** The settings that follow the account. Biometric unlock belongs to one phone, so the vault holds it. */
export const sharedSettings = defineCollection({
    name: "settings",
    schema: sharedSchema,
    resident: true,
    key: () => ONLY,
});

export const DEFAULT_SETTINGS = sharedSchema.parse({});

export function sharedSettingsIn(
    records: Pick<Transaction, "peek">,
): SettingValues {
    return records.peek(sharedSettings, ONLY) ?? DEFAULT_SETTINGS;
}
