import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Panel, Section, Text } from "../../components";
import { type Color, space } from "../../theme";

const BULLETS = {
    assured: { color: "success", icon: "checkmark" },
    limit: { color: "pending", icon: "alert-circle-outline" },
    loss: { color: "danger", icon: "close" },
    plain: { color: "muted", icon: "remove" },
} satisfies Record<string, { color: Color; icon: IconName }>;

interface Props {
    kind: keyof typeof BULLETS;
    points: readonly string[];
    title: string;
}

export function BulletList({ kind, points, title }: Props): ReactNode {
    const { color, icon } = BULLETS[kind];
    return (
        <Section title={title}>
            <Panel>
                {points.map((point) => (
                    <View key={point} style={styles.point}>
                        <Icon color={color} name={icon} size={20} />
                        <Text color="secondary" style={styles.words}>
                            {point}
                        </Text>
                    </View>
                ))}
            </Panel>
        </Section>
    );
}

const styles = StyleSheet.create({
    point: { flexDirection: "row", gap: space.sm },
    words: { flex: 1 },
});
