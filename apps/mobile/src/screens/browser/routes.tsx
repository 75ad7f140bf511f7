import type { ReactNode } from "react";

import type { TabRoutes } from "../../navigation/types";

import { EmptyState, Row, Screen } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";

export interface BrowserParams {
    ConnectedSites: undefined;
}

export const browserRoutes: TabRoutes<BrowserParams> = {
    Tab: () => (
        <Screen title="Browser">
            <EmptyState icon="globe-outline" message="No site is open." />
        </Screen>
    ),
    screens: {
        ConnectedSites: () => <Screen title="Connected sites">{null}</Screen>,
    },
};

/** Shown in Settings. */
export function BrowserSettingsRows(): ReactNode {
    const navigation = useAppNavigation();
    return (
        <Row
            icon="link-outline"
            onPress={() => navigation.navigate("ConnectedSites")}
            title="Connected sites"
        />
    );
}
