import { type ReactNode, useState } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import { ConfirmDialog, Notice } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { describeCopy } from "./wording";

/** Each copy of the history to or from this device, until it is done or the person has seen it fail. */
export function HistoryCopyNotices(): ReactNode {
    const { historyCopies } = useAccount();
    const copies = useAppSelector((state) => state.devices.copies);
    const [stopping, setStopping] = useState<string>();
    const dismiss = useAsyncCallback((id: string) => historyCopies.stop(id));
    const unfinished = copies.filter(({ step }) => step !== "done");
    return (
        <>
            {unfinished.map((copy) => (
                <Notice
                    action={
                        copy.step === "failed"
                            ? {
                                  label: "Dismiss",
                                  onPress: () => dismiss.run(copy.id),
                              }
                            : {
                                  label: "Stop",
                                  onPress: () => setStopping(copy.id),
                              }
                    }
                    key={copy.id}
                    message={describeCopy(copy)}
                    tone={copy.step === "copying" ? "info" : "warning"}
                />
            ))}
            <Notice message={dismiss.error} tone="error" />
            {stopping !== undefined && (
                <ConfirmDialog
                    confirmLabel="Confirm"
                    danger
                    message="The new device keeps what it has, and still gets new messages. You can start again under Paired devices, on the device that has the chats."
                    onClose={() => setStopping(undefined)}
                    onConfirm={() => historyCopies.stop(stopping)}
                    title="Stop copying your chats?"
                    visible
                />
            )}
        </>
    );
}
