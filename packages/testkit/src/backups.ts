import type {
    BackupOutcome,
    FileReader,
    FileWriter,
} from "@ecmw/client/devices";

import { PASSCODE, type Phone } from "./phone.ts";

/** Resolves when the phone's running save or import ends. */
function backupOutcome({
    account: { backups },
}: Phone): Promise<BackupOutcome | null> {
    return new Promise((resolve) => {
        const look = (): void => {
            if (backups.state.progress) backups.once("change", look);
            else resolve(backups.state.outcome);
        };
        look();
    });
}

export async function saveBackup(
    phone: Phone,
    file: FileWriter,
): Promise<BackupOutcome | null> {
    await phone.account.backups.save(PASSCODE, () => Promise.resolve(file));
    return backupOutcome(phone);
}

export function importBackup(
    phone: Phone,
    file: FileReader,
): Promise<BackupOutcome | null> {
    phone.account.backups.import(file);
    return backupOutcome(phone);
}
