import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { type Color, colors, space } from "../theme";
import { Text } from "./Text";

interface Props {
    label: string;
    color?: Color | undefined;
}

/** A short status, such as Pending or This device. */
export function Tag({ label, color = "muted" }: Props): ReactNode {
    return (
        <View style={styles.tag}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text color={color} style={styles.label} variant="micro">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        alignItems: "center",
        borderColor: colors.border,
        borderWidth: 1,
        flexDirection: "row",
        gap: 6,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
    },
    dot: { height: 6, width: 6 },
    label: { flexShrink: 1 },
});
