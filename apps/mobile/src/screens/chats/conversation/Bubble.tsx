import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import { type Message, messageKey } from "@ecmw/store/chats";

import type { BodyProps } from "../../messages/kindView";

import { colors, radius, space } from "../../../theme";
import { useMessageActions } from "../../messages/MessageActions";
import { viewOf } from "../../messages/viewOf";
import { MessageMeta } from "./MessageMeta";
import { Quote } from "./Quote";

export interface BubbleProps extends BodyProps {
    author: string;
    heading: ReactNode;
    /** The message that this one replies to. Null if the device does not have it. */
    quoted: Message | null | undefined;
    quotedAuthor: string;
    startsGroup: boolean;
    isHighlighted: boolean;
    mentionsMe: boolean;
}

export function Bubble({
    message,
    own,
    author,
    heading,
    quoted,
    quotedAuthor,
    startsGroup,
    isHighlighted,
    mentionsMe,
    hasPlainLinks,
    isTrusted,
}: BubbleProps): ReactNode {
    const actions = useMessageActions();
    const { Body, Caption, isWide } = viewOf(message);
    const showMenu = (): void => actions().showMenu(message);
    // The list recycles bubbles, and a body's state must not pass to another message.
    const key = messageKey(message);
    const bodyProps = { hasPlainLinks, isTrusted, message, own };

    return (
        <Pressable
            accessible={false}
            delayLongPress={350}
            onLongPress={showMenu}
            style={({ pressed }) => [
                styles.bubble,
                own && styles.own,
                !startsGroup && (own ? styles.ownJoined : styles.joined),
                isWide(message) && styles.wide,
                mentionsMe && styles.mention,
                isHighlighted && styles.highlighted,
                pressed && styles.pressed,
            ]}
            testID="bubble"
        >
            {heading}
            {quoted !== undefined && (
                <Quote
                    author={quotedAuthor}
                    message={quoted}
                    onLongPress={showMenu}
                />
            )}
            {Body && <Body key={key} {...bodyProps} />}
            <View style={styles.captionRow}>
                {Caption && <Caption {...bodyProps} />}
                <MessageMeta
                    author={author}
                    message={message}
                    onMenu={showMenu}
                    own={own}
                />
            </View>
        </Pressable>
    );
}

const TIGHT_CORNER = 3;

const styles = StyleSheet.create({
    bubble: {
        backgroundColor: colors.bubble,
        borderBottomLeftRadius: TIGHT_CORNER,
        borderColor: colors.transparent,
        borderRadius: radius.card,
        borderWidth: 1,
        gap: space.xs,
        maxWidth: "100%",
        paddingHorizontal: 10,
        paddingVertical: 7,
    },
    own: {
        backgroundColor: colors.ownBubble,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: TIGHT_CORNER,
    },
    joined: { borderTopLeftRadius: TIGHT_CORNER },
    ownJoined: { borderTopRightRadius: TIGHT_CORNER },
    wide: { width: 264 },
    mention: { borderColor: colors.owner },
    highlighted: { borderColor: colors.text },
    pressed: { opacity: 0.8 },
    // The time shares a row with a short text, and wraps below a long one.
    captionRow: {
        alignItems: "flex-end",
        columnGap: space.sm,
        flexDirection: "row",
        flexWrap: "wrap",
    },
});
