import type { ReactNode } from "react";

import type { WalletView } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { EmptyState, Screen } from "../../../components";
import { usePolledQuery } from "../hooks/usePolledQuery";
import { ConnectivityNotice } from "./ConnectivityNotice";

interface Props {
    title: string;
    wallet: WalletView;
    footer: ReactNode;
    children: ReactNode;
}

/** The screen around Buy and Sell, which says so if this server takes no cards. */
export function OrderFrame({
    title,
    wallet,
    footer,
    children,
}: Props): ReactNode {
    const account = useAccount();
    const isClosed =
        usePolledQuery([], () => account.wallet.orders.isAvailable()).value ===
        false;
    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            footer={!isClosed && footer}
            title={title}
        >
            {isClosed ? (
                <EmptyState
                    icon="card-outline"
                    message={`${title} is unavailable, because this server takes no cards. You can still send, receive and swap.`}
                />
            ) : (
                children
            )}
        </Screen>
    );
}
