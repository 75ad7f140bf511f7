import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { type MessageRow, SYSTEM_SENDER } from "@ecmw/store/chats";

import { Avatar, Text } from "../../../components";
import { formatDay } from "../../../lib/format";
import {
    colors,
    colorsForKey,
    fonts,
    space,
    TOUCH_TARGET,
} from "../../../theme";
import {
    BlockedTag,
    LookalikeTag,
    RoleBadge,
    type Standing,
} from "../../communities/members/Standing";
import { useMessageActions } from "../../messages/MessageActions";
import { kindsIn } from "../../messages/viewOf";
import { Bubble, type BubbleProps } from "./Bubble";
import { FailureRow } from "./FailureRow";
import { SystemLine } from "./SystemLine";

interface Props
    extends Omit<BubbleProps, "heading">, Omit<MessageRow, "key">, Standing {
    /** True for someone else's post in a channel. */
    showsAuthor: boolean;
}

function Divider({
    label,
    accent,
}: {
    label: string;
    accent?: boolean;
}): ReactNode {
    const rule = <View style={[styles.rule, accent && styles.accentRule]} />;
    return (
        <View style={styles.divider}>
            {rule}
            <Text color={accent ? "danger" : "muted"} variant="label">
                {label}
            </Text>
            {rule}
        </View>
    );
}

function AuthoredMessage({
    imitates,
    role,
    showsAuthor,
    ...bubble
}: Omit<Props, "startsDay" | "startsUnread">): ReactNode {
    const { author, message, own, startsGroup } = bubble;
    const actions = useMessageActions();
    const heading = showsAuthor && startsGroup && (
        <View style={styles.heading}>
            <Text
                ellipsizeMode="middle"
                numberOfLines={1}
                style={[
                    styles.author,
                    { color: colorsForKey(message.senderKey).ink },
                ]}
                variant="caption"
            >
                {author}
            </Text>
            <RoleBadge role={role} />
            <LookalikeTag imitates={imitates} />
            <BlockedTag chatKey={message.senderKey} />
        </View>
    );
    return (
        <View
            style={[
                styles.row,
                own && styles.ownRow,
                showsAuthor && styles.besideAvatar,
                startsGroup && styles.apart,
            ]}
            testID="message"
        >
            {heading && (
                <Pressable
                    aria-label={`About ${author}`}
                    onPress={() => actions().showAuthor(message.senderKey)}
                    role="button"
                    style={({ pressed }) => [
                        styles.avatar,
                        pressed && styles.pressed,
                    ]}
                >
                    <Avatar
                        colorKey={message.senderKey}
                        name={author}
                        size={32}
                    />
                </Pressable>
            )}
            <View style={[styles.column, own && styles.ownColumn]}>
                <Bubble heading={heading} {...bubble} />
                {kindsIn(message.conversationId).map(
                    ({ annotation, name }) =>
                        annotation?.Footer && (
                            <annotation.Footer key={name} message={message} />
                        ),
                )}
                <FailureRow message={message} />
            </View>
        </View>
    );
}

/** Every prop is a plain value or a stored record, so a row renders only when it changes. */
export const MessageItem = memo(function MessageItem({
    startsDay,
    startsUnread,
    ...rest
}: Props) {
    const { senderKey, sentAt } = rest.message;
    return (
        <>
            {startsDay && <Divider label={formatDay(sentAt)} />}
            {startsUnread && <Divider accent label="New messages" />}
            {senderKey === SYSTEM_SENDER ? (
                <SystemLine message={rest.message} />
            ) : (
                <AuthoredMessage {...rest} />
            )}
        </>
    );
});

const styles = StyleSheet.create({
    divider: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.md,
        paddingBottom: space.xs,
        paddingHorizontal: space.md,
        paddingTop: space.lg,
    },
    rule: { backgroundColor: colors.borderSubtle, flex: 1, height: 1 },
    accentRule: { backgroundColor: colors.accentBorder },
    row: { flexDirection: "row", paddingHorizontal: space.md, paddingTop: 2 },
    ownRow: { justifyContent: "flex-end" },
    besideAvatar: { paddingLeft: TOUCH_TARGET + space.xs },
    apart: { paddingTop: 10 },
    avatar: {
        alignItems: "center",
        height: TOUCH_TARGET,
        left: space.xs,
        position: "absolute",
        top: 10,
        width: TOUCH_TARGET,
    },
    pressed: { opacity: 0.6 },
    column: { alignItems: "flex-start", maxWidth: "86%" },
    ownColumn: { alignItems: "flex-end" },
    heading: {
        alignItems: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        gap: 6,
    },
    author: { flexShrink: 1, fontFamily: fonts.strong },
});
