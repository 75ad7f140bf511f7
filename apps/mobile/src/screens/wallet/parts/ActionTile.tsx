import type { ReactNode } from "react";

import { Pressable, StyleSheet } from "react-native";

import { Brackets, Icon, type IconName, Text } from "../../../components";
import { colors, space } from "../../../theme";

interface Props {
    label: string;
    icon: IconName;
    onPress: () => void;
    disabled: boolean;
}

export function ActionTile({
    label,
    icon,
    onPress,
    disabled,
}: Props): ReactNode {
    const ink = disabled ? "bracket" : "text";
    return (
        <Pressable
            aria-label={label}
            disabled={disabled}
            onPress={() => onPress()}
            role="button"
            style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
        >
            {!disabled && <Brackets color="bracket" outset={1} />}
            <Icon color={ink} name={icon} size={18} />
            <Text color={ink} variant="strong">
                {label}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        flex: 1,
        gap: space.xs,
        paddingVertical: space.sm,
    },
    pressed: { backgroundColor: colors.borderSubtle },
});
