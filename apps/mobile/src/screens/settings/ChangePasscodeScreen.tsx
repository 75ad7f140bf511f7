import { type ReactNode, useState } from "react";

import { useClient } from "@ecmw/store";

import type { ScreenProps } from "../../navigation/types";

import { Button, EmptyState, PasscodeEntry, Screen } from "../../components";
import { haptics } from "../../lib/haptics";
import { NewPasscodeForm } from "../onboarding/NewPasscodeForm";
import { StepHeading } from "../onboarding/StepHeading";

type PasscodeChangeStep =
    { name: "current" | "done" } | { name: "new"; current: string };

export function ChangePasscodeScreen({
    navigation,
}: ScreenProps<"ChangePasscode">): ReactNode {
    const client = useClient();
    const [step, setStep] = useState<PasscodeChangeStep>({ name: "current" });

    switch (step.name) {
        case "current":
            return (
                <Screen grid>
                    <StepHeading step="Step 1 of 2" title="Change passcode">
                        Enter the passcode that you use now.
                    </StepHeading>
                    <PasscodeEntry
                        onSubmit={async (current) => {
                            await client.vault.verifyPasscode(current);
                            setStep({ name: "new", current });
                        }}
                    />
                </Screen>
            );
        case "new":
            return (
                <NewPasscodeForm
                    heading={
                        <StepHeading
                            step="Step 2 of 2"
                            title="Choose a new one"
                        >
                            It changes on this device only.
                        </StepHeading>
                    }
                    onSubmit={async (next) => {
                        await client.vault.changePasscode(step.current, next);
                        haptics.succeeded();
                        setStep({ name: "done" });
                    }}
                />
            );
        case "done":
            return (
                <Screen
                    footer={
                        <Button
                            label="Done"
                            onPress={() => navigation.goBack()}
                        />
                    }
                    grid
                >
                    <EmptyState
                        color="success"
                        icon="checkmark"
                        message="The old one no longer works."
                        title="Passcode changed"
                    />
                </Screen>
            );
    }
}
