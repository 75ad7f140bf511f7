import type { ReactNode } from "react";

import { useClient } from "@ecmw/store";

import { Screen } from "../../components";
import { FinalButton } from "./FinalButton";
import { FundsWarning } from "./FundsWarning";
import { Points } from "./Points";

const GOES = [
    "Your keys and recovery phrase on this device.",
    "Its messages, unsent ones included. The phrase does not bring direct chats back; only a paired device does.",
];

const STAYS = [
    "Your account and funds. The phrase brings back your wallet, contacts and communities.",
    "Your other devices. This one shows under Paired devices until you remove it there.",
];

export function EraseDeviceScreen(): ReactNode {
    const client = useClient();
    async function erase(passcode: string): Promise<void> {
        await client.vault.verifyPasscode(passcode);
        await client.erase();
    }
    return (
        <Screen
            footer={
                <FinalButton
                    label="Erase this device"
                    message="Entering your passcode erases everything that the app keeps here."
                    onSubmit={erase}
                />
            }
            title="Erase this device"
        >
            <FundsWarning />
            <Points kind="loss" points={GOES} title="What is erased" />
            <Points kind="plain" points={STAYS} title="What stays" />
        </Screen>
    );
}
