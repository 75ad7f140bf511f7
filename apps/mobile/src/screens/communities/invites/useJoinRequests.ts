import { useReducer, useState } from "react";

import type { CommunityDetail, JoinRequestView } from "@ecmw/store/communities";

import { useAccount, useAppSelector } from "@ecmw/store";

import { describeError } from "../../../lib/useAsyncCallback";
import { useDebouncedEffect } from "../../../lib/useDebouncedEffect";

interface JoinRequestsState {
    /** Why the last fetch failed. */
    error: string | undefined;
    /** The last list stays until the next is ready. */
    requests: JoinRequestView[] | undefined;
    retry: () => void;
    showMore: () => void;
}

/** Fetches the queue, and again whenever it changes. */
export function useJoinRequests({
    id,
    joinQueue,
}: CommunityDetail): JoinRequestsState {
    const { joinRequests } = useAccount();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [pages, showMore] = useReducer((count: number) => count + 1, 1);
    const [tries, retry] = useReducer((count: number) => count + 1, 0);
    const [requests, setRequests] = useState<JoinRequestView[]>();
    const [error, setError] = useState<string>();

    useDebouncedEffect(
        isOnline ? [id, joinQueue.revision, pages, tries] : undefined,
        0,
        (signal) => {
            joinRequests.list(id, pages).then(
                (list) => {
                    if (signal.aborted) return;
                    setRequests(list);
                    setError(undefined);
                },
                (failure: unknown) => {
                    if (!signal.aborted) setError(describeError(failure));
                },
            );
        },
    );
    return { error, requests, retry, showMore };
}
