import { HOUR } from "@ecmw/wire";
import {
    changedFrame,
    communityRefusal,
    joinRequestsFrame,
    postedFrame,
    rosterFrame,
} from "@ecmw/wire/communities";

import type { Database } from "../core/database/index.ts";
import type { Sync } from "../core/sync/index.ts";
import type { Tasks } from "../core/tasks/index.ts";
import type { AnonymousSocket, Connectivity } from "../core/transport/index.ts";
import type { Settings } from "../settings/index.ts";
import type { Community } from "./community.ts";

import { contactRecords } from "../contacts/index.ts";
import {
    conversations,
    messages,
    muteRecords,
    readMarks,
    timers,
} from "../conversations/index.ts";
import { purges } from "./acts/records.ts";
import { channelLevels } from "./posts/notificationLevels.ts";
import {
    lacksPosts,
    postLogProgress,
    unreadMentions,
} from "./posts/records.ts";
import { splitConversationId } from "./state/conversationIds.ts";
import { preferenceRecords } from "./state/preferences.ts";
import {
    communityStates,
    type Membership,
    memberships,
    syncedMemberships,
} from "./state/records.ts";
import { standingActs } from "./state/standingActs.ts";
import { applySyncedMemberships } from "./syncedMemberships.ts";
import { queuedWrites } from "./writes/records.ts";

interface Deps {
    announceChange: (communityId: string) => void;
    db: Database;
    newCommunity: (membership: Membership) => Community;
    settings: Settings;
    anonymous: AnonymousSocket;
    connectivity: Connectivity;
    sync: Sync;
    tasks: Tasks;
}

/** Keeps a `Community` running for each membership, and passes it the frames and database changes that concern it. */
export class CommunityRegistry {
    readonly #deps: Deps;
    readonly #running = new Map<string, Community>();

    constructor(deps: Deps) {
        this.#deps = deps;
        const { db, sync, tasks } = deps;
        for (const membership of db.all(memberships)) this.#track(membership);
        sync.register(syncedMemberships, {
            generation: ({ joinedAt }) => joinedAt,
            rank: ({ joinedAt }) => joinedAt,
        });
        this.#watchSocket();
        this.#watchDatabase();
        tasks.onStop(() =>
            this.#each(({ writeSender }) => writeSender.releaseWaiting()),
        );
        tasks.repeat(HOUR, async () => {
            for (const { acts, maintenance, members, postSender } of this.all) {
                // An invite may have expired.
                maintenance?.wake();
                await members.load();
                await postSender.forgetExpired();
                await acts.actSender.forgetExpired();
                acts.purger.wake();
            }
        });
    }

    get all(): Community[] {
        return [...this.#running.values()];
    }

    get(id: string): Community | undefined {
        return this.#running.get(id);
    }

    ofConversation(conversationId: string): Community | undefined {
        return this.get(splitConversationId(conversationId).community);
    }

    require(id: string): Community {
        const community = this.get(id);
        if (!community) throw communityRefusal("not_member");
        return community;
    }

    #each(visit: (community: Community) => void): void {
        this.#running.forEach(visit);
    }

