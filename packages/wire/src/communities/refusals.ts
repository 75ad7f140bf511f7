import { Refusal } from "../refusal.ts";
import {
    MAX_COMMUNITIES,
    MAX_MEMBERS,
    MAX_MODERATORS,
    MAX_OPEN_INVITES,
    MAX_PINS,
} from "./limits.ts";

const REASONS = {
    bad_record: [403, "That change is not signed by the community's owner."],
    already_removed: [409, "They have already been removed."],
    bad_act: [403, "That act is not signed by the one who sent it."],
    banned: [
        403,
        "You were removed from this community, and cannot join it again unless the owner allows it.",
    ],
    community_busy: [
        429,
        "The owner is changing this community. Try again in a moment.",
    ],
    community_deleted: [410, "The owner deleted this community."],
    community_full: [
        409,
        `This community is full: it has ${MAX_MEMBERS / 1000},000 members.`,
    ],
    community_moved: [409, "The community changed in the meantime. Try again."],
    invite_expired: [
        410,
        "This invite has expired. Ask the owner for a new one.",
    ],
    invite_revoked: [
        410,
        "This invite was revoked. Ask the owner for a new one.",
    ],
    invite_unknown: [
        404,
        "The server doesn't know this invite. Ask the owner for a new one.",
    ],
    invite_used_up: [
        410,
        "This invite has reached its use limit. Ask the owner for a new one.",
    ],
    join_declined: [403, "Your request to join was declined."],
    join_queue_full: [
        409,
        "Too many people are waiting to join by this link. Try again later.",
    ],
    needs_approval: [
        403,
        "This invite now needs approval. Open it again to ask.",
    ],
    needs_repair: [
        409,
        "The server was restored from a backup. This works again once the owner has been online.",
    ],
    no_channel: [404, "This channel was deleted."],
    no_community: [404, "The server doesn't know this community."],
    no_image: [404, "The server doesn't have that image."],
    no_join_request: [404, "They are no longer waiting to join."],
    not_member: [403, "You are not a member of this community."],
    not_moderator: [403, "Only the owner or a moderator can do that."],
    not_owner: [403, "Only the owner can do that."],
    outranked: [
        403,
        "Only the owner can act against a moderator, and nobody against the owner.",
    ],
    owner_only: [403, "Only the owner can post in this channel."],
    owner_stays: [
        409,
        "The owner cannot leave or be removed. Delete the community instead.",
    ],
    roster_differs: [
        409,
        "The server's member list differs from yours. Try again.",
    ],
    suspended: [403, "A moderator has suspended you from this community."],
    too_many_communities: [
        409,
        `You can be in ${MAX_COMMUNITIES} communities. Leave one first.`,
    ],
    too_many_invites: [
        409,
        `A community can have ${MAX_OPEN_INVITES} open invites. Revoke one first.`,
    ],
    too_many_moderators: [
        409,
        `A community can have ${MAX_MODERATORS} moderators.`,
    ],
    too_many_pins: [
        409,
        `A community can have ${MAX_PINS} pinned posts. Unpin one first.`,
    ],
    too_many_suspensions: [
        409,
        "Too many suspensions are waiting. The owner's app must be online first.",
    ],
    unproven_member: [401, "The member's signature is wrong."],
} as const;

export type CommunityRefusalCode = keyof typeof REASONS;

/** Shared, because clients enforce the same rules as the server and give the same reasons. */
export function communityRefusal(code: CommunityRefusalCode): Refusal {
    const [status, message] = REASONS[code];
    return new Refusal(status, code, message);
}
