import { useAppSelector } from "@ecmw/store";
import { isInviteLink, selectCommunitiesBadge } from "@ecmw/store/communities";

import type { CommunitiesParams } from "../../navigation/params";
import type { TabRoutes } from "../../navigation/types";

import { CreateCommunityScreen } from "./forms/CreateCommunityScreen";
import { EditCommunityScreen } from "./forms/EditCommunityScreen";
import { CommunitiesScreen } from "./home/CommunitiesScreen";
import { JoinRequestsScreen } from "./invites/JoinRequestsScreen";
import { JoinScreen } from "./invites/JoinScreen";
import { ShareInviteScreen } from "./invites/ShareInviteScreen";
import { BannedScreen } from "./members/BannedScreen";
import { MembersScreen } from "./members/MembersScreen";
import { LogScreen } from "./moderation/LogScreen";
import { withCommunity } from "./parts/withCommunity";
import { ReportsScreen } from "./reports/ReportsScreen";

export const communitiesRoutes: TabRoutes<CommunitiesParams> = {
    Tab: CommunitiesScreen,
    useBadge: () => useAppSelector(selectCommunitiesBadge),
    screens: {
        Banned: withCommunity(BannedScreen),
        CreateCommunity: CreateCommunityScreen,
        EditCommunity: withCommunity(EditCommunityScreen),
        Invite: withCommunity(ShareInviteScreen),
        JoinCommunity: JoinScreen,
        JoinRequests: withCommunity(JoinRequestsScreen),
        Members: withCommunity(MembersScreen),
        ModerationLog: withCommunity(LogScreen),
        Reports: withCommunity(ReportsScreen),
    },
    resolveLink: (url) =>
        isInviteLink(url)
            ? { name: "JoinCommunity", params: { link: url } }
            : undefined,
};
