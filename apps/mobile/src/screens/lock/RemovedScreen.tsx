import { type ReactNode, useState } from "react";

import { useClient } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import { Button, EmptyState, PasscodePrompt, Screen } from "../../components";

export function RemovedScreen({ navigation }: EntryProps<"Start">): ReactNode {
    const client = useClient();
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
        <Screen
            footer={
                <>
                    <Button
                        label="Enrol again"
                        onPress={() => setIsPromptOpen(true)}
                    />
                    <Button
                        kind="secondary"
                        label="Export recovery phrase"
                        onPress={() => navigation.navigate("ExportPhrase")}
                    />
                    <Button
                        compact
                        kind="quiet"
                        label="Forgot passcode?"
                        onPress={() => navigation.navigate("ForgotPasscode")}
                    />
                </>
            }
            grid
        >
            <EmptyState
                icon="phone-portrait-outline"
                message="Another of your devices took it off the account, so its chats were erased. Your recovery phrase is still here under the passcode, and no funds are lost."
                title="This device was removed"
            />
            <PasscodePrompt
                message="This device joins the account again, and your other devices are told."
                onClose={() => setIsPromptOpen(false)}
                onSubmit={(passcode) => client.rejoin(passcode)}
                visible={isPromptOpen}
            />
        </Screen>
    );
}
