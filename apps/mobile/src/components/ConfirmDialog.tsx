import type { ReactNode } from "react";

import { useAsyncCallback } from "../lib/useAsyncCallback";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Props {
    visible: boolean;
    title: string;
    /** Says what will happen, and what cannot be undone. */
    message: string;
    confirmLabel: string;
    danger?: boolean | undefined;
    /** The dialog closes when this resolves, and shows the error if it rejects. */
    onConfirm: () => unknown;
    onClose: () => void;
    children?: ReactNode;
}

export function ConfirmDialog({
    visible,
    title,
    message,
    confirmLabel,
    danger,
    onConfirm,
    onClose,
    children,
}: Props): ReactNode {
    const confirm = useAsyncCallback(async () => {
        await onConfirm();
        onClose();
    });
    function cancel(): void {
        if (confirm.busy) return;
        confirm.clearError();
        onClose();
    }
    return (
        <Sheet
            footer={
                <>
                    <Button
                        busy={confirm.busy}
                        kind={danger ? "danger" : "primary"}
                        label={confirmLabel}
                        onPress={confirm.run}
                    />
                    <Button
                        disabled={confirm.busy}
                        kind="quiet"
                        label="Cancel"
                        onPress={cancel}
                    />
                </>
            }
            onClose={cancel}
            title={title}
            visible={visible}
        >
            <Text color="secondary">{message}</Text>
            {children}
            <Notice message={confirm.error} tone="error" />
        </Sheet>
    );
}
