import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { describeError } from "../../../lib/useAsyncCallback";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

const TYPING_PAUSE_MS = 200;
const REFRESH_MS = 4000;

interface QueryState<Value> {
    value?: Value;
    error?: string;
    isLoading: boolean;
}

/**
 * Runs `query` once typing pauses, and again every few seconds. A result is returned only for the inputs
 * that it was fetched with, so a review can never describe what the fields held a moment ago.
 */
export function usePolledQuery<Value>(
    inputs: readonly unknown[] | undefined,
    query: () => Promise<Value> | undefined,
): QueryState<Value> {
    const isFocused = useIsFocused();
    const key = inputs?.map(String).join("|");
    const [result, setResult] = useState<{
        key: string | undefined;
        value?: Value;
        error?: string;
    }>();

    useDebouncedEffect(
        isFocused ? inputs : undefined,
        TYPING_PAUSE_MS,
        (signal) => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            async function poll(): Promise<void> {
                const outcome = await query()?.then(
                    (value) => ({ value }),
                    (error: unknown) => ({ error: describeError(error) }),
                );
                if (signal.aborted) return;
                setResult({ key, ...outcome });
                timer = setTimeout(() => void poll(), REFRESH_MS);
            }
            void poll();
            return () => clearTimeout(timer);
        },
    );

    return result && result.key === key
        ? { ...result, isLoading: false }
        : { isLoading: key !== undefined };
}
