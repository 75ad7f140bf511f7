import { format } from "date-fns/format";
import { Fragment, type ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import {
    Button,
    EmptyState,
    Notice,
    Row,
    Screen,
    Section,
    singleTap,
} from "../../components";
import { MetaMaskSwitch } from "./MetaMaskSwitch";
import { SiteAccount } from "./SiteAccount";
import { useDisconnect } from "./useDisconnect";

export function ConnectedSitesScreen(): ReactNode {
    const sites = useAppSelector((state) => state.browser.sites);
    const metaMaskSites = useAppSelector(
        (state) => state.browser.metaMaskSites,
    );
    const revoke = useDisconnect();
    return (
        <Screen title="Connected sites">
            <Notice message={revoke.error} tone="error" />
            {sites.length === 0 ? (
                <EmptyState
                    icon="link-outline"
                    message="A site that you connect in the Browser shows here, and you can revoke it at any time."
                    title="No connected sites"
                />
            ) : (
                <Section note="Each site sees the address of one account, and can ask you to sign. Revoking ends that. You are then shown the token allowances that you gave through it, which stay open until you revoke them too.">
                    {sites.map(({ origin, grantedAt }) => (
                        <Fragment key={origin}>
                            <Row
                                subtitle={`Connected ${format(grantedAt, "d MMM yyyy")}`}
                                title={origin}
                                trailing={
                                    <Button
                                        compact
                                        kind="danger"
                                        label="Revoke"
                                        name={`Revoke ${origin}`}
                                        onPress={singleTap(() =>
                                            revoke.run(origin),
                                        )}
                                    />
                                }
                            />
                            <SiteAccount origin={origin} />
                        </Fragment>
                    ))}
                </Section>
            )}
            {metaMaskSites.length > 0 && (
                <Section title="Appear as MetaMask">
                    {metaMaskSites.map((origin) => (
                        <MetaMaskSwitch
                            key={origin}
                            origin={origin}
                            title={origin}
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
