import type { ReactNode } from "react";

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon, IconButton, type IconName, Text } from "../../../components";
import { colors, fonts, space } from "../../../theme";

interface Props {
    icon: IconName;
    /** In place of the icon. */
    imageUri?: string | undefined;
    title: string;
    detail: string;
    closeLabel: string;
    onClose: () => void;
}

/** Shows the reply, edit or attachment that goes with the text being written. */
export function ComposerBanner({
    icon,
    imageUri,
    title,
    detail,
    closeLabel,
    onClose,
}: Props): ReactNode {
    return (
        <View style={styles.strip}>
            {imageUri ? (
                <View aria-hidden>
                    <Image
                        cachePolicy="none"
                        source={{ uri: imageUri }}
                        style={styles.image}
                    />
                </View>
            ) : (
                <Icon color="danger" name={icon} size={18} />
            )}
            <View style={styles.words}>
                <Text
                    color="text"
                    numberOfLines={1}
                    style={styles.title}
                    variant="caption"
                >
                    {title}
                </Text>
                <Text numberOfLines={1} variant="caption">
                    {detail}
                </Text>
            </View>
            <IconButton icon="close" label={closeLabel} onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.md,
        paddingLeft: space.md,
        paddingVertical: space.xs,
    },
    image: { height: 40, width: 40 },
    words: { flex: 1 },
    title: { fontFamily: fonts.strong },
});
