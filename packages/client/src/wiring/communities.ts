import type { Messenger } from "../direct/index.ts";

import {
    Communities,
    type CommunitiesDeps,
    CommunityPreferences,
    NotificationLevels,
    Reports,
} from "../communities/index.ts";
import { Groups } from "../groups/index.ts";

interface Deps extends Omit<CommunitiesDeps, "levels" | "preferences"> {
    messenger: Messenger;
    notify: () => void;
}

interface CommunityServices {
    communities: Communities;
    groups: Groups;
    levels: NotificationLevels;
    preferences: CommunityPreferences;
    reports: Reports;
}

/** Makes the communities, and the reports and groups that also need direct messages. */
export function wireCommunityServices(deps: Deps): CommunityServices {
    const { anonymous, db, self, sync } = deps;
    const ownKey = self.chatKey;
    const preferences = new CommunityPreferences(db, sync);
    const levels = new NotificationLevels(db, sync);
    const communities = new Communities({ ...deps, levels, preferences });
    const { registry } = communities.parts;
    const reports = new Reports({ ...deps, ownKey, registry });
    const groups = new Groups({
        ...deps,
        communities,
        ownKey,
        serverNow: () => anonymous.serverNow(),
    });
    return { communities, groups, levels, preferences, reports };
}
