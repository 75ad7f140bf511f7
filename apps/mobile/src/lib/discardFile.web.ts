export function discardFile(uri: string): void {
    URL.revokeObjectURL(uri);
}

/** A page's copies end with it. */
export function discardLeftovers(): void {
    // Nothing is left.
}
