import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@ecmw/store";
import {
    type ChatPaymentsView,
    selectWallet,
    type WalletView,
    watchWallet,
} from "@ecmw/store/wallet";

/** Keeps the wallet up to date for as long as the calling screen is in front. */
export function useWalletWatch(isWanted: boolean): void {
    const dispatch = useAppDispatch();
    useFocusEffect(
        useCallback(
            () => (isWanted ? dispatch(watchWallet()) : undefined),
            [dispatch, isWanted],
        ),
    );
}

export function useWallet(): ChatPaymentsView & WalletView {
    useWalletWatch(true);
    return useAppSelector(selectWallet);
}
