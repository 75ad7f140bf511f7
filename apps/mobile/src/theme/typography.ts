import type { TextStyle } from "react-native";

// Each weight is imported by its own path, so that no other weight is bundled.
import { ChivoMono_400Regular } from "@expo-google-fonts/chivo-mono/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SpaceGrotesk_600SemiBold } from "@expo-google-fonts/space-grotesk/600SemiBold";

export const fontFiles = {
    ChivoMono_400Regular,
    Inter_400Regular,
    Inter_400Regular_Italic,
    Inter_600SemiBold,
    SpaceGrotesk_600SemiBold,
};

export const fonts = {
    heading: "SpaceGrotesk_600SemiBold",
    body: "Inter_400Regular",
    italic: "Inter_400Regular_Italic",
    strong: "Inter_600SemiBold",
    mono: "ChivoMono_400Regular",
} as const satisfies Record<string, keyof typeof fontFiles>;

/** A ligature would draw two characters of a key or a phrase as one. */
export const monospaced: TextStyle = {
    fontFamily: fonts.mono,
    fontVariant: ["no-common-ligatures"],
};

export const typography = {
    display: {
        fontFamily: fonts.heading,
        fontSize: 40,
        lineHeight: 48,
        letterSpacing: -1,
    },
    title: {
        fontFamily: fonts.heading,
        fontSize: 28,
        lineHeight: 34,
        letterSpacing: -0.5,
    },
    heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 24 },
    strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 21 },
    caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
    micro: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
    label: {
        fontFamily: fonts.strong,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: "uppercase",
    },
    mono: { ...monospaced, fontSize: 14, lineHeight: 21 },
    amount: {
        fontFamily: fonts.mono,
        fontSize: 32,
        lineHeight: 40,
        letterSpacing: -1,
    },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
