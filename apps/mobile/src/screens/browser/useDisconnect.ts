import { useAccount, useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import {
    type AsyncCallback,
    useAsyncCallback,
} from "../../lib/useAsyncCallback";
import { useAppNavigation } from "../../navigation/useAppNavigation";

/** Disconnects a site, then offers to revoke any allowance that was given through it. */
export function useDisconnect(
    onDisconnected?: () => void,
): AsyncCallback<[origin: string]> {
    const navigation = useAppNavigation();
    const { browser } = useAccount();
    const { views } = useAppSelector(selectWallet);
    return useAsyncCallback(async (origin: string) => {
        await browser.connections.revoke(origin);
        onDisconnected?.();
        if (
            Object.values(views).some(({ allowances }) =>
                allowances.origins.includes(origin),
            )
        )
            navigation.navigate("SiteAllowances", { origin });
    });
}
