import { z } from "zod";

import { release } from "@ecmw/crypto";
import { countSchema } from "@ecmw/wire";

import { defineCollection, ONLY } from "../../core/database/index.ts";
import { historyRecordSchema } from "../historyRecords.ts";

/** What one sealed part of a backup holds. The manifest comes first, then the tombstones, then the history. */
export const partSchema = z.discriminatedUnion("type", [
    z.object({
        type: z.literal("manifest"),
        madeAt: z.number(),
        channels: z.array(z.string()),
        /** By conversation, the clock up to which it had been deleted. */
        clearedUpTo: z.record(z.string(), z.int()),
    }),
    z.object({
        type: z.literal("tombstones"),
        refs: z.array(
            z.object({
                conversationId: z.string(),
                id: z.string(),
                senderKey: z.string(),
            }),
        ),
    }),
    z.object({
        type: z.literal("history"),
        records: z.array(historyRecordSchema),
    }),
]);
export type BackupPart = z.infer<typeof partSchema>;
export type PartOf<Type> = Extract<BackupPart, { type: Type }>;

/** For when a part has been written, checked or merged. */
export function releaseFiles(part: BackupPart): void {
    if (part.type !== "history") return;
    for (const record of part.records)
        if (record.type === "part") release(record.blob);
}

const actionSchema = z.enum(["import", "save"]);
export type BackupAction = z.infer<typeof actionSchema>;

const outcomeSchema = z.discriminatedUnion("type", [
    z.object({ type: z.literal("saved"), name: z.string() }),
    z.object({
        type: z.literal("imported"),
        added: countSchema,
        /** Posts of channels that the person is no longer in, or that could not be checked. */
        leftOut: countSchema,
    }),
    /** Before anything was changed. */
    z.object({ type: z.literal("refused"), reason: z.string() }),
    z.object({
        type: z.literal("unfinished"),
        action: actionSchema,
        reason: z.string(),
    }),
]);
export type BackupOutcome = z.infer<typeof outcomeSchema>;

const statusSchema = z.object({
    /** When the newest whole backup that this device saved or imported was made. */
    lastMadeAt: z.number().nullable(),
    /** Of the last save or import, until it is dismissed. */
    outcome: outcomeSchema.nullable(),
});
export type BackupStatus = z.infer<typeof statusSchema>;

export const backupStatus = defineCollection({
    name: "backupStatus",
    schema: statusSchema,
    resident: true,
    key: () => ONLY,
});
