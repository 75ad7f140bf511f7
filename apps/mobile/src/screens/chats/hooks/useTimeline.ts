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

import { describeError } from "../../../lib/useCommand";
import { useForeground } from "../../../lib/useForeground";

export interface TimelineMoves {
    extend: (side: "newer" | "older") => void;
    follow: (isAtEnd: boolean) => void;
    /** To a message, or with none to the end. */
    jump: (target?: Target) => void;
}

interface OpenTimeline {
    /** Undefined until the first page is read. */
    timeline: TimelineState | undefined;
    moves: TimelineMoves;
    error: string | undefined;
}

/** Shows a conversation, and counts it as read for as long as it is in front. */
export function useTimeline(conversationId: string, at?: Target): OpenTimeline {
    const dispatch = useAppDispatch();
    const screenId = useId();
    const timeline = useAppSelector(({ chats }) => chats.timelines[screenId]);
    const controls = useRef<TimelineControls>(undefined);
    const [error, setError] = useState<string>();

    const moves = useMemo(() => {
        const watch = (work: Promise<unknown> | undefined): void =>
            void work?.then(
                () => setError(undefined),
                (failure: unknown) => setError(describeError(failure)),
            );
        return {
            open: (target?: Target) => watch(controls.current?.open(target)),
            extend: (side: "newer" | "older") =>
                watch(controls.current?.extend(side)),
            follow: (isAtEnd: boolean) => controls.current?.follow(isAtEnd),
            jump: (target?: Target) => watch(controls.current?.jump(target)),
        };
    }, []);

    useEffect(() => {
        controls.current = dispatch(watchTimeline(screenId, conversationId));
        moves.open(at);
        return controls.current.close;
    }, [at, conversationId, dispatch, moves, screenId]);

    const isFocused = useIsFocused();
    const isInFront = useForeground() && isFocused;
    useEffect(
        () =>
            isInFront ? dispatch(viewConversation(conversationId)) : undefined,
        [conversationId, dispatch, isInFront],
    );

    return { timeline, moves, error };
}
