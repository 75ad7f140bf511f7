import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { withAsciiDigits } from "@ecmw/store";

import { useScreenshotGuard } from "../lib/useScreenshotGuard";
import { colors, space } from "../theme";
import { Brackets } from "./Brackets";
import { type InputHandle, VERBATIM_INPUT } from "./Field";
import { FieldMessage } from "./FieldMessage";
import { Text } from "./Text";

export const PASSCODE_LENGTH = 6;

interface Props {
    label: string;
    value: string;
    onChange: (digits: string) => void;
    error?: string | undefined;
    hint?: string | undefined;
    autoFocus?: boolean | undefined;
    onSubmitEditing?: (() => void) | undefined;
    ref?: Ref<InputHandle> | undefined;
}

/** Six code cells over one hidden input, so the system's number pad and screen readers work as usual. */
export function PasscodeField({
    label,
    value,
    onChange,
    error,
    hint,
    ...input
}: Props): ReactNode {
    useScreenshotGuard();
    const [focused, setFocused] = useState(false);
    const cursor = focused ? Math.min(value.length, PASSCODE_LENGTH - 1) : -1;
    return (
        <View style={styles.field}>
            <Text aria-hidden variant="label">
                {label}
            </Text>
            <View style={styles.cells}>
                {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        style={[styles.cell, !!error && styles.invalid]}
                    >
                        <Brackets
                            color={index === cursor ? "text" : "border"}
                        />
                        {index < value.length && <View style={styles.digit} />}
                    </View>
                ))}
                <TextInput
                    aria-label={label}
                    caretHidden
                    contextMenuHidden
                    inputMode="numeric"
                    keyboardAppearance="dark"
                    onBlur={() => setFocused(false)}
                    onChangeText={(text) =>
                        onChange(
                            withAsciiDigits(text)
                                .replace(/\D/g, "")
                                .slice(0, PASSCODE_LENGTH),
                        )
                    }
                    onFocus={() => setFocused(true)}
                    secureTextEntry
                    style={[StyleSheet.absoluteFill, styles.input]}
                    value={value}
                    {...VERBATIM_INPUT}
                    {...input}
                />
            </View>
            <FieldMessage error={error} hint={hint} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.sm },
    cells: { flexDirection: "row", gap: space.sm },
    cell: {
        alignItems: "center",
        backgroundColor: colors.input,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        flex: 1,
        height: 56,
        justifyContent: "center",
    },
    invalid: { borderColor: colors.accentBorder },
    digit: { backgroundColor: colors.text, height: 10, width: 10 },
    // iOS sends no touches to a view that is fully transparent.
    input: { color: colors.transparent, opacity: 0.02 },
});
