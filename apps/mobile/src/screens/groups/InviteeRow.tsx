import { type ReactNode, useState } from "react";

import type { InviteeView } from "@ecmw/store/groups";

import { useAccount } from "@ecmw/store";

import { ActionMenu, Avatar, Notice, Row } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useChat } from "../chats/hooks/useChat";

const STATE_NAMES: Record<InviteeView["state"], string> = {
    cancelling: "Waiting to cancel",
    expired: "Invite expired",
    failed: "Invite not delivered",
    invited: "Invited",
    queued: "Waiting to send",
};

export function InviteeRow({ invitee }: { invitee: InviteeView }): ReactNode {
    const { groups } = useAccount();
    const { chatKey, failure, groupId, state } = invitee;
    const { title } = useChat(chatKey);
    const [isOpen, setIsOpen] = useState(false);
    const change = useAsyncCallback((save: () => Promise<void>) => save());
    return (
        <>
            <Row
                leading={<Avatar colorKey={chatKey} name={title} size={36} />}
                onPress={
                    state === "cancelling" ? undefined : () => setIsOpen(true)
                }
                subtitle={[STATE_NAMES[state], state === "failed" && failure]
                    .filter(Boolean)
                    .join(". ")}
                testID="invitee-row"
                title={title}
            />
            <Notice message={change.error} tone="error" />
            <ActionMenu
                actions={[
                    state !== "queued" && {
                        icon: "send-outline",
                        label: "Send again",
                        onPress: () =>
                            change.run(() => groups.invite(groupId, [chatKey])),
                    },
                    {
                        danger: true,
                        icon: "close-circle-outline",
                        label: "Cancel invite",
                        onPress: () =>
                            change.run(() =>
                                groups.cancelInvite(groupId, chatKey),
                            ),
                    },
                ]}
                onClose={() => setIsOpen(false)}
                title={title}
                visible={isOpen}
            />
        </>
    );
}
