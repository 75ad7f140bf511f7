import type { ReactNode } from "react";
import type { TextProps } from "react-native";

import { StyleSheet } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { type Color, colors, type TextVariant, typography } from "../theme";

interface Props extends TextProps {
    children: ReactNode;
    variant?: TextVariant | undefined;
    color?: Color | undefined;
    centered?: boolean | undefined;
}

const MUTED_VARIANTS: TextVariant[] = ["caption", "label"];
const LARGE: TextVariant[] = ["amount", "display", "title"];

export function Text({
    variant = "body",
    color = MUTED_VARIANTS.includes(variant) ? "muted" : "text",
    centered,
    style,
    ...rest
}: Props): ReactNode {
    return (
        <PaperText
            maxFontSizeMultiplier={LARGE.includes(variant) ? 1.3 : 2}
            style={[
                typography[variant],
                { color: colors[color] },
                centered && styles.centered,
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
