import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";

import {
    Button,
    DetailPanel,
    Notice,
    Sheet,
    singleTap,
} from "../../components";
import { MetaMaskSwitch } from "./MetaMaskSwitch";
import { SiteAccount } from "./SiteAccount";
import { useDisconnect } from "./useDisconnect";

interface Props {
    origin: string;
    onClose: () => void;
}

export function SiteSettings({
    origin: shownOrigin,
    onClose,
}: Props): ReactNode {
    // The page could move to another site just before a tap.
    const [origin] = useState(shownOrigin);
    const isConnected = useAppSelector(({ browser }) =>
        browser.sites.some((site) => site.origin === origin),
    );
    const disconnect = useDisconnect(onClose);
    return (
        <Sheet onClose={onClose} title="Site settings" visible>
            <DetailPanel
                rows={[{ label: "Site", value: origin, mono: true }]}
            />
            <SiteAccount origin={origin} />
            <MetaMaskSwitch
                origin={origin}
                subtitle="For a site that doesn't list this wallet. Turn this on, then choose MetaMask there. The page reloads."
                title="Appear as MetaMask"
            />
            <Notice message={disconnect.error} tone="error" />
            {isConnected && (
                <Button
                    kind="danger"
                    label="Disconnect"
                    onPress={singleTap(() => disconnect.run(origin))}
                />
            )}
        </Sheet>
    );
}
