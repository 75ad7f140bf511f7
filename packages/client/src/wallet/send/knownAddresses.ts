import type { Transfer } from "@ecmw/wire/chain";

import type { LedgerFacts } from "../activity/activity.ts";
import type { Entry, Own } from "../activity/transactionRecord.ts";
import type { FamiliarAddress } from "./warnings.ts";

import { actionOf, type CallAction } from "../calldata/action.ts";

/** Every review needs them all, so each call is decoded once. */
const actions = new WeakMap<Own, CallAction>();

export type Payment = Omit<Transfer, "from">;

/** Only what this wallet itself signed counts: anyone can make a token report a transfer "from" it. */
export function paymentsOf(
    { mined, own }: Entry,
    {
        address,
        assets,
        network,
    }: Pick<LedgerFacts, "address" | "assets" | "network">,
): Payment[] {
    if (own) {
        const action = actions.get(own) ?? actionOf(own.call, address, network);
        actions.set(own, action);
        return action.type === "transfer" ? [action] : [];
    }
    return mined?.from === address
        ? mined.transfers.filter(
              ({ asset, from }) => from === address && assets.has(asset),
          )
        : [];
}

/** The addresses that a thief would copy. */
export function familiarAddresses(
    facts: LedgerFacts,
    names: Record<string, string>,
): FamiliarAddress[] {
    const paid = new Set(
        facts.entries
            .flatMap((entry) => paymentsOf(entry, facts))
            .map(({ to }) => to),
    );
    return [
        { address: facts.address, description: "your own address" },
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
