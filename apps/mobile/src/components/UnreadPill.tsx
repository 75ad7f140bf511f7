import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { colors, radius } from "../theme";
import { Text } from "./Text";

interface Props {
    count: number;
}

/** Shows nothing at zero. */
export function UnreadPill({ count }: Props): ReactNode {
    if (count === 0) return null;
    return (
        <View accessible aria-label={`${count} unread`} style={styles.pill}>
            <Text centered color="onAccent" variant="micro">
                {count > 99 ? "99+" : count}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        backgroundColor: colors.accent,
        borderRadius: radius.round,
        minWidth: 18,
        paddingHorizontal: 5,
        paddingVertical: 2,
    },
});
