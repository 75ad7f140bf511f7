import {
    type Asset,
    assetOf,
    type Network,
    wrappedEthToken,
} from "@ecmw/wire/chain";

import { isUnlimited } from "../calldata/amountScale.ts";
import { formatAddress } from "../input/address.ts";
import { formatAmount } from "../input/amount.ts";

interface Known {
    assets: Map<string, Asset>;
    network: Network;
}

/** What an approval or an allowance lets its spender take. */
export interface Limit {
    asset: Asset;
    amount: string;
    /** The asset's symbol and decimals are the wallet's own. Otherwise it is counted in raw units. */
    isKnown: boolean;
    isUnlimited: boolean;
    /** It covers every NFT of the contract, unless the amount is 0. */
    isCollection: boolean;
}

function knownAsset(id: string, { assets, network }: Known): Asset | undefined {
    return (
        assets.get(id) ??
        (id === network.swap?.wrappedEth
            ? assetOf(wrappedEthToken(id))
            : undefined)
    );
}

/** Any contract can call itself "USDC", so an unknown one goes by its address. */
export function assetOrUnits(id: string, known: Known): Asset {
    const asset = knownAsset(id, known);
    if (asset) return asset;
    const address = formatAddress(id);
    const name = `${address.slice(0, 6)}…${address.slice(-4)}`;
    return { id, name, symbol: `units of ${name}`, decimals: 0 };
}

export function limitOf(
    contract: string,
    amount: string,
    isCollection: boolean,
    known: Known,
): Limit {
    const asset = knownAsset(contract, known);
    return {
        asset: assetOrUnits(contract, known),
        amount,
        isKnown: asset !== undefined,
        isUnlimited: isCollection
            ? amount !== "0"
            : isUnlimited(amount, asset?.decimals),
        isCollection,
    };
}

export function describeLimit(limit: Limit): string {
    const { amount, asset, isCollection } = limit;
    if (isCollection)
        return `${amount === "0" ? "No" : "Every"} NFT of ${asset.name}`;
    return limit.isUnlimited
        ? `Unlimited ${asset.symbol}`
        : formatAmount(amount, asset);
}
