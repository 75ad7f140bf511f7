import type { Mirror } from "../shared/command.ts";

import { walletSlice } from "./slice.ts";

export const mirrorWallet: Mirror = (
    { addressBook, chatPayments, wallets, walletServer },
    dispatch,
) => {
    const publish = (): void =>
        void dispatch(
            walletSlice.actions.changed({
                ...wallets.selected.view,
                ...wallets.view,
                ...chatPayments.view,
                savedAddresses: addressBook.all,
                server: walletServer.view,
                views: Object.fromEntries(
                    wallets.all.map(({ address, overview }) => [
                        address,
                        overview,
                    ]),
                ),
            }),
        );
    wallets.on("change", publish);
    walletServer.on("change", publish);
    publish();
    return () => {
        wallets.off("change", publish);
        walletServer.off("change", publish);
    };
};
