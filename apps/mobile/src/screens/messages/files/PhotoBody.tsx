import type { ReactNode } from "react";

import { Image } from "expo-image";
import { Pressable, StyleSheet, View } from "react-native";

import type { Message } from "@ecmw/store/chats";

import { Icon, Text } from "../../../components";
import { formatSize } from "../../../lib/format";
import { colors, radius, space } from "../../../theme";
import { useMessageActions } from "../MessageActions";
import { TransferBar } from "./TransferBar";
import { usePhoto } from "./useFile";

/** Larger than any photo that the app itself makes. */
const LOADS_BY_ITSELF_UP_TO = 4 * 1024 * 1024;
const LABELS = {
    waiting: "Load photo",
    loading: "Loading photo",
    failed: "Retry photo",
    ready: "View photo",
};

interface Props {
    message: Message;
    shape: { width: number; height: number };
    size: number;
    isTrusted: boolean;
}

/** Has its final size before the picture arrives, so that the list does not jump. */
export function PhotoBody({
    message,
    shape,
    size,
    isTrusted,
}: Props): ReactNode {
    const actions = useMessageActions();
    const [photo, load] = usePhoto(
        message,
        isTrusted && size <= LOADS_BY_ITSELF_UP_TO,
    );
    const aspectRatio = Math.min(2, Math.max(0.75, shape.width / shape.height));
    return (
        <>
            <Pressable
                aria-label={LABELS[photo.status]}
                onLongPress={() => actions().showMenu(message)}
                onPress={() =>
                    photo.status === "ready"
                        ? actions().showViewer(message)
                        : load()
                }
                role="button"
                style={({ pressed }) => [
                    styles.frame,
                    pressed && styles.pressed,
                ]}
            >
                <View aria-hidden style={[styles.picture, { aspectRatio }]}>
                    {photo.status === "ready" ? (
                        <Image
                            cachePolicy="none"
                            source={{ uri: photo.uri }}
                            style={StyleSheet.absoluteFill}
                        />
                    ) : (
                        <>
                            <Icon
                                color="muted"
                                name={
                                    photo.status === "failed"
                                        ? "refresh"
                                        : "image-outline"
                                }
                                size={28}
                            />
                            <Text centered variant="caption">
                                {LABELS[photo.status]} · {formatSize(size)}
                            </Text>
                        </>
                    )}
                </View>
                <TransferBar message={message} />
            </Pressable>
            {photo.status === "failed" && (
                <Text color="danger" variant="caption">
                    {photo.reason}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    frame: {
        backgroundColor: colors.inset,
        borderRadius: radius.tile,
        marginHorizontal: -4,
        overflow: "hidden",
    },
    picture: { alignItems: "center", gap: space.xs, justifyContent: "center" },
    pressed: { opacity: 0.8 },
});
