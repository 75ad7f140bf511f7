import { type ReactNode, useRef, useState } from "react";

import { isWordAt, WORDS_TO_CONFIRM } from "@ecmw/store/session";

import type { EntryProps } from "../../navigation/entryTypes";

import { Button, type InputHandle, Screen } from "../../components";
import { haptics } from "../../lib/haptics";
import { PhraseField } from "./PhraseField";
import { StepHeading } from "./StepHeading";

export function ConfirmWordsScreen({
    navigation,
    route,
}: EntryProps<"ConfirmWords">): ReactNode {
    const { phrase } = route.params;
    const [typed, setTyped] = useState<Record<number, string>>({});
    const [wrong, setWrong] = useState<number[]>([]);
    const fields = useRef<(InputHandle | null)[]>([]);

    function submit(): void {
        const mistakes = WORDS_TO_CONFIRM.filter(
            (position) => !isWordAt(phrase, position, typed[position] ?? ""),
        );
        setWrong(mistakes);
        if (mistakes.length > 0) haptics.refused();
        else
            navigation.navigate("SetPasscode", { phrase, step: "Step 3 of 3" });
    }

    return (
        <Screen footer={<Button label="Continue" onPress={submit} />} grid>
            <StepHeading step="Step 2 of 3" title="Check your copy">
                Enter three of the words that you wrote down. Go back to see
                them again.
            </StepHeading>
            {WORDS_TO_CONFIRM.map((position, index) => {
                const isLast = index === WORDS_TO_CONFIRM.length - 1;
                return (
                    <PhraseField
                        autoFocus={index === 0}
                        enterKeyHint={isLast ? "done" : "next"}
                        error={
                            wrong.includes(position)
                                ? `That is not word ${position} of your phrase.`
                                : undefined
                        }
                        key={position}
                        label={`Word ${position}`}
                        onChangeText={(word) => {
                            setTyped((words) => ({
                                ...words,
                                [position]: word,
                            }));
                            setWrong((positions) =>
                                positions.filter((other) => other !== position),
                            );
                        }}
                        onSubmitEditing={
                            isLast
                                ? submit
                                : () => fields.current[index + 1]?.focus()
                        }
                        ref={(field) => void (fields.current[index] = field)}
                        value={typed[position] ?? ""}
                    />
                );
            })}
        </Screen>
    );
}
