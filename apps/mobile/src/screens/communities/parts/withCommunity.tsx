import type { ComponentType, ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";
import { type CommunityDetail, selectCommunity } from "@ecmw/store/communities";

import { EmptyState, Screen } from "../../../components";

export interface CommunityProps {
    community: CommunityDetail;
}

interface RouteProps {
    route: { params: { communityId: string } };
}

/** Passes the route's community to a screen, and handles its removal by another device while the screen is open. */
export function withCommunity(
    Content: ComponentType<CommunityProps>,
): (props: RouteProps) => ReactNode {
    return function CommunityRoute({ route }) {
        const community = useAppSelector((state) =>
            selectCommunity(state, route.params.communityId),
        );
        return community ? (
            <Content community={community} key={community.id} />
        ) : (
            <Screen title="Community">
                <EmptyState
                    icon="people-outline"
                    message="This community is no longer in your list."
                />
            </Screen>
        );
    };
}
