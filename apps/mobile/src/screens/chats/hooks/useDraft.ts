import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAccount, useAppDispatch } from "@ecmw/store";
import { getChat, saveDraft } from "@ecmw/store/chats";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { useForeground } from "../../../lib/useForeground";

const SAVE_AFTER_MS = 400;

interface DraftText {
    text: string;
    setText: (text: string) => void;
    /** The text leaves the field once it is saved as a message. What was typed meanwhile stays. */
    send: () => Promise<void>;
}

/** The composer's text. It is saved at each pause, and sent to the person's other devices when they leave the conversation. */
export function useDraft(conversationId: string): DraftText {
    const dispatch = useAppDispatch();
    const { drafts } = useAccount();
    const isInFront = useForeground();
    const [text, show] = useState(
        () => dispatch(getChat(conversationId)).draft,
    );
    // Unset until the field is touched, since an untouched composer must not wipe a draft that another device has sent since.
    const typed = useRef<string>(undefined);
    const sending = useRef("");
    /** The text without the part that is being sent, which must never be saved as a draft again. */
    function unsent(all: string): string {
        return all.startsWith(sending.current)
            ? all.slice(sending.current.length)
            : all;
    }
    function setText(next: string): void {
        typed.current = next;
        show(next);
    }
    function save(share: boolean): void {
        if (typed.current !== undefined)
            dispatch(
                saveDraft(conversationId, unsent(typed.current), { share }),
            );
    }

    useDebouncedEffect([text], text ? SAVE_AFTER_MS : 0, () => {
        save(false);
    });
    const saveAndShare = useEffectEvent(() => save(true));
    useEffect(
        () => (isInFront ? () => saveAndShare() : undefined),
        [isInFront],
    );

    async function send(): Promise<void> {
        sending.current = typed.current ??= text;
        try {
            await drafts.send(conversationId, sending.current);
            setText(unsent(typed.current));
        } finally {
            sending.current = "";
            // The person may have left by now, and a text that was refused is a draft again.
            save(false);
        }
    }

    return { text, setText, send };
}
