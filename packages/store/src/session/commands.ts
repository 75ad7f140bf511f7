import { clientCommand } from "../shared/command.ts";
import { preferencesSlice } from "./preferences.ts";
import { sessionSlice } from "./slice.ts";

export const unlockWithBiometric = clientCommand(({ client }) =>
    client.unlockWithBiometrics(),
);

export const lock = clientCommand(
    ({ client, dispatch }, cause: "by hand" | "idle") => {
        dispatch(
            sessionSlice.actions.changed({ lockedByHand: cause === "by hand" }),
        );
        return client.lock();
    },
);

export const enableBiometric = clientCommand(({ client }, passcode: string) =>
    client.vault.enableBiometricUnlock(passcode),
);

export const disableBiometric = clientCommand(({ client }) =>
    client.vault.disableBiometricUnlock(),
);

/** The app starts again, locked, on the new server. */
export const changeServer = preferencesSlice.actions.serverChosen;
