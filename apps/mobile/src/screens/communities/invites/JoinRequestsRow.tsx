import type { ReactNode } from "react";

import type { CommunityProps } from "../parts/withCommunity";

import { Row } from "../../../components";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

/** On a community's page, while anyone waits for approval. */
export function JoinRequestsRow({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const { id, joinQueue } = community;
    if (joinQueue.count === 0) return null;
    return (
        <Row
            highlighted
            icon="person-add-outline"
            onPress={() =>
                navigation.navigate("JoinRequests", { communityId: id })
            }
            subtitle={`${joinQueue.count.toLocaleString()} waiting`}
            title="Join requests"
        />
    );
}
