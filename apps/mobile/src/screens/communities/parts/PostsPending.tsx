import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import { EmptyState, ErrorState, LoadingState } from "../../../components";

interface Props {
    /** The community's notice, if it has one. */
    problem: null | string;
}

/** In place of a channel's posts, while this device has none and the server may have some. */
export function PostsPending({ problem }: Props): ReactNode {
    const isOnline = useAppSelector(({ session }) => session.online);
    if (!isOnline)
        return (
            <EmptyState
                icon="cloud-offline-outline"
                message="Posts will load once you're connected."
            />
        );
    return problem ? (
        <ErrorState
            message="The app tries again when you next open this channel."
            title="Posts can't be loaded"
        />
    ) : (
        <LoadingState label="Loading posts" />
    );
}
