import { Interface } from "ethers";

import type { NftTransfer } from "@ecmw/wire/chain";

import { orNull } from "@ecmw/crypto";

import type { Log } from "./transfers.ts";

/** ERC-721's event, and ERC-1155's two. An ERC-20 Transfer lacks a topic, so it does not parse. */
const NFT_EVENTS = new Interface([
    "event Transfer(address indexed from, address indexed to, uint256 indexed ids)",
    "event TransferSingle(address indexed operator, address indexed from, address indexed to, uint256 ids, uint256 amounts)",
    "event TransferBatch(address indexed operator, address indexed from, address indexed to, uint256[] ids, uint256[] amounts)",
]);

interface NftEvent {
    from: string;
    to: string;
    ids: bigint | bigint[];
    amounts?: bigint | bigint[];
}

export function nftsInLogs(logs: Log[]): NftTransfer[] {
    return logs.flatMap((log) => {
        const event = orNull(
            () =>
                NFT_EVENTS.parseLog(log)?.args.toObject() as
                    NftEvent | undefined,
        );
        if (!event) return [];
        const amounts = [event.amounts ?? 1n].flat();
        return [event.ids].flat().map((id, index) => ({
            asset: log.address,
            from: event.from.toLowerCase(),
            to: event.to.toLowerCase(),
            id: String(id),
            amount: String(amounts[index] ?? 0n),
        }));
    });
}
