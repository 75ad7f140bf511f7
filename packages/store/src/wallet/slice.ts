import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { WalletView } from "@ecmw/client/wallet";

import { LockedError } from "@ecmw/client";

import type { Connect } from "../command.ts";

const slice = createSlice({
    name: "wallet",
    initialState: null as null | WalletView,
    reducers: { shown: (_, { payload }: PayloadAction<WalletView>) => payload },
});

export const reducers = { wallet: slice.reducer };

export const connect: Connect = ({ wallet }, dispatch) => {
    const show = (): void => void dispatch(slice.actions.shown(wallet.view));
    wallet.on("change", show);
    show();
    return () => void wallet.off("change", show);
};

/** For screens of the unlocked app. There is no blank wallet, since its address could be shown and paid. */
export function selectWallet({
    wallet,
}: {
    wallet: null | WalletView;
}): WalletView {
    if (!wallet) throw new LockedError();
    return wallet;
}
