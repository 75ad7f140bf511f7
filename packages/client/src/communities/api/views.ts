import type { Pace, Role } from "@ecmw/wire/communities";

import type { Message } from "../../conversations/index.ts";

export const MIN_COMMUNITY_NAME = 3;
export const MAX_COMMUNITY_NAME = 30;
export const MAX_DESCRIPTION = 140;
export const MAX_RULES = 2000;
export const MAX_NOTE = 200;
export const MAX_CHANNEL_NAME = 30;

/**
 * - `loading`: it was synced from another device or restored from the phrase, and has not been fetched yet.
 * - `creating`, `joining`: it waits for the network.
 * - `leaving`: a leave, or the owner's deletion, waits for the network.
 * - `waiting`: the request to join is with the owner and the moderators.
 * - `refused`: the server said no to a creation or join, or the request was declined or has lapsed.
 * - `removed`, `deleted`: by the owner. What this device had stays readable.
 */
type CommunityStatus =
    | "creating"
    | "deleted"
    | "joining"
    | "leaving"
    | "loading"
    | "member"
    | "refused"
    | "removed"
    | "waiting";

export interface CommunitySummary {
    description: string;
    id: string;
    /** Changes with the image. `Communities.image` returns the bytes. */
    imageId: null | string;
    /** A small group shows in Chats, and not in Communities. */
    isGroup: boolean;
    isOwner: boolean;
    joinedAt: number;
    memberCount: number;
    /** Muted channels count here. */
    mentionCount: number;
    muted: boolean;
    name: string;
    /** A sentence for a banner: the status, a problem with the server, or why the server refuses background work. */
    notice: null | string;
    role: Role;
    status: CommunityStatus;
    /** Only channels whose level is `all` count here. */
    unreadCount: number;
}

export interface CommunityDetail extends CommunitySummary {
    /** Empty for anyone but the owner. */
    bans: MemberView[];
    channels: ChannelView[];
    /** The open ones, newest first. Empty for anyone but the owner. */
    invites: InviteView[];
    joinQueue: JoinQueueSummary;
    /** How many posts are reported. `revision` grows whenever their list may have changed. */
    reports: { count: number; revision: number };
    /** The owner, and then the moderators, as far as this device has verified them. */
    staff: MemberView[];
    /** The keys of those whose suspension the owner has yet to complete. Empty for an ordinary member. */
    suspended: string[];
    /** There are rules, and this person has yet to be shown them. */
    mustReadRules: boolean;
    /** This person's name in this community alone, or empty if they go by their display name. */
    ownName: string;
    /** Empty if the owner has written none. */
    rules: string;
    /** Whether a newcomer's first day is slowed, and their links are plain text. */
    slowsFirstDay: boolean;
    /** Oldest first. */
    writes: WriteView[];
}

/** Which of a channel's posts notify. Unless it is `all`, only mentions count in the totals. */
export type NotificationLevel = "all" | "mentions" | "none";

export interface ChannelView {
    communityId: string;
    /** For `chats`, `history` and the other services of a conversation. */
    conversationId: string;
    id: string;
    /** False if it follows its community. */
    hasOwnLevel: boolean;
    /** The server may have posts for it that this device has not fetched. */
    lacksPosts: boolean;
    /** Its own, or else `none` in a muted community and `all` in any other. */
    level: NotificationLevel;
    mentionCount: number;
    /** Its level is `none`. */
    muted: boolean;
    /** Without the "#". */
    name: string;
    /** When slow mode or their first day lets this person post again, by the monotonic clock. It may have passed. */
    nextPostAt: number | undefined;
    ownerOnly: boolean;
    /** Slow mode's seconds between one member's posts, or zero. */
    pace: Pace;
    /** The last to be pinned comes first. */
    pinned: Message[];
    /** Why this person cannot post here, or null if they can. */
    readOnlyReason: null | string;
    unreadCount: number;
}

