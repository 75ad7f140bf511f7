import type { Migration } from "../../database/migrate.ts";

import { createFirstTables } from "./firstTables.ts";
import { addJoinRequests } from "./joinRequests.ts";
import { addModeration } from "./moderation.ts";
import { addPace } from "./pace.ts";
import { addRingTags } from "./ringTags.ts";

export const communityMigrations: Migration[] = [
    createFirstTables,
    addModeration,
    addJoinRequests,
    addPace,
    addRingTags,
];
