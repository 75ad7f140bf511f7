import { type ReactNode, type Ref, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import type { InputHandle } from "../../../components";

import { colors, space, TOUCH_TARGET, typography } from "../../../theme";

interface Props {
    value: string;
    onChangeText: (text: string) => void;
    /** Called with the number of characters after the caret. */
    onCaretMove: (charactersAfter: number) => void;
    ref: Ref<InputHandle>;
}

/** Grows with its text, up to five lines. */
export function MessageInput({
    value,
    onChangeText,
    onCaretMove,
    ref,
}: Props): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    // The caret can be reported before the text that moved it has come back as `value`.
    const length = useRef(0);
    length.current = value.length;
    return (
        <TextInput
            aria-label="Message"
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            multiline
            onBlur={() => setIsFocused(false)}
            onChangeText={(text) => {
                length.current = text.length;
                onChangeText(text);
            }}
            onFocus={() => setIsFocused(true)}
            onSelectionChange={({ nativeEvent }) =>
                onCaretMove(
                    Math.max(0, length.current - nativeEvent.selection.end),
                )
            }
            placeholder="Message"
            placeholderTextColor={colors.muted}
            ref={ref}
            selectionColor={colors.danger}
            style={[styles.input, isFocused && styles.focused]}
            value={value}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        ...typography.body,
        backgroundColor: colors.input,
        borderColor: colors.border,
        borderWidth: 1,
        color: colors.text,
        flex: 1,
        maxHeight: 128,
        minHeight: TOUCH_TARGET,
        minWidth: 0,
        paddingBottom: 10,
        paddingHorizontal: space.md,
        paddingTop: 11,
    },
    focused: { borderColor: colors.bracket },
});
