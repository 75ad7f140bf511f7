import { may } from "@ecmw/wire/communities";

import type { History } from "../../conversations/index.ts";
import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";

import { roleOf } from "../state/roles.ts";
import { ActSender } from "./actSender.ts";
import { ActEffects } from "./effects.ts";
import { logRecords } from "./log.ts";
import { Purger } from "./purger.ts";
import { StandingSync } from "./standingSync.ts";

interface Deps {
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    history: History;
    members: VerifiedMembers;
    serverNow: () => number;
    store: CommunityStore;
    tasks: Tasks;
}

export interface CommunityActs {
    actSender: ActSender;
    effects: ActEffects;
    purger: Purger;
    standing: StandingSync;
}

/** Makes the parts that send, fetch and apply one community's acts. */
export function wireActs(deps: Deps): CommunityActs {
    const {
        clock,
        controlLog,
        credentials,
        db,
        history,
        members,
        serverNow,
        store,
        tasks,
    } = deps;
    const { primitives } = credentials;
    const actSender = new ActSender({
        controlLog,
        credentials,
        db,
        serverNow,
        store,
    });
    const effects = new ActEffects({ history, members, store });
    const purger = new Purger({
        actSender,
        clock,
        db,
        history,
        members,
        scope: credentials,
        store,
        tasks,
    });
    const standing = new StandingSync({
        clock,
        controlLog,
        db,
        effects,
        primitives,
        store,
    });
    controlLog.on("records", (tx, verified) => {
        if (may(roleOf(verified.state, store.ownKey), "readLog"))
            logRecords(tx, verified);
    });
    return { actSender, effects, purger, standing };
}
