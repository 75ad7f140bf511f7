import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { ChannelView } from "@ecmw/store/communities";

import { useAppSelector } from "@ecmw/store";

import { Row, Text, UnreadPill } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { colors, radius, space } from "../../../theme";
import { SendStateMark } from "../../chats/parts/SendStateMark";
import { previewOf } from "../../messages/viewOf";
import { NamedIcon } from "../parts/NamedIcon";

interface Props {
    channel: ChannelView;
    onLongPress: () => void;
}

export function ChannelRow({ channel, onLongPress }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { conversationId, level, mentionCount, muted, name, ownerOnly } =
        channel;
    const last = useAppSelector(
        ({ chats }) => chats.byId[conversationId]?.last,
    );
    const unreadCount = level === "all" ? channel.unreadCount : 0;
    return (
        <Row
            highlighted={unreadCount + mentionCount > 0}
            oneLine
            onLongPress={onLongPress}
            onPress={() =>
                navigation.navigate("Conversation", { conversationId })
            }
            subtitle={last && previewOf({ ...last, conversationId })}
            testID="channel-row"
            title={`#${name}`}
            trailing={
                <View style={styles.marks}>
                    <SendStateMark id={conversationId} />
                    {ownerOnly && (
                        <NamedIcon
                            icon="megaphone-outline"
                            label="Announcements"
                        />
                    )}
                    {muted && (
                        <NamedIcon
                            icon="notifications-off-outline"
                            label="Muted"
                        />
                    )}
                    {level === "mentions" && (
                        <NamedIcon icon="at-outline" label="Mentions only" />
                    )}
                    {mentionCount > 0 && (
                        <View
                            accessible
                            aria-label={countOf(mentionCount, "mention")}
                            role="img"
                            style={styles.mentions}
                        >
                            <Text color="background" variant="micro">
                                @{mentionCount}
                            </Text>
                        </View>
                    )}
                    <UnreadPill count={unreadCount} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    marks: { alignItems: "center", flexDirection: "row", gap: space.xs },
    mentions: {
        backgroundColor: colors.owner,
        borderRadius: radius.round,
        paddingHorizontal: 5,
        paddingVertical: 2,
    },
});
