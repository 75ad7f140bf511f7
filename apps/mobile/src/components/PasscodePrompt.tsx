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
    // Closing cannot take back a payment that is on its way, so it must not look as if it did.
    const working = useRef(false);
    async function submit(passcode: string): Promise<void> {
        working.current = true;
        await onSubmit(passcode).finally(() => (working.current = false));
        onClose();
    }
    return (
        <Sheet
            onClose={() => {
                if (!working.current) onClose();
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
