import { type ReactNode, useCallback } from "react";

import { useAppSelector } from "@ecmw/store";
import { type Chat, selectBlocked, selectChatList } from "@ecmw/store/chats";

import {
    Button,
    EmptyState,
    IconButton,
    RowList,
    Screen,
} from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ConnectionNotice } from "../devices/ConnectionNotice";
import { DeviceNotices } from "../devices/DeviceNotices";
import { ChatRow } from "./parts/ChatRow";

export function ChatsScreen(): ReactNode {
    const navigation = useAppNavigation();
    const chats = useAppSelector(selectChatList);
    const blockedCount = useAppSelector((state) => selectBlocked(state).length);
    const open = useCallback(
        (conversationId: string) =>
            navigation.navigate("Conversation", { conversationId }),
        [navigation],
    );
    const showDetails = useCallback(
        (conversationId: string) =>
            navigation.navigate("ChatDetails", { conversationId }),
        [navigation],
    );
    const renderChat = useCallback(
        ({ item }: { item: Chat }) => (
            <ChatRow chat={item} onLongPress={showDetails} onOpen={open} />
        ),
        [open, showDetails],
    );
    const blocked =
        blockedCount > 0 ? (
            <Button
                compact
                icon="ban-outline"
                kind="quiet"
                label={`Blocked contacts (${blockedCount})`}
                onPress={() => navigation.navigate("Blocked")}
            />
        ) : null;

    return (
        <Screen
            actions={
                <>
                    <IconButton
                        icon="search-outline"
                        label="Search"
                        onPress={() => navigation.navigate("SearchMessages")}
                    />
                    <IconButton
                        icon="qr-code-outline"
                        label="My chat key"
                        onPress={() => navigation.navigate("MyChatKey")}
                    />
                    <IconButton
                        accent
                        icon="add"
                        label="New chat"
                        onPress={() => navigation.navigate("NewChat")}
                    />
                </>
            }
            banner={
                <>
                    <ConnectionNotice />
                    <DeviceNotices />
                </>
            }
            scroll={chats.length === 0}
            title="Chats"
        >
            {chats.length === 0 ? (
                <EmptyState
                    icon="chatbox-outline"
                    message="No chats yet. Add a contact to start."
                >
                    <Button
                        kind="secondary"
                        label="Add a contact"
                        onPress={() => navigation.navigate("NewChat")}
                    />
                    {blocked}
                </EmptyState>
            ) : (
                <RowList
                    data={chats}
                    keyExtractor={({ id }) => id}
                    ListFooterComponent={blocked}
                    renderItem={renderChat}
                />
            )}
        </Screen>
    );
}
