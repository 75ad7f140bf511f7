import type { Chats, History } from "../../conversations/index.ts";
import type { Database } from "../../core/database/index.ts";
import type { Clock } from "../../core/platform.ts";
import type { Tasks } from "../../core/tasks/index.ts";
import type { CommunityActs } from "../acts/wiring.ts";
import type { CommunityEvents } from "../api/views.ts";
import type { ControlLogSync } from "../controlLog/sync.ts";
import type { MemberCredentials } from "../formats/sealing.ts";
import type { Roster } from "../members/roster.ts";
import type { VerifiedMembers } from "../members/verifiedMembers.ts";
import type { CommunityStore } from "../state/store.ts";
import type { CommunityJobs } from "../transport/jobs.ts";
import type { WriteQueue } from "../writes/queue.ts";
import type { Mentions } from "./mentions.ts";
import type { NotificationLevels } from "./notificationLevels.ts";

import { PostArrivals } from "./arrivals.ts";
import { BlockedAuthors } from "./blockedAuthors.ts";
import { MentionWriter } from "./mentionWriter.ts";
import { OrderRepair } from "./orderRepair.ts";
import { PostPace } from "./pace.ts";
import { Pins } from "./pins.ts";
import { PostLogSync } from "./postLogSync.ts";
import { ReadProgress } from "./readProgress.ts";
import { PostReceiver } from "./receiver.ts";
import { PostSender } from "./sender.ts";

interface Deps {
    acts: CommunityActs;
    announce: (event: keyof CommunityEvents) => void;
    chats: Chats;
    clock: Clock;
    controlLog: ControlLogSync;
    credentials: MemberCredentials;
    db: Database;
    deviceId: string;
    history: History;
    isBlocked: (chatKey: string) => boolean;
    isOnline: () => boolean;
    jobs: CommunityJobs;
    levels: NotificationLevels;
    members: VerifiedMembers;
    mentions: Mentions;
    queue: WriteQueue;
    roster: Roster;
    serverNow: () => number;
    store: CommunityStore;
    tasks: Tasks;
}

interface CommunityPosts {
    blocked: BlockedAuthors;
    pace: PostPace;
    pins: Pins;
    postLog: PostLogSync;
    readProgress: ReadProgress;
    sender: PostSender;
}

/** Makes the parts that send, fetch and show one community's posts. */
export function wirePosts(deps: Deps): CommunityPosts {
    const { announce, chats, clock, controlLog, credentials, db } = deps;
    const { deviceId, history, isOnline, jobs, levels } = deps;
    const { members, mentions, queue, roster, serverNow, store, tasks } = deps;
    const { actSender, effects, purger, standing } = deps.acts;
    const {
        primitives,
        self: { chatKey: ownKey },
    } = credentials;

    const pace = new PostPace({ clock, store, tasks });
    pace.on("change", () => announce("change"));
    const sender = new PostSender({
        pace,
        actSender,
        serverNow,
        clock,
        controlLog,
        credentials,
        db,
        history,
        isOnline,
        mentionWriter: new MentionWriter({
            history,
            members,
            ownKey,
            roster,
        }),
        queue,
        store,
    });
    const readProgress = new ReadProgress({
        deviceId,
        mentions,
        store,
    });
    // Some members' posts are stored under their member key.
    const isBlocked = (senderKey: string): boolean =>
        deps.isBlocked(members.bySenderKey(senderKey)?.chatKey ?? senderKey);
    const blocked = new BlockedAuthors({
        db,
        history,
        isBlocked,
        onChange() {
            postLog.wake();
            announce("change");
            announce("members");
        },
        ownKey,
        store,
        tasks,
    });
    const arrivals = new PostArrivals({
        store,
        isBlocked,
        chats,
        db,
        history,
        levels,
        mentions,
        ownKey,
        readProgress,
        tasks,
    });
    const receiver = new PostReceiver({
        effects,
        purger,
        serverNow,
        arrivals,
        blocked,
        clock,
        members,
        ownKey,
        primitives,
        sender,
        store,
    });
    const pins = new Pins({
        controlLog,
        history,
        members,
        primitives,
        receiver,
        store,
        tasks,
    });
    pins.on("change", () => announce("change"));
    const postLog = new PostLogSync({
        blocked,
        pins,
        purger,
        standing,
        clock,
        controlLog,
        db,
        history,
        jobs,
        primitives,
        readProgress,
        receiver,
        repair: new OrderRepair({ db, store, tasks }),
        rosterVersion: () => roster.summary?.version,
        sender,
        store,
    });
    controlLog.on("stale", postLog.wake);

    return { blocked, pace, pins, postLog, readProgress, sender };
}
