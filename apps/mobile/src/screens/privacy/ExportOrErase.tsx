import { type ReactNode, useState } from "react";

import { useClient } from "@ecmw/store";

import { Button, ConfirmDialog } from "../../components";

const FUNDS =
    "Your recovery phrase is erased from this device. Without a copy of it, any funds in your wallet are lost for good.";

interface Props {
    /** What else to say before erasing. */
    children?: ReactNode;
    isSecondary?: boolean;
    onExport: () => void;
}

/** For a device whose account is gone or going, and whose seed may still hold funds. */
export function ExportOrErase({
    children,
    isSecondary,
    onExport,
}: Props): ReactNode {
    const client = useClient();
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
        <>
            <Button
                kind={isSecondary ? "secondary" : "primary"}
                label="Export recovery phrase"
                onPress={onExport}
            />
            <Button
                kind="danger"
                label="Erase this device"
                onPress={() => setIsPromptOpen(true)}
            />
            <ConfirmDialog
                confirmLabel="Confirm"
                danger
                message={FUNDS}
                onClose={() => setIsPromptOpen(false)}
                onConfirm={() => client.erase()}
                title="Erase this device?"
                visible={isPromptOpen}
            >
                {children}
            </ConfirmDialog>
        </>
    );
}
