import type { ReactNode } from "react";

import { useAppDispatch } from "@ecmw/store";
import {
    allowanceIdOf,
    loadOlderAllowances,
    type OpenAllowance,
    refreshAllowances,
    type WalletOverview,
} from "@ecmw/store/wallet";

import {
    Button,
    EmptyState,
    LoadingState,
    Notice,
    Section,
    Text,
} from "../../../components";
import { useAsyncCallback } from "../../../lib/useAsyncCallback";
import { useAccountsWatch } from "../hooks/useAccountsWatch";
import { usePolledQuery } from "../hooks/usePolledQuery";
import { isChainUnreachable } from "../parts/ConnectivityNotice";
import { formatMoment } from "../wording";
import { AllowanceCard } from "./AllowanceCard";

interface Props {
    wallet: WalletOverview;
    /** Lists only what was given through this site. */
    origin?: string | undefined;
}

type Coverage = NonNullable<WalletOverview["allowances"]["coverage"]>;

function describeCoverage({
    completeSince,
    hasOlder,
    isFlooded,
}: Coverage): string {
    return [
        completeSince === null
            ? "Searched back to when the network began."
            : `Searched back to ${formatMoment(completeSince)}. Older allowances may be missing.`,
        completeSince !== null &&
            !hasOlder &&
            "The server's node cannot look further back.",
        isFlooded &&
            "Contracts claim more allowances than the wallet can list, so some are left out.",
        "A permit that you signed shows only once it has been used.",
    ]
        .filter(Boolean)
        .join(" ");
}

/** One account's open allowances, which it keeps up to date while it is in front. */
export function AllowanceList({ wallet, origin }: Props): ReactNode {
    const dispatch = useAppDispatch();
    const { address, allowances } = wallet;
    const { coverage } = allowances;
    useAccountsWatch([address]);
    const refresh = usePolledQuery([address], () =>
        dispatch(refreshAllowances(address)),
    );
    const older = useAsyncCallback(() =>
        dispatch(loadOlderAllowances(address)),
    );
    const open = allowances.open.filter(
        ({ origins }) => origin === undefined || origins.includes(origin),
    );
    const unknown = open.filter(({ limit }) => !limit.isKnown);
    const card = (allowance: OpenAllowance): ReactNode => (
        <AllowanceCard
            allowance={allowance}
            key={allowanceIdOf(allowance.key)}
            wallet={wallet}
        />
    );
    if (refresh.isLoading && open.length === 0)
        return <LoadingState label="Checking allowances" />;
    return (
        <>
            <Notice
                message={
                    refresh.error &&
                    `Allowances could not be checked, so this may be out of date. ${refresh.error}`
                }
                tone="error"
            />
            {open.length === 0 && !refresh.error && (
                <EmptyState
                    icon="key-outline"
                    message="When you let a site or an exchange spend a token, it shows here until it is spent or revoked."
                    title="No open allowances found"
                />
            )}
            {open.filter(({ limit }) => limit.isKnown).map(card)}
            {unknown.length > 0 && (
                <Section title="Not in your wallet">
                    <Notice
                        message="Anyone can make a contract that claims an allowance, to earn from the fee for revoking it. Leave one that you do not recognise if its fee is high."
                        tone="warning"
                    />
                    {unknown.map(card)}
                </Section>
            )}
            {coverage && (
                <Text variant="caption">{describeCoverage(coverage)}</Text>
            )}
            <Notice message={older.error} tone="error" />
            {coverage?.hasOlder && (
                <Button
                    busy={older.busy}
                    disabled={isChainUnreachable(wallet)}
                    kind="secondary"
                    label="Load older"
                    onPress={older.run}
                />
            )}
        </>
    );
}
