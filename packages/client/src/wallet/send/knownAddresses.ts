import type { WalletState } from "../activity/activity.ts";
import type {
    SignedHere,
    TransactionRecord,
} from "../activity/transactionRecord.ts";
import type { KnownAddress } from "./warnings.ts";

import {
    actionOf,
    type CallAction,
    type Payment,
    paymentsIn,
} from "../calldata/action.ts";

/** Every review reads every past payment, so decoded calls are cached. */
const actions = new WeakMap<SignedHere, CallAction>();

/** Only what this wallet itself signed counts: anyone can make a token report a transfer "from" it. */
export function paymentsOf(
    { mined, own }: TransactionRecord,
    {
        address,
        assets,
        network,
    }: Pick<WalletState, "address" | "assets" | "network">,
): Payment[] {
    if (own) {
        const action = actions.get(own) ?? actionOf(own.call, address, network);
        actions.set(own, action);
        return paymentsIn(action);
    }
    return mined?.from === address
        ? mined.transfers.filter(
              ({ asset, from }) => from === address && assets.has(asset),
          )
        : [];
}

/** The addresses that an address-poisoning attack would imitate. */
export function knownAddressesOf(
    state: WalletState,
    names: Record<string, string>,
): KnownAddress[] {
    const paid = new Set(
        state.records
            .flatMap((record) => paymentsOf(record, state))
            .map(({ to }) => to),
    );
    return [
        { address: state.address, description: "your own address" },
        ...Object.entries(names).map(([address, name]) => ({
            address,
            description: `the address of ${name}`,
        })),
        ...[...paid].map((address) => ({
            address,
            description: "an address that you paid before",
        })),
    ];
}
