import { type ReactNode, useState } from "react";

import { Button, PasscodePrompt } from "../../components";

interface Props {
    label: string;
    /** Says what entering the passcode will do. */
    message: string;
    onSubmit: (passcode: string) => Promise<unknown>;
}

/** For a step that cannot be undone, which the passcode confirms. */
export function IrreversibleButton({
    label,
    message,
    onSubmit,
}: Props): ReactNode {
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
        <>
            <Button
                kind="danger"
                label={label}
                onPress={() => setIsPromptOpen(true)}
            />
            <PasscodePrompt
                message={`${message} It cannot be undone.`}
                onClose={() => setIsPromptOpen(false)}
                onSubmit={onSubmit}
                title={`${label}?`}
                visible={isPromptOpen}
            />
        </>
    );
}
