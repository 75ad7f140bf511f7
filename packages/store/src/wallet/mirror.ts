import type { Mirror } from "../shared/command.ts";

import { walletSlice } from "./slice.ts";

export const mirrorWallet: Mirror = ({ chatPayments, wallets }, dispatch) => {
    const publish = (): void =>
        void dispatch(
            walletSlice.actions.changed({
                ...wallets.selected.view,
                ...wallets.view,
                ...chatPayments.view,
            }),
        );
    wallets.on("change", publish);
    publish();
    return () => void wallets.off("change", publish);
};
