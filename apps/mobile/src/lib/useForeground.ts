import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
    const listener = AppState.addEventListener("change", onChange);
    return () => listener.remove();
}

/** Stays true under a system prompt such as Face ID, which makes an iOS app "inactive". */
export function useForeground(): boolean {
    return useSyncExternalStore(
        subscribe,
        () => AppState.currentState !== "background",
    );
}
