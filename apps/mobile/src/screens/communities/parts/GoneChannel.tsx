import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import { EmptyState, Screen } from "../../../components";

/** In place of a channel that was deleted, or whose community was left, while it was open. */
export function GoneChannel({
    conversationId,
}: {
    conversationId: string;
}): ReactNode {
    const community = useAppSelector(({ communities }) =>
        communities.list.find(({ id }) => conversationId.startsWith(id)),
    );
    return (
        <Screen
            subtitle={community?.name}
            title={community ? "Deleted channel" : "Channel"}
        >
            <EmptyState
                icon="trash-outline"
                message={
                    community
                        ? "This channel was deleted, with its posts."
                        : "This community is no longer in your list."
                }
            />
        </Screen>
    );
}
