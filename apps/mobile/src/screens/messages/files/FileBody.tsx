import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import type { Attachment, Message } from "@ecmw/store/chats";

import { IconTile, Text } from "../../../components";
import { formatSize } from "../../../lib/format";
import { colors, fonts, space } from "../../../theme";
import { useMessageActions } from "../MessageActions";
import { TransferBar } from "./TransferBar";
import { useIsDropped, useSaveFile } from "./useFile";

interface Props {
    message: Message;
    attachment: Attachment;
}

/** The name is never cut, since its ending says what it is. */
export function FileBody({
    message,
    attachment: { name, size },
}: Props): ReactNode {
    const actions = useMessageActions();
    const save = useSaveFile(message, name);
    const unsaved = useIsDropped(message)
        ? "No longer on the server"
        : "Tap to save";
    const status = save.isSaved ? "Saved" : unsaved;
    return (
        <>
            <Pressable
                aria-label={`Save ${name}, ${formatSize(size)}`}
                onLongPress={() => actions().showMenu(message)}
                onPress={() => save.run()}
                role="button"
                style={({ pressed }) => [
                    styles.file,
                    pressed && styles.pressed,
                ]}
            >
                <IconTile
                    icon={save.isSaved ? "checkmark" : "document-outline"}
                />
                <View style={styles.words}>
                    <Text color="text" style={styles.name} variant="caption">
                        {name}
                    </Text>
                    <Text variant="caption">
                        {formatSize(size)} · {save.busy ? "Opening…" : status}
                    </Text>
                </View>
                <TransferBar message={message} />
            </Pressable>
            {!!save.error && (
                <Text color="danger" role="alert" variant="caption">
                    {save.error}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    file: {
        alignItems: "center",
        backgroundColor: colors.inset,
        flexDirection: "row",
        gap: 10,
        marginTop: 3,
        padding: space.sm,
    },
    pressed: { opacity: 0.6 },
    words: { flex: 1 },
    name: { fontFamily: fonts.strong },
});
