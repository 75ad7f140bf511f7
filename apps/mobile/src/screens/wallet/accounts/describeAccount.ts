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
