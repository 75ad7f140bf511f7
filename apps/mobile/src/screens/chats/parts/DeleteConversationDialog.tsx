import type { ReactNode } from "react";

import { useAccount } from "@ecmw/store";
import { type Chat, typeOf } from "@ecmw/store/chats";

import { ConfirmDialog, Notice } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

interface Props {
    chat: Chat;
    visible: boolean;
    onClose: () => void;
}

export function DeleteConversationDialog({
    chat,
    ...dialog
}: Props): ReactNode {
    const { conversationDeleter } = useAccount();
    const navigation = useAppNavigation();
    const others =
        typeOf(chat.id) === "direct"
            ? "The other person keeps their copy."
            : "You stay in the community, and other members keep their copies.";
    const { failed, lostOnDelete, queued } = chat.sendStates;
    return (
        <ConfirmDialog
            confirmLabel="Delete"
            danger
            message={`Its messages and files are erased from all your devices, for good. ${others}`}
            onConfirm={async () => {
                await conversationDeleter.delete(chat.id);
                navigation.popTo("Home");
            }}
            title="Delete this conversation?"
            {...dialog}
        >
            {lostOnDelete > 0 && (
                <Notice
                    message={`${countOf(lostOnDelete, "message")} of yours, counting edits and reactions, ${lostOnDelete === 1 ? "has" : "have"} not reached them. Deleting gives ${lostOnDelete === 1 ? "it" : "these"} up.`}
                    tone="warning"
                />
            )}
            {queued + failed > lostOnDelete && (
                <Notice message="A deletion for everyone or a timer is still queued, and will be sent." />
            )}
        </ConfirmDialog>
    );
}
