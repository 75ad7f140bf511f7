import type { ReactNode } from "react";

import type { WalletOverview, WalletsView } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { EmptyState, Screen } from "../../../components";
import { accountNameOf } from "../accounts/describeAccount";
import { usePolledQuery } from "../hooks/usePolledQuery";
import { ConnectivityNotice } from "./ConnectivityNotice";

interface Props {
    title: string;
    wallet: WalletsView & WalletOverview;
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
            subtitle={accountNameOf(wallet)}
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
