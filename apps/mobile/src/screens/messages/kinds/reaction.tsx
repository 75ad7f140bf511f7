import type { ReactNode } from "react";

import { reactionKind, tallyReactions } from "@ecmw/store/chats";

import type { KindView, MenuContext } from "../kindView";

import { Section, Text } from "../../../components";
import { bidiIsolate } from "../../../lib/format";
import { useOwnKey } from "../../../lib/useOwnKey";
import { ReactionPicker } from "../reactions/ReactionPicker";
import { MOST_TALLIES, ReactionPills } from "../reactions/ReactionPills";

const MOST_NAMES = 10;

/** The emoji to choose from, and who has reacted with what. */
function ReactionSection({
    actions,
    closeMenu,
    mayRespond,
    message,
    nameOf,
}: MenuContext): ReactNode {
    const ownKey = useOwnKey();
    const tallies = tallyReactions(message);
    return (
        <>
            {mayRespond && (
                <ReactionPicker
                    chosen={
                        tallies.find(({ senderKeys }) =>
                            senderKeys.includes(ownKey),
                        )?.emoji
                    }
                    onChoose={(emoji) => {
                        closeMenu();
                        actions.annotate(message, reactionKind, { emoji });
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
        </>
    );
}

export const reactionView: KindView = {
    name: reactionKind.kind.name,
    annotation: { Footer: ReactionPills, MenuSection: ReactionSection },
};
