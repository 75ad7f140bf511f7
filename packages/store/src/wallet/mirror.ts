import type { Mirror } from "../shared/command.ts";

import { walletSlice } from "./slice.ts";

export const mirrorWallet: Mirror = ({ chatPayments, wallet }, dispatch) => {
    const publish = (): void =>
        void dispatch(
            walletSlice.actions.changed({
                ...wallet.view,
                ...chatPayments.view,
            }),
        );
    wallet.on("change", publish);
    publish();
    return () => void wallet.off("change", publish);
};
