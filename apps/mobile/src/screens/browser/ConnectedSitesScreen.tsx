import type { ReactNode } from "react";

import { format } from "date-fns/format";

import { useAccount, useAppSelector } from "@ecmw/store";

import {
    Button,
    EmptyState,
    Notice,
    Row,
    Screen,
    Section,
} from "../../components";
import { useAsyncCallback } from "../../lib/useAsyncCallback";

export function ConnectedSitesScreen(): ReactNode {
    const { browser } = useAccount();
    const sites = useAppSelector((state) => state.browser.sites);
    const revoke = useAsyncCallback((origin: string) =>
        browser.connections.revoke(origin),
    );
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
                <Section note="These sites see your wallet address and can ask you to sign. Revoking ends that. It does not undo a token approval or a permit that you have signed.">
                    {sites.map(({ origin, grantedAt }) => (
                        <Row
                            key={origin}
                            subtitle={`Connected ${format(grantedAt, "d MMM yyyy")}`}
                            title={origin}
                            trailing={
                                <Button
                                    compact
                                    kind="danger"
                                    label="Revoke"
                                    name={`Revoke ${origin}`}
                                    onPress={() => revoke.run(origin)}
                                />
                            }
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
