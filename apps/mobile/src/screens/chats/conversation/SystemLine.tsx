import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import type { Message } from "@ecmw/store/chats";

import { Text } from "../../../components";
import { space } from "../../../theme";
import {
    describeChange,
    STATE_COLORS,
    useChanges,
} from "../../messages/sendStates";
import { FailureRow } from "./FailureRow";

/** One of the app's own lines, with the state of the change that it announces. */
export function SystemLine({ message }: { message: Message }): ReactNode {
    const [change] = useChanges(message);
    return (
        <View style={styles.line}>
            <Text centered testID="chat-note" variant="caption">
                {message.body}
            </Text>
            {change && (
                <Text color={STATE_COLORS[change.state]} variant="caption">
                    {describeChange(change)}
                </Text>
            )}
            <FailureRow message={message} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        alignItems: "center",
        paddingBottom: space.xs,
        paddingHorizontal: space.xl,
        paddingTop: space.md,
    },
});
