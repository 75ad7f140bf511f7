import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import type { CommunityProps } from "../parts/withCommunity";

import {
    Button,
    ConfirmDialog,
    EmptyState,
    ErrorState,
    LoadingState,
    Screen,
    Text,
} from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useOutageReason } from "../../../lib/network";
import { JoinRequestCard } from "./JoinRequestCard";
import { useJoinRequests } from "./useJoinRequests";

export function JoinRequestsScreen({ community }: CommunityProps): ReactNode {
    const { joinRequests } = useAccount();
    const [isDeclining, setIsDeclining] = useState(false);
    const outage = useOutageReason();
    const isOnline = useAppSelector(({ session }) => session.online);
    const { id, joinQueue, name } = community;
    const { error, requests, retry, showMore } = useJoinRequests(community);

    function content(): ReactNode {
        if (!isOnline)
            return (
                <EmptyState
                    icon="cloud-offline-outline"
                    message={`${outage} Requests show once you're connected.`}
                />
            );
        if (error) return <ErrorState message={error} onRetry={retry} />;
        if (!requests) return <LoadingState label="Opening the requests" />;
        if (requests.length === 0)
            return (
                <EmptyState
                    icon="person-add-outline"
                    message="Nobody is waiting. People who use a link that needs approval show here."
                />
            );
        return (
            <>
                <Text variant="caption">
                    Whoever you approve can read the posts of the last 30 days.
                    Anyone can choose any name.
                </Text>
                {joinQueue.count > 1 && (
                    <Button
                        compact
                        kind="secondary"
                        label="Decline all"
                        onPress={() => setIsDeclining(true)}
                    />
                )}
                {requests.map((request) => (
                    <JoinRequestCard
                        communityId={id}
                        key={request.member.key}
                        request={request}
                    />
                ))}
                {requests.length < joinQueue.count && (
                    <Button
                        compact
                        kind="secondary"
                        label="Show more"
                        onPress={showMore}
                    />
                )}
            </>
        );
    }

    return (
        <Screen subtitle={name} title="Join requests">
            {content()}
            <ConfirmDialog
                confirmLabel="Decline all"
                danger
                message="Everyone who is waiting is declined, also those not shown yet, and cannot ask again by the same link for up to 14 days. Approve the people you want first. If a flood comes back, revoke its link."
                onClose={() => setIsDeclining(false)}
                onConfirm={() => joinRequests.declineAll(id)}
                title={`Decline ${countOf(joinQueue.count, "request")}?`}
                visible={isDeclining}
            />
        </Screen>
    );
}
