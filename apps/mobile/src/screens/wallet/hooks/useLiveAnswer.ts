import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { describeError } from "../../../lib/useCommand";

const TYPING_PAUSE_MS = 200;
const REFRESH_MS = 4000;

export interface LiveAnswer<Value> {
    value?: Value;
    error?: string;
    isLoading: boolean;
}

/**
 * Asks once typing pauses, and again every few seconds. An answer is given only for the question
 * that it belongs to, so a review can never describe what the fields held a moment ago.
 */
export function useLiveAnswer<Value>(
    question: readonly unknown[] | undefined,
    ask: () => Promise<Value> | undefined,
): LiveAnswer<Value> {
    const isFocused = useIsFocused();
    const key = question?.map(String).join("|");
    const [answer, setAnswer] = useState<{
        key: string;
        value?: Value;
        error?: string;
    }>();
    const askNow = useEffectEvent(ask);

    useEffect(() => {
        if (key === undefined || !isFocused) return;
        let isCurrent = true;
        let timer = setTimeout(() => void refresh(key), TYPING_PAUSE_MS);
        async function refresh(asked: string): Promise<void> {
            const outcome = await askNow()?.then(
                (value) => ({ value }),
                (error: unknown) => ({ error: describeError(error) }),
            );
            if (!isCurrent) return;
            setAnswer({ key: asked, ...outcome });
            timer = setTimeout(() => void refresh(asked), REFRESH_MS);
        }
        return () => {
            isCurrent = false;
            clearTimeout(timer);
        };
    }, [key, isFocused]);

    return answer && answer.key === key
        ? { ...answer, isLoading: false }
        : { isLoading: key !== undefined };
}
