import { type ReactNode, useState } from "react";

import {
    MINUTE,
    useAccount,
    useAppDispatch,
    useAppSelector,
} from "@ecmw/store";
import { disableBiometric, enableBiometric } from "@ecmw/store/session";

import {
    ChoiceSheet,
    Notice,
    PasscodePrompt,
    Row,
    SwitchRow,
} from "../../components";
import { system } from "../../lib/background/system";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useBiometricSupport } from "../../lib/useBiometricSupport";

function describeDelay(minutes: number): string {
    return minutes === 1 ? "1 minute" : `${minutes} minutes`;
}

const DELAYS = [1, 5, 15, 60].map((value) => ({
    title: describeDelay(value),
    subtitle:
        value * MINUTE <= system.shortestSleepMs
            ? "Or 20 seconds after you leave the app"
            : undefined,
    value,
}));

export function AutoLockRow(): ReactNode {
    const { settings } = useAccount();
    const minutes = useAppSelector((state) => state.settings.autoLockMinutes);
    const [choosing, setChoosing] = useState(false);
    const save = useAsyncCallback((autoLockMinutes: number) =>
        settings.update({ autoLockMinutes }),
    );
    return (
        <>
            <Row
                icon="timer-outline"
                onPress={() => setChoosing(true)}
                title="Auto-lock"
                value={describeDelay(minutes)}
            />
            <Notice message={save.error} tone="error" />
            <ChoiceSheet
                choices={DELAYS}
                onClose={() => setChoosing(false)}
                onSelect={save.run}
                selected={minutes}
                title="Lock when unused for"
                visible={choosing}
            />
        </>
    );
}

export function BiometricRow(): ReactNode {
    const dispatch = useAppDispatch();
    const enabled = useAppSelector((state) => state.session.biometric);
    const supported = useBiometricSupport();
    const [isPromptOpen, setIsPromptOpen] = useState(false);
    const disable = useAsyncCallback(() => dispatch(disableBiometric()));
    if (!supported && !enabled) return null;
    return (
        <>
            <SwitchRow
                icon="finger-print"
                onChange={(on) => (on ? setIsPromptOpen(true) : disable.run())}
                subtitle="Payments still ask for the passcode"
                title="Biometric unlock"
                value={enabled}
            />
            <Notice message={disable.error} tone="error" />
            <PasscodePrompt
                message="Any fingerprint or face that this phone knows will open your chats."
                onClose={() => setIsPromptOpen(false)}
                onSubmit={(passcode) => dispatch(enableBiometric(passcode))}
                visible={isPromptOpen}
            />
        </>
    );
}
