import { type ReactNode, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import {
    attachmentOf,
    type Message,
    messageKey,
    RETRACTED_KIND,
    typeOf,
} from "@ecmw/store/chats";

import { Text } from "../../../components";
import { colors, fonts, radius, space } from "../../../theme";
import { walletMessageBodies } from "../../wallet/chatSeam";
import { FileBody } from "../files/FileBody";
import { PhotoBody } from "../files/PhotoBody";
import { RETRACTED } from "../wording";
import { useMessageActions } from "./MessageActions";
import { MessageText } from "./MessageText";
import { Quote } from "./Quote";
import { Stamp } from "./Stamp";

/** A Map, since a sender chooses the kind, and could choose "constructor". */
const WALLET_BODIES = new Map(Object.entries(walletMessageBodies));

export interface BubbleProps {
    message: Message;
    own: boolean;
    author: string;
    heading: ReactNode;
    /** What it replies to. Null if that is gone. */
    quoted: Message | null | undefined;
    quotedAuthor: string;
    startsGroup: boolean;
    isHighlighted: boolean;
    mentionsMe: boolean;
    /** False in a request, where links are plain text and photos wait for a tap. */
    isTrusted: boolean;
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
    isTrusted,
}: BubbleProps): ReactNode {
    const actions = useMessageActions();
    const attachment = useMemo(() => attachmentOf(message), [message]);
    const showMenu = (): void => actions().showMenu(message);
    // The list reuses a bubble for other messages, and what has state of its own must not come along.
    const key = messageKey(message);
    const WalletBody =
        typeOf(message.conversationId) === "direct"
            ? WALLET_BODIES.get(message.kind)
            : undefined;
    const stamp = (
        <Stamp author={author} message={message} onMenu={showMenu} own={own} />
    );

    function words(): ReactNode {
        if (message.kind === RETRACTED_KIND)
            return (
                <Text color="muted" style={styles.retracted}>
                    {RETRACTED}
                </Text>
            );
        if (WalletBody || message.body === attachment?.name) return null;
        return (
            <MessageText
                body={message.body}
                hasLinks={isTrusted}
                onLongPress={showMenu}
            />
        );
    }

    return (
        <Pressable
            accessible={false}
            delayLongPress={350}
            onLongPress={showMenu}
            style={({ pressed }) => [
                styles.bubble,
                own && styles.own,
                !startsGroup && (own ? styles.ownJoined : styles.joined),
                attachment && styles.withFile,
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
            {WalletBody && <WalletBody key={key} message={message} own={own} />}
            {attachment?.photo ? (
                <PhotoBody
                    isTrusted={isTrusted}
                    key={key}
                    message={message}
                    shape={attachment.photo}
                    size={attachment.size}
                />
            ) : (
                attachment && (
                    <FileBody
                        attachment={attachment}
                        key={key}
                        message={message}
                    />
                )
            )}
            <View style={styles.words}>
                {words()}
                {stamp}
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
    withFile: { width: 264 },
    mention: { borderColor: colors.owner },
    highlighted: { borderColor: colors.text },
    pressed: { opacity: 0.8 },
    // The stamp shares a short message's line, and drops below a long one.
    words: {
        alignItems: "flex-end",
        columnGap: space.sm,
        flexDirection: "row",
        flexWrap: "wrap",
    },
    retracted: { flexShrink: 1, fontFamily: fonts.italic },
});
