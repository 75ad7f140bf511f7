import type { Kysely, Selectable } from "kysely";

import { reads } from "../database/declaration.ts";

export const MemberState = {
    active: 0,
    /** Has left, but still holds the current epoch key. */
    left: 1,
    banned: 2,
    former: 3,
    /** Served nothing, until the owner's next rotation bans them. */
    suspended: 4,
} as const;

export interface CommunityTables {
    communities: {
        closure: null | Uint8Array;
        control_hash: Uint8Array;
        control_seq: number;
        damaged: number;
        epoch: number;
        held_until: number;
        id: string;
        key_stale: number;
        last_act: null | number;
        layout: Uint8Array;
        moderators: null | Uint8Array;
        owner_key: Uint8Array;
        post_hash: Uint8Array;
        post_seq: number;
        roster_root: null | Uint8Array;
        roster_size: number;
        roster_sum: number;
        roster_version: number;
    };
    community_acts: {
        community: string;
        member_key: null | Uint8Array;
        seconds: null | number;
        seq: number;
        subject: string;
        tag: null | string;
    };
    community_images: {
        community: string;
        hash: Uint8Array;
        image: Uint8Array;
    };
    community_invites: {
        community: string;
        expires_at: null | number;
        key: Uint8Array;
        keyless_preview: null | Uint8Array;
        max_uses: null | number;
        needs_approval: number;
        preview: null | Uint8Array;
        revoked: number;
        uses: number;
    };
    community_join_requests: {
        community: string;
        expires_day: number;
        greeting: null | Uint8Array;
        invite: Uint8Array;
        member_key: Uint8Array;
        /** Null once it is declined. */
        request: null | Uint8Array;
    };
    community_members: {
        admission: null | Uint8Array;
        card: null | Uint8Array;
        community: string;
        expires_day: null | number;
        greeting: null | Uint8Array;
        last_proof: null | Uint8Array;
        member_key: Uint8Array;
        new_until: null | number;
        removed_at: null | number;
        state: number;
        version: number;
        wrap: null | Uint8Array;
    };
    community_posts: {
        act: null | Uint8Array;
        channel: string;
        ciphertext: null | Uint8Array;
        community: string;
        digest: Uint8Array;
        expires_day: number;
        expires_hour: null | number;
        first_seq: null | number;
        previous: Uint8Array;
        ring: null | Uint8Array;
        seq: number;
        tag: string;
    };
    community_records: {
        body: Uint8Array;
        community: string;
        seq: number;
        signature: Uint8Array;
    };
    community_rosters: {
        community: string;
        epoch: number;
        member_keys: Uint8Array;
        wraps: Uint8Array;
    };
}

export type Db = Kysely<CommunityTables>;
export type CommunityRow = Selectable<CommunityTables["communities"]>;
export type InviteRow = Selectable<CommunityTables["community_invites"]>;
export type JoinRequestRow = Selectable<
    CommunityTables["community_join_requests"]
>;
export type MemberRow = Selectable<CommunityTables["community_members"]>;

const STATE_WORDS: Record<
    (typeof MemberState)[keyof typeof MemberState],
    string
> = {
    [MemberState.active]: "A member",
    [MemberState.banned]: "Removed by the owner",
    [MemberState.former]: "A former member",
    [MemberState.left]: "Has left",
    [MemberState.suspended]: "Suspended",
};

const OF_COMMUNITY = "The community that it belongs to.";

