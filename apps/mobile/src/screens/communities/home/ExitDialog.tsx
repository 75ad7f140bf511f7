import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";
import { type CommunityDetail, hasEnded } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog, PasscodeDialog } from "../../../components";
import { bidiIsolate } from "../../../lib/format";

const EXITS = {
    cancel: {
        action: "Cancel request",
        verb: "Stop waiting for",
        message:
            "Your request and its note are deleted. You need a link that works to ask again.",
    },
    delete: {
        action: "Delete community",
        verb: "Delete",
        message:
            "Nobody can post or join again, and the server erases its posts. Members keep what their devices already have. This cannot be undone.",
    },
    forget: {
        action: "Remove from list",
        verb: "Remove",
        message: "The posts that you kept are erased. This cannot be undone.",
    },
    leave: {
        action: "Leave community",
        verb: "Leave",
        message:
            "Its posts are erased from your devices. You need an invite to come back.",
    },
} as const;

/** Returns the exit that applies to this person: delete, leave, or remove from the list. */
export function exitOf(
    community: CommunityDetail,
): (typeof EXITS)[keyof typeof EXITS] {
    if (hasEnded(community)) return EXITS.forget;
    if (community.status === "waiting") return EXITS.cancel;
    return community.isOwner ? EXITS.delete : EXITS.leave;
}

interface Props extends CommunityProps {
    onClose: () => void;
}

export function ExitDialog({ community, onClose }: Props): ReactNode {
    const { communities } = useAccount();
    const exit = exitOf(community);
    const dialog = {
        confirmLabel: exit === EXITS.cancel ? "Confirm" : exit.verb,
        message: exit.message,
        onClose,
        title: `${exit.verb} ${bidiIsolate(community.name)}?`,
    };
    return exit === EXITS.delete ? (
        <PasscodeDialog
            {...dialog}
            onConfirm={(passcode) => communities.delete(community.id, passcode)}
        />
    ) : (
        <ConfirmDialog
            {...dialog}
            danger
            onConfirm={() => communities.leave(community.id)}
            visible
        />
    );
}
