import type { Insertable } from "kysely";

import { fromHex } from "@ecmw/crypto";
import { postHash, postTag } from "@ecmw/crypto/communities";
import { dayOf, decode } from "@ecmw/wire";
import {
    type Ask,
    communityRefusal,
    type Deed,
    DELETION_DAYS,
    type Layout,
    layoutSchema,
    type LoggedPost,
    may,
    type NewPost,
    POST_RING_BYTES,
    type Rings,
    rulesOf,
    type Slowdown,
} from "@ecmw/wire/communities";

import type { CommunityServices } from "./services.ts";
import type { CommunityRow, CommunityTables, Db } from "./tables.ts";

import { primitives } from "../primitives.ts";
import { enforceDeed, requireDeed } from "./acts.ts";
import { blankPosts, erasePosts, tagsOf } from "./erasure.ts";
import { seqsOf } from "./readPosts.ts";
import {
    expiryFrom,
    isOwner,
    requireMember,
    requireNoHold,
    roleOf,
    withCommunity,
} from "./rows.ts";

type PostRow = Insertable<CommunityTables["community_posts"]>;
/** The newest version of a post that is stored. */
type Stored = Pick<
    PostRow,
    "channel" | "expires_hour" | "first_seq" | "seq"
> & { isErased: boolean };

async function storedByTag(
    tx: Db,
    id: string,
    tags: string[],
): Promise<Map<string, Stored>> {
    const rows = await tx
        .selectFrom("community_posts")
        .select(["tag", "seq", "channel", "expires_hour", "first_seq"])
        .select((eb) => eb("ciphertext", "is", null).as("isErased"))
        .where("community", "=", id)
        .where("seq", "in", seqsOf(tx, id, "tag", tags))
        .execute();
    rows.sort((a, b) => a.seq - b.seq);
    return new Map(
        rows.map((row) => [
            row.tag,
            { ...row, isErased: Boolean(row.isErased) },
        ]),
    );
}

/** Appends one member's posts to the log, within one transaction. */
class PostBatch {
    readonly logged: LoggedPost[] = [];
    readonly rings: Rings["rings"] = [];
    readonly #author: Uint8Array;
    readonly #channels: Layout["channels"];
    readonly #community: CommunityRow;
    readonly #services: CommunityServices;
    readonly #tx: Db;
    #unsaved: PostRow[] = [];

    constructor(
        services: CommunityServices,
        tx: Db,
        community: CommunityRow,
        author: Uint8Array,
    ) {
        this.#author = author;
        this.#channels = decode(layoutSchema, community.layout).channels;
        this.#community = community;
        this.#services = services;
        this.#tx = tx;
    }

