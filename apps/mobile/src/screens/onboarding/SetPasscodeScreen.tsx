import { type ReactNode, useState } from "react";

import { useAppDispatch, useClient } from "@ecmw/store";
import { enableBiometric } from "@ecmw/store/session";

import type { EntryProps } from "../../navigation/entryTypes";

import { SwitchRow } from "../../components";
import { useBiometricSupport } from "../../lib/useBiometricSupport";
import { NewPasscodeForm } from "./NewPasscodeForm";
import { StepHeading } from "./StepHeading";

interface FormProps {
    step?: string | undefined;
    /** Puts the identity on this device, which opens Home. */
    setUp: (passcode: string) => Promise<unknown>;
}

export function SetPasscodeScreen({
    route,
}: EntryProps<"SetPasscode">): ReactNode {
    const { step, ...options } = route.params;
    const client = useClient();
    return (
        <SetPasscodeForm
            setUp={(passcode) => client.setUp({ ...options, passcode })}
            step={step}
        />
    );
}

/** The last step of creating, restoring and pairing. */
export function SetPasscodeForm({ step, setUp }: FormProps): ReactNode {
    const dispatch = useAppDispatch();
    const canUseBiometric = useBiometricSupport();
    const [biometric, setBiometric] = useState(false);

    async function finish(passcode: string): Promise<void> {
        await setUp(passcode);
        // Cancelling the system's prompt leaves biometric unlock off, as Settings then shows.
        if (biometric) await dispatch(enableBiometric(passcode));
    }

    return (
        <NewPasscodeForm
            heading={
                <StepHeading step={step} title="Set a passcode">
                    Six digits that unlock the app on this device and approve
                    payments.
                </StepHeading>
            }
            onSubmit={finish}
        >
            {canUseBiometric && (
                <SwitchRow
                    icon="finger-print"
                    onChange={setBiometric}
                    subtitle="Payments still ask for the passcode"
                    title="Biometric unlock"
                    value={biometric}
                />
            )}
        </NewPasscodeForm>
    );
}
