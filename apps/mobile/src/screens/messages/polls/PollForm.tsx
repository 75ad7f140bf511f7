import { type ReactNode, useState } from "react";

import {
    composePoll,
    MAX_POLL_OPTIONS,
    MIN_POLL_OPTIONS,
    type Poll,
} from "@ecmw/store/chats";

import type { AttachFormProps } from "../kindView";

import {
    Button,
    ConfirmDialog,
    Field,
    Notice,
    Sheet,
    SwitchRow,
    Text,
} from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

const BLANK: Poll = {
    isMultiple: false,
    options: Array<string>(MIN_POLL_OPTIONS).fill(""),
    question: "",
};

export function PollForm({ send, onClose }: AttachFormProps): ReactNode {
    const [poll, setPoll] = useState(BLANK);
    const [isLeaving, setIsLeaving] = useState(false);
    const { isMultiple, options, question } = poll;
    const submit = useAsyncCallback(async () => {
        await send(composePoll(poll));
        onClose();
    });
    function change(fields: Partial<Poll>): void {
        setPoll({ ...poll, ...fields });
        submit.clearError();
    }
    function changeOption(index: number, text: string): void {
        const changed = options.map((each, at) => (at === index ? text : each));
        // There is always an empty field for one more.
        const isFull =
            changed.every(Boolean) && changed.length < MAX_POLL_OPTIONS;
        change({ options: isFull ? [...changed, ""] : changed });
    }

    if (isLeaving)
        return (
            <ConfirmDialog
                confirmLabel="Discard"
                danger
                message="What you entered has not been sent."
                onClose={() => setIsLeaving(false)}
                onConfirm={onClose}
                title="Discard this poll?"
                visible
            />
        );
    return (
        <Sheet
            footer={
                <>
                    <Notice message={submit.error} tone="error" />
                    <Button
                        busy={submit.busy}
                        label="Send poll"
                        onPress={submit.run}
                    />
                </>
            }
            onClose={() =>
                question || options.some(Boolean)
                    ? setIsLeaving(true)
                    : onClose()
            }
            title="New poll"
            visible
        >
            <Field
                autoFocus
                label="Question"
                onChangeText={(text) => change({ question: text })}
                value={question}
            />
            {options.map((option, index) => (
                <Field
                    key={index}
                    label={`Option ${index + 1}`}
                    onChangeText={(text) => changeOption(index, text)}
                    value={option}
                />
            ))}
            <SwitchRow
                onChange={(value) => change({ isMultiple: value })}
                title="Allow several answers"
                value={isMultiple}
            />
            <Text variant="caption">Every member can see who chose what.</Text>
        </Sheet>
    );
}
