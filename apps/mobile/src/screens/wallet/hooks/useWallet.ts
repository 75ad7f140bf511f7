import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type ChatPaymentsView,
    selectWallet,
    type WalletsView,
    type WalletView,
} from "@ecmw/store/wallet";

/** Keeps the wallet up to date for as long as the calling screen is in front. */
export function useWalletWatch(isEnabled: boolean): void {
    const { wallets } = useAccount();
    useFocusEffect(
        useCallback(
            () => (isEnabled ? wallets.watch() : undefined),
            [wallets, isEnabled],
        ),
    );
}

export function useWallet(): ChatPaymentsView & WalletsView & WalletView {
    useWalletWatch(true);
    return useAppSelector(selectWallet);
}
