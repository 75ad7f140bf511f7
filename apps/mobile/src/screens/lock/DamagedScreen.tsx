import { type ReactNode, useState } from "react";

import { useAppSelector, useClient } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import {
    Button,
    EmptyState,
    Notice,
    PasscodePrompt,
    Screen,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { RecoveryOptions } from "./RecoveryOptions";

const WORDS = {
    dataMissing: {
        title: "Your keys are still here",
        message:
            "The app's data is missing, as happens after a reinstall. Your passcode brings back your wallet and identity, but not this device's direct messages.",
    },
    keystoreFailing: {
        title: "The keystore does not answer",
        message:
            "This phone did not release the app's keys. That often passes, or ends with a restart of the phone. Nothing was changed.",
    },
    keysMissing: {
        title: "Your identity can't be opened",
        message:
            "The keys that unlock it are missing, as happens after a move to a new phone. Your recovery phrase brings back your wallet and identity.",
    },
};

/** Shown when the keystore's secret exists without the app's files, or the files without the secret. */
export function DamagedScreen({ navigation }: EntryProps<"Start">): ReactNode {
    const client = useClient();
    const vault = useAppSelector((state) => state.session.vault);
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    const retry = useAsyncCallback(() => client.open());
    const hasSeed = vault === "whole";
    const mayPass = vault === "unavailable";
    const withoutSeed = mayPass ? WORDS.keystoreFailing : WORDS.keysMissing;
    return (
        <Screen
            footer={
                <>
                    {hasSeed && (
                        <Button
                            label="Enter passcode"
                            onPress={() => setIsPromptOpen(true)}
                        />
                    )}
                    {mayPass && (
                        <Button
                            busy={retry.busy}
                            label="Try again"
                            onPress={retry.run}
                        />
                    )}
                    <RecoveryOptions
                        isSecondary={hasSeed || mayPass}
                        onRestore={() => navigation.navigate("Restore")}
                    />
                </>
            }
            grid
        >
            <EmptyState
                icon="key-outline"
                {...(hasSeed ? WORDS.dataMissing : withoutSeed)}
            />
            <Notice message={retry.error} tone="error" />
            <PasscodePrompt
                message="This device joins the account again, and your other devices are told."
                onClose={() => setIsPromptOpen(false)}
                onSubmit={(passcode) => client.rejoin(passcode)}
                visible={isPromptOpen}
            />
        </Screen>
    );
}
