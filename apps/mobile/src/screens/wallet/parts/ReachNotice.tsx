import type { ReactNode } from "react";

import type { WalletView } from "@ecmw/store/wallet";

import { Notice } from "../../../components";

interface Props {
    wallet: WalletView;
}

export function isCutOff({ reach }: WalletView): boolean {
    return reach === "offline" || reach === "wrong-network";
}

export function ReachNotice({ wallet: { network, reach } }: Props): ReactNode {
    if (reach === "wrong-network") {
        return (
            <Notice
                message={`The server is not on ${network.name}, so nothing can be sent. Check the server's address in Settings.`}
                tone="error"
            />
        );
    }
    return (
        reach === "offline" && (
            <Notice message="You're offline." tone="offline" />
        )
    );
}
