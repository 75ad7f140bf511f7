import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import {
    type Chat,
    describeTimer,
    type Message,
    messageKey,
    reactionKind,
    typeOf,
} from "@ecmw/store/chats";

import type { ScreenProps } from "../../navigation/types";
import type { ChannelParts } from "./seams";

import {
    Avatar,
    EmptyState,
    IconButton,
    LoadingState,
    Notice,
    Screen,
} from "../../components";
import { haptics } from "../../lib/haptics";
import { useCommand } from "../../lib/useCommand";
import { useChannelParts } from "../communities/chatSeam";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { SendAssetButton } from "../wallet/chatSeam";
import { Composer, type Intent } from "./composer/Composer";
import { MessageActionsProvider } from "./conversation/MessageActions";
import {
    MessageList,
    type MessageListHandle,
} from "./conversation/MessageList";
import { MessageMenu } from "./conversation/MessageMenu";
import { BlockedBar, RequestBar } from "./conversation/RequestBar";
import { useAuthorNames } from "./conversation/useAuthorNames";
import { PhotoViewer } from "./files/PhotoViewer";
import { useChat } from "./hooks/useChat";
import { useOpenLink } from "./hooks/useOpenLink";
import { useTimeline } from "./hooks/useTimeline";

type Props = ScreenProps<"Conversation">;

function subtitleOf(
    chat: Chat,
    channel: ChannelParts | undefined,
): string | undefined {
    if (chat.timerSeconds > 0)
        return `Disappears after ${describeTimer(chat.timerSeconds)}`;
    return channel ? channel.subtitle : "End-to-end encrypted";
}

/** Serves direct chats and channels. Going from one straight to another starts afresh. */
export function ConversationScreen(props: Props): ReactNode {
    return <Conversation key={props.route.params.conversationId} {...props} />;
}

function Conversation({ navigation, route }: Props): ReactNode {
    const { at, conversationId } = route.params;
    const { annotations, chats } = useAccount();
    const openLink = useOpenLink();
    const chat = useChat(conversationId);
    const isDirect = typeOf(conversationId) === "direct";
    const channel: ChannelParts | undefined =
        useChannelParts(conversationId) ??
        (isDirect
            ? undefined
            : { title: chat.title, readOnlyReason: "This channel is gone." });
    const { error, moves, timeline } = useTimeline(conversationId, at);
    const nameOf = useAuthorNames(timeline, channel);
    const list = useRef<MessageListHandle>(null);
    const [intent, setIntent] = useState<Intent>();
    const [overlay, setOverlay] = useState<{
        type: "menu" | "photo";
        key: string;
    }>();
    const react = useCommand((message: Message, emoji: null | string) =>
        annotations.set(message, reactionKind, { emoji }),
    );
    const retry = useCommand((message: Message) => chats.retry(message));

    const isTrusted = !isDirect || chat.relation === "accepted";
    const mayWrite = isTrusted && !channel?.readOnlyReason;
    // Looked up each time, so that a menu or a photo goes when its message does.
    const chosen =
        overlay &&
        timeline?.messages.find((one) => messageKey(one) === overlay.key);
    const showDetails = (): void =>
        navigation.navigate("ChatDetails", { conversationId });
    function show(type: "menu" | "photo", message: Message): void {
        Keyboard.dismiss();
        haptics.selected();
        setOverlay({ type, key: messageKey(message) });
    }

    function content(): ReactNode {
        if (!timeline) return <LoadingState label="Opening" />;
        if (timeline.messages.length === 0 && !timeline.hasOlder)
            return (
                <EmptyState
                    icon="lock-closed-outline"
                    message={`No messages yet. Only ${isDirect ? "the two of you" : "members"} can read what is written here.`}
                />
            );
        return (
            <MessageList
                channel={channel}
                isTrusted={isTrusted}
                key={timeline.anchor.count}
                moves={moves}
                nameOf={nameOf}
                ref={list}
                timeline={timeline}
            />
        );
    }

    function footer(): ReactNode {
        if (mayWrite)
            return (
                <Composer
                    conversationId={conversationId}
                    intent={intent}
                    nameOf={nameOf}
                    onIntentEnd={() => setIntent(undefined)}
                    onSent={() => list.current?.showLatest()}
                    suggestMentions={channel?.suggestMentions}
                />
            );
        if (channel) return <Notice message={channel.readOnlyReason} />;
        return chat.relation === "blocked" ? (
            <BlockedBar chat={chat} />
        ) : (
            <RequestBar chat={chat} />
        );
    }

    return (
        <Screen
            actions={
                <>
                    {channel?.actions}
                    {isDirect && isTrusted && (
                        <SendAssetButton contactKey={conversationId} />
                    )}
                    <IconButton
                        icon="ellipsis-vertical"
                        label="Chat details"
                        onPress={showDetails}
                    />
                </>
            }
            banner={
                <>
                    <ConnectionNotice />
                    {channel?.banner}
                </>
            }
            leading={
                channel ? (
                    channel.leading
                ) : (
                    <Avatar
                        colorKey={conversationId}
                        name={chat.title}
                        size={36}
                    />
                )
            }
            onTitlePress={showDetails}
            scroll={false}
            subtitle={subtitleOf(chat, channel)}
            title={channel?.title ?? chat.title}
        >
            <MessageActionsProvider
                actions={{
                    jump: moves.jump,
                    openLink,
                    react: react.run,
                    retry: retry.run,
                    showAuthor: (chatKey) => channel?.onAuthorPress?.(chatKey),
                    showMenu: (message) => show("menu", message),
                    showPhoto: (message) => show("photo", message),
                }}
            >
                <View style={styles.messages}>{content()}</View>
            </MessageActionsProvider>
            <Notice
                action={{ label: "Try again", onPress: moves.jump }}
                message={error}
                tone="error"
            />
            {[react, retry].map((failed, index) => (
                <Notice
                    action={{ label: "OK", onPress: failed.clearError }}
                    key={index}
                    message={failed.error}
                    tone="error"
                />
            ))}
            {footer()}
            {chosen && overlay.type === "menu" && (
                <MessageMenu
                    extraActions={channel?.messageActions?.(chosen) ?? []}
                    mayWrite={mayWrite}
                    message={chosen}
                    nameOf={nameOf}
                    onClose={() => setOverlay(undefined)}
                    onIntent={setIntent}
                    onReact={(emoji) => react.run(chosen, emoji)}
                />
            )}
            {chosen && overlay.type === "photo" && (
                <PhotoViewer
                    author={nameOf(chosen.senderKey)}
                    message={chosen}
                    onClose={() => setOverlay(undefined)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ messages: { flex: 1, overflow: "hidden" } });
