import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

/** Longer than the gap that either system allows within a double tap. */
const SHIELD_MS = 500;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function setTimer(next: typeof timer): void {
    clearTimeout(timer);
    timer = next;
    for (const listener of listeners) listener();
}

/** For a press that puts something else under the finger. The second tap of a double tap then lands on nothing. */
export function singleTap<Args extends unknown[]>(
    onPress: (...args: Args) => unknown,
): (...args: Args) => void {
    return (...args) => {
        setTimer(setTimeout(() => setTimer(undefined), SHIELD_MS));
        onPress(...args);
    };
}

/** Covers its layer for a moment after each `singleTap`. */
export function TapShield(): ReactNode {
    const isUp = useSyncExternalStore(subscribe, () => timer !== undefined);
    return (
        isUp && (
            <View
                aria-hidden
                collapsable={false}
                style={StyleSheet.absoluteFill}
                testID="tap-shield"
            />
        )
    );
}
