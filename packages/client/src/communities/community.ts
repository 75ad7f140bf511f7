import type { Primitives } from "@ecmw/crypto";

import { memberKeys } from "@ecmw/crypto/communities";
import { LOG_START } from "@ecmw/wire/communities";

import type { Chats, History, Mutes } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AnonymousSocket } from "../core/transport/index.ts";
import type { Self } from "../identity/index.ts";
import type { CommunityEvents } from "./api/views.ts";
import type { BlockedAuthors } from "./posts/blockedAuthors.ts";
import type { Mentions } from "./posts/mentions.ts";
import type { NotificationLevels } from "./posts/notificationLevels.ts";
import type { PostPace } from "./posts/pace.ts";
import type { Pins } from "./posts/pins.ts";
import type { PostLogSync } from "./posts/postLogSync.ts";
import type { ReadProgress } from "./posts/readProgress.ts";
import type { PostSender } from "./posts/sender.ts";
import type { CommunityPreferences } from "./state/preferences.ts";
import type { Membership } from "./state/records.ts";
import type { QueryClient } from "./transport/queryClient.ts";

import { type CommunityActs, wireActs } from "./acts/wiring.ts";
import { ServerRecovery } from "./controlLog/serverRecovery.ts";
import { ControlLogSync } from "./controlLog/sync.ts";
import { type MemberCredentials, memberKeyOf } from "./formats/sealing.ts";
import { joinByInvite } from "./invites/joining.ts";
import { OpenInvites } from "./invites/openInvites.ts";
import { checkOwnJoinRequest } from "./invites/ownJoinRequest.ts";
import { MemberRefresh } from "./members/memberRefresh.ts";
import { Roster } from "./members/roster.ts";
import { VerifiedMembers } from "./members/verifiedMembers.ts";
import { ControlLogWriter } from "./moderation/controlLogWriter.ts";
import { JoinQueue } from "./moderation/joinQueue.ts";
import { repeatLostRemovals } from "./moderation/lostRemovals.ts";
import { OwnerMaintenance } from "./moderation/ownerMaintenance.ts";
import { RecordPlanner } from "./moderation/planner.ts";
import { RekeyRecipients } from "./moderation/rekeyRecipients.ts";
import { postLogProgress } from "./posts/records.ts";
import { wirePosts } from "./posts/wiring.ts";
import { CommunityPresenter } from "./presenter.ts";
import { ReportList } from "./reports/reportList.ts";
import { CommunityStore } from "./state/store.ts";
import { ImageCache } from "./transport/images.ts";
import { CommunityJobs } from "./transport/jobs.ts";
import { MemberRequests } from "./transport/memberRequests.ts";
import { WriteQueue } from "./writes/queue.ts";
import { WriteSender } from "./writeSender.ts";

interface Deps {
    announce: (event: keyof CommunityEvents) => void;
    chats: Chats;
    clock: Clock;
    db: Database;
    displayName: () => string;
    history: History;
    anonymous: AnonymousSocket;
    isBlocked: (chatKey: string) => boolean;
    isOnline: () => boolean;
    levels: NotificationLevels;
    mentions: Mentions;
    mutes: Mutes;
    preferences: CommunityPreferences;
    primitives: Primitives;
    queries: QueryClient;
    requireAccount: () => Promise<void>;
    syncDevices: () => Promise<unknown>;
    self: Self;
    serverUrl: string;
    tasks: Tasks;
}

/** Makes one community's parts, folder by folder, and connects their events. No part is given this object. */
export class Community {
    readonly acts: CommunityActs;
    readonly blocked: BlockedAuthors;
    readonly controlLog: ControlLogSync;
    readonly credentials: MemberCredentials;
    readonly image: ImageCache;
    readonly invites: OpenInvites;
    readonly jobs: CommunityJobs;
    readonly joinQueue: JoinQueue;
    /** Null for anyone but the owner. */
    readonly maintenance: null | OwnerMaintenance;
    readonly memberRefresh: MemberRefresh;
    readonly members: VerifiedMembers;
    readonly pace: PostPace;
    readonly pins: Pins;
    readonly planner: RecordPlanner;
    readonly postLog: PostLogSync;
    readonly postSender: PostSender;
    readonly presenter: CommunityPresenter;
    readonly queue: WriteQueue;
    readonly readProgress: ReadProgress;
    readonly reports: ReportList;
    readonly requests: MemberRequests;
    readonly roster: Roster;
    /** Call it when the state or the standing acts have changed, and with them who is slowed, new or shut out. */
    readonly rulesChanged: () => void;
    readonly store: CommunityStore;
    readonly writer: ControlLogWriter;
    readonly writeSender: WriteSender;

