import type { ReactNode } from "react";

import type { WalletsView } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { Button, Notice, Text } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";

/** Calls the wallet empty only when no account is known to hold anything. */
export function EmptyAccountPrompt({
    accounts,
    isFindingAccounts,
}: WalletsView): ReactNode {
    const { wallets } = useAccount();
    const select = useAsyncCallback((address: string) =>
        wallets.select(address),
    );
    const funded = accounts.find(({ hasFunds }) => hasFunds);
    const whole = accounts.length > 1 ? "This account" : "Your wallet";
    return (
        <>
            <Text centered color="muted">
                {isFindingAccounts && !funded
                    ? "Looking for your other accounts…"
                    : `${whole} is empty. Receive or Buy to add funds.`}
            </Text>
            {funded && (
                <Button
                    kind="secondary"
                    label={`Open ${funded.name}, which has funds`}
                    onPress={() => select.run(funded.address)}
                />
            )}
            <Notice message={select.error} tone="error" />
        </>
    );
}
