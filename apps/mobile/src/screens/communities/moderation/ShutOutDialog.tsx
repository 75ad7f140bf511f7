import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    type CommunityDetail,
    may,
    type MemberView,
    outranks,
} from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog, SwitchRow } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { MemberRow } from "../members/MemberRow";

const WAYS = {
    purge: {
        verb: "Delete",
        label: "Delete all their posts",
        message:
            "Every member's app erases all that they posted here. This cannot be undone.",
    },
    remove: {
        verb: "Remove",
        label: "Remove member",
        message:
            "They keep what they have already read, get nothing new, and cannot join again unless you unban them.",
    },
    suspend: {
        verb: "Suspend",
        label: "Suspend member",
        message:
            "They can no longer post. The owner's app removes them when it is next online, and until then only the server keeps them from reading.",
    },
};
const LINKS_NEED_APPROVAL =
    "Open links keep working, but from now on whoever uses one waits for approval.";
const REMOVED_FROM_GROUP =
    "They keep what they have already read, and get nothing new. You can add them again.";
type Way = keyof typeof WAYS;

function wayFor(
    { role, status }: CommunityDetail,
    member: MemberView,
): undefined | Way {
    if (
        status !== "member" ||
        !may(role, "suspendMembers") ||
        !outranks(role, member.role)
    )
        return undefined;
    if (member.status === "banned" || member.status === "suspended")
        return "purge";
    return may(role, "manage") ? "remove" : "suspend";
}

function effectOf(way: Way, { isGroup }: CommunityDetail): string {
    const { message } = WAYS[way];
    if (isGroup) return way === "remove" ? REMOVED_FROM_GROUP : message;
    return way === "purge" ? message : `${message} ${LINKS_NEED_APPROVAL}`;
}

/** What this person can do about a member, if anything. */
export function shutOutLabel(
    community: CommunityDetail,
    member: MemberView,
): string | undefined {
    const way = wayFor(community, member);
    return way && WAYS[way].label;
}

interface Props extends CommunityProps {
    member: MemberView;
    onClose: () => void;
}

/** The owner removes, and a moderator suspends. Of someone who is out already, only the posts are left to delete. */
export function ShutOutDialog({
    community,
    member,
    onClose,
}: Props): ReactNode {
    const { communities, moderation } = useAccount();
    const [way = "suspend"] = useState(() => wayFor(community, member));
    const [deletesPosts, setDeletesPosts] = useState(way === "purge");
    const { verb } = WAYS[way];
    const name = bidiIsolate(member.name);
    return (
        <ConfirmDialog
            confirmLabel={verb}
            danger
            message={effectOf(way, community)}
            onClose={onClose}
            onConfirm={() =>
                way === "remove"
                    ? communities.removeMember(community.id, member.key, {
                          deletesPosts,
                      })
                    : moderation.suspend(community.id, member.key, {
                          deletesPosts,
                      })
            }
            title={
                way === "purge"
                    ? `Delete all posts of ${name}?`
                    : `${verb} ${name}?`
            }
            visible
        >
            <MemberRow member={member} />
            {way !== "purge" && (
                <SwitchRow
                    icon="trash-bin-outline"
                    onChange={setDeletesPosts}
                    title={WAYS.purge.label}
                    value={deletesPosts}
                />
            )}
        </ConfirmDialog>
    );
}
