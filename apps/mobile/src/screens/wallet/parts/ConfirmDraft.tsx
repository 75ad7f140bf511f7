import { type ReactNode, useState } from "react";

import type { Consent, Draft, WalletView } from "@ecmw/store/wallet";

import { Button, PasscodePrompt, Sheet } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { Warnings } from "./DraftReview";
import { draftSentence } from "./draftRows";
import { isCutOff } from "./ReachNotice";

interface Props {
    /** Without one the button is disabled. */
    draft: Draft | null | undefined;
    wallet: WalletView;
    label?: string | undefined;
    onSign: (draft: Draft, consent: Consent) => Promise<unknown>;
}

interface Pressed {
    draft: Draft;
    sign: Props["onSign"];
    step: "passcode" | "warnings";
}

/** The button, the second confirmation if one is due, and the passcode. */
export function ConfirmDraft({
    draft,
    wallet,
    label = "Confirm",
    onSign,
}: Props): ReactNode {
    // Fees and prices go on changing underneath. What gets signed is what was there at the press.
    const [pressed, setPressed] = useState<Pressed>();
    const grave =
        (pressed?.draft ?? draft)?.warnings.filter(
            (warning) => warning.grave,
        ) ?? [];
    const close = (): void => setPressed(undefined);

    async function sign(passcode: string): Promise<void> {
        await pressed?.sign(pressed.draft, {
            passcode,
            despiteWarnings: grave.length > 0,
        });
        haptics.succeeded();
    }

    return (
        <>
            <Button
                disabled={!draft || isCutOff(wallet)}
                label={label}
                onPress={() =>
                    draft &&
                    setPressed({
                        draft,
                        sign: onSign,
                        step: grave.length > 0 ? "warnings" : "passcode",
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
                <Warnings warnings={grave} />
            </Sheet>
            <PasscodePrompt
                message={pressed && draftSentence(pressed.draft, wallet)}
                onClose={close}
                onSubmit={sign}
                visible={pressed?.step === "passcode"}
            />
        </>
    );
}
