import { type ReactNode, useMemo } from "react";

import type { Chat } from "@ecmw/store/chats";

import { useAppSelector } from "@ecmw/store";
import { findImitated, type MemberView } from "@ecmw/store/communities";

import { Notice, Tag } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { NamedIcon } from "../parts/NamedIcon";

type Role = MemberView["role"];

export interface Standing {
    imitates: MemberView["imitates"] | undefined;
    role: Role | undefined;
}

export function denialOf(role: Role): string {
    return role === "owner" ? "Not the owner" : "Not a moderator";
}

/** The badge that follows a key. */
export function RoleBadge({ role }: Pick<Standing, "role">): ReactNode {
    if (role === "owner")
        return <NamedIcon color="owner" icon="crown" label="Owner" />;
    return (
        role === "moderator" && (
            <NamedIcon color="link" icon="shield-checkmark" label="Moderator" />
        )
    );
}

/** Beside a name that looks like the owner's or a moderator's. */
export function LookalikeTag({
    imitates,
}: Pick<Standing, "imitates">): ReactNode {
    return imitates && <Tag color="pending" label={denialOf(imitates)} />;
}

/** Only the owner and the moderators see the posts of someone whom they have blocked. */
export function BlockedTag({ chatKey }: { chatKey: string }): ReactNode {
    const isBlocked = useAppSelector(
        ({ chats }) => chats.byId[chatKey]?.relation === "blocked",
    );
    return isBlocked && <Tag color="muted" label="Blocked" />;
}

/** The same in a sentence. */
export function LookalikeNotice({
    community,
    imitates,
}: Pick<Standing, "imitates"> & { community: string }): ReactNode {
    return (
        imitates && (
            <Notice
                message={`${denialOf(imitates)} of ${bidiIsolate(community)}. The name looks like theirs, but the key is different.`}
                tone="warning"
            />
        )
    );
}

/** For a direct request, if its sender could be taken for the staff of one of this person's communities. */
export function RequestLookalike({
    chat,
    brief,
}: {
    brief?: boolean;
    chat: Chat;
}): ReactNode {
    const { id, ownName } = chat;
    const list = useAppSelector(({ communities }) => communities.list);
    const found = useMemo(
        () => findImitated(list, id, ownName),
        [id, list, ownName],
    );
    if (!found) return null;
    return brief ? (
        <LookalikeTag imitates={found.role} />
    ) : (
        <LookalikeNotice community={found.community} imitates={found.role} />
    );
}
