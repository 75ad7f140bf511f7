import { equalBytes } from "@ecmw/crypto";
import { decode, encode } from "@ecmw/wire";
import {
    type ActionOf,
    communityRefusal,
    type ControlRecord,
    type Layout,
    layoutSchema,
    MAX_MODERATORS,
    MAX_OPEN_INVITES,
    type RecordSubmission,
    slowSubject,
} from "@ecmw/wire/communities";

import type { SignedRoster } from "./rosters.ts";
import type { CommunityServices } from "./services.ts";

import { primitives } from "../primitives.ts";
import { releaseActs } from "./acts.ts";
import { erasePosts } from "./erasure.ts";
import { rotate } from "./rotation.ts";
import { expiryFrom, moderatorsOf } from "./rows.ts";
import { type CommunityRow, type Db, MemberState } from "./tables.ts";

async function setLayout(
    tx: Db,
    community: CommunityRow,
    layout: Layout,
): Promise<void> {
    const before = decode(layoutSchema, community.layout);
    const deleted = before.channels
        .map(({ id }) => id)
        .filter((id) => !layout.channels.some((kept) => kept.id === id));
    await erasePosts(tx, community.id, "channel", deleted);
    if (deleted.length > 0)
        await releaseActs(tx, community.id, deleted.map(slowSubject));
    let images = tx
        .deleteFrom("community_images")
        .where("community", "=", community.id);
    if (layout.image) images = images.where("hash", "!=", layout.image);
    await images.execute();
    community.layout = encode(layout);
}

async function addInvite(
    tx: Db,
    community: string,
    { expiresAt, key, maxUses, needsApproval = false }: ActionOf<"invite">,
): Promise<void> {
    const open = await tx
        .selectFrom("community_invites")
        .select("key")
        .where("community", "=", community)
        .where("revoked", "=", 0)
        .execute();
    if (open.length >= MAX_OPEN_INVITES)
        throw communityRefusal("too_many_invites");
    await tx
        .insertInto("community_invites")
        .values({
            community,
            expires_at: expiresAt,
            key,
            max_uses: maxUses,
            needs_approval: Number(needsApproval),
            preview: null,
            revoked: 0,
            uses: 0,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Applies a control record to the server's rows. For a rotation, it returns the new signed roster. */
export async function applyAction(
    services: CommunityServices,
    tx: Db,
    community: CommunityRow,
    record: ControlRecord,
    change: RecordSubmission | null,
): Promise<SignedRoster | undefined> {
    const { action } = record;
    const { id } = community;
    switch (action.type) {
        case "appoint": {
            const moderators = [...moderatorsOf(community), action.key];
            if (moderators.length > MAX_MODERATORS)
                throw communityRefusal("too_many_moderators");
            community.moderators = encode(moderators);
            break;
        }
        case "create":
        case "edit":
            await setLayout(tx, community, action.layout);
            break;
        case "erase":
            await erasePosts(tx, id, "tag", action.tags);
            break;
        case "invite":
            await addInvite(tx, id, action);
            break;
        case "rotate":
            return rotate(
                services,
                tx,
                community,
                { ...record, action },
                change?.rotation ?? null,
            );
        case "unban":
            await tx
                .updateTable("community_members")
                .set({
                    expires_day: expiryFrom(services.now()),
                    state: MemberState.former,
                })
                .where("community", "=", id)
                .where("member_key", "=", action.key)
                .where("state", "=", MemberState.banned)
                .execute();
    }
    return undefined;
}

export async function storePreviewsAndImage(
    tx: Db,
    community: CommunityRow,
    { image, previews }: RecordSubmission,
): Promise<void> {
    for (const { key, keyless, sealed } of previews) {
        await tx
            .updateTable("community_invites")
            .set({ keyless_preview: keyless, preview: sealed })
            .where("community", "=", community.id)
            .where("key", "=", key)
            .where("revoked", "=", 0)
            .execute();
    }
    if (!image) return;
    const hash = decode(layoutSchema, community.layout).image;
    if (!hash || !equalBytes(primitives.sha256(image), hash))
        throw communityRefusal("bad_record");
    await tx
        .insertInto("community_images")
        .values({ community: community.id, hash, image })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}
