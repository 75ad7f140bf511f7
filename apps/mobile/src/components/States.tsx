import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import { ActivityIndicator, ProgressBar } from "react-native-paper";

import { type Color, space } from "../theme";
import { Brackets } from "./Brackets";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyProps {
    icon: IconName;
    color?: Color | undefined;
    title?: string | undefined;
    /** Says what to do next. */
    message: string;
    /** Buttons. */
    children?: ReactNode;
}

interface ErrorProps {
    title?: string | undefined;
    message: string;
    onRetry?: (() => void) | undefined;
}

interface LoadingProps {
    label: string;
    /** From 0 to 1, if the work reports its progress. */
    progress?: number | undefined;
}

export function EmptyState({
    icon,
    color = "muted",
    title,
    message,
    children,
}: EmptyProps): ReactNode {
    return (
        <View style={styles.state}>
            <View style={styles.emblem}>
                <Brackets color="accent" size={12} />
                <Icon color={color} name={icon} size={30} />
            </View>
            {!!title && (
                <Text centered variant="heading">
                    {title}
                </Text>
            )}
            <Text centered color="muted" style={styles.column}>
                {message}
            </Text>
            {!!children && (
                <View style={[styles.column, styles.actions]}>{children}</View>
            )}
        </View>
    );
}

export function ErrorState({
    title = "That didn't work",
    message,
    onRetry,
}: ErrorProps): ReactNode {
    return (
        <EmptyState
            color="danger"
            icon="warning-outline"
            message={message}
            title={title}
        >
            {onRetry && (
                <Button kind="secondary" label="Try again" onPress={onRetry} />
            )}
        </EmptyState>
    );
}

export function LoadingState({ label, progress }: LoadingProps): ReactNode {
    return (
        <View aria-busy style={styles.state}>
            {progress === undefined ? (
                <ActivityIndicator aria-label={label} size={28} />
            ) : (
                <View style={[styles.column, styles.bar]}>
                    <ProgressBar aria-label={label} progress={progress} />
                </View>
            )}
            <Text centered color="muted">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        alignItems: "center",
        flexGrow: 1,
        gap: space.md,
        justifyContent: "center",
        padding: space.xl,
    },
    emblem: { marginBottom: space.sm, padding: 20 },
    column: { maxWidth: 300, width: "100%" },
    actions: { gap: space.md, marginTop: space.md },
    bar: { height: 4 },
});
