import type { Message, MessageRef } from "../../conversations/index.ts";
import type { MemberView } from "./views.ts";

export const REPORT_REASONS = ["spam", "abuse", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A post with all the reports of it. */
export interface ReportedPost {
    /** Undefined while `message` is. */
    author: MemberView | undefined;
    channelName: string;
    /** Undefined if this device has not fetched it. */
    message: Message | undefined;
    ref: MessageRef;
    reports: { by: MemberView; reason: ReportReason }[];
}

export interface ActiveMember {
    /** Posted since midnight UTC, on the server's word. */
    bytes: number;
    member: MemberView;
}

/** Who is told when this person reports a post by `author`. */
export function reportRecipients(
    staff: MemberView[],
    author: Pick<MemberView, "key">,
): (MemberView & { chatKey: string })[] {
    return staff.flatMap(({ chatKey, ...each }) =>
        chatKey &&
        each.status === "member" &&
        !each.isSelf &&
        each.key !== author.key
            ? [{ ...each, chatKey }]
            : [],
    );
}
