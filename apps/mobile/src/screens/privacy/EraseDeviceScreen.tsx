import { type ReactNode, useState } from "react";

import { useAppSelector, useClient } from "@ecmw/store";
import { StillListedError } from "@ecmw/store/devices";

import { Notice, Screen } from "../../components";
import { BulletList } from "./BulletList";
import { FundsWarning } from "./FundsWarning";
import { IrreversibleButton } from "./IrreversibleButton";

const ERASED = [
    "Your keys and recovery phrase on this device.",
    "Its messages, unsent ones included. The phrase does not bring direct chats back; only a backup or another of your devices does.",
];

const KEPT = [
    "Your account and funds. The phrase brings back your wallet, contacts and communities.",
    "Your other devices, with their chats.",
];

const LEAVES =
    "This device is taken off your account's list, so nobody writes to it any more.";
const STAYS_LISTED =
    "The server cannot be reached, so this device stays on your account's list, and contacts go on writing to it. Remove it later under Paired devices.";

export function EraseDeviceScreen(): ReactNode {
    const client = useClient();
    const isOnline = useAppSelector(({ session }) => session.online);
    const [hasFailed, setHasFailed] = useState(false);
    const evenIfListed = hasFailed || !isOnline;
    const listing = evenIfListed ? STAYS_LISTED : LEAVES;
    async function erase(passcode: string): Promise<void> {
        try {
            await client.eraseDevice(passcode, { evenIfListed });
        } catch (error) {
            if (error instanceof StillListedError) setHasFailed(true);
            throw error;
        }
    }
    return (
        <Screen
            footer={
                <IrreversibleButton
                    label="Erase this device"
                    message={`${listing} Entering your passcode erases everything that the app keeps here.`}
                    onSubmit={erase}
                />
            }
            title="Erase this device"
        >
            <FundsWarning />
            <Notice
                message={listing}
                tone={evenIfListed ? "warning" : "info"}
            />
            <BulletList kind="loss" points={ERASED} title="What is erased" />
            <BulletList kind="plain" points={KEPT} title="What stays" />
        </Screen>
    );
}
