import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, use, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, space } from "../theme";
import { AboveKeyboard } from "./AboveKeyboard";
import { GraphPaper } from "./GraphPaper";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
    children: ReactNode;
    title?: string | undefined;
    subtitle?: string | undefined;
    /** Between Back and the title, such as an Avatar. */
    leading?: ReactNode;
    /** IconButtons at the right of the header. */
    actions?: ReactNode;
    /** Stays under the header while the content scrolls, such as an offline Notice. */
    banner?: ReactNode;
    /** Stays above the keyboard and the home bar: the main Button. */
    footer?: ReactNode;
    /** `false` for content that scrolls itself, such as a list. It then gets no padding. */
    scroll?: boolean | undefined;
    /** The onboarding look: graph paper and wider margins. */
    grid?: boolean | undefined;
    /** A shortcut for one of the `actions`, which screen readers use instead. */
    onTitlePress?: (() => void) | undefined;
    /** Replaces what Back does. */
    onBack?: (() => void) | undefined;
}

/** The frame of every screen. A tab gets a large title, and a pushed screen gets Back. */
export function Screen({
    children,
    title,
    subtitle,
    leading,
    actions,
    banner,
    footer,
    scroll = true,
    grid,
    onTitlePress,
    onBack,
}: Props): ReactNode {
    const insets = useSafeAreaInsets();
    const navigation = use(NavigationContext);
    const isTab = navigation?.getState().type === "tab";
    // Read once, because the value changes when another screen is pushed over this one.
    const [isPushed] = useState(() => !isTab && navigation?.canGoBack());
    const back = onBack ?? (isPushed ? () => navigation?.goBack() : undefined);
    const margins = { paddingHorizontal: grid ? space.xl : space.lg };

    return (
        <View
            style={[
                styles.screen,
                { paddingBottom: isTab ? 0 : insets.bottom },
            ]}
        >
            {grid && <GraphPaper />}
            <AboveKeyboard style={styles.fill}>
                <View style={{ height: insets.top }} />
                {(!!title || !!back) && (
                    <View
                        style={[
                            styles.header,
                            back && styles.withBack,
                            isTab ? styles.tabHeader : !grid && styles.ruled,
                        ]}
                    >
                        {back && (
                            <IconButton
                                icon="chevron-back"
                                label="Back"
                                onPress={back}
                            />
                        )}
                        {leading}
                        <Pressable
                            accessible={false}
                            onPress={onTitlePress}
                            style={({ pressed }) => [
                                styles.fill,
                                !!leading && styles.afterLeading,
                                pressed && onTitlePress && styles.pressed,
                            ]}
                            tabIndex={-1}
                        >
                            {!!title && (
                                <Text
                                    numberOfLines={
                                        isTab || leading || subtitle ? 1 : 2
                                    }
                                    role="heading"
                                    variant={isTab ? "title" : "heading"}
                                >
                                    {title}
                                </Text>
                            )}
                            {!!subtitle && (
                                <Text numberOfLines={1} variant="caption">
                                    {subtitle}
                                </Text>
                            )}
                        </Pressable>
                        {actions}
                    </View>
                )}
                {banner}
                {scroll ? (
                    <ScrollView
                        contentContainerStyle={[
                            styles.content,
                            margins,
                            isTab && styles.tabContent,
                        ]}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {!!footer && (
                    <View style={[styles.footer, margins]}>{footer}</View>
                )}
            </AboveKeyboard>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.background, flex: 1 },
    fill: { flex: 1 },
    header: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        minHeight: 56,
        paddingLeft: space.lg,
        paddingRight: space.sm,
    },
    tabHeader: { minHeight: 68, paddingRight: space.lg },
    withBack: { paddingLeft: space.xs },
    ruled: { borderBottomColor: colors.borderSubtle, borderBottomWidth: 1 },
    afterLeading: { marginLeft: space.sm },
    pressed: { opacity: 0.6 },
    content: { flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
    tabContent: { paddingTop: space.xs },
    footer: { gap: space.md, paddingBottom: space.lg, paddingTop: space.md },
});
