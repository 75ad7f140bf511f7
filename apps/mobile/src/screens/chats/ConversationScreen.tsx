import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import {
    type Chat,
    describeTimer,
    type Message,
    messageKey,
    typeOf,
} from "@ecmw/store/chats";

import type { ScreenProps } from "../../navigation/types";
import type { ChannelParts } from "../communities/useChannelParts";
import type { MessageActions } from "../messages/kindView";

import {
    Avatar,
    EmptyState,
    IconButton,
    LoadingState,
    Notice,
    Screen,
} from "../../components";
import { haptics } from "../../lib/haptics";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { GoneChannel } from "../communities/parts/GoneChannel";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { useGroupParts } from "../groups/useGroupParts";
import { MessageActionsProvider } from "../messages/MessageActions";
import { viewOf } from "../messages/viewOf";
import { SendAssetButton } from "../wallet/chat/SendAssetButton";
import { Composer } from "./composer/Composer";
import {
    MessageList,
    type MessageListHandle,
} from "./conversation/MessageList";
import { MessageMenu } from "./conversation/MessageMenu";
import { BlockedBar, RequestBar } from "./conversation/RequestBar";
import { RetryBar } from "./conversation/RetryBar";
import { useAuthorNames } from "./conversation/useAuthorNames";
import { useChat } from "./hooks/useChat";
import { useComposerMode } from "./hooks/useComposerMode";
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

/** Serves direct chats and channels. The key resets its state when the conversation changes. */
export function ConversationScreen(props: Props): ReactNode {
    return (
        <ConversationContent
            key={props.route.params.conversationId}
            {...props}
        />
    );
}

function ConversationContent({ navigation, route }: Props): ReactNode {
    const { at, conversationId } = route.params;
    const { annotations, chats } = useAccount();
    const openLink = useOpenLink();
    const chat = useChat(conversationId);
    const isDirect = typeOf(conversationId) === "direct";
    const channel = useGroupParts(conversationId);
    const { error, timelineActions, timeline } = useTimeline(
        conversationId,
        at,
    );
    const nameOf = useAuthorNames(timeline);
    const list = useRef<MessageListHandle>(null);
    const [mode, setMode] = useComposerMode(conversationId);
    const [overlay, setOverlay] = useState<{
        type: "menu" | "viewer";
        key: string;
    }>();
    const annotate = useAsyncCallback((save: () => Promise<void>) => save(), {
        mayOverlap: true,
    });
    const retry = useAsyncCallback((message: Message) => chats.retry(message));

    if (!isDirect && !channel)
        return <GoneChannel conversationId={conversationId} />;

    const isTrusted = !isDirect || chat.relation === "accepted";
    const mayWrite = isTrusted && !channel?.readOnlyReason;
    // Looked up each time, so that the overlay closes when its message is erased.
    const chosen =
        overlay &&
        timeline?.messages.find((one) => messageKey(one) === overlay.key);
    const Viewer = chosen && overlay.type === "viewer" && viewOf(chosen).Viewer;
    const showDetails = (): void =>
        navigation.navigate("ChatDetails", { conversationId });
    function openOverlay(type: "menu" | "viewer", message: Message): void {
        Keyboard.dismiss();
        haptics.selected();
        setOverlay({ type, key: messageKey(message) });
    }
    const actions: MessageActions = {
        annotate: (message, kind, value) =>
            annotate.run(() => annotations.set(message, kind, value)),
        edit: (message) => setMode({ type: "edit", message }),
        jump: timelineActions.jump,
        openLink,
        reply: (message) => setMode({ type: "reply", message }),
        retry: retry.run,
        showAuthor: (chatKey) => channel?.onAuthorPress?.(chatKey),
        showMenu: (message) => openOverlay("menu", message),
        showViewer: (message) => openOverlay("viewer", message),
    };

    function content(): ReactNode {
        if (!timeline) return <LoadingState label="Opening" />;
        if (timeline.messages.length === 0 && channel?.pending)
            return channel.pending;
        if (timeline.messages.length === 0 && (channel || !timeline.hasOlder))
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
                nameOf={nameOf}
                ref={list}
                timeline={timeline}
                timelineActions={timelineActions}
            />
        );
    }

    function footer(): ReactNode {
        if (mayWrite && channel?.beforePosting) return channel.beforePosting;
        if (mayWrite)
            return (
                <Composer
                    conversationId={conversationId}
                    draftFile={chat.draftFile}
                    mode={mode}
                    nameOf={nameOf}
                    onModeEnd={() => setMode(undefined)}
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
                        <SendAssetButton
                            contactKey={conversationId}
                            messages={timeline?.messages}
                        />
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
                    {channel?.pins?.(timelineActions.jump)}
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
            <MessageActionsProvider actions={actions}>
                <View style={styles.messages}>{content()}</View>
            </MessageActionsProvider>
            <Notice
                action={{ label: "Try again", onPress: timelineActions.jump }}
                message={error}
                tone="error"
            />
            {[annotate, retry].map((failed, index) => (
                <Notice
                    action={{ label: "OK", onPress: failed.clearError }}
                    key={index}
                    message={failed.error}
                    tone="error"
                />
            ))}
            <RetryBar chat={chat} />
            {mayWrite && channel?.composerHint}
            {footer()}
            {chosen && overlay.type === "menu" && (
                <MessageMenu
                    actions={actions}
                    extraActions={channel?.messageActions?.(chosen) ?? []}
                    mayRetract={channel?.isMember ?? mayWrite}
                    mayWrite={mayWrite}
                    message={chosen}
                    nameOf={nameOf}
                    onClose={() => setOverlay(undefined)}
                />
            )}
            {chosen && Viewer && (
                <Viewer
                    author={nameOf(chosen.senderKey)}
                    message={chosen}
                    onClose={() => setOverlay(undefined)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ messages: { flex: 1, overflow: "hidden" } });
