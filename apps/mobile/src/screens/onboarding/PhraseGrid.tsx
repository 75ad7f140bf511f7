import type { ReactNode } from "react";

import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Brackets, CopyButton, Text } from "../../components";
import { useScreenshotGuard } from "../../lib/useScreenshotGuard";
import { colors, space } from "../../theme";

interface Props {
    phrase: string;
}

export function PhraseGrid({ phrase }: Props): ReactNode {
    useScreenshotGuard();
    // Two columns, or one where large text needs the room.
    const flexBasis = useWindowDimensions().fontScale > 1.15 ? "100%" : "46%";
    return (
        <>
            <View role="list" style={styles.grid} testID="recovery-phrase">
                {phrase
                    .normalize("NFC")
                    .split(" ")
                    .map((word, index) => (
                        <View
                            accessible
                            key={index}
                            role="listitem"
                            style={[styles.cell, { flexBasis }]}
                        >
                            <Brackets color="border" size={6} />
                            <Text
                                color="muted"
                                style={styles.number}
                                variant="mono"
                            >
                                {index + 1}
                            </Text>
                            <Text
                                selectable={false}
                                style={styles.word}
                                testID={`phrase-word-${index + 1}`}
                                variant="mono"
                            >
                                {word}
                            </Text>
                        </View>
                    ))}
            </View>
            <View style={styles.copy}>
                <CopyButton label="Copy phrase" secret value={phrase} />
                <Text centered variant="caption">
                    A copy leaves the clipboard after a minute.
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    cell: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        flexDirection: "row",
        flexGrow: 1,
        gap: 10,

        paddingHorizontal: 10,
        paddingVertical: 9,
    },
    number: { minWidth: 18, textAlign: "right" },
    word: { fontSize: 15 },
    copy: { gap: space.sm },
});
