import {
    NEW_DEVICE,
    sharesRetry,
    type Undelivered,
} from "@ecmw/client/conversations";

/** An edit, deletion, reaction or timer of this person's that has not reached the others. */
export interface ChangeState extends Pick<Undelivered, "failure" | "state"> {
    kind: string;
}

/** What has not reached the others in one conversation. */
export interface SendStates {
    queued: number;
    failed: number;
    /** Those of the failed that have one Retry between them. */
    sharingRetry: number;
    hasNewDevice: boolean;
    /** Those of the queued and failed that deleting the conversation gives up. */
    lostOnDelete: number;
    /** By the key of the message that shows them. */
    changes: Partial<Record<string, ChangeState[]>>;
}

export function sendStatesOf(records: Undelivered[]): SendStates {
    const unsent = records.filter(({ state }) => state !== "sent");
    const failed = unsent.filter(({ state }) => state === "failed");
    const changes: SendStates["changes"] = {};
    for (const { change, failure, shownOn, state } of records)
        if (change && shownOn !== null)
            (changes[shownOn] ??= []).push({
                failure,
                kind: change.content.kind,
                state,
            });
    return {
        queued: unsent.length - failed.length,
        failed: failed.length,
        sharingRetry: failed.filter(sharesRetry).length,
        hasNewDevice: failed.some(({ failure }) => failure === NEW_DEVICE),
        lostOnDelete: unsent.filter(
            ({ change, state }) =>
                state === "failed" || !change?.outlivesMessage,
        ).length,
        changes,
    };
}

export function byConversation(
    records: Undelivered[],
): Map<string, Undelivered[]> {
    const groups = new Map<string, Undelivered[]>();
    for (const record of records) {
        const group = groups.get(record.conversationId) ?? [];
        groups.set(record.conversationId, group);
        group.push(record);
    }
    return groups;
}
