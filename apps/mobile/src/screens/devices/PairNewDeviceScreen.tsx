import { type ReactNode, useLayoutEffect, useState } from "react";

import { systemClock, useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    approvePairing,
    type HostState,
    leavePairing,
    startPairing,
} from "@ecmw/store/devices";

import type { ScreenProps } from "../../navigation/types";

import {
    Button,
    CopyableValue,
    EmptyState,
    ErrorState,
    LoadingState,
    Notice,
    PasscodePrompt,
    QrCode,
    Screen,
    Text,
} from "../../components";
import { formatCountdown, useCountdown } from "../../lib/useCountdown";
import { useScreenshotGuard } from "../../lib/useScreenshotGuard";
import { StepHeading } from "../onboarding/StepHeading";
import { HistoryProgress } from "./HistoryProgress";
import { PairingDigits } from "./PairingDigits";

export function PairNewDeviceScreen({
    navigation,
}: ScreenProps<"PairNewDevice">): ReactNode {
    const dispatch = useAppDispatch();
    const pairing = useAppSelector((state) => state.devices.pairing);
    // Runs before the first paint, which would otherwise show the result of the previous pairing.
    useLayoutEffect(() => {
        dispatch(startPairing());
        return () => dispatch(leavePairing());
    }, [dispatch]);

    const leave = (): void => navigation.goBack();
    const footers: Partial<Record<HostState["step"], ReactNode>> = {
        compare: <ApprovalButtons onReject={leave} />,
        done: <Button label="Done" onPress={leave} />,
        failed: (
            <Button
                label="Make a new code"
                onPress={() => dispatch(startPairing())}
            />
        ),
    };
    return (
        <Screen footer={footers[pairing.step]} title="Pair new device">
            <PairingStepContent pairing={pairing} />
        </Screen>
    );
}

function PairingStepContent({ pairing }: { pairing: HostState }): ReactNode {
    switch (pairing.step) {
        case "opening":
            return <LoadingState label="Making a code" />;
        case "code":
            return <PairingCodePanel {...pairing} />;
        case "compare":
            return (
                <>
                    <StepHeading title="Compare the digits">
                        {`“${pairing.deviceName}” wants to join your account. Approve only if it shows these same six digits.`}
                    </StepHeading>
                    <PairingDigits digits={pairing.digits} />
                    <Notice
                        message="Approving hands over your messages and your funds. Reject if the device is not yours and in front of you."
                        tone="warning"
                    />
                </>
            );
        case "approved":
            return (
                <LoadingState
                    label={`Now set a passcode on “${pairing.deviceName}”. Keep this app open.`}
                />
            );
        case "history":
            return <HistoryProgress copy={pairing.copy} />;
        case "done":
            return (
                <EmptyState
                    color="success"
                    icon="checkmark"
                    message={`“${pairing.deviceName}” has your account and your chats, and stays in step from now on.`}
                    title="Device paired"
                />
            );
        case "failed":
            return (
                <>
                    <ErrorState
                        message={pairing.reason}
                        title="Pairing stopped"
                    />
                    {pairing.approved && (
                        <Notice
                            message="You had approved it, so the new device may hold your account. Check Paired devices. Any copy of your chats that still waits shows above the Chats list."
                            tone="warning"
                        />
                    )}
                </>
            );
    }
}

function PairingCodePanel({
    code,
    expiresAt,
}: Extract<HostState, { step: "code" }>): ReactNode {
    useScreenshotGuard();
    const seconds = useCountdown(expiresAt, systemClock.monotonic());
    return (
        <>
            <Text centered color="muted">
                On the new device, choose “Pair with another device” and scan
                this.
            </Text>
            <QrCode label="QR code for pairing" value={code} />
            <Text centered color="pending" role="timer" variant="mono">
                {`Works once · expires in ${formatCountdown(seconds)}`}
            </Text>
            <CopyableValue
                label="Pairing code"
                testID="pairing-code"
                value={code}
            />
            <Notice
                message="Never send this code to anyone. Whoever asks for it is after your funds."
                tone="warning"
            />
        </>
    );
}

function ApprovalButtons({ onReject }: { onReject: () => void }): ReactNode {
    const dispatch = useAppDispatch();
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    return (
        <>
            <Button label="Approve" onPress={() => setIsPromptOpen(true)} />
            <Button kind="secondary" label="Reject" onPress={onReject} />
            <PasscodePrompt
                message="Your recovery phrase and history go to the new device, encrypted end to end."
                onClose={() => setIsPromptOpen(false)}
                onSubmit={(passcode) => dispatch(approvePairing(passcode))}
                visible={isPromptOpen}
            />
        </>
    );
}
