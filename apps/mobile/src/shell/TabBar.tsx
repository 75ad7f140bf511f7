import type { ReactNode } from "react";

import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabName } from "../navigation/types";

import { Icon, type IconName, Text, UnreadPill } from "../components";
import { haptics } from "../lib/haptics";
import { colors, space } from "../theme";

interface TabItem {
    name: TabName;
    icon: IconName;
    useBadge?: () => number;
}

interface Props {
    tabs: readonly TabItem[];
    selectedIndex: number;
    onSelect: (name: TabName) => void;
}

export function TabBar({ tabs, selectedIndex, onSelect }: Props): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
            {tabs.map((tab, index) => (
                <TabButton
                    key={tab.name}
                    onPress={() => onSelect(tab.name)}
                    selected={index === selectedIndex}
                    {...tab}
                />
            ))}
        </View>
    );
}

function TabButton({
    name,
    icon,
    useBadge = () => 0,
    selected,
    onPress,
}: TabItem & { selected: boolean; onPress: () => void }): ReactNode {
    const unread = useBadge();
    return (
        <View style={styles.place}>
            <Pressable
                accessibilityHint={unread > 0 ? `${unread} unread` : undefined}
                aria-label={name}
                aria-selected={selected}
                onPress={() => {
                    haptics.selected();
                    onPress();
                }}
                role="tab"
                style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
                <View style={[styles.marker, selected && styles.selected]} />
                <Icon
                    color={selected ? "danger" : "muted"}
                    name={icon}
                    size={22}
                />

                <Text
                    color={selected ? "text" : "muted"}
                    maxFontSizeMultiplier={1.1}
                    numberOfLines={1}
                    variant="micro"
                >
                    {name}
                </Text>
            </Pressable>
            <View aria-hidden style={styles.badge}>
                <UnreadPill count={unread} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: colors.background,
        borderTopColor: colors.borderSubtle,
        borderTopWidth: 1,
        flexDirection: "row",
    },
    // Equal widths, except that "Communities" may take what it needs on a narrow phone.
    place: { flexGrow: 1, minWidth: 56 },
    tab: { alignItems: "center", gap: space.xs, paddingBottom: space.sm },
    pressed: { backgroundColor: colors.surface },
    marker: { height: 2, marginBottom: space.xs, marginTop: -1, width: 28 },
    selected: { backgroundColor: colors.accent },
    badge: {
        left: "50%",
        marginLeft: 3,
        pointerEvents: "none",
        position: "absolute",
        top: space.xs,
    },
});
