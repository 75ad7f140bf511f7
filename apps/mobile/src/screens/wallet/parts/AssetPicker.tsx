import { type ReactNode, useState } from "react";

import { type Asset, formatBriefly, type Holding } from "@ecmw/store/wallet";

import { ChoiceSheet, Icon, Row, Section } from "../../../components";
import { AssetMark } from "./AssetMark";

interface Props {
    label?: string | undefined;
    holdings: Holding[];
    selected: Asset;
    onSelect: (assetId: string) => void;
    /** Set where a request has fixed the asset. */
    locked?: boolean | undefined;
}

function balanceOf(holding: Holding | undefined): string {
    return holding?.amount
        ? `Balance ${formatBriefly(holding.amount, holding.asset)}`
        : "Balance unknown";
}

export function AssetPicker({
    label = "Asset",
    holdings,
    selected,
    onSelect,
    locked,
}: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <Section title={label}>
            <Row
                leading={<AssetMark asset={selected} />}
                onPress={locked ? undefined : () => setIsOpen(true)}
                subtitle={balanceOf(
                    holdings.find(({ asset }) => asset.id === selected.id),
                )}
                title={selected.symbol}
                trailing={
                    !locked && (
                        <Icon color="muted" name="chevron-down" size={16} />
                    )
                }
            />
            <ChoiceSheet
                choices={holdings.map((holding) => ({
                    value: holding.asset.id,
                    title: holding.asset.symbol,
                    subtitle: balanceOf(holding),
                    leading: <AssetMark asset={holding.asset} />,
                }))}
                onClose={() => setIsOpen(false)}
                onSelect={onSelect}
                selected={selected.id}
                title="Choose an asset"
                visible={isOpen}
            />
        </Section>
    );
}
