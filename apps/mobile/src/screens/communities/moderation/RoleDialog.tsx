import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";
import {
    type CommunityDetail,
    mayManage,
    type MemberView,
} from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { MemberRow } from "../members/MemberRow";

/** How the owner can change this member's role, if at all. */
export function roleChangeLabel(
    community: CommunityDetail,
    { role, status }: MemberView,
): string | undefined {
    if (!mayManage(community)) return undefined;
    if (role === "moderator") return "Unmake moderator";
    return role === "member" && status === "member" && !community.isGroup
        ? "Make moderator"
        : undefined;
}

interface Props extends CommunityProps {
    member: MemberView;
    onClose: () => void;
}

export function RoleDialog({ community, member, onClose }: Props): ReactNode {
    const { moderation } = useAccount();
    const name = bidiIsolate(member.name);
    const change =
        member.role === "moderator"
            ? {
                  confirmLabel: "Unmake",
                  message:
                      "They stay a member, and what they did stays in force.",
                  onConfirm: () => moderation.dismiss(community.id, member.key),
                  title: `Unmake ${name} as a moderator?`,
              }
            : {
                  confirmLabel: "Make moderator",
                  message:
                      "They can delete and pin posts, approve joiners and suspend members, also while you are away. Check the tag, since anyone can take a name.",
                  onConfirm: () => moderation.appoint(community.id, member.key),
                  title: `Make ${name} a moderator?`,
              };
    return (
        <ConfirmDialog onClose={onClose} visible {...change}>
            <MemberRow member={member} />
        </ConfirmDialog>
    );
}
