import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import { Button, Field, Text } from "../../../components";
import { space } from "../../../theme";

interface Props {
    value: string;
    onChange: (text: string) => void;
    unit: string;
    error?: string | undefined;
    hint?: string | undefined;
    onMax?: (() => void) | undefined;
    locked?: boolean | undefined;
}

export function AmountField({
    value,
    onChange,
    unit,
    error,
    hint,
    onMax,
    locked = false,
}: Props): ReactNode {
    return (
        <Field
            error={error}
            hint={hint}
            inputMode="decimal"
            label="Amount"
            mono
            onChangeText={onChange}
            placeholder="0"
            readOnly={locked}
            trailing={
                onMax && !locked ? (
                    <Button compact kind="quiet" label="Max" onPress={onMax} />
                ) : (
                    <Text color="muted" style={styles.unit} variant="mono">
                        {unit}
                    </Text>
                )
            }
            value={value}
        />
    );
}

const styles = StyleSheet.create({ unit: { paddingRight: space.md } });
