import type { Client } from "@ecmw/client";

import type { AppDispatch, Mirror } from "../shared/command.ts";

import { sessionSlice } from "./slice.ts";

const { changed } = sessionSlice.actions;

const mirrorOnline: Mirror = ({ connectivity, socket }, dispatch) => {
    const publish = (): void =>
        void dispatch(
            changed({
                isTooOld: socket.isTooOld,
                online: connectivity.isReady,
            }),
        );
    connectivity.on("ready", publish).on("close", publish);
    publish();
    return () => void connectivity.off("ready", publish).off("close", publish);
};

/** Mirrors the client's status, and runs the other mirrors for as long as an account is unlocked. */
export function mirrorClient(
    client: Client,
    dispatch: AppDispatch,
    mirrors: Mirror[],
): void {
    const { lockout } = client.vault;
    let unsubscribes: (() => void)[] = [];

    function publishListening(): void {
        dispatch(changed({ isListening: client.isListening }));
    }

    function publishLockout(): void {
        const { remainingMs } = lockout;
        dispatch(
            changed({
                lockoutEndsAt:
                    remainingMs > 0
                        ? client.platform.clock.monotonic() + remainingMs
                        : undefined,
            }),
        );
    }

    function publishUnlocking(): void {
        const { hasBiometricUnlock, isRecoverable } = client.vault;
        dispatch(changed({ biometric: hasBiometricUnlock, isRecoverable }));
    }

    function publishStatus(): void {
        const { account, config, status, vault } = client;
        // The status goes first, so that a lock blanks the state even if an unsubscribe throws.
        dispatch(
            changed({
                biometric: vault.hasBiometricUnlock,
                deletion: client.deletion,
                isRecoverable: vault.isRecoverable,
                isTooOld: false,
                online: false,
                serverUrl: config.serverUrl,
                status,
                vault: vault.state,
            }),
        );
        for (const unsubscribe of unsubscribes.splice(0)) unsubscribe();
        if (account)
            unsubscribes = [mirrorOnline, ...mirrors].map((mirror) =>
                mirror(account, dispatch),
            );
    }

    lockout.on("change", publishLockout);
    client.vault.on("change", publishUnlocking);
    client.on("listening", publishListening);
    client.on("deletion", () =>
        dispatch(changed({ deletion: client.deletion })),
    );
    client.on("status", publishStatus);
    publishListening();
    publishLockout();
    publishStatus();
}
