import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ChatPaymentsView, WalletView } from "@ecmw/client/wallet";

import { LockedError } from "@ecmw/client";

import type { Connect } from "../command.ts";

type WalletMirror = ChatPaymentsView & WalletView;

const slice = createSlice({
    name: "wallet",
    initialState: null as null | WalletMirror,
    reducers: {
        shown: (_, { payload }: PayloadAction<WalletMirror>) => payload,
    },
});

export const reducers = { wallet: slice.reducer };

export const connect: Connect = ({ chatPayments, wallet }, dispatch) => {
    const show = (): void =>
        void dispatch(
            slice.actions.shown({ ...wallet.view, ...chatPayments.view }),
        );
    wallet.on("change", show);
    show();
    return () => void wallet.off("change", show);
};

/** For screens of the unlocked app. There is no blank wallet, since its address could be shown and paid. */
export function selectWallet({
    wallet,
}: {
    wallet: null | WalletMirror;
}): WalletMirror {
    if (!wallet) throw new LockedError();
    return wallet;
}
