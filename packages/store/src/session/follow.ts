import type { Client } from "@ecmw/client";

import type { AppDispatch, Connect } from "../command.ts";

import { session } from "./slice.ts";

const { changed } = session.actions;

const connectOnline: Connect = ({ socket }, dispatch) => {
    const show = (): void => void dispatch(changed({ online: socket.isReady }));
    socket.on("ready", show).on("close", show);
    show();
    return () => void socket.off("ready", show).off("close", show);
};

/** Mirrors the client's status, and runs every domain's `connect` for as long as an account is unlocked. */
export function followClient(
    client: Client,
    dispatch: AppDispatch,
    domains: Connect[],
): void {
    const { lockout } = client.vault;
    let stops: (() => void)[] = [];

    function showLockout(): void {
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

    function showStatus(): void {
        const { account, config, status, vault } = client;
        // The status goes first: it blanks the screens, whatever a domain then does.
        dispatch(
            changed({
                biometric: vault.hasBiometricUnlock,
                online: false,
                serverUrl: config.serverUrl,
                status,
            }),
        );
        for (const stop of stops.splice(0)) stop();
        if (account)
            stops = [connectOnline, ...domains].map((connect) =>
                connect(account, dispatch),
            );
    }

    lockout.on("change", showLockout);
    client.on("status", showStatus);
    showLockout();
    showStatus();
}
