import type { ReactNode } from "react";

import { may } from "@ecmw/store/communities";

import type { CommunityProps } from "../parts/withCommunity";

import { Row } from "../../../components";
import { countOf } from "../../../lib/countOf";
import { useAppNavigation } from "../../../navigation/useAppNavigation";

/** On a community's page, for the owner and the moderators. */
export function ReportsRow({ community }: CommunityProps): ReactNode {
    const navigation = useAppNavigation();
    const {
        id,
        isGroup,
        reports: { count },
        role,
        status,
    } = community;
    if (status !== "member" || isGroup || !may(role, "readReports"))
        return null;
    return (
        <Row
            highlighted={count > 0}
            icon="flag-outline"
            onPress={() => navigation.navigate("Reports", { communityId: id })}
            subtitle={count > 0 ? countOf(count, "reported post") : "None"}
            title="Reports"
        />
    );
}
