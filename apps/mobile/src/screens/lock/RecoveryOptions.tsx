import { type ReactNode, useState } from "react";

import { useClient } from "@ecmw/store";

import { Button, ConfirmDialog } from "../../components";

interface Props {
    /** Set where the screen has a better way in. */
    isSecondary?: boolean | undefined;
    onRestore: () => void;
}

/** The two options when the vault cannot be opened: restore from the phrase, or start over. */
export function RecoveryOptions({ isSecondary, onRestore }: Props): ReactNode {
    const client = useClient();
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
        <>
            <Button
                kind={isSecondary ? "secondary" : "primary"}
                label="Restore from phrase"
                onPress={onRestore}
            />
            <Button
                kind="quiet"
                label="Start over"
                onPress={() => setIsPromptOpen(true)}
            />
            <ConfirmDialog
                confirmLabel="Erase everything"
                danger
                message="This erases the keys and messages on this device. Without the recovery phrase or a paired device, the identity and its funds are lost for good."
                onClose={() => setIsPromptOpen(false)}
                onConfirm={() => client.erase()}
                title="Start over?"
                visible={isPromptOpen}
            />
        </>
    );
}
