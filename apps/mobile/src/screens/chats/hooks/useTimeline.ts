import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useMemo, useRef, useState } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    type Target,
    type TimelineControls,
    type TimelineState,
    viewConversation,
    watchTimeline,
} from "@ecmw/store/chats";

import { describeError } from "../../../lib/useAsyncCallback";
import { useForeground } from "../../../lib/useForeground";

export interface TimelineActions {
    extend: (side: "newer" | "older") => void;
    follow: (isAtEnd: boolean) => void;
    /** Jumps to a message, or to the end if none is given. */
    jump: (target?: Target) => void;
}

interface OpenTimeline {
    /** Undefined until the first page is read. */
    timeline: TimelineState | undefined;
    timelineActions: TimelineActions;
    error: string | undefined;
}

/** Loads a conversation's messages, and marks them read while the screen is focused and the app is in the foreground. */
export function useTimeline(conversationId: string, at?: Target): OpenTimeline {
    const dispatch = useAppDispatch();
    const screenId = useId();
    const timeline = useAppSelector(({ chats }) => chats.timelines[screenId]);
    const controls = useRef<TimelineControls>(undefined);
    const [error, setError] = useState<string>();

    const timelineActions = useMemo(() => {
        const reportOutcome = (work: Promise<unknown> | undefined): void =>
            void work?.then(
                () => setError(undefined),
                (failure: unknown) => setError(describeError(failure)),
            );
        return {
            open: (target?: Target) =>
                reportOutcome(controls.current?.open(target)),
            extend: (side: "newer" | "older") =>
                reportOutcome(controls.current?.extend(side)),
            follow: (isAtEnd: boolean) => controls.current?.follow(isAtEnd),
            jump: (target?: Target) =>
                reportOutcome(controls.current?.jump(target)),
        };
    }, []);

    useEffect(() => {
        controls.current = dispatch(watchTimeline(screenId, conversationId));
        timelineActions.open(at);
        return controls.current.close;
    }, [at, conversationId, dispatch, timelineActions, screenId]);

    const isFocused = useIsFocused();
    const isInFront = useForeground() && isFocused;
    useEffect(
        () =>
            isInFront ? dispatch(viewConversation(conversationId)) : undefined,
        [conversationId, dispatch, isInFront],
    );

    return { timeline, timelineActions, error };
}
