import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAccount, useAppDispatch } from "@ecmw/store";
import { getChat, saveDraft } from "@ecmw/store/chats";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { useForeground } from "../../../lib/useForeground";

const SAVE_AFTER_MS = 400;

interface DraftText {
    text: string;
    setText: (text: string) => void;
    /** Empties the field at once, so that what is typed next is a new draft. If it rejects, the text is back. */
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
    function setText(next: string): void {
        typed.current = next;
        show(next);
    }
    function save(share: boolean): void {
        if (typed.current !== undefined)
            dispatch(saveDraft(conversationId, typed.current, { share }));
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
        const sending = typed.current ?? text;
        setText("");
        try {
            await drafts.send(conversationId, sending);
        } catch (error) {
            setText(sending + (typed.current ?? ""));
            // The person may have left by now.
            save(false);
            throw error;
        }
    }

    return { text, setText, send };
}
