import type { TabRoutes } from "../../navigation/types";

import { Screen, Section } from "../../components";
import { BrowserSettingsRows } from "../browser/routes";
import { DevicesSettingsRows } from "../devices/routes";
import { PrivacySettingsRows } from "../privacy/routes";

export interface SettingsParams {
    ExportPhrase: undefined;
}

export const settingsRoutes: TabRoutes<SettingsParams> = {
    Tab: () => (
        <Screen title="Settings">
            <Section>
                <DevicesSettingsRows />
                <BrowserSettingsRows />
                <PrivacySettingsRows />
            </Section>
        </Screen>
    ),
    screens: { ExportPhrase: () => null },
};
