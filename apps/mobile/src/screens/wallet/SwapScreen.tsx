import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import {
    type Asset,
    type Consent,
    DEFAULT_SLIPPAGE_PERCENT,
    ETH,
    findAsset,
    parseAmount,
    parseSlippage,
    type PreparedTransaction,
    type SwapPlan,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import {
    EmptyState,
    Field,
    LoadingState,
    Notice,
    Screen,
} from "../../components";
import { parseField } from "../../lib/parseField";
import { space } from "../../theme";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import {
    ConnectivityNotice,
    isChainUnreachable,
} from "./parts/ConnectivityNotice";
import { amountRow } from "./parts/reviewRows";
import { TransactionReview } from "./parts/TransactionReview";

function stepOf({ prepared }: SwapPlan, { symbol }: Asset): string | undefined {
    if (!prepared)
        return `Waiting for your last ${symbol} transaction to reach a block.`;
    if (prepared.action.type !== "approve") return undefined;
    if (prepared.action.amount === "0")
        return `${symbol} needs its old allowance cleared first. A new one follows, then the swap.`;
    return `First allow the exchange to take exactly this much ${symbol}. The swap is the next step.`;
}

export function SwapScreen({ navigation }: ScreenProps<"Swap">): ReactNode {
    const account = useAccount();
    const wallet = useWallet();
    const [pair, setPair] = useState({
        from: ETH.id,
        to: wallet.holdings[1]?.asset.id ?? ETH.id,
    });
    const [typed, setTyped] = useState("");
    const [typedSlippage, setTypedSlippage] = useState(
        DEFAULT_SLIPPAGE_PERCENT,
    );
    const [approvals, setApprovals] = useState(0);
    const [from, to] = [
        findAsset(wallet, pair.from) ?? ETH,
        findAsset(wallet, pair.to) ?? ETH,
    ];
    const amount = parseField(typed, (text) => parseAmount(text, from));
    const slippage = parseField(
        typedSlippage.trim() || DEFAULT_SLIPPAGE_PERCENT,
        parseSlippage,
    );
    const terms =
        amount.value && slippage.value && !isChainUnreachable(wallet)
            ? {
                  asset: from.id,
                  assetOut: to.id,
                  amount: amount.value,
                  slippage: slippage.value,
              }
            : undefined;
    const plan = usePolledQuery(
        terms && [...Object.values(terms), approvals],
        () => terms && account.wallet.swaps.plan(terms),
    );

    async function sign(
        prepared: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        const hash = await account.wallet.send(prepared, consent);
        if (prepared.action.type === "swap")
            navigation.replace("Transaction", { hash });
        else setApprovals((count) => count + 1);
    }

    if (!wallet.network.swap) {
        return (
            <Screen title="Swap">
                <EmptyState
                    icon="swap-horizontal-outline"
                    message={`Swap is unavailable on ${wallet.network.name}.`}
                />
            </Screen>
        );
    }
    return (
        <Screen
            banner={<ConnectivityNotice wallet={wallet} />}
            footer={
                <ConfirmTransaction
                    onSign={sign}
                    prepared={plan.value?.prepared}
                    wallet={wallet}
                />
            }
            title="Swap"
        >
            <AssetPicker
                holdings={wallet.holdings}
                label="From"
                onSelect={(id) =>
                    setPair({
                        from: id,
                        to: id === pair.to ? pair.from : pair.to,
                    })
                }
                selected={from}
            />
            <AssetPicker
                holdings={wallet.holdings}
                label="To"
                onSelect={(id) =>
                    setPair({
                        to: id,
                        from: id === pair.from ? pair.to : pair.from,
                    })
                }
                selected={to}
            />
            <View style={styles.pair}>
                <View style={styles.wide}>
                    <AmountField
                        error={amount.error}
                        onChange={setTyped}
                        unit={from.symbol}
                        value={typed}
                    />
                </View>
                <View style={styles.narrow}>
                    <Field
                        inputMode="decimal"
                        label="Slippage (%)"
                        mono
                        onChangeText={setTypedSlippage}
                        placeholder={DEFAULT_SLIPPAGE_PERCENT}
                        value={typedSlippage}
                    />
                </View>
            </View>
            <Notice message={slippage.error ?? plan.error} tone="error" />
            {plan.isLoading && <LoadingState label="Getting a quote" />}
            <Notice message={plan.value && stepOf(plan.value, from)} />
            {plan.value?.prepared && (
                <TransactionReview
                    leadingRows={[
                        amountRow("Quote", to.id, plan.value.quote, wallet),
                    ]}
                    prepared={plan.value.prepared}
                    wallet={wallet}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", gap: space.md },
    wide: { flex: 3 },
    narrow: { flex: 2 },
});
