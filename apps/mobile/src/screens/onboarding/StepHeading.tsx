import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Text } from "../../components";
import { space } from "../../theme";

interface Props {
    /** The small red line above the title, such as "Step 1 of 3". */
    step?: string | undefined;
    title: string;
    children: string;
}

export function StepHeading({ step, title, children }: Props): ReactNode {
    return (
        <View style={styles.heading}>
            {!!step && (
                <Text color="danger" variant="label">
                    {step}
                </Text>
            )}
            <Text role="heading" variant="title">
                {title}
            </Text>
            <Text color="muted">{children}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.sm, marginBottom: space.xs },
});
