import {
    type Dispatch,
    type SetStateAction,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react";

import { useAppDispatch } from "@ecmw/store";
import { getChat, saveDraft } from "@ecmw/store/chats";

import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";
import { useForeground } from "../../../lib/useForeground";

const SAVE_AFTER_MS = 400;

/** The composer's text. It is saved at each pause, and sent to the person's other devices when they leave the conversation. */
export function useDraft(
    conversationId: string,
): [string, Dispatch<SetStateAction<string>>] {
    const dispatch = useAppDispatch();
    const isInFront = useForeground();
    const [text, setText] = useState(
        () => dispatch(getChat(conversationId)).draft,
    );
    // An untouched composer must not wipe a draft that another device has sent since.
    const isTouched = useRef(false);
    function save(share: boolean): void {
        if (isTouched.current)
            dispatch(saveDraft(conversationId, text, { share }));
    }

    useDebouncedEffect([text], text ? SAVE_AFTER_MS : 0, () => {
        save(false);
    });
    const saveAndShare = useEffectEvent(() => save(true));
    useEffect(
        () => (isInFront ? () => saveAndShare() : undefined),
        [isInFront],
    );

    return [
        text,
        (change) => {
            isTouched.current = true;
            setText(change);
        },
    ];
}
