import type { BackupOutcome, BackupProgress } from "@ecmw/store/devices";

import { countOf } from "../../lib/countOf";
import { formatDay, formatTime } from "../../lib/format";

const STAGES: Record<BackupProgress["stage"], string> = {
    checking: "Checking the file",
    merging: "Importing",
    saving: "Saving the backup",
    syncing: "Looking for what was deleted since",
};

export function describeProgress({ fraction, stage }: BackupProgress): string {
    return `${STAGES[stage]}… ${Math.floor(100 * fraction)}%`;
}

export function describeLastBackup(madeAt: null | number): string {
    return madeAt === null
        ? "None yet"
        : `${formatDay(madeAt)}, ${formatTime(madeAt)}`;
}

export function describeOutcome(outcome: BackupOutcome): {
    message: string;
    tone: "error" | "success" | "warning";
} {
    switch (outcome.type) {
        case "imported": {
            const { added, leftOut } = outcome;
            const message = added
                ? `Imported ${countOf(added, "message")}.`
                : "The backup has no messages to add.";
            if (leftOut === 0) return { message, tone: "success" };
            return {
                message: `${message} Left out: ${countOf(leftOut, "post")} of channels that you are not in, or that have not loaded on this device. You can import the file again later.`,
                tone: "warning",
            };
        }
        case "refused":
            return { message: outcome.reason, tone: "error" };
        case "saved":
            return {
                message: `Saved as ${outcome.name}. Keep a copy away from this device.`,
                tone: "success",
            };
        case "unfinished":
            return {
                message:
                    outcome.action === "save"
                        ? `The backup was not saved. ${outcome.reason}`
                        : `The import is not complete. ${outcome.reason} Import the file again for the rest.`,
                tone: "warning",
            };
    }
}
