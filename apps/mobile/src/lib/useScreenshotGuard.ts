import { usePreventScreenCapture } from "expo-screen-capture";
import { useId } from "react";

/** Blocks screenshots and recordings while the calling component is mounted. */
export function useScreenshotGuard(): void {
    // Its own key, so that one secret leaving the screen does not uncover another.
    usePreventScreenCapture(useId());
}
