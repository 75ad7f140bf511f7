import type { ReactNode } from "react";

import {
    formatBriefly,
    type WalletOverview,
    type WalletsView,
} from "@ecmw/store/wallet";

import { Button, Notice } from "../../components";
import { bidiIsolate } from "../../lib/format";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useWallet } from "../wallet/hooks/useWallet";

const OPEN_ORDER =
    "A card order is still open. It goes on, but this device will no longer show how it ends.";

/** Null if no account is known to hold anything. */
function describeFunds({
    accounts,
    holdings,
}: WalletsView & WalletOverview): null | string {
    if (accounts.length > 1) {
        const names = accounts.flatMap(({ hasFunds, name }) =>
            hasFunds ? bidiIsolate(name) : [],
        );
        return names.length > 0
            ? `There are funds in ${names.join(", ")}.`
            : null;
    }
    const balances = holdings.flatMap(({ amount, asset }) =>
        amount && amount !== "0" ? formatBriefly(amount, asset) : [],
    );
    return balances.length > 0
        ? `Your wallet holds ${balances.join(", ")}.`
        : null;
}

/** It warns at a zero balance too: the app knows of neither other networks nor tokens that were never added. */
export function FundsWarning(): ReactNode {
    const navigation = useAppNavigation();
    const wallet = useWallet();
    const funds = describeFunds(wallet);
    const hasOpenOrder = wallet.accounts.some(
        (account) => account.hasOpenOrder,
    );
    return (
        <>
            <Notice
                message={
                    funds
                        ? `${funds} Without your recovery phrase, all of it is lost for good.`
                        : "Without your recovery phrase, any funds in your wallet, now or later, are lost for good."
                }
                tone="warning"
            />
            {hasOpenOrder && <Notice message={OPEN_ORDER} tone="warning" />}
            <Button
                kind="secondary"
                label="Export recovery phrase"
                onPress={() => navigation.navigate("ExportPhrase")}
            />
        </>
    );
}
