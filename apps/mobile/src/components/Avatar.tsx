import type { ReactNode } from "react";

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Avatar as PaperAvatar } from "react-native-paper";

import { colorsForKey, fonts, radius } from "../theme";

interface Props {
    /** The chat key or community id that fixes the colour. */
    colorKey: string;
    /** The initials come from it. Without a name, the key's last two digits show. */
    name?: string | null | undefined;
    /** A data: URI. Nothing is fetched, or cached on disk. */
    imageUri?: string | null | undefined;
    size?: number | undefined;
    /** A community's tile, in place of a person's circle. */
    square?: boolean | undefined;
}

function initials(name: string): string {
    // A symbol shows only if there is nothing else, since a crown in an avatar would pass for a badge.
    const words = name
        .split(/\s+/)
        .filter((word) => /^[\p{L}\p{N}]/u.test(word));
    return (words.length > 0 ? words.slice(0, 2) : [name.trim()])
        .map((word) => Array.from(word)[0])
        .join("");
}

export function Avatar({
    colorKey,
    name,
    imageUri,
    size = 40,
    square,
}: Props): ReactNode {
    const { fill, ink } = colorsForKey(colorKey);
    const shape = {
        borderRadius: square ? radius.card : size / 2,
        height: size,
        width: size,
    };
    const label =
        name && !name.startsWith("0x") ? initials(name) : colorKey.slice(-2);
    return (
        <View aria-hidden>
            {imageUri ? (
                <Image
                    cachePolicy="none"
                    source={{ uri: imageUri }}
                    style={shape}
                />
            ) : (
                <PaperAvatar.Text
                    color={ink}
                    label={label.toUpperCase()}
                    labelStyle={[styles.label, { fontSize: size * 0.38 }]}
                    maxFontSizeMultiplier={1}
                    size={size}
                    style={[shape, { backgroundColor: fill }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ label: { fontFamily: fonts.heading } });
