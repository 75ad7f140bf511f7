import { postHash } from "@ecmw/crypto/communities";
import { decode } from "@ecmw/wire";
import {
    type Ask,
    communityRefusal,
    layoutSchema,
    type LoggedPost,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import {
    expiryFrom,
    isOwner,
    requireMember,
    requireNoHold,
    withCommunity,
} from "./rows.ts";

/** Stores each post once, whatever the number of members, and without its author. */
export async function publish(
    services: CommunityServices,
    id: string,
    author: Uint8Array,
    { head, posts }: Ask<"publish">,
): Promise<void> {
    const { watchers, now } = services;
    await withCommunity(services, id, async (tx, community) => {
        await requireMember(tx, community, author);
        if (head !== community.control_seq)
            throw communityRefusal("community_moved");
        requireNoHold(community, now());
        const { channels } = decode(layoutSchema, community.layout);
        const stored = await tx
            .selectFrom("community_posts")
            .select("tag")
            .where("community", "=", id)
            .where(
                "tag",
                "in",
                posts.map(({ tag }) => tag),
            )
            .execute();
        const known = new Set(stored.map(({ tag }) => tag));
        const fresh: LoggedPost[] = [];
        for (const post of posts) {
            const channel = channels.find(
                (candidate) => candidate.id === post.channel,
            );
            if (!channel) throw communityRefusal("no_channel");
            if (channel.ownerOnly && !isOwner(community, author))
                throw communityRefusal("owner_only");
            if (known.has(post.tag)) continue;
            known.add(post.tag);
            const next = {
                ...post,
                seq: ++community.post_seq,
                previous: community.post_hash,
                erased: null,
            };
            community.post_hash = postHash(primitives, next);
            fresh.push(next);
        }
        const rows = fresh.map(({ erased, ...post }) => ({
            ...post,
            community: id,
            digest: primitives.sha256(post.ciphertext),
            expires_day: expiryFrom(now()),
        }));
        if (rows.length === 0) return;
        await tx.insertInto("community_posts").values(rows).execute();
        await watchers.announcePosts(tx, id, head, fresh);
    });
}
