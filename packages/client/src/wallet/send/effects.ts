import { ZeroAddress } from "ethers";

import {
    type Asset,
    type Grant,
    type Network,
    type NftTransfer,
    totalOf,
    type Transfer,
    wrappedEthToken,
} from "@ecmw/wire/chain";

import { formatAddress } from "../input/address.ts";
import { formatAmount } from "../input/amount.ts";

/** What a call did to the wallet in a simulation. */
export interface Effects {
    /** What moved in and out. Null if the node could not tell. */
    transfers: null | Transfer[];
    nfts?: NftTransfer[] | undefined;
    grants?: Grant[] | undefined;
}

interface Holder {
    address: string;
    network: Network;
    assets: Map<string, Asset>;
}

/** Pools and interest move a little with every block. An outcome that is worse by over one part in this is a new one. */
const TOLERANCE = 100n;

/** Each NFT counts as an asset, "collection#number". A mint has no number, since every other buyer's mint changes it. */
function movesOf({ nfts = [], transfers }: Effects): null | Transfer[] {
    return (
        transfers && [
            ...transfers,
            ...nfts.map(({ id, ...moved }) => ({
                ...moved,
                asset: `${moved.asset}#${moved.from === ZeroAddress ? "" : id}`,
            })),
        ]
    );
}

/** By asset, what comes in less what goes out. */
function changesOf(
    transfers: Transfer[],
    address: string,
): Map<string, bigint> {
    const changes = new Map<string, bigint>();
    for (const { amount, asset, from, to } of transfers) {
        const sign = BigInt(Number(to === address) - Number(from === address));
        changes.set(asset, (changes.get(asset) ?? 0n) + sign * BigInt(amount));
    }
    return changes;
}

function abs(value: bigint): bigint {
    return value < 0n ? -value : value;
}

/** The network's own WETH is known without being in the wallet. */
export function describeUnits(
    units: bigint | string,
    id: string,
    { assets, network }: Omit<Holder, "address">,
): string {
    const unit =
        assets.get(id) ??
        (id === network.swap?.wrappedEth ? wrappedEthToken(id) : undefined);
    return unit
        ? formatAmount(units, unit)
        : `${String(units)} units of ${formatAddress(id)}`;
}

function describeMove(units: bigint, id: string, holder: Holder): string {
    const [collection = id, number] = id.split("#");
    if (number === undefined) return describeUnits(units, id, holder);
    const nft = number ? `NFT ${number}` : "new NFT";
    return `${String(units)} × ${nft} of ${formatAddress(collection)}`;
}

function describeChange(change: bigint, id: string, holder: Holder): string {
    const sign = change === 0n ? "" : change < 0n ? "−" : "+";
    return sign + describeMove(abs(change), id, holder);
}

/** A line for each asset whose balance changes, losses first: "−0.5 ETH". */
export function describeChanges(effects: Effects, holder: Holder): string {
    const moves = movesOf(effects);
    if (!moves) return "The node cannot tell";
    const lines = [...changesOf(moves, holder.address)]
        .filter(([, change]) => change !== 0n)
        .sort(([, a], [, b]) => Number(a > 0n) - Number(b > 0n))
        .map(([id, change]) => describeChange(change, id, holder));
    return lines.join("\n") || "None";
}

function worseBalance(
    reviewed: Transfer[],
    latest: Transfer[],
    holder: Holder,
): string | undefined {
    const before = changesOf(reviewed, holder.address);
    const after = changesOf(latest, holder.address);
    for (const id of new Set([...before.keys(), ...after.keys()])) {
        const [was, is] = [before.get(id) ?? 0n, after.get(id) ?? 0n];
        if (is < was - abs(was) / TOLERANCE)
            return `your balance would change by ${describeChange(is, id, holder)}, not ${describeChange(was, id, holder)}`;
    }
    return undefined;
}

function worseRecipient(
    reviewed: Transfer[],
    latest: Transfer[],
    holder: Holder,
): string | undefined {
    for (const { asset, to } of latest) {
        if (to === holder.address) continue;
        const [was = 0n, is = 0n] = [reviewed, latest].map((transfers) =>
            totalOf(
                transfers.filter(
                    (moved) => moved.asset === asset && moved.to === to,
                ),
            ),
        );
        if (is > was + was / TOLERANCE)
            return `${describeMove(is, asset, holder)} would go to ${formatAddress(to)}`;
    }
    return undefined;
}

function worseGrant(reviewed: Grant[], latest: Grant[]): string | undefined {
    const added = latest.find(
        ({ amount, asset, spender }) =>
            !reviewed.some(
                (shown) =>
                    shown.asset === asset &&
                    shown.spender === spender &&
                    BigInt(shown.amount) >= BigInt(amount),
            ),
    );
    return (
        added &&
        `it would let ${formatAddress(added.spender)} take more of your tokens`
    );
}

/** Says how the latest simulation is materially worse than the reviewed one. Undefined if it is not. */
export function worseningOf(
    reviewed: Effects,
    latest: Effects,
    holder: Holder,
): string | undefined {
    const [before, after] = [movesOf(reviewed), movesOf(latest)];
    if (!before) return undefined;
    if (!after) return "the node can no longer tell what it would move";
    return (
        worseBalance(before, after, holder) ??
        worseRecipient(before, after, holder) ??
        worseGrant(reviewed.grants ?? [], latest.grants ?? [])
    );
}
