import type { LedgerFacts } from "../ledger/activity.ts";
import type { Entry } from "../ledger/entry.ts";
import type { FamiliarAddress } from "./warnings.ts";

import { actionOf } from "./action.ts";

/** Only what this wallet itself signed counts: anyone can make a token report a transfer "from" it. */
function payeesOf(
    { mined, own }: Entry,
    { address, assets, network }: LedgerFacts,
): string[] {
    const action = own && actionOf(own.call, address, network);
    if (action) return action.type === "transfer" ? [action.to] : [];
    return mined?.from === address
        ? mined.transfers
              .filter(
                  ({ asset, from }) => from === address && assets.has(asset),
              )
              .map(({ to }) => to)
        : [];
}

/** The addresses that a thief would copy. */
export function familiarAddresses(
    facts: LedgerFacts,
    names: Record<string, string>,
): FamiliarAddress[] {
    const paid = new Set(
        facts.entries.flatMap((entry) => payeesOf(entry, facts)),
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
