import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAccount } from "@ecmw/store";
import {
    type Asset,
    assetOf,
    type Consent,
    DEFAULT_SLIPPAGE_PERCENT,
    ETH,
    findAsset,
    parseAmount,
    parseSlippage,
    type PreparedTransaction,
    type SwapPlan,
    wrappedEthToken,
} from "@ecmw/store/wallet";

import type { ScreenProps } from "../../navigation/types";

import {
    DetailPanel,
    EmptyState,
    Field,
    LoadingState,
    Notice,
    Screen,
} from "../../components";
import { parseField } from "../../lib/parseField";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { space } from "../../theme";
import { accountNameOf } from "./accounts/describeAccount";
import { useAmountWithMax } from "./hooks/useAmountWithMax";
import { usePolledQuery } from "./hooks/usePolledQuery";
import { useWallet } from "./hooks/useWallet";
import { AmountField } from "./parts/AmountField";
import { AssetPicker } from "./parts/AssetPicker";
import { ConfirmTransaction } from "./parts/ConfirmTransaction";
import {
    ConnectivityNotice,
    isChainUnreachable,
} from "./parts/ConnectivityNotice";
import { swapRows } from "./parts/swapRows";
import { TransactionReview } from "./parts/TransactionReview";

function stepOf(
    { leavesApproval, prepared }: SwapPlan,
    { symbol }: Asset,
): string | undefined {
    if (!prepared)
        return `Waiting for your last ${symbol} transaction to reach a block.`;
    if (prepared.action.type !== "approve") return undefined;
    if (leavesApproval)
        return `The exchange that you allowed now gives less than this one, by more than your slippage. This one needs its own allowance first.`;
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
    const [typedSlippage, setTypedSlippage] = useState(
        DEFAULT_SLIPPAGE_PERCENT,
    );
    const [approvals, setApprovals] = useState(0);
    const [from, to] = [
        findAsset(wallet, pair.from) ?? ETH,
        findAsset(wallet, pair.to) ?? ETH,
    ];
    const wrapped =
        wallet.network.swap && wrappedEthToken(wallet.network.swap.wrappedEth);
    const isWrap = [from, to].every(
        ({ id }) => id === ETH.id || id === wrapped?.contract,
    );
    const slippage = parseField(
        (!isWrap && typedSlippage.trim()) || DEFAULT_SLIPPAGE_PERCENT,
        parseSlippage,
    );
    const market =
        slippage.value && !isChainUnreachable(wallet)
            ? { asset: from.id, assetOut: to.id, slippage: slippage.value }
            : undefined;
    const { isFindingMax, maxError, onChange, onMax, typed } = useAmountWithMax(
        from,
        Object.values(market ?? {}),
        () => market && account.wallet.swaps.maxAmount(market),
    );
    const amount = parseField(typed, (text) => parseAmount(text, from));
    const terms =
        market && amount.value
            ? { ...market, amount: amount.value }
            : undefined;
    const plan = usePolledQuery(
        terms && [...Object.values(terms), approvals],
        () => terms && account.wallet.swaps.plan(terms),
    );

    const rows = plan.value && swapRows(plan.value, to.id, wallet);

    // Wrapping is offered also where the network does not list wrapped ETH. Choosing it adds the token.
    const unfollowed =
        wrapped && !findAsset(wallet, wrapped.contract) ? [wrapped] : [];
    const chooseTo = useAsyncCallback(async (id: string) => {
        const token = unfollowed.find(({ contract }) => contract === id);
        if (token) await account.wallet.tokens.add(token);
        setPair({ to: id, from: id === pair.from ? pair.to : pair.from });
    });

    async function sign(
        prepared: PreparedTransaction,
        consent: Consent,
    ): Promise<void> {
        const hash = await account.wallet.send(prepared, consent);
        if (prepared.action.type === "approve")
            setApprovals((count) => count + 1);
        else navigation.replace("Transaction", { hash });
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
            subtitle={accountNameOf(wallet)}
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
                holdings={[
                    ...wallet.holdings,
                    ...unfollowed.map((token) => ({
                        asset: assetOf(token),
                        amount: null,
                        isListed: false,
                        isAdded: false,
                    })),
                ]}
                label="To"
                onSelect={chooseTo.run}
                selected={to}
            />
            <View style={styles.pair}>
                <View style={styles.wide}>
                    <AmountField
                        error={maxError ?? amount.error}
                        onChange={onChange}
                        onMax={onMax}
                        unit={from.symbol}
                        value={typed}
                    />
                </View>
                {!isWrap && (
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
                )}
            </View>
            <Notice
                message={chooseTo.error ?? slippage.error ?? plan.error}
                tone="error"
            />
            {(isFindingMax || plan.isLoading) && (
                <LoadingState label="Getting a quote" />
            )}
            <Notice message={plan.value && stepOf(plan.value, from)} />
            {plan.value?.prepared ? (
                <TransactionReview
                    leadingRows={rows}
                    prepared={plan.value.prepared}
                    wallet={wallet}
                />
            ) : (
                rows && <DetailPanel rows={rows} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    wide: { flexBasis: 200, flexGrow: 3 },
    narrow: { flexBasis: 110, flexGrow: 2 },
});
