import type { ReactNode } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type CommunityDetail,
    deleteCommunity,
    hasEnded,
    leaveCommunity,
} from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog } from "../../../components";
import { bidiIsolate } from "../../../lib/format";

const EXITS = {
    delete: {
        action: "Delete community",
        verb: "Delete",
        message:
            "Nobody can post or join again, and the server erases its posts. Members keep what their devices already have. This cannot be undone.",
        run: deleteCommunity,
    },
    forget: {
        action: "Remove from list",
        verb: "Remove",
        message: "The posts that you kept are erased. This cannot be undone.",
        run: leaveCommunity,
    },
    leave: {
        action: "Leave community",
        verb: "Leave",
        message:
            "Its posts are erased from your devices. You need an invite to come back.",
        run: leaveCommunity,
    },
};

/** The one way in which this person can be rid of the community. */
export function exitOf(community: CommunityDetail): typeof EXITS.leave {
    if (hasEnded(community)) return EXITS.forget;
    return community.isOwner ? EXITS.delete : EXITS.leave;
}

interface Props extends CommunityProps {
    onClose: () => void;
}

export function ExitDialog({ community, onClose }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const { message, run, verb } = exitOf(community);
    return (
        <ConfirmDialog
            confirmLabel={verb}
            danger
            message={message}
            onClose={onClose}
            onConfirm={() => dispatch(run(community.id))}
            title={`${verb} ${bidiIsolate(community.name)}?`}
            visible
        />
    );
}
