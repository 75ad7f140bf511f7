import { type ReactNode, useState } from "react";

import { Button } from "./Button";
import { PasscodePrompt } from "./PasscodePrompt";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
    title: string;
    /** Says what will happen, and what cannot be undone. */
    message: string;
    confirmLabel: string;
    /** The dialog closes when this resolves, and shows the error if it rejects. */
    onConfirm: (passcode: string) => Promise<unknown>;
    onClose: () => void;
    children?: ReactNode;
}

/** Explains a destructive step, and then asks for the passcode that it takes. */
export function PasscodeDialog({
    title,
    message,
    confirmLabel,
    onConfirm,
    onClose,
    children,
}: Props): ReactNode {
    const [isConfirmed, setIsConfirmed] = useState(false);
    if (isConfirmed) {
        return (
            <PasscodePrompt
                message="Enter your passcode to go ahead."
                onClose={onClose}
                onSubmit={onConfirm}
                title={title}
                visible
            />
        );
    }
    return (
        <Sheet
            footer={
                <>
                    <Button
                        kind="danger"
                        label={confirmLabel}
                        onPress={() => setIsConfirmed(true)}
                    />
                    <Button kind="quiet" label="Cancel" onPress={onClose} />
                </>
            }
            onClose={onClose}
            title={title}
            visible
        >
            <Text color="secondary">{message}</Text>
            {children}
        </Sheet>
    );
}
