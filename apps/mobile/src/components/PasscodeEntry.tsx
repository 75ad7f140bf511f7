import { type ReactNode, useState } from "react";

import { useAsyncCallback } from "../lib/useAsyncCallback";
import { formatCountdown } from "../lib/useCountdown";
import { useLockout } from "../lib/useLockout";
import { Panel } from "./Panel";
import { PASSCODE_LENGTH, PasscodeField } from "./PasscodeField";
import { Text } from "./Text";

interface Props {
    /** Called at the sixth digit. A rejection shows under the cells, which empty for another try. */
    onSubmit: (passcode: string) => Promise<unknown>;
}

/** Asks for the passcode, or shows the lockout that every prompt shares. */
export function PasscodeEntry({ onSubmit }: Props): ReactNode {
    const [passcode, setPasscode] = useState("");
    const lockedFor = useLockout();
    const submit = useAsyncCallback((digits: string) =>
        onSubmit(digits).finally(() => setPasscode("")),
    );

    function type(digits: string): void {
        if (submit.busy) return;
        submit.clearError();
        setPasscode(digits);
        if (digits.length === PASSCODE_LENGTH) submit.run(digits);
    }

    if (lockedFor > 0) {
        return (
            <Panel bracketColor="danger">
                <Text centered color="danger" role="alert" variant="strong">
                    Too many wrong passcodes
                </Text>
                <Text centered role="timer" variant="amount">
                    {formatCountdown(lockedFor)}
                </Text>
                <Text centered variant="caption">
                    Try again when the timer ends. Another wrong passcode
                    doubles the wait.
                </Text>
            </Panel>
        );
    }
    return (
        <PasscodeField
            autoFocus
            error={submit.error}
            hint={submit.busy ? "Checking…" : " "}
            label="Passcode"
            onChange={type}
            value={passcode}
        />
    );
}
