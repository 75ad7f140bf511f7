import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import { Text } from "../../../components";
import { STATE_COLORS, STATE_NAMES } from "../../messages/sendStates";

/** Says in a list that something in the conversation has failed, or else that something is queued. */
export function SendStateMark({ id }: { id: string }): ReactNode {
    const state = useAppSelector(({ chats }) => {
        const { failed, queued } = chats.byId[id]?.sendStates ?? {};
        return failed ? "failed" : queued ? "queued" : undefined;
    });
    if (!state) return null;
    return (
        <Text color={STATE_COLORS[state]} variant="caption">
            {STATE_NAMES[state]}
        </Text>
    );
}
