import { useAppSelector } from "@ecmw/store";
import { hasEnded } from "@ecmw/store/communities";
import { selectGroup } from "@ecmw/store/groups";

import { Notice } from "../../components";
import { countOf } from "../../lib/countOf";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import {
    type ChannelParts,
    useChannelParts,
} from "../communities/useChannelParts";

/** The parts of any channel. A group's are under its own name, and say which invites have not left. */
export function useGroupParts(
    conversationId: string,
): ChannelParts | undefined {
    const navigation = useAppNavigation();
    const parts = useChannelParts(conversationId);
    const group = useAppSelector((state) => selectGroup(state, conversationId));
    const invitees = useAppSelector(({ groups }) => groups.invitees);
    if (!parts || !group) return parts;
    const count = (wanted: string): number =>
        invitees.filter(
            ({ groupId, state }) => groupId === group.id && state === wanted,
        ).length;
    const [failed, invited, queued] = [
        count("failed"),
        count("invited"),
        count("queued"),
    ];
    const members = countOf(group.memberCount, "member");
    if (hasEnded(group))
        return { ...parts, subtitle: undefined, title: group.name };
    return {
        ...parts,
        title: group.name,
        subtitle: invited > 0 ? `${members} · ${invited} invited` : members,
        banner: (
            <>
                {parts.banner}
                {queued > 0 && (
                    <Notice
                        message={`Waiting to send: ${countOf(queued, "invite")}`}
                        tone="offline"
                    />
                )}
                {failed > 0 && (
                    <Notice
                        action={{
                            label: "Details",
                            onPress: () =>
                                navigation.navigate("ChatDetails", {
                                    conversationId,
                                }),
                        }}
                        message={`Not delivered: ${countOf(failed, "invite")}`}
                        tone="error"
                    />
                )}
            </>
        ),
    };
}
