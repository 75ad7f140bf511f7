import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";
import {
    type ChatPaymentsView,
    selectWallet,
    type WalletsView,
    type WalletView,
} from "@ecmw/store/wallet";

/** The selected account, which stays up to date for as long as the calling screen is in front. */
export function useWallet(): ChatPaymentsView & WalletsView & WalletView {
    const { wallets } = useAccount();
    useFocusEffect(useCallback(() => wallets.watch(), [wallets]));
    return useAppSelector(selectWallet);
}
