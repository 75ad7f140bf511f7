import { type ReactNode, useState } from "react";

import { useAppSelector, useClient } from "@ecmw/store";
import { cleanPhrase } from "@ecmw/store/session";

import type { EntryProps } from "../../navigation/entryTypes";

import { Button, ConfirmDialog, Screen } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { BrowserWarning } from "./BrowserWarning";
import { PhraseField } from "./PhraseField";
import { StepHeading } from "./StepHeading";

const REPLACING = {
    another:
        "This phrase is not the one on this device. Restoring erases the identity that is here, and only its own phrase can reach its funds again.",
    unknown:
        "What is left of the identity on this device cannot be opened, and restoring erases it.",
};

export function RestoreScreen({
    navigation,
}: EntryProps<"Restore">): ReactNode {
    const [text, setText] = useState("");
    const client = useClient();
    const replace = useAppSelector((state) => state.session.status !== "empty");
    const [replacing, setReplacing] = useState<keyof typeof REPLACING>();

    function proceed(): void {
        navigation.navigate("SetPasscode", {
            phrase: cleanPhrase(text),
            replace,
            step: "Step 2 of 2",
        });
    }
    const submit = useAsyncCallback(async () => {
        if (!replace) {
            proceed();
            return;
        }
        const same = (await client.previewRestore({ phrase: text }))
            .isSameIdentity;
        if (same) proceed();
        else setReplacing(same === null ? "unknown" : "another");
    });

    return (
        <Screen
            footer={
                <Button
                    busy={submit.busy}
                    label="Continue"
                    onPress={submit.run}
                />
            }
            grid
        >
            <StepHeading step="Step 1 of 2" title="Enter your phrase">
                It brings back your wallet, contacts and communities, but no
                direct messages.
            </StepHeading>
            <BrowserWarning />
            <PhraseField
                autoFocus
                error={submit.error}
                hint="12 to 24 words, in order."
                label="Recovery phrase"
                multiline
                onChangeText={(next) => {
                    setText(next);
                    submit.clearError();
                }}
                value={text}
            />
            {replacing && (
                <ConfirmDialog
                    confirmLabel="Replace"
                    danger
                    message={REPLACING[replacing]}
                    onClose={() => setReplacing(undefined)}
                    onConfirm={proceed}
                    title="Replace what is here?"
                    visible
                />
            )}
        </Screen>
    );
}
