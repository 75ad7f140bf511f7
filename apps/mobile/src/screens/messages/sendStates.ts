import { useAppSelector } from "@ecmw/store";
import {
    type ChangeState,
    editKind,
    type Message,
    messageKey,
    pollClosingKind,
    reactionKind,
    retractionKind,
    timerKind,
    voteKind,
} from "@ecmw/store/chats";

export const STATE_NAMES: Record<Message["state"], string> = {
    queued: "Queued",
    sent: "Sent",
    delivered: "Delivered",
    failed: "Failed",
};

export const STATE_COLORS = {
    queued: "pending",
    sent: "muted",
    delivered: "muted",
    failed: "danger",
} as const;

const WORST_FIRST = ["failed", "queued", "sent"] as const;

const CHANGE_NAMES: Partial<Record<string, string>> = {
    [editKind.name]: "Edit",
    [pollClosingKind.kind.name]: "Closing",
    [voteKind.kind.name]: "Vote",
    [reactionKind.kind.name]: "Reaction",
    [retractionKind.name]: "Deletion",
    [timerKind.name]: "Timer",
};

const NO_CHANGES: ChangeState[] = [];

/** This person's changes to a message that have not reached the others. */
export function useChanges(message: Message): ChangeState[] {
    return useAppSelector(
        ({ chats }) =>
            chats.byId[message.conversationId]?.sendStates.changes[
                messageKey(message)
            ] ?? NO_CHANGES,
    );
}

/** Such as "Edit queued". */
export function describeChange({ kind, state }: ChangeState): string {
    return `${CHANGE_NAMES[kind] ?? "Change"} ${state}`;
}

export function worstOf(states: Message["state"][]): Message["state"] {
    return WORST_FIRST.find((state) => states.includes(state)) ?? "delivered";
}
