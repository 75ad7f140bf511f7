import { type ReactNode, useMemo } from "react";
import { Text as Inline, StyleSheet, View } from "react-native";

import { isFewEmoji, linksIn, parseMarkup, type Span } from "@ecmw/store/chats";

import { Text } from "../../../components";
import { colors, fonts, monospaced, space } from "../../../theme";
import { InviteCard } from "../../communities/chatSeam";
import { useMessageActions } from "./MessageActions";

const MOST_CARDS = 5;

interface Props {
    body: string;
    hasLinks: boolean;
    onLongPress: () => void;
}

export function MessageText({ body, hasLinks, onLongPress }: Props): ReactNode {
    const actions = useMessageActions();
    const blocks = useMemo(() => parseMarkup(body), [body]);

    function draw(
        { styles: names, text, url }: Span,
        index: number,
    ): ReactNode {
        const look = names.map((name) => styles[name]);
        if (url && hasLinks)
            return (
                <Inline
                    key={index}
                    onLongPress={onLongPress}
                    onPress={() => actions().openLink(url)}
                    role="link"
                    style={[look, styles.link]}
                >
                    {text}
                </Inline>
            );
        return names.length === 0 ? (
            text
        ) : (
            <Inline key={index} style={look}>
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
                        {block.spans.map(draw)}
                    </Text>
                ),
            )}
            {hasLinks &&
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
