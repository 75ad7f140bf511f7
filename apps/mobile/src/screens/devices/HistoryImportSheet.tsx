import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import { Sheet } from "../../components";
import { HistoryProgress } from "./HistoryProgress";

/** Shows the history arriving on a newly paired device. Once it is closed or the copy pauses, the Chats list takes over. */
export function HistoryImportSheet(): ReactNode {
    const copy = useAppSelector(({ devices }) =>
        devices.copies.find(({ direction }) => direction === "in"),
    );
    const [isClosed, setIsClosed] = useState(false);
    if (copy?.step === "waiting" && !isClosed) setIsClosed(true);
    if (isClosed || copy?.step !== "copying") return null;
    return (
        <Sheet
            onClose={() => setIsClosed(true)}
            title="Bringing your chats across"
            visible
        >
            <HistoryProgress copy={copy} />
        </Sheet>
    );
}
