import { useEffect, useState } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    type Message,
    readDraftReply,
    saveDraftReply,
} from "@ecmw/store/chats";

/** Makes the next press of Send edit an earlier message, or reply to it. */
export interface ComposerMode {
    type: "edit" | "reply";
    message: Message;
}

/** A reply is part of the draft, so it is still there when the person comes back. */
export function useComposerMode(
    conversationId: string,
): [ComposerMode | undefined, (mode: ComposerMode | undefined) => void] {
    const dispatch = useAppDispatch();
    const [mode, setMode] = useState<ComposerMode>();
    useEffect(() => {
        dispatch(
            readDraftReply(conversationId, (message) =>
                setMode((chosen) => chosen ?? { type: "reply", message }),
            ),
        );
    }, [conversationId, dispatch]);
    return [
        mode,
        (next) => {
            setMode(next);
            dispatch(
                saveDraftReply(
                    conversationId,
                    next?.type === "reply" ? next.message : undefined,
                ),
            );
        },
    ];
}
