import type { ReactNode } from "react";

import type { MemberView } from "@ecmw/store/communities";

import { Avatar, Row, type RowProps, Text } from "../../../components";
import { denialOf, RoleBadge } from "./Standing";

interface Props extends Pick<RowProps, "onPress" | "trailing"> {
    member: MemberView;
}

/** Coloured by the chat key, so a member looks the same here, in a channel and in Chats. */
export function MemberAvatar({
    member: { chatKey, key, name },
    size,
}: {
    member: MemberView;
    size: number;
}): ReactNode {
    return <Avatar colorKey={chatKey ?? key} name={name} size={size} />;
}

export function MemberRow({ member, ...row }: Props): ReactNode {
    const { imitates, isSelf, name, role, tag } = member;
    return (
        <Row
            leading={<MemberAvatar member={member} size={36} />}
            oneLine
            subtitle={
                <>
                    {imitates && (
                        <Text color="pending" variant="caption">
                            {denialOf(imitates)} ·{" "}
                        </Text>
                    )}
                    {isSelf ? `${tag} · You` : tag}
                </>
            }
            testID="member-row"
            title={name}
            trailing={<RoleBadge role={role} />}
            {...row}
        />
    );
}
