import {
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Platform } from "react-native";

const FULL_BLUR = 1;

/** Android has one flag for the app switcher and for screenshots, so there it blocks both. */
export function hideFromAppSwitcher(): void {
    if (Platform.OS === "ios") void enableAppSwitcherProtectionAsync(FULL_BLUR);
    if (Platform.OS !== "android") return;
    void preventScreenCaptureAsync("app-switcher");
    // The flag belongs to a window, and the app can resume in a new one. The module ignores a repeated key, so each call has its own.
    let resumeCount = 0;
    AppState.addEventListener("change", (state) => {
        if (state === "active")
            void preventScreenCaptureAsync(`app-switcher ${++resumeCount}`);
    });
}
