import { type ReactNode, useState } from "react";

import type {
    Consent,
    PreparedTransaction,
    WalletView,
} from "@ecmw/store/wallet";

import { Button, PasscodePrompt, Sheet } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { isCutOff } from "./ConnectivityNotice";
import { reviewSentence } from "./reviewRows";
import { Warnings } from "./TransactionReview";

interface Props {
    /** Without one the button is disabled. */
    prepared: PreparedTransaction | null | undefined;
    wallet: WalletView;
    label?: string | undefined;
    onSign: (
        prepared: PreparedTransaction,
        consent: Consent,
    ) => Promise<unknown>;
}

interface Pressed {
    prepared: PreparedTransaction;
    sign: Props["onSign"];
    step: "passcode" | "warnings";
}

/** The button, the second confirmation if one is due, and the passcode. */
export function ConfirmTransaction({
    prepared,
    wallet,
    label = "Confirm",
    onSign,
}: Props): ReactNode {
    // Fees and prices go on changing underneath. What gets signed is what was there at the press.
    const [pressed, setPressed] = useState<Pressed>();
    const severe =
        (pressed?.prepared ?? prepared)?.warnings.filter(
            (warning) => warning.severe,
        ) ?? [];
    const close = (): void => setPressed(undefined);

    async function sign(passcode: string): Promise<void> {
        await pressed?.sign(pressed.prepared, {
            passcode,
            despiteWarnings: severe.length > 0,
        });
        haptics.succeeded();
    }

    return (
        <>
            <Button
                disabled={!prepared || isCutOff(wallet)}
                label={label}
                onPress={() =>
                    prepared &&
                    setPressed({
                        prepared,
                        sign: onSign,
                        step: severe.length > 0 ? "warnings" : "passcode",
                    })
                }
            />
            <Sheet
                footer={
                    <>
                        <Button label="Go back" onPress={close} />
                        <Button
                            kind="danger"
                            label="Go on anyway"
                            onPress={() =>
                                setPressed(
                                    pressed && { ...pressed, step: "passcode" },
                                )
                            }
                        />
                    </>
                }
                onClose={close}
                title="This cannot be undone"
                visible={pressed?.step === "warnings"}
            >
                <Warnings warnings={severe} />
            </Sheet>
            <PasscodePrompt
                message={pressed && reviewSentence(pressed.prepared, wallet)}
                onClose={close}
                onSubmit={sign}
                visible={pressed?.step === "passcode"}
            />
        </>
    );
}