    /** Starts, updates or stops the community of a membership. A new salt means new keys, so it starts a new one. */
    #track(membership: Membership): void {
        const { id, joinedAt, salt, state } = membership;
        const running = this.get(id);
        const before = running?.store.membership;
        const hasSameKeys = before?.salt === salt;
        if (running)
            running.store.membership = hasSameKeys
                ? membership
                : { ...membership, state: "gone" };
        if (state === "gone") {
            this.#running.delete(id);
            return;
        }
        const community =
            running && hasSameKeys
                ? running
                : this.#deps.newCommunity(membership);
        this.#running.set(id, community);
        if (before?.state === state && before.joinedAt === joinedAt) return;
        community.controlLog.markStale();
        community.jobs.restart();
    }

    #watchDatabase(): void {
        const { announceChange, db, settings, tasks } = this.#deps;
        const applySynced = tasks.job(() =>
            db.transact(applySyncedMemberships),
        );
        applySynced.wake();
        db.watch(syncedMemberships, applySynced.wake);
        db.watch(memberships, (changes) => {
            for (const { after, key } of changes) {
                if (after) this.#track(after);
                else applySynced.wake();
                announceChange(key);
            }
        });
        // Each key is a community's id, or the id of one of its conversations.
        const announceAll = (changes: { key: string }[]): void => {
            const touched = changes.map(({ key }) => this.ofConversation(key));
            for (const community of new Set(touched))
                if (community) announceChange(community.store.id);
        };
        db.watch(communityStates, (changes) => {
            for (const { key } of changes) this.get(key)?.jobs.retryFailed();
            announceAll(changes);
        });
        db.watch(communityStates, (changes) => {
            for (const { key } of changes) this.get(key)?.rulesChanged();
        });
        for (const source of [communityStates, contactRecords])
            db.watch<unknown>(source, () =>
                this.#each(({ blocked }) => blocked.review()),
            );
        db.watch(unreadMentions, announceAll);
        db.watch(muteRecords, announceAll);
        db.watch(channelLevels, announceAll);
        db.watch(readMarks, (changes) =>
            announceAll(
                changes.filter(({ key }) => db.peek(unreadMentions, key)),
            ),
        );
        db.watch(postLogProgress, (changes) =>
            announceAll(
                changes.filter(
                    ({ after, before }) =>
                        lacksPosts(after) !== lacksPosts(before),
                ),
            ),
        );
        db.watch(conversations, (changes) =>
            announceAll(
                changes.filter(
                    ({ after, before }) =>
                        after?.unreadCount !== before?.unreadCount,
                ),
            ),
        );
        db.watch(queuedWrites, (changes) =>
            announceAll(
                changes.map(({ after, before }) => ({
                    key: (after ?? before)?.community ?? "",
                })),
            ),
        );
        db.watch(standingActs, (changes) => {
            for (const { key } of changes) {
                this.get(key)?.rulesChanged();
                this.get(key)?.pins.refresh();
                this.get(key)?.maintenance?.wake();
            }
            announceAll(changes);
        });
        db.watch(purges, (changes) => {
            for (const { after } of changes) {
                const community =
                    after?.isDone === false
                        ? this.get(after.community)
                        : undefined;
                community?.acts.purger.wake();
                community?.postLog.wake();
            }
        });
        db.watch(messages, (changes) => {
            for (const { after, key } of changes)
                if (after)
                    this.ofConversation(
                        after.conversationId,
                    )?.pins.messageChanged(key);
        });
        db.watch(timers, (changes) => {
            for (const { key } of changes)
                this.ofConversation(key)?.maintenance?.wake();
        });
        db.watch(preferenceRecords, (changes) => {
            for (const { key } of changes) this.get(key)?.writeSender.sendNow();
            announceAll(changes);
        });
        // The display name may have changed, which needs a new card.
        settings.watch(() =>
            this.#each(({ writeSender }) => writeSender.sendNow()),
        );
    }

    #watchSocket(): void {
        const { anonymous, connectivity, tasks } = this.#deps;
        tasks.onRetryNow(() => this.#each(({ jobs }) => jobs.retryFailed()));
        connectivity.on("ready", () =>
            this.#each(({ jobs, postSender, roster }) => {
                postSender.reconnected();
                roster.reconnected();
                jobs.restart();
            }),
        );
        connectivity.on("close", () =>
            this.#each(({ controlLog, writeSender }) => {
                controlLog.markStale();
                writeSender.releaseWaiting();
            }),
        );
        anonymous.onFrame(postedFrame, (frame) =>
            this.get(frame.community)?.postLog.receiveFrame(frame),
        );
        anonymous.onFrame(rosterFrame, (frame) =>
            this.get(frame.community)?.roster.receiveSummary(frame.roster),
        );
        anonymous.onFrame(joinRequestsFrame, (frame) => {
            const community = this.get(frame.community);
            community?.joinQueue.wake();
            // A request counts as a use of its link.
            community?.maintenance?.wake();
        });
        anonymous.onFrame(changedFrame, (frame) => {
            const community = this.get(frame.community);
            community?.controlLog.markStale();
            community?.jobs.wakeAll();
        });
    }
}
