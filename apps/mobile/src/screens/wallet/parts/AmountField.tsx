import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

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
    /** The unit that the person can switch to. */
    otherUnit?: undefined | { symbol: string; onSelect: () => void };
}

export function AmountField({
    value,
    onChange,
    unit,
    error,
    hint,
    onMax,
    locked = false,
    otherUnit,
}: Props): ReactNode {
    return (
        <View>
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
                    <>
                        <Text
                            color="muted"
                            numberOfLines={1}
                            style={styles.unit}
                            variant="mono"
                        >
                            {unit}
                        </Text>
                        {onMax && !locked && (
                            <Button
                                compact
                                kind="quiet"
                                label="Max"
                                onPress={onMax}
                            />
                        )}
                    </>
                }
                value={value}
            />
            {otherUnit && !locked && (
                <View style={styles.switch}>
                    <Button
                        compact
                        icon="swap-vertical"
                        kind="quiet"
                        label={`Enter in ${otherUnit.symbol}`}
                        onPress={otherUnit.onSelect}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    unit: { maxWidth: "40%", paddingRight: space.md },
    switch: { alignItems: "flex-end" },
});
