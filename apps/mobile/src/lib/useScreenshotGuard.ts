import { usePreventScreenCapture } from "expo-screen-capture";
import { useId } from "react";

/** Blocks screenshots and recordings while the calling component is mounted. */
export function useScreenshotGuard(): void {
    // Each caller has its own key, so that unmounting one does not lift another's guard.
    usePreventScreenCapture(useId());
}
