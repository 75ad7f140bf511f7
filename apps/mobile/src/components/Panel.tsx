import type { ReactNode } from "react";

import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type Color, colors, space } from "../theme";
import { Brackets } from "./Brackets";

interface Props {
    children: ReactNode;
    bracketColor?: Color | undefined;
    style?: StyleProp<ViewStyle>;
}

export function Panel({ children, bracketColor, style }: Props): ReactNode {
    return (
        <View style={[styles.panel, style]}>
            <Brackets color={bracketColor} size={10} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        gap: space.md,
        padding: space.lg,
    },
});
