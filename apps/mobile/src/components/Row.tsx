import type { ReactNode } from "react";

import { Pressable, type PressableProps, StyleSheet, View } from "react-native";

import { colors, radius, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

export interface RowProps extends Pick<
    PressableProps,
    "aria-checked" | "role" | "testID"
> {
    title: string;
    subtitle?: ReactNode;
    /** Cuts the title and subtitle to one line each, as a chat list does. */
    oneLine?: boolean | undefined;
    icon?: IconName | undefined;
    /** In place of the icon tile, such as an Avatar. */
    leading?: ReactNode;
    /** A setting's current value. */
    value?: string | undefined;
    /** In place of the chevron; `null` shows nothing. */
    trailing?: ReactNode;
    /** Tinted with the accent, as an unread chat is. */
    highlighted?: boolean | undefined;
    danger?: boolean | undefined;
    disabled?: boolean | undefined;
    onPress?: (() => void) | undefined;
    onLongPress?: (() => void) | undefined;
}

/** The hairline card of every list: chats, members, assets and settings. */
export function Row({
    title,
    subtitle,
    oneLine,
    icon,
    leading,
    value,
    trailing,
    highlighted,
    danger,
    disabled,
    onPress,
    onLongPress,
    ...access
}: RowProps): ReactNode {
    const color = danger ? "danger" : undefined;
    const lines = oneLine ? 1 : undefined;
    const card = [
        styles.row,
        highlighted && styles.highlighted,
        disabled && styles.disabled,
    ];
    const content = (
        <>
            {icon ? <IconTile color={color} icon={icon} /> : leading}
            <View style={styles.words}>
                <Text color={color} numberOfLines={lines} variant="strong">
                    {title}
                </Text>
                {!!subtitle && (
                    <Text numberOfLines={lines} variant="caption">
                        {subtitle}
                    </Text>
                )}
            </View>
            {!!value && (
                <Text numberOfLines={1} style={styles.value} variant="caption">
                    {value}
                </Text>
            )}
            {trailing === undefined && onPress ? (
                <Icon color="muted" name="chevron-forward" size={16} />
            ) : (
                trailing
            )}
        </>
    );
    if (!onPress && !onLongPress) {
        return (
            <View style={card} testID={access.testID}>
                {content}
            </View>
        );
    }
    return (
        <Pressable
            disabled={disabled}
            onLongPress={onLongPress && (() => onLongPress())}
            onPress={() => onPress?.()}
            role="button"
            style={({ pressed }) => [card, pressed && styles.pressed]}
            {...access}
        >
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderRadius: radius.card,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        minHeight: 56,
        paddingHorizontal: space.md,
        paddingVertical: 10,
    },
    highlighted: {
        backgroundColor: colors.accentTint,
        borderColor: colors.accentBorder,
    },
    pressed: { backgroundColor: colors.borderSubtle },
    disabled: { opacity: 0.5 },
    words: { flex: 1 },
    value: { maxWidth: "36%" },
});