export const communityDeclarations = {
    communities: {
        holds: "One community, without its name. Nothing ties it to an account.",
        deleted:
            "When the owner deletes it or their account, all but its id and their signature on the deletion goes. Those stay, so that absent members learn of it and nobody brings it back.",
        columns: {
            id: "A fingerprint of the owner's key for this community.",
            owner_key:
                "A public key that the owner uses here and nowhere else, to check their changes. It is blanked when they delete the community.",
            control_seq: reads.count(
                "change",
                "How many changes the owner has made, so that two at once cannot both land.",
            ),
            control_hash:
                "The hash of the newest change, which the next one must name.",
            epoch: reads.count(
                "time",
                "How often the community's key has been replaced.",
            ),
            layout: "The channels' random ids, which of them only the owner may post in, and the hash of the encrypted image.",
            moderators:
                "The public keys that the moderators use here, to check their acts.",
            last_act: reads.numbered(
                "Place",
                "The place of the newest act that changed what is pinned or who is suspended, so that a phone knows when to look.",
            ),
            post_seq: reads.count(
                "post",
                "How many posts there have been, to number the next.",
            ),
            post_hash:
                "The hash of the newest post, which lets members notice a changed history.",
            roster_size: reads.count(
                "member",
                "How many members there are, for the limit and for invite previews.",
            ),
            roster_version: reads.count(
                "change",
                "Counts changes to the member list, so that a phone fetches only what is new.",
            ),
            roster_sum: reads.numbered(
                "Checksum",
                "A checksum of the member list, by which a phone notices that its copy differs.",
            ),
            roster_root:
                "The hash of the member list that the owner last signed, to check a member who returns after a restore from a backup.",
            key_stale: reads.yesOrNo(
                "Whether someone has left since the community's key was last replaced.",
            ),
            held_until: reads.time(
                "For a few seconds while the owner changes a busy community, when posting resumes. Otherwise zero.",
            ),
            damaged: reads.yesOrNo(
                "Whether the owner still has to repair it after a restore from a backup.",
            ),
            closure: "The owner's signature on its deletion.",
        },
    },
    community_acts: {
        holds: "One moderator's act that is still in force, such as a pin, a suspension or slow mode.",
        deleted:
            "When it is undone or replaced, when the owner completes the suspension, or with the community.",
        columns: {
            community: OF_COMMUNITY,
            subject: "What the act is about, so that a later one replaces it.",
            seq: reads.numbered(
                "Place",
                "Its place among the posts, where it is kept meanwhile.",
            ),
            tag: "The pinned post, which is kept past its 30 days.",
            member_key:
                "The suspended member, or the pinned post's author, whose card is kept with the post.",
            seconds: reads.count(
                "second",
                "For slow mode, the time between one member's posts.",
            ),
        },
    },
    community_images: {
        holds: "A community's encrypted image.",
        deleted: "When it is replaced, or with the community.",
        columns: {
            community: OF_COMMUNITY,
            hash: "The hash of the ciphertext, by which it is fetched.",
            image: "The image, padded and encrypted.",
        },
    },
    community_invites: {
        holds: "One invite. The link's secret never reaches the server.",
        deleted:
            "With the community, so that an old link can say why it no longer works. The previews go when the invite is revoked.",
        columns: {
            community: OF_COMMUNITY,
            key: "The invite's public key, to check that a joiner has the link.",
            expires_at: reads.time(
                "When it stops working: the hour, or the minute for a short invite.",
            ),
            max_uses: reads.count("use", "How many people may join by it."),
            uses: reads.count(
                "use",
                "How many have joined by it, or asked to.",
            ),
            revoked: reads.yesOrNo("Whether the owner has closed it."),
            preview:
                "The community's name and key, encrypted for whoever has the link. An approval link has none.",
            keyless_preview:
                "The community's name without its key, encrypted for whoever has the link.",
            needs_approval: reads.yesOrNo(
                "Whether the owner or a moderator must approve each joiner.",
            ),
        },
    },
    community_join_requests: {
        holds: "One request to join, under a key that is used in this community alone. Nothing ties it to an account.",
        deleted:
            "When it is approved or taken back, after 14 days, or with the community. Declining it deletes the request and the greeting at once.",
        columns: {
            community: OF_COMMUNITY,
            member_key:
                "The joiner's public key here, to tell them the answer.",
            invite: "The link that they used, to limit how many wait by each.",
            request:
                "Their public keys and signatures, with their name, chat key and note encrypted for the owner and the moderators.",
            greeting:
                "Key material from which only the owner can work out a key shared with them.",
            expires_day: reads.day("The day on which it is deleted."),
        },
    },
    community_members: {
        holds: "One membership, under a key that is used in this community alone. Nothing ties it to an account or to another membership.",
        deleted:
            "With the community, or 30 days after the member has left. Deleting the account removes the card at once, also a former member's. The proofs stay for those 30 days, and while a post of theirs is pinned or they are suspended. The bare key stays until the owner has replaced the community's key, or has lifted a ban.",
        columns: {
            community: OF_COMMUNITY,
            member_key:
                "The member's public key here, to check their requests.",
            state: reads.words(
                STATE_WORDS,
                "Whether they are a member, have left, are suspended or were removed.",
            ),
            admission:
                "An invite's or a moderator's signature on the key, which shows other members that the server did not add it.",
            card: "Their name and chat key, encrypted for the community.",
            greeting:
                "Key material from which only the owner can work out a key shared with this member.",
            wrap: "The community's key at their joining, encrypted for them.",
            last_proof:
                "Hashes that show a former member was on the owner's list, so that their kept posts can be checked.",
            removed_at: reads.numbered(
                "Change",
                "The number of the owner's change that removed them, to show it to them.",
            ),
            version: reads.numbered(
                "Version",
                "The list's version when this row last changed.",
            ),
            expires_day: reads.day(
                "The day on which a former member's row is deleted.",
            ),
            new_until: reads.hour(
                "The hour at which a newcomer's slowed first day ends. It is cleared then.",
            ),
        },
    },
    community_posts: {
        holds: "One encrypted post, stored once for all members, or one act of a moderator. Nothing in a post names its author.",
        deleted:
            "After 30 days unless it is pinned, or with the community. A moderator's deletion is kept for a year. The ciphertext goes at once when the post is edited or deleted, or its channel is.",
        columns: {
            community: OF_COMMUNITY,
            seq: reads.numbered(
                "Place",
                "Its place in the community, to hand posts out in order.",
            ),
            previous: "The hash of the post before it.",
            tag: "A random-looking name, so that a post sent twice is stored once, and its author or a moderator can delete it.",
            channel:
                "The channel's random id, to keep an announcement channel for the owner.",
            ciphertext:
                "The post and its author's signature, padded and encrypted.",
            ring: "Random-looking bytes, from which a member's locked app tells whether to ring. They go with the ciphertext.",
            digest: "The hash of the ciphertext, which keeps the history checkable once it is deleted.",
            expires_day: reads.day("The day on which it is deleted."),
            expires_hour: reads.hour(
                "For a disappearing post, the hour at which its ciphertext goes.",
            ),
            first_seq: reads.numbered(
                "Place",
                "For an edited post, the place of its first version.",
            ),
            act: "For an act: the moderator's key and signature, the kind of act, and the member key or post that it concerns. An approval adds the community's key, encrypted for the joiner.",
        },
    },
    community_records: {
        holds: "One change by the owner, such as a new channel, an invite or a removal. Names in it are encrypted.",
        deleted: "With the community.",
        columns: {
            community: OF_COMMUNITY,
            seq: reads.numbered("Change", "Its place among the changes."),
            body: "The kind of change, the public keys and random ids that it concerns, and its encrypted part.",
            signature: "The owner's signature, which members check.",
        },
    },
    community_rosters: {
        holds: "The member list that the owner signed when the community's key was last replaced.",
        deleted: "When the key is next replaced, or with the community.",
        columns: {
            community: OF_COMMUNITY,
            epoch: reads.numbered("Key", "Which key it goes with."),
            member_keys:
                "The members' public keys here, to prove each to the others.",
            wraps: "The new key, encrypted once for each member.",
        },
    },
};
