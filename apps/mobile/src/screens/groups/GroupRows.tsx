import type { ReactNode } from "react";

import type { GroupRequestRow } from "@ecmw/store/groups";

import { hasEnded } from "@ecmw/store/communities";

import type { CommunityProps } from "../communities/parts/withCommunity";

import { Avatar, Row, Text } from "../../components";
import { bidiIsolate } from "../../lib/format";
import { useAppNavigation } from "../../navigation/useAppNavigation";

export function RequestRow({
    request,
}: {
    request: GroupRequestRow;
}): ReactNode {
    const navigation = useAppNavigation();
    const { groupId, inviter, inviterName, isAccepted, name, problem } =
        request;
    return (
        <Row
            highlighted={!isAccepted && !problem}
            leading={<Avatar colorKey={groupId} name={name} square />}
            oneLine
            onPress={() =>
                navigation.navigate("GroupRequest", { groupId, inviter })
            }
            subtitle={problem ?? `${bidiIsolate(inviterName)} invited you`}
            testID="chat-row"
            title={name}
            trailing={
                !problem && (
                    <Text color="pending" variant="caption">
                        {isAccepted ? "Waiting to join" : "Request"}
                    </Text>
                )
            }
        />
    );
}

/** A group that this device has no conversation for yet, as just after a restore. */
export function UnfetchedGroupRow({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const { id, name, notice } = community;
    return (
        <Row
            leading={<Avatar colorKey={id} name={name} square />}
            oneLine
            onPress={() =>
                navigation.navigate("ChatDetails", { conversationId: id })
            }
            subtitle={notice ?? (!hasEnded(community) && "Loading…")}
            testID="chat-row"
            title={name}
        />
    );
}
