import type { ReactNode } from "react";

import type { EntryProps } from "../../navigation/entryTypes";

import { EmptyState, Screen } from "../../components";
import { ExportOrErase } from "./ExportOrErase";

export function DeletedScreen({ navigation }: EntryProps<"Start">): ReactNode {
    return (
        <Screen
            footer={
                <ExportOrErase
                    onExport={() => navigation.navigate("ExportPhrase")}
                />
            }
            grid
        >
            <EmptyState
                icon="trash-outline"
                message="The chats here were erased with it. Only your recovery phrase is left, and it still opens your funds. Keep a copy before you erase this device."
                title="This account was deleted"
            />
        </Screen>
    );
}
