import type { GroupsParams } from "../../navigation/params";
import type { DomainRoutes } from "../../navigation/types";

import { withCommunity } from "../communities/parts/withCommunity";
import { AddPeopleScreen } from "./AddPeopleScreen";
import { GroupRequestScreen } from "./GroupRequestScreen";
import { NewGroupScreen } from "./NewGroupScreen";

export const groupsRoutes: DomainRoutes<GroupsParams> = {
    screens: {
        AddPeople: withCommunity(AddPeopleScreen),
        GroupRequest: GroupRequestScreen,
        NewGroup: NewGroupScreen,
    },
};
