import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import { type Message, reactionKind, tallyReactions } from "@ecmw/store/chats";

import { Text } from "../../../components";
import { useOwnKey } from "../../../lib/useOwnKey";
import { colors, radius, space, TOUCH_TARGET } from "../../../theme";
import { useMessageActions } from "../MessageActions";

export const MOST_TALLIES = 8;

/** A tap adds one's own, or takes it back. A long press shows who reacted. */
export function ReactionPills({ message }: { message: Message }): ReactNode {
    const actions = useMessageActions();
    const ownKey = useOwnKey();
    const tallies = tallyReactions(message).slice(0, MOST_TALLIES);
    if (tallies.length === 0) return null;
    return (
        <View style={styles.row}>
            {tallies.map(({ emoji, senderKeys }) => {
                const isMine = senderKeys.includes(ownKey);
                return (
                    <Pressable
                        aria-label={`${emoji} ${senderKeys.length}${isMine ? ", with yours" : ""}`}
                        key={emoji}
                        onLongPress={() => actions().showMenu(message)}
                        onPress={() =>
                            actions().annotate(message, reactionKind, {
                                emoji: isMine ? null : emoji,
                            })
                        }
                        role="button"
                        style={({ pressed }) => [
                            styles.target,
                            pressed && styles.pressed,
                        ]}
                    >
                        <View style={[styles.pill, isMine && styles.mine]}>
                            <Text color="secondary" variant="caption">
                                {emoji} {senderKeys.length}
                            </Text>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        columnGap: space.xs,
        flexDirection: "row",
        flexWrap: "wrap",
        maxWidth: "100%",
    },
    // The touch target is taller than the pill, and the negative margin cancels the extra height.
    target: {
        justifyContent: "center",
        marginVertical: -6,
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
    },
    pill: {
        alignItems: "center",
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderRadius: radius.round,
        borderWidth: 1,
        paddingHorizontal: space.sm,
        paddingVertical: 3,
    },
    mine: { backgroundColor: colors.accentTint, borderColor: colors.danger },
    pressed: { opacity: 0.6 },
});
