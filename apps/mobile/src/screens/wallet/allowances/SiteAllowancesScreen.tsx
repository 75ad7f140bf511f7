import { type ReactNode, useState } from "react";

import { useAppSelector } from "@ecmw/store";
import { selectWallet } from "@ecmw/store/wallet";

import type { ScreenProps } from "../../../navigation/types";

import { Notice, Screen, Section, Text } from "../../../components";
import { AllowanceList } from "./AllowanceList";

export function SiteAllowancesScreen({
    route,
}: ScreenProps<"SiteAllowances">): ReactNode {
    const selected = useAppSelector(selectWallet);
    const { origin } = route.params;
    const { accounts, views } = selected;
    // An account stays on the screen after its last allowance has gone.
    const [involved] = useState(() =>
        accounts.filter(({ address }) =>
            views[address]?.allowances.origins.includes(origin),
        ),
    );
    return (
        <Screen title="Site's allowances">
            <Notice message={`${origin} is disconnected.`} tone="success" />
            <Text color="secondary">
                What you let it spend stays open until you revoke that too.
            </Text>
            {involved.map(({ address, name }) => (
                <Section
                    key={address}
                    title={accounts.length > 1 ? name : undefined}
                >
                    <AllowanceList
                        origin={origin}
                        wallet={views[address] ?? selected}
                    />
                </Section>
            ))}
        </Screen>
    );
}
