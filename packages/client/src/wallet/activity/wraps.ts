import {
    type Mined,
    NATIVE_ASSET,
    type Network,
    type Transfer,
} from "@ecmw/wire/chain";

import type { CallAction } from "../calldata/action.ts";

/** For a transaction of this wallet that was recorded without its call: ETH to or from the wrapped ETH that it called. */
export function wrapIn(
    { from, to, transfers }: Mined,
    owner: string,
    { swap }: Network,
): CallAction | null {
    const moved = transfers.find(({ asset }) => asset === NATIVE_ASSET);
    if (!moved || from !== owner || to !== swap?.wrappedEth) return null;
    const { amount } = moved;
    return moved.from === owner
        ? { type: "wrap", asset: NATIVE_ASSET, amount, assetOut: to }
        : { type: "unwrap", asset: to, amount, assetOut: NATIVE_ASSET };
}

/** WETH logs no transfer for a wrap or an unwrap, and a node may not see the ETH that it pays out. Both are one for one. */
export function transfersOf(
    mined: Mined,
    action: CallAction | null,
): Transfer[] {
    const { from: owner, succeeded, to: contract, transfers } = mined;
    const isWrap = action?.type === "wrap" || action?.type === "unwrap";
    if (!isWrap || !succeeded || contract === null) return transfers;
    const { amount, asset, assetOut } = action;
    return [
        { asset, from: owner, to: contract, amount },
        { asset: assetOut, from: contract, to: owner, amount },
    ];
}
