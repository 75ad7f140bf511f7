import { type ReactNode, useRef } from "react";

import { PasscodeEntry } from "./PasscodeEntry";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
    visible: boolean;
    title?: string | undefined;
    /** What the passcode will allow: "Send 0.5 ETH to 0x9858…da94." */
    message?: string | undefined;
    /** Called at the sixth digit. The sheet closes when it resolves, and shows the error if it rejects. */
    onSubmit: (passcode: string) => Promise<unknown>;
    onClose: () => void;
    children?: ReactNode;
}

export function PasscodePrompt({
    visible,
    title = "Enter your passcode",
    message,
    onSubmit,
    onClose,
    children,
}: Props): ReactNode {
    // The sheet cannot be closed while it submits, since that would look like cancelling a payment that still goes out.
    const isSubmitting = useRef(false);
    async function submit(passcode: string): Promise<void> {
        isSubmitting.current = true;
        await onSubmit(passcode).finally(() => (isSubmitting.current = false));
        onClose();
    }
    return (
        <Sheet
            onClose={() => {
                if (!isSubmitting.current) onClose();
            }}
            title={title}
            visible={visible}
        >
            {!!message && <Text color="secondary">{message}</Text>}
            {children}
            <PasscodeEntry onSubmit={submit} />
        </Sheet>
    );
}
