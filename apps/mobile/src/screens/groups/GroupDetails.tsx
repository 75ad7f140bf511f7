import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { hasEnded, mayManage } from "@ecmw/store/communities";
import { selectGroup } from "@ecmw/store/groups";

import type { ScreenProps } from "../../navigation/types";
import type { CommunityProps } from "../communities/parts/withCommunity";

import { Avatar, Notice, Row, Screen, Section, Text } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { space } from "../../theme";
import { ChatDetailsScreen } from "../chats/ChatDetailsScreen";
import { useChat } from "../chats/hooks/useChat";
import { TimerRow } from "../chats/parts/TimerRow";
import { ExitDialog, exitOf } from "../communities/home/ExitDialog";
import { NotificationLevelRow } from "../communities/parts/NotificationLevel";
import { PendingWrites } from "../communities/parts/PendingWrites";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { GroupPeople } from "./GroupPeople";
import { RenameSheet } from "./RenameSheet";

function ChatSettings({
    conversationId,
}: {
    conversationId: string;
}): ReactNode {
    const navigation = useAppNavigation();
    const chat = useChat(conversationId);
    return (
        <>
            <Row
                icon="search-outline"
                onPress={() =>
                    navigation.navigate("SearchMessages", { conversationId })
                }
                title="Search this chat"
            />
            <NotificationLevelRow conversationId={conversationId} />
            <TimerRow chat={chat} />
        </>
    );
}

function GroupDetails({ community }: CommunityProps): ReactNode {
    const { channels, id, name, notice, status } = community;
    const [sheet, setSheet] = useState<"exit" | "rename">();
    const close = (): void => setSheet(undefined);
    const conversationId = channels[0]?.conversationId;
    return (
        <Screen
            banner={
                <>
                    <ConnectionNotice />
                    <Notice
                        message={
                            notice ??
                            (status === "loading"
                                ? "This group is still being fetched."
                                : null)
                        }
                        tone="warning"
                    />
                    <PendingWrites community={community} />
                </>
            }
            title="Group details"
        >
            <View style={styles.portrait}>
                <Avatar colorKey={id} name={name} size={72} square />
                <Text centered style={styles.name} variant="heading">
                    {name}
                </Text>
            </View>
            <Section>
                {mayManage(community) && (
                    <Row
                        icon="pencil-outline"
                        onPress={() => setSheet("rename")}
                        title="Rename"
                    />
                )}
                {conversationId && (
                    <ChatSettings conversationId={conversationId} />
                )}
            </Section>
            {conversationId && !hasEnded(community) && (
                <GroupPeople community={community} />
            )}
            <Section>
                <Row
                    danger
                    icon="exit-outline"
                    onPress={() => setSheet("exit")}
                    title={exitOf(community).action.replace(
                        "community",
                        "group",
                    )}
                    trailing={null}
                />
            </Section>
            {sheet === "rename" && (
                <RenameSheet community={community} onClose={close} />
            )}
            {sheet === "exit" && (
                <ExitDialog community={community} onClose={close} />
            )}
        </Screen>
    );
}

/** The details of any conversation. Once a group has been left or deleted, it returns to Chats. */
export function DetailsRoute(props: ScreenProps<"ChatDetails">): ReactNode {
    const { navigation, route } = props;
    const group = useAppSelector((state) =>
        selectGroup(state, route.params.conversationId),
    );
    const [wasGroup] = useState(!!group);
    const isGone = wasGroup && !group;
    useEffect(() => {
        if (isGone) navigation.popToTop();
    }, [isGone, navigation]);
    if (group) return <GroupDetails community={group} />;
    return !isGone && <ChatDetailsScreen {...props} />;
}

const styles = StyleSheet.create({
    portrait: { alignItems: "center", gap: space.sm },
    name: { alignSelf: "stretch" },
});
