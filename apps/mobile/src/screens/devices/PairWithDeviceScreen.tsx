import { type ReactNode, useEffect, useReducer, useState } from "react";

import type { PairingGuest } from "@ecmw/store/devices";

import { useClient } from "@ecmw/store";

import {
    Button,
    Field,
    LoadingState,
    QrScanner,
    Screen,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { BrowserWarning } from "../onboarding/BrowserWarning";
import { SetPasscodeForm } from "../onboarding/SetPasscodeScreen";
import { StepHeading } from "../onboarding/StepHeading";
import { PairingDigits } from "./PairingDigits";

/** Opened by "Pair with another device" on Welcome. */
export function PairWithDeviceScreen(): ReactNode {
    const client = useClient();
    const [code, setCode] = useState("");
    const [scanning, setScanning] = useState(false);
    const [guest, setGuest] = useState<PairingGuest>();
    const [, redraw] = useReducer((count: number) => count + 1, 0);
    useEffect(() => () => guest?.cancel(), [guest]);
    const submit = useAsyncCallback((text: string) => {
        setCode(text);
        setGuest(client.pair(text).on("change", redraw));
    });
    const startOver = (): void => setGuest(undefined);

    if (guest?.state.step === "approved") {
        return (
            <SetPasscodeForm
                setUp={(passcode) => guest.setUp(passcode)}
                step="Step 3 of 3"
            />
        );
    }
    if (guest?.state.step === "compare") {
        return (
            <Screen
                footer={
                    <Button
                        kind="secondary"
                        label="Cancel"
                        onPress={startOver}
                    />
                }
                grid
            >
                <StepHeading step="Step 2 of 3" title="Compare the digits">
                    If your other device shows the same six, approve there. If
                    not, cancel.
                </StepHeading>
                <PairingDigits digits={guest.state.digits} />
                <LoadingState label="Waiting for your other device" />
            </Screen>
        );
    }
    const failure =
        guest?.state.step === "failed" ? guest.state.reason : undefined;
    return (
        <Screen
            footer={
                <Button
                    busy={guest?.state.step === "connecting"}
                    label="Continue"
                    onPress={() => submit.run(code)}
                />
            }
            grid
        >
            <StepHeading step="Step 1 of 3" title="Pair with another device">
                On your other device, open Settings, Paired devices, then Pair
                new device. Use no code that someone sent you.
            </StepHeading>
            <BrowserWarning />
            <Button
                icon="scan-outline"
                kind="secondary"
                label="Scan QR code"
                onPress={() => setScanning(true)}
            />
            <Field
                error={submit.error ?? failure}
                label="Pairing code"
                mono
                multiline
                onChangeText={(text) => {
                    setCode(text);
                    submit.clearError();
                    startOver();
                }}
                placeholder="ECMWPAIR-…"
                value={code}
            />
            <QrScanner
                onClose={() => setScanning(false)}
                onScan={submit.run}
                subject="pairing code"
                visible={scanning}
            />
        </Screen>
    );
}
