import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { type Message, NEW_DEVICE } from "@ecmw/store/chats";

import { Button, Text } from "../../../components";
import { space } from "../../../theme";
import { useMessageActions } from "../../messages/MessageActions";
import { useChanges } from "../../messages/sendStates";

/** Why a message or a change to it failed. A new device has its one Retry in the `RetryBar`. */
export function FailureRow({ message }: { message: Message }): ReactNode {
    const actions = useMessageActions();
    const reasons = [message, ...useChanges(message)]
        .filter(({ state }) => state === "failed")
        .map(({ failure }) => failure);
    if (reasons.length === 0) return null;
    return (
        <View style={styles.row}>
            <Text color="danger" style={styles.reason} variant="caption">
                {[...new Set(reasons)].join("\n")}
            </Text>
            {reasons.some((reason) => reason !== NEW_DEVICE) && (
                <Button
                    compact
                    icon="refresh"
                    kind="danger"
                    label="Retry"
                    onPress={() => actions().retry(message)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        maxWidth: "100%",
        paddingVertical: 6,
    },
    reason: { flexShrink: 1, textAlign: "right" },
});
