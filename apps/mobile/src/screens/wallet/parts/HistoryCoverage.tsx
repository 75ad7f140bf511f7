import type { ReactNode } from "react";

import { StyleSheet } from "react-native";

import type { WalletOverview } from "@ecmw/store/wallet";

import { useAccount } from "@ecmw/store";

import { Button, Text } from "../../../components";
import { space } from "../../../theme";
import { formatMoment } from "../wording";
import { isChainUnreachable } from "./ConnectivityNotice";

type Coverage = WalletOverview["history"];

const BLIND_SPOTS: Record<Coverage["blindSpots"][number], string> = {
    "eth-from-contracts": "some ETH that contracts sent you",
    "oversized-blocks": "transactions in a few very large blocks",
    "unlogged-sends":
        "older transactions of yours that failed or moved nothing",
};

interface Props {
    wallet: WalletOverview;
}

function describeCoverage({
    blindSpots,
    completeSince,
    hasOlder,
    isLoading,
}: Coverage): string {
    if (isLoading) return "Still looking for older transactions…";
    const since =
        completeSince === null
            ? "the network began"
            : formatMoment(completeSince);
    const isAtHorizon = completeSince !== null && !hasOlder;
    const unseen = blindSpots.map((spot) => BLIND_SPOTS[spot]).join(", or ");
    return [
        unseen
            ? `Complete since ${since}, except that the server's node may not see ${unseen}.`
            : `Complete since ${since}.`,
        hasOlder && "Older transactions may be missing until you load them.",
        isAtHorizon && "The server's node cannot look further back.",
        (unseen || isAtHorizon) && "Your balance is not affected.",
    ]
        .filter(Boolean)
        .join(" ");
}

export function HistoryCoverage({ wallet }: Props): ReactNode {
    return <Text variant="caption">{describeCoverage(wallet.history)}</Text>;
}

export function OlderHistory({ wallet }: Props): ReactNode {
    const account = useAccount();
    const { hasOlder, isLoading } = wallet.history;
    const isUnreachable = isChainUnreachable(wallet);
    return (
        (hasOlder || isLoading) && (
            <Button
                busy={isLoading && !isUnreachable}
                disabled={isUnreachable}
                kind="secondary"
                label="Load older"
                onPress={() => account.wallet.loadOlderHistory()}
                style={styles.button}
            />
        )
    );
}

const styles = StyleSheet.create({ button: { marginTop: space.lg } });
