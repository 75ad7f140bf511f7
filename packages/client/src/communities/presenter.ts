import { toHex } from "@ecmw/crypto";
import { inviteSecret } from "@ecmw/crypto/communities";
import { communityRefusal } from "@ecmw/wire/communities";

import type { Community } from "./community.ts";
import type {
    ChannelView,
    CommunityDetail,
    CommunitySummary,
    InviteView,
} from "./views.ts";

import { conversationIdOf } from "./charter.ts";
import { formatInviteLink } from "./link.ts";
import { mentionCountOf } from "./mentions.ts";
import { REMOVED } from "./poster.ts";
import { isEntrance } from "./writeQueue.ts";

function statusOf({
    charter,
    follower,
    queue,
    seat,
}: Community): Pick<CommunitySummary, "notice" | "status"> {
    const entrance = queue.all.findLast(isEntrance);
    if (entrance?.refusal === null)
        return entrance.intent.type === "create"
            ? {
                  status: "creating",
                  notice: "It will be created once the server can be reached.",
              }
            : {
                  status: "joining",
                  notice: "You will join once the server can be reached.",
              };
    switch (seat.state) {
        case "deleted":
            return {
                status: "deleted",
                notice: communityRefusal("community_deleted").message,
            };
        case "new":
            return { status: "refused", notice: entrance?.refusal ?? null };
        case "removed":
            return { status: "removed", notice: REMOVED };
        default:
            return {
                status: charter ? "member" : "loading",
                notice: follower.trouble,
            };
    }
}

export function channelsOf(community: Community): ChannelView[] {
    const { account, charter, id: communityId, poster } = community;
    return (charter?.channels ?? []).map(({ id, name, ownerOnly }) => {
        const conversationId = conversationIdOf(communityId, id);
        return {
            communityId,
            conversationId,
            id,
            mentionCount: mentionCountOf(account, conversationId),
            muted: account.mutes.has(conversationId),
            name,
            ownerOnly,
            readOnlyReason: poster.refusalIn(id),
            unreadCount:
                account.history.conversation(conversationId)?.unreadCount ?? 0,
        };
    });
}

export function invitesOf(community: Community): InviteView[] {
    const { account, charter, id, isOwner, keys, primitives, seat } = community;
    const open = isOwner && community.isMember ? (charter?.invites ?? []) : [];
    return open
        .filter((invite) => !community.isSpent(invite))
        .reverse()
        .map(({ expiresAt, key, maxUses, salt }) => ({
            expiresAt,
            key,
            link: formatInviteLink(
                {
                    communityId: id,
                    secret: inviteSecret(primitives, keys, salt),
                },
                account.config.serverUrl,
            ),
            maxUses,
            uses: seat.inviteUses[key] ?? 0,
        }));
}

export function summaryOf(community: Community): CommunitySummary {
    const { account, charter, id, isOwner, roster, seat } = community;
    const channels = channelsOf(community);
    return {
        ...statusOf(community),
        description: charter?.description ?? "",
        id,
        imageId: charter?.image ? toHex(charter.image.hash) : null,
        isOwner,
        joinedAt: seat.joinedAt,
        memberCount: roster.summary?.size ?? seat.size,
        mentionCount: channels.reduce(
            (sum, each) => sum + each.mentionCount,
            0,
        ),
        muted: account.mutes.has(id),
        name: charter?.name ?? seat.name,
        unreadCount: channels
            .filter(({ muted }) => !muted)
            .reduce((sum, each) => sum + each.unreadCount, 0),
    };
}

export function detailOf(community: Community): CommunityDetail {
    const { charter, isOwner, people, queue } = community;
    return {
        ...summaryOf(community),
        bans: (charter?.bans ?? [])
            .filter(({ lifted }) => isOwner && !lifted)
            .map((ban) => people.viewOf(ban)),
        channels: channelsOf(community),
        invites: invitesOf(community),
        ownerChatKey:
            (charter && people.get(toHex(charter.ownerKey))?.chatKey) ?? null,
        writes: queue.all.map(({ id, label, refusal }) => ({
            id,
            label,
            refusal,
        })),
    };
}
