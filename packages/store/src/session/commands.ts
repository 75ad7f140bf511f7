import type { SetUpOptions } from "@ecmw/client";

import { clientCommand } from "../command.ts";
import { preferences } from "./preferences.ts";
import { session } from "./slice.ts";

export const drawPhrase = clientCommand(({ client }) =>
    client.generatePhrase(),
);

/** Whether the phrase is the one that this device already holds. Null when that cannot be told. */
export const holdsPhrase = clientCommand(({ client }, phrase: string) =>
    client.holdsPhrase(phrase),
);

export const setUpIdentity = clientCommand(
    ({ client }, options: SetUpOptions) => client.setUp(options),
);

export const unlock = clientCommand(({ client }, passcode: string) =>
    client.unlock(passcode),
);

export const unlockWithBiometric = clientCommand(({ client, dispatch }) =>
    // The vault turns it off when the phone's fingerprints have changed.
    client.unlockWithBiometrics().finally(() => dispatch(readBiometric())),
);

export const lock = clientCommand(
    ({ client, dispatch }, cause: "by hand" | "idle") => {
        dispatch(
            session.actions.changed({ lockedByHand: cause === "by hand" }),
        );
        return client.lock();
    },
);

export const rejoin = clientCommand(({ client }, passcode: string) =>
    client.rejoin(passcode),
);

export const eraseDevice = clientCommand(({ client }) => client.erase());

export const exportPhrase = clientCommand(({ client }, passcode: string) =>
    client.vault.revealPhrase(passcode),
);

export const checkPasscode = clientCommand(({ client }, passcode: string) =>
    client.vault.withSeed(passcode, () => undefined),
);

export const changePasscode = clientCommand(
    ({ client }, current: string, next: string) =>
        client.vault.changePasscode(current, next),
);

export const enableBiometric = clientCommand(
    ({ client, dispatch }, passcode: string) =>
        client.vault
            .enableBiometricUnlock(passcode)
            .finally(() => dispatch(readBiometric())),
);

export const disableBiometric = clientCommand(({ client, dispatch }) =>
    client.vault
        .disableBiometricUnlock()
        .finally(() => dispatch(readBiometric())),
);

export const networkChanged = clientCommand(({ client }, isOnline: boolean) =>
    client.networkChanged(isOnline),
);

/** The app starts again, locked, on the new server. */
export const changeServer = preferences.actions.serverChosen;

const readBiometric = clientCommand(({ client, dispatch }) => {
    dispatch(
        session.actions.changed({ biometric: client.vault.hasBiometricUnlock }),
    );
});
