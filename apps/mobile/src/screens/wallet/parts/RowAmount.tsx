import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { Color } from "../../../theme";

import { Text } from "../../../components";

interface Props {
    figure: string;
    figureColor?: Color | undefined;
    caption: string;
    captionColor?: Color | undefined;
}

/** The right-hand side of a row: an amount over its value or status. */
export function RowAmount({
    figure,
    figureColor,
    caption,
    captionColor,
}: Props): ReactNode {
    return (
        <View style={styles.figures}>
            {figure !== "" && (
                <Text color={figureColor} style={styles.text} variant="mono">
                    {figure}
                </Text>
            )}
            <Text color={captionColor} style={styles.text} variant="caption">
                {caption}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: { maxWidth: "52%" },
    text: { textAlign: "right" },
});
