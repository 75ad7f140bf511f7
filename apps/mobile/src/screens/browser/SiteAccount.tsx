import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Notice } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";
import { AccountPicker } from "../wallet/accounts/AccountPicker";

/** Changes the account that a connected site has. */
export function SiteAccount({ origin }: { origin: string }): ReactNode {
    const { browser } = useAccount();
    const site = useAppSelector((state) =>
        state.browser.sites.find((each) => each.origin === origin),
    );
    const change = useAsyncCallback((address: string) =>
        browser.connections.changeAccount(origin, address),
    );
    return (
        site && (
            <>
                <Notice message={change.error} tone="error" />
                <AccountPicker
                    label={`Account for ${new URL(origin).host}`}
                    onChange={change.run}
                    value={site.address}
                />
            </>
        )
    );
}
