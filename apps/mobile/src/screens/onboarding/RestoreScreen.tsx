import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { useAppSelector, useClient } from "@ecmw/store";

import type { EntryProps } from "../../navigation/entryTypes";

import {
    Button,
    ConfirmDialog,
    DetailPanel,
    Screen,
    SwitchRow,
} from "../../components";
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

interface Question {
    /** Set where a passphrase was given, since any passphrase opens some wallet. */
    address: string | undefined;
    replacing: keyof typeof REPLACING | undefined;
}

export function RestoreScreen({
    navigation,
}: EntryProps<"Restore">): ReactNode {
    const [phrase, setPhrase] = useState("");
    const [passphrase, setPassphrase] = useState<string>();
    const [anyScript, setAnyScript] = useState(false);
    const client = useClient();
    const { isRecoverable, status } = useAppSelector((state) => state.session);
    const replace = status !== "empty";
    const [question, setQuestion] = useState<Question>();

    function proceed(): void {
        navigation.navigate("SetPasscode", {
            isRestore: true,
            passphrase: passphrase ?? "",
            phrase,
            replace,
            step: "Step 2 of 2",
        });
    }
    const submit = useAsyncCallback(async () => {
        const { address, isSameIdentity } = await client.previewRestore({
            passphrase,
            phrase,
        });
        if (isSameIdentity || (!replace && !passphrase)) {
            proceed();
            return;
        }
        const other = isSameIdentity === null ? "unknown" : "another";
        setQuestion({
            address: passphrase ? address : undefined,
            replacing: replace ? other : undefined,
        });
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
                {status === "locked" && isRecoverable
                    ? "This device's own phrase lets you choose a new passcode, and keeps everything here."
                    : "It brings back your wallet, contacts and communities. Direct messages come back only from a backup or another of your devices."}
            </StepHeading>
            <BrowserWarning />
            <PhraseField
                anyScript={anyScript}
                autoFocus
                error={submit.error}
                hint="12 to 24 words, in order. The first four letters of each will do."
                label="Recovery phrase"
                multiline
                onChangeText={(next) => {
                    setPhrase(next);
                    submit.clearError();
                }}
                value={phrase}
            />
            {passphrase === undefined ? (
                <Button
                    compact
                    kind="quiet"
                    label="Add a passphrase"
                    onPress={() => setPassphrase("")}
                />
            ) : (
                <PhraseField
                    anyScript={anyScript}
                    autoFocus
                    hint={
                        passphrase === passphrase.trim()
                            ? "Only if you set one in another wallet. Capitals and spaces count."
                            : "It starts or ends with a space, which counts."
                    }
                    label="Passphrase"
                    onChangeText={(next) => {
                        setPassphrase(next);
                        submit.clearError();
                    }}
                    value={passphrase}
                />
            )}
            {Platform.OS !== "web" && (
                <SwitchRow
                    icon="language-outline"
                    onChange={setAnyScript}
                    subtitle="For Chinese, Japanese or Korean. The keyboard may remember what you type."
                    title="Use my usual keyboard"
                    value={anyScript}
                />
            )}
            {question && (
                <ConfirmDialog
                    confirmLabel={question.replacing ? "Replace" : "Confirm"}
                    danger={question.replacing !== undefined}
                    message={
                        question.replacing
                            ? REPLACING[question.replacing]
                            : "Every passphrase opens a wallet, so a mistyped one opens an empty one. Check the address."
                    }
                    onClose={() => setQuestion(undefined)}
                    onConfirm={proceed}
                    title={
                        question.replacing
                            ? "Replace what is here?"
                            : "Is this your wallet?"
                    }
                    visible
                >
                    {question.address !== undefined && (
                        <DetailPanel
                            rows={[
                                {
                                    label: "First address",
                                    mono: true,
                                    value: question.address,
                                },
                            ]}
                        />
                    )}
                </ConfirmDialog>
            )}
        </Screen>
    );
}
