import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import {
    attachmentOf,
    type Message,
    RETRACTED_KIND,
    tallyReactions,
    TEXT_KIND,
} from "@ecmw/store/chats";

import type { Intent } from "../composer/Composer";

import {
    ActionMenu,
    ConfirmDialog,
    type MenuAction,
    Section,
    Text,
} from "../../../components";
import { copyText } from "../../../lib/clipboard";
import { bidiIsolate } from "../../../lib/format";
import { haptics } from "../../../lib/haptics";
import { summarize } from "../wording";
import { ReactionPicker } from "./ReactionPicker";
import { MOST_TALLIES } from "./Reactions";
import { type NameOf, useOwnKey } from "./useAuthorNames";

const MOST_NAMES = 10;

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
    nameOf: NameOf;
    extraActions: MenuAction[];
    onIntent: (intent: Intent) => void;
    onReact: (emoji: null | string) => void;
    onClose: () => void;
}

export function MessageMenu({
    message,
    mayWrite,
    nameOf,
    extraActions,
    onIntent,
    onReact,
    onClose,
}: Props): ReactNode {
    const { chats, retractions } = useAccount();
    const ownKey = useOwnKey();
    const [asking, setAsking] = useState<keyof typeof DELETIONS>();

    if (asking) {
        const { title, ...dialog } = DELETIONS[asking];
        return (
            <ConfirmDialog
                confirmLabel="Delete"
                danger
                onClose={onClose}
                onConfirm={() =>
                    asking === "here"
                        ? chats.deleteLocally(message)
                        : retractions.deleteForEveryone(message)
                }
                title={`${title}?`}
                visible
                {...dialog}
            />
        );
    }

    const isWhole = message.kind !== RETRACTED_KIND;
    const mayAnswer = mayWrite && isWhole;
    const mayChange = mayAnswer && message.senderKey === ownKey;
    const tallies = tallyReactions(message);
    const deletion = (reach: keyof typeof DELETIONS): MenuAction => ({
        danger: true,
        icon: reach === "here" ? "trash-outline" : "trash-bin-outline",
        label: DELETIONS[reach].title,
        onPress: () => setAsking(reach),
        staysOpen: true,
    });

    return (
        <ActionMenu
            actions={[
                mayAnswer && {
                    icon: "arrow-undo-outline",
                    label: "Reply",
                    onPress: () => onIntent({ type: "reply", message }),
                },
                isWhole &&
                    message.body !== attachmentOf(message)?.name && {
                        icon: "copy-outline",
                        label: "Copy",
                        onPress: () =>
                            void copyText(message.body).then(
                                haptics.succeeded,
                                haptics.refused,
                            ),
                    },
                mayChange &&
                    message.kind === TEXT_KIND && {
                        icon: "pencil-outline",
                        label: "Edit",
                        onPress: () => onIntent({ type: "edit", message }),
                    },
                deletion("here"),
                mayChange && deletion("everywhere"),
                ...extraActions,
            ]}
            onClose={onClose}
            title="Message actions"
            visible
        >
            <Text numberOfLines={2} variant="caption">
                {bidiIsolate(nameOf(message.senderKey))}: {summarize(message)}
            </Text>
            {mayAnswer && (
                <ReactionPicker
                    chosen={
                        tallies.find(({ senderKeys }) =>
                            senderKeys.includes(ownKey),
                        )?.emoji
                    }
                    onChoose={(emoji) => {
                        onClose();
                        onReact(emoji);
                    }}
                />
            )}
            {tallies.length > 0 && (
                <Section>
                    {tallies
                        .slice(0, MOST_TALLIES)
                        .map(({ emoji, senderKeys }) => (
                            <Text
                                color="secondary"
                                key={emoji}
                                variant="caption"
                            >
                                {emoji}{" "}
                                {senderKeys
                                    .slice(0, MOST_NAMES)
                                    .map((key) => bidiIsolate(nameOf(key)))
                                    .join(", ")}
                                {senderKeys.length > MOST_NAMES &&
                                    ` and ${senderKeys.length - MOST_NAMES} more`}
                            </Text>
                        ))}
                </Section>
            )}
        </ActionMenu>
    );
}
