export interface Observable<Value> {
    get: () => Value;
    set: (value: Value) => void;
    /** Returns an unsubscribe function. */
    subscribe: (listener: () => void) => () => void;
}

/** A value that outlives the screens, in the shape that `useSyncExternalStore` takes. */
export function observable<Value>(initial: Value): Observable<Value> {
    const listeners = new Set<() => void>();
    let current = initial;
    return {
        get: () => current,
        set(value) {
            current = value;
            for (const listener of listeners) listener();
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
