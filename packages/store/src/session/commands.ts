import { clientCommand } from "../shared/command.ts";
import { preferencesSlice } from "./preferences.ts";
import { sessionSlice } from "./slice.ts";

export const unlockWithBiometric = clientCommand(({ client, dispatch }) =>
    // The vault turns biometric unlock off when the phone's fingerprints have changed.
    client.unlockWithBiometrics().finally(() => dispatch(refreshBiometric())),
);

export const lock = clientCommand(
    ({ client, dispatch }, cause: "by hand" | "idle") => {
        dispatch(
            sessionSlice.actions.changed({ lockedByHand: cause === "by hand" }),
        );
        return client.lock();
    },
);

export const enableBiometric = clientCommand(
    ({ client, dispatch }, passcode: string) =>
        client.vault
            .enableBiometricUnlock(passcode)
            .finally(() => dispatch(refreshBiometric())),
);

export const disableBiometric = clientCommand(({ client, dispatch }) =>
    client.vault
        .disableBiometricUnlock()
        .finally(() => dispatch(refreshBiometric())),
);

/** The app starts again, locked, on the new server. */
export const changeServer = preferencesSlice.actions.serverChosen;

const refreshBiometric = clientCommand(({ client, dispatch }) => {
    dispatch(
        sessionSlice.actions.changed({
            biometric: client.vault.hasBiometricUnlock,
        }),
    );
});
