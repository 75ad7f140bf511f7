import { type ReactNode, useState } from "react";

import { Button, PasscodePrompt } from "../../components";

interface Props {
    label: string;
    /** What the passcode's last digit sets off. */
    message: string;
    onSubmit: (passcode: string) => Promise<unknown>;
}

/** For a step that cannot be undone, which the passcode confirms. */
export function FinalButton({ label, message, onSubmit }: Props): ReactNode {
    const [asking, setAsking] = useState(false);
    return (
        <>
            <Button
                kind="danger"
                label={label}
                onPress={() => setAsking(true)}
            />
            <PasscodePrompt
                message={`${message} It cannot be undone.`}
                onClose={() => setAsking(false)}
                onSubmit={onSubmit}
                title={`${label}?`}
                visible={asking}
            />
        </>
    );
}