export interface MemberView {
    /** Null unless their card has a valid signature by this chat key. */
    chatKey: null | string;
    /** The role of the owner or moderator whose name theirs looks like. */
    imitates: null | Role;
    /** They are in their first day, by the server's word. It is never set for oneself. */
    isNew: boolean;
    isSelf: boolean;
    /** Their key in this community, in hex. */
    key: string;
    /** What to type to mention them. */
    mention: string;
    /** Never empty. */
    name: string;
    role: Role;
    /** Someone who is no longer a member is still the author of their posts. */
    status: "banned" | "left" | "member" | "suspended";
    /** Comes from their key, so it tells two people with one name apart. */
    tag: string;
}

/** One line of the moderators' log. */
export interface LogLine {
    at: number;
    by: MemberView;
    /** Without the "#". */
    channelName: string | undefined;
    id: string;
    /** Whom it concerned. */
    member: MemberView | undefined;
    /** For "slow", the pace that was set. */
    seconds: number | undefined;
    /** Such as "suspend", "purge" or "pin". */
    what: string;
}

export interface LogPage {
    /** Newest first. */
    lines: LogLine[];
    /** Pass it to get the next page. */
    next: null | { key: string; position: number };
}

export interface MemberQuery {
    /** The `next` of the page before. */
    after?: number | undefined;
    limit?: number;
    /** Part of a name or a tag, whatever its case and accents. */
    search?: string | undefined;
}

export interface MemberPage {
    /** The owner and the moderators come first. */
    members: MemberView[];
    next: null | number;
}

export interface InviteView {
    expiresAt: null | number;
    key: string;
    /** For the text and the QR code alike. */
    link: string;
    maxUses: null | number;
    needsApproval: boolean;
    /** Asking to join counts as a use. */
    uses: number;
}

export interface InviteTerms {
    /** Milliseconds, or null for never. Seven days unless given. */
    lifetime?: null | number;
    /** No limit unless given. */
    maxUses?: null | number;
    /** Unless it is set, whoever has the link can join. */
    needsApproval?: boolean;
}

export interface InvitePreview {
    alreadyMember: boolean;
    communityId: string;
    description: string;
    expiresAt: null | number;
    /** A JPEG. */
    image: null | Uint8Array;
    /** Whether it was revoked, used up or has expired. Only a member gets a preview of such a link. */
    isClosed: boolean;
    isGroup: boolean;
    /** Unverified: it comes from the server. The owner signed the other fields. */
    memberCount: number;
    name: string;
    needsApproval: boolean;
}

export interface JoinQueueSummary {
    /** How many wait for approval. Zero for anyone but the owner and the moderators. */
    count: number;
    /** Changes whenever the queue may have. */
    revision: number;
}

export interface JoinRequestView {
    member: MemberView;
    note: string;
    /** Why it can only be declined. A suspended identity counts as banned. */
    obstacle: "banned" | "unverified" | null;
}

export interface CommunityFields {
    description?: string | undefined;
    /** A JPEG of 200 kB at most. In an edit, null removes it and undefined keeps it. */
    image?: null | Uint8Array | undefined;
    name: string;
}

export interface CommunityChanges extends Partial<CommunityFields> {
    /** Empty removes them. */
    rules?: string | undefined;
    slowsFirstDay?: boolean | undefined;
}

export interface ChannelFields {
    name: string;
    ownerOnly?: boolean | undefined;
}

/** A write that the server refuses at once rejects with its reason, and leaves nothing behind. */
export type WriteOutcome = "done" | "queued";

export interface CreateOrJoinResult {
    id: string;
    /** "waiting" if the link needs approval, and the request has been sent. */
    outcome: "waiting" | WriteOutcome;
}

/** A write that waits for the network, or that was refused after it had waited. */
interface WriteView {
    id: string;
    /** Such as "Add #trails". */
    label: string;
    refusal: null | string;
}

export interface CommunityEvents {
    /** Its summary or detail changed, or it was added to the list or taken off it. */
    change: [communityId: string];
    /** Someone joined, left or changed their name, or their standing may have changed. */
    members: [communityId: string];
}
