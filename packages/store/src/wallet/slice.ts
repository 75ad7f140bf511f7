import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type {
    ChatPaymentsView,
    WalletsView,
    WalletView,
} from "@ecmw/client/wallet";

import { LockedError } from "@ecmw/client";

type WalletSliceState = ChatPaymentsView & WalletsView & WalletView;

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
