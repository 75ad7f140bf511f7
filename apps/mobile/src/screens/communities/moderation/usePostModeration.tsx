import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { type Message, messageKey } from "@ecmw/store/chats";
import {
    type CommunityDetail,
    may,
    type MemberView,
    outranks,
} from "@ecmw/store/communities";

import { ConfirmDialog, type MenuAction, Notice } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { viewOf } from "../../messages/viewOf";
import { ShutOutDialog, shutOutLabel } from "./ShutOutDialog";

export interface PostMenu {
    actionsFor: (message: Message) => MenuAction[];
    /** The dialogs and errors of those actions. */
    overlay: ReactNode;
}

/** What the owner and the moderators can do from a post's menu. */
export function usePostModeration(
    community: CommunityDetail | undefined,
): PostMenu {
    const { communities, moderation } = useAccount();
    const [deleting, setDeleting] = useState<Message>();
    const [shuttingOut, setShuttingOut] = useState<MemberView>();
    const pinning = useAsyncCallback((message: Message, isPinned: boolean) =>
        isPinned ? moderation.unpin(message) : moderation.pin(message),
    );

    function actionsFor(message: Message): MenuAction[] {
        const author = communities.author(
            message.conversationId,
            message.senderKey,
        );
        if (community?.status !== "member" || !author) return [];
        const { channels, role } = community;
        const { hasContent } = viewOf(message);
        const isPinned = channels.some(({ pinned }) =>
            pinned.some((each) => messageKey(each) === messageKey(message)),
        );
        const shutOut = shutOutLabel(community, author);
        const actions: MenuAction[] = [];
        if (
            hasContent &&
            may(role, "pinPosts") &&
            message.expiresAt === undefined
        )
            actions.push({
                icon: "pin-outline",
                label: isPinned ? "Unpin" : "Pin",
                onPress: () => pinning.run(message, isPinned),
            });
        if (
            hasContent &&
            may(role, "deletePosts") &&
            outranks(role, author.role)
        )
            actions.push({
                danger: true,
                icon: "trash-bin-outline",
                label: "Delete for everyone",
                onPress: () => setDeleting(message),
            });
        if (shutOut)
            actions.push({
                danger: true,
                icon: "ban-outline",
                label: shutOut,
                onPress: () => setShuttingOut(author),
            });
        return actions;
    }

    const overlay = (
        <>
            <Notice
                action={{ label: "OK", onPress: pinning.clearError }}
                message={pinning.error}
                tone="error"
            />
            {deleting && (
                <ConfirmDialog
                    confirmLabel="Delete"
                    danger
                    message="You erase this post for every member. They may already have read it."
                    onClose={() => setDeleting(undefined)}
                    onConfirm={() => moderation.deletePost(deleting)}
                    title="Delete for everyone?"
                    visible
                />
            )}
            {community && shuttingOut && (
                <ShutOutDialog
                    community={community}
                    member={shuttingOut}
                    onClose={() => setShuttingOut(undefined)}
                />
            )}
        </>
    );
    return { actionsFor, overlay };
}
