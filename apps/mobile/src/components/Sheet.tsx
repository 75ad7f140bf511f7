import {
    type ComponentPropsWithRef,
    type ReactNode,
    useEffect,
    useState,
} from "react";
import {
    Animated,
    Platform,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReducedMotion } from "../lib/useReducedMotion";
import { colors, space } from "../theme";
import { AboveKeyboard } from "./AboveKeyboard";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TopLayer } from "./TopLayer";

interface Props {
    visible: boolean;
    title: string;
    onClose: () => void;
    children: ReactNode;
    /** Buttons that stay in view while the content scrolls. */
    footer?: ReactNode;
    scrollProps?: ComponentPropsWithRef<typeof ScrollView>;
}

/** A bottom sheet. Its content is unmounted while it is closed. */
export function Sheet({ visible, ...sheet }: Props): ReactNode {
    return visible && <OpenSheet {...sheet} />;
}

function OpenSheet({
    title,
    onClose,
    children,
    footer,
    scrollProps,
}: Omit<Props, "visible">): ReactNode {
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(space.xxl));
    useEffect(() => {
        Animated.timing(translateY, {
            duration: 140,
            toValue: 0,
            useNativeDriver: Platform.OS !== "web",
        }).start();
    }, [translateY]);

    return (
        <TopLayer label={title} onDismiss={onClose}>
            <AboveKeyboard style={styles.scrim}>
                <Pressable
                    aria-hidden
                    onPress={() => onClose()}
                    style={[
                        styles.outside,
                        { minHeight: insets.top + space.xl },
                    ]}
                    tabIndex={-1}
                />
                <Animated.View
                    aria-modal={Platform.OS === "ios" || undefined}
                    style={[
                        styles.sheet,
                        {
                            paddingBottom: insets.bottom + space.sm,
                            transform: [
                                {
                                    translateY: isMotionReduced
                                        ? 0
                                        : translateY,
                                },
                            ],
                        },
                    ]}
                >
                    <View style={styles.header}>
                        <Text
                            role="heading"
                            style={styles.title}
                            variant="heading"
                        >
                            {title}
                        </Text>
                        <IconButton
                            icon="close"
                            label="Close"
                            onPress={onClose}
                        />
                    </View>
                    <ScrollView
                        {...scrollProps}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                    >
                        {children}
                    </ScrollView>
                    {!!footer && (
                        <View style={[styles.content, styles.footer]}>
                            {footer}
                        </View>
                    )}
                </Animated.View>
            </AboveKeyboard>
        </TopLayer>
    );
}

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim, flex: 1 },
    outside: { flexGrow: 1 },
    sheet: {
        alignSelf: "center",
        backgroundColor: colors.background,
        borderTopColor: colors.border,
        borderTopWidth: 1,
        flexShrink: 1,
        maxWidth: 480,
        width: "100%",
    },
    header: {
        alignItems: "center",
        flexDirection: "row",
        paddingLeft: space.lg,
        paddingRight: space.xs,
        paddingTop: space.sm,
    },
    title: { flex: 1 },
    content: {
        gap: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    footer: { gap: space.md, paddingTop: space.md },
});
