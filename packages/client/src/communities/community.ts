import type { Primitives } from "@ecmw/crypto";

import { memberKeys } from "@ecmw/crypto/communities";
import { LOG_START } from "@ecmw/wire/communities";

import type { Chats, History, Mutes } from "../conversations/index.ts";
import type { Database } from "../core/database/index.ts";
import type { Clock } from "../core/platform.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { Http } from "../core/transport/index.ts";
import type { Self } from "../identity/index.ts";
import type { CommunityEvents } from "./api/views.ts";
import type { Mentions } from "./posts/mentions.ts";
import type { NotificationLevels } from "./posts/notificationLevels.ts";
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
import { PostArrivals } from "./posts/arrivals.ts";
import { BlockedAuthors } from "./posts/blockedAuthors.ts";
import { MentionWriter } from "./posts/mentionWriter.ts";
import { OrderRepair } from "./posts/orderRepair.ts";
import { PostPace } from "./posts/pace.ts";
import { Pins } from "./posts/pins.ts";
import { PostLogSync } from "./posts/postLogSync.ts";
import { ReadProgress } from "./posts/readProgress.ts";
import { PostReceiver } from "./posts/receiver.ts";
import { postLogProgress } from "./posts/records.ts";
import { PostSender } from "./posts/sender.ts";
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
    http: Http;
    isBlocked: (chatKey: string) => boolean;
    isOnline: () => boolean;
    levels: NotificationLevels;
    mentions: Mentions;
    mutes: Mutes;
    preferences: CommunityPreferences;
    primitives: Primitives;
    queries: QueryClient;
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
        const { announce, chats, clock, db, displayName, history, http } = deps;
        const { isBlocked, isOnline, levels, mentions, mutes, primitives } =
            deps;
        const { queries, syncDevices, self, serverUrl, tasks } = deps;
        const { accountSecret, chatKey: ownKey, mailbox } = self;
        const { id, salt } = membership;
        const keys = memberKeys(primitives, accountSecret, salt);
        const credentials = (this.credentials = { id, keys, primitives, self });
        const store = (this.store = new CommunityStore(
            db,
            membership,
            memberKeyOf(credentials),
        ));

        const serverNow = (): number => http.serverNow();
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
            http,
            mailbox,
            queries,
            store,
        }));
        const image = (this.image = new ImageCache({
            db,
            http,
            primitives,
            store,
        }));
        const queue = (this.queue = new WriteQueue(db, id));

        const recovery = new ServerRecovery({
            db,
            http,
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
            http,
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
        const { actSender, effects, purger, standing } = acts;

        const pace = (this.pace = new PostPace({ clock, store, tasks }));
        pace.on("change", () => announce("change"));
        this.rulesChanged = () => {
            pace.rulesChanged();
            announce("members");
        };
        const sender = (this.postSender = new PostSender({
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
        }));
        const readProgress = (this.readProgress = new ReadProgress({
            deviceId: self.device.id,
            mentions,
            store,
        }));
        const blocked = (this.blocked = new BlockedAuthors({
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
        }));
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
        const pins = (this.pins = new Pins({
            controlLog,
            history,
            members,
            primitives,
            receiver,
            store,
            tasks,
        }));
        pins.on("change", () => announce("change"));
        const postLog = (this.postLog = new PostLogSync({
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
        }));
        controlLog.on("stale", postLog.wake);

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
            serverNow: () => http.serverNow(),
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
            http,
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
            http,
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
                        http,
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
