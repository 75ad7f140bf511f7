import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import { Notice, Sheet, Text } from "../../components";
import { HistoryProgress } from "./HistoryProgress";

/** Shows the history transfer on a newly paired device. Closing it does not stop the transfer, and a failure reopens it. */
export function HistoryImportSheet(): ReactNode {
    const state = useAppSelector(({ devices }) => devices.historyImport);
    const [closedAt, setClosedAt] = useState<string>();
    if (!state || state.step === "done" || state.step === closedAt) return null;
    const close = (): void => setClosedAt(state.step);

    return state.step === "copying" ? (
        <Sheet onClose={close} title="Bringing your chats across" visible>
            <HistoryProgress {...state} />
        </Sheet>
    ) : (
        <Sheet onClose={close} title="Some history is missing" visible>
            <Text color="secondary">
                This device is paired and gets new messages. Older ones that did
                not come across are still on your other device.
            </Text>
            <Notice message={state.reason} tone="warning" />
        </Sheet>
    );
}
