import { z } from "zod";

import { hexOf } from "@ecmw/wire";
import { channelIdSchema, communityIdSchema } from "@ecmw/wire/communities";

import {
    defineKind,
    messageKey,
    type MessageRef,
    targetSchema,
} from "../../conversations/index.ts";
import { defineCollection } from "../../core/database/index.ts";
import { REPORT_REASONS } from "../api/reports.ts";
import { conversationIdOf } from "../state/conversationIds.ts";

/** Only a pointer, so that a report can neither forge a post nor outlive one. */
const subjectSchema = z.object({
    community: communityIdSchema,
    channel: channelIdSchema,
    post: targetSchema,
});
export type ReportSubject = z.infer<typeof subjectSchema>;

const sentSchema = subjectSchema.extend({
    reason: z.enum(REPORT_REASONS),
    /** The sender's member key. Its card must prove their chat key. */
    member: hexOf(32),
});
export type SentReport = z.infer<typeof sentSchema>;

export const reportKind = defineKind("postReport", sentSchema);
/** From a moderator to their own other devices. */
export const dismissalKind = defineKind("reportDismissal", subjectSchema);

const reportSchema = sentSchema.extend({
    chatKey: z.string(),
    receivedAt: z.number(),
    /** A dismissed one is kept, so that a repeat does not bring it back. */
    state: z.enum(["unchecked", "open", "dismissed"]),
});
export type Report = z.infer<typeof reportSchema>;

export function postOf({
    channel,
    community,
    post,
}: ReportSubject): MessageRef {
    return { conversationId: conversationIdOf(community, channel), ...post };
}

export function reportKey(report: ReportSubject & { chatKey: string }): string {
    return `${report.chatKey} ${messageKey(postOf(report))}`;
}

export const reports = defineCollection({
    name: "communityReports",
    schema: reportSchema,
    resident: true,
    key: reportKey,
});
