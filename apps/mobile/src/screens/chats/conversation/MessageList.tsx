import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
    type ReactElement,
    type ReactNode,
    type Ref,
    useEffect,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";

import {
    buildRows,
    type MessageRow,
    quotedKeyOf,
    runBreaker,
    SYSTEM_SENDER,
    type TimelineState,
} from "@ecmw/store/chats";

import type { ChannelParts } from "../../communities/useChannelParts";
import type { NameOf } from "../../messages/kindView";
import type { TimelineActions } from "../hooks/useTimeline";

import { Button, IconButton, UnreadPill } from "../../../components";
import { useOwnKey } from "../../../lib/useOwnKey";
import { colors, radius, space } from "../../../theme";
import { hasPlainLinks } from "../../communities/pace/hasPlainLinks";
import { MessageItem } from "./MessageItem";
import { useStickToEnd } from "./useStickToEnd";

const KEEP_POSITION = { startRenderingFromBottom: true };
/** At the end, the rows in view must make way for new ones. */
const FOLLOW_END = { ...KEEP_POSITION, disabled: true };
/** Leaves part of the previous message in view. */
const WITH_CONTEXT = { viewOffset: -64 };
const HIGHLIGHT_MS = 2000;

export interface MessageListHandle {
    showLatest: () => void;
}

interface Props {
    timeline: TimelineState;
    timelineActions: TimelineActions;
    channel: ChannelParts | undefined;
    nameOf: NameOf;
    isTrusted: boolean;
    ref: Ref<MessageListHandle>;
}

/** Opens on the timeline's anchor. Change its key to open on a new anchor. */
export function MessageList({
    timeline,
    timelineActions,
    channel,
    nameOf,
    isTrusted,
    ref,
}: Props): ReactNode {
    const { firstUnread, hasNewer, hasOlder, anchor, missed } = timeline;
    const ownKey = useOwnKey();
    const list = useRef<FlashListRef<MessageRow>>(null);
    const [breakRuns] = useState(() => channel && runBreaker());
    const rows = useMemo(() => {
        const built = buildRows(timeline);
        return breakRuns?.(built) ?? built;
    }, [breakRuns, timeline]);
    const [startIndex] = useState(() => {
        const index = rows.findIndex(({ key }) => key === anchor.key);
        return index < 0 ? undefined : index;
    });
    const [highlighted, setHighlighted] = useState(
        anchor.key === firstUnread && anchor.count === 1
            ? undefined
            : anchor.key,
    );
    const { goToEnd, isAtEnd, listeners } = useStickToEnd(list, {
        hasNewer,
        onChange: timelineActions.follow,
        startIndex,
    });
    const showLatest = (): void =>
        hasNewer ? timelineActions.jump() : goToEnd();
    useImperativeHandle(ref, () => ({ showLatest }));
    useEffect(() => {
        const timer = setTimeout(() => setHighlighted(undefined), HIGHLIGHT_MS);
        return () => clearTimeout(timer);
    }, []);

    function renderRow({
        item: { key, ...row },
    }: {
        item: MessageRow;
    }): ReactElement {
        const { senderKey } = row.message;
        const own = senderKey === ownKey;
        const quotedKey = quotedKeyOf(row.message);
        const quoted =
            quotedKey === undefined
                ? undefined
                : (timeline.quoted[quotedKey] ?? null);
        return (
            <MessageItem
                author={nameOf(senderKey)}
                hasPlainLinks={
                    !own &&
                    !!channel &&
                    hasPlainLinks(timeline.members[senderKey])
                }
                imitates={timeline.members[senderKey]?.imitates}
                isHighlighted={key === highlighted}
                isTrusted={isTrusted}
                mentionsMe={!own && !!channel?.mentionsMe?.(row.message)}
                own={own}
                quoted={quoted}
                quotedAuthor={quoted ? nameOf(quoted.senderKey) : ""}
                role={timeline.members[senderKey]?.role}
                showsAuthor={!own && !!channel}
                {...row}
            />
        );
    }

    return (
        <>
            <FlashList
                contentContainerStyle={styles.content}
                data={rows}
                getItemType={({ message: { kind, senderKey } }) =>
                    senderKey === SYSTEM_SENDER
                        ? SYSTEM_SENDER
                        : `${kind} ${String(senderKey === ownKey)}`
                }
                initialScrollIndex={startIndex}
                initialScrollIndexParams={
                    startIndex === undefined ? undefined : WITH_CONTEXT
                }
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ key }) => key}
                ListEmptyComponent={
                    <Button
                        kind="quiet"
                        label="Show earlier messages"
                        onPress={() => timelineActions.extend("older")}
                    />
                }
                maintainVisibleContentPosition={
                    isAtEnd && !hasNewer ? FOLLOW_END : KEEP_POSITION
                }
                onEndReached={
                    hasNewer ? () => timelineActions.extend("newer") : undefined
                }
                onEndReachedThreshold={1}
                onStartReached={
                    hasOlder ? () => timelineActions.extend("older") : undefined
                }
                onStartReachedThreshold={1}
                ref={list}
                renderItem={renderRow}
                testID="messages"
                {...listeners}
            />
            {(!isAtEnd || hasNewer) && (
                <View style={styles.jump}>
                    <UnreadPill count={missed} />
                    <View style={styles.disc}>
                        <IconButton
                            icon="arrow-down"
                            label="Jump to latest"
                            onPress={showLatest}
                        />
                    </View>
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: space.sm },
    jump: {
        alignItems: "center",
        bottom: space.md,
        gap: space.xs,
        position: "absolute",
        right: space.sm,
    },
    disc: {
        backgroundColor: colors.input,
        borderColor: colors.border,
        borderRadius: radius.round,
        borderWidth: 1,
        overflow: "hidden",
    },
});
