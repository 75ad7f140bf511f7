import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import { may, type MemberView } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { ConfirmDialog } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { MemberRow } from "./MemberRow";

interface Props extends CommunityProps {
    member: MemberView;
    onClose: () => void;
}

/** Blocks a member as Chats does, or unblocks one who is blocked. */
export function BlockDialog({ community, member, onClose }: Props): ReactNode {
    const { contacts } = useAccount();
    const { chatKey, name, role } = member;
    const chat = useAppSelector(({ chats }) => chats.byId[chatKey ?? ""]);
    const [isBlocked] = useState(chat?.relation === "blocked");
    if (!chatKey) return null;
    const verb = isBlocked ? "Unblock" : "Block";
    const effects = isBlocked
        ? [
              "They can write to you again, and the posts of theirs that the server still has come back.",
          ]
        : [
              "Their direct messages are dropped, and they are not told.",
              may(community.role, "seeEveryPost")
                  ? "You still see their posts where you moderate, marked and without notifications."
                  : "Their posts are hidden from you in every community and group that you do not moderate.",
              role !== "member" &&
                  "What they do as a moderator still applies to you.",
          ];

    async function change(key: string): Promise<void> {
        await contacts.setBlocked(key, !isBlocked);
        // Otherwise the list of blocked people would show only a key.
        if (!isBlocked && !chat?.nickname && !chat?.ownName)
            await contacts.setNickname(key, name);
    }

    return (
        <ConfirmDialog
            confirmLabel={verb}
            danger={!isBlocked}
            message={effects.filter(Boolean).join(" ")}
            onClose={onClose}
            onConfirm={() => change(chatKey)}
            title={`${verb} ${bidiIsolate(name)}?`}
            visible
        >
            <MemberRow member={member} />
        </ConfirmDialog>
    );
}
