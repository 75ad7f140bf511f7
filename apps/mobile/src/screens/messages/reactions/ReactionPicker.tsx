import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { isEmoji } from "@ecmw/store/chats";

import { Field, IconButton, Text } from "../../../components";
import { colors, radius, TOUCH_TARGET } from "../../../theme";

const PER_ROW = 6;
const EMOJI =
    "👍 ❤️ 😂 😮 😢 🙏 👎 🎉 🔥 👏 😍 🤔 👀 💯 ✅ ❌ 😡 🥳 🤝 💪 🚀 💸 😅 🤷".split(
        " ",
    );

interface Props {
    /** This person's current reaction. Choosing it again calls `onChoose` with null. */
    chosen: string | undefined;
    onChoose: (emoji: null | string) => void;
}

export function ReactionPicker({ chosen, onChoose }: Props): ReactNode {
    const [showsAll, setShowsAll] = useState(false);
    const [error, setError] = useState<string>();
    function takeTyped(typed: string): void {
        const text = typed.trim();
        if (isEmoji(text)) onChoose(text);
        else setError(text ? "A reaction is one emoji." : undefined);
    }
    return (
        <>
            <View style={styles.grid}>
                {EMOJI.slice(0, showsAll ? undefined : PER_ROW - 1).map(
                    (emoji) => (
                        <View key={emoji} style={styles.cell}>
                            <Pressable
                                aria-label={`${emoji === chosen ? "Take back" : "React with"} ${emoji}`}
                                onPress={() =>
                                    onChoose(emoji === chosen ? null : emoji)
                                }
                                role="button"
                                style={({ pressed }) => [
                                    styles.choice,
                                    (pressed || emoji === chosen) &&
                                        styles.chosen,
                                ]}
                            >
                                <Text
                                    maxFontSizeMultiplier={1.2}
                                    style={styles.emoji}
                                >
                                    {emoji}
                                </Text>
                            </Pressable>
                        </View>
                    ),
                )}
                {!showsAll && (
                    <View style={styles.cell}>
                        <IconButton
                            icon="ellipsis-horizontal"
                            label="More reactions"
                            onPress={() => setShowsAll(true)}
                        />
                    </View>
                )}
            </View>
            {showsAll && (
                <Field
                    error={error}
                    label="Any other emoji"
                    onChangeText={takeTyped}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap" },
    cell: { alignItems: "center", width: "16.6%" },
    choice: {
        alignItems: "center",
        borderRadius: radius.round,
        height: TOUCH_TARGET,
        justifyContent: "center",
        width: TOUCH_TARGET,
    },
    chosen: { backgroundColor: colors.accentBorder },
    emoji: { fontSize: 24, lineHeight: 30 },
});
