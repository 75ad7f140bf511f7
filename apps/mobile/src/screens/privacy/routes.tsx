import type { ReactNode } from "react";

import type { DomainRoutes } from "../../navigation/types";

import { Row, Screen } from "../../components";
import { useAppNavigation } from "../../navigation/useAppNavigation";

export interface PrivacyParams {
    Privacy: undefined;
}

export const privacyRoutes: DomainRoutes<PrivacyParams> = {
    screens: { Privacy: () => <Screen title="Privacy">{null}</Screen> },
};

/** Shown in Settings. */
export function PrivacySettingsRows(): ReactNode {
    const navigation = useAppNavigation();
    return (
        <Row
            icon="shield-checkmark-outline"
            onPress={() => navigation.navigate("Privacy")}
            title="Privacy"
        />
    );
}
