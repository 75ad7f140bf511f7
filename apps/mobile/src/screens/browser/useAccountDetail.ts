import { useAppSelector } from "@ecmw/store";
import { formatAddress, selectWallet } from "@ecmw/store/wallet";

import type { Detail } from "../../components";

import { shorten } from "../../lib/shorten";

/** The row that names one of the person's accounts. */
export function useAccountDetail(
    address: string | undefined,
    inFull = false,
): Detail | undefined {
    const name = useAppSelector(
        (state) =>
            selectWallet(state).accounts.find(
                (account) => account.address === address?.toLowerCase(),
            )?.name,
    );
    if (!address || !name) return undefined;
    const row = { label: "Account", testID: "site-account" };
    return inFull
        ? { ...row, value: formatAddress(address), mono: true, note: name }
        : { ...row, value: name, note: shorten(formatAddress(address)) };
}
