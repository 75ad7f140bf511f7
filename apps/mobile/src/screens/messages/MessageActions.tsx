import {
    createContext,
    type ReactNode,
    type RefObject,
    use,
    useLayoutEffect,
    useRef,
} from "react";

import type { MessageActions } from "./kindView";

interface Props {
    actions: MessageActions;
    children: ReactNode;
}

// The context holds a ref, so that a render of the screen does not render every bubble.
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

/** Returns a getter. Call it inside an event handler, so that it reads the latest actions. */
export function useMessageActions(): () => MessageActions {
    const latest = use(Context);
    if (!latest) throw new Error("A message is outside a conversation.");
    return () => latest.current;
}
