const listeners = new Set<(isOpen: boolean) => void>();

function tell(isOpen: boolean): void {
    for (const listener of listeners) listener(isOpen);
}

/** Opens a picker or the share sheet, where the app sees no touches. */
export async function inSystemScreen<Result>(
    open: () => Promise<Result>,
): Promise<Result> {
    tell(true);
    try {
        return await open();
    } finally {
        tell(false);
    }
}

/** Returns an unsubscribe function. */
export function onSystemScreen(
    listener: (isOpen: boolean) => void,
): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
}
