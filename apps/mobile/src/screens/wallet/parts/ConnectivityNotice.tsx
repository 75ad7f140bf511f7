import type { ReactNode } from "react";

import type { WalletOverview } from "@ecmw/store/wallet";

import { Notice } from "../../../components";
import { useOutageReason } from "../../../lib/network";

interface Props {
    wallet: WalletOverview;
}

export function isChainUnreachable({ connectivity }: WalletOverview): boolean {
    return connectivity !== "connecting" && connectivity !== "online";
}

export function ConnectivityNotice({
    wallet: { network, connectivity },
}: Props): ReactNode {
    const outage = useOutageReason();
    if (connectivity === "wrong-network") {
        return (
            <Notice
                message={`The server is not on ${network.name}, so nothing can be sent. Check the server's address in Settings.`}
                tone="error"
            />
        );
    }
    if (connectivity === "node-down") {
        return (
            <Notice
                message="The server cannot reach the Ethereum network. Chats still work."
                tone="offline"
            />
        );
    }
    return (
        connectivity === "offline" && <Notice message={outage} tone="offline" />
    );
}
