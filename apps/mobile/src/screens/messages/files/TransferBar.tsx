import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@ecmw/store";
import { type Message, messageKey } from "@ecmw/store/chats";

import { colors } from "../../../theme";

/** A bar along the bottom edge of a file or photo, while it uploads or downloads. */
export function TransferBar({ message }: { message: Message }): ReactNode {
    const key = messageKey(message);
    const fraction = useAppSelector(({ chats }) => chats.transfers[key]);
    if (fraction === undefined) return null;
    const percent = Math.round(100 * fraction);
    return (
        <View
            aria-label={
                message.state === "queued" ? "Uploading" : "Downloading"
            }
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={percent}
            role="progressbar"
            style={styles.track}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        backgroundColor: colors.border,
        bottom: 0,
        left: 0,
        position: "absolute",
        right: 0,
    },
    done: { backgroundColor: colors.danger, height: 3, minWidth: 8 },
});
