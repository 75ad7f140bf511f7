import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";
import { type CommunityDetail, hasEnded } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog } from "../../../components";
import { bidiIsolate } from "../../../lib/format";

const EXITS = {
    delete: {
        action: "Delete community",
        verb: "Delete",
        message:
            "Nobody can post or join again, and the server erases its posts. Members keep what their devices already have. This cannot be undone.",
        method: "delete",
    },
    forget: {
        action: "Remove from list",
        verb: "Remove",
        message: "The posts that you kept are erased. This cannot be undone.",
        method: "leave",
    },
    leave: {
        action: "Leave community",
        verb: "Leave",
        message:
            "Its posts are erased from your devices. You need an invite to come back.",
        method: "leave",
    },
} as const;

/** Returns the exit that applies to this person: delete, leave, or remove from the list. */
export function exitOf(
    community: CommunityDetail,
): (typeof EXITS)[keyof typeof EXITS] {
    if (hasEnded(community)) return EXITS.forget;
    return community.isOwner ? EXITS.delete : EXITS.leave;
}

interface Props extends CommunityProps {
    onClose: () => void;
}

export function ExitDialog({ community, onClose }: Props): ReactNode {
    const { communities } = useAccount();
    const { message, method, verb } = exitOf(community);
    return (
        <ConfirmDialog
            confirmLabel={verb}
            danger
            message={message}
            onClose={onClose}
            onConfirm={() => communities[method](community.id)}
            title={`${verb} ${bidiIsolate(community.name)}?`}
            visible
        />
    );
}
