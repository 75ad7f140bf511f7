import { type ComponentRef, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { colors, fonts, monospaced, space, typography } from "../theme";
import { Brackets } from "./Brackets";
import { FieldMessage } from "./FieldMessage";
import { Text } from "./Text";

export type InputHandle = ComponentRef<typeof TextInput>;

/** Keeps the keyboard and the system from changing, suggesting or remembering what is typed. */
export const VERBATIM_INPUT = {
    autoCapitalize: "none",
    autoComplete: "off",
    autoCorrect: false,
    importantForAutofill: "no",
    spellCheck: false,
    textContentType: "none",
} as const satisfies TextInputProps;

interface Props extends TextInputProps {
    /** Shown above the input, and its accessible name. */
    label: string;
    error?: string | undefined;
    hint?: string | undefined;
    /** For keys, addresses, links and amounts: monospaced, and never autocorrected. */
    mono?: boolean | undefined;
    /** Controls inside the right edge, such as Scan or Max. */
    trailing?: ReactNode;
    ref?: Ref<InputHandle> | undefined;
}

export function Field({
    label,
    error,
    hint,
    mono,
    trailing,
    style,
    onBlur,
    onFocus,
    ...input
}: Props): ReactNode {
    const [focused, setFocused] = useState(false);
    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label">
                {label}
            </Text>
            <View style={[styles.box, !!error && styles.invalid]}>
                {focused && <Brackets color={error ? "danger" : "text"} />}
                <TextInput
                    aria-label={label}
                    keyboardAppearance="dark"
                    onBlur={(event) => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    onFocus={(event) => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    placeholderTextColor={colors.muted}
                    selectionColor={colors.danger}
                    style={[
                        styles.input,
                        mono && monospaced,
                        input.multiline && styles.multiline,
                        style,
                    ]}
                    {...(mono && VERBATIM_INPUT)}
                    {...input}
                />
                {trailing}
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
    box: {
        alignItems: "center",
        backgroundColor: colors.input,
        borderColor: colors.border,
        borderWidth: 1,
        flexDirection: "row",
    },
    invalid: { borderColor: colors.danger },
    input: {
        color: colors.text,
        flex: 1,
        fontFamily: fonts.body,
        fontSize: typography.body.fontSize,
        minHeight: 50,
        minWidth: 0,
        padding: space.md,
    },

    multiline: {
        lineHeight: typography.body.lineHeight,
        minHeight: 112,
        textAlignVertical: "top",
    },
});
