import type { ReportReason } from "@ecmw/store/communities";

export const REASONS = {
    "Spam or scam": "spam",
    Abuse: "abuse",
    Other: "other",
} as const satisfies Record<string, ReportReason>;

export function labelOfReason(reason: ReportReason): string {
    return (
        Object.entries(REASONS).find(([, each]) => each === reason)?.[0] ??
        reason
    );
}
