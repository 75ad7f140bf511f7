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
    // The flag is a window's, and the app can return in a new one. A key that was used before is ignored.
    let returns = 0;
    AppState.addEventListener("change", (state) => {
        if (state === "active")
            void preventScreenCaptureAsync(`app-switcher ${++returns}`);
    });
}
