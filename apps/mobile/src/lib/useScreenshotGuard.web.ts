export function useScreenshotGuard(): void {
    // A page cannot block screenshots.
}
