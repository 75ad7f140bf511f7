import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import { type ChannelView, mayManage } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import {
    ActionMenu,
    IconButton,
    Notice,
    Section,
    Text,
} from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { space, TOUCH_TARGET } from "../../../theme";
import { ChannelSheet } from "../forms/ChannelSheet";
import { ChannelRow } from "./ChannelRow";

export function Channels({ community }: CommunityProps): ReactNode {
    const { mutes } = useAccount();
    const [menuChannel, setMenuChannel] = useState<ChannelView>();
    const [editing, setEditing] = useState<"new" | ChannelView>();
    const mute = useAsyncCallback(({ conversationId, muted }: ChannelView) =>
        mutes.set(conversationId, !muted),
    );
    const manages = mayManage(community);
    if (community.channels.length === 0 && !manages) return null;

    return (
        <Section>
            <View style={styles.heading}>
                <Text role="heading" variant="label">
                    Channels
                </Text>
                {manages && (
                    <IconButton
                        icon="add"
                        label="Add channel"
                        onPress={() => setEditing("new")}
                    />
                )}
            </View>
            <Notice message={mute.error} tone="error" />
            {community.channels.map((channel) => (
                <ChannelRow
                    channel={channel}
                    isQuiet={community.muted || channel.muted}
                    key={channel.id}
                    onLongPress={() => setMenuChannel(channel)}
                />
            ))}
            {menuChannel && (
                <ActionMenu
                    actions={[
                        {
                            icon: "notifications-off-outline",
                            label: menuChannel.muted
                                ? "Unmute channel"
                                : "Mute channel",
                            onPress: () => mute.run(menuChannel),
                        },
                        manages && {
                            icon: "pencil-outline",
                            label: "Edit channel",
                            onPress: () => setEditing(menuChannel),
                        },
                    ]}
                    onClose={() => setMenuChannel(undefined)}
                    title={`#${menuChannel.name}`}
                    visible
                />
            )}
            {editing && (
                <ChannelSheet
                    channel={editing}
                    community={community}
                    onClose={() => setEditing(undefined)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    heading: {
        alignItems: "center",
        flexDirection: "row",
        justifyContent: "space-between",
        marginBottom: -space.sm,
        minHeight: TOUCH_TARGET,
    },
});
