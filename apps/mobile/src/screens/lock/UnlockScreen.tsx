import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector, useClient } from "@ecmw/store";
import { unlockWithBiometric } from "@ecmw/store/session";

import type { EntryProps } from "../../navigation/entryTypes";

import {
    Button,
    Logo,
    Notice,
    PasscodeEntry,
    Screen,
    Text,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { useForeground } from "../../lib/useForeground";
import { useLockout } from "../../lib/useLockout";
import { space } from "../../theme";

export function UnlockScreen({ navigation }: EntryProps<"Start">): ReactNode {
    const dispatch = useAppDispatch();
    const client = useClient();
    const { biometric, lockedByHand } = useAppSelector(
        (state) => state.session,
    );
    const offersBiometric = useLockout() === 0 && biometric;
    const scan = useAsyncCallback(() => dispatch(unlockWithBiometric()));
    const foreground = useForeground();

    const prompt = useEffectEvent(() => {
        // After "Lock app", an automatic face scan would unlock the app again at once.
        if (offersBiometric && !lockedByHand) scan.run();
    });
    useEffect(() => {
        if (foreground) prompt();
    }, [foreground]);

    return (
        <Screen grid>
            <View style={styles.form}>
                <View style={styles.heading}>
                    <Logo size={56} />
                    <Text centered role="heading" variant="title">
                        Unlock
                    </Text>
                </View>
                <PasscodeEntry
                    onSubmit={(passcode) => client.unlock(passcode)}
                />
                <Notice message={scan.error} tone="warning" />
                {offersBiometric && (
                    <Button
                        busy={scan.busy}
                        icon="finger-print"
                        kind="secondary"
                        label="Use biometrics"
                        onPress={scan.run}
                    />
                )}
            </View>
            <Button
                kind="quiet"
                label="Forgot passcode?"
                onPress={() => navigation.navigate("ForgotPasscode")}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    form: { flexGrow: 1, gap: space.md, justifyContent: "center" },
    heading: { alignItems: "center", gap: space.lg, marginBottom: space.lg },
});
