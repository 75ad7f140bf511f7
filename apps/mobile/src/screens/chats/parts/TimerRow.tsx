import { type ReactNode, useState } from "react";

import { useAccount } from "@ecmw/store";
import { type Chat, describeTimer, timerKind } from "@ecmw/store/chats";

import { ChoiceSheet, Notice, Row } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { describeChange } from "../../messages/sendStates";

const HOUR = 3600;
const DAY = 24 * HOUR;

function nameOf(seconds: number): string {
    return seconds === 0 ? "Off" : describeTimer(seconds);
}

const CHOICES = [0, 30, 300, HOUR, DAY, 7 * DAY, 28 * DAY].map((value) => ({
    title: nameOf(value),
    value,
}));

export function TimerRow({ chat }: { chat: Chat }): ReactNode {
    const { timers } = useAccount();
    const [isOpen, setIsOpen] = useState(false);
    const [maySet] = useState(() => timers.maySet(chat.id));
    const choose = useAsyncCallback(async (seconds: number) => {
        if (seconds !== chat.timerSeconds) await timers.set(chat.id, seconds);
    });
    const change = Object.values(chat.sendStates.changes)
        .flat()
        .filter((each) => each?.kind === timerKind.name)
        .at(-1);
    return (
        <>
            <Row
                icon="timer-outline"
                onPress={maySet ? () => setIsOpen(true) : undefined}
                subtitle={
                    maySet
                        ? change && describeChange(change)
                        : "Only the owner can change this."
                }
                title="Disappearing messages"
                value={nameOf(chat.timerSeconds)}
            />
            <Notice message={choose.error} tone="error" />
            <ChoiceSheet
                choices={CHOICES}
                onClose={() => setIsOpen(false)}
                onSelect={choose.run}
                selected={chat.timerSeconds}
                title="New messages disappear after"
                visible={isOpen}
            />
        </>
    );
}
