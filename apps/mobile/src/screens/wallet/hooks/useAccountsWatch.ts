import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppDispatch } from "@ecmw/store";
import { watchAccounts } from "@ecmw/store/wallet";

/** Keeps the accounts with these addresses up to date while the calling screen is in front, whichever is selected. */
export function useAccountsWatch(addresses: string[]): void {
    const dispatch = useAppDispatch();
    const key = [...new Set(addresses)].join();
    useFocusEffect(
        useCallback(
            () =>
                key === ""
                    ? undefined
                    : dispatch(watchAccounts(key.split(","))),
            [dispatch, key],
        ),
    );
}
