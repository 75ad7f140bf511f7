import { clientCommand, command } from "../shared/command.ts";

// The PairingHost can send the seed, so screens get these three commands and never the object.

export const startPairing = command(
    ({ account }) => void account.devices.startPairing(),
);

export const approvePairing = command(
    async ({ account }, passcode: string) =>
        await account.devices.pairing?.approve(passcode),
);

/** An approved pairing goes on in the background, so that the history still arrives. */
export const leavePairing = clientCommand(({ client }) =>
    client.account?.devices.pairing?.cancel(),
);
