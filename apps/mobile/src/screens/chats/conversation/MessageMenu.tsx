import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { type Message, retractionKind } from "@ecmw/store/chats";

import type { MessageActions, NameOf } from "../../messages/kindView";

import {
    ActionMenu,
    ConfirmDialog,
    type MenuAction,
    Text,
} from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { useOwnKey } from "../../../lib/useOwnKey";
import { useChanges } from "../../messages/sendStates";
import { kindsIn, previewOf, viewOf } from "../../messages/viewOf";

const DELETIONS = {
    here: {
        title: "Delete for me",
        message:
            "It is erased from this device, for good. Others keep their copies.",
    },
    everywhere: {
        title: "Delete for everyone",
        message:
            "Everyone's app erases it, and shows that a message was deleted. They may already have read it.",
    },
};

interface Props {
    message: Message;
    mayWrite: boolean;
    /** One can delete one's own post even where one can no longer write. */
    mayRetract: boolean;
    nameOf: NameOf;
    extraActions: MenuAction[];
    actions: MessageActions;
    onClose: () => void;
}

export function MessageMenu({
    message,
    mayWrite,
    mayRetract,
    nameOf,
    extraActions,
    actions,
    onClose,
}: Props): ReactNode {
    const { chats, retractions } = useAccount();
    const ownKey = useOwnKey();
    const [confirming, setConfirming] = useState<keyof typeof DELETIONS>();
    const hasUnsentChange = useChanges(message).some(
        ({ kind, state }) => state !== "sent" && kind !== retractionKind.name,
    );

    if (confirming) {
        const { title, message: effect } = DELETIONS[confirming];
        const isChangeLost = confirming === "here" && hasUnsentChange;
        return (
            <ConfirmDialog
                confirmLabel="Delete"
                danger
                message={
                    isChangeLost
                        ? `${effect} Your latest change to it has not reached them, and will not be sent.`
                        : effect
                }
                onClose={onClose}
                onConfirm={() =>
                    confirming === "here"
                        ? chats.deleteLocally(message)
                        : retractions.deleteForEveryone(message)
                }
                title={`${title}?`}
                visible
            />
        );
    }

    const view = viewOf(message);
    const kinds = kindsIn(message.conversationId);
    const own = message.senderKey === ownKey;
    const mayRespond = mayWrite && view.hasContent;
    const context = {
        actions,
        closeMenu: onClose,
        mayRespond,
        message,
        nameOf,
        own,
    };
    const deletion = (scope: keyof typeof DELETIONS): MenuAction => ({
        danger: true,
        icon: scope === "here" ? "trash-outline" : "trash-bin-outline",
        label: DELETIONS[scope].title,
        onPress: () => setConfirming(scope),
        staysOpen: true,
    });

    return (
        <ActionMenu
            actions={[
                mayRespond && {
                    icon: "arrow-undo-outline",
                    label: "Reply",
                    onPress: () => actions.reply(message),
                },
                ...view.menuActions(context),
                ...kinds.flatMap(
                    ({ annotation }) =>
                        annotation?.menuActions?.(context) ?? [],
                ),
                deletion("here"),
                mayRetract && own && view.hasContent && deletion("everywhere"),
                ...extraActions,
            ]}
            onClose={onClose}
            title="Message actions"
            visible
        >
            <Text numberOfLines={2} variant="caption">
                {bidiIsolate(nameOf(message.senderKey))}: {previewOf(message)}
            </Text>
            {kinds.map(
                ({ annotation, name }) =>
                    annotation?.MenuSection && (
                        <annotation.MenuSection key={name} {...context} />
                    ),
            )}
        </ActionMenu>
    );
}
