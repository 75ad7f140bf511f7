import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type {
    ChatPaymentsView,
    SavedAddress,
    WalletOverview,
    WalletServerView,
    WalletsView,
    WalletView,
} from "@ecmw/client/wallet";

import { LockedError } from "@ecmw/client";

type WalletSliceState = ChatPaymentsView &
    WalletsView &
    WalletView & {
        savedAddresses: SavedAddress[];
        server: WalletServerView;
        /** Every account's, by address, for screens that do not use the selected one. */
        views: Record<string, WalletOverview>;
    };

export const walletSlice = createSlice({
    name: "wallet",
    initialState: null as null | WalletSliceState,
    reducers: {
        changed: (_, { payload }: PayloadAction<WalletSliceState>) => payload,
    },
});

/** For screens of the unlocked app. There is no blank wallet, since its address could be changed and paid. */
export function selectWallet({
    wallet,
}: {
    wallet: null | WalletSliceState;
}): WalletSliceState {
    if (!wallet) throw new LockedError();
    return wallet;
}
