import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Brackets, Text } from "../../components";
import { colors, space } from "../../theme";

interface Props {
    digits: string;
}

/** The six digits that both screens of a pairing show. */
export function PairingDigits({ digits }: Props): ReactNode {
    const each = Array.from(digits);
    return (
        <View
            accessible
            aria-label={each.join(" ")}
            role="img"
            style={styles.digits}
            testID="pairing-digits"
        >
            {each.map((digit, index) => (
                <View key={index} style={styles.cell}>
                    <Brackets color="accent" />
                    <Text centered variant="amount">
                        {digit}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    digits: { flexDirection: "row", gap: space.sm },
    cell: {
        backgroundColor: colors.surface,
        borderColor: colors.borderSubtle,
        borderWidth: 1,
        flex: 1,
        paddingVertical: space.md,
    },
});
