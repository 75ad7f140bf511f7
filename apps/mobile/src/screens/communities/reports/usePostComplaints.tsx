import { useState } from "react";

import type { Message } from "@ecmw/store/chats";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type CommunityDetail,
    type MemberView,
    outranks,
    reportRecipients,
} from "@ecmw/store/communities";

import type { PostMenu } from "../moderation/usePostModeration";

import { ConfirmDialog, type MenuAction, Notice } from "../../../components";
import { viewOf } from "../../messages/viewOf";
import { Chips } from "../invites/Chips";
import { BlockDialog } from "../members/BlockDialog";
import { REASONS } from "./reasons";

const FIRST_REASON = "Spam or scam";

/** What any member can do about someone else's post, from its menu. */
export function usePostComplaints(
    community: CommunityDetail | undefined,
): PostMenu {
    const { communities, reports } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [reporting, setReporting] = useState<{
        author: MemberView;
        message: Message;
    }>();
    const [reason, setReason] = useState<keyof typeof REASONS>(FIRST_REASON);
    const [isQueued, setIsQueued] = useState(false);
    const [blocking, setBlocking] = useState<MemberView>();

    function actionsFor(message: Message): MenuAction[] {
        const author = communities.author(
            message.conversationId,
            message.senderKey,
        );
        if (!community || !author || author.isSelf) return [];
        const { isGroup, role, staff, status } = community;
        const actions: MenuAction[] = [];
        // Whoever can delete the post needs no report.
        if (
            status === "member" &&
            !isGroup &&
            viewOf(message).hasContent &&
            !outranks(role, author.role) &&
            reportRecipients(staff, author).length > 0
        )
            actions.push({
                icon: "flag-outline",
                label: "Report",
                onPress() {
                    setReason(FIRST_REASON);
                    setReporting({ author, message });
                },
            });
        // They would go on seeing the post, so a moderator blocks from the card.
        if (author.chatKey && role === "member")
            actions.push({
                danger: true,
                icon: "hand-left-outline",
                label: "Block",
                onPress: () => setBlocking(author),
            });
        return actions;
    }

    async function report(message: Message): Promise<void> {
        await reports.send(message, REASONS[reason]);
        setIsQueued(true);
    }

    const overlay = community && (
        <>
            {isQueued && (
                <Notice
                    action={{ label: "OK", onPress: () => setIsQueued(false) }}
                    message={
                        isOnline
                            ? "Your report is on its way."
                            : "Your report will be sent once you are online."
                    }
                />
            )}
            {reporting && (
                <ConfirmDialog
                    confirmLabel="Report"
                    message={`${audienceOf(reporting.author)} will see this post, the reason and that you reported it. Its author is not told. While you are offline, the report waits.`}
                    onClose={() => setReporting(undefined)}
                    onConfirm={() => report(reporting.message)}
                    title="Report this post?"
                    visible
                >
                    <Chips
                        choices={REASONS}
                        onSelect={setReason}
                        selected={reason}
                        title="Reason"
                    />
                </ConfirmDialog>
            )}
            {blocking && (
                <BlockDialog
                    community={community}
                    member={blocking}
                    onClose={() => setBlocking(undefined)}
                />
            )}
        </>
    );
    return { actionsFor, overlay };
}

function audienceOf({ role }: MemberView): string {
    if (role === "owner") return "The moderators";
    return role === "moderator"
        ? "The owner and any other moderators"
        : "The owner and the moderators";
}
