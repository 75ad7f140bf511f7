import type { TabRoutes } from "../../navigation/types";

import { EmptyState, Screen } from "../../components";

export interface CommunitiesParams {
    CreateCommunity: undefined;
}

export const communitiesRoutes: TabRoutes<CommunitiesParams> = {
    Tab: () => (
        <Screen title="Communities">
            <EmptyState icon="people-outline" message="No communities yet." />
        </Screen>
    ),
    screens: {
        CreateCommunity: () => <Screen title="Create community">{null}</Screen>,
    },
};
