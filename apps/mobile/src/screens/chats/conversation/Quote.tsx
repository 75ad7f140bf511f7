import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import type { Message } from "@ecmw/store/chats";

import { Text } from "../../../components";
import {
    colors,
    colorsForKey,
    fonts,
    space,
    TOUCH_TARGET,
} from "../../../theme";
import { useMessageActions } from "../../messages/MessageActions";
import { previewOf } from "../../messages/viewOf";

interface Props {
    /** Null if this device does not have it. */
    message: Message | null;
    author: string;
    onLongPress: () => void;
}

export function Quote({ message, author, onLongPress }: Props): ReactNode {
    const actions = useMessageActions();
    if (!message)
        return (
            <View style={styles.quote}>
                <Text variant="caption">
                    The original is not on this device.
                </Text>
            </View>
        );
    const { ink } = colorsForKey(message.senderKey);
    const summary = previewOf(message);
    return (
        <Pressable
            aria-label={`In reply to ${author}: ${summary}`}
            onLongPress={onLongPress}
            onPress={() => actions().jump(message)}
            role="button"
            style={({ pressed }) => [
                styles.quote,
                { borderLeftColor: ink },
                pressed && styles.pressed,
            ]}
        >
            <Text
                numberOfLines={1}
                style={[styles.author, { color: ink }]}
                variant="caption"
            >
                {author}
            </Text>
            <Text color="secondary" numberOfLines={2} variant="caption">
                {summary}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    quote: {
        backgroundColor: colors.inset,
        borderLeftColor: colors.bracket,
        borderLeftWidth: 2,
        justifyContent: "center",
        marginVertical: 2,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
    },
    author: { fontFamily: fonts.strong },
    pressed: { opacity: 0.6 },
});
