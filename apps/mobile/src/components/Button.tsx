import type { ReactNode } from "react";

import {
    Pressable,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { ACCENT_GLOW, type Color, colors, space, TOUCH_TARGET } from "../theme";
import { Brackets } from "./Brackets";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const APPEARANCES = {
    primary: {
        ink: "onAccent",
        fill: "accent",
        pressed: "accentPressed",
        edge: "transparent",
        bracket: "accent",
    },
    secondary: {
        ink: "text",
        fill: "surface",
        pressed: "borderSubtle",
        edge: "borderSubtle",
        bracket: "bracket",
    },
    danger: {
        ink: "danger",
        fill: "accentTint",
        pressed: "accentBorder",
        edge: "accentBorder",
        bracket: "danger",
    },
    quiet: {
        ink: "secondary",
        fill: "transparent",
        pressed: "input",
        edge: "transparent",
        bracket: "transparent",
    },
} satisfies Record<string, Record<string, Color>>;

interface Props {
    label: string;
    onPress: () => void;
    /** Use at most one primary button on a screen. */
    kind?: keyof typeof APPEARANCES | undefined;
    icon?: IconName | undefined;
    busy?: boolean | undefined;
    disabled?: boolean | undefined;
    compact?: boolean | undefined;
    /** The accessible name, where the label alone would be ambiguous. */
    name?: string | undefined;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    kind = "primary",
    icon,
    busy = false,
    disabled = false,
    compact,
    name = label,
    style,
}: Props): ReactNode {
    const appearance =
        APPEARANCES[disabled && kind !== "quiet" ? "secondary" : kind];
    const ink = disabled ? "bracket" : appearance.ink;
    const glows = kind === "primary" && !disabled;
    return (
        <Pressable
            aria-busy={busy}
            aria-label={name}
            disabled={disabled || busy}
            onPress={() => onPress()}
            role="button"
            style={({ pressed }) => [
                styles.button,
                compact && styles.compact,
                glows && styles.glow,
                {
                    backgroundColor:
                        colors[pressed ? appearance.pressed : appearance.fill],
                    borderColor: colors[appearance.edge],
                },
                style,
            ]}
        >
            {!disabled && (
                <Brackets color={appearance.bracket} outset={glows ? 4 : 1} />
            )}
            {busy ? (
                <ActivityIndicator color={colors[ink]} size={16} />
            ) : (
                icon && <Icon color={ink} name={icon} size={18} />
            )}
            <Text centered color={ink} style={styles.label} variant="strong">
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        borderWidth: 1,
        flexDirection: "row",
        gap: space.sm,
        justifyContent: "center",
        minHeight: 52,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
    glow: { boxShadow: ACCENT_GLOW },
    label: { flexShrink: 1 },
});
