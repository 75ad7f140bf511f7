import type { ProviderProps } from "react-native-paper";

import { DarkTheme, type Theme } from "@react-navigation/native";
import { configureFonts } from "react-native-paper";

import { colors } from "./colors";
import { fonts } from "./typography";

/** It does not extend MD3DarkTheme, whose import would bundle all of Paper. */
export const paperTheme: NonNullable<ProviderProps["theme"]> = {
    dark: true,
    roundness: 0,
    fonts: configureFonts({
        config: { fontFamily: fonts.body, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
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
