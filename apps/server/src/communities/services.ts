import type { Cluster } from "../database/cluster.ts";
import type { Pacing } from "./pace.ts";
import type { PostedBytes } from "./postedBytes.ts";
import type { SignedRosterCache } from "./rosters.ts";
import type { CommunityTables, Db } from "./tables.ts";
import type { Watchers } from "./watchers.ts";

/** What the parts of this domain share. */
export interface CommunityServices {
    cluster: Cluster<CommunityTables>;
    db: Db;
    now: () => number;
    pacing: Pacing;
    postedBytes: PostedBytes;
    rosters: SignedRosterCache;
    watchers: Watchers;
}
