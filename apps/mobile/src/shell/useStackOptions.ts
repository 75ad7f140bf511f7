import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useReducedMotion } from "../lib/useReducedMotion";

export function useStackOptions(): NativeStackNavigationOptions {
    return {
        animation: useReducedMotion() ? "none" : "default",
        headerShown: false,
    };
}
