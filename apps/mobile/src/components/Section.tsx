import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { space } from "../theme";
import { Text } from "./Text";

interface Props {
    title?: string | undefined;
    note?: string | undefined;
    children: ReactNode;
}

/** A group of rows under a label. */
export function Section({ title, note, children }: Props): ReactNode {
    return (
        <View style={styles.section}>
            {!!title && (
                <Text role="heading" style={styles.title} variant="label">
                    {title}
                </Text>
            )}
            {children}
            {!!note && <Text variant="caption">{note}</Text>}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm },
    title: { marginTop: space.sm },
});
