import { toHex } from "@ecmw/crypto";
import { communityRefusal, may } from "@ecmw/wire/communities";

import type { History, Mutes } from "../conversations/index.ts";
import type {
    ChannelView,
    CommunityDetail,
    CommunitySummary,
    MemberView,
} from "./api/views.ts";
import type { OpenInvites } from "./invites/openInvites.ts";
import type { Roster } from "./members/roster.ts";
import type { VerifiedMembers } from "./members/verifiedMembers.ts";
import type { JoinQueue } from "./moderation/joinQueue.ts";
import type { BlockedAuthors } from "./posts/blockedAuthors.ts";
import type { Mentions } from "./posts/mentions.ts";
import type { NotificationLevels } from "./posts/notificationLevels.ts";
import type { Pins } from "./posts/pins.ts";
import type { PostLogSync } from "./posts/postLogSync.ts";
import type { ReportList } from "./reports/reportList.ts";
import type { CommunityState } from "./state/communityState.ts";
import type { CommunityPreferences } from "./state/preferences.ts";
import type { CommunityStore } from "./state/store.ts";
import type { WriteQueue } from "./writes/queue.ts";

import { paceOf, type PostPace } from "./posts/pace.ts";
import { readOnlyReason, REMOVED } from "./posts/permissions.ts";
import { conversationIdOf } from "./state/conversationIds.ts";
import { startsMembership } from "./writes/queue.ts";

interface Deps {
    blocked: Pick<BlockedAuthors, "hides">;
    history: History;
    invites: OpenInvites;
    levels: NotificationLevels;
    joinQueue: JoinQueue;
    members: VerifiedMembers;
    mentions: Mentions;
    mutes: Mutes;
    preferences: CommunityPreferences;
    postLog: Pick<PostLogSync, "hasOlder">;
    pace: Pick<PostPace, "nextPostAt">;
    pins: Pins;
    queue: WriteQueue;
    reports: Pick<ReportList, "summary">;
    roster: Roster;
    /** What is wrong between this device and the server, if anything is. */
    serverNotice: () => null | string;
    store: CommunityStore;
}

/** Builds the views of one community that screens show. */
export class CommunityPresenter {
    /** A detail is built for every new post, and a public community has hundreds of bans. */
    readonly #banViews = new WeakMap<CommunityState["bans"], MemberView[]>();
    readonly #deps: Deps;

    constructor(deps: Deps) {
        this.#deps = deps;
    }

    channels(): ChannelView[] {
        const { history, levels, mentions, postLog, store } = this.#deps;
        return (store.state?.channels ?? []).map(({ id, name, ownerOnly }) => {
            const conversationId = conversationIdOf(store.id, id);
            const level = levels.of(conversationId);
            return {
                communityId: store.id,
                conversationId,
                id,
                hasOwnLevel: levels.own(conversationId) !== null,
                lacksPosts: postLog.hasOlder,
                level,
                mentionCount: mentions.unreadIn(conversationId),
                muted: level === "none",
                name,
                nextPostAt: this.#deps.pace.nextPostAt(id),
                ownerOnly,
                pace: paceOf(store, id),
                pinned: this.#deps.pins
                    .in(conversationId)
                    .filter(
                        ({ senderKey }) => !this.#deps.blocked.hides(senderKey),
                    ),
                readOnlyReason: readOnlyReason(store, id),
                unreadCount:
                    history.conversation(conversationId)?.unreadCount ?? 0,
            };
        });
    }

    detail(): CommunityDetail {
        const { invites, members, queue, store } = this.#deps;
        const { isOwner, state } = store;
        const { hasReadRules, ownName } = this.#deps.preferences.of(store.id);
        const rules = state?.rules ?? "";
        return {
            ...this.summary(),
            bans: isOwner && state ? this.#bansOf(state) : [],
            channels: this.channels(),
            invites: invites.views(),
            joinQueue: this.#deps.joinQueue.summary,
            staff: members.staff.map((member) => members.viewOf(member)),
            mustReadRules:
                !!rules && !hasReadRules && !store.isOwner && store.isMember,
            ownName,
            reports: this.#deps.reports.summary,
            rules,
            slowsFirstDay: !state?.skipsFirstDay,
            suspended: may(store.role, "suspendMembers")
                ? store.suspendedKeys()
                : [],
            writes: queue.all.map(({ id, label, refusal }) => ({
                id,
                label,
                refusal,
            })),
        };
    }

    summary(): CommunitySummary {
        const { mutes, roster, store } = this.#deps;
        const { id, isOwner, membership, state } = store;
        const channels = this.channels();
        return {
            ...this.#status(),
            description: state?.description ?? "",
            id,
            imageId: state?.image ? toHex(state.image.hash) : null,
            isGroup: store.isGroup,
            isOwner,
            joinedAt: membership.joinedAt,
            memberCount: roster.summary?.size ?? membership.size,
            mentionCount: channels.reduce(
                (sum, each) => sum + each.mentionCount,
                0,
            ),
            muted: mutes.has(id),
            name: state?.name ?? membership.name,
            role: store.role,
            unreadCount: channels
                .filter(({ level }) => level === "all")
                .reduce((sum, each) => sum + each.unreadCount, 0),
        };
    }

    #bansOf({ bans }: CommunityState): MemberView[] {
        const views =
            this.#banViews.get(bans) ??
            bans
                .filter(({ lifted }) => !lifted)
                .map((ban) => this.#deps.members.viewOf(ban));
        this.#banViews.set(bans, views);
        return views;
    }

    #status(): Pick<CommunitySummary, "notice" | "status"> {
        const { queue, serverNotice, store } = this.#deps;
        const createOrJoin = queue.all.findLast(startsMembership);
        if (createOrJoin?.refusal === null)
            return createOrJoin.intent.type === "create"
                ? {
                      status: "creating",
                      notice: "It will be created once the server can be reached.",
                  }
                : {
                      status: "joining",
                      notice: "You will join once the server can be reached.",
                  };
        if (queue.isLeaving) return { status: "leaving", notice: null };
        switch (store.membership.state) {
            case "declined":
                return {
                    status: "refused",
                    notice: communityRefusal("join_declined").message,
                };
            case "lapsed":
                return {
                    status: "refused",
                    notice: "Your request to join has expired, or its link was revoked. You can ask again with a link that works.",
                };
            case "waiting":
                return {
                    status: "waiting",
                    notice: "Waiting for approval. You join as soon as the owner or a moderator lets you in.",
                };
            case "deleted":
                return {
                    status: "deleted",
                    notice: communityRefusal("community_deleted").message,
                };
            case "new":
                return {
                    status: "refused",
                    notice: createOrJoin?.refusal ?? null,
                };
            case "removed":
                return { status: "removed", notice: REMOVED };
            default:
                return {
                    status: store.state ? "member" : "loading",
                    notice: serverNotice(),
                };
        }
    }
}
