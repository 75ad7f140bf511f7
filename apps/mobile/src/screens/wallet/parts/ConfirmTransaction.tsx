import { type ReactNode, useEffect, useState } from "react";

import {
    type Consent,
    type PreparedTransaction,
    WalletError,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { Button, Notice, PasscodePrompt, Sheet } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { isChainUnreachable } from "./ConnectivityNotice";
import { reviewSentence } from "./reviewSentence";
import { Warnings } from "./TransactionReview";

interface Props {
    /** The button is disabled while this is undefined. */
    prepared: PreparedTransaction | null | undefined;
    wallet: WalletOverview;
    label?: string | undefined;
    onSign: (
        prepared: PreparedTransaction,
        consent: Consent,
    ) => Promise<unknown>;
}

interface FrozenReview {
    prepared: PreparedTransaction;
    sign: Props["onSign"];
    step: "passcode" | "warnings";
}

/** A review that was signed in vain, and why. */
interface Setback {
    prepared: PreparedTransaction;
    message: string;
}

/** The button, the second confirmation if one is due, and the passcode. */
export function ConfirmTransaction({
    prepared,
    wallet,
    label = "Confirm",
    onSign,
}: Props): ReactNode {
    // Fees and prices keep updating, so the transaction is frozen at the press, and that is what gets signed.
    const [frozen, setFrozen] = useState<FrozenReview>();
    const severe =
        (frozen?.prepared ?? prepared)?.warnings.filter(
            (warning) => warning.severe,
        ) ?? [];
    const close = (): void => setFrozen(undefined);

    const [setback, setSetback] = useState<Setback>();
    // The message goes with the review that it is about, such as when the form is changed.
    const hasReview = !!prepared;
    useEffect(
        () => (hasReview ? () => setSetback(undefined) : undefined),
        [hasReview],
    );

    async function sign(passcode: string): Promise<void> {
        if (!frozen) return;
        try {
            await frozen.sign(frozen.prepared, {
                passcode,
                despiteWarnings: severe.length > 0,
            });
            haptics.succeeded();
        } catch (error) {
            if (!(error instanceof WalletError && error.needsNewReview))
                throw error;
            // Returning closes the prompt, so the person sees the new review before signing again.
            setSetback({ prepared: frozen.prepared, message: error.message });
            haptics.refused();
        }
    }

    function start(): void {
        if (!prepared) return;
        setSetback(undefined);
        setFrozen({
            prepared,
            sign: onSign,
            step: severe.length > 0 ? "warnings" : "passcode",
        });
    }

    return (
        <>
            <Notice message={setback?.message} tone="error" />
            <Button
                disabled={
                    !prepared ||
                    prepared === setback?.prepared ||
                    isChainUnreachable(wallet)
                }
                label={label}
                onPress={start}
            />
            <Sheet
                footer={
                    <>
                        <Button label="Go back" onPress={close} />
                        <Button
                            kind="danger"
                            label="Go on anyway"
                            onPress={() =>
                                setFrozen(
                                    frozen && { ...frozen, step: "passcode" },
                                )
                            }
                        />
                    </>
                }
                onClose={close}
                title="This cannot be undone"
                visible={frozen?.step === "warnings"}
            >
                <Warnings warnings={severe} />
            </Sheet>
            <PasscodePrompt
                message={frozen && reviewSentence(frozen.prepared, wallet)}
                onClose={close}
                onSubmit={sign}
                visible={frozen?.step === "passcode"}
            />
        </>
    );
}
