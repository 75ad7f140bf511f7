import { type ReactNode, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { type PollResult, tallyPoll, voteKind } from "@ecmw/store/chats";

import type { BodyProps } from "../kindView";

import { Button, Icon, Text } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { haptics } from "../../../lib/haptics";
import { useOwnKey } from "../../../lib/useOwnKey";
import { colors, space, TOUCH_TARGET } from "../../../theme";
import { useMessageActions } from "../MessageActions";
import { MessageText } from "../MessageText";

const MARKS = {
    checkbox: ["square-outline", "checkbox"],
    radio: ["radio-button-off", "radio-button-on"],
} as const;

function describePoll({ isMultiple, state }: PollResult): string {
    if (state === "closed") return "Poll closed";
    return isMultiple ? "Poll · Choose any" : "Poll · Choose one";
}

/** A tap chooses an option, and a second tap takes it back. */
export function PollBody(props: BodyProps): ReactNode {
    const { message } = props;
    const actions = useMessageActions();
    const ownKey = useOwnKey();
    const poll = useMemo(() => tallyPoll(message), [message]);
    if (!poll) return <MessageText {...props} />;
    const { isMultiple, options, question, state, voterCount, voters } = poll;
    const chosen = voters.flatMap((keys, index) =>
        keys.includes(ownKey) ? index : [],
    );
    const role = isMultiple ? "checkbox" : "radio";

    function toggle(index: number): void {
        haptics.selected();
        // It starts from the stored vote, since an earlier tap may not show yet.
        actions().annotate(message, voteKind, (own) => {
            const before = own?.options ?? [];
            const others = isMultiple
                ? before.filter((each) => each !== index)
                : [];
            return {
                options: before.includes(index) ? others : [...others, index],
            };
        });
    }

    return (
        <View style={styles.poll}>
            <Text variant="strong">{question}</Text>
            <Text variant="caption">{describePoll(poll)}</Text>
            {options.map((option, index) => {
                const count = voters[index]?.length ?? 0;
                const isChosen = chosen.includes(index);
                return (
                    <Pressable
                        aria-checked={isChosen}
                        aria-label={`${option}, ${countOf(count, "vote")}`}
                        disabled={state !== "open"}
                        key={index}
                        onLongPress={() => actions().showMenu(message)}
                        onPress={() => toggle(index)}
                        role={role}
                        style={({ pressed }) => [
                            styles.option,
                            pressed && styles.pressed,
                        ]}
                    >
                        <View style={styles.words}>
                            <Icon
                                color={isChosen ? "text" : "muted"}
                                name={MARKS[role][isChosen ? 1 : 0]}
                            />
                            <Text style={styles.label}>{option}</Text>
                            <Text color="secondary" variant="caption">
                                {count.toLocaleString()}
                            </Text>
                        </View>
                        <View style={styles.track}>
                            <View
                                style={[
                                    styles.bar,
                                    {
                                        width: `${(100 * count) / (voterCount || 1)}%`,
                                    },
                                ]}
                            />
                        </View>
                    </Pressable>
                );
            })}
            <Button
                compact
                disabled={voterCount === 0}
                kind="quiet"
                label={
                    voterCount === 0
                        ? "No votes"
                        : `See ${countOf(voterCount, "voter")}`
                }
                onPress={() => actions().showViewer(message)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    poll: { gap: space.xs },
    option: {
        backgroundColor: colors.inset,
        justifyContent: "space-between",
        minHeight: TOUCH_TARGET,
    },
    pressed: { opacity: 0.6 },
    words: {
        alignItems: "center",
        flexDirection: "row",
        flexGrow: 1,
        gap: space.sm,
        padding: space.sm,
    },
    label: { flex: 1 },
    track: { backgroundColor: colors.borderSubtle, height: 3 },
    bar: { backgroundColor: colors.link, height: "100%" },
});
