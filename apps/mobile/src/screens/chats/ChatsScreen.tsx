import { type ReactNode, useCallback } from "react";

import { useAppSelector } from "@ecmw/store";
import {
    type ChatListRow,
    selectBlocked,
    selectChatRows,
} from "@ecmw/store/chats";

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
import { RequestRow, UnfetchedGroupRow } from "../groups/GroupRows";
import { ChatRow } from "./parts/ChatRow";

export function ChatsScreen(): ReactNode {
    const navigation = useAppNavigation();
    const rows = useAppSelector(selectChatRows);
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
    const renderRow = useCallback(
        ({ item }: { item: ChatListRow }) => {
            if ("request" in item) return <RequestRow request={item.request} />;
            if ("unfetched" in item)
                return <UnfetchedGroupRow community={item.unfetched} />;
            return (
                <ChatRow
                    chat={item.chat}
                    onLongPress={showDetails}
                    onOpen={open}
                />
            );
        },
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
                        icon="people-outline"
                        label="New group"
                        onPress={() => navigation.navigate("NewGroup")}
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
            scroll={rows.length === 0}
            title="Chats"
        >
            {rows.length === 0 ? (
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
                    data={rows}
                    keyExtractor={({ key }) => key}
                    ListFooterComponent={blocked}
                    renderItem={renderRow}
                />
            )}
        </Screen>
    );
}
