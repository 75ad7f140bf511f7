import type { ReactNode } from "react";

import type { EntryProps } from "../../navigation/entryTypes";

import { EmptyState, Screen } from "../../components";
import { RecoveryOptions } from "./RecoveryOptions";

/** Shown when the keystore's secret exists without the app's files, or the files without the secret. */
export function DamagedScreen({ navigation }: EntryProps<"Start">): ReactNode {
    return (
        <Screen
            footer={
                <RecoveryOptions
                    onRestore={() => navigation.navigate("Restore")}
                />
            }
            grid
        >
            <EmptyState
                icon="key-outline"
                message="Part of what unlocks it is missing, as happens after a reinstall or a move to a new phone. Your recovery phrase brings back your wallet and identity."
                title="Your identity can't be opened"
            />
        </Screen>
    );
}
