import type { ReactNode } from "react";

import { describeOutage, useAppSelector } from "@ecmw/store";
import { selectWallet, type WalletOverview } from "@ecmw/store/wallet";

import { Notice } from "../../../components";
import { useHasNetwork } from "../../../lib/network";

interface Props {
    wallet: WalletOverview;
}

export function isChainUnreachable({ connectivity }: WalletOverview): boolean {
    return connectivity !== "connecting" && connectivity !== "online";
}

export function ConnectivityNotice({ wallet }: Props): ReactNode {
    const hasNetwork = useHasNetwork();
    const { isAwaitingSync, isSeparate } = useAppSelector(
        (state) => selectWallet(state).server,
    );
    const { connectivity, network } = wallet;
    const server = isSeparate ? "The wallet server" : "The server";
    function describe(): string {
        if (connectivity === "wrong-network")
            return `${server} is not on ${network.name}, so nothing can be sent. Check the server's address in Settings.`;
        if (connectivity === "node-down")
            return `${server} cannot reach the Ethereum network. Chats still work.`;
        if (connectivity === "too-old" || !hasNetwork)
            return describeOutage(hasNetwork, connectivity === "too-old");
        return isAwaitingSync
            ? "The wallet waits for this device's first sync, to learn which wallet server you use. You can also choose one in Settings."
            : `${server} can't be reached.`;
    }
    return (
        isChainUnreachable(wallet) && (
            <Notice
                message={describe()}
                tone={connectivity === "wrong-network" ? "error" : "offline"}
            />
        )
    );
}
