import {
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Android has one flag for the app switcher and for screenshots, so there it blocks both. */
export function hideFromAppSwitcher(): void {
    if (Platform.OS === "ios") void enableAppSwitcherProtectionAsync(FULL_BLUR);
    if (Platform.OS === "android")
        void preventScreenCaptureAsync("app-switcher");
}
