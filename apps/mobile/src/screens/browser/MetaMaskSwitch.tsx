import type { ReactNode } from "react";

import { useAccount, useAppSelector } from "@ecmw/store";

import { Notice, singleTap, SwitchRow } from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

interface Props {
    origin: string;
    title: string;
    subtitle?: string | undefined;
}

export function MetaMaskSwitch({ origin, ...row }: Props): ReactNode {
    const { browser } = useAccount();
    const isOn = useAppSelector((state) =>
        state.browser.metaMaskSites.includes(origin),
    );
    const toggle = useAsyncCallback((on: boolean) =>
        browser.metaMaskSites.set(origin, on),
    );
    return (
        <>
            <Notice message={toggle.error} tone="error" />
            <SwitchRow {...row} onChange={singleTap(toggle.run)} value={isOn} />
        </>
    );
}
