import { type ReactNode, useState } from "react";

import type {
    Consent,
    PreparedTransaction,
    WalletView,
} from "@ecmw/store/wallet";

import { Button, PasscodePrompt, Sheet } from "../../../components";
import { haptics } from "../../../lib/haptics";
import { isChainUnreachable } from "./ConnectivityNotice";
import { reviewSentence } from "./reviewRows";
import { Warnings } from "./TransactionReview";

interface Props {
    /** The button is disabled while this is undefined. */
    prepared: PreparedTransaction | null | undefined;
    wallet: WalletView;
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

    async function sign(passcode: string): Promise<void> {
        await frozen?.sign(frozen.prepared, {
            passcode,
            despiteWarnings: severe.length > 0,
        });
        haptics.succeeded();
    }

    return (
        <>
            <Button
                disabled={!prepared || isChainUnreachable(wallet)}
                label={label}
                onPress={() =>
                    prepared &&
                    setFrozen({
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
