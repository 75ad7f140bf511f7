import type { ReactNode } from "react";

import { useAppSelector } from "@ecmw/store";

import type { BrowserParams } from "../../navigation/params";
import type { TabRoutes } from "../../navigation/types";

import { Row, TapShield } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { BrowserScreen } from "./BrowserScreen";
import { ConnectedSitesScreen } from "./ConnectedSitesScreen";

export const browserRoutes: TabRoutes<BrowserParams> = {
    Tab: BrowserScreen,
    screens: { ConnectedSites: ConnectedSitesScreen },
    Overlay: TapShield,
    useBadge: () => useAppSelector((state) => state.browser.requests.length),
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
