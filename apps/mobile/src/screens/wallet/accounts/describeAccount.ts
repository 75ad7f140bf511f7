import {
    type AccountSummary,
    formatAddress,
    formatFiat,
} from "@ecmw/store/wallet";

import { shorten } from "../../../lib/shorten";

export function describeAccount(
    { address, total }: AccountSummary,
    currency: string,
): string {
    const short = shorten(formatAddress(address));
    return total === null ? short : `${short} · ${formatFiat(total, currency)}`;
}

/** The name of the account at `address`, or nothing while there is only one account. */
export function accountNameOf({
    accounts,
    address,
}: {
    accounts: AccountSummary[];
    address: string;
}): string | undefined {
    return accounts.length > 1
        ? accounts.find((account) => account.address === address)?.name
        : undefined;
}
