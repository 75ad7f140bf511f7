import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SyncProblem } from "@ecmw/client/core/sync";
import type { Device, HistoryImport, Newcomer } from "@ecmw/client/devices";

import { type HostState, PairingGuest } from "@ecmw/client/devices";

import type { RootState } from "../reducer.ts";

import { clientCommand, command, type Connect } from "../command.ts";

export { type Device, MAX_DEVICES } from "@ecmw/client/devices";
export type {
    HostState,
    PairingGuest,
    TransferProgress,
} from "@ecmw/client/devices";

const COPY_MINUTES = 30;

interface DevicesState {
    historyImport: HistoryImport | null;
    list: Device[];
    newcomers: Newcomer[];
    /** The latest pairing that this device started. */
    pairing: HostState;
    syncProblem: null | SyncProblem;
}

const initialState: DevicesState = {
    historyImport: null,
    list: [],
    newcomers: [],
    pairing: { step: "opening" },
    syncProblem: null,
};

const slice = createSlice({
    name: "devices",
    initialState,
    reducers: {
        shown: (_, { payload }: PayloadAction<DevicesState>) => payload,
    },
});

export const reducers = { devices: slice.reducer };

export const connect: Connect = ({ devices, sync }, dispatch) => {
    function show(): void {
        dispatch(
            slice.actions.shown({
                historyImport: devices.historyImport,
                list: devices.list,
                newcomers: devices.newcomers,
                pairing: devices.pairing?.state ?? initialState.pairing,
                syncProblem: sync.problem,
            }),
        );
    }
    devices.on("change", show);
    show();
    return () => void devices.off("change", show);
};

/** A lock would end the copy of a history for good, so it waits longer during one. */
export function selectAutoLockMinutes({
    devices,
    settings,
}: RootState): number {
    const isCopying =
        devices.pairing.step === "history" ||
        devices.historyImport?.step === "copying";
    return Math.max(settings.autoLockMinutes, isCopying ? COPY_MINUTES : 0);
}

export const startPairing = command(
    ({ account }) => void account.devices.startPairing(),
);

export const approvePairing = command(
    async ({ account }, passcode: string) =>
        await account.devices.pairing?.approve(passcode),
);

/** An approved pairing goes on in the background, so that the history still arrives. */
export const leavePairing = clientCommand(({ client }) => {
    const pairing = client.account?.devices.pairing;
    if (!pairing?.isApproved) pairing?.cancel();
});

/** The new device's side. The screen keeps it, since no slice holds anything before there is an account. */
export const answerPairingCode = clientCommand(({ client }, code: string) =>
    client.pair(code),
);

export const removeDevice = command(({ account }, deviceId: string) =>
    account.enrolment.remove(deviceId),
);

export const acknowledgeDevices = command(({ account }, deviceIds: string[]) =>
    account.devices.acknowledge(deviceIds),
);
