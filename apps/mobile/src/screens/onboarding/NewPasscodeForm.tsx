import { type ReactNode, useRef, useState } from "react";

import {
    Button,
    type InputHandle,
    Notice,
    PASSCODE_LENGTH,
    PasscodeField,
    Screen,
} from "../../components";
import { haptics } from "../../lib/haptics";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

interface Props {
    /** Above the fields. */
    heading: ReactNode;
    /** Below the fields. */
    children?: ReactNode;
    /** A rejection shows above Continue, and the digits stay. */
    onSubmit: (passcode: string) => unknown;
}

/** A whole screen that takes a new passcode twice. */
export function NewPasscodeForm({
    heading,
    children,
    onSubmit,
}: Props): ReactNode {
    const [first, setFirst] = useState("");
    const [repeat, setRepeat] = useState("");
    const [submitted, setSubmitted] = useState(false);
    const repeatField = useRef<InputHandle>(null);
    const tooShort = first.length < PASSCODE_LENGTH;
    const differs = !tooShort && first !== repeat;

    const submit = useAsyncCallback(async () => {
        setSubmitted(true);
        if (tooShort || differs) haptics.refused();
        else await onSubmit(first);
    });

    return (
        <Screen
            footer={
                <>
                    <Notice message={submit.error} tone="error" />
                    <Button
                        busy={submit.busy}
                        label="Continue"
                        onPress={submit.run}
                    />
                </>
            }
            grid
        >
            {heading}
            <PasscodeField
                autoFocus
                error={
                    submitted && tooShort
                        ? "A passcode has 6 digits."
                        : undefined
                }
                label="Passcode"
                onChange={(digits) => {
                    setFirst(digits);
                    setSubmitted(false);
                    if (digits.length === PASSCODE_LENGTH)
                        repeatField.current?.focus();
                }}
                value={first}
            />
            <PasscodeField
                error={
                    differs && (submitted || repeat.length === PASSCODE_LENGTH)
                        ? "The passcodes don't match."
                        : undefined
                }
                label="Repeat passcode"
                onChange={(digits) => {
                    setRepeat(digits);
                    setSubmitted(false);
                }}
                onSubmitEditing={submit.run}
                ref={repeatField}
                value={repeat}
            />
            {children}
        </Screen>
    );
}