    constructor(membership: Membership, deps: Deps) {
        const { announce, chats, clock, db, displayName, history, anonymous } =
            deps;
        const { isBlocked, isOnline, levels, mentions, mutes, primitives } =
            deps;
        const { queries, syncDevices, self, serverUrl, tasks } = deps;
        const { accountSecret } = self;
        const { id, salt } = membership;
        const keys = memberKeys(primitives, accountSecret, salt);
        const credentials = (this.credentials = { id, keys, primitives, self });
        const store = (this.store = new CommunityStore(
            db,
            membership,
            memberKeyOf(credentials),
        ));

        const serverNow = (): number => anonymous.serverNow();
        const jobs = (this.jobs = new CommunityJobs({
            canRun: () => isOnline() && !store.isGone,
            clock,
            random: primitives,
            tasks,
        }));
        jobs.on("refusal", () => announce("change"));
        const requests = (this.requests = new MemberRequests({
            credentials,
            displayName,
            anonymous,
            queries,
            store,
        }));
        const image = (this.image = new ImageCache({
            db,
            anonymous,
            primitives,
            store,
        }));
        const queue = (this.queue = new WriteQueue(db, id));

        const recovery = new ServerRecovery({
            db,
            anonymous,
            jobs,
            requests,
            signingKey: keys.signing,
            store,
        });
        const controlLog = (this.controlLog = new ControlLogSync({
            clock,
            credentials,
            db,
            history,
            jobs,
            newestPost: () => db.peek(postLogProgress, id)?.newest ?? LOG_START,
            queries,
            recovery,
            requests,
            store,
        }));
        controlLog.on("problem", (problem) => {
            announce("change");
            if (problem === null) jobs.wakeAll();
        });

        const members = (this.members = new VerifiedMembers({
            clock,
            controlLog,
            credentials,
            db,
            displayName,
            anonymous,
            store,
            syncDevices,
        }));
        members.on("staffVerified", () => announce("change"));
        members.on("rename", () => announce("members"));
        jobs.add(async () => {
            if (!store.isMember) return;
            await controlLog.ensureSynced();
            await members.verifyStaff();
        });
        const roster = (this.roster = new Roster({
            clock,
            controlLog,
            credentials,
            db,
            store,
        }));
        // A record can change who has which role, and who is banned.
        controlLog.on("records", (tx) =>
            tx.afterCommit(() => announce("members")),
        );
        controlLog.on("roster", (summary) => roster.receiveSummary(summary));
        this.memberRefresh = new MemberRefresh({ controlLog, members, roster });

        const acts = (this.acts = wireActs({
            clock,
            controlLog,
            credentials,
            db,
            history,
            members,
            serverNow,
            store,
            tasks,
        }));
        const { actSender, purger, standing } = acts;

        const posts = wirePosts({
            acts,
            announce,
            chats,
            clock,
            controlLog,
            credentials,
            db,
            deviceId: self.device.id,
            history,
            isBlocked,
            isOnline,
            jobs,
            levels,
            members,
            mentions,
            queue,
            roster,
            serverNow,
            store,
            tasks,
        });
        const { blocked, pace, pins, postLog, sender } = posts;
        this.blocked = blocked;
        this.pace = pace;
        this.pins = pins;
        this.postLog = postLog;
        this.postSender = sender;
        this.readProgress = posts.readProgress;
        this.rulesChanged = () => {
            pace.rulesChanged();
            announce("members");
        };

        const invites = (this.invites = new OpenInvites({
            clock,
            credentials,
            serverNow,
            serverUrl,
            store,
        }));

        jobs.add(() => checkOwnJoinRequest({ credentials, requests, store }));
        const joinQueue = (this.joinQueue = new JoinQueue({
            clock,
            controlLog,
            credentials,
            jobs,
            members,
            serverNow,
            store,
        }));
        joinQueue.on("change", () => announce("change"));

        const reports = (this.reports = new ReportList({
            clock,
            controlLog,
            db,
            jobs,
            members,
            store,
            tasks,
        }));
        reports.on("change", () => announce("change"));

        const planner = (this.planner = new RecordPlanner({
            store,
            invites,
            ownMemberKey: memberKeyOf(credentials),
            primitives,
            roster,
        }));
        const rekeyRecipients = new RekeyRecipients({
            clock,
            credentials,
            anonymous,
            roster,
            store,
        });
        const writer = (this.writer = new ControlLogWriter({
            members,
            standing,
            store,
            clock,
            controlLog,
            credentials,
            anonymous,
            image,
            invites,
            planner,
            rekeyRecipients,
        }));
        const writeSender = (this.writeSender = new WriteSender({
            actSender,
            clock,
            controlLog,
            db,
            isOnline,
            jobs,
            joinByInvite: (secret, note) =>
                joinByInvite(
                    {
                        accountSecret,
                        clock,
                        credentials,
                        anonymous,
                        requests,
                        store,
                    },
                    secret,
                    note,
                ),
            members,
            postSender: sender,
            primitives,
            queue,
            requireAccount: deps.requireAccount,
            requests,
            store,
            syncDevices,
            writer,
        }));
        sender.on("requeued", writeSender.wake);
        pace.on("due", writeSender.wake);
        purger.on("swept", writeSender.wake);
        pins.on("dead", (order) =>
            tasks.run(() =>
                store.transact((tx) => {
                    actSender.enqueue(tx, order, "Unpin a post that is gone");
                    tx.afterCommit(writeSender.wake);
                }),
            ),
        );
        const maintenance = (this.maintenance = store.isOwner
            ? new OwnerMaintenance({
                  controlLog,
                  db,
                  invites,
                  jobs,
                  members,
                  planner,
                  refreshServerTime: syncDevices,
                  rekeyRecipients,
                  roster,
                  serverNow,
                  store,
                  tasks,
                  writer,
              })
            : null);
        if (store.isOwner)
            controlLog.on("fork", (tx, before, after) => {
                repeatLostRemovals(tx, credentials, before, after);
                tx.afterCommit(writeSender.wake);
            });
        roster.on("change", () => {
            postLog.wake();
            maintenance?.wake();
            announce("change");
            announce("members");
        });

        this.presenter = new CommunityPresenter({
            pace,
            blocked,
            reports,
            pins,
            joinQueue,
            history,
            invites,
            levels,
            members,
            mentions,
            mutes,
            postLog,
            queue,
            roster,
            preferences: deps.preferences,
            serverNotice: () => controlLog.problem ?? jobs.refusal,
            store,
        });
    }
}
