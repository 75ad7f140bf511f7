import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { type Color, colors, radius } from "../theme";
import { Icon, type IconName } from "./Icon";

interface Props {
    icon: IconName;
    color?: Color | undefined;
}

export function IconTile({ icon, color }: Props): ReactNode {
    return (
        <View style={[styles.tile, color === "danger" && styles.danger]}>
            <Icon color={color} name={icon} size={18} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        alignItems: "center",
        backgroundColor: colors.input,
        borderColor: colors.border,
        borderRadius: radius.tile,
        borderWidth: 1,
        height: 34,
        justifyContent: "center",
        width: 34,
    },
    danger: {
        backgroundColor: colors.accentTint,
        borderColor: colors.accentBorder,
    },
});
