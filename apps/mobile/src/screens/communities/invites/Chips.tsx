import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";

import { Brackets, Section, Text } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { colors, space, TOUCH_TARGET } from "../../../theme";

interface Props<Choice> {
    title: string;
    /** The keys are the chips' labels. */
    choices: Record<Choice & string, unknown>;
    selected: Choice;
    onSelect: (choice: Choice) => void;
}

/** A few short choices side by side, for a sheet that has more than one question. */
export function Chips<Choice extends string>({
    title,
    choices,
    selected,
    onSelect,
}: Props<Choice>): ReactNode {
    return (
        <Section title={title}>
            <View aria-label={title} role="radiogroup" style={styles.chips}>
                {(Object.keys(choices) as Choice[]).map((choice) => (
                    <Pressable
                        aria-checked={choice === selected}
                        key={choice}
                        onPress={() => {
                            haptics.selected();
                            onSelect(choice);
                        }}
                        role="radio"
                        style={({ pressed }) => [
                            styles.chip,
                            choice === selected && styles.selected,
                            pressed && styles.pressed,
                        ]}
                    >
                        {choice === selected && <Brackets color="danger" />}
                        <Text
                            centered
                            color={choice === selected ? "text" : "muted"}
                            variant="strong"
                        >
                            {choice}
                        </Text>
                    </Pressable>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    chip: {
        borderColor: colors.border,
        borderWidth: 1,
        flexGrow: 1,
        justifyContent: "center",
        minHeight: TOUCH_TARGET,
        minWidth: "30%",
        paddingHorizontal: space.sm,
    },
    selected: {
        backgroundColor: colors.accentTint,
        borderColor: colors.accentBorder,
    },
    pressed: { backgroundColor: colors.borderSubtle },
});
