import {
    createContext,
    type ReactNode,
    type RefObject,
    use,
    useLayoutEffect,
    useRef,
} from "react";

import type { Message, Target } from "@ecmw/store/chats";

/** What a bubble can ask of the screen around it. */
interface MessageActions {
    jump: (target: Target) => void;
    openLink: (url: string) => void;
    react: (message: Message, emoji: null | string) => void;
    retry: (message: Message) => void;
    showAuthor: (chatKey: string) => void;
    showMenu: (message: Message) => void;
    showPhoto: (message: Message) => void;
}

interface Props {
    actions: MessageActions;
    children: ReactNode;
}

// It holds a ref, so that a render of the screen does not render every bubble.
const Context = createContext<null | RefObject<MessageActions>>(null);

export function MessageActionsProvider({
    actions,
    children,
}: Props): ReactNode {
    const latest = useRef(actions);
    useLayoutEffect(() => {
        latest.current = actions;
    });
    return <Context value={latest}>{children}</Context>;
}

/** Call the result inside a handler. */
export function useMessageActions(): () => MessageActions {
    const latest = use(Context);
    if (!latest) throw new Error("A message is outside a conversation.");
    return () => latest.current;
}