    /** `earlier` is the post that this one replaces. */
    async append(
        post: NewPost & { tag: string },
        earlier: Stored | undefined,
    ): Promise<Stored> {
        const [community, tx] = [this.#community, this.#tx];
        const { act, channel, ciphertext, erases, tag } = post;
        const deed =
            act && requireDeed(community, this.#author, { ...post, act });
        if (!deed) this.#requireOpen(post);
        if (earlier || erases) await this.save();
        if (earlier) await this.#dropEarlier(tag);
        const firstSeq = earlier && (earlier.first_seq ?? earlier.seq);
        const link = {
            channel,
            ciphertext,
            previous: community.post_hash,
            seq: ++community.post_seq,
            tag,
        };
        const next = {
            ...link,
            ...(act && { act }),
            ...(firstSeq && { firstSeq }),
            erased: null,
        };
        community.post_hash = postHash(primitives, next);
        if (deed)
            await enforceDeed(
                this.#services,
                tx,
                community,
                { by: this.#author, deed },
                next,
            );
        if (erases && (await this.#erase(erases, deed)))
            community.last_act = next.seq;
        const now = this.#services.now();
        // Only a new message may ring, since only that is slowed and kept out of announcements.
        const ring = earlier || act || post.isControl ? undefined : post.ring;
        if (ring) this.rings.push({ channel, ring, seq: link.seq, tag });
        const row = {
            ...link,
            act: act ?? null,
            community: community.id,
            digest: primitives.sha256(ciphertext),
            expires_day:
                deed?.type === "erase"
                    ? dayOf(now) + DELETION_DAYS
                    : expiryFrom(now),
            expires_hour: act
                ? null
                : (earlier?.expires_hour ?? post.expiresHour ?? null),
            first_seq: firstSeq ?? null,
            // So that the disk does not tell a reaction from a message.
            ring: act
                ? null
                : (ring ?? this.#services.randomBytes(POST_RING_BYTES)),
        };
        this.logged.push(next);
        this.#unsaved.push(row);
        return { ...row, isErased: false };
    }

    async save(): Promise<void> {
        if (this.#unsaved.length === 0) return;
        await this.#tx
            .insertInto("community_posts")
            .values(this.#unsaved)
            .execute();
        this.#unsaved = [];
    }

    /** An act erases the posts of the member whom it is against, and anything else only the sender's own. */
    #erase(
        erasure: NonNullable<NewPost["erases"]>,
        deed: Deed | undefined,
    ): Promise<boolean> {
        const against = deed && rulesOf(deed).against;
        const byOwner = isOwner(this.#community, this.#author);
        const tags = tagsOf(
            erasure,
            against ? fromHex(against) : this.#author,
            { byOwner },
        );
        return erasePosts(this.#tx, this.#community.id, "tag", tags);
    }

    /** A member's edit unpins their post, or they could put any text under a moderator's pin. */
    async #dropEarlier(tag: string): Promise<void> {
        const [community, tx] = [this.#community, this.#tx];
        if (may(roleOf(community, this.#author), "pinPosts"))
            await blankPosts(tx, community.id, "tag", [tag]);
        else if (await erasePosts(tx, community.id, "tag", [tag]))
            community.last_act = community.post_seq + 1;
    }

    #requireOpen({ channel: id, isControl }: NewPost): void {
        const channel = this.#channels.find((each) => each.id === id);
        if (!channel) throw communityRefusal("no_channel");
        if (
            channel.ownerOnly &&
            !isControl &&
            !may(roleOf(this.#community, this.#author), "announce")
        )
            throw communityRefusal("owner_only");
    }
}

/** Stores each post once, whatever the number of members, and without its author. It leaves out those that come too early. */
export async function publish(
    services: CommunityServices,
    id: string,
    author: Uint8Array,
    { head, posts }: Ask<"publish">,
): Promise<null | Slowdown> {
    const tagged = posts.map((post) => ({
        ...post,
        tag: postTag(primitives, author, post),
    }));
    return withCommunity(services, id, async (tx, community) => {
        const member = await requireMember(tx, community, author);
        if (head !== community.control_seq)
            throw communityRefusal("community_moved");
        requireNoHold(community, services.now());
        const stored = await storedByTag(
            tx,
            id,
            tagged.map(({ tag }) => tag),
        );
        const batch = new PostBatch(services, tx, community, author);
        const early: number[] = [];
        const waits = await services.pacing.spend(
            tx,
            community,
            { ...member, member_key: author },
            async (take) => {
                for (const [index, post] of tagged.entries()) {
                    const earlier = stored.get(post.tag);
                    // A repeat is dropped, and so is an edit of a post that has been deleted.
                    const isEdit =
                        post.replaces &&
                        !post.isControl &&
                        earlier?.channel === post.channel &&
                        !earlier.isErased;
                    if (earlier && !isEdit) continue;
                    if (isEdit || post.isControl || take(post.channel))
                        stored.set(post.tag, await batch.append(post, earlier));
                    else early.push(index);
                }
                await batch.save();
                for (const { ciphertext } of batch.logged)
                    services.postedBytes.add(id, author, ciphertext.length);
            },
        );
        if (batch.logged.length > 0)
            await services.watchers.announcePosts(tx, id, head, batch.logged);
        await services.watchers.announceRings(
            tx,
            id,
            community.epoch,
            batch.rings,
        );
        return early.length + Object.keys(waits).length > 0
            ? { early, waits }
            : null;
    });
}
