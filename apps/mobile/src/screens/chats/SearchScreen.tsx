import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import {
    type Chat,
    excerptOf,
    messageKey,
    nameMatches,
    type SearchHit,
    selectChatList,
    type Target,
    typeOf,
} from "@ecmw/store/chats";
import { splitConversationId } from "@ecmw/store/communities";

import type { ScreenProps } from "../../navigation/types";

import {
    Avatar,
    EmptyState,
    Field,
    LoadingState,
    Row,
    RowList,
    Screen,
    Text,
    VERBATIM_INPUT,
} from "../../components";
import { bidiIsolate, formatRecency } from "../../lib/format";
import { fonts, space } from "../../theme";
import { viewOf } from "../messages/viewOf";
import { useSearch } from "./hooks/useSearch";
import { ChatRow } from "./parts/ChatRow";

interface HitProps {
    hit: SearchHit;
    query: string;
    onOpen: (conversationId: string, at: Target) => void;
}

function HitRow({
    hit: { author, message, title },
    query,
    onOpen,
}: HitProps): ReactNode {
    const { body, conversationId, id, senderKey, sentAt } = message;
    return (
        <Row
            leading={
                <Avatar
                    colorKey={splitConversationId(conversationId).community}
                    name={title}
                    square={typeOf(conversationId) === "channel"}
                />
            }
            oneLine
            onPress={() => onOpen(conversationId, { id, senderKey })}
            subtitle={
                <>
                    {author !== title && `${bidiIsolate(author ?? "You")}: `}
                    {excerptOf(viewOf(message).searchText(body), query).map(
                        ({ matches, word }, index) =>
                            matches ? (
                                <Text
                                    color="text"
                                    key={index}
                                    style={styles.match}
                                    variant="caption"
                                >{`${word} `}</Text>
                            ) : (
                                `${word} `
                            ),
                    )}
                </>
            }
            testID="search-hit"
            title={title}
            trailing={null}
            value={formatRecency(sentAt)}
        />
    );
}

export function SearchScreen({
    navigation,
    route,
}: ScreenProps<"SearchMessages">): ReactNode {
    const within = route.params?.conversationId;
    const [text, setText] = useState("");
    const query = text.trim();
    const { result, showMore } = useSearch(query, within);
    const chats = useAppSelector(selectChatList).filter(
        ({ title }) => !within && nameMatches(title, query),
    );
    const found: (Chat | SearchHit)[] = [...chats, ...(result?.hits ?? [])];

    function open(conversationId: string, at?: Target): void {
        const params = { conversationId, ...(at && { at }) };
        if (within) navigation.popTo("Conversation", params);
        else navigation.navigate("Conversation", params);
    }

    function content(): ReactNode {
        if (query === "")
            return (
                <EmptyState
                    icon="search-outline"
                    message="Search runs on this device. What you type here goes nowhere."
                />
            );
        if (found.length === 0 && result?.query !== query)
            return <LoadingState label="Searching" />;
        if (found.length === 0)
            return (
                <EmptyState
                    icon="search-outline"
                    message="Nothing found. Try fewer or shorter words."
                />
            );
        return (
            <RowList
                data={found}
                keyExtractor={(item) =>
                    "message" in item ? messageKey(item.message) : item.id
                }
                onEndReached={showMore}
                renderItem={({ item }) =>
                    "message" in item ? (
                        <HitRow
                            hit={item}
                            onOpen={open}
                            query={result?.query ?? ""}
                        />
                    ) : (
                        <ChatRow chat={item} onOpen={open} />
                    )
                }
            />
        );
    }

    return (
        <Screen scroll={false} title={within ? "Search this chat" : "Search"}>
            <View style={styles.field}>
                <Field
                    autoFocus
                    enterKeyHint="search"
                    label="Search for"
                    onChangeText={setText}
                    placeholder={
                        within
                            ? "Words in a message"
                            : "A name, or words in a message"
                    }
                    value={text}
                    {...VERBATIM_INPUT}
                />
            </View>
            {content()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { padding: space.lg, paddingBottom: space.sm },
    match: { fontFamily: fonts.strong },
});
