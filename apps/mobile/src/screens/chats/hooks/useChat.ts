import { useMemo } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import { type Chat, getChat } from "@ecmw/store/chats";

/** Also serves a conversation that nobody has written in yet. */
export function useChat(conversationId: string): Chat {
    const dispatch = useAppDispatch();
    const known = useAppSelector(({ chats }) => chats.byId[conversationId]);
    const first = useMemo(
        () => dispatch(getChat(conversationId)),
        [conversationId, dispatch],
    );
    return known ?? first;
}
