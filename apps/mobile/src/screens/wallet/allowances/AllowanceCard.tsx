import type { ReactNode } from "react";

import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import {
    describeLimit,
    formatAddress,
    type OpenAllowance,
    type WalletOverview,
} from "@ecmw/store/wallet";

import { Button, DetailPanel } from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { space } from "../../../theme";
import { isChainUnreachable } from "../parts/ConnectivityNotice";
import { addressRow } from "../parts/reviewRows";
import { formatMoment, partyName } from "../wording";

interface Props {
    allowance: OpenAllowance;
    wallet: WalletOverview;
}

/** The end of the year 9999. Sites write "never" as a much later second, which no date can hold. */
const LAST_SECOND = 253_402_300_799;

export function AllowanceCard({ allowance, wallet }: Props): ReactNode {
    const navigation = useAppNavigation();
    const { expiration, key, limit, origins, revocation } = allowance;
    const { address, network } = wallet;
    const isListed = network.tokens.some(
        ({ contract }) => contract === key.asset,
    );
    return (
        <View style={styles.card} testID="allowance">
            <DetailPanel
                rows={[
                    {
                        label: "May take",
                        value: describeLimit(limit),
                        mono: true,
                        color: limit.isUnlimited ? "danger" : undefined,
                        note:
                            key.kind === "permit2"
                                ? "Through Permit2"
                                : undefined,
                    },
                    addressRow("Spender", key.spender, wallet),
                    !isListed && {
                        label: "Token contract",
                        value: formatAddress(key.asset),
                        mono: true,
                    },
                    expiration !== null &&
                        expiration <= LAST_SECOND && {
                            label: "Expires",
                            value: formatMoment(expiration * 1000),
                        },
                    origins.length > 0 && {
                        label: "Given through",
                        value: origins.join("\n"),
                    },
                    revocation !== null && {
                        label: "Revocation",
                        value: "Pending",
                        color: "pending",
                        note: "Until it is mined, the allowance stands.",
                    },
                ]}
            />
            {revocation === null ? (
                <Button
                    disabled={isChainUnreachable(wallet)}
                    kind="danger"
                    label="Revoke"
                    name={`Revoke ${describeLimit(limit)} for ${partyName(key.spender, wallet)}`}
                    onPress={() =>
                        navigation.navigate("Revoke", {
                            address,
                            allowance: key,
                        })
                    }
                />
            ) : (
                <ShowRevocation address={address} hash={revocation} />
            )}
        </View>
    );
}

/** The transaction screen shows the selected account. */
function ShowRevocation({
    address,
    hash,
}: {
    address: string;
    hash: string;
}): ReactNode {
    const navigation = useAppNavigation();
    const { wallets } = useAccount();
    const show = useAsyncCallback(async () => {
        await wallets.select(address);
        navigation.navigate("Transaction", { hash });
    });
    return (
        <Button kind="secondary" label="Show transaction" onPress={show.run} />
    );
}

const styles = StyleSheet.create({
    card: { gap: space.sm, marginBottom: space.md },
});
