import type { ReactNode } from "react";

import { Pressable, StyleSheet } from "react-native";

import { type Color, colors, radius, TOUCH_TARGET } from "../theme";
import { Icon, type IconName } from "./Icon";

interface Props {
    icon: IconName;
    /** The accessible name. */
    label: string;
    onPress: () => void;
    /** Round and filled with the accent, for a screen's main action. */
    accent?: boolean | undefined;
    color?: Color | undefined;
    disabled?: boolean | undefined;
}

export function IconButton({
    icon,
    label,
    onPress,
    accent,
    color,
    disabled = false,
}: Props): ReactNode {
    const filled = accent === true && !disabled;
    const ink = filled ? "onAccent" : color;
    return (
        <Pressable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            role="button"
            style={({ pressed }) => [
                styles.button,
                accent && styles.round,
                filled && styles.filled,
                pressed && (filled ? styles.filledPressed : styles.pressed),
            ]}
        >
            <Icon color={disabled ? "bracket" : ink} name={icon} size={22} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        height: TOUCH_TARGET,
        justifyContent: "center",
        width: TOUCH_TARGET,
    },
    round: { backgroundColor: colors.input, borderRadius: radius.round },
    filled: { backgroundColor: colors.accent },
    filledPressed: { backgroundColor: colors.accentPressed },
    pressed: { backgroundColor: colors.borderSubtle },
});
