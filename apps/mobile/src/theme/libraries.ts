import { DarkTheme, type Theme } from "@react-navigation/native";
import {
    configureFonts,
    MD3DarkTheme,
    type MD3Theme,
} from "react-native-paper";

import { colors } from "./colors";
import { fonts } from "./typography";

export const paperTheme: MD3Theme = {
    ...MD3DarkTheme,
    roundness: 0,
    fonts: configureFonts({
        config: { fontFamily: fonts.body, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
        ...MD3DarkTheme.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        primaryContainer: colors.accentTint,
        onPrimaryContainer: colors.text,
        secondary: colors.secondary,
        secondaryContainer: colors.input,
        onSecondaryContainer: colors.text,
        background: colors.background,
        onBackground: colors.text,
        surface: colors.surface,
        onSurface: colors.text,
        surfaceVariant: colors.borderSubtle,
        onSurfaceVariant: colors.muted,
        outline: colors.border,
        outlineVariant: colors.borderSubtle,
        error: colors.danger,
        backdrop: colors.scrim,
    },
};

export const navigationTheme: Theme = {
    ...DarkTheme,
    colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.borderSubtle,
        notification: colors.accent,
    },
};
