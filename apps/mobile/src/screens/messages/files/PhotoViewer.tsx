import type { ReactNode } from "react";

import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { attachmentOf } from "@ecmw/store/chats";

import type { ViewerProps } from "../kindView";

import {
    ErrorState,
    IconButton,
    LoadingState,
    Notice,
    Screen,
    TopLayer,
} from "../../../components";
import { formatDay, formatTime } from "../../../lib/format";
import { PHOTO_NAME } from "./pick";
import { usePhoto, useSaveFile } from "./useFile";
import { Zoomable } from "./Zoomable";

export function PhotoViewer({
    message,
    author,
    onClose,
}: ViewerProps): ReactNode {
    const [photo, load] = usePhoto(message, true);
    const save = useSaveFile(message, PHOTO_NAME);
    // Its author can delete it while it is open.
    if (!attachmentOf(message)) return null;
    return (
        <TopLayer label="Photo" onDismiss={onClose}>
            <Screen
                actions={
                    <IconButton
                        icon="download-outline"
                        label="Save photo"
                        onPress={save.run}
                    />
                }
                banner={
                    <Notice
                        message={
                            save.error ??
                            (save.isSaved
                                ? "Saved. That copy is not encrypted."
                                : undefined)
                        }
                        tone={save.error ? "error" : "success"}
                    />
                }
                onBack={onClose}
                scroll={false}
                subtitle={`${formatDay(message.sentAt)}, ${formatTime(message.sentAt)}`}
                title={author}
            >
                {photo.status === "ready" ? (
                    <Zoomable>
                        <Image
                            accessibilityLabel={`Photo from ${author}`}
                            cachePolicy="none"
                            contentFit="contain"
                            source={{ uri: photo.uri }}
                            style={styles.image}
                        />
                    </Zoomable>
                ) : photo.status === "failed" ? (
                    <ErrorState message={photo.reason} onRetry={load} />
                ) : (
                    <LoadingState label="Opening" />
                )}
            </Screen>
        </TopLayer>
    );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
