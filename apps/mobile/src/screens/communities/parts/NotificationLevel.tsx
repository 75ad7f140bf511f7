import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type ChannelView,
    type NotificationLevel,
    selectCommunityOfChannel,
} from "@ecmw/store/communities";

import { ChoiceSheet, Notice, Row } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

const NAMES: Record<NotificationLevel, string> = {
    all: "All posts",
    mentions: "Mentions only",
    none: "None",
};

interface SheetProps {
    channel: ChannelView;
    isCommunityMuted: boolean;
    /** A group has no name for its channel, and no community to follow. */
    isGroup?: boolean | undefined;
    visible: boolean;
    onClose: () => void;
}

/** Keep it mounted, since it also shows a save that failed. */
export function NotificationLevelSheet({
    channel,
    isCommunityMuted,
    isGroup,
    ...sheet
}: SheetProps): ReactNode {
    const { notificationLevels } = useAccount();
    const choose = useAsyncCallback((level: "default" | NotificationLevel) =>
        notificationLevels.set(
            channel.conversationId,
            level === "default" ? null : level,
        ),
    );
    return (
        <>
            <Notice message={choose.error} tone="error" />
            <ChoiceSheet<"default" | NotificationLevel>
                choices={(
                    [
                        {
                            title: "Default",
                            subtitle: isCommunityMuted
                                ? "None, while the community is muted"
                                : "All posts, unless you mute the community",
                            value: "default",
                        },
                        { title: NAMES.all, value: "all" },
                        {
                            title: NAMES.mentions,
                            subtitle: "Posts that mention you or @everyone",
                            value: "mentions",
                        },
                        {
                            title: NAMES.none,
                            subtitle: "Mentions are still counted",
                            value: "none",
                        },
                    ] as const
                ).slice(isGroup ? 1 : 0)}
                onSelect={choose.run}
                selected={
                    channel.hasOwnLevel || isGroup ? channel.level : "default"
                }
                title={
                    isGroup
                        ? "Notifications"
                        : `Notifications for #${channel.name}`
                }
                {...sheet}
            />
        </>
    );
}

/** Shows nothing for a channel that is gone. */
export function NotificationLevelRow({
    conversationId,
}: Pick<ChannelView, "conversationId">): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const community = useAppSelector((state) =>
        selectCommunityOfChannel(state, conversationId),
    );
    const channel = community?.channels.find(
        (each) => each.conversationId === conversationId,
    );
    if (!community || !channel) return null;
    return (
        <>
            <Row
                icon={
                    channel.muted
                        ? "notifications-off-outline"
                        : "notifications-outline"
                }
                onPress={() => setIsOpen(true)}
                subtitle={
                    community.muted &&
                    !channel.hasOwnLevel &&
                    "The community is muted."
                }
                title="Notifications"
                value={NAMES[channel.level]}
            />
            <NotificationLevelSheet
                channel={channel}
                isCommunityMuted={community.muted}
                isGroup={community.isGroup}
                onClose={() => setIsOpen(false)}
                visible={isOpen}
            />
        </>
    );
}
