import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { type Color, colors } from "../theme";

interface Props {
    color?: Color | undefined;
    size?: number | undefined;
    /** How far outside the parent's edge the brackets sit. */
    outset?: number | undefined;
}

/** The signature corner brackets. Put it inside any view to frame that view. */
export function Brackets({
    color = "bracket",
    size = 8,
    outset = 1,
}: Props): ReactNode {
    const arm = { borderColor: colors[color], height: size, width: size };
    return (
        <View style={[styles.frame, { margin: -outset }]}>
            <View style={[styles.top, styles.left, arm]} />
            <View style={[styles.top, styles.right, arm]} />
            <View style={[styles.bottom, styles.left, arm]} />
            <View style={[styles.bottom, styles.right, arm]} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        bottom: 0,
        left: 0,
        pointerEvents: "none",
        position: "absolute",
        right: 0,
        top: 0,
    },
    top: { borderTopWidth: 1, position: "absolute", top: 0 },
    bottom: { borderBottomWidth: 1, bottom: 0, position: "absolute" },
    left: { borderLeftWidth: 1, left: 0 },
    right: { borderRightWidth: 1, right: 0 },
});
