import { dataSlice, id, ZeroAddress } from "ethers";

import { NATIVE_ASSET, type Transfer } from "@ecmw/wire/chain";

import { type Log, transfersInLogs } from "./transfers.ts";

const DEPOSIT_TOPIC = id("Deposit(address,uint256)");
const WITHDRAWAL_TOPIC = id("Withdrawal(address,uint256)");

/**
 * WETH logs no Transfer when it wraps or unwraps, so its own two events are read as moves from and to its contract.
 * Other contracts use those events for other things.
 */
export function wrapsInLogs(
    logs: Log[],
    wrappedEth: string | undefined,
): Transfer[] {
    const own = logs.filter(({ address }) => address === wrappedEth);
    // Some later versions do log a mint or a burn as well.
    if (
        transfersInLogs(own).some(({ from, to }) =>
            [from, to].includes(ZeroAddress),
        )
    )
        return [];
    return own.flatMap(({ address, data, topics: [topic, holderWord] }) => {
        if (
            !holderWord ||
            (topic !== DEPOSIT_TOPIC && topic !== WITHDRAWAL_TOPIC)
        )
            return [];
        const holder = dataSlice(holderWord, 12);
        const [from, to] =
            topic === DEPOSIT_TOPIC ? [address, holder] : [holder, address];
        return { asset: address, from, to, amount: String(BigInt(data)) };
    });
}

/** The ETH that each unwrap paid out, for a node that neither logs nor traces it. */
export function unwrappedEthOf(wraps: Transfer[]): Transfer[] {
    return wraps
        .filter(({ asset, to }) => to === asset)
        .map(({ amount, from, to }) => ({
            asset: NATIVE_ASSET,
            from: to,
            to: from,
            amount,
        }));
}
