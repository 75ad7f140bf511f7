import type { MemberView } from "@ecmw/store/communities";

import { useAppSelector } from "@ecmw/store";
import { type InviteeView, MAX_GROUP_SIZE } from "@ecmw/store/groups";

import { useMembers } from "../communities/members/useMembers";

interface People {
    error: unknown;
    /** Empty for anyone but the owner. */
    invitees: InviteeView[];
    /** Undefined while they load. */
    members: MemberView[] | undefined;
    /** Only a modified app lets a group outgrow one page. */
    showMore: (() => void) | undefined;
}

export function usePeople(groupId: string): People {
    const { list, showMore } = useMembers(groupId, MAX_GROUP_SIZE);
    const invitees = useAppSelector(({ groups }) => groups.invitees).filter(
        (invitee) =>
            invitee.groupId === groupId &&
            !list?.members.some(({ chatKey }) => chatKey === invitee.chatKey),
    );
    return {
        error: list?.error,
        invitees,
        members: list?.members,
        showMore: list?.hasMore ? showMore : undefined,
    };
}
