import { type ReactNode, useMemo } from "react";
import { Text as Inline, StyleSheet, View } from "react-native";

import {
    attachmentOf,
    isFewEmoji,
    linksIn,
    type Message,
    parseMarkup,
    type TextSpan,
} from "@ecmw/store/chats";

import type { BodyProps } from "./kindView";

import { Text } from "../../components";
import { colors, fonts, monospaced, space } from "../../theme";
import { InviteCard } from "./InviteCard";
import { useMessageActions } from "./MessageActions";

const MOST_CARDS = 5;

/** A file without a caption has its name as its body. */
export function hasText(message: Message): boolean {
    return message.body !== attachmentOf(message)?.name;
}

export function MessageText({
    hasPlainLinks,
    isTrusted,
    message,
}: BodyProps): ReactNode {
    const { body } = message;
    const showsLinks = isTrusted && !hasPlainLinks;
    const actions = useMessageActions();
    const blocks = useMemo(
        () => hasText(message) && parseMarkup(message.body),
        [message],
    );
    if (!blocks) return null;

    function renderSpan(
        { styles: names, text, url }: TextSpan,
        index: number,
    ): ReactNode {
        const style = names.map((name) => styles[name]);
        if (url && showsLinks)
            return (
                <Inline
                    key={index}
                    onLongPress={() => actions().showMenu(message)}
                    onPress={() => actions().openLink(url)}
                    role="link"
                    style={[style, styles.link]}
                >
                    {text}
                </Inline>
            );
        return names.length === 0 ? (
            text
        ) : (
            <Inline key={index} style={style}>
                {text}
            </Inline>
        );
    }

    return (
        <View style={styles.blocks}>
            {blocks.map((block, index) =>
                "code" in block ? (
                    <Text
                        color="secondary"
                        key={index}
                        style={[styles.code, styles.fenced]}
                        variant="mono"
                    >
                        {block.code}
                    </Text>
                ) : (
                    <Text key={index} style={isFewEmoji(body) && styles.emoji}>
                        {block.spans.map(renderSpan)}
                    </Text>
                ),
            )}
            {showsLinks &&
                linksIn(blocks)
                    .slice(0, MOST_CARDS)
                    .map((url) => <InviteCard key={url} url={url} />)}
        </View>
    );
}

const styles = StyleSheet.create({
    // Clipped, so that piled-up accents cannot draw over other messages.
    blocks: { gap: 6, maxWidth: "100%", overflow: "hidden" },
    bold: { fontFamily: fonts.strong },
    italic: { fontFamily: fonts.italic },
    struck: { textDecorationLine: "line-through" },
    code: { ...monospaced, backgroundColor: colors.inset, fontSize: 13 },
    fenced: { padding: space.sm },
    link: { color: colors.link, textDecorationLine: "underline" },
    emoji: { fontSize: 34, lineHeight: 44 },
});
