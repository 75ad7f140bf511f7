import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Stays true under a system prompt such as Face ID, which makes an iOS app "inactive". */
export function isInForeground(): boolean {
    return AppState.currentState !== "background";
}

/** Returns an unsubscribe function. */
export function onAppStateChange(onChange: () => void): () => void {
    const listener = AppState.addEventListener("change", onChange);
    return () => listener.remove();
}

export function useForeground(): boolean {
    return useSyncExternalStore(onAppStateChange, isInForeground);
}
