import type { Capacity } from "../capacity/capacity.ts";
import type { Cluster } from "../database/cluster.ts";
import type { RandomBytes } from "../primitives.ts";
import type { Pacing } from "./pace.ts";
import type { PostedBytes } from "./postedBytes.ts";
import type { SignedRosterCache } from "./rosters.ts";
import type { CommunityTables, Db } from "./tables.ts";
import type { Watchers } from "./watchers.ts";

/** What the parts of this domain share. */
export interface CommunityServices {
    capacity: Capacity;
    cluster: Cluster<CommunityTables>;
    db: Db;
    now: () => number;
    pacing: Pacing;
    postedBytes: PostedBytes;
    randomBytes: RandomBytes;
    rosters: SignedRosterCache;
    watchers: Watchers;
}
