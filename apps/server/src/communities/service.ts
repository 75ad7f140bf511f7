import type { Cluster } from "../database/cluster.ts";
import type { Audience } from "./audience.ts";
import type { Rosters } from "./rosters.ts";
import type { CommunityTables, Db } from "./tables.ts";

/** What the parts of this domain share. */
export interface Service {
    audience: Audience;
    cluster: Cluster<CommunityTables>;
    db: Db;
    now: () => number;
    rosters: Rosters;
}
