import type { ReactNode } from "react";

import { type Asset, ETH } from "@ecmw/store/wallet";

import { Avatar, IconTile } from "../../../components";

interface Props {
    asset: Asset;
}

/** A token's colour comes from its contract, so a token that copies another's name still looks different. */
export function AssetMark({ asset }: Props): ReactNode {
    return asset.id === ETH.id ? (
        <IconTile icon="ethereum" />
    ) : (
        <Avatar colorKey={asset.id} name={asset.symbol} size={36} square />
    );
}
