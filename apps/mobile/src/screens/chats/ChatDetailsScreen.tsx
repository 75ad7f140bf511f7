import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import { typeOf } from "@ecmw/store/chats";

import type { ScreenProps } from "../../navigation/types";

import {
    Avatar,
    ConfirmDialog,
    CopyableValue,
    Notice,
    Row,
    Screen,
    Section,
    SwitchRow,
    Text,
} from "../../components";
import { bidiIsolate } from "../../lib/format";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { space } from "../../theme";
import { SlowModeRow } from "../communities/pace/SlowModeRow";
import { NotificationLevelRow } from "../communities/parts/NotificationLevel";
import { ContactAccountRow } from "../wallet/chat/ContactAccountRow";
import { useChat } from "./hooks/useChat";
import { DeleteConversationDialog } from "./parts/DeleteConversationDialog";
import { NicknameRow } from "./parts/NicknameRow";
import { ShareAddressRow } from "./parts/ShareAddressRow";
import { TimerRow } from "./parts/TimerRow";

export function ChatDetailsScreen({
    navigation,
    route,
}: ScreenProps<"ChatDetails">): ReactNode {
    const { contacts, mutes } = useAccount();
    const chat = useChat(route.params.conversationId);
    const { id, ownName, relation, title } = chat;
    const isDirect = typeOf(id) === "direct";
    const isAccepted = relation === "accepted";
    const [question, setQuestion] = useState<"block" | "delete">();
    const change = useAsyncCallback((save: () => Promise<void>) => save());

    return (
        <Screen
            banner={<Notice message={change.error} tone="error" />}
            subtitle={isDirect ? undefined : title}
            title="Chat details"
        >
            {isDirect && (
                <View style={styles.portrait}>
                    <Avatar colorKey={id} name={title} size={72} />
                    <Text centered style={styles.name} variant="heading">
                        {title}
                    </Text>
                    {!!ownName && ownName !== title && (
                        <Text centered style={styles.name} variant="caption">
                            Calls themselves {bidiIsolate(ownName)}
                        </Text>
                    )}
                </View>
            )}
            <Section>
                {isDirect && <NicknameRow chat={chat} />}
                <Row
                    icon="search-outline"
                    onPress={() =>
                        navigation.navigate("SearchMessages", {
                            conversationId: id,
                        })
                    }
                    title="Search this chat"
                />
                {isDirect ? (
                    <SwitchRow
                        icon="notifications-off-outline"
                        onChange={(muted) =>
                            change.run(() => mutes.set(id, muted))
                        }
                        title="Mute"
                        value={chat.muted}
                    />
                ) : (
                    <NotificationLevelRow conversationId={id} />
                )}
                {(isAccepted || !isDirect) && <TimerRow chat={chat} />}
                {!isDirect && <SlowModeRow conversationId={id} />}
            </Section>
            {isAccepted && (
                <Section title="Payments">
                    <ContactAccountRow contactKey={id} />
                    <ShareAddressRow
                        onChange={(share) =>
                            change.run(() =>
                                contacts.setShareAddress(id, share),
                            )
                        }
                        value={chat.shareAddress}
                    />
                    <Row
                        icon="download-outline"
                        onPress={() =>
                            navigation.replace("RequestPayment", {
                                contactKey: id,
                            })
                        }
                        title="Request a payment"
                    />
                </Section>
            )}
            {isDirect && (
                <Section title="Identity">
                    <Row
                        icon="shield-checkmark-outline"
                        onPress={() =>
                            navigation.navigate("SafetyNumber", { chatKey: id })
                        }
                        title="Safety number"
                    />
                    <CopyableValue label="Their chat key" value={id} />
                </Section>
            )}
            <Section>
                {relation === "blocked" && (
                    <Row
                        icon="ban-outline"
                        onPress={() =>
                            change.run(() => contacts.setBlocked(id, false))
                        }
                        title="Unblock"
                        trailing={null}
                    />
                )}
                {isDirect && relation !== "blocked" && (
                    <Row
                        danger
                        icon="ban-outline"
                        onPress={() => setQuestion("block")}
                        title="Block contact"
                        trailing={null}
                    />
                )}
                <Row
                    danger
                    icon="trash-outline"
                    onPress={() => setQuestion("delete")}
                    title="Delete conversation"
                    trailing={null}
                />
            </Section>
            <ConfirmDialog
                confirmLabel="Block"
                danger
                message="Whatever they send is dropped until you unblock them. The messages that you have stay."
                onClose={() => setQuestion(undefined)}
                onConfirm={() => contacts.setBlocked(id, true)}
                title={`Block ${bidiIsolate(title)}?`}
                visible={question === "block"}
            />
            <DeleteConversationDialog
                chat={chat}
                onClose={() => setQuestion(undefined)}
                visible={question === "delete"}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    portrait: { alignItems: "center", gap: space.sm },
    name: { alignSelf: "stretch" },
});
