import type { ReactNode } from "react";

import { useClient } from "@ecmw/store";

import { Screen } from "../../components";
import { BulletList } from "./BulletList";
import { FundsWarning } from "./FundsWarning";
import { IrreversibleButton } from "./IrreversibleButton";

const ERASED = [
    "Your keys and recovery phrase on this device.",
    "Its messages, unsent ones included. The phrase does not bring direct chats back; only a paired device does.",
];

const KEPT = [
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
                <IrreversibleButton
                    label="Erase this device"
                    message="Entering your passcode erases everything that the app keeps here."
                    onSubmit={erase}
                />
            }
            title="Erase this device"
        >
            <FundsWarning />
            <BulletList kind="loss" points={ERASED} title="What is erased" />
            <BulletList kind="plain" points={KEPT} title="What stays" />
        </Screen>
    );
}
