import { type ReactNode, useMemo, useState } from "react";

import { useAccount } from "@ecmw/store";
import { tallyPoll } from "@ecmw/store/chats";

import type { ViewerProps } from "../kindView";

import { Button, Section, Sheet, Text } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { MemberRow } from "../../communities/members/MemberRow";

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface OptionProps {
    conversationId: string;
    option: string;
    voters: string[];
}

function OptionVoters({
    conversationId,
    option,
    voters,
}: OptionProps): ReactNode {
    const { communities } = useAccount();
    const [shown, setShown] = useState(FIRST_SHOWN);
    return (
        <Section title={`${option} · ${countOf(voters.length, "vote")}`}>
            {voters.slice(0, shown).map((chatKey) => {
                const member = communities.author(conversationId, chatKey);
                return member && <MemberRow key={chatKey} member={member} />;
            })}
            {voters.length > shown && (
                <Button
                    compact
                    kind="quiet"
                    label="Show more"
                    onPress={() => setShown(shown + MORE_SHOWN)}
                />
            )}
        </Section>
    );
}

/** Who chose what. */
export function PollVoters({ message, onClose }: ViewerProps): ReactNode {
    const poll = useMemo(() => tallyPoll(message), [message]);
    return (
        <Sheet onClose={onClose} title="Votes" visible>
            <Text variant="strong">{poll?.question}</Text>
            {poll?.options.map((option, index) => (
                <OptionVoters
                    conversationId={message.conversationId}
                    key={index}
                    option={option}
                    voters={poll.voters[index] ?? []}
                />
            ))}
        </Sheet>
    );
}
