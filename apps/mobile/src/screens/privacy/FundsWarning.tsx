import type { ReactNode } from "react";

import { formatBriefly } from "@ecmw/store/wallet";

import { Button, Notice } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useWallet } from "../wallet/hooks/useWallet";

const OPEN_ORDER =
    "A card order is still open. It goes on, but this device will no longer show how it ends.";

/** It warns at a zero balance too: the app knows of neither other networks nor tokens that were never added. */
export function FundsWarning(): ReactNode {
    const navigation = useAppNavigation();
    const { holdings, orders } = useWallet();
    const balances = holdings.flatMap(({ amount, asset }) =>
        amount && amount !== "0" ? formatBriefly(amount, asset) : [],
    );
    const hasOpenOrder = orders.some(
        ({ isForgotten, status }) =>
            !isForgotten && (status === "created" || status === "paid"),
    );
    return (
        <>
            <Notice
                message={
                    balances.length > 0
                        ? `Your wallet holds ${balances.join(", ")}. Without your recovery phrase, that is lost for good.`
                        : "Without your recovery phrase, any funds at your address, now or later, are lost for good."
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
