import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import { type Color, colors, space, TOUCH_TARGET } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
    info: { color: "link", icon: "information-circle-outline" },
    success: { color: "success", icon: "checkmark-circle-outline" },
    warning: { color: "pending", icon: "warning-outline" },
    error: { color: "danger", icon: "alert-circle-outline" },
    offline: { color: "muted", icon: "cloud-offline-outline" },
} satisfies Record<string, { color: Color; icon: IconName }>;

interface Props {
    /** Without a message nothing is rendered, so an optional error can be passed as it is. */
    message: string | null | undefined;
    tone?: keyof typeof TONES | undefined;
    action?: { label: string; onPress: () => void } | undefined;
}

export function Notice({ message, tone = "info", action }: Props): ReactNode {
    if (!message) return null;
    const { color, icon } = TONES[tone];
    return (
        <View
            aria-live="polite"
            role={tone === "error" ? "alert" : "status"}
            style={[styles.strip, { borderLeftColor: colors[color] }]}
        >
            <Icon color={color} name={icon} size={18} />
            <Text color="secondary" style={styles.message} variant="caption">
                {message}
            </Text>
            {action && (
                <Pressable
                    onPress={() => action.onPress()}
                    role="button"
                    style={({ pressed }) => [
                        styles.action,
                        pressed && styles.pressed,
                    ]}
                >
                    <Text color="link" variant="strong">
                        {action.label}
                    </Text>
                </Pressable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        alignItems: "center",
        backgroundColor: colors.input,
        borderLeftWidth: 2,
        flexDirection: "row",
        gap: 10,
        paddingHorizontal: space.md,
    },
    message: { flex: 1, minWidth: 0, paddingVertical: 10 },
    action: {
        alignItems: "center",
        justifyContent: "center",
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
    },
    pressed: { opacity: 0.6 },
});
