import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { type Chat, TEXT_KIND, typeOf } from "@ecmw/store/chats";
import { splitConversationId } from "@ecmw/store/communities";

import { Avatar, Icon, Row, Text, UnreadPill } from "../../../components";
import { bidiIsolate, formatRecency } from "../../../lib/format";
import { useOwnKey } from "../../../lib/useOwnKey";
import { space } from "../../../theme";
import { RequestLookalike } from "../../communities/members/Standing";
import { previewOf, viewOf } from "../../messages/viewOf";
import { SendStateMark } from "./SendStateMark";

interface Props {
    chat: Chat;
    onOpen: (conversationId: string) => void;
    onLongPress?: ((conversationId: string) => void) | undefined;
}

function subtitleOf(
    { draft, draftFile, id, last, unreadCount }: Chat,
    author: string | undefined,
): ReactNode {
    if ((draft || draftFile) && unreadCount === 0)
        return (
            <>
                <Text color="danger" variant="caption">
                    Draft:
                </Text>{" "}
                {previewOf({
                    body: draft || (draftFile?.title ?? ""),
                    conversationId: id,
                    kind: TEXT_KIND,
                })}
            </>
        );
    if (!last) return "No messages yet";
    const message = { ...last, conversationId: id };
    return (
        (author && viewOf(message).hasContent ? `${author}: ` : "") +
        previewOf(message)
    );
}

export const ChatRow = memo(function ChatRow({
    chat,
    onOpen,
    onLongPress,
}: Props) {
    const { activeAt, id, last, muted, relation, title, unreadCount } = chat;
    const isGroup = typeOf(id) === "channel";
    const ownKey = useOwnKey();
    const member = useAppSelector(({ groups }) => groups.lastAuthors[id]);
    const author =
        last?.senderKey === ownKey ? "You" : member && bidiIsolate(member);
    return (
        <Row
            highlighted={unreadCount > 0 && !muted}
            leading={
                <Avatar
                    colorKey={isGroup ? splitConversationId(id).community : id}
                    name={title}
                    square={isGroup}
                />
            }
            oneLine
            onLongPress={onLongPress && (() => onLongPress(id))}
            onPress={() => onOpen(id)}
            subtitle={subtitleOf(chat, author)}
            testID="chat-row"
            title={title}
            trailing={
                <View style={styles.facts}>
                    {relation === "stranger" && !isGroup ? (
                        <Text color="pending" variant="caption">
                            Request
                        </Text>
                    ) : (
                        activeAt !== null && (
                            <Text variant="caption">
                                {formatRecency(last?.sentAt ?? activeAt)}
                            </Text>
                        )
                    )}
                    <View style={styles.marks}>
                        {relation === "stranger" && (
                            <RequestLookalike brief chat={chat} />
                        )}
                        <SendStateMark id={id} />
                        {muted && (
                            <View aria-label="Muted" role="img">
                                <Icon
                                    color="muted"
                                    name="notifications-off-outline"
                                    size={14}
                                />
                            </View>
                        )}
                        <UnreadPill count={unreadCount} />
                    </View>
                </View>
            }
        />
    );
});

const styles = StyleSheet.create({
    facts: { alignItems: "flex-end", gap: 2 },
    marks: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        minHeight: 18,
    },
});
