import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type ChannelView, mayManage } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ActionMenu, IconButton, Section, Text } from "../../../components";
import { space, TOUCH_TARGET } from "../../../theme";
import { ChannelSheet } from "../forms/ChannelSheet";
import { NotificationLevelSheet } from "../parts/NotificationLevel";
import { ChannelRow } from "./ChannelRow";

export function Channels({ community }: CommunityProps): ReactNode {
    const [menuChannel, setMenuChannel] = useState<ChannelView>();
    const [editing, setEditing] = useState<"new" | ChannelView>();
    const [levelMenu, setLevelMenu] = useState<{
        channel: ChannelView;
        visible: boolean;
    }>();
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
            {levelMenu && (
                <NotificationLevelSheet
                    {...levelMenu}
                    isCommunityMuted={community.muted}
                    onClose={() =>
                        setLevelMenu({ ...levelMenu, visible: false })
                    }
                />
            )}
            {community.channels.map((channel) => (
                <ChannelRow
                    channel={channel}
                    key={channel.id}
                    onLongPress={() => setMenuChannel(channel)}
                />
            ))}
            {menuChannel && (
                <ActionMenu
                    actions={[
                        {
                            icon: "notifications-outline",
                            label: "Notifications",
                            onPress: () =>
                                setLevelMenu({
                                    channel: menuChannel,
                                    visible: true,
                                }),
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
